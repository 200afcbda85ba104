from enum import StrEnum

from sqlalchemy.orm import Mapped

from tuppence.core.database import Base, CreatedAt, OwnerId, PrimaryKey


class NotificationKind(StrEnum):
    TASK_UPDATE = "task_update"
    TASK_DECISION = "task_decision"
    TASK_OUTCOME = "task_outcome"
    PRICE_DROP = "price_drop"
    REMINDER = "reminder"
    BANK_ALERT = "bank_alert"
    # Something needs fixing, such as a declined card or an expired bank consent.
    ACCOUNT_ACTION = "account_action"


class Notification(Base):
    __tablename__ = "notifications"

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId]
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    # The link path of the screen that it opens, such as "tasks/<id>".
    path: Mapped[str]
    created_at: Mapped[CreatedAt]
