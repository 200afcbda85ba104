from datetime import timedelta

import pytest

from tests.support.banking import fetch_connection, run_manual_sync
from tests.support.records import list_records
from tuppence.banking.connections import schedules
from tuppence.banking.connections.models import BankConnection
from tuppence.banking.models import Transaction
from tuppence.banking.transactions import Flag
from tuppence.core.clock import get_now
from tuppence.notifications.models import Notification

pytestmark = pytest.mark.usefixtures("connection_path")


def set_remaining_days(session, day_count):
    [connection] = list_records(session, BankConnection)
    connection.consent_expires_at = get_now() + timedelta(days=day_count)
    session.commit()


def list_notification_titles(session):
    return [row.title for row in list_records(session, Notification, path="banks")]


def test_expired_consent_notifies_user_and_keeps_flags(client, runtime, session, bank):
    bank.expire_consent()

    run_manual_sync(client, runtime)

    assert fetch_connection(client)["status"] == "expired"
    assert list_notification_titles(session) == ["Reconnect Thornbury Bank"]
    assert len(list_records(session, Transaction, flag=Flag.DUPLICATE)) == 2


@pytest.mark.parametrize(
    ("day_count", "expected_titles"), [(15, []), (13, ["Keep Thornbury Bank connected?"])]
)
def test_reminder_is_sent_once_in_the_last_14_days(runtime, session, day_count, expected_titles):
    set_remaining_days(session, day_count)

    schedules.send_reconfirmation_reminders(runtime)
    schedules.send_reconfirmation_reminders(runtime)

    assert list_notification_titles(session) == expected_titles


def test_reconfirming_extends_consent_to_90_days(connection_path, client, session):
    set_remaining_days(session, 5)
    assert fetch_connection(client)["needsReconfirmation"]

    response = client.post(f"{connection_path}/reconfirm")

    [connection] = list_records(session, BankConnection)
    assert round((connection.consent_expires_at - get_now()) / timedelta(days=1)) == 90
    assert not response.json()["needsReconfirmation"]


def test_bank_is_not_read_after_the_deadline(client, runtime, session, bank):
    set_remaining_days(session, 0)
    bank.reads.clear()

    run_manual_sync(client, runtime)

    assert bank.reads == []
    assert fetch_connection(client)["status"] == "expired"


@pytest.mark.parametrize("action", ["sync", "reconfirm"])
def test_connection_past_its_deadline_returns_409(
    connection_path, client, runtime, session, action
):
    set_remaining_days(session, 0)
    schedules.enforce_consent_deadlines(runtime)

    assert client.post(f"{connection_path}/{action}").json()["code"] == "bank_connection_inactive"
