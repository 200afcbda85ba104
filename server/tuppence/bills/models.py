from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tuppence.core.database import Base, CreatedAt, OwnerId, PrimaryKey
from tuppence.providers.models import Provider


class BillStatus(StrEnum):
    PENDING = "pending"
    PARSED = "parsed"
    FAILED = "failed"


class Bill(Base):
    """A bill awaiting the user's review. The task that follows keeps its own copy of the fields."""

    __tablename__ = "bills"

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId]
    # In page order. Empty for pasted text.
    upload_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid()))
    # Cleared once it has been parsed.
    pasted_text: Mapped[str | None]
    status: Mapped[BillStatus] = mapped_column(default=BillStatus.PENDING)
    failure_code: Mapped[str | None]
    provider_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("providers.id", ondelete="SET NULL"), index=True
    )
    provider_name: Mapped[str | None]
    monthly_cost_pence: Mapped[int | None]
    account_number: Mapped[str | None]
    contract_end_date: Mapped[date | None]
    plan_name: Mapped[str | None]
    doubtful_fields: Mapped[list[str]] = mapped_column(default=list)
    created_at: Mapped[CreatedAt] = mapped_column(index=True)

    provider: Mapped[Provider | None] = relationship()
