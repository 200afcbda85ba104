from datetime import date

import pytest

from tuppence.providers.models import Sector
from tuppence.tasks.enums import DisputeReason, Remedy
from tuppence.tasks.letters.grounds import ClaimFacts, select_claim_grounds, select_free_exit_ground

START_DATE = date(2027, 1, 7)


def describe_grounds(reason, today=START_DATE, *, remedy="refund", sector="retail"):
    facts = ClaimFacts(DisputeReason(reason), Remedy(remedy), Sector(sector), START_DATE)
    return " ".join(select_claim_grounds(facts, today))


@pytest.mark.parametrize(
    ("reason", "expected_citation"),
    [
        ("missing_delivery", "section 29"),
        ("damaged_item", "section 29"),
        ("faulty_item", "sections 9 to 11, 20 and 22"),
        ("not_as_described", "sections 9 to 11, 20 and 22"),
        ("wrong_charge", "regulation 40"),
        ("duplicate_charge", "regulation 40"),
        ("charged_after_cancellation", "regulation 40"),
        ("energy_back_billing", "21BA"),
    ],
)
def test_claim_cites_the_right_for_its_reason(reason, expected_citation):
    assert expected_citation in describe_grounds(reason)


def test_right_to_reject_is_cited_until_day_30():
    assert "rejected for a refund" in describe_grounds("faulty_item", date(2027, 2, 6))
    assert "rejected for a refund" not in describe_grounds("faulty_item", date(2027, 2, 7))


def test_fault_presumption_is_cited_for_six_months():
    assert "19(14)" in describe_grounds("faulty_item", date(2027, 7, 6))
    assert "19(14)" not in describe_grounds("faulty_item", date(2027, 7, 7))


def test_late_delivery_is_cited_after_30_days():
    assert "section 28" not in describe_grounds("missing_delivery", date(2027, 2, 6))
    assert "section 28" in describe_grounds("missing_delivery", date(2027, 2, 7))


def test_replacement_claim_cites_section_23_only():
    grounds = describe_grounds("faulty_item", remedy="replacement")

    assert "and 23" in grounds
    assert "refund" not in grounds


def test_no_time_limited_right_is_cited_without_a_date():
    facts = ClaimFacts(DisputeReason.FAULTY_ITEM, Remedy.REFUND, Sector.RETAIL, start_date=None)

    assert "within" not in " ".join(select_claim_grounds(facts, START_DATE))


@pytest.mark.parametrize(
    ("sector", "today", "is_cited"),
    [
        ("mobile", date(2027, 2, 6), True),
        ("mobile", date(2027, 2, 7), False),
        ("gym", date(2027, 2, 6), False),
    ],
)
def test_ofcom_exit_right_is_cited_for_telecoms_within_30_days(sector, today, is_cited):
    assert ("Ofcom" in describe_grounds("mid_contract_rise", today, sector=sector)) is is_cited


def test_regulation_40_is_not_cited_against_a_bank():
    assert "regulation 40" not in describe_grounds("wrong_charge", sector="banking")


@pytest.mark.parametrize(
    ("sector", "contract_end_date", "is_free"),
    [
        (Sector.GYM, None, False),
        (Sector.GYM, date(2027, 1, 6), True),
        (Sector.GYM, date(2027, 1, 20), False),
        (Sector.ENERGY, date(2027, 2, 24), True),
        (Sector.ENERGY, date(2027, 2, 25), False),
    ],
)
def test_exit_is_free_after_the_term_or_in_the_energy_window(sector, contract_end_date, is_free):
    assert bool(select_free_exit_ground(sector, contract_end_date, START_DATE)) is is_free
