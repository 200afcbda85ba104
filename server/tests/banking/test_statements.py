from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.transactions import build_charge
from tuppence.banking.statements import parse_statement
from tuppence.banking.statements.errors import StatementError
from tuppence.banking.statements.parser import read_statement

HEADER = "Date,Description,Amount\n"
TRANSFER_HEADER = (
    "Status,Direction,Created on,Source fee amount,Source name,Source amount (after fees),"
    "Source currency,Target name,Target amount (after fees),Target currency\n"
)
EXPECTED_ROWS = [
    build_charge("2026-03-02", 450, "BAKERY"),
    build_charge("2026-03-25", -120000, "REFUND"),
]
LAYOUTS = {
    "signed": HEADER + "02/03/2026,BAKERY,-4.5\n25/03/2026,REFUND,1200",
    "card": HEADER + "02/03/2026,BAKERY,4.50\n25/03/2026,REFUND,-1200.00",
    "plus for credits": HEADER + '02-Mar-26,BAKERY,£4.50\n25-Mar-26,REFUND,"+ £1,200.00"',
    "CR suffix": HEADER + "2 March 2026,BAKERY,4.50\n25th March 2026,REFUND,1200.00 CR",
    "parentheses": HEADER + "2026-03-02 09:15,BAKERY,(4.50)\n2026-03-25T10:00:00Z,REFUND,1200",
    "month first": HEADER + "03/02/2026,BAKERY,-4.50\n03/25/2026,REFUND,1200",
    "semicolons": "DATE;DETAILS;VALUE\r\n02.03.2026;BAKERY;-4,50\r\n25.03.2026;REFUND;1.200,00",
    "tabs": "Memo\tAmount (GBP)\tDate\nBAKERY\t-4.50\t2/3/26\nREFUND\t1200\t25/3/26",
    "direction column": "Date,Merchant,Billing Amount,Debit or Credit\n"
    "02/03/2026,BAKERY,4.50,DBIT\n25/03/2026,REFUND,1200,CRDT",
    "split": "Date,Details,Paid in,Paid out\n02/03/2026,BAKERY,,£4.50\n25/03/2026,REFUND,1200,-",
    "flows": "Date,Payee,Inflow,Outflow\n2/3/26,BAKERY,0.00,4.50\n25/3/26,REFUND,1200,0.00",
    "negative split": "Date,Name,Money Out,Money In\n2/3/26,BAKERY,-4.50\n25/3/26,REFUND,,1200",
    "two dates": "Posting Date,Transaction Date,Payee,Amount\n"
    "04/03/2026,02/03/2026,'BAKERY,-4.50\n26/03/2026,25/03/2026,REFUND,1200",
    "titles and totals": f"Account:,Everyday\nBalance:,£9.00\n\n{HEADER}"
    f"01/03/2026,Opening balance,9.00\n02/03/2026,BAKERY,-4.50\n,,\n{HEADER}"
    "25/03/2026,REFUND,1200\nTotal,,1195.50\nExported by Example Bank",
    "no header": '02/03/2026,BAKERY,-4.50\n25/03/2026,REFUND,"1,200.00"',
    "no header, balance": "02/03/2026,DD,BAKERY,-4.50,5.50\n25/03/2026,BP,REFUND,1200.00,1205.50",
    "no header, split": "02/03/2026,1234,BAKERY,4.50,,5.50\n25/03/2026,1234,REFUND,,1200,1205.50",
    "no header, title": "Account,12345678\n02/03/2026,BAKERY,-4.50\n25/03/2026,REFUND,1200",
    "labeled records": "From: 01/03/2026 to 31/03/2026\r\n\r\nDate:\xa002/03/2026\r\n"
    "Description:\xa0BAKERY\r\nAmount:\xa0-4.50 GBP\r\nBalance:\xa05.50 GBP\r\n\t\r\n"
    "Date: 25/03/2026\r\nDescription: REFUND\r\nAmount: 1200.00\r\nBalance: 1205.50",
    "transfers": TRANSFER_HEADER
    + "COMPLETED,OUT,2026-03-02 09:15:00,0.07,Sam,4.43,GBP,BAKERY,5,EUR\n"
    "COMPLETED,IN,2026-03-25 10:00:00,3.10,REFUND,1380,EUR,Sam,1200.0,GBP",
    "unknown header": "When,Who,How much\n02/03/2026,BAKERY,-4.50\n25/03/2026,REFUND,1200",
}


