"""Reads untrusted MIME messages in bounded time, without raising."""

import re
from dataclasses import dataclass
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
MAX_LINE_COUNT = 20_000
MAX_PART_COUNT = 40
MAX_HEADER_LENGTH = 4_000
MAX_BODY_LENGTH = 150_000
PLAUSIBLE_YEARS = range(2000, 2100)
# PostgreSQL rejects NUL and lone surrogates. The rest are invisible.
UNPRINTABLE_CHARACTERS = re.compile("[\x00-\x08\x0b-\x1f\xad\u200b-\u200f\ufeff\ud800-\udfff]")


@dataclass(frozen=True)
class Body:
    text: str
    # False if a size limit cut the text.
    is_complete: bool


class _BoundedPolicy(Compat32):
    """Keeps headers as text, since the default policy's parser raises on malformed ones."""

    def header_fetch_parse(self, name: str, value: str) -> str:
        # Truncation could turn one domain into another, so an over-long value reads as empty.
        if len(value) > MAX_HEADER_LENGTH:
            return ""
        text = value.encode(errors="surrogateescape").decode(errors="replace")
        return " ".join(UNPRINTABLE_CHARACTERS.sub("", text).split())


def parse_headers(raw_message: bytes) -> Message:
    return BytesHeaderParser(policy=_BoundedPolicy()).parsebytes(_truncate_message(raw_message))


def get_subject(message: Message) -> str:
    subject = message.get("Subject", "")
    try:
        decoded_subject = str(make_header(decode_header(subject)))
    except (LookupError, MessageError, ValueError):
        return subject
    return " ".join(UNPRINTABLE_CHARACTERS.sub("", decoded_subject).split())


def get_sender(message: Message) -> str:
    """Return the From address in lower case, or an empty string unless there is exactly one."""
    values = message.get_all("From", [])
    try:
        addresses = getaddresses(values) if len(values) == 1 else []
    except RecursionError:
        return ""
    return addresses[0][1].lower() if len(addresses) == 1 else ""


def get_sent_date(message: Message) -> date | None:
    try:
        sent_date = parsedate_to_datetime(message.get("Date", "")).date()
    except (OverflowError, ValueError):
        return None
    return sent_date if sent_date.year in PLAUSIBLE_YEARS else None


def read_body(raw_message: bytes) -> Body:
    """Return the first non-empty plain-text part, or else the first HTML part as text."""
    content = _truncate_message(raw_message)
    message = _parse_message(content)
    parts = _list_inline_parts(message)
    # The mailbox delivers at most MAX_MESSAGE_BYTES, so a message of that size was cut.
    is_truncated = len(content) < len(raw_message) or len(content) == MAX_MESSAGE_BYTES
    truncated_part = list(message.walk())[-1] if is_truncated else None
    for content_type in ("text/plain", "text/html"):
        for part in parts:
            if part.get_content_type() == content_type and (source := _decode_part(part)).strip():
                text = source[:MAX_BODY_LENGTH]
                if content_type == "text/html":
                    text = convert_html_to_text(text)
                is_complete = len(source) <= MAX_BODY_LENGTH and part is not truncated_part
                return Body(UNPRINTABLE_CHARACTERS.sub("", text), is_complete)
    return Body("", is_complete=False)


def _truncate_message(raw_message: bytes) -> bytes:
    return b"".join(raw_message[:MAX_MESSAGE_BYTES].splitlines(keepends=True)[:MAX_LINE_COUNT])


def _parse_message(content: bytes) -> Message:
    """Leave the parts unparsed if they are too many or malformed."""
    if content.lower().count(b"content-type:") > MAX_PART_COUNT:
        return parse_headers(content)
    try:
        return message_from_bytes(content, policy=_BoundedPolicy())
    except (TypeError, ValueError):
        return parse_headers(content)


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
