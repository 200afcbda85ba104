from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tuppence.catalog.models import Offer, Product
from tuppence.catalog.price_refetch import is_offer_stale
from tuppence.core.clock import get_now
from tuppence.core.database import Base, CreatedAt, OwnerId, PrimaryKey

MAX_QUANTITY = 10
MAX_RETAILER_LINE_COUNT = 20
MAX_LINE_COUNT = 100
REFETCH_RETRY_DELAY = timedelta(minutes=5)


class BasketItem(Base):
    __tablename__ = "basket_items"
    __table_args__ = (
        UniqueConstraint("user_id", "offer_id"),
        CheckConstraint(f"quantity BETWEEN 1 AND {MAX_QUANTITY}", name="quantity_range"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(index=False)
    offer_id: Mapped[UUID] = mapped_column(ForeignKey("offers.id"))
    # What the user chose. A feed can later give the offer's SKU to another product.
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"))
    quantity: Mapped[int]
    # When an approval last failed to re-fetch the stale offer.
    refetch_failed_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    offer: Mapped[Offer] = relationship()
    product: Mapped[Product] = relationship()

    @property
    def line_total_pence(self) -> int:
        return self.offer.price_pence * self.quantity

    @property
    def in_stock(self) -> bool:
        return self.offer.in_stock and self.offer.product_id == self.product_id

    @property
    def is_available(self) -> bool:
        """A stale offer counts as available again once its re-fetch is due for a retry."""
        is_unverified = (
            self.refetch_failed_at is not None
            and get_now() < self.refetch_failed_at + REFETCH_RETRY_DELAY
            and is_offer_stale(self.offer)
        )
        return self.in_stock and not is_unverified


class OfferFailure(Base):
    """The user's checkout for this offer failed, so the basket stops suggesting it for a time."""

    __tablename__ = "offer_failures"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True, index=False)
    offer_id: Mapped[UUID] = mapped_column(ForeignKey("offers.id"), primary_key=True)
    expires_at: Mapped[datetime]
