from datetime import UTC, datetime

import pytest
import time_machine

from tests.support.concurrency import run_concurrently
from tests.support.providers import create_provider
from tests.support.records import list_records, record_queries
from tuppence.deals.jobs import send_contract_reminders
from tuppence.deals.models import ContractReminder
from tuppence.notifications.models import Notification


def travel_to(month, day):
    return time_machine.travel(datetime(2027, month, day, 9, tzinfo=UTC))


@pytest.fixture(autouse=True)
def _start_on_10_january():
    with travel_to(1, 10):
        yield


@pytest.fixture
def create_reminder(client, session):
    provider_id = str(create_provider(session).id)

    def post_reminder(end_date="2027-06-30"):
        body = {"providerId": provider_id, "contractEndDate": end_date}
        return client.post("/contract-reminders", json=body).json()

    return post_reminder


def test_creating_a_reminder_twice_keeps_one(create_reminder):
    assert create_reminder()["id"] == create_reminder()["id"]


def test_reminder_needs_an_end_date_over_40_days_away(create_reminder):
    assert create_reminder("2027-02-19")["code"] == "reminder_too_late"
    assert create_reminder("2027-02-20")["reminderDate"] == "2027-01-11"


def test_list_returns_the_soonest_first_in_two_queries(create_reminder, client, runtime):
    later, sooner = create_reminder("2027-09-01"), create_reminder("2027-06-30")

    with record_queries(runtime) as statements:
        body = client.get("/contract-reminders").json()

    assert body == {"noticeDays": 40, "reminders": [sooner, later]}
    assert len(statements) == 2


@pytest.mark.parametrize(("day", "expected_count"), [(20, 0), (21, 1), (25, 1)])
def test_job_notifies_once_from_40_days_before_the_end(
    create_reminder, runtime, session, day, expected_count
):
    create_reminder("2027-06-30")

    with travel_to(5, day):
        run_concurrently([lambda: send_contract_reminders(runtime)] * 3)
        send_contract_reminders(runtime)

    assert len(list_records(session, Notification)) == expected_count


def test_reminder_that_is_turned_off_is_not_sent(create_reminder, client, runtime, session):
    client.delete(f"/contract-reminders/{create_reminder()['id']}")

    with travel_to(5, 21):
        send_contract_reminders(runtime)

    assert list_records(session, Notification) == []


def test_job_deletes_the_reminder_of_an_ended_contract(create_reminder, runtime, session):
    create_reminder("2027-06-30")

    with travel_to(7, 1):
        send_contract_reminders(runtime)

    assert list_records(session, ContractReminder) == []


def test_another_user_cannot_see_or_delete_a_reminder(create_reminder, other_client):
    reminder = create_reminder()

    assert other_client.get("/contract-reminders").json()["reminders"] == []
    assert other_client.delete(f"/contract-reminders/{reminder['id']}").status_code == 404
