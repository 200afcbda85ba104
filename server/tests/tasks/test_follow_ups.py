from datetime import UTC, date, datetime, time

import pytest

from tests.support.jobs import run_due_jobs
from tests.support.providers import create_provider
from tests.support.records import list_records
from tests.support.tasks import enter_offer, fetch_task, list_letter_kinds, post_decision
from tests.support.users import sign_in
from tuppence.notifications.models import Notification
from tuppence.providers.models import DisputeScheme
from tuppence.tasks.follow_ups import enqueue_due_tasks


@pytest.fixture
def run_schedule(runtime, session, time_machine):
    """Run the schedule twice on a date, as two overlapping workers would."""

    def run_schedule(run_date):
        time_machine.move_to(datetime.combine(run_date, time(10), UTC))
        enqueue_due_tasks(runtime)
        enqueue_due_tasks(runtime)
        run_due_jobs(runtime)
        session.expire_all()

    return run_schedule


@pytest.fixture
def cisas_provider(session):
    return create_provider(session, dispute_scheme=DisputeScheme.CISAS)


def list_reminder_bodies(session):
    notifications = list_records(session, Notification)
    return [item.body for item in notifications if item.title.startswith("We still need")]


def test_next_step_names_the_follow_up_date(client, start_task):
    progress = fetch_task(client, start_task())["progress"]

    assert progress["nextStep"] == "Waiting for their reply. We’ll chase on Monday 11 January."


def test_follow_up_date_skips_bank_holidays(start_task, time_machine):
    time_machine.move_to(datetime(2027, 3, 24, 10, tzinfo=UTC))

    assert start_task().follow_up_date == date(2027, 4, 2)


def test_no_follow_up_is_sent_early(start_task, run_schedule, sent_messages):
    start_task()

    run_schedule(date(2027, 1, 8))

    assert list_letter_kinds(sent_messages) == ["claim"]


def test_overdue_follow_up_waits_for_a_working_day(start_task, run_schedule, sent_messages):
    start_task()

    run_schedule(date(2027, 1, 16))

    assert list_letter_kinds(sent_messages) == ["claim"]


def test_two_follow_ups_precede_the_operator(start_task, run_schedule, sent_messages):
    task = start_task()

    for day in (11, 18, 25, 26):
        run_schedule(date(2027, 1, day))

    assert list_letter_kinds(sent_messages) == ["claim", "follow_up", "follow_up"]
    assert task.queue_reason == "no_reply"


def test_no_follow_up_is_sent_during_a_decision(session, start_task, run_schedule, sent_messages):
    enter_offer(session, start_task("bill"))

    run_schedule(date(2027, 1, 11))

    assert list_letter_kinds(sent_messages) == ["negotiation"]


@pytest.mark.parametrize(("days", "expected_count"), [((5, 6), 0), ((7, 8, 20), 1)])
def test_pending_decision_gets_one_reminder_after_three_days(
    session, start_task, run_schedule, days, expected_count
):
    enter_offer(session, start_task("bill"))

    for day in days:
        run_schedule(date(2027, 1, day))

    assert len(list_reminder_bodies(session)) == expected_count


def test_reminder_is_sent_by_the_last_day_of_an_offer(session, start_task, run_schedule):
    enter_offer(session, start_task("bill"), expires_date=date(2027, 1, 5))

    run_schedule(date(2027, 1, 5))

    assert list_reminder_bodies(session) == [
        "They’ve offered £31.00 a month. You have until Tuesday 5 January."
    ]


def test_answered_decision_gets_no_reminder(client, session, start_task, run_schedule):
    task = start_task("bill")
    enter_offer(session, task)
    post_decision(client, task)

    run_schedule(date(2027, 1, 7))

    assert list_reminder_bodies(session) == []


def test_expired_offer_goes_to_an_operator(session, start_task, run_schedule):
    task = start_task("bill")
    enter_offer(session, task, expires_date=date(2027, 1, 5))

    run_schedule(date(2027, 1, 6))

    assert (task.status, task.queue_reason) == ("in_progress", "offer_expired")


@pytest.mark.parametrize(
    ("task_type", "run_date", "expected_status"),
    [
        ("dispute", date(2027, 2, 14), "in_progress"),
        ("dispute", date(2027, 2, 15), "needs_decision"),
        ("bill", date(2027, 2, 15), "in_progress"),
    ],
)
def test_telecoms_complaint_can_be_escalated_after_six_weeks(
    start_task, cisas_provider, run_schedule, task_type, run_date, expected_status
):
    task = start_task(task_type, provider=cisas_provider)

    run_schedule(run_date)

    assert task.status == expected_status


@pytest.mark.parametrize(
    ("is_accepted", "expected_kinds", "expected_reason"),
    [
        (True, ["claim", "escalation"], "escalation_approved"),
        (False, ["claim"], "customer_responded"),
    ],
)
def test_escalation_needs_approval(
    app,
    session,
    user,
    start_task,
    cisas_provider,
    run_schedule,
    sent_messages,
    is_accepted,
    expected_kinds,
    expected_reason,
):
    task = start_task(provider=cisas_provider)
    run_schedule(date(2027, 2, 15))

    post_decision(sign_in(app, session, user), task, is_accepted=is_accepted)
    run_schedule(date(2027, 2, 16))

    assert list_letter_kinds(sent_messages) == expected_kinds
    assert (task.status, task.queue_reason) == ("in_progress", expected_reason)
