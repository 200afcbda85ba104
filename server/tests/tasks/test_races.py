"""Two actions on one task that overlap, in the order that is least favorable."""

from concurrent.futures import ThreadPoolExecutor, wait
from datetime import date, timedelta

import pytest
from sqlalchemy import delete, text

from tests.support.faults import attempt_due_jobs
from tests.support.jobs import run_due_jobs
from tests.support.mail import build_reply
from tests.support.providers import create_provider
from tests.support.tasks import (
    confirm_success,
    create_approved_task,
    create_task,
    enter_offer,
    list_letter_kinds,
    open_locked_task,
    post_decision,
)
from tuppence.core.errors import ConflictError
from tuppence.providers.models import Provider, Sector
from tuppence.tasks import operations
from tuppence.tasks.approval import approve_task
from tuppence.tasks.follow_ups import advance_task
from tuppence.tasks.letters.release import release_held_letters
from tuppence.tasks.outcomes.contests import dismiss_contest, refund_fee
from tuppence.tasks.replies.ingestion import ingest_reply
from tuppence.users.models import User

NEW_ADDRESS = "complaints@brightline.example"
HAS_WAITING_TRANSACTION = text(
    "SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


@pytest.fixture
def provider(session):
    return create_provider(session, contact_email=None)


def edit_provider(session, provider_id, operator, **fields):
    """Save NEW_ADDRESS without committing."""
    provider = session.get_one(Provider, provider_id)
    for name, value in {"contact_email": NEW_ADDRESS, **fields}.items():
        setattr(provider, name, value)
    release_held_letters(session, provider, session.merge(operator), is_fca_authorised=False)


def wait_until_blocked_or_done(session, future):
    while not future.done() and not session.scalar(HAS_WAITING_TRANSACTION):
        wait([future], timeout=0.01)


def test_letter_is_sent_if_an_address_is_saved_during_its_approval(
    runtime, session, user, operator, provider, sent_messages
):
    task = create_task(session, user, provider=provider)
    approve_task(session, task, task.terms_version, fee_payer=None, is_fca_authorised=True)
    with runtime.open_transaction() as operator_session:
        edit_provider(operator_session, provider.id, operator)
    session.commit()

    run_due_jobs(runtime)

    assert [message["To"] for message in sent_messages] == [NEW_ADDRESS]
    assert task.queue_reason is None


def test_letter_is_sent_if_its_approval_and_jobs_run_while_an_address_is_saved(
    runtime, session, user, operator, provider, sent_messages
):
    with ThreadPoolExecutor(1) as executor:
        with runtime.open_transaction() as operator_session:
            edit_provider(operator_session, provider.id, operator)
            create_approved_task(session, user, provider=provider)
            worker = executor.submit(run_due_jobs, runtime)
            wait_until_blocked_or_done(operator_session, worker)
        worker.result()

    assert [message["To"] for message in sent_messages] == [NEW_ADDRESS]


def test_claim_stays_held_if_its_provider_becomes_regulated_during_its_approval(
    runtime, session, user, operator, provider, sent_messages
):
    with runtime.open_transaction() as operator_session:
        edit_provider(operator_session, provider.id, operator, sector=Sector.INSURANCE)
        task = create_approved_task(session, user, provider=provider)

    run_due_jobs(runtime)

    assert sent_messages == []
    assert task.events[-1].title == "Mail held: this is a regulated claim"


def test_letter_is_resent_if_it_bounces_after_its_address_was_replaced(
    runtime, start_task, save_address, receive_reply, sent_messages
):
    task = start_task()
    save_address(task.provider)

    receive_reply(task, "bounce")
    run_due_jobs(runtime)

    assert [message["To"] for message in sent_messages] == ["help@brightline.example", NEW_ADDRESS]


def test_address_is_saved_if_a_blocked_account_is_deleted_meanwhile(
    runtime, session, user, operator, provider
):
    create_approved_task(session, user, provider=provider)
    provider_id = provider.id

    def save_address():
        with runtime.open_transaction() as operator_session:
            edit_provider(operator_session, provider_id, operator)

    session.execute(delete(User).filter_by(id=user.id))
    with ThreadPoolExecutor(1) as executor:
        request = executor.submit(save_address)
        wait_until_blocked_or_done(session, request)
        session.commit()
        request.result()

    assert provider.contact_email == NEW_ADDRESS


def test_follow_up_is_not_sent_if_the_reply_arrives_first(
    runtime, start_task, sent_messages, time_machine
):
    task = start_task()
    time_machine.shift(timedelta(days=7))
    advance_task(runtime, task.id)

    ingest_reply(runtime, build_reply(sent_messages[0], "Could you send a photo?"))
    run_due_jobs(runtime)

    assert list_letter_kinds(sent_messages) == ["claim"]


def test_follow_up_waits_for_an_unsent_letter(runtime, session, user, operator, time_machine):
    task = create_approved_task(session, user)
    with open_locked_task(session, task):
        operations.resume_automation(session, task, operator)
    time_machine.shift(timedelta(days=7))

    advance_task(runtime, task.id)

    assert [letter.letter_kind for letter in task.letters] == ["claim"]


def test_retried_cancellation_is_not_sent_after_a_retention_offer_is_accepted(
    client, runtime, adapters, session, user, sent_messages, time_machine
):
    task = create_approved_task(session, user, "cancellation")
    adapters.retailer_contact.error = ConnectionRefusedError()
    attempt_due_jobs(runtime, ConnectionRefusedError)
    adapters.retailer_contact.error = None
    enter_offer(session, task, amount_pence=600)
    post_decision(client, task)

    time_machine.shift(timedelta(minutes=1))
    run_due_jobs(runtime)

    assert list_letter_kinds(sent_messages) == ["acceptance"]


@pytest.mark.parametrize(
    ("decisions", "expected_kind"),
    [
        ((True, False), "counter_request"),
        ((False, True), "acceptance"),
        ((True, True), "acceptance"),
    ],
)
def test_only_the_latest_of_two_unsent_decisions_is_sent(
    client, runtime, session, start_task, sent_messages, decisions, expected_kind
):
    task = start_task("bill")
    for is_accepted in decisions:
        enter_offer(session, task)
        post_decision(client, task, is_accepted=is_accepted)

    run_due_jobs(runtime)

    assert list_letter_kinds(sent_messages) == ["negotiation", expected_kind]


def test_confirmation_during_a_decision_stays_queued_after_the_offer_expires(
    runtime, session, start_task, receive_reply, time_machine
):
    task = start_task()
    enter_offer(session, task, "refund", 1500, expires_date=date(2027, 1, 4))
    receive_reply(task, "refund_confirmed", 3000)
    time_machine.shift(timedelta(days=1))
    advance_task(runtime, task.id)

    receive_reply(task, "information_request")

    assert task.queue_reason == "outcome_mismatch"


def test_held_letter_stays_queued_after_a_reply_resolves_another_reason(
    runtime, session, start_task, provider, receive_reply, time_machine
):
    task = start_task(provider=provider)
    enter_offer(session, task, "refund", 1500, expires_date=date(2027, 1, 4))
    time_machine.shift(timedelta(days=1))
    advance_task(runtime, task.id)

    receive_reply(task, "information_request")

    assert task.queue_reason == "no_contact_address"


def test_contest_cannot_be_dismissed_after_another_operator_upheld_it(
    client, session, operator, start_task
):
    task = start_task()
    confirm_success(session, task)
    client.post(f"/tasks/{task.id}/contest", json={})
    with open_locked_task(session, task):
        refund_fee(session, task, operator, "You’re right.")

    with pytest.raises(ConflictError):
        dismiss_contest(session, task, operator, "It went through.")
