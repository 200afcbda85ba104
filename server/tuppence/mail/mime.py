"""Reads untrusted MIME messages in bounded time, without raising."""

import re
from datetime import date
from email import message_from_bytes
from email.errors import MessageError
from email.header import decode_header, make_header
from email.message import Message
from email.parser import BytesHeaderParser
from email.policy import Compat32
from email.utils import getaddresses, parsedate_to_datetime

from tuppence.mail.html_text import convert_html_to_text

# The text parts come first, so the bytes past this limit are attachments.
MAX_MESSAGE_BYTES = 1_000_000
MAX_HEADER_LENGTH = 8_000
PLAUSIBLE_YEARS = range(2000, 2100)
# PostgreSQL rejects NUL and lone surrogates. The rest are invisible.
UNPRINTABLE_CHARACTERS = re.compile("[\x00-\x08\x0b-\x1f\xad\u200b-\u200f\ufeff\ud800-\udfff]")


class _BoundedPolicy(Compat32):
    """Keeps headers as text, since the default policy's parser raises on malformed ones."""

    def header_fetch_parse(self, name: str, value: str) -> str:
        # Truncation could turn one domain into another, so an over-long value reads as empty.
        if len(value) > MAX_HEADER_LENGTH:
            return ""
        text = value.encode(errors="surrogateescape").decode(errors="replace")
        return " ".join(UNPRINTABLE_CHARACTERS.sub("", text).split())


def parse_headers(raw_message: bytes) -> Message:
    return BytesHeaderParser(policy=_BoundedPolicy()).parsebytes(raw_message[:MAX_MESSAGE_BYTES])


def parse_message(raw_message: bytes) -> Message:
    try:
        return message_from_bytes(raw_message[:MAX_MESSAGE_BYTES], policy=_BoundedPolicy())
    except (RecursionError, TypeError, ValueError):
        return parse_headers(raw_message)


def get_subject(message: Message) -> str:
    subject = message.get("Subject", "")
    try:
        decoded_subject = str(make_header(decode_header(subject)))
    except (LookupError, MessageError, ValueError):
        return subject
    return " ".join(UNPRINTABLE_CHARACTERS.sub("", decoded_subject).split())


def get_addresses(message: Message, header_name: str) -> list[str]:
    """Return the lower-case addresses of every `header_name` header."""
    try:
        pairs = getaddresses(message.get_all(header_name, []))
    except RecursionError:
        return []
    return [address.lower() for _, address in pairs if address]


def get_sent_date(message: Message) -> date | None:
    try:
        sent_date = parsedate_to_datetime(message.get("Date", "")).date()
    except (OverflowError, ValueError):
        return None
    return sent_date if sent_date.year in PLAUSIBLE_YEARS else None


def get_body_text(message: Message) -> str:
    """Return the first non-empty plain-text part, or else the first HTML part as text."""
    parts = _list_inline_parts(message)
    for content_type in ("text/plain", "text/html"):
        for part in parts:
            if part.get_content_type() == content_type and (text := _decode_part(part)).strip():
                plain_text = convert_html_to_text(text) if content_type == "text/html" else text
                return UNPRINTABLE_CHARACTERS.sub("", plain_text)
    return ""


def is_text_truncated(raw_message: bytes, message: Message) -> bool:
    """Return whether MAX_MESSAGE_BYTES fell inside the text, and not inside an attachment."""
    if len(raw_message) < MAX_MESSAGE_BYTES:
        return False
    *_, last_part = message.walk()
    return last_part.get_content_maintype() == "text" and last_part in _list_inline_parts(message)


def _list_inline_parts(message: Message) -> list[Message]:
    """Unlike `Message.walk`, skip attachments and attached messages."""
    parts, stack = [], [message]
    while stack:
        part = stack.pop()
        if part.get_content_disposition() == "attachment":
            continue
        children = part.get_payload() if part.is_multipart() else None
        if part.get_content_maintype() == "multipart" and isinstance(children, list):
            stack.extend(child for child in reversed(children) if isinstance(child, Message))
        else:
            parts.append(part)
    return parts


def _decode_part(part: Message) -> str:
    content = part.get_payload(decode=True)
    if not isinstance(content, bytes):
        return ""
    try:
        return content.decode(part.get_content_charset("utf-8"))
    except (LookupError, TypeError, ValueError):
        return content.decode(errors="replace")
