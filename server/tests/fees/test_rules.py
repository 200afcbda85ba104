from tuppence.fees.rules import (
    calculate_bill_fee,
    calculate_cancellation_fee,
    calculate_dispute_fee,
    calculate_shopping_fee,
)


def test_shopping_fee_is_5_percent():
    assert calculate_shopping_fee(10_000) == 500


def test_half_a_penny_rounds_up():
    assert calculate_shopping_fee(5850) == 293


def test_dispute_fee_is_10_percent_of_the_outcome():
    assert calculate_dispute_fee(3000) == 300


def test_bill_fee_is_25_percent_of_one_monthly_saving():
    assert calculate_bill_fee(4200, 3100) == 275


def test_bill_fee_is_zero_when_the_price_rises():
    assert calculate_bill_fee(3100, 4200) == 0


def test_cancellation_fee_is_25_percent_of_one_month():
    assert calculate_cancellation_fee(1200) == 300
