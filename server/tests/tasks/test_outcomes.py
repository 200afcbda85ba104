from contextlib import suppress
from datetime import date

import pytest
from sqlalchemy import delete

from tests.support.checkouts import list_fee_amounts
from tests.support.concurrency import run_concurrently
from tests.support.jobs import run_due_jobs
from tests.support.providers import create_provider
from tests.support.records import list_records
from tests.support.tasks import (
    confirm_success,
    create_task,
    enter_offer,
    fetch_task,
    open_locked_task,
    post_decision,
)
from tuppence.core.errors import ConflictError, InvalidInputError
from tuppence.notifications.models import Notification
from tuppence.tasks.models import Task, TaskEmail
from tuppence.tasks.outcomes.closing import cancel_open_tasks, complete_task, fail_task
from tuppence.tasks.outcomes.contests import dismiss_contest, refund_fee
from tuppence.tasks.schemas.inputs import OutcomeInput
from tuppence.tasks.status import lock_task
from tuppence.users.models import User


def attempt_confirmation(runtime, task_id):
    outcome = OutcomeInput(kind="refund", amount_pence=3000)
    with suppress(ConflictError), runtime.open_transaction() as session:
        complete_task(session, lock_task(session, task_id), outcome)


@pytest.mark.parametrize(
    ("task_type", "fields", "expected_fees"),
    [
        ("dispute", {"claimed_pence": 3000}, [300]),
        ("dispute", {"dispute_reason": "faulty_item", "remedy": "replacement"}, []),
        ("cancellation", {"cost_pence": 1200}, [300]),
        ("cancellation", {"cost_pence": 9600, "cost_period": "yearly"}, [200]),
    ],
)
def test_fee_for_the_claimed_outcome(session, start_task, task_type, fields, expected_fees):
    task = start_task(task_type, **fields)

    confirm_success(session, task)

    assert (task.status, list_fee_amounts(session)) == ("succeeded", expected_fees)


@pytest.mark.parametrize(
    ("task_type", "offer_kind", "amount_pence", "expected_fees"),
    [
        ("bill", "lower_price", 3100, [275]),
        ("cancellation", "lower_price", 600, [150]),
        ("cancellation", "exit_fee", 4500, [300]),
        ("dispute", "refund", 1500, [150]),
        ("dispute", "voucher", 3500, []),
    ],
)
def test_fee_for_an_accepted_offer(
    client, session, start_task, task_type, offer_kind, amount_pence, expected_fees
):
    task = start_task(task_type)
    enter_offer(session, task, offer_kind, amount_pence)
    post_decision(client, task)

    confirm_success(session, task)

    assert list_fee_amounts(session) == expected_fees


@pytest.mark.parametrize(
    ("task_type", "kind", "amount_pence", "expected_code"),
    [
        ("bill", "lower_price", 4200, "price_not_lower"),
        ("bill", "lower_price", 3100, "outcome_not_authorised"),
        ("bill", "cancellation", 0, "invalid_outcome"),
        ("dispute", "refund", 1500, "outcome_not_authorised"),
        ("dispute", "refund", 300_000, "outcome_not_authorised"),
        ("dispute", "voucher", 3000, "outcome_not_authorised"),
    ],
)
def test_complete_task_refuses_an_outcome_outside_the_scope(
    session, start_task, task_type, kind, amount_pence, expected_code
):
    task = start_task(task_type)

    with pytest.raises(InvalidInputError) as error:
        complete_task(session, task, OutcomeInput(kind=kind, amount_pence=amount_pence))

    assert error.value.code == expected_code


def test_success_notifies_the_user_of_the_fee(session, start_task):
    task = start_task()

    confirm_success(session, task)

    [notification] = list_records(session, Notification)
    assert (notification.title, notification.path) == ("£30.00 refunded", f"tasks/{task.id}")
    assert notification.body.endswith("Our one-off fee is £3.00.")


def test_cancellation_records_its_end_date_and_final_payment(client, session, start_task):
    task = start_task("cancellation")

    confirm_success(session, task, end_date=date(2027, 2, 3), final_payment_pence=1200)

    outcome = fetch_task(client, task)["outcome"]
    assert (outcome["endDate"], outcome["finalPaymentPence"]) == ("2027-02-03", 1200)


