"""Runs against the real IMAP server at TEST_IMAP_URL, which must accept any user name."""

import os
from dataclasses import dataclass
from datetime import timedelta
from email import message_from_bytes, policy
from urllib.parse import urlsplit
from uuid import uuid4

import pytest
from aiosmtpd.controller import Controller
from imapclient import IMAPClient
from imapclient.exceptions import IMAPClientError

from tests.support.adapters import replace_adapters
from tests.support.jobs import run_due_jobs
from tests.support.mail import build_reply
from tests.support.ports import find_free_port
from tests.support.tasks import create_approved_task, fetch_task
from tuppence.core.clock import get_now
from tuppence.mail import imap
from tuppence.mail.contact import create_retailer_contact
from tuppence.mail.imap import PROCESSED_MAILBOX, RETENTION_PERIOD, ImapMailbox
from tuppence.mail.mime import MAX_MESSAGE_BYTES
from tuppence.tasks.replies.ingestion import poll_replies

SERVER_URL = urlsplit(os.environ.get("TEST_IMAP_URL", ""))
FIRST_MESSAGE = b"Subject: 1\r\n\r\nFirst\r\n"
SECOND_MESSAGE = b"Subject: 2\r\n\r\nSecond\r\n"

pytestmark = pytest.mark.skipif(
    not SERVER_URL.hostname, reason="TEST_IMAP_URL is not set; see docs/mail.md"
)


@dataclass
class RefundingHandler:
    """An SMTP handler that answers each letter into `inbox`."""

    inbox: IMAPClient

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        letter = message_from_bytes(envelope.content, policy=policy.default)
        self.inbox.append("INBOX", build_reply(letter, "We have refunded £30.00 to your card."))
        return "250 OK"


@pytest.fixture
def imap_url():
    return f"imap://{uuid4().hex}:{SERVER_URL.password}@{SERVER_URL.hostname}:{SERVER_URL.port}"


@pytest.fixture
def inbox(imap_url):
    url = urlsplit(imap_url)
    with IMAPClient(url.hostname, url.port, ssl=False) as client:
        client.login(url.username, url.password)
        yield client


@pytest.fixture
def smtp_url(inbox):
    server = Controller(RefundingHandler(inbox), hostname="127.0.0.1", port=find_free_port())
    server.start()
    yield f"smtp://127.0.0.1:{server.port}"
    server.stop()


def collect_messages(imap_url):
    messages = []
    ImapMailbox(imap_url).poll_messages(messages.append)
    return messages


def test_task_succeeds_over_real_smtp_and_imap(runtime, session, user, client, smtp_url, imap_url):
    settings = runtime.settings.model_copy(update={"smtp_url": smtp_url, "imap_url": imap_url})
    replace_adapters(runtime, retailer_contact=create_retailer_contact(settings))
    task = create_approved_task(session, user, claimed_pence=3000)

    run_due_jobs(runtime)
    poll_replies(runtime)

    assert fetch_task(client, task)["status"] == "succeeded"


def test_each_message_is_handled_once_in_order(inbox, imap_url):
    inbox.append("INBOX", FIRST_MESSAGE)
    inbox.append("INBOX", SECOND_MESSAGE)

    assert collect_messages(imap_url) == [FIRST_MESSAGE, SECOND_MESSAGE]
    assert collect_messages(imap_url) == []


def test_message_that_a_person_has_opened_is_still_handled(inbox, imap_url):
    inbox.append("INBOX", FIRST_MESSAGE, flags=[rb"\Seen"])

    assert collect_messages(imap_url) == [FIRST_MESSAGE]


def test_failed_message_is_retried_and_does_not_block_the_next(inbox, imap_url):
    inbox.append("INBOX", FIRST_MESSAGE)
    inbox.append("INBOX", SECOND_MESSAGE)

    def reject_first_message(raw_message):
        if raw_message == FIRST_MESSAGE:
            raise ValueError("handler failed")

    ImapMailbox(imap_url).poll_messages(reject_first_message)

    assert collect_messages(imap_url) == [FIRST_MESSAGE]


def test_poll_skips_messages_that_a_concurrent_poll_has_handled(inbox, imap_url):
    inbox.append("INBOX", FIRST_MESSAGE)
    inbox.append("INBOX", SECOND_MESSAGE)
    concurrent_polls = []

    ImapMailbox(imap_url).poll_messages(
        lambda _: concurrent_polls.append(collect_messages(imap_url))
    )

    assert concurrent_polls == [[FIRST_MESSAGE, SECOND_MESSAGE]]


def test_large_message_is_fetched_only_up_to_the_limit(inbox, imap_url):
    inbox.append("INBOX", FIRST_MESSAGE + b"x" * MAX_MESSAGE_BYTES)

    assert [len(message) for message in collect_messages(imap_url)] == [MAX_MESSAGE_BYTES]


def test_handled_message_is_kept_only_for_the_retention_period(inbox, imap_url):
    inbox.append("INBOX", FIRST_MESSAGE, msg_time=get_now() - RETENTION_PERIOD - timedelta(days=2))
    inbox.append("INBOX", SECOND_MESSAGE)

    collect_messages(imap_url)

    inbox.select_folder(PROCESSED_MAILBOX)
    kept_messages = inbox.fetch(inbox.search(), ["RFC822"]).values()
    assert [message[b"RFC822"] for message in kept_messages] == [SECOND_MESSAGE]


def test_server_without_tls_is_refused_unless_it_is_on_loopback(imap_url, monkeypatch):
    monkeypatch.setattr(imap, "LOOPBACK_HOSTS", ())

    with pytest.raises(IMAPClientError, match="STARTTLS"):
        collect_messages(imap_url)
