from datetime import date

import pytest

from tuppence.rights.deadlines import Right, calculate_rights_deadlines

PLACED_DATE = date(2027, 1, 4)


def get_deadlines(delivered_date):
    rights = calculate_rights_deadlines(PLACED_DATE, delivered_date)
    return {right.kind: right.deadline_date for right in rights}


def test_cancellation_ends_14_days_after_delivery():
    assert get_deadlines(date(2027, 1, 7))["cancellation"] == date(2027, 1, 21)


def test_cancellation_has_no_deadline_before_delivery():
    assert get_deadlines(None)["cancellation"] is None


def test_rejection_lasts_30_days_starting_the_day_after_delivery():
    assert get_deadlines(date(2027, 1, 7))["short_term_rejection"] == date(2027, 2, 6)


@pytest.mark.parametrize(
    ("delivered_date", "expected"),
    [
        (date(2027, 1, 7), date(2027, 7, 6)),
        (date(2027, 3, 1), date(2027, 8, 31)),
        (date(2027, 3, 31), date(2027, 9, 30)),
        (date(2027, 8, 29), date(2028, 2, 28)),
        (date(2027, 8, 31), date(2028, 2, 29)),
    ],
)
def test_fault_presumption_lasts_six_months_counting_the_delivery_day(delivered_date, expected):
    assert get_deadlines(delivered_date)["repair_or_replacement"] == expected


def test_delivery_is_due_within_30_days_by_default():
    assert get_deadlines(None)["timely_delivery"] == date(2027, 2, 3)


def test_transit_risk_ends_on_delivery():
    assert "transit_risk" in get_deadlines(None)
    assert "transit_risk" not in get_deadlines(date(2027, 1, 7))


@pytest.mark.parametrize("kind", ["final_rejection", "extra_charge_refund"])
def test_right_has_no_deadline(kind):
    assert get_deadlines(date(2027, 1, 7))[kind] is None


@pytest.mark.parametrize(
    ("kind", "expected"),
    [
        ("timely_delivery", "Consumer Rights Act 2015, section 28"),
        ("transit_risk", "Consumer Rights Act 2015, section 29"),
        ("cancellation", "Consumer Contracts Regulations 2013, regulations 29 to 34"),
        ("short_term_rejection", "Consumer Rights Act 2015, sections 9 to 11, 20 and 22"),
        ("repair_or_replacement", "Consumer Rights Act 2015, sections 19(14) and 23"),
        ("final_rejection", "Consumer Rights Act 2015, section 24"),
        ("extra_charge_refund", "Consumer Contracts Regulations 2013, regulation 40"),
    ],
)
def test_right_names_its_legal_basis(kind, expected):
    assert Right(kind).legal_basis == expected
