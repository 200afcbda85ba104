from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Numeric, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tuppence.core.database import Base, PrimaryKey


class Review(Base):
    """A review of one variant. It counts for every variant in the group."""

    __tablename__ = "reviews"
    __table_args__ = (
        UniqueConstraint("publisher", "external_id", "product_id"),
        Index(None, "product_id", "written_at"),
    )

    id: Mapped[PrimaryKey]
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id", ondelete="CASCADE"))
    publisher: Mapped[str]
    # The review's id in the publisher's feed.
    external_id: Mapped[str]
    # Empty for an anonymous reviewer.
    author_name: Mapped[str]
    written_at: Mapped[datetime]
    # From 1 to 5, whatever the publisher's scale.
    rating: Mapped[Decimal] = mapped_column(Numeric(3, 2))
    title: Mapped[str]
    content: Mapped[str]
    pros: Mapped[list[str]]
    cons: Mapped[list[str]]
