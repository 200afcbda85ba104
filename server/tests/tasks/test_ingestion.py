from email import message_from_bytes, policy
from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.mail import build_reply
from tests.support.records import list_records
from tests.support.tasks import fetch_task
from tuppence.fees.models import FeeCharge
from tuppence.tasks.replies.ingestion import ingest_reply, poll_replies

CONFIRMATION = "We have refunded £30.00 to the original card."
THREAD_HEADERS = ("In-Reply-To", "References")


@pytest.fixture
def task(start_task):
    return start_task()


@pytest.fixture
def letter(task, sent_messages):
    return sent_messages[0]


def remove_headers(raw_message, *names):
    message = message_from_bytes(raw_message, policy=policy.default)
    for name in names:
        del message[name]
    return message.as_bytes()


def test_polled_confirmation_completes_the_task(runtime, adapters, task, letter):
    adapters.retailer_contact.unread_replies.append(build_reply(letter, CONFIRMATION))

    poll_replies(runtime)

    assert (task.status, task.outcome_pence, task.fee_pence) == ("succeeded", 3000, 300)


def test_twenty_simultaneous_replies_create_one_fee(runtime, session, letter):
    replies = [build_reply(letter, CONFIRMATION) for _ in range(20)]

    run_concurrently([partial(ingest_reply, runtime, reply) for reply in replies])

    assert [charge.amount_pence for charge in list_records(session, FeeCharge)] == [300]


@pytest.mark.parametrize("removed_headers", [(), ("Message-ID",)])
def test_redelivered_reply_changes_nothing(client, runtime, task, letter, removed_headers):
    reply = remove_headers(build_reply(letter, "Could you send a photo?"), *removed_headers)
    ingest_reply(runtime, reply)
    expected = fetch_task(client, task)

    ingest_reply(runtime, reply)

    assert fetch_task(client, task) == expected


@pytest.mark.parametrize("options", [{"is_authenticated": False}, {"sender": "help@other.example"}])
def test_forged_confirmation_is_not_applied(runtime, session, task, letter, options):
    ingest_reply(runtime, build_reply(letter, CONFIRMATION, **options))

    assert (task.status, task.queue_reason) == ("in_progress", "unverified_sender")
    assert list_records(session, FeeCharge) == []


def test_forged_message_id_does_not_suppress_the_genuine_reply(runtime, task, letter):
    for is_authenticated in (False, True):
        options = {"is_authenticated": is_authenticated, "message_id": "<1@brightline.example>"}
        ingest_reply(runtime, build_reply(letter, CONFIRMATION, **options))

    assert [email.is_verified for email in task.emails[1:]] == [False, True]


@pytest.mark.parametrize(
    ("removed_headers", "is_verified"),
    [(("To",), True), (THREAD_HEADERS, True), (("To", *THREAD_HEADERS), False)],
)
def test_reply_is_verified_only_within_the_thread(
    runtime, task, letter, removed_headers, is_verified
):
    ingest_reply(runtime, remove_headers(build_reply(letter, CONFIRMATION), *removed_headers))

    assert task.emails[-1].is_verified is is_verified


def test_message_for_no_task_is_ignored(runtime, task, letter):
    reply = remove_headers(build_reply(letter, CONFIRMATION), "To", "Subject", *THREAD_HEADERS)

    ingest_reply(runtime, reply)

    assert task.emails == task.letters


def test_reply_with_a_nul_character_is_stored(runtime, task, letter):
    ingest_reply(runtime, build_reply(letter, "Noted\x00 with thanks."))

    assert task.emails[-1].body.endswith("with thanks.")
