"""Finds the regular monthly cost: not arrears, one-off charges, a balance or a future price."""

from collections import Counter
from collections.abc import Sequence

from tuppence.bills.fields.amount_kinds import AmountKind
from tuppence.bills.fields.amounts import Amount, find_amounts
from tuppence.bills.fields.consistency import add_tax, is_contradicted
from tuppence.bills.fields.itemization import (
    EARLIER_BILL_KINDS,
    find_itemizations,
    sum_amounts,
    sum_recurring_items,
)
from tuppence.bills.fields.mentions import Finding, has_low_confidence
from tuppence.bills.fields.period import MONTHS_PER_QUARTER, count_billed_months
from tuppence.bills.reading.layout import Cell
from tuppence.core.dates import MONTHS_PER_YEAR
from tuppence.core.money import divide_half_up

PLAUSIBLE_MONTHLY_PENCE = range(50, 100_001)
MIN_INSTALLMENT_COUNT = 5
MONTH_COUNTS_BY_KIND = {
    AmountKind.QUARTERLY: MONTHS_PER_QUARTER,
    AmountKind.YEARLY: MONTHS_PER_YEAR,
}
UNCLASSIFIED_KINDS = {AmountKind.OTHER, AmountKind.DATED, AmountKind.DATED_EVENT}


def find_monthly_cost(cells: Sequence[Cell]) -> Finding[int] | None:
    amounts = find_amounts(cells)
    finding = _find_best_cost(amounts, count_billed_months(cells))
    if finding is None or finding.value not in PLAUSIBLE_MONTHLY_PENCE:
        return None
    return None if is_contradicted(finding.value, amounts) else finding


def _find_best_cost(amounts: list[Amount], billed_month_count: int | None) -> Finding[int] | None:
    """Try each source in order of reliability. Only a cost that the bill states is certain."""
    if any(amount.kind is AmountKind.MONTHLY_TOTAL and amount.pence > 0 for amount in amounts):
        return _find_stated_cost(amounts, AmountKind.MONTHLY_TOTAL)
    finding = (
        _sum_monthly_items(amounts)
        or _find_stated_cost(amounts, AmountKind.MONTHLY)
        or _find_installment(amounts)
    )
    if finding is None and (pence := _infer_cost(amounts, billed_month_count)):
        return Finding(pence, is_doubtful=True)
    return finding


def _find_stated_cost(amounts: list[Amount], kind: AmountKind) -> Finding[int] | None:
    stated = _select_amount(amounts, kind)
    if stated is None:
        return None
    rivals = [amount for amount in amounts if amount.kind in (kind, AmountKind.FUTURE_MONTHLY)]
    is_ambiguous = any(abs(rival.pence) != stated.pence for rival in rivals)
    pence = add_tax(stated.pence, amounts)
    return Finding(pence, is_ambiguous or pence != stated.pence or has_low_confidence(stated.cell))


def _sum_monthly_items(amounts: list[Amount]) -> Finding[int] | None:
    """A monthly charge can be one of several, or have add-ons and discounts beside it."""
    for items in find_itemizations(amounts):
        monthly_items = [item for item in items if item.kind is AmountKind.MONTHLY]
        if monthly_items and monthly_items[0].pence > 0:
            pence = sum_recurring_items(items, amounts)
            is_stated = pence in (monthly_items[0].pence, sum(item.pence for item in items))
            return Finding(pence, is_doubtful=not is_stated)
    return None


def _find_installment(amounts: list[Amount]) -> Finding[int] | None:
    kinds = (AmountKind.DATED, AmountKind.DIRECT_DEBIT)
    counts = Counter(abs(amount.pence) for amount in amounts if amount.kind in kinds)
    pence = max(counts, key=lambda value: counts[value], default=0)
    return Finding(pence, is_doubtful=False) if counts[pence] >= MIN_INSTALLMENT_COUNT else None


