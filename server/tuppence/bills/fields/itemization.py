"""Derives the recurring cost from a column of charges that adds up to a total."""

from collections.abc import Iterable, Iterator, Sequence
from itertools import islice

from tuppence.bills.fields.amount_kinds import AmountKind
from tuppence.bills.fields.amounts import Amount
from tuppence.core.money import divide_half_up

STANDARD_VAT_PERCENT = 20
MAX_ITEM_COUNT = 15
MAX_TOTAL_COUNT = 20
TOTAL_KINDS = {AmountKind.TOTAL, AmountKind.MONTHLY_TOTAL}
NON_ITEM_KINDS = {AmountKind.SUBTOTAL, AmountKind.HYPOTHETICAL, AmountKind.TOTAL}
RECURRING_KINDS = {AmountKind.MONTHLY, AmountKind.SERVICE, AmountKind.DISCOUNT}
EARLIER_BILL_KINDS = {AmountKind.BALANCE, AmountKind.PAYMENT}


def find_itemizations(amounts: Sequence[Amount]) -> Iterator[list[Amount]]:
    """Yield each run of two or more amounts whose sum is a total, columns first."""
    totals = [(index, amount) for index, amount in enumerate(amounts) if amount.kind in TOTAL_KINDS]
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
        if sum(amount.pence for amount in run) == total.pence and len(run) > 1:
            yield run
            return


def sum_recurring_items(items: Sequence[Amount], amounts: Sequence[Amount]) -> int:
    """Return the recurring part of `items`, or 0 if it is undetermined.

    Unclassified items recur if one is the only charge, or if an earlier bill or payment in
    `amounts` equals the sum that includes them.
    """
    if _repeats_main_charge(items):
        return 0
    classified_pence = _sum_with_tax(items, RECURRING_KINDS)
    inclusive_pence = _sum_with_tax(items, RECURRING_KINDS | {AmountKind.OTHER})
    unclassified_count = sum(item.kind is AmountKind.OTHER and item.pence != 0 for item in items)
    if unclassified_count == 0 or (unclassified_count == 1 and classified_pence <= 0):
        return inclusive_pence
    earlier_pence = {abs(amount.pence) for amount in amounts if amount.kind in EARLIER_BILL_KINDS}
    confirmed_pence = earlier_pence & {classified_pence, inclusive_pence}
    return confirmed_pence.pop() if len(confirmed_pence) == 1 else 0


def _repeats_main_charge(items: Sequence[Amount]) -> bool:
    """A repeated charge could be for a second month or for a second service."""
    charges = [item.pence for item in items if item.kind in RECURRING_KINDS]
    return charges.count(max(charges, default=0)) > 1


def _sum_with_tax(items: Sequence[Amount], kinds: set[AmountKind]) -> int:
    """Return the sum of the items of `kinds`, with their share of any VAT line."""
    recurring_pence = sum_amounts(items, kinds)
    taxable_pence = sum_amounts(items, RECURRING_KINDS | {AmountKind.OTHER, AmountKind.ONE_OFF})
    tax_pence = sum_amounts(items, {AmountKind.TAX})
    if min(recurring_pence, taxable_pence, tax_pence) <= 0:
        return recurring_pence
    share_pence = divide_half_up(tax_pence * recurring_pence, taxable_pence)
    # A credit applied after tax inflates the share.
    return recurring_pence + min(share_pence, calculate_vat(recurring_pence))


def calculate_vat(net_pence: int) -> int:
    return divide_half_up(net_pence * STANDARD_VAT_PERCENT, 100)


def sum_amounts(amounts: Sequence[Amount], kinds: set[AmountKind]) -> int:
    return sum(amount.pence for amount in amounts if amount.kind in kinds)
