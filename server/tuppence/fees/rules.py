"""The four fees. Each rounds half up to a whole penny."""

from tuppence.core.money import calculate_percentage

SHOPPING_FEE_PERCENT = 5
DISPUTE_FEE_PERCENT = 10
BILL_FEE_PERCENT = 25
CANCELLATION_FEE_PERCENT = 25


def calculate_shopping_fee(subtotal_pence: int) -> int:
    """`subtotal_pence` includes delivery."""
    return calculate_percentage(subtotal_pence, SHOPPING_FEE_PERCENT)


def calculate_dispute_fee(outcome_pence: int) -> int:
    return calculate_percentage(outcome_pence, DISPUTE_FEE_PERCENT)


def calculate_bill_fee(old_monthly_pence: int, new_monthly_pence: int) -> int:
    return calculate_percentage(max(old_monthly_pence - new_monthly_pence, 0), BILL_FEE_PERCENT)


def calculate_cancellation_fee(monthly_cost_pence: int) -> int:
    return calculate_percentage(monthly_cost_pence, CANCELLATION_FEE_PERCENT)
