"""Reads the reply mailbox over IMAP."""

import logging
import ssl
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from urllib.parse import unquote, urlsplit

from imapclient import IMAPClient
from imapclient.exceptions import IMAPClientError

from tuppence.core.clock import get_today
from tuppence.mail.mime import MAX_MESSAGE_BYTES

logger = logging.getLogger(__name__)

IMAP_TIMEOUT_SECONDS = 30
LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")
PROCESSED_MAILBOX = "Processed"
# A deleted account's mail, with any reply to its withdrawals, must be gone within 30 days.
RETENTION_PERIOD = timedelta(days=14)
# The response code (RFC 5530) for a message that a concurrent poll has moved.
ALREADY_MOVED_CODE = "[EXPUNGEISSUED]"


class ImapMailbox:
    """Reads `imaps://user:password@host[:port]`, or `imap://` with STARTTLS unless on loopback."""

    def __init__(self, imap_url: str) -> None:
        self._url = urlsplit(imap_url)

    def poll_messages(self, handle_message: Callable[[bytes], None]) -> None:
        """Pass each message in INBOX to `handle_message`, oldest first and at least once.

        A message leaves INBOX only after it is handled. The Seen flag is ignored, because a person
        who opens the mailbox sets it.
        """
        with self._connect() as client:
            if not client.folder_exists(PROCESSED_MAILBOX):
                client.create_folder(PROCESSED_MAILBOX)
            client.select_folder("INBOX")
            for uid in sorted(client.search("UNDELETED")):
                try:
                    _process_message(client, uid, handle_message)
                except IMAPClientError as error:
                    if ALREADY_MOVED_CODE not in str(error):
                        raise
            _delete_expired_messages(client)

    @contextmanager
    def _connect(self) -> Iterator[IMAPClient]:
        url = self._url
        uses_implicit_tls = url.scheme == "imaps"
        with IMAPClient(
            url.hostname,
            url.port,
            ssl=uses_implicit_tls,
            ssl_context=ssl.create_default_context() if uses_implicit_tls else None,
            timeout=IMAP_TIMEOUT_SECONDS,
        ) as client:
            if not uses_implicit_tls and url.hostname not in LOOPBACK_HOSTS:
                client.starttls(ssl.create_default_context())
            client.login(unquote(url.username or ""), unquote(url.password or ""))
            yield client


def _process_message(client: IMAPClient, uid: int, handle_message: Callable[[bytes], None]) -> None:
    response = client.fetch([uid], [f"BODY.PEEK[]<0.{MAX_MESSAGE_BYTES}>"])
    raw_message = response.get(uid, {}).get(b"BODY[]<0>")
    if not raw_message:
        return  # A concurrent poll has moved it.
    try:
        handle_message(raw_message)
    except Exception:
        logger.exception("handling the message with UID %d failed; it stays in INBOX", uid)
    else:
        client.move([uid], PROCESSED_MAILBOX)


def _delete_expired_messages(client: IMAPClient) -> None:
    client.select_folder(PROCESSED_MAILBOX)
    if uids := client.search(["BEFORE", get_today() - RETENTION_PERIOD]):
        client.delete_messages(uids, silent=True)
        client.expunge()
