"""Builds email messages and sends them over SMTP."""

import asyncio
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr
from typing import Protocol
from urllib.parse import unquote, urlsplit

import aiosmtplib

from tuppence.core.clock import get_now

SMTP_TIMEOUT_SECONDS = 30


class Mailer(Protocol):
    def send_message(self, message: EmailMessage) -> None: ...


class SmtpMailer:
    """Sends through `smtp://[user:password@]host:port`, or `smtps://` for implicit TLS."""

    def __init__(self, smtp_url: str) -> None:
        self._url = urlsplit(smtp_url)

    def send_message(self, message: EmailMessage) -> None:
        url = self._url
        uses_implicit_tls = url.scheme == "smtps"
        # Credentials are never sent in clear text. None means STARTTLS where it is offered.
        requires_starttls = url.username is not None and not uses_implicit_tls
        asyncio.run(
            aiosmtplib.send(
                message,
                hostname=url.hostname,
                port=url.port,
                username=url.username and unquote(url.username),
                password=url.password and unquote(url.password),
                use_tls=uses_implicit_tls,
                start_tls=True if requires_starttls else None,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        )


def build_message(
    *, sender: str, recipient: str, subject: str, text: str, html: str | None = None
) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = format_datetime(get_now())
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message.set_content(text)
    if html is not None:
        message.add_alternative(html, subtype="html")
    return message
