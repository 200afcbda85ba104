from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from tuppence.core.database import Base, CreatedAt, OwnerId, PrimaryKey


class NotificationKind(StrEnum):
    # The phone schedules this kind itself, so it exists only as a preference.
    STORE_PICKS = "store_picks"
    TASK_UPDATE = "task_update"
    TASK_DECISION = "task_decision"
    TASK_OUTCOME = "task_outcome"
    PRICE_DROP = "price_drop"
    REMINDER = "reminder"
    BANK_ALERT = "bank_alert"
    # Something needs fixing, such as a declined card or an expired bank consent.
    ACCOUNT_ACTION = "account_action"


class NotificationChannel(StrEnum):
    PHONE = "phone"
    EMAIL = "email"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(index=False)
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    # The link path of the screen that it opens, such as "tasks/<id>".
    path: Mapped[str]
    # True until a phone claims it for display, or the user reads it.
    is_claimable: Mapped[bool] = mapped_column(default=False)
    is_read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt] = mapped_column(index=True)


class NotificationPreference(Base):
    """A choice that the user has made. Without a row, the default applies."""

    __tablename__ = "notification_preferences"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True, index=False)
    kind: Mapped[NotificationKind] = mapped_column(primary_key=True)
    channel: Mapped[NotificationChannel] = mapped_column(primary_key=True)
    is_enabled: Mapped[bool]
