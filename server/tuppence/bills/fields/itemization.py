"""Derives the recurring cost from a column of charges that adds up to a total."""

from collections.abc import Iterable, Iterator, Sequence
from itertools import islice

from tuppence.bills.fields.amount_terms import AmountKind
from tuppence.bills.fields.amounts import Amount
from tuppence.core.money import divide_half_up

MAX_ITEM_COUNT = 15
MAX_TOTAL_COUNT = 20
NON_ITEM_KINDS = {AmountKind.SUBTOTAL, AmountKind.HYPOTHETICAL, AmountKind.TOTAL}
RECURRING_KINDS = {AmountKind.MONTHLY, AmountKind.SERVICE, AmountKind.DISCOUNT}


def find_itemizations(amounts: Sequence[Amount]) -> Iterator[list[Amount]]:
    """Yield each run of two or more amounts whose sum is a total, columns first."""
    totals = [(index, each) for index, each in enumerate(amounts) if each.kind is AmountKind.TOTAL]
    del totals[MAX_TOTAL_COUNT:]
    for index, total in totals:
        shares_column = total.cell.first_line.shares_column
        column = [amount for amount in amounts[:index] if shares_column(amount.cell.first_line)]
        yield from _match_items(reversed(column), total)
    for index, total in totals:
        yield from _match_items(reversed(amounts[:index]), total)
        yield from _match_items(amounts[index + 1 :], total)


def _match_items(amounts: Iterable[Amount], total: Amount) -> Iterator[list[Amount]]:
    """Yield the shortest run from the start of `amounts` that adds up to `total`, if any."""
    items = (amount for amount in amounts if amount.kind not in NON_ITEM_KINDS)
    run: list[Amount] = []
    for item in islice(items, MAX_ITEM_COUNT):
        run.append(item)
        if sum(each.pence for each in run) == total.pence and len(run) > 1:
            yield run
            return


def sum_recurring_items(items: Sequence[Amount], *, include_unclassified: bool) -> int:
    """Return the recurring charges, net of discounts and with their share of any VAT line."""
    kinds = RECURRING_KINDS | {AmountKind.OTHER} if include_unclassified else RECURRING_KINDS
    recurring_pence = sum_amounts(items, kinds)
    taxable_pence = sum_amounts(items, RECURRING_KINDS | {AmountKind.OTHER, AmountKind.ONE_OFF})
    tax_pence = sum_amounts(items, {AmountKind.TAX})
    if min(recurring_pence, taxable_pence, tax_pence) <= 0:
        return recurring_pence
    return recurring_pence + divide_half_up(tax_pence * recurring_pence, taxable_pence)


def sum_amounts(amounts: Sequence[Amount], kinds: set[AmountKind]) -> int:
    return sum(amount.pence for amount in amounts if amount.kind in kinds)
