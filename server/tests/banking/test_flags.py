from datetime import date, timedelta
from random import Random

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.transactions import build_charge, build_monthly_charges, build_spaced_charges
from tuppence.banking.flags import compute_flags
from tuppence.banking.transactions import BankTransaction

SYMBOLS = {"none": ".", "duplicate": "D", "rising": "^", "recurring": "R"}

transaction_lists = st.lists(
    st.builds(
        BankTransaction,
        date=st.dates(date(2026, 1, 1), date(2026, 5, 1)),
        amount_pence=st.sampled_from([-999, 0, 999, 1099, 2500]),
        description=st.sampled_from(["REELHOUSE", "DD VISTA TV"]),
        is_pending=st.booleans(),
    ),
    max_size=30,
)


def format_flags(*row_lists):
    """Flag the lists together, and return one word of SYMBOLS for each."""
    flags = iter(compute_flags([row for rows in row_lists for row in rows]))
    return " ".join("".join(SYMBOLS[next(flags)] for _ in rows) for rows in row_lists)


def build_shopping_trips(seed, trip_count):
    random = Random(seed)
    trip_date, trips = date(2026, 1, 1), []
    for amount_pence in random.sample(range(1500, 9000), trip_count):
        trip_date += timedelta(days=random.randint(2, 10))
        trips.append(BankTransaction(trip_date, amount_pence, "REELHOUSE"))
    return trips


@pytest.mark.parametrize(("gap_days", "expected"), [(0, "DD"), (3, "DD"), (4, "..")])
def test_duplicates_are_at_most_three_days_apart(gap_days, expected):
    assert format_flags(build_spaced_charges("2026-12-30", gap_days, [999, 999])) == expected


def test_masked_merchants_are_not_duplicates():
    assert format_flags(build_spaced_charges("2026-03-01", 1, [999, 999], "*******")) == ".."


@pytest.mark.parametrize(
    ("gap_days", "expected"), [(24, "..."), (25, "RRR"), (28, "RRR"), (36, "RRR"), (37, "...")]
)
def test_series_charges_are_25_to_36_days_apart(gap_days, expected):
    assert format_flags(build_spaced_charges("2026-03-01", gap_days, [999] * 3)) == expected


@pytest.mark.parametrize("gap_days", [5, 7, 10, 14, 21, 61, 91])
@pytest.mark.parametrize("charge_count", [5, 9, 30])
def test_other_regular_intervals_are_no_series(gap_days, charge_count):
    rows = build_spaced_charges("2026-02-01", gap_days, [999] * charge_count)
    assert format_flags(rows) == "." * charge_count


@pytest.mark.parametrize(
    ("amounts_pence", "expected"),
    [
        ([999, 1999], ".."),
        ([1000, 1000, 1100], "RRR"),
        ([1000, 1000, 1101], "RR^"),
        ([1000, 1080, 1160, 1250], "RRRR"),
        ([100, 999, 999], "R^R"),
        ([1000, 1000, 1500, 1000, 1000], "RR^RR"),
        ([1000, 1000, 1200, 1000, 1200, 1200], "RR^R^R"),
        ([999, 999, None, 999], "RRR"),
        ([999, 999, None, 1299], "RR^"),
        ([999, 999, None, None, 999, 999], "...."),
        ([999, 999, 999, None, None, 1299], "RRR."),
    ],
)
def test_monthly_amounts(amounts_pence, expected):
    assert format_flags(build_monthly_charges("2026-01-31", amounts_pence)) == expected


def test_duplicate_takes_precedence_over_rising():
    rows = build_monthly_charges("2026-01-05", [999, 999, 1299, 1299])
    assert format_flags(rows, [build_charge("2026-03-06", 1299)]) == "RRDR D"


@pytest.mark.parametrize(
    ("second_date", "first_amounts", "second_amounts", "expected"),
    [
        ("2026-03-06", [1200] * 4, [3400] * 4, "RRRR RRRR"),
        ("2026-03-16", [1200] * 4, [1200] * 4, "RRRR RRRR"),
        ("2026-03-20", [1200, 1200, 1500], [3400] * 3, "RR^ RRR"),
        ("2026-03-06", [4100, 4300, 5200, 5100], [9100, 8800, 9300, 9900], "RR^R RRRR"),
    ],
)
def test_one_merchant_can_have_two_series(second_date, first_amounts, second_amounts, expected):
    first = build_monthly_charges("2026-03-06", first_amounts)
    assert format_flags(first, build_monthly_charges(second_date, second_amounts)) == expected


def test_one_off_charge_does_not_break_a_variable_bill():
    bills = build_monthly_charges("2026-03-18", [7100, 6600, 6900, 8400])
    assert format_flags(bills, [build_charge("2026-05-02", 2500)]) == "RRR^ ."


def test_order_a_month_after_a_membership_is_no_rise():
    orders = [build_charge("2026-01-15", 3100), build_charge("2026-03-31", 6400)]
    assert format_flags(build_monthly_charges("2026-01-04", [899] * 3), orders) == "RRR .."


@pytest.mark.parametrize("seed", range(5))
def test_membership_rises_among_frequent_orders(seed):
    membership = build_monthly_charges("2026-01-04", [699, 699, 699, 899])
    assert format_flags(membership, build_shopping_trips(seed, 15)) == "RRR^ " + "." * 15


def test_order_on_the_billing_day_of_an_ended_membership_is_no_rise():
    orders = [build_charge("2026-01-15", 3100), build_charge("2026-04-04", 1940)]
    assert format_flags(build_monthly_charges("2026-01-04", [899] * 3), orders) == "RRR .."


def test_usual_order_at_a_cafe_is_no_series():
    usual_orders = [
        *build_monthly_charges("2026-03-04", [340] * 3),
        build_charge("2026-05-15", 340),
    ]
    other_orders = build_spaced_charges("2026-03-09", 7, range(900, 1700, 100))
    assert format_flags(usual_orders, other_orders) == ".... ........"


def test_truncated_name_continues_a_series():
    earlier = build_monthly_charges("2026-01-04", [2100] * 2, "HARROWBY HOME INSU")
    later = build_monthly_charges("2026-03-04", [2100, 2500], "HARROWBY HOME INSURANCE")
    assert format_flags(earlier, later) == "RR R^"


@pytest.mark.parametrize("amounts_pence", [[1500] * 3, [1500, 1500, 1620]])
def test_irregular_chain_after_frequent_charges_is_no_series(amounts_pence):
    frequent_rows = build_spaced_charges("2026-01-05", 6, [1500] * 8)
    chain_rows = build_spaced_charges("2026-06-01", 32, amounts_pence)
    assert format_flags(frequent_rows, chain_rows) == "........ ..."


def test_exact_billing_day_after_frequent_charges_is_a_series():
    frequent_rows = build_spaced_charges("2026-01-05", 6, [1500] * 8)
    assert (
        format_flags(frequent_rows, build_monthly_charges("2026-06-01", [1500] * 3))
        == "........ RRR"
    )


def test_frequent_shopping_is_no_series():
    assert {format_flags(build_shopping_trips(seed, 40)) for seed in range(100)} == {"." * 40}


@given(transaction_lists)
def test_only_booked_debits_are_flagged(rows):
    flagged = [row for row, flag in zip(rows, compute_flags(rows), strict=True) if flag != "none"]
    assert all(row.amount_pence > 0 and not row.is_pending for row in flagged)


@given(transaction_lists)
def test_flags_do_not_depend_on_row_order(rows):
    assert compute_flags(rows[::-1]) == compute_flags(rows)[::-1]
