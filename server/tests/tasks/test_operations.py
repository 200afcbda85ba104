from datetime import date, timedelta

import pytest

from tests.support.jobs import run_due_jobs
from tests.support.providers import create_provider
from tests.support.tasks import enter_offer, fetch_task, open_locked_task, post_decision
from tuppence.core.clock import get_now
from tuppence.core.errors import ConflictError, InvalidInputError
from tuppence.tasks import operations
from tuppence.tasks.enums import QueueReason
from tuppence.tasks.operator_queue import queue_task
from tuppence.tasks.schemas.inputs import OutcomeInput

FULL_REFUND = OutcomeInput(kind="refund", amount_pence=3000)


@pytest.fixture
def task(session, start_task):
    """A £30 dispute in the operator queue."""
    with open_locked_task(session, start_task()) as task:
        queue_task(session, task, QueueReason.UNCLEAR_REPLY)
    return task


@pytest.fixture
def run_operation(session, task, operator):
    def run_operation(operation, *arguments, **options):
        with open_locked_task(session, task):
            operation(session, task, operator, *arguments, **options)

    return run_operation


def test_internal_actions_leave_the_user_view_unchanged(client, task, operator, run_operation):
    expected = fetch_task(client, task)

    run_operation(operations.add_note, "Looks doubtful.", is_call=False, is_internal=True)
    run_operation(operations.assign_task, operator)
    run_operation(operations.snooze_task, get_now() + timedelta(hours=4))

    assert fetch_task(client, task) == expected
    assert client.get("/tasks").json()["items"] == [expected]
    assert [event.operator for event in task.events[-3:]] == [operator] * 3


def test_shared_call_appears_on_the_timeline(client, task, run_operation):
    run_operation(operations.add_note, "They’ll reply by Friday.", is_call=True, is_internal=False)

    event = fetch_task(client, task)["events"][0]
    assert (event["title"], event["body"]) == ("We called Brightline", "They’ll reply by Friday.")


def test_confirm_outcome_keeps_the_verification_internal(client, task, run_operation):
    run_operation(operations.confirm_outcome, FULL_REFUND, "Rang the accounts team")

    assert (task.status, task.events[-1].body) == ("succeeded", "Rang the accounts team")
    assert "accounts team" not in str(fetch_task(client, task))


def test_confirm_outcome_is_refused_while_a_decision_is_pending(session, task, run_operation):
    enter_offer(session, task, "refund", 1500)

    with pytest.raises(ConflictError):
        run_operation(operations.confirm_outcome, FULL_REFUND, "Rang them")


def test_decision_request_offers_accept_and_reject(client, task, run_operation):
    run_operation(operations.ask_customer, "May they collect it?", is_decision=True)

    view = fetch_task(client, task)
    assert (view["status"], task.queue_reason) == ("needs_decision", None)
    assert (view["decision"]["acceptLabel"], view["decision"]["rejectLabel"]) == (
        "Accept",
        "Reject",
    )


def test_answer_to_an_operator_is_queued_and_not_emailed(
    client, runtime, session, task, run_operation, sent_messages
):
    run_operation(operations.ask_customer, "Has it arrived?", is_decision=False)

    post_decision(client, task, answer="Not yet.")
    run_due_jobs(runtime)

    session.refresh(task)
    assert (task.queue_reason, task.events[-1].body) == ("customer_responded", "Not yet.")
    assert len(sent_messages) == 1


def test_empty_answer_leaves_the_question_pending(client, task, run_operation):
    run_operation(operations.ask_customer, "Has it arrived?", is_decision=False)

    assert post_decision(client, task, answer=" ").json()["code"] == "answer_required"
    assert fetch_task(client, task)["status"] == "needs_decision"


def test_withdraw_request_queues_the_task(client, task, run_operation):
    run_operation(operations.ask_customer, "Has it arrived?", is_decision=False)

    run_operation(operations.withdraw_request)

    assert (fetch_task(client, task)["decision"], task.queue_reason) == (None, "request_withdrawn")


def test_email_provider_sends_the_text_and_leaves_the_queue(
    runtime, task, run_operation, sent_messages
):
    run_operation(operations.email_provider, "Which payment do you mean?")
    run_due_jobs(runtime)

    assert "Which payment do you mean?" in sent_messages[-1].get_content()
    assert task.queue_reason is None


def test_email_provider_keeps_an_approved_referral_queued(session, task, run_operation):
    with open_locked_task(session, task):
        queue_task(session, task, QueueReason.ESCALATION_APPROVED)

    run_operation(operations.email_provider, "The case number is 123.")

    assert task.queue_reason == "escalation_approved"


def test_new_queue_reason_ends_a_snooze_and_keeps_the_age(session, task, run_operation):
    queued_at = task.queued_at
    run_operation(operations.snooze_task, get_now() + timedelta(days=1))

    queue_task(session, task, QueueReason.REFUSED)

    assert (task.snooze_ends_at, task.queued_at) == (None, queued_at)


@pytest.mark.parametrize(
    ("first_reason", "second_reason"),
    [
        (QueueReason.REFUSED, QueueReason.UNVERIFIED_SENDER),
        (QueueReason.ESCALATION_APPROVED, QueueReason.UNCLEAR_REPLY),
    ],
)
def test_queue_task_keeps_the_more_important_reason(session, task, first_reason, second_reason):
    queue_task(session, task, first_reason)
    queue_task(session, task, second_reason)

    assert task.queue_reason is first_reason


def test_resume_automation_leaves_a_follow_up_scheduled(task, run_operation):
    run_operation(operations.resume_automation)

    assert (task.queue_reason, task.follow_up_date) == (None, date(2027, 1, 11))


def test_resume_automation_refuses_a_task_with_a_held_letter(session, operator, start_task):
    task = start_task(provider=create_provider(session, contact_email=None))

    with pytest.raises(ConflictError, match="without an address"):
        operations.resume_automation(session, task, operator)


def test_propose_escalation_requires_a_dispute_scheme(run_operation):
    with pytest.raises(ConflictError, match="no dispute scheme"):
        run_operation(operations.propose_escalation)


def test_enter_offer_refuses_the_current_price(session, start_task):
    with pytest.raises(InvalidInputError, match="must be below 4200"):
        enter_offer(session, start_task("bill"), amount_pence=4200)
