from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tuppence.catalog.models import Offer
from tuppence.core.database import Base, CreatedAt, OwnerId, PrimaryKey

MAX_QUANTITY = 10
MAX_RETAILER_LINE_COUNT = 20
MAX_LINE_COUNT = 100


class BasketItem(Base):
    __tablename__ = "basket_items"
    __table_args__ = (
        UniqueConstraint("user_id", "offer_id"),
        CheckConstraint(f"quantity BETWEEN 1 AND {MAX_QUANTITY}", name="quantity_range"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId]
    offer_id: Mapped[UUID] = mapped_column(ForeignKey("offers.id"))
    quantity: Mapped[int]
    created_at: Mapped[CreatedAt]

    offer: Mapped[Offer] = relationship()

    @property
    def line_total_pence(self) -> int:
        return self.offer.price_pence * self.quantity


class OfferFailure(Base):
    """The user's checkout for this offer failed, so the basket stops suggesting it for a time."""

    __tablename__ = "offer_failures"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    offer_id: Mapped[UUID] = mapped_column(ForeignKey("offers.id"), primary_key=True)
    expires_at: Mapped[datetime]
