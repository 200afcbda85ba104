from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tuppence.core.database import Base, CreatedAt, OwnerId, PrimaryKey

IS_ORIGINAL_CHARGE = text("original_charge_id IS NULL")


class FeeSourceType(StrEnum):
    BASKET = "basket"
    TASK = "task"


class FeeStatus(StrEnum):
    PENDING = "pending"
    PAID = "paid"
    # Written off. A declined charge stays pending.
    FAILED = "failed"


class FeeCharge(Base):
    """A fee or, with a negative amount, a refund of one. The amount is never edited."""

    __tablename__ = "fee_charges"
    __table_args__ = (
        Index(
            "uq_fee_charges_source",
            "source_type",
            "source_id",
            unique=True,
            postgresql_where=IS_ORIGINAL_CHARGE,
        ),
        Index(None, "user_id", "created_at", "id"),
        CheckConstraint(
            "amount_pence <> 0 AND (amount_pence > 0) = (original_charge_id IS NULL)",
            name="amount_sign",
        ),
    )

    id: Mapped[PrimaryKey]
    # The row is an accounting record, so it outlives its user.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    source_type: Mapped[FeeSourceType]
    source_id: Mapped[UUID]
    original_charge_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("fee_charges.id"), index=True
    )
    amount_pence: Mapped[int]
    description: Mapped[str]
    status: Mapped[FeeStatus] = mapped_column(default=FeeStatus.PENDING)
    # Both are reset when the payment method changes.
    decline_count: Mapped[int] = mapped_column(default=0)
    retry_at: Mapped[datetime | None]
    paid_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    @property
    def is_declined(self) -> bool:
        return self.status is FeeStatus.PENDING and self.decline_count > 0


class PaymentMethod(Base):
    __tablename__ = "payment_methods"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    token: Mapped[str]
    brand: Mapped[str]
    last_four: Mapped[str]


class CardSetup(Base):
    """Binds one card page of the gateway to the user who requested it."""

    __tablename__ = "card_setups"

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId]
    is_completed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
