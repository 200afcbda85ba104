from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tuppence.catalog.models import Product
from tuppence.core.database import Base, OwnerId, PrimaryKey


class StorePick(Base):
    """One product of a week's batch. Its feedback is the user's `ProductFeedback` on the item."""

    __tablename__ = "store_picks"
    __table_args__ = (UniqueConstraint("user_id", "week_start", "position"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(index=False)
    product_id: Mapped[UUID] = mapped_column(ForeignKey(Product.id, ondelete="CASCADE"), index=True)
    week_start: Mapped[date]
    position: Mapped[int]
    reason: Mapped[str | None]
    is_top_match: Mapped[bool]
    # The product's full price and the profile's `revision` when the pick was made.
    total_pence: Mapped[int]
    taste_revision: Mapped[int]

    product: Mapped[Product] = relationship()
