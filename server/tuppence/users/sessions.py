"""Opaque session tokens, stored as digests."""

from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from authlib.common.security import generate_token
from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from tuppence.core.clock import get_now
from tuppence.core.errors import UnauthorizedError
from tuppence.users.models import Role, User, UserSession
from tuppence.users.service import lock_user

TOKEN_LENGTH = 48
IDLE_TIMEOUT_BY_ROLE = {Role.USER: timedelta(days=30), Role.OPERATOR: timedelta(hours=12)}
# Recording every use would turn every read into a write.
LAST_USED_RESOLUTION = timedelta(minutes=5)


def create_session_token(session: Session, user: User) -> str:
    token: str = generate_token(TOKEN_LENGTH)
    session.add(UserSession(user=user, token_digest=_digest_token(token), last_used_at=get_now()))
    return token


def authenticate_session(session: Session, token: str) -> UserSession:
    user_session = session.scalar(select(UserSession).filter_by(token_digest=_digest_token(token)))
    if user_session is None:
        raise UnauthorizedError("session_invalid", "session token is unknown or revoked")

    idle_time = get_now() - user_session.last_used_at
    if idle_time >= IDLE_TIMEOUT_BY_ROLE[user_session.user.role]:
        raise UnauthorizedError("session_invalid", f"session expired after {idle_time} idle")
    return user_session


def record_session_use(session: Session, user_session: UserSession) -> None:
    now = get_now()
    if now - user_session.last_used_at < LAST_USED_RESOLUTION:
        return
    # Ending a user's sessions locks the user first, so the opposite order could deadlock.
    lock_user(session, user_session.user_id)
    # Unlike an attribute assignment, this statement tolerates a concurrent sign-out.
    session.execute(update(UserSession).filter_by(id=user_session.id).values(last_used_at=now))


def revoke_session(session: Session, user_session: UserSession) -> None:
    session.execute(delete(UserSession).where(UserSession.id == user_session.id))


def delete_user_sessions(session: Session, user_id: UUID) -> None:
    lock_user(session, user_id)
    session.execute(delete(UserSession).filter_by(user_id=user_id))


def delete_expired_sessions(session: Session) -> None:
    cutoff = get_now() - max(IDLE_TIMEOUT_BY_ROLE.values())
    session.execute(delete(UserSession).where(UserSession.last_used_at <= cutoff))


def _digest_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()
