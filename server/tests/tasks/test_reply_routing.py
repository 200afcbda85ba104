from datetime import date

import pytest

from tests.support.jobs import run_due_jobs
from tests.support.providers import create_provider
from tests.support.tasks import enter_offer, fetch_task, post_decision
from tuppence.providers.models import DisputeScheme


@pytest.fixture
def retained_task(client, session, start_task):
    """A cancellation whose user has accepted a retention offer."""
    task = start_task("cancellation")
    enter_offer(session, task, amount_pence=600)
    post_decision(client, task)
    return task


@pytest.mark.parametrize(
    ("task_type", "kind", "fields", "expected_reason"),
    [
        ("dispute", "refund_confirmed", {}, "outcome_mismatch"),
        ("dispute", "refund_confirmed", {"amount_pence": 2999}, "outcome_mismatch"),
        ("dispute", "refund_confirmed", {"amount_pence": 10**12}, "outcome_mismatch"),
        ("dispute", "replacement_confirmed", {}, "outcome_mismatch"),
        ("dispute", "cancellation_confirmed", {}, "outcome_mismatch"),
        ("bill", "price_confirmed", {"amount_pence": 3100}, "outcome_mismatch"),
        ("cancellation", "cancellation_confirmed", {"exit_fee_pence": 4500}, "outcome_mismatch"),
        (
            "cancellation",
            "cancellation_confirmed",
            {"final_payment_pence": 9600},
            "outcome_mismatch",
        ),
        ("bill", "offer", {"amount_pence": 4200, "is_monthly": True}, "unclear_reply"),
        ("bill", "offer", {"amount_pence": 2000}, "unclear_reply"),
        ("dispute", "offer", {}, "unclear_reply"),
        ("dispute", "unknown", {}, "unclear_reply"),
        ("dispute", "refusal", {}, "refused"),
        ("dispute", "information_request", {"requires_phone_call": True}, "phone_call_needed"),
        ("dispute", "bounce", {}, "bounced"),
    ],
)
def test_reply_goes_to_an_operator(
    start_task, receive_reply, task_type, kind, fields, expected_reason
):
    task = start_task(task_type)

    receive_reply(task, kind, **fields)

    assert (task.status, task.queue_reason) == ("in_progress", expected_reason)


@pytest.mark.parametrize(
    ("task_type", "fields", "expected_kind"),
    [
        ("bill", {"amount_pence": 3100, "is_monthly": True}, "lower_price"),
        ("cancellation", {"amount_pence": 600, "is_monthly": True}, "lower_price"),
        ("cancellation", {"exit_fee_pence": 4500}, "exit_fee"),
        ("dispute", {"amount_pence": 1500}, "refund"),
        ("dispute", {"amount_pence": 3000, "is_voucher": True}, "voucher"),
        ("dispute", {"is_replacement": True}, "replacement"),
    ],
)
def test_offer_becomes_a_decision(start_task, receive_reply, task_type, fields, expected_kind):
    task = start_task(task_type)

    receive_reply(task, "offer", **fields)

    assert (task.status, task.pending_event.offer.kind) == ("needs_decision", expected_kind)


@pytest.mark.parametrize(
    ("amount_pence", "terms", "expected_status"),
    [
        (3100, {}, "succeeded"),
        (3100, {"term_months": 18}, "succeeded"),
        (3200, {}, "in_progress"),
        (3100, {"term_months": 24}, "in_progress"),
        (3100, {"setup_pence": 2000}, "in_progress"),
        (3100, {"annual_rise_pence": 300}, "in_progress"),
    ],
)
def test_price_confirmation_must_match_the_accepted_terms(
    client, session, start_task, receive_reply, amount_pence, terms, expected_status
):
    task = start_task("bill")
    enter_offer(session, task, amount_pence=3100, term_months=18)
    post_decision(client, task)

    receive_reply(task, "price_confirmed", amount_pence, **terms)

    assert task.status == expected_status


def test_full_refund_succeeds_after_a_lesser_sum_was_accepted(
    client, session, start_task, receive_reply
):
    task = start_task()
    enter_offer(session, task, "refund", 1500)
    post_decision(client, task)

    receive_reply(task, "refund_confirmed", 3000)

    assert (task.status, task.outcome_pence) == ("succeeded", 3000)


