"""Classifies a provider's raw message."""

from dataclasses import replace

from tuppence.core.clock import get_today
from tuppence.mail.automatic import is_automatic_reply, is_bounce
from tuppence.mail.language.classifier import classify_text
from tuppence.mail.mime import (
    get_body_text,
    get_sent_date,
    get_subject,
    is_text_truncated,
    parse_message,
)
from tuppence.mail.parsed_reply import CONFIRMATION_KINDS, ParsedReply, ReplyKind
from tuppence.mail.quoting import remove_quoted_text

__all__ = ["ParsedReply", "ReplyKind", "parse_reply"]

MAX_BODY_LENGTH = 100_000
MAX_TEXT_LENGTH = 20_000
MAX_CLASSIFIED_LENGTH = 8_000


def parse_reply(raw_message: bytes) -> ParsedReply:
    """Never raises. A confirmation charges a fee, so any doubt about one gives `unknown`."""
    message = parse_message(raw_message)
    body_text = get_body_text(message)
    text = remove_quoted_text(body_text[:MAX_BODY_LENGTH])[:MAX_TEXT_LENGTH]
    unread_reply = ParsedReply(ReplyKind.UNKNOWN, None, text)
    if is_bounce(message, body_text[:MAX_TEXT_LENGTH]):
        return ParsedReply(ReplyKind.BOUNCE, None, text or body_text[:MAX_TEXT_LENGTH])
    is_too_long = len(body_text) > MAX_BODY_LENGTH or len(text) > MAX_CLASSIFIED_LENGTH
    if is_too_long or is_text_truncated(raw_message, message):
        # The part that is not read could retract the rest.
        return unread_reply

    reply = classify_text(text, get_subject(message), get_sent_date(message) or get_today())
    if is_automatic_reply(message):
        is_confirmation = reply.kind in CONFIRMATION_KINDS
        return unread_reply if is_confirmation else replace(unread_reply, kind=ReplyKind.AUTO_REPLY)
    return reply
