"""The interface through which tasks write to providers and read their replies."""

from collections.abc import Callable
from email.message import EmailMessage
from typing import Protocol

from tuppence.core.mailer import Mailer, SmtpMailer
from tuppence.mail.imap import ImapMailbox
from tuppence.settings import Settings


class RetailerContact(Protocol):
    def send_message(self, message: EmailMessage) -> None: ...

    def poll_replies(self, handle_reply: Callable[[bytes], None]) -> None:
        """Pass each new raw message to `handle_reply`. One that raises is passed again later."""


class MailboxRetailerContact:
    def __init__(self, mailer: Mailer, mailbox: ImapMailbox) -> None:
        self._mailer = mailer
        self._mailbox = mailbox

    def send_message(self, message: EmailMessage) -> None:
        self._mailer.send_message(message)

    def poll_replies(self, handle_reply: Callable[[bytes], None]) -> None:
        self._mailbox.poll_messages(handle_reply)


def create_retailer_contact(settings: Settings) -> RetailerContact:
    return MailboxRetailerContact(SmtpMailer(settings.smtp_url), ImapMailbox(settings.imap_url))
