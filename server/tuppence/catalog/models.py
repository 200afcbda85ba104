from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Computed, ForeignKey, Numeric, UniqueConstraint
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tuppence.catalog.search_index import SEARCH_INDEXES, SEARCH_VECTOR_SQL
from tuppence.core.database import Base, CreatedAt, PrimaryKey


class CheckoutRoute(StrEnum):
    PRODUCT_PAGE = "product_page"
    SHOPIFY = "shopify"
    WOOCOMMERCE = "woocommerce"
    UCP = "ucp"


class Condition(StrEnum):
    NEW = "new"
    REFURBISHED = "refurbished"
    USED = "used"


class Retailer(Base):
    __tablename__ = "retailers"

    id: Mapped[PrimaryKey]
    slug: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    # Checkout links and protocol discovery are relative to this address.
    website_url: Mapped[str]
    delivery_pence: Mapped[int]
    free_delivery_threshold_pence: Mapped[int | None]
    delivery_working_days: Mapped[int]
    checkout_route: Mapped[CheckoutRoute]


class Product(Base):
    """One variant of an item. Variants share a `variant_group_id`, and one card."""

    __tablename__ = "products"
    __table_args__ = (*SEARCH_INDEXES,)

    id: Mapped[PrimaryKey]
    variant_group_id: Mapped[UUID] = mapped_column(default=uuid4, index=True)
    title: Mapped[str]
    brand: Mapped[str] = mapped_column(default="")
    # The department ("Kitchen") and the kind of product within it ("Mugs").
    category: Mapped[str] = mapped_column(default="")
    product_type: Mapped[str] = mapped_column(default="")
    description: Mapped[str] = mapped_column(default="")
    image_urls: Mapped[list[str]] = mapped_column(default=list)
    # Display name to display value, such as {"Capacity": "350 ml"}.
    attributes: Mapped[dict[str, Any]] = mapped_column(default=dict)
    # What sets this variant apart within its group, such as "3 seater". Empty if it has no sibling.
    variant_label: Mapped[str] = mapped_column(default="")
    # Padded with zeros to 14 digits.
    gtin: Mapped[str | None] = mapped_column(index=True)
    condition: Mapped[Condition] = mapped_column(default=Condition.NEW)
    styles: Mapped[list[str]] = mapped_column(default=list)
    colors: Mapped[list[str]] = mapped_column(default=list)
    materials: Mapped[list[str]] = mapped_column(default=list)
    review_score: Mapped[Decimal] = mapped_column(Numeric(3, 2), default=0)
    review_count: Mapped[int] = mapped_column(default=0)
    # Derived from the in-stock offers: the lowest price with delivery and the fee, or None.
    best_total_pence: Mapped[int | None]
    offer_count: Mapped[int] = mapped_column(default=0)
    search_vector: Mapped[str] = mapped_column(TSVECTOR, Computed(SEARCH_VECTOR_SQL), deferred=True)
    created_at: Mapped[CreatedAt]


class Offer(Base):
    __tablename__ = "offers"
    __table_args__ = (UniqueConstraint("retailer_id", "sku"),)

    id: Mapped[PrimaryKey]
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), index=True)
    retailer_id: Mapped[UUID] = mapped_column(ForeignKey("retailers.id"))
    # The item's id in the retailer's feed.
    sku: Mapped[str]
    price_pence: Mapped[int]
    # The charge below the retailer's free-delivery threshold.
    delivery_pence: Mapped[int]
    in_stock: Mapped[bool]
    url: Mapped[str]
    fetched_at: Mapped[datetime]

    product: Mapped[Product] = relationship()
    retailer: Mapped[Retailer] = relationship()


class PriceChange(Base):
    """A new value of a product's `best_total_pence`."""

    __tablename__ = "price_changes"

    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), primary_key=True)
    changed_at: Mapped[datetime] = mapped_column(primary_key=True)
    total_pence: Mapped[int]
