"""The wording of sign-in emails and texts."""

from tuppence.auth.email_links import LINK_LIFETIME_MINUTES
from tuppence.auth.models import LinkPurpose
from tuppence.auth.phone_codes import CODE_LIFETIME_MINUTES
from tuppence.core.account_email import AccountEmail
from tuppence.settings import Settings

_LINK_FOOTNOTE = (
    f"The link works once, for {LINK_LIFETIME_MINUTES} minutes. "
    "If you didn’t ask for it, you can ignore this email."
)


def compose_link_email(settings: Settings, purpose: LinkPurpose, token: str) -> AccountEmail:
    if purpose is LinkPurpose.VERIFY_EMAIL:
        return AccountEmail(
            subject="Confirm your email address",
            body="Open this link on the phone where you’re signed in to Tuppence.",
            action_label="Confirm my email",
            action_url=settings.build_app_link(f"confirm-email?token={token}"),
            footnote=_LINK_FOOTNOTE,
        )
    if purpose is LinkPurpose.CONSOLE_SIGN_IN:
        return AccountEmail(
            subject="Sign in to the Tuppence console",
            body="Open this link on the computer where you work.",
            action_label="Open the console",
            # A browser never sends the fragment, so the console's host cannot log the token.
            action_url=f"{settings.console_url}/sign-in#token={token}",
            footnote=_LINK_FOOTNOTE,
        )
    return AccountEmail(
        subject="Sign in to Tuppence",
        body="Open this link on your phone and you’re in. There’s no password to remember.",
        action_label="Sign in",
        action_url=settings.build_app_link(f"sign-in?token={token}"),
        footnote=_LINK_FOOTNOTE,
    )


def compose_code_text(code: str) -> str:
    return (
        f"{code} is your Tuppence code. It lasts {CODE_LIFETIME_MINUTES} minutes. Never share it."
    )