def list_amounts(text, **options):
    return [row.amount_pence for row in read_statement(text.encode(), **options).transactions]


@pytest.mark.parametrize("layout", LAYOUTS)
def test_every_layout_gives_the_same_rows(layout):
    assert parse_statement(LAYOUTS[layout].encode()) == EXPECTED_ROWS


@pytest.mark.parametrize(
    ("heading", "expected"), [("Fee", [10050, 799, -1980]), ("Total fees", [10000, -2000])]
)
def test_only_a_separate_fee_is_added_to_the_amount(heading, expected):
    text = (
        f"Date,Description,Amount,{heading}\n02/03/2026,CARD PAYMENT,-100.00,0.50\n"
        "03/03/2026,PREMIUM PLAN,0.00,7.99\n25/03/2026,REFUND,20.00,0.20"
    )

    assert list_amounts(text) == expected


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "cp1252", "utf-16"])
def test_encodings(encoding):
    content = f"{HEADER}02/03/2026,CAFÉ,-£4.50".encode(encoding)
    assert parse_statement(content) == [build_charge("2026-03-02", 450, "CAFÉ")]


def test_identical_rows_are_both_kept():
    assert list_amounts(HEADER + "02/03/2026,BUS,-2.00\n" * 2) == [200, 200]


def test_card_without_a_repayment_shows_spending_as_positive():
    assert list_amounts(HEADER + "02/03/2026,BUS,2.00\n03/03/2026,BAKERY,4.50") == [200, 450]


def test_headerless_file_of_whole_pounds():
    assert list_amounts("02/03/2026,BUS,2\n03/03/2026,BAKERY,4") == [200, 400]


@pytest.mark.parametrize(
    "text",
    [
        "02/03/2026,BUS,2.00,,8.00\n03/03/2026,J LEE,,5.00,13.00\n04/03/2026,BAKERY,4.00,,9.00",
        "02/03/2026,BUS,,2.00,8.00\n03/03/2026,J LEE,5.00,,13.00\n04/03/2026,BAKERY,,4.00,9.00",
    ],
)
def test_balance_identifies_the_paid_out_column_of_a_headerless_file(text):
    assert list_amounts(text) == [200, -500, 400]


def test_headerless_first_row_can_span_two_lines():
    assert list_amounts('02/03/2026,"BUS\nLEEDS",-2.00\n03/03/2026,BAKERY,-4.00') == [200, 400]


def test_wording_outweighs_the_more_common_sign():
    text = HEADER + "01/03/2026,ACME SALARY,900\n02/03/2026,J LEE,5\n03/03/2026,BUS,-2"
    assert list_amounts(text) == [-90000, -500, 200]


def test_ambiguous_signs_need_an_answer():
    text = HEADER + "01/03/2026,A LEE,9\n02/03/2026,B LEE,5\n03/03/2026,C LEE,-2"

    with pytest.raises(StatementError, match="money in or out"):
        list_amounts(text)
    assert list_amounts(text, is_spending_positive=False) == [-900, -500, 200]


def test_status_marks_pending_rows_and_drops_declined_ones():
    text = "Date,Name,Amount,State\n01/03/2026,BUS,-2,PENDING\n02/03/2026,BUS,-3,DECLINED"
    assert parse_statement(text.encode()) == [
        build_charge("2026-03-01", 200, "BUS", is_pending=True)
    ]


def test_conversion_counts_on_its_sterling_side():
    text = (
        f"{TRANSFER_HEADER}COMPLETED,NEUTRAL,2026-03-02,0.41,Sam,99.59,GBP,Sam,115,EUR\n"
        "COMPLETED,NEUTRAL,2026-03-09,0.20,Sam,57.30,EUR,Sam,50,GBP"
    )
    assert list_amounts(text) == [10000, -5000]


@pytest.mark.parametrize("status", ["CANCELLED", "REFUNDED"])
def test_outgoing_transfer_that_was_undone_is_left_out(status):
    text = f"{LAYOUTS['transfers']}\n{status},OUT,2026-03-26,0,Sam,20,GBP,J LEE,20,GBP"
    assert parse_statement(text.encode()) == EXPECTED_ROWS


