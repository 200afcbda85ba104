from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from tuppence.catalog.models import Condition
from tuppence.catalog.schemas import ProductCard, RetailerView
from tuppence.core.pagination import Page
from tuppence.core.schemas import ApiModel


class OfferView(ApiModel):
    id: UUID
    retailer: RetailerView
    price_pence: int
    delivery_pence: int
    fee_pence: int
    total_pence: int
    in_stock: bool
    is_best_price: bool
    is_fastest: bool
    arrival_date: date
    fetched_at: datetime


class VariantView(ApiModel):
    label: str
    product: ProductCard


class AttributeView(ApiModel):
    name: str
    value: str


class PricePoint(ApiModel):
    start_date: date
    total_pence: int


class PriceHistory(ApiModel):
    # Each price holds until the next point's start, and the last until `end_date`.
    points: list[PricePoint]
    end_date: date
    day_count: int
    lowest_pence: int
    highest_pence: int
    is_at_lowest: bool


class ProductDetail(ProductCard):
    image_urls: list[str]
    description: str
    condition: Condition
    attributes: list[AttributeView]
    # Empty when the product has no sibling.
    variants: list[VariantView]
    offers: list[OfferView]
    price_history: PriceHistory | None


class CategoryView(ApiModel):
    name: str
    image_url: str | None
    product_count: int
    # True when the category holds more than `product_count`.
    is_count_capped: bool


class ProductSort(StrEnum):
    TOP_RATED = "top_rated"
    PRICE_ASCENDING = "price_ascending"
    PRICE_DESCENDING = "price_descending"


class ProductPage(Page[ProductCard]):
    pass
