"""Checks a candidate monthly cost against the other amounts in its bill."""

from collections.abc import Sequence

from tuppence.bills.fields.amount_kinds import AmountKind
from tuppence.bills.fields.amounts import Amount
from tuppence.bills.fields.itemization import calculate_vat, find_itemizations, sum_amounts

# A balance and the payment that cleared it sum to zero.
NONRECURRING_KINDS = {
    AmountKind.ONE_OFF,
    AmountKind.BALANCE,
    AmountKind.PAYMENT,
    AmountKind.DIRECT_DEBIT,
}


def add_tax(price_pence: int, amounts: Sequence[Amount]) -> int:
    """A price is net if the tax line is its standard-rate VAT, or if their sum is a total."""
    tax_pence = sum_amounts(amounts, {AmountKind.TAX})
    gross_pence = price_pence + tax_pence
    is_net = tax_pence == calculate_vat(price_pence) or any(
        amount.kind is AmountKind.TOTAL and amount.pence == gross_pence for amount in amounts
    )
    return gross_pence if is_net else price_pence


def is_contradicted(cost_pence: int, amounts: Sequence[Amount]) -> bool:
    return _includes_nonrecurring_item(cost_pence, amounts) or _omits_discount(cost_pence, amounts)


def _includes_nonrecurring_item(cost_pence: int, amounts: Sequence[Amount]) -> bool:
    return any(
        sum(item.pence for item in items) == cost_pence and sum_amounts(items, NONRECURRING_KINDS)
        for items in find_itemizations(amounts)
    )


def _omits_discount(cost_pence: int, amounts: Sequence[Amount]) -> bool:
    """Return whether subtracting a discount from `cost_pence` gives a total or monthly price."""
    kinds = (AmountKind.TOTAL, AmountKind.MONTHLY_TOTAL, AmountKind.DIRECT_DEBIT)
    totals = {amount.pence for amount in amounts if amount.kind in kinds}
    discounts = (
        amount for amount in amounts if amount.kind is AmountKind.DISCOUNT and amount.pence
    )
    return any(cost_pence + discount.pence in totals for discount in discounts)
