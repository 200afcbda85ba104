from datetime import date, timedelta

import pytest

from tests.support.jobs import run_due_jobs
from tests.support.providers import create_provider
from tests.support.tasks import create_approved_task, enter_offer, fetch_task, post_decision
from tests.support.uploads import create_upload
from tuppence.providers.models import Sector
from tuppence.tasks.letters.delivery import send_letter


def test_letter_has_a_plus_address_and_names_the_account(start_task, sent_messages):
    task = start_task()

    [message] = sent_messages
    assert message["To"] == "help@brightline.example"
    assert message["Reply-To"] == f"Tuppence <cases+{task.reply_token}@tuppence.example>"
    assert task.reference in message["Subject"]
    assert "We act for Sam Taylor, who has authorised us" in message.get_content()
    assert "Account: BL-2048" in message.get_content()


def test_user_text_stays_literal_and_out_of_the_headers(start_task, sent_messages):
    description = "Bcc: other@example.com\n<b>{{ 7 * 7 }}</b>"

    start_task(description=description, account_number="=?utf-8?q?=0ABcc:_other@example.com?=")

    [message] = sent_messages
    assert message.get_content_type() == "text/plain"
    assert description in message.get_content()
    assert not any("other@example.com" in value for value in message.values())


def test_retry_keeps_the_message_id(runtime, adapters, session, user, sent_messages, time_machine):
    task = create_approved_task(session, user)
    adapters.retailer_contact.error = TimeoutError()
    with pytest.raises(TimeoutError):
        run_due_jobs(runtime)
    first_message_id = task.letters[0].message_id

    adapters.retailer_contact.error = None
    time_machine.shift(timedelta(minutes=1))
    run_due_jobs(runtime)

    assert [message["Message-ID"] for message in sent_messages] == [first_message_id]


def test_letter_carries_the_evidence(session, user, start_task, sent_messages):
    upload = create_upload(session, user)

    start_task(upload_ids=[upload.id])

    [attachment] = sent_messages[0].iter_attachments()
    assert (attachment.get_filename(), attachment.get_content()) == (
        "evidence-1.jpg",
        upload.content,
    )


def test_persistent_smtp_failure_queues_the_task(runtime, adapters, session, user, time_machine):
    task = create_approved_task(session, user)
    adapters.retailer_contact.error = ConnectionRefusedError()

    for _ in range(2):
        with pytest.raises(ConnectionRefusedError):
            run_due_jobs(runtime)
        time_machine.shift(timedelta(hours=2))

    assert task.queue_reason == "send_failed"


def test_repeated_job_sends_no_second_letter(runtime, start_task, sent_messages):
    send_letter(runtime, start_task().letters[0].event_id)

    assert len(sent_messages) == 1


def test_letter_is_held_without_a_contact_address(client, session, start_task, sent_messages):
    task = start_task(provider=create_provider(session, contact_email=None))

    assert sent_messages == []
    assert task.queue_reason == "no_contact_address"
    assert fetch_task(client, task)["progress"]["statusLabel"] == "Not sent yet"


def test_letter_is_held_for_an_unchecked_provider(session, user, start_task, sent_messages):
    task = start_task(provider=create_provider(session, suggested_by_id=user.id))

    assert (sent_messages, task.queue_reason) == ([], "unchecked_provider")


def test_saving_an_address_releases_the_letter_once(
    session, start_task, save_address, sent_messages
):
    task = start_task(provider=create_provider(session, contact_email=None))

    save_address(task.provider)
    save_address(task.provider)

    assert [message["To"] for message in sent_messages] == ["complaints@brightline.example"]
    assert task.queue_reason is None


def test_released_letter_cites_no_expired_right(
    session, start_task, save_address, sent_messages, time_machine
):
    provider = create_provider(session, contact_email=None)
    start_task(provider=provider, dispute_reason="faulty_item", incident_date=date(2026, 12, 5))
    time_machine.shift(timedelta(days=1))

    save_address(provider)

    assert "This claim is within that time" not in sent_messages[0].get_content()


def test_held_cancellation_is_not_sent_after_a_retention_offer_is_accepted(
    client, session, start_task, save_address, sent_messages
):
    task = start_task("cancellation", provider=create_provider(session, contact_email=None))
    enter_offer(session, task, amount_pence=600)
    post_decision(client, task)

    save_address(task.provider)

    assert [message["X-Tuppence-Letter"] for message in sent_messages] == ["acceptance"]


@pytest.mark.parametrize(
    ("task_type", "is_fca_authorised", "expected_count"),
    [("dispute", False, 0), ("dispute", True, 1), ("cancellation", False, 1)],
)
def test_claim_stays_held_when_its_provider_proves_to_be_regulated(
    session, start_task, save_address, sent_messages, task_type, is_fca_authorised, expected_count
):
    task = start_task(task_type, provider=create_provider(session, contact_email=None))
    task.provider.sector = Sector.INSURANCE
    session.commit()

    save_address(task.provider, is_fca_authorised=is_fca_authorised)

    assert len(sent_messages) == expected_count


def test_cancelled_task_releases_nothing(client, session, start_task, save_address, sent_messages):
    task = start_task(provider=create_provider(session, contact_email=None))
    client.post(f"/tasks/{task.id}/cancel")

    save_address(task.provider)

    assert sent_messages == []


def test_cancel_task_sends_one_withdrawal_in_the_thread(client, runtime, start_task, sent_messages):
    task = start_task()

    responses = [client.post(f"/tasks/{task.id}/cancel") for _ in range(2)]
    run_due_jobs(runtime)

    claim, withdrawal = sent_messages
    assert [response.json()["status"] for response in responses] == ["cancelled"] * 2
    assert withdrawal["X-Tuppence-Letter"] == "withdrawal"
    assert withdrawal["In-Reply-To"] == claim["Message-ID"]


def test_cancel_task_before_sending_sends_nothing(client, runtime, session, user, sent_messages):
    task = create_approved_task(session, user)

    client.post(f"/tasks/{task.id}/cancel")
    run_due_jobs(runtime)

    assert sent_messages == []


def test_cancel_task_during_transmission_sends_a_withdrawal(
    client, runtime, adapters, session, user, sent_messages, time_machine
):
    task = create_approved_task(session, user)

    def send_and_cancel(message):
        sent_messages.append(message)
        client.post(f"/tasks/{task.id}/cancel")

    adapters.retailer_contact.send_message = send_and_cancel
    run_due_jobs(runtime)
    time_machine.shift(timedelta(minutes=2))
    run_due_jobs(runtime)

    assert [message["X-Tuppence-Letter"] for message in sent_messages] == ["claim", "withdrawal"]