def test_renewal_date_is_the_end_of_the_new_term(client, session, start_task):
    task = start_task("bill", contract_end_date=date(2027, 2, 1))
    enter_offer(session, task, term_months=18)
    post_decision(client, task)

    confirm_success(session, task)

    assert fetch_task(client, task)["renewalDate"] == "2028-07-04"


def test_failed_task_has_no_fee(session, operator, start_task):
    with open_locked_task(session, start_task("bill")) as task:
        fail_task(session, task, operator, "They won’t lower the price.")

    assert (task.status, list_fee_amounts(session)) == ("failed", [])


def test_twenty_simultaneous_confirmations_create_one_fee(runtime, session, start_task):
    task_id = start_task().id

    run_concurrently([lambda: attempt_confirmation(runtime, task_id)] * 20)

    assert list_fee_amounts(session) == [300]
    assert len(list_records(session, Notification)) == 1


def test_cancellation_racing_a_success_has_exactly_one_effect(
    client, runtime, session, start_task, sent_messages
):
    task = start_task()
    task_id = task.id

    run_concurrently(
        [
            lambda: client.post(f"/tasks/{task_id}/cancel"),
            lambda: attempt_confirmation(runtime, task_id),
        ]
    )
    run_due_jobs(runtime)

    result = (fetch_task(client, task)["status"], list_fee_amounts(session), len(sent_messages))
    assert result in [("succeeded", [300], 1), ("cancelled", [], 2)]


def test_cancelled_task_cannot_succeed(client, runtime, session, start_task):
    task = start_task()
    client.post(f"/tasks/{task.id}/cancel")

    attempt_confirmation(runtime, task.id)

    assert (fetch_task(client, task)["status"], list_fee_amounts(session)) == ("cancelled", [])


def test_cancel_task_returns_409_after_success(client, session, start_task):
    task = start_task()
    confirm_success(session, task)

    assert client.post(f"/tasks/{task.id}/cancel").status_code == 409


@pytest.fixture
def contested_task(client, session, start_task):
    task = start_task()
    confirm_success(session, task)
    client.post(f"/tasks/{task.id}/contest", json={"description": "Nothing arrived."})
    session.refresh(task)
    return task


def test_contest_queues_the_task_and_removes_its_saving(client, contested_task):
    assert contested_task.queue_reason == "outcome_contested"
    assert client.get("/savings").json()["totalPence"] == 0


def test_contest_returns_409_before_success(client, start_task):
    assert client.post(f"/tasks/{start_task().id}/contest", json={}).status_code == 409


def test_refund_fee_refunds_once(session, operator, contested_task):
    for _ in range(2):
        with open_locked_task(session, contested_task) as task:
            refund_fee(session, task, operator, "The refund never left their account.")

    assert (list_fee_amounts(session), task.queue_reason) == ([300, -300], None)


def test_contest_after_a_fee_refund_still_gets_a_ruling(client, session, operator, start_task):
    task = start_task()
    confirm_success(session, task)
    with open_locked_task(session, task):
        refund_fee(session, task, operator, "Sorry for the wait.")
    client.post(f"/tasks/{task.id}/contest", json={}).raise_for_status()

    with open_locked_task(session, task):
        refund_fee(session, task, operator, "You’re right.")

    assert fetch_task(client, task)["events"][0]["body"] == "You’re right."
    assert list_fee_amounts(session) == [300, -300]


def test_dismiss_contest_restores_the_saving(client, session, operator, contested_task):
    with open_locked_task(session, contested_task) as task:
        dismiss_contest(session, task, operator, "It reached your card on 5 January.")

    assert (client.get("/savings").json()["totalPence"], task.queue_reason) == (2700, None)


def test_cancel_open_tasks_leaves_closed_tasks(session, user, start_task):
    tasks = [create_task(session, user), start_task("bill"), start_task()]
    enter_offer(session, tasks[1])
    confirm_success(session, tasks[2])

    cancel_open_tasks(session, user.id)

    assert [task.status for task in tasks] == ["cancelled", "cancelled", "succeeded"]


def test_deleting_a_user_deletes_their_tasks_and_mail(session, user, start_task):
    start_task(provider=create_provider(session, suggested_by_id=user.id))

    session.execute(delete(User).filter_by(id=user.id))

    assert list_records(session, Task) == list_records(session, TaskEmail) == []
