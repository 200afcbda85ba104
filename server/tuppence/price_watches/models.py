from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tuppence.catalog.models import Product
from tuppence.core.database import Base, CreatedAt, OwnerId, PrimaryKey


class PriceWatch(Base):
    """Each total is None while the user knows the product only as sold out."""

    __tablename__ = "price_watches"
    __table_args__ = (UniqueConstraint("user_id", "product_id"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(index=False)
    product_id: Mapped[UUID] = mapped_column(ForeignKey(Product.id, ondelete="CASCADE"), index=True)
    # The total that a saving is measured from.
    start_total_pence: Mapped[int | None]
    # The total that the next drop must beat.
    lowest_total_pence: Mapped[int | None]
    # Differs from `lowest_total_pence` only while a notification is pending.
    notified_total_pence: Mapped[int | None]
    created_at: Mapped[CreatedAt]

    product: Mapped[Product] = relationship(lazy="joined", innerjoin=True)
