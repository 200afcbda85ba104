from datetime import datetime
from uuid import UUID

from tuppence.core.pagination import Page
from tuppence.core.schemas import ApiModel


class StarCount(ApiModel):
    stars: int
    review_count: int


class AspectView(ApiModel):
    name: str
    mention_count: int
    positive_percent: int


class HighlightView(ApiModel):
    aspect: str
    quote: str
    review_count: int


class ReviewSummary(ApiModel):
    # From five stars down to one.
    distribution: list[StarCount]
    has_enough_reviews: bool
    aspects: list[AspectView]
    most_praised: HighlightView | None
    main_caveat: HighlightView | None


class ReviewView(ApiModel):
    id: UUID
    publisher: str
    author_name: str
    written_at: datetime
    rating: float
    title: str
    content: str
    pros: list[str]
    cons: list[str]


class ReviewPage(Page[ReviewView]):
    pass
