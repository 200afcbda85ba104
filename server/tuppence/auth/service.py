from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from tuppence.auth import email_links, phone_codes
from tuppence.auth.identifiers import normalize_email, normalize_phone
from tuppence.auth.models import EmailLink, LinkPurpose, PhoneCode
from tuppence.core.clock import get_now
from tuppence.core.errors import ApiError, BadRequestError, ConflictError
from tuppence.core.live_updates import announce_change
from tuppence.core.rate_limits import RateLimit, enforce_rate_limit
from tuppence.core.tags import Tag
from tuppence.users.models import User, UserSession
from tuppence.users.service import get_or_create_user, lock_user

RECIPIENT_LIMIT = RateLimit("sign_in_by_recipient", max_count=5, window=timedelta(minutes=15))
# Higher, because a mobile network puts many phones behind one address.
CLIENT_LIMIT = RateLimit("sign_in_by_client", max_count=60, window=timedelta(minutes=15))
# An expired link is kept for this long, so that it is reported as expired rather than invalid.
EXPIRED_RETENTION = timedelta(days=1)
SIGN_IN_PURPOSES = (LinkPurpose.SIGN_IN, LinkPurpose.CONSOLE_SIGN_IN)


def request_sign_in_link(
    session: Session, purpose: LinkPurpose, email_text: str, client_address: str
) -> None:
    email = normalize_email(email_text)
    _enforce_send_limits(session, email, client_address)
    email_links.create_link(session, purpose, email)


def request_sign_in_code(session: Session, phone_text: str, client_address: str) -> None:
    phone = normalize_phone(phone_text)
    _enforce_send_limits(session, phone, client_address)
    phone_codes.create_code(session, phone)


def verify_link(session: Session, token: str) -> User:
    link = email_links.consume_link(session, token, *SIGN_IN_PURPOSES)
    return get_or_create_user(session, "email", link.email)


def verify_code(session: Session, phone_text: str, code: str) -> User | ApiError:
    phone = normalize_phone(phone_text)
    error = phone_codes.consume_code(session, phone, code)
    return error or get_or_create_user(session, "phone", phone)


def request_email_verification(
    session: Session, user_session: UserSession, email_text: str, client_address: str
) -> None:
    user = user_session.user
    if user.email is not None:
        raise ConflictError("email_already_verified", f"user {user.id} has a verified email")
    email = normalize_email(email_text)
    _enforce_send_limits(session, email, client_address)
    user.pending_email = email
    email_links.create_link(session, LinkPurpose.VERIFY_EMAIL, email, user_session.id)
    announce_change(session, user.id, Tag.ACCOUNT)


def confirm_email(session: Session, user_session: UserSession, token: str) -> None:
    user = user_session.user
    lock_user(session, user.id)
    link = email_links.consume_link(session, token, LinkPurpose.VERIFY_EMAIL)
    if link.user_session_id != user_session.id:
        raise BadRequestError("link_wrong_session", "link was requested by another session")
    if link.email != user.pending_email:
        raise BadRequestError("link_invalid", "link's email is no longer the pending_email")
    user.email = link.email
    user.pending_email = None
    try:
        # Unlike a query, the unique constraint also detects a concurrent sign-up.
        session.flush()
    except IntegrityError as error:
        raise ConflictError("email_in_use", "email belongs to another account") from error
    announce_change(session, user.id, Tag.ACCOUNT)


def delete_expired_credentials(session: Session) -> None:
    cutoff = get_now() - EXPIRED_RETENTION
    session.execute(delete(EmailLink).where(EmailLink.expires_at <= cutoff))
    session.execute(delete(PhoneCode).where(PhoneCode.expires_at <= cutoff))


def _enforce_send_limits(session: Session, recipient: str, client_address: str) -> None:
    enforce_rate_limit(session, CLIENT_LIMIT, client_address)
    enforce_rate_limit(session, RECIPIENT_LIMIT, recipient)
