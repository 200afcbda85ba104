"""In these bills a bar separates two columns."""

from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tuppence.bills.parser import BillField, parse_bill_text

FRAGMENTS = ["£", "0.00", "-£5.00", "31/02/27", "Total", "VAT", "monthly", "ends", " ", "\n", "\t"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Your bill\n\nQuillnet Ltd. Registered in England.", "Quillnet"),
        ("Quillnet\n\nQuillnet Communications Limited", "Quillnet"),
        ("HERON MOBILE\n\nVisit heronmobile.example", "Heron Mobile"),
        ("Hi Jo,\n\nOakshield is a trading name of Marlow Underwriting Ltd.", "Oakshield"),
        ("From: Cinderbox <billing@cinderbox.example>", "Cinderbox"),
        ("From: Cinderbox\n\nThe Cinderbox Team", "Cinderbox"),
        ("Hi Jo,\n\nThanks for being with Kittiwake.", "Kittiwake"),
        ("Sky\n\nYour broadband bill", "Sky Broadband"),
        ("Mr J Bloggs\n\nYour January broadband bill", None),
    ],
)
def test_provider_name_is_found_from_wording(text, expected):
    assert parse_bill_text(text).provider_name == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Invoice number | 55088219\nAccount no. | BL-2048-7731", "BL-2048-7731"),
        ("Bill date | Customer reference\n4 Jan 2027 | 3300 5512 901", "3300 5512 901"),
        ("Your policy number is HM/4471902/B.", "HM/4471902/B"),
        ("Account number: QN 4410 2298", "QN 4410 2298"),
        ("Sort code | 20-00-00\nAccount number | 55779911\nMember ID | FL88213", "FL88213"),
        ("Billing ID | CM-2291", "CM-2291"),
        ("Account number: ****9911", None),
        ("Mobile number | 07700 900123", None),
    ],
)
def test_account_number_is_customers_identifier(text, expected):
    assert parse_bill_text(text).account_number == expected


def test_account_number_with_weak_label_is_doubtful():
    assert parse_bill_text("Please quote 44109921").doubtful_fields == (BillField.ACCOUNT_NUMBER,)


@pytest.mark.parametrize(
    "text",
    [
        "Contract ends | 02/03/2027",
        "Expiry: 2 March 2027",
        "Rates guaranteed until 2 March 2027",
        "Your initial six month period runs to 2 March 2027.",
        "Tariff end date\n2027-03-02",
        "Minimum term: 24 months (ends 02-Mar-27)",
        "You’re tied in until March 2nd, 2027.",
        "Your policy expires at 23:59 on Tuesday 2 March 2027.",
        "Period of cover | 3 March 2026 to 2 March 2027",
        "Your minimum term ends on 2 March\n2027. Your discount ends on 1 May 2027.",
    ],
)
def test_contract_end_date_is_found(text):
    assert parse_bill_text(text).contract_end_date == date(2027, 3, 2)


@pytest.mark.parametrize(
    "text",
    [
        "Contract started | 02/03/2027",
        "Your plan renews on 2 March 2027.",
        "Your plan discount ends on 2 March 2027.",
        "Solo plan, 3 Feb 2027 to 2 Mar 2027",
        "Contract ends | 31/02/2027",
    ],
)
def test_contract_end_date_ignores_other_dates(text):
    assert parse_bill_text(text).contract_end_date is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Tariff name | Gorse Fixed 24", "Gorse Fixed 24"),
        ("Your plan: 25GB SIM", "25GB SIM"),
        ("You are on our Evergreen tariff.", "Evergreen"),
        ("Full Fibre 500 | £35.00", "Full Fibre 500"),
        ("Monthly plan | £35.00", None),
    ],
)
def test_plan_name_is_found(text, expected):
    assert parse_bill_text(text).plan_name == expected


@given(st.lists(st.sampled_from(FRAGMENTS) | st.text(max_size=4), max_size=30).map("".join))
def test_parse_bill_text_gives_positive_cost_or_none_for_any_text(text):
    cost_pence = parse_bill_text(text).monthly_cost_pence

    assert cost_pence is None or cost_pence > 0