def _infer_cost(amounts: list[Amount], billed_month_count: int | None) -> int | None:
    direct_debit = _select_amount(amounts, AmountKind.DIRECT_DEBIT)
    totals = {amount.pence for amount in amounts if amount.kind is AmountKind.TOTAL}
    # A Direct Debit that only collects this bill's total may include one-off charges.
    if direct_debit and direct_debit.pence not in totals:
        return direct_debit.pence
    # The same payment was received in each month of the bill.
    payments = [-amount.pence for amount in amounts if amount.kind is AmountKind.PAYMENT]
    if len(payments) > 1 and payments.count(payments[0]) == billed_month_count:
        return payments[0]
    if billed_month_count and (billed_pence := _infer_billed_cost(amounts)) > 0:
        return divide_half_up(billed_pence, billed_month_count)
    return _infer_cost_from_price(amounts)


def _infer_cost_from_price(amounts: list[Amount]) -> int | None:
    """Use a longer period's price or a new price, unless an unclassified amount may outrank it."""
    rival_pence = max(
        (
            amount.pence
            for amount in amounts
            if amount.kind in UNCLASSIFIED_KINDS and amount.pence in PLAUSIBLE_MONTHLY_PENCE
        ),
        default=0,
    )
    for kind, month_count in MONTH_COUNTS_BY_KIND.items():
        if (price := _select_amount(amounts, kind)) and price.pence >= rival_pence:
            return divide_half_up(add_tax(price.pence, amounts), month_count)
    # The size of a rise, or a former price, shows that the new price is not the current one.
    if rival_pence or any(amount.kind is AmountKind.HYPOTHETICAL for amount in amounts):
        return None
    new_price = _select_amount(amounts, AmountKind.FUTURE_MONTHLY)
    return add_tax(new_price.pence, amounts) if new_price else None


def _infer_billed_cost(amounts: list[Amount]) -> int:
    """Return the recurring part of the bill's total, or 0 if it cannot be separated."""
    total = _select_amount(amounts, AmountKind.TOTAL)
    # A yearly or quarterly price is divided by its own period, not the bill's.
    if total and any(
        amount.kind in MONTH_COUNTS_BY_KIND and amount.pence == total.pence for amount in amounts
    ):
        return 0
    for items in find_itemizations(amounts):
        has_service = any(item.kind in (AmountKind.SERVICE, AmountKind.MONTHLY) for item in items)
        is_whole_bill = total and sum(item.pence for item in items) == total.pence
        if has_service or is_whole_bill:
            return sum_recurring_items(items, amounts)

    return _infer_unitemized_cost(amounts, total)


def _infer_unitemized_cost(amounts: list[Amount], total: Amount | None) -> int:
    """Return the total or the only service's price, or 0 if another amount may be part of it."""
    kinds = {
        amount.kind for amount in amounts if amount.pence not in (0, total.pence if total else 0)
    }
    if kinds & UNCLASSIFIED_KINDS:
        return 0
    has_one_off = any(amount.kind is AmountKind.ONE_OFF and amount.pence for amount in amounts)
    has_arrears = sum_amounts(amounts, EARLIER_BILL_KINDS) > 0
    if total and not has_one_off and not has_arrears:
        return total.pence
    if AmountKind.DISCOUNT in kinds:
        return 0
    service_prices = {amount.pence for amount in amounts if amount.kind is AmountKind.SERVICE}
    return add_tax(service_prices.pop(), amounts) if len(service_prices) == 1 else 0


def _select_amount(amounts: list[Amount], kind: AmountKind) -> Amount | None:
    """Among several values of `kind`, choose their sum or the most repeated. A tie gives None."""
    by_pence = {
        amount.pence: amount
        for amount in reversed(amounts)
        if amount.kind is kind and amount.pence > 0
    }
    if not by_pence:
        return None
    largest_pence = max(by_pence)
    if largest_pence == sum(by_pence) - largest_pence:
        return by_pence[largest_pence]
    counts = Counter(abs(amount.pence) for amount in amounts if abs(amount.pence) in by_pence)
    (pence, count), *others = counts.most_common()
    return None if others and others[0][1] == count else by_pence[pence]
