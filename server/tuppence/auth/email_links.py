"""Single-use email links. A token is `<link id>.<secret>`, as a salted hash cannot be looked up."""

from datetime import timedelta
from uuid import UUID

from authlib.common.security import generate_token
from passlib.hash import pbkdf2_sha256
from sqlalchemy import select
from sqlalchemy.orm import Session

from tuppence.auth.models import EmailLink, LinkPurpose
from tuppence.core.clock import get_now
from tuppence.core.errors import BadRequestError
from tuppence.core.outbox import enqueue_job
from tuppence.users.models import Role, User

SEND_EMAIL_LINK_JOB = "send_email_link"
LINK_LIFETIME_MINUTES = 15
SECRET_LENGTH = 32


def create_link(
    session: Session, purpose: LinkPurpose, email: str, user_session_id: UUID | None = None
) -> None:
    link = EmailLink(
        purpose=purpose,
        email=email,
        user_session_id=user_session_id,
        expires_at=get_now() + timedelta(minutes=LINK_LIFETIME_MINUTES),
    )
    session.add(link)
    session.flush()
    enqueue_job(session, SEND_EMAIL_LINK_JOB, link.id)


def can_send_link(session: Session, link: EmailLink) -> bool:
    if link.used_at is not None or link.expires_at <= get_now():
        return False
    if link.purpose is LinkPurpose.CONSOLE_SIGN_IN:
        return session.scalar(select(User.role).filter_by(email=link.email)) is Role.OPERATOR
    return True


def issue_token(link: EmailLink) -> str:
    """Return a new token for `link`, replacing any earlier one."""
    secret = generate_token(SECRET_LENGTH)
    link.secret_hash = pbkdf2_sha256.hash(secret)
    return f"{link.id.hex}.{secret}"


def consume_link(session: Session, token: str, *purposes: LinkPurpose) -> EmailLink:
    link = _lock_link(session, token)
    if link is None or link.purpose not in purposes:
        raise BadRequestError("link_invalid", f"token matches no {' or '.join(purposes)} link")
    if link.used_at is not None:
        raise BadRequestError("link_used", f"link was used at {link.used_at.isoformat()}")
    if link.expires_at <= get_now():
        raise BadRequestError("link_expired", f"link expired at {link.expires_at.isoformat()}")
    link.used_at = get_now()
    return link


def _lock_link(session: Session, token: str) -> EmailLink | None:
    link_id_hex, _, secret = token.partition(".")
    try:
        link_id = UUID(link_id_hex)
    except ValueError:
        return None
    link = session.get(EmailLink, link_id, with_for_update=True)
    if link and link.secret_hash and pbkdf2_sha256.verify(secret, link.secret_hash):
        return link
    return None
