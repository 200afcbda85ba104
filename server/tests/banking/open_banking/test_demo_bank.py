import json
from collections import defaultdict
from datetime import date, datetime, timedelta

import httpx2
import pytest
import time_machine

from dev.bank.consents import DemoConsent
from dev.bank.definitions import CURRENT_ACCOUNT, MAIN_BANK
from dev.bank.history import build_history
from dev.seed.banking import add_synced_connection
from tests.support.banking import fetch_connection, run_due_syncs, run_manual_sync
from tests.support.demo_bank import authorize_demo_bank, expire_newest_consent
from tests.support.jobs import run_due_jobs
from tests.support.records import list_records
from tests.support.transactions import fetch_alerts
from tuppence.banking.connections.sync import sync_connection
from tuppence.banking.flags import compute_flags
from tuppence.banking.models import Transaction
from tuppence.banking.transactions import Flag
from tuppence.core.clock import get_now, get_today


def connect_bank(client, runtime):
    client.post("/bank-connections", json=authorize_demo_bank(client)).raise_for_status()
    run_due_jobs(runtime)


def summarize_rows(rows):
    return sorted((row.date, row.description, row.amount_pence, row.is_pending) for row in rows)


def assert_ledger_matches_bank(session, reference_date):
    expected_rows = [
        row for account in MAIN_BANK.accounts for row in build_history(account, reference_date)
    ]
    assert summarize_rows(list_records(session, Transaction)) == summarize_rows(expected_rows)


def test_first_sync_stores_every_page_of_13_months(demo_bank, client, runtime, session):
    connect_bank(client, runtime)

    assert any("page=3" in str(request.url) for request in demo_bank.requests)
    assert_ledger_matches_bank(session, get_today())


def test_consent_requests_only_read_permissions(demo_bank, client):
    authorize_demo_bank(client)

    assert json.loads(demo_bank.requests[-1].content)["Data"]["Permissions"] == [
        "ReadAccountsDetail",
        "ReadTransactionsDetail",
        "ReadTransactionsDebits",
        "ReadTransactionsCredits",
    ]


def test_refusal_on_consent_page_returns_consent_denied(demo_bank, client):
    response = client.post("/bank-connections", json=authorize_demo_bank(client, is_allowed=False))

    assert response.json()["code"] == "bank_consent_denied"


def test_failure_on_second_page_stores_nothing(demo_bank, client, runtime, session):
    demo_bank.responses_by_substring["page=2"] = httpx2.Response(500)

    connect_bank(client, runtime)

    assert fetch_connection(client)["syncStatus"] == "failed"
    assert list_records(session, Transaction) == []


@pytest.mark.parametrize(
    "response",
    [
        httpx2.Response(500, json={"Errors": [{"ErrorCode": "U000", "Message": "20484417"}]}),
        httpx2.Response(200, json={"Data": {"Transaction": [{"Status": ["20484417"]}]}}),
        httpx2.Response(200, json={"Data": {}, "Links": {"Next": "//other.example/20484417"}}),
    ],
)
def test_failed_sync_logs_no_bank_data(demo_bank, client, runtime, caplog, response):
    demo_bank.responses_by_substring["/transactions"] = response

    connect_bank(client, runtime)

    assert "sync of connection" in caplog.text
    assert "20484417" not in caplog.text


def test_sync_after_failure_on_second_page_loses_no_row(demo_bank, client, runtime, session):
    demo_bank.responses_by_substring["page=2"] = httpx2.Response(500)
    connect_bank(client, runtime)
    demo_bank.responses_by_substring.clear()

    run_manual_sync(client, runtime)

    assert_ledger_matches_bank(session, get_today())


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(30, "failed"), (121, "idle")])
def test_429_is_retried_only_after_retry_after(
    demo_bank, client, runtime, elapsed_seconds, expected_status
):
    demo_bank.responses_by_substring["page=2"] = httpx2.Response(
        429, headers={"Retry-After": "120"}
    )
    connect_bank(client, runtime)
    demo_bank.responses_by_substring.clear()

    with time_machine.travel(get_now() + timedelta(seconds=elapsed_seconds)):
        run_due_syncs(runtime)

    assert fetch_connection(client)["syncStatus"] == expected_status