@pytest.mark.parametrize("label", ["gbp", "GBP.", "£", "Sterling"])
def test_spellings_of_sterling(label):
    assert list_amounts(f"Date,Name,Amount,Currency\n01/03/2026,BUS,-2,{label}") == [200]


def test_rows_in_other_currencies_are_counted_and_left_out():
    text = "Date,Name,Amount,Currency\n01/03/2026,BUS,-2,GBP\n02/03/2026,TRAM,-3,EUR"
    statement = read_statement(text.encode())
    assert (len(statement.transactions), statement.foreign_row_count) == (1, 1)


@pytest.mark.parametrize(
    ("text", "code", "line_number"),
    [
        ("", "empty", None),
        (HEADER, "empty", None),
        ("%PDF-1.7", "not_csv", None),
        ("Date: 01/03/2026\nAmount: -2.00", "not_csv", None),
        (HEADER + "01/03/2026,,-2.00", "not_csv", None),
        (LAYOUTS["labeled records"] + "\nDate: 26/03/2026\nDescription: BU", "malformed_row", 12),
        (TRANSFER_HEADER + "COMPLETED,UP,2026-03-02,0,Sam,2,GBP,BUS,2,GBP", "invalid_amount", 2),
        (HEADER + "01/03/2026,BUS,-€2.00", "not_gbp", 2),
        ("Date,Name,Amount (EUR)\n01/03/2026,BUS,-2.00", "not_gbp", None),
        ("Date,Name,Amount,Currency\n01/03/2026,BUS,-2.00,USD", "not_gbp", None),
        (f"Currency:,EUR\n{HEADER}01/03/2026,BUS,-2.00", "not_gbp", None),
        ("01/03/2026,BUS FARE,-2.00,EUR", "not_gbp", None),
        (HEADER + "01/03/2026,BUS,-2\n31/02/2026,BUS,-2", "invalid_date", 3),
        (HEADER + "01/03/2026,BUS,-2\n,BUS,-2", "invalid_date", 3),
        (HEADER + "13/03/2026,BUS,-2\n03/14/2026,BUS,-2", "ambiguous_dates", 3),
        (HEADER + "01/03/2026,BUS,#DIV/0!", "invalid_amount", 2),
        ("01/03/2026,BUS,two\n02/03/2026,BUS,-2.00", "invalid_amount", 1),
        (HEADER + "01/03/2026,BUS,2\n02/03/2026,J LEE,-40", "ambiguous_signs", None),
        (HEADER + "01/03/2026,BUS,-1,200.00", "malformed_row", 2),
        (HEADER + "01/03/2026,BUS,-2\n02/03/2026,BU", "malformed_row", 3),
        ("01/03/2026,BUS,2.00,7.00\n02/03/2026,BUS,3.00,1.00", "ambiguous_columns", None),
    ],
)
def test_unusable_file_names_the_cause(text, code, line_number):
    with pytest.raises(StatementError) as raised:
        parse_statement(text.encode())
    assert (raised.value.code, raised.value.line_number) == (f"statement_{code}", line_number)


def test_over_50000_rows_are_refused():
    with pytest.raises(StatementError, match="over 50000 rows"):
        list_amounts(HEADER + "01/03/2026,BUS,-2\n" * 50_001)


@given(
    st.sampled_from(list(LAYOUTS.values())),
    st.integers(0, 120),
    st.text(',;"\n\t-+£0.9/x', max_size=4),
)
def test_damaged_file_raises_only_statement_errors(text, index, damage):
    with suppress(StatementError):
        assert parse_statement((text[:index] + damage + text[index + 2 :]).encode())


def test_a_million_trailing_empty_rows_are_ignored():
    content = LAYOUTS["signed"] + "\r\n,," * 1_000_000

    assert parse_statement(content.encode()) == EXPECTED_ROWS


def test_a_million_empty_rows_between_transactions_are_refused():
    content = LAYOUTS["signed"] + "\n" * 1_000_000 + "26/03/2026,BAKERY,-4.5"

    with pytest.raises(StatementError, match="counting empty ones"):
        parse_statement(content.encode())


def test_file_over_10_megabytes_is_refused():
    with pytest.raises(StatementError, match="over 10485760 bytes"):
        parse_statement(LAYOUTS["signed"].encode().ljust(10 * 1024 * 1024 + 1, b"\n"))
