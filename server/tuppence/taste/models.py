from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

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
    test_completed_at: Mapped[datetime | None]


class ProductFeedback(Base):
    """A thumb or a "Not for me". It applies to every variant of the product."""

    __tablename__ = "product_feedback"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True, index=False)
    product_id: Mapped[UUID] = mapped_column(
        ForeignKey(Product.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    feedback: Mapped[Feedback]
    reason: Mapped[DislikeReason | None]
    created_at: Mapped[CreatedAt]
