"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from tuppence.core.clock import get_now
from tuppence.core.database import Base
from tuppence.core.errors import RateLimitError


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"

    # A digest, because the subject can be an email address or an IP address.
    key_digest: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


def enforce_rate_limit(session: Session, limit: RateLimit, subject: str) -> None:
    """Count one request by `subject`. The counter's row stays locked until the commit."""
    now = get_now()
    is_expired = RateLimitWindow.expires_at <= now
    statement = (
        insert(RateLimitWindow)
        .values(
            key_digest=sha256(f"{limit.name} {subject}".encode()).hexdigest(),
            request_count=1,
            expires_at=now + limit.window,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitWindow.key_digest],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitWindow.request_count + 1),
                "expires_at": case(
                    (is_expired, now + limit.window), else_=RateLimitWindow.expires_at
                ),
            },
        )
        .returning(RateLimitWindow.request_count)
    )
    if session.scalars(statement).one() > limit.max_count:
        detail = f"{limit.name} allows {limit.max_count} requests per {limit.window}"
        raise RateLimitError("rate_limited", detail)


def delete_expired_windows(session: Session) -> None:
    session.execute(delete(RateLimitWindow).where(RateLimitWindow.expires_at <= get_now()))
