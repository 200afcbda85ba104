"""Recognizes messages that no person wrote: bounces and automatic replies."""

import re
from email.message import Message

from tuppence.core.phrases import compile_phrases
from tuppence.mail.mime import get_subject

MAIL_SYSTEM_SENDER = re.compile(
    r"mailer.?daemon|post.?master|mail.delivery.(?:sub)?(?:system|service)|<>$", re.IGNORECASE
)
BOUNCE_SUBJECT = compile_phrases(
    r"^undeliver(?:able|ed)(?::| mail| message)",
    r"^(?:returned e?mail|failure notice|mail system error|non.?delivery report)",
    r"^(?:e?mail|message) (?:delivery )?(?:fail(?:ed|ure)|not delivered|undeliverable)",
    r"^delivery status notification",
)
# A retailer uses some of these phrases about parcels, so they count only from a null sender.
DELIVERY_FAILURE = compile_phrases(
    r"(?:message|e?-?mail)\b.{0,60}(?:not|n't|unable to|failed to) (?:be |been )?deliver(?:ed)?",
    r"(?:unable|not able|failed) to deliver (?:your|the|this) (?:message|e?-?mail)",
    r"did not reach the following|delivery (?:has )?failed to|permanent (?:fatal )?errors?",
    r"user unknown|unknown user|no such user|invalid recipient|recipient address rejected",
    r"mailbox (?:is )?(?:full|unavailable)|[45]\d\d[ -]#?[45]\.\d\.\d+",
)
AUTOMATIC_SUBJECT = compile_phrases(
    r"^\W*auto(?:matic|mated)?[ -]?(?:reply|response|acknowledge?ment)",
    r"^\W*out of (?:the )?office|^auto:",
)
AUTOMATIC_HEADERS = ("X-Autoreply", "X-Autorespond", "X-Autoresponder")


def is_bounce(message: Message, body_text: str) -> bool:
    """Recognize an RFC 3464 report, and the free-form notices that many servers send instead."""
    return_path = message.get("Return-Path", "")
    return bool(
        "delivery-status" in message.get("Content-Type", "").lower()
        or "X-Failed-Recipients" in message
        or MAIL_SYSTEM_SENDER.search(message.get("From", ""))
        or BOUNCE_SUBJECT.search(get_subject(message))
        or (MAIL_SYSTEM_SENDER.search(return_path) and DELIVERY_FAILURE.search(body_text))
    )


def is_automatic_reply(message: Message) -> bool:
    """Recognize an autoresponder (RFC 3834).

    Help desks mark agents' own replies "auto-generated", so that value also needs a null sender.
    """
    auto_submitted = message.get("Auto-Submitted", "no").lower()
    return bool(
        auto_submitted.startswith("auto-replied")
        or (auto_submitted != "no" and message.get("Return-Path") == "<>")
        or message.get("Precedence", "").lower() == "auto_reply"
        or message.get("X-Apple-Action", "").lower() == "vacation"
        or "disposition-notification" in message.get("Content-Type", "").lower()
        or any(name in message for name in AUTOMATIC_HEADERS)
        or AUTOMATIC_SUBJECT.search(get_subject(message))
    )
