from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tuppence.core.database import Base, PrimaryKey


class LinkPurpose(StrEnum):
    SIGN_IN = "sign_in"
    CONSOLE_SIGN_IN = "console_sign_in"
    VERIFY_EMAIL = "verify_email"


class EmailLink(Base):
    __tablename__ = "email_links"

    id: Mapped[PrimaryKey]
    purpose: Mapped[LinkPurpose]
    email: Mapped[str]
    # None until the job that sends the link generates its secret.
    secret_hash: Mapped[str | None]
    # For VERIFY_EMAIL: the only session that may use the link.
    user_session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime] = mapped_column(index=True)
    used_at: Mapped[datetime | None]


class PhoneCode(Base):
    __tablename__ = "phone_codes"

    id: Mapped[PrimaryKey]
    phone: Mapped[str] = mapped_column(unique=True)
    # None until the job that sends the code generates it.
    code_hash: Mapped[str | None]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime] = mapped_column(index=True)
