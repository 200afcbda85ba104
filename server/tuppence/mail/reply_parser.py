"""Classifies a provider's raw message."""

from dataclasses import replace

from tuppence.core.clock import get_today
from tuppence.mail.automatic import is_automatic_reply, is_bounce
from tuppence.mail.language.classifier import classify_text
from tuppence.mail.mime import get_sent_date, get_subject, parse_headers, read_body
from tuppence.mail.parsed_reply import CONFIRMATION_KINDS, ParsedReply, ReplyKind
from tuppence.mail.quoting import remove_quoted_text

__all__ = ["ParsedReply", "ReplyKind", "parse_reply"]

MAX_TEXT_LENGTH = 20_000
MAX_CLASSIFIED_LENGTH = 8_000


def parse_reply(raw_message: bytes) -> ParsedReply:
    """Never raises. A confirmation charges a fee, so any doubt about one gives `unknown`."""
    message = parse_headers(raw_message)
    body = read_body(raw_message)
    text = remove_quoted_text(body.text)[:MAX_TEXT_LENGTH]
    if is_bounce(message, text):
        return ParsedReply(ReplyKind.BOUNCE, None, text or body.text[:MAX_TEXT_LENGTH])
    unread_reply = ParsedReply(ReplyKind.UNKNOWN, None, text)
    if not body.is_complete or len(text) > MAX_CLASSIFIED_LENGTH:
        # The part that is not read could retract the rest.
        return unread_reply

    reply = classify_text(text, get_subject(message), get_sent_date(message) or get_today())
    if is_automatic_reply(message):
        is_confirmation = reply.kind in CONFIRMATION_KINDS
        return unread_reply if is_confirmation else replace(unread_reply, kind=ReplyKind.AUTO_REPLY)
    return reply
