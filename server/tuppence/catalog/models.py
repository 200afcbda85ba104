from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Computed, ForeignKey, Index, Numeric, UniqueConstraint
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tuppence.catalog.search_index import NAME_VECTOR_SQL, SEARCH_INDEXES, SEARCH_VECTOR_SQL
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
    # Can hold an API key, so it is never logged or displayed.
    feed_url: Mapped[str | None]
    feed_refresh_enqueued_at: Mapped[datetime | None]


class Product(Base):
    """One variant of an item. Variants share a `variant_group_id`, and one card."""

    __tablename__ = "products"
    # The last index finds an item's cheapest variant without a sort.
    __table_args__ = (*SEARCH_INDEXES, Index(None, "variant_group_id", "best_total_pence"))

    id: Mapped[PrimaryKey]
    variant_group_id: Mapped[UUID] = mapped_column(default=uuid4)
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
    # With `gtin` and `condition`, these match feed rows to the product. See `identity`.
    mpn_key: Mapped[str | None] = mapped_column(index=True)
    pack_count: Mapped[int] = mapped_column(default=1, server_default="1")
    size_terms: Mapped[list[str]] = mapped_column(server_default="{}")
    color_key: Mapped[str] = mapped_column(server_default="")
    # The retailer whose feed supplies the text and pictures. If None, the next to list it does.
    source_retailer_id: Mapped[UUID | None] = mapped_column(ForeignKey("retailers.id"))
    styles: Mapped[list[str]] = mapped_column(default=list)
    colors: Mapped[list[str]] = mapped_column(default=list)
    materials: Mapped[list[str]] = mapped_column(default=list)
    review_score: Mapped[Decimal] = mapped_column(Numeric(3, 2), default=0)
    review_count: Mapped[int] = mapped_column(default=0)
    # The aspect that most reviews praise, and the number that do.
    praised_aspect: Mapped[str] = mapped_column(server_default="")
    praise_count: Mapped[int] = mapped_column(server_default="0")
    # Derived from the in-stock offers: the lowest price with delivery and the fee, or None.
    best_total_pence: Mapped[int | None]
    offer_count: Mapped[int] = mapped_column(default=0)
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR, Computed(SEARCH_VECTOR_SQL, persisted=True), deferred=True
    )
    name_vector: Mapped[str] = mapped_column(
        TSVECTOR, Computed(NAME_VECTOR_SQL, persisted=True), deferred=True
    )
    created_at: Mapped[CreatedAt]

    @property
    def image_url(self) -> str | None:
        return next(iter(self.image_urls), None)


IS_IN_STOCK = Product.best_total_pence.is_not(None)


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
    # True if the feed states no charge, so that `delivery_pence` follows the retailer's.
    uses_standard_delivery: Mapped[bool] = mapped_column(server_default="false")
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


class FeedImport(Base):
    """The outcome of one attempt to import a retailer's feed."""

    __tablename__ = "feed_imports"
    __table_args__ = (Index(None, "retailer_id", "created_at"),)

    id: Mapped[PrimaryKey]
    retailer_id: Mapped[UUID] = mapped_column(ForeignKey("retailers.id"))
    # None if the import succeeded. A failed import changes nothing.
    failure_reason: Mapped[str | None]
    imported_count: Mapped[int] = mapped_column(default=0)
    new_product_count: Mapped[int] = mapped_column(default=0)
    # Offers that went out of stock because the feed no longer lists them.
    delisted_count: Mapped[int] = mapped_column(default=0)
    rejected_count: Mapped[int] = mapped_column(default=0)
    first_rejections: Mapped[list[str]] = mapped_column(default=list)
    created_at: Mapped[CreatedAt]
