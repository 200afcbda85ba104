"""Finds the regular monthly cost: not arrears, one-off charges, a balance or a future price."""

from collections import Counter
from collections.abc import Sequence

from tuppence.bills.fields.amount_terms import AmountKind
from tuppence.bills.fields.amounts import Amount, find_amounts
from tuppence.bills.fields.itemization import find_itemizations, sum_amounts, sum_recurring_items
from tuppence.bills.fields.mentions import Finding, has_low_confidence
from tuppence.bills.fields.period import MONTHS_PER_QUARTER, count_billed_months
from tuppence.bills.reading.layout import Cell
from tuppence.core.dates import MONTHS_PER_YEAR
from tuppence.core.money import divide_half_up

PLAUSIBLE_MONTHLY_PENCE = range(50, 100_001)
MIN_INSTALLMENT_COUNT = 5


def find_monthly_cost(cells: Sequence[Cell]) -> Finding[int] | None:
    finding = _find_best_cost(cells)
    return finding if finding and finding.value in PLAUSIBLE_MONTHLY_PENCE else None


def _find_best_cost(cells: Sequence[Cell]) -> Finding[int] | None:
    """Try each source in order of reliability. Only a cost that the bill states is certain."""
    amounts = find_amounts(cells)
    if any(each.kind is AmountKind.MONTHLY_TOTAL and each.pence > 0 for each in amounts):
        return _find_stated_cost(amounts, AmountKind.MONTHLY_TOTAL)
    finding = (
        _sum_monthly_items(amounts)
        or _find_stated_cost(amounts, AmountKind.MONTHLY)
        or _find_installment(amounts)
    )
    if finding is None and (pence := _infer_cost(amounts, count_billed_months(cells))):
        return Finding(pence, is_doubtful=True)
    return finding


def _find_stated_cost(amounts: list[Amount], kind: AmountKind) -> Finding[int] | None:
    stated = _select_amount(amounts, kind)
    if stated is None:
        return None
    rivals = [amount for amount in amounts if amount.kind in (kind, AmountKind.FUTURE_MONTHLY)]
    is_ambiguous = any(abs(rival.pence) != stated.pence for rival in rivals)
    return Finding(stated.pence, is_ambiguous or has_low_confidence(stated.cell))


def _sum_monthly_items(amounts: list[Amount]) -> Finding[int] | None:
    """A monthly charge can be one of several, or have add-ons and discounts beside it."""
    for items in find_itemizations(amounts):
        monthly_items = [item for item in items if item.kind is AmountKind.MONTHLY]
        if monthly_items and monthly_items[0].pence > 0:
            pence = sum_recurring_items(items, include_unclassified=False)
            is_stated = pence in (monthly_items[0].pence, sum(item.pence for item in items))
            return Finding(pence, is_doubtful=not is_stated)
    return None


def _find_installment(amounts: list[Amount]) -> Finding[int] | None:
    kinds = (AmountKind.DATED, AmountKind.DIRECT_DEBIT)
    counts = Counter(abs(amount.pence) for amount in amounts if amount.kind in kinds)
    for pence, count in counts.most_common(1):
        if count >= MIN_INSTALLMENT_COUNT:
            return Finding(pence, is_doubtful=False)
    return None


def _infer_cost(amounts: list[Amount], billed_month_count: int) -> int | None:
    direct_debit = _select_amount(amounts, AmountKind.DIRECT_DEBIT)
    totals = {amount.pence for amount in amounts if amount.kind is AmountKind.TOTAL}
    # A Direct Debit that only collects this bill's total may include one-off charges.
    if direct_debit and direct_debit.pence not in totals:
        return direct_debit.pence
    if (billed_pence := _infer_billed_cost(amounts)) > 0:
        return divide_half_up(billed_pence, billed_month_count)
    for kind, month_count in (
        (AmountKind.FUTURE_MONTHLY, 1),
        (AmountKind.QUARTERLY, MONTHS_PER_QUARTER),
        (AmountKind.YEARLY, MONTHS_PER_YEAR),
    ):
        if amount := _select_amount(amounts, kind):
            return divide_half_up(_add_tax(amount.pence, amounts), month_count)
    return None


def _add_tax(price_pence: int, amounts: list[Amount]) -> int:
    """A price excludes VAT if adding the bill's VAT line to it gives a total."""
    gross_pence = price_pence + sum_amounts(amounts, {AmountKind.TAX})
    is_net = any(each.kind is AmountKind.TOTAL and each.pence == gross_pence for each in amounts)
    return gross_pence if is_net else price_pence


def _infer_billed_cost(amounts: list[Amount]) -> int:
    """Return the recurring part of the bill's total, or 0 if it cannot be separated."""
    longer_kinds = (AmountKind.QUARTERLY, AmountKind.YEARLY)
    total = _select_amount(amounts, AmountKind.TOTAL)
    if total and any(each.kind in longer_kinds and each.pence == total.pence for each in amounts):
        return 0
    for items in find_itemizations(amounts):
        has_service = any(item.kind in (AmountKind.SERVICE, AmountKind.MONTHLY) for item in items)
        is_whole_bill = total and sum(item.pence for item in items) == total.pence
        if has_service or is_whole_bill:
            return sum_recurring_items(items, include_unclassified=True)

    has_one_off = any(amount.kind is AmountKind.ONE_OFF and amount.pence for amount in amounts)
    has_arrears = sum_amounts(amounts, {AmountKind.BALANCE, AmountKind.PAYMENT}) > 0
    if total and not has_one_off and not has_arrears:
        return total.pence
    service_prices = {amount.pence for amount in amounts if amount.kind is AmountKind.SERVICE}
    return service_prices.pop() if len(service_prices) == 1 else 0


def _select_amount(amounts: list[Amount], kind: AmountKind) -> Amount | None:
    """Among several values of `kind`, choose their sum or the most repeated. A tie gives None."""
    by_pence = {
        each.pence: each for each in reversed(amounts) if each.kind is kind and each.pence > 0
    }
    if not by_pence:
        return None
    if 2 * max(by_pence) == sum(by_pence):
        return by_pence[max(by_pence)]
    counts = Counter(abs(amount.pence) for amount in amounts if abs(amount.pence) in by_pence)
    (pence, count), *others = counts.most_common()
    return None if others and others[0][1] == count else by_pence[pence]
