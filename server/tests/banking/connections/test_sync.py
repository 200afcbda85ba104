from dataclasses import replace
from datetime import timedelta

import pytest
import time_machine
from pydantic import SecretStr

from tests.support.banking import (
    connect_fake_bank,
    fetch_connection,
    run_due_syncs,
    run_manual_sync,
)
from tests.support.jobs import run_due_jobs
from tests.support.records import list_records
from tuppence.banking.models import Transaction
from tuppence.banking.provider import BankError, BankRateLimitError
from tuppence.banking.transactions import BankTransaction, Flag
from tuppence.core.clock import get_now, get_today


def test_sync_flags_both_charges_a_day_apart_as_duplicate(connection_path, session):
    duplicates = list_records(session, Transaction, flag=Flag.DUPLICATE)

    assert [row.amount_pence for row in duplicates] == [999, 999]


def test_pending_row_that_books_under_a_new_id_is_stored_once(
    connection_path, client, runtime, session, bank
):
    pending_row = BankTransaction(get_today(), 450, "CRUMB", is_pending=True, external_id="p-1")
    bank.transactions.append(pending_row)
    run_manual_sync(client, runtime)
    bank.transactions[-1] = replace(pending_row, is_pending=False, external_id="b-9")

    run_manual_sync(client, runtime)

    [row] = list_records(session, Transaction, description="CRUMB")
    assert (row.is_pending, row.flag) == (False, Flag.NONE)


@pytest.mark.parametrize(("elapsed_hours", "expected_addresses"), [(23, []), (25, [None])])
def test_scheduled_sync_is_daily_and_unattended(
    connection_path, runtime, bank, elapsed_hours, expected_addresses
):
    bank.reads.clear()

    with time_machine.travel(get_now() + timedelta(hours=elapsed_hours)):
        run_due_syncs(runtime)

    assert [access.customer_address for access in bank.reads] == expected_addresses


def test_retries_stop_at_four_unattended_reads_in_24_hours(connection_path, runtime, bank):
    bank.reads.clear()
    bank.error = BankError("status=500")
    read_counts = []

    for elapsed_hours in (25, 27, 29, 31, 33, 48, 50):
        with time_machine.travel(get_now() + timedelta(hours=elapsed_hours)):
            run_due_syncs(runtime)
        read_counts.append(len(bank.reads))

    assert read_counts == [1, 2, 3, 4, 4, 4, 5]


def test_manual_syncs_are_attended_and_exempt_from_that_limit(
    connection_path, client, runtime, bank
):
    for _ in range(5):
        run_manual_sync(client, runtime)

    assert [access.customer_address for access in bank.reads] == ["testclient"] * 6


def test_manual_sync_is_refused_until_retry_after(connection_path, client, runtime, bank):
    bank.error = BankRateLimitError(get_now() + timedelta(minutes=5))
    run_manual_sync(client, runtime)

    response = client.post(f"{connection_path}/sync")

    assert (response.status_code, response.json()["code"]) == (429, "bank_rate_limited")


def test_request_during_a_sync_queues_no_second_sync(client, runtime, bank):
    connect_fake_bank(client)

    run_manual_sync(client, runtime)

    assert len(bank.reads) == 1


def test_disconnecting_during_a_read_stores_nothing(client, runtime, session, bank):
    path = connect_fake_bank(client)

    def disconnect_and_read(*_):
        client.delete(path).raise_for_status()
        return bank.transactions

    bank.get_transactions = disconnect_and_read
    run_due_jobs(runtime)

    assert list_records(session, Transaction) == []


def test_changed_secret_key_expires_connection(connection_path, client, runtime):
    runtime.settings = runtime.settings.model_copy(update={"secret_key": SecretStr("x" * 32)})

    run_manual_sync(client, runtime)

    assert fetch_connection(client)["status"] == "expired"
