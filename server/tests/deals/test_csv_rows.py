from datetime import date

import pytest

from tuppence.core.delimited import TableError
from tuppence.deals.csv_rows import MAX_ROW_COUNT, read_deal_rows
from tuppence.deals.importer import parse_rows
from tuppence.deals.schemas import DealInput

HEADER = "Provider,Plan,Sector,Monthly price,Term,Set-up cost,Yearly rise,Speed,Expires,Link\n"
ROW = "Tidewave,Gigabit,broadband,27.50,24,0,3.00,1000,04/03/2027,\n"
CLEAN_TEXT = HEADER + ROW
EXPECTED_DEAL = DealInput(
    provider_name="Tidewave",
    plan_name="Gigabit",
    sector="broadband",
    monthly_pence=2750,
    term_months=24,
    setup_pence=0,
    annual_rise_pence=300,
    speed_mbps=1000,
    expiry_date=date(2027, 3, 4),
)


def parse_text(text):
    fields_by_key, rejections = parse_rows(read_deal_rows(text.encode()))
    return list(fields_by_key.values()), [(item.line_number, item.reason) for item in rejections]


@pytest.mark.parametrize(
    "text",
    [
        CLEAN_TEXT,
        "\ufeff" + CLEAN_TEXT.replace("\n", "\r\n"),
        CLEAN_TEXT.replace("\n", "\r"),
        CLEAN_TEXT.replace(",", "\t"),
        CLEAN_TEXT.replace(",", ";").replace(".", ","),
        f"January deals,,\n\n{HEADER},,,\n{ROW}\n,,,\n",
        HEADER.upper().replace(" ", "_") + ROW.replace("broadband", "Broadband"),
        CLEAN_TEXT.replace("27.50,24,0", "£27.5,2 years,Free"),
        *(CLEAN_TEXT.replace("1000", speed) for speed in ['"1,000"', "1 Gbps", "1000.0"]),
        *(
            CLEAN_TEXT.replace("04/03/2027", spelling)
            for spelling in ["2027-03-04 00:00:00", "4.3.27", "04-Mar-27", "Thu 4th March 2027"]
        ),
    ],
)
def test_file_as_spreadsheets_save_it_gives_the_same_deal(text):
    assert parse_text(text) == ([EXPECTED_DEAL], [])


@pytest.mark.parametrize(
    ("old", "new", "expected_reason"),
    [
        ("Tidewave", "", "provider is empty"),
        ("27.50", "", "monthly price is empty"),
        ("27.50", "€27", "monthly price '€27' is not an amount in pounds, such as 27.00"),
        ("3.00", "3.9%", "yearly rise '3.9%' is not an amount in pounds, such as 27.00"),
        (",24,", ",240,", "term '240' is out of range"),
        ("1000", "", "speed is empty"),
        ("1000", "1.000", "speed '1.000' is not a whole number in a known unit"),
        ("04/03", "30/02", "expires '30/02/2027' is not a date, such as 31/03/2027"),
        (",\n", ",tidewave.example\n", "link 'tidewave.example' is not an https:// address"),
        ("27.50", "29.00", "repeats the plan and term of line 2"),
    ],
)
def test_invalid_row_is_rejected_by_line_and_the_rest_are_kept(old, new, expected_reason):
    text = f"{CLEAN_TEXT}\n{ROW.replace(old, new)}"

    assert parse_text(text) == ([EXPECTED_DEAL], [(4, expected_reason)])


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "no header row with provider, plan"),
        (HEADER.encode(), "no deals"),
        (CLEAN_TEXT.replace("Set-up cost", "Extras").encode(), "no column for set-up cost"),
        (CLEAN_TEXT.replace("Link", "Price").encode(), "'Monthly price' and 'Price'"),
        (CLEAN_TEXT.replace("27.50", "£27").encode("cp1252"), "save it as CSV UTF-8"),
        ((CLEAN_TEXT + ROW.replace("04/03", "03/31")).encode(), "line 3: .* month first"),
        (CLEAN_TEXT.replace("Gigabit", "Fast, big, new").encode(), "line 2 has 12 cells"),
    ],
)
def test_unreadable_file_raises_an_error_that_names_the_cause(content, expected_message):
    with pytest.raises(TableError, match=expected_message):
        read_deal_rows(content)


def test_file_over_the_row_limit_is_refused():
    with pytest.raises(TableError, match="more than 5,000 rows"):
        parse_text(CLEAN_TEXT + ROW * MAX_ROW_COUNT)
