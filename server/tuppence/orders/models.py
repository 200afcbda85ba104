from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tuppence.catalog.models import Retailer
from tuppence.core.clock import get_uk_date
from tuppence.core.database import Base, OwnerId, PrimaryKey


class OrderStatus(StrEnum):
    PLACED = "placed"
    DELIVERED = "delivered"
    PROBLEM = "problem"
    CLOSED = "closed"


class CloseReason(StrEnum):
    KEPT = "kept"
    RETURNED = "returned"
    CANCELLED = "cancelled"
    REFUNDED = "refunded"


class Order(Base):
    __tablename__ = "orders"
    __table_args__ = (
        Index(None, "user_id", "placed_at", "id"),
        Index(None, "user_id", "status", "placed_at", "id"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(index=False)
    # Not a foreign key, because checkouts depend on orders and not the reverse.
    checkout_id: Mapped[UUID] = mapped_column(unique=True)
    retailer_id: Mapped[UUID] = mapped_column(ForeignKey("retailers.id"))
    order_number: Mapped[str | None]
    # Copies, shaped as `PurchaseLine` and `DeliveryAddress`.
    lines: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    address: Mapped[dict[str, Any]]
    delivery_pence: Mapped[int]
    # What the user paid the retailer, which can differ from the lines plus delivery.
    total_pence: Mapped[int]
    # Derived from the dates below, and stored for the list's filter.
    status: Mapped[OrderStatus]
    placed_at: Mapped[datetime]
    expected_date: Mapped[date]
    # From this date the app asks whether the order has arrived.
    arrival_check_date: Mapped[date]
    delivered_date: Mapped[date | None]
    problem_reported_at: Mapped[datetime | None]
    problem_resolved_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    close_reason: Mapped[CloseReason | None]

    retailer: Mapped[Retailer] = relationship(lazy="joined", innerjoin=True)

    @property
    def placed_date(self) -> date:
        return get_uk_date(self.placed_at)