def test_daily_syncs_refresh_tokens_and_book_pending_rows(demo_bank, client, runtime, session):
    reference_date = get_today()
    connect_bank(client, runtime)
    pending_count = 0

    for day_count in range(1, 6):
        with time_machine.travel(get_now() + day_count * timedelta(days=1, minutes=1)):
            run_due_syncs(runtime)
            assert_ledger_matches_bank(session, reference_date)
            pending_count += len(list_records(session, Transaction, is_pending=True))

    assert pending_count > 0


def test_rotated_refresh_token_survives_a_failed_read(demo_bank, client, runtime):
    connect_bank(client, runtime)
    demo_bank.responses_by_substring["/transactions"] = httpx2.Response(500)
    with time_machine.travel(get_now() + timedelta(hours=1)):
        run_manual_sync(client, runtime)
    demo_bank.responses_by_substring.clear()

    with time_machine.travel(get_now() + timedelta(hours=2)):
        run_manual_sync(client, runtime)

    connection = fetch_connection(client)
    assert (connection["status"], connection["syncStatus"]) == ("active", "idle")


def test_account_missing_from_last_sync_gets_its_whole_history(demo_bank, client, runtime, session):
    demo_bank.responses_by_substring["/accounts"] = httpx2.Response(200, json={"Data": {}})
    connect_bank(client, runtime)
    demo_bank.responses_by_substring.clear()

    run_manual_sync(client, runtime)

    assert_ledger_matches_bank(session, get_today())


def test_overlapping_job_does_not_reuse_a_refresh_token(demo_bank, client, runtime):
    connect_bank(client, runtime)
    connection_id = fetch_connection(client)["id"]

    def run_second_job_then_respond(request):
        del demo_bank.handle_request
        sync_connection(runtime, connection_id)
        return demo_bank.handle_request(request)

    demo_bank.handle_request = run_second_job_then_respond
    with time_machine.travel(get_now() + timedelta(hours=1)):
        run_manual_sync(client, runtime)

    assert fetch_connection(client)["status"] == "active"


def test_disconnecting_cancels_the_consent_at_the_bank(demo_bank, client, runtime, session):
    connection = client.post("/bank-connections", json=authorize_demo_bank(client)).json()

    client.delete(f"/bank-connections/{connection['id']}")
    run_due_jobs(runtime)

    assert [consent.status for consent in list_records(session, DemoConsent)] == ["CANC"]


def test_consent_expired_at_bank_expires_connection_and_keeps_alerts(demo_bank, client, runtime):
    connect_bank(client, runtime)
    alerts = fetch_alerts(client)
    expire_newest_consent()

    run_manual_sync(client, runtime)

    assert fetch_connection(client)["status"] == "expired"
    assert fetch_alerts(client) == alerts != []


def test_reconnecting_keeps_every_booked_row(demo_bank, client, runtime, session):
    connect_bank(client, runtime)
    booked_rows = set(list_records(session, Transaction, is_pending=False))

    connect_bank(client, runtime)

    assert set(list_records(session, Transaction, is_pending=False)) == booked_rows


def test_syncing_seeded_connection_adds_no_row(demo_bank, client, runtime, session, user):
    seeded_at = add_synced_connection(session, user).last_synced_at
    session.commit()

    run_manual_sync(client, runtime)

    assert datetime.fromisoformat(fetch_connection(client)["lastSyncedAt"]) > seeded_at
    assert_ledger_matches_bank(session, get_today())


@pytest.mark.parametrize("day_offset", range(0, 365, 29))
def test_demo_history_has_one_duplicate_one_rise_and_no_flagged_shopping(day_offset):
    reference_date = date(2027, 1, 2) + timedelta(days=day_offset)
    with time_machine.travel(reference_date):
        rows = build_history(CURRENT_ACCOUNT, reference_date)

    descriptions_by_flag = defaultdict(list)
    for row, flag in zip(rows, compute_flags(rows), strict=True):
        descriptions_by_flag[flag].append(row.description)

    assert descriptions_by_flag[Flag.DUPLICATE] == ["REELHOUSE LONDON GB"] * 2
    assert descriptions_by_flag[Flag.RISING] == ["DD KESTREL MOBILE"]
    assert set(descriptions_by_flag[Flag.RECURRING]) == {
        payment.description
        for payment in CURRENT_ACCOUNT.monthly_payments
        if payment.amount_pence > 0
    }