@pytest.mark.parametrize(
    ("exit_fee_pence", "expected_status"), [(None, "in_progress"), (0, "succeeded")]
)
def test_cancellation_succeeds_only_if_a_rejected_exit_fee_is_waived(
    client, session, start_task, receive_reply, exit_fee_pence, expected_status
):
    task = start_task("cancellation")
    enter_offer(session, task, "exit_fee", 4500)
    post_decision(client, task, is_accepted=False)

    receive_reply(task, "cancellation_confirmed", exit_fee_pence=exit_fee_pence)

    assert task.status == expected_status


def test_confirmation_during_a_decision_goes_to_an_operator(session, start_task, receive_reply):
    task = start_task()
    enter_offer(session, task, "refund", 1500)

    receive_reply(task, "refund_confirmed", 3000)

    assert (task.status, task.queue_reason) == ("needs_decision", "outcome_mismatch")


def test_repeat_of_the_accepted_offer_goes_to_an_operator(
    client, session, start_task, receive_reply
):
    task = start_task()
    enter_offer(session, task, "voucher", 3500)
    post_decision(client, task)

    receive_reply(task, "offer", 3500, is_voucher=True)

    assert (task.status, task.queue_reason) == ("in_progress", "unclear_reply")


def test_question_does_not_supersede_a_pending_offer(session, start_task, receive_reply):
    task = start_task("bill")
    event_id = enter_offer(session, task)

    receive_reply(task, "information_request")

    assert task.pending_event.id == event_id


def test_answer_is_emailed_to_the_provider(
    client, runtime, start_task, receive_reply, sent_messages
):
    task = start_task()
    receive_reply(task, "information_request", text="Which card was charged?")
    assert fetch_task(client, task)["decision"]["body"] == "Which card was charged?"

    post_decision(client, task, answer="The one ending 4242.")
    run_due_jobs(runtime)

    assert "The one ending 4242." in sent_messages[-1].get_content()


def test_account_holder_refusal_gives_the_user_their_own_letter(client, start_task, receive_reply):
    task = start_task("cancellation")

    receive_reply(task, "refusal", is_account_holder_only=True)

    decision = fetch_task(client, task)["decision"]
    assert decision["recipientAddress"] == "help@brightline.example"
    assert "I pay £12.00 a month." in decision["letter"]["body"]
    assert "cases+token@tuppence.example" in decision["letter"]["body"]


def test_second_account_holder_refusal_goes_to_an_operator(client, start_task, receive_reply):
    task = start_task("cancellation")
    receive_reply(task, "refusal", is_account_holder_only=True)
    post_decision(client, task)

    receive_reply(task, "refusal", is_account_holder_only=True)

    assert (task.status, task.queue_reason) == ("in_progress", "refused")


def test_account_holder_refusal_of_an_acceptance_goes_to_an_operator(retained_task, receive_reply):
    receive_reply(retained_task, "refusal", is_account_holder_only=True)

    assert (retained_task.status, retained_task.queue_reason) == ("in_progress", "refused")


def test_deadlock_asks_to_escalate_at_once(session, start_task, receive_reply):
    task = start_task(provider=create_provider(session, dispute_scheme=DisputeScheme.CISAS))

    receive_reply(task, "refusal", is_deadlock=True)

    assert task.pending_event.title == "Take this to CISAS?"


def test_automatic_reply_is_shown_and_keeps_the_follow_up(start_task, receive_reply):
    task = start_task()

    receive_reply(task, "auto_reply", text="Ticket opened.")

    assert task.emails[-1].body == "Ticket opened."
    assert (task.queue_reason, task.follow_up_date) == (None, date(2027, 1, 11))


def test_reply_to_a_closed_task_is_only_recorded(client, start_task, receive_reply):
    task = start_task()
    client.post(f"/tasks/{task.id}/cancel")

    receive_reply(task, "refund_confirmed", 3000, text="Refunded.")

    assert (task.status, task.queue_reason, task.emails[-1].body) == (
        "cancelled",
        None,
        "Refunded.",
    )


def test_new_address_resends_a_bounced_letter(
    start_task, receive_reply, save_address, sent_messages
):
    task = start_task()
    receive_reply(task, "bounce")

    save_address(task.provider)

    assert (sent_messages[-1]["To"], task.queue_reason) == ("complaints@brightline.example", None)


def test_new_address_resends_a_bounced_acceptance_and_not_the_cancellation(
    runtime, retained_task, receive_reply, save_address, sent_messages
):
    run_due_jobs(runtime)
    receive_reply(retained_task, "bounce")

    save_address(retained_task.provider)

    letter_kinds = [message["X-Tuppence-Letter"] for message in sent_messages]
    assert letter_kinds == ["cancellation", "acceptance", "acceptance"]
