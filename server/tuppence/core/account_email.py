"""The one layout of the emails that Tuppence sends to its own users."""

from dataclasses import dataclass
from email.message import EmailMessage

from tuppence.core.mailer import build_message
from tuppence.core.templating import render_template


@dataclass(frozen=True)
class AccountEmail:
    subject: str
    body: str
    action_label: str
    action_url: str
    footnote: str = ""


def build_account_message(email: AccountEmail, *, sender: str, recipient: str) -> EmailMessage:
    return build_message(
        sender=sender,
        recipient=recipient,
        subject=email.subject,
        text=render_template("core/templates/account_email.txt", email=email),
        html=render_template("core/templates/account_email.html", email=email),
    )
