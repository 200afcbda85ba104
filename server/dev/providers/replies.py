"""Builds a reply as it would lie in our mailbox."""

from email.message import EmailMessage
from email.utils import parseaddr

from tuppence.core.mailer import build_message


def build_reply_message(
    letter: EmailMessage, text: str, *, sender: str, authserv_id: str, dmarc_result: str = "pass"
) -> EmailMessage:
    """Put `text` above the quoted `letter`, with the header that our mail server would add."""
    letter_text = letter.get_body(("plain",)).get_content()
    quoted_text = "\n".join(f"> {line}".rstrip() for line in letter_text.splitlines())
    reply = build_message(
        sender=sender,
        recipient=letter["Reply-To"] or letter["From"],
        subject=f"Re: {letter['Subject'].removeprefix('Re: ')}",
        text=f"{text}\n\nOn {letter['Date']}, {letter['From']} wrote:\n{quoted_text}",
    )
    reply["In-Reply-To"] = reply["References"] = letter["Message-ID"]
    domain = parseaddr(sender)[1].partition("@")[2]
    reply["Authentication-Results"] = f"{authserv_id}; dmarc={dmarc_result} header.from={domain}"
    return reply
