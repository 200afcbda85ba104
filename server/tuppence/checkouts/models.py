from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tuppence.catalog.models import CheckoutRoute, Retailer
from tuppence.core.database import Base, CreatedAt, OwnerId, PrimaryKey
from tuppence.orders.models import Order


class CheckoutStatus(StrEnum):
    PREPARING = "preparing"
    READY = "ready"
    FAILED = "failed"
    PAID = "paid"


class FailureReason(StrEnum):
    SOLD_OUT = "sold_out"
    PRICE_INCREASED = "price_increased"
    BROKEN_LINK = "broken_link"
    ADDRESS_UNDELIVERABLE = "address_undeliverable"
    RETAILER_ERROR = "retailer_error"


class CheckoutApproval(Base):
    """The user's approval of one basket. It is the source of that basket's FeeCharge."""

    __tablename__ = "checkout_approvals"
    __table_args__ = (UniqueConstraint("user_id", "idempotency_key"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(index=False)
    idempotency_key: Mapped[str]
    total_pence: Mapped[int]
    fee_percent: Mapped[int]
    fee_pence: Mapped[int]
    # The wording shown, shaped as `ApprovalTerms`.
    terms: Mapped[dict[str, Any]]
    created_at: Mapped[CreatedAt]

    checkouts: Mapped[list["Checkout"]] = relationship(order_by="Checkout.created_at.desc()")


class Checkout(Base):
    __tablename__ = "checkouts"
    __table_args__ = (
        Index(None, "user_id", "finished_at"),
        Index(
            "ix_checkouts_preparing", "created_at", postgresql_where=text("status = 'preparing'")
        ),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(index=False)
    approval_id: Mapped[UUID] = mapped_column(
        ForeignKey("checkout_approvals.id", ondelete="CASCADE"), index=True
    )
    retailer_id: Mapped[UUID] = mapped_column(ForeignKey("retailers.id"))
    route: Mapped[CheckoutRoute]
    # Copies, shaped as `CheckoutLine` and `DeliveryAddress`.
    lines: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    address: Mapped[dict[str, Any]]
    delivery_pence: Mapped[int]
    # The approved lines plus delivery.
    subtotal_pence: Mapped[int]
    status: Mapped[CheckoutStatus] = mapped_column(default=CheckoutStatus.PREPARING)
    # It can hold the address, so it must never be logged.
    retailer_link: Mapped[str | None]
    # Shaped as `PolicyLink`.
    policy_links: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    failure_reason: Mapped[FailureReason | None]
    refund_pence: Mapped[int] = mapped_column(default=0)
    order_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("orders.id", ondelete="CASCADE"), index=True
    )
    # A removed checkout is hidden but kept, because later refunds depend on its subtotal.
    is_removed: Mapped[bool] = mapped_column(default=False)
    # When it was paid or failed.
    finished_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    retailer: Mapped[Retailer] = relationship(lazy="joined", innerjoin=True)
    order: Mapped[Order | None] = relationship(lazy="joined")
