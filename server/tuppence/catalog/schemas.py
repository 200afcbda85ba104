from uuid import UUID

from tuppence.core.schemas import ApiModel


class RetailerView(ApiModel):
    id: UUID
    name: str


class ProductCard(ApiModel):
    id: UUID
    title: str
    brand: str
    category: str
    image_url: str | None
    review_score: float
    review_count: int
    # With delivery and the fee. None when no retailer has it in stock.
    total_pence: int | None
    offer_count: int
