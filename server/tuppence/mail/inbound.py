"""Reads which thread a message belongs to, and whether its sender is authentic."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from tuppence.mail.automatic import is_bounce
from tuppence.mail.mime import get_sender, get_subject, parse_headers

RECIPIENT_HEADERS = ("Delivered-To", "X-Original-To", "Envelope-To", "To", "Cc")
MAX_IDENTIFIER_COUNT = 50
MAX_RETURNED_BYTES = 100_000
PLUS_ADDRESS_TOKEN = re.compile(r"(?<=\w)\+([\w-]{1,64})@", re.ASCII)
MESSAGE_ID = re.compile(r"<[!-;=?-~]{1,250}>")
RETURNED_MESSAGE_ID = re.compile(rf"message-id:\s{{0,9}}({MESSAGE_ID.pattern})", re.IGNORECASE)
HEADER_TOKEN = re.compile(r'\\.|[()"]|[^\\()"]+')


@dataclass(frozen=True)
class Envelope:
    """Message-IDs keep their angle brackets. Both lists have the most specific entry first."""

    message_id: str | None
    sender: str
    subject: str
    tokens: list[str]
    referenced_message_ids: list[str]


def read_envelope(raw_message: bytes) -> Envelope:
    message = parse_headers(raw_message)
    recipients = " ".join(
        value for name in RECIPIENT_HEADERS for value in message.get_all(name, [])
    )
    tokens = PLUS_ADDRESS_TOKEN.findall(recipients)
    referenced_ids = [
        *MESSAGE_ID.findall(message.get("In-Reply-To", "")),
        *reversed(MESSAGE_ID.findall(message.get("References", ""))),
    ]
    raw_text = raw_message[:MAX_RETURNED_BYTES].decode(errors="replace")
    message_id = next(iter(MESSAGE_ID.findall(message.get("Message-ID", ""))), None)
    if is_bounce(message, raw_text):
        # A bounce names the thread only in the headers that it returns.
        tokens += PLUS_ADDRESS_TOKEN.findall(raw_text)
        referenced_ids += RETURNED_MESSAGE_ID.findall(raw_text)
    return Envelope(
        message_id=message_id,
        sender=get_sender(message),
        subject=get_subject(message),
        tokens=_list_unique(token.lower() for token in tokens),
        referenced_message_ids=_list_unique(item for item in referenced_ids if item != message_id),
    )


def is_verified_sender(
    raw_message: bytes, authserv_id: str, provider_domains: Iterable[str]
) -> bool:
    """Return whether the server `authserv_id` saw DMARC pass for one of `provider_domains`.

    Only the top Authentication-Results header (RFC 8601) counts: a sender can forge the others.
    """
    message = parse_headers(raw_message)
    sender_domain = get_sender(message).partition("@")[2]
    if sender_domain not in {domain.lower() for domain in provider_domains}:
        return False

    header = _remove_free_text(message.get("Authentication-Results", "")).lower()
    server, *results = (re.sub(" *= *", "=", field).split() for field in header.split(";"))
    dmarc_results = [result for result in results if result and result[0].startswith("dmarc=")]
    if server[:1] != [authserv_id.lower()] or len(dmarc_results) != 1:
        return False
    verdict, *properties = dmarc_results[0]
    return verdict == "dmarc=pass" and f"header.from={sender_domain}" in properties


def _remove_free_text(header: str) -> str:
    """Drop comments and neutralize quoted strings, where a server repeats the sender's input."""
    kept_tokens = []
    comment_depth, is_quoted = 0, False
    for token in HEADER_TOKEN.findall(header):
        if token == '"' and comment_depth == 0:
            is_quoted = not is_quoted
        elif is_quoted:
            kept_tokens.append(re.sub(r"[^\w.-]", "_", token))
        elif token in ("(", ")"):
            comment_depth += 1 if token == "(" else -1
            if comment_depth < 0:
                return ""
        elif comment_depth == 0:
            kept_tokens.append(token)
    return "" if comment_depth or is_quoted else "".join(kept_tokens)


def _list_unique(values: Iterable[str]) -> list[str]:
    return list(dict.fromkeys(values))[:MAX_IDENTIFIER_COUNT]
