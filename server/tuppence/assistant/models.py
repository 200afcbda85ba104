from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tuppence.core.database import Base, CreatedAt, OwnerId, PrimaryKey


class MessageRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class MessageState(StrEnum):
    # A message is queued only on the device.
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class Conversation(Base):
    __tablename__ = "conversations"
    __table_args__ = (Index(None, "user_id", "updated_at", "id"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(index=False)
    title: Mapped[str]
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[datetime]


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (Index(None, "conversation_id", "sent_at", "id"),)

    id: Mapped[PrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    role: Mapped[MessageRole]
    text: Mapped[str]
    product_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # The remaining fields of the user's `Prompt` or the assistant's `Reply`.
    details: Mapped[dict[str, Any]]
    state: Mapped[MessageState]
    sent_at: Mapped[datetime]
