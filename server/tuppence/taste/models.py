from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from tuppence.catalog.models import Product
from tuppence.core.database import Base, CreatedAt, OwnerId


class Feedback(StrEnum):
    NONE = "none"
    LIKE = "like"
    DISLIKE = "dislike"


class DislikeReason(StrEnum):
    STYLE = "style"
    COLOR = "color"
    MATERIAL = "material"
    BRAND = "brand"
    PRODUCT_TYPE = "product_type"
    PRICE = "price"


class TasteProfile(Base):
    __tablename__ = "taste_profiles"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True, index=False)
    # Strongest first.
    styles: Mapped[list[str]] = mapped_column(default=list)
    likes: Mapped[list[str]] = mapped_column(default=list)
    dislikes: Mapped[list[str]] = mapped_column(default=list)
    budget_min_pence: Mapped[int] = mapped_column(default=0)
    # None means no upper bound.
    budget_max_pence: Mapped[int | None]
    test_completed_at: Mapped[datetime | None] = mapped_column()
    # Incremented by each change, so that picks made for an earlier taste can be replaced.
    revision: Mapped[int] = mapped_column(default=0)
    # Choosing styles by hand takes the place of the test.
    is_ready_for_picks: Mapped[bool] = column_property(
        test_completed_at.is_not(None) | (func.cardinality(styles) > 0)
    )


class ProductFeedback(Base):
    """A thumb or a "Not for me". It applies to every variant of the product."""

    __tablename__ = "product_feedback"
    __table_args__ = (Index(None, "user_id", "created_at", "product_id"),)

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True, index=False)
    product_id: Mapped[UUID] = mapped_column(
        ForeignKey(Product.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    feedback: Mapped[Feedback]
    reason: Mapped[DislikeReason | None]
    created_at: Mapped[CreatedAt]

    product: Mapped[Product] = relationship()
