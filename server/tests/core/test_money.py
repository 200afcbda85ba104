from decimal import ROUND_HALF_UP, Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tuppence.core.money import MAX_AMOUNT_PENCE, calculate_percentage, format_pence


@given(st.integers(0, MAX_AMOUNT_PENCE), st.integers(0, 100))
def test_calculate_percentage_equals_decimal_half_up(amount_pence, percent):
    expected = (Decimal(amount_pence * percent) / 100).to_integral_value(ROUND_HALF_UP)

    assert calculate_percentage(amount_pence, percent) == expected


@pytest.mark.parametrize(
    ("amount_pence", "expected"), [(5, "£0.05"), (123_456, "£1,234.56"), (-280, "-£2.80")]
)
def test_format_pence_writes_pounds(amount_pence, expected):
    assert format_pence(amount_pence) == expected
