from datetime import date

import pytest

from tuppence.deals.pricing import (
    PriceTerms,
    calculate_average_monthly_pence,
    calculate_total_pence,
)


@pytest.mark.parametrize(
    ("start_date", "expected_pence"),
    [
        (date(2027, 1, 10), 3000 + 3 * 2500 + 12 * 2900 + 9 * 3300),
        (date(2027, 3, 31), 3000 + 1 * 2500 + 12 * 2900 + 11 * 3300),
        (date(2027, 4, 1), 3000 + 12 * 2500 + 12 * 2900),
    ],
)
def test_total_includes_setup_and_each_april_rise(start_date, expected_pence):
    terms = PriceTerms(2500, term_months=24, setup_pence=3000, annual_rise_pence=400)

    assert calculate_total_pence(terms, start_date) == expected_pence


def test_average_rounds_half_up():
    terms = PriceTerms(1000, term_months=12, setup_pence=6)

    assert calculate_average_monthly_pence(terms, date(2027, 1, 1)) == 1001
