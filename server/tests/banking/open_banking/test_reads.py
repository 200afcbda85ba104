from dataclasses import replace
from datetime import date, timedelta

import httpx2
import pytest

from tests.support.open_banking import ACCESS, build_item, build_page, create_mock_provider
from tuppence.banking.provider import BankError
from tuppence.core.clock import get_today

START_DATE = date(2025, 7, 1)


def read_transactions(first_page, second_page=None, access=ACCESS):
    provider = create_mock_provider({"transactions": first_page, "page-2": second_page})
    return provider.get_transactions(access, "1", START_DATE)


def read_accounts(*items):
    provider = create_mock_provider({"accounts": build_page(items, name="Account")})
    return provider.list_accounts(ACCESS)


def capture_request(access):
    requests = []

    def handle_request(request):
        requests.append(request)
        return build_page([])

    read_transactions(handle_request, access=access)
    return requests[0]


@pytest.mark.parametrize(
    ("fields", "attribute", "expected"),
    [
        ({"amount": "10"}, "amount_pence", 1000),
        ({"amount": "1.00500"}, "amount_pence", 101),
        ({"CreditDebitIndicator": "Credit"}, "amount_pence", -999),
        ({"Status": "PDNG"}, "is_pending", True),
        ({"Status": "Pending"}, "is_pending", True),
        ({"Status": "Booked"}, "is_pending", False),
        ({"TransactionId": " "}, "external_id", None),
        ({"BookingDateTime": "2026-06-30T23:30:00Z"}, "date", date(2026, 7, 1)),
        ({"BookingDateTime": "2026-07-01T00:00:00"}, "date", date(2026, 7, 1)),
        ({"MerchantDetails": {"MerchantName": "Crumb"}}, "description", "Crumb"),
        ({"CreditorAccount": {"Name": "J Patel"}}, "description", "J Patel"),
        ({"TransactionInformation": "CRUMB\0"}, "description", "CRUMB"),
    ],
)
def test_transaction_field_is_converted(fields, attribute, expected):
    [row] = read_transactions(build_page([build_item(**fields)]))

    assert getattr(row, attribute) == expected


@pytest.mark.parametrize(
    "fields",
    [
        {"Status": "RJCT"},
        {"Status": "FUTR"},
        {"currency": "EUR"},
        {"BookingDateTime": "2025-06-30T22:30:00Z"},
    ],
)
def test_unpaid_foreign_or_earlier_transaction_is_skipped(fields):
    assert read_transactions(build_page([build_item(**fields)])) == []


def test_page_without_transaction_array_is_empty():
    assert read_transactions(httpx2.Response(200, json={"Data": {}})) == []


@pytest.mark.parametrize(
    "response",
    [
        httpx2.Response(200, html="<h1>Maintenance</h1>"),
        httpx2.Response(200, json={}),
        build_page([build_item("ten")]),
    ],
)
def test_invalid_page_raises_bank_error(response):
    with pytest.raises(BankError, match="invalid PageBody"):
        read_transactions(response)


@pytest.mark.parametrize(("transaction_id", "expected_count"), [("7", 1), (None, 2)])
def test_row_repeated_on_next_page_is_dropped_only_if_it_has_an_id(transaction_id, expected_count):
    item = build_item(TransactionId=transaction_id)

    rows = read_transactions(build_page([item], "page-2"), build_page([item]))

    assert len(rows) == expected_count


@pytest.mark.parametrize(
    "origin",
    [
        "https://other.example",
        "//other.example",
        "http://api.bank.example",
        "https://api.bank.example:8443",
    ],
)
def test_next_link_to_another_origin_is_refused(origin):
    with pytest.raises(BankError, match="must stay on the origin"):
        read_transactions(build_page([], f"{origin}/page-2"), build_page([]))


def test_next_link_cycle_is_refused():
    with pytest.raises(BankError, match="repeats a page"):
        read_transactions(build_page([], "page-2"), build_page([], "page-2"))


def test_filter_is_uk_midnight_in_utc_without_offset():
    assert capture_request(ACCESS).url.params["fromBookingDateTime"] == "2025-06-30T23:00:00"


@pytest.mark.parametrize("address", ["203.0.113.7", None])
def test_customer_address_is_sent_only_for_attended_read(address):
    request = capture_request(replace(ACCESS, customer_address=address))

    assert request.headers.get("x-fapi-customer-ip-address") == address


@pytest.mark.parametrize("errors", [[], [{"ErrorCode": "U028"}]])
def test_refused_long_history_falls_back_to_90_days(errors):
    def handle_request(request):
        is_recent = request.url.params["fromBookingDateTime"] > str(
            get_today() - timedelta(days=90)
        )
        return (
            build_page([build_item()])
            if is_recent
            else httpx2.Response(403, json={"Errors": errors})
        )

    assert len(read_transactions(handle_request)) == 1


def test_account_key_does_not_depend_on_account_id():
    details = {"Account": [{"Identification": "99041720484417"}]}

    [first] = read_accounts({"AccountId": "1", **details})
    [second] = read_accounts({"AccountId": "2", **details})

    assert first.external_key == second.external_key


@pytest.mark.parametrize("details", [{}, {"Account": [{"Identification": "****4417"}]}])
def test_accounts_without_distinct_numbers_get_distinct_keys(details):
    first, second = read_accounts({"AccountId": "1", **details}, {"AccountId": "2", **details})

    assert first.external_key != second.external_key


@pytest.mark.parametrize("fields", [{"Currency": "EUR"}, {"Status": "Deleted"}])
def test_foreign_or_closed_account_is_skipped(fields):
    assert read_accounts({"AccountId": "1", **fields}) == []
