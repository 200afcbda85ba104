from datetime import timedelta

import pytest
import time_machine

from tests.support.banking import authorize_fake_bank, connect_fake_bank
from tests.support.jobs import run_due_jobs
from tests.support.records import list_records
from tuppence.banking.connections.models import BankConnection
from tuppence.banking.connections.service import (
    REVOKE_CONSENT_JOB,
    has_pending_revocations,
    revoke_user_connections,
)
from tuppence.banking.models import Transaction
from tuppence.banking.provider import BankError, BankRateLimitError
from tuppence.core.clock import get_now
from tuppence.core.outbox import OutboxJob


def test_disconnect_hides_connection_and_erases_tokens_at_once(connection_path, client, session):
    client.delete(connection_path).raise_for_status()

    assert client.get("/bank-connections").json() == []
    assert [row.encrypted_tokens for row in list_records(session, BankConnection)] == [None]


def test_disconnect_revokes_consent_and_keeps_transactions(
    connection_path, client, runtime, session, bank
):
    client.delete(connection_path)
    run_due_jobs(runtime)

    assert bank.revoked_consent_ids == ["consent-1"]
    assert len(list_records(session, Transaction)) == len(bank.transactions)


def test_failing_revocation_stays_pending_for_14_days(
    connection_path, client, runtime, session, user, bank
):
    bank.error = BankError("status=500")
    client.delete(connection_path)

    with time_machine.travel(get_now() + timedelta(days=13)), pytest.raises(BankError):
        run_due_jobs(runtime)
    assert has_pending_revocations(session, user.id)

    with time_machine.travel(get_now() + timedelta(days=14, minutes=1)):
        run_due_jobs(runtime)
    assert not has_pending_revocations(session, user.id)


def test_rate_limited_revocation_waits_for_retry_after(
    connection_path, client, runtime, session, bank
):
    bank.error = BankRateLimitError(get_now() + timedelta(minutes=5))

    client.delete(connection_path)
    run_due_jobs(runtime)

    [job] = list_records(session, OutboxJob, name=REVOKE_CONSENT_JOB)
    assert job.due_at == bank.error.retry_at


def test_revoke_user_connections_revokes_every_consent_of_one_user(
    client, other_client, runtime, session, user, bank
):
    connect_fake_bank(client)
    authorize_fake_bank(client, "verrow")
    connect_fake_bank(other_client)

    revoke_user_connections(session, user.id)
    session.commit()
    assert has_pending_revocations(session, user.id)
    run_due_jobs(runtime)

    assert sorted(bank.revoked_consent_ids) == ["consent-1", "consent-2"]
    assert not has_pending_revocations(session, user.id)
