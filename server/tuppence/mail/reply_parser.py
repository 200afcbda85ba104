"""Classifies a provider's reply."""

from tuppence.mail.automatic import is_automatic_reply, is_bounce
from tuppence.mail.mime import get_body_text, parse_message
from tuppence.mail.parsed_reply import ParsedReply, ReplyKind
from tuppence.mail.quoting import remove_quoted_text

__all__ = ["ParsedReply", "ReplyKind", "parse_reply"]

MAX_TEXT_LENGTH = 20_000


def parse_reply(raw_message: bytes) -> ParsedReply:
    message = parse_message(raw_message)
    body_text = get_body_text(message)[:MAX_TEXT_LENGTH]
    text = remove_quoted_text(body_text)
    if is_bounce(message, body_text):
        return ParsedReply(ReplyKind.BOUNCE, None, text)
    if is_automatic_reply(message):
        return ParsedReply(ReplyKind.AUTO_REPLY, None, text)
    return ParsedReply(ReplyKind.UNKNOWN, None, text)
