from datetime import date, datetime
from uuid import UUID

from tuppence.catalog.schemas import ProductCard
from tuppence.catalog.trait_vocabulary import Style
from tuppence.core.schemas import ApiModel
from tuppence.taste.models import Feedback


class StorePickView(ApiModel):
    id: UUID
    product: ProductCard
    reason: str | None
    is_top_match: bool
    # How far the price has fallen since the pick was made, if by enough to mention.
    price_drop_pence: int | None
    feedback: Feedback


class StoreView(ApiModel):
    needs_taste_test: bool
    styles: list[Style]
    week_start: date
    next_refresh_at: datetime
    picks: list[StorePickView]
