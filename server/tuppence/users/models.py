from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tuppence.core.database import Base, CreatedAt, OwnerId, PrimaryKey


class Role(StrEnum):
    USER = "user"
    OPERATOR = "operator"


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    # The identity that created the account: "email:<address>" or "phone:<E.164 number>".
    auth_uid: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str] = mapped_column(default="")
    # Always verified. An address that awaits verification is in `pending_email`.
    email: Mapped[str | None] = mapped_column(unique=True)
    pending_email: Mapped[str | None]
    phone: Mapped[str | None] = mapped_column(unique=True)
    role: Mapped[Role] = mapped_column(default=Role.USER)
    created_at: Mapped[CreatedAt]


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId]
    token_digest: Mapped[str] = mapped_column(unique=True)
    last_used_at: Mapped[datetime]
    created_at: Mapped[CreatedAt]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class Address(Base):
    __tablename__ = "addresses"
    __table_args__ = (
        Index("uq_addresses_default", "user_id", unique=True, postgresql_where=text("is_default")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId]
    recipient_name: Mapped[str]
    line1: Mapped[str]
    line2: Mapped[str | None]
    city: Mapped[str]
    postcode: Mapped[str]
    is_default: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
