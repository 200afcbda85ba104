from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from tuppence.catalog.schemas import ProductCard
from tuppence.catalog.trait_vocabulary import Style
from tuppence.core.pagination import Page
from tuppence.core.schemas import ApiModel, Pence, ShortText
from tuppence.taste.models import DislikeReason
from tuppence.taste.pairing import MAX_PAIR_COUNT

MAX_STYLE_COUNT = 3
MAX_TERM_COUNT = 50
MAX_TERM_LENGTH = 40

TasteTerm = Annotated[ShortText, Field(max_length=MAX_TERM_LENGTH)]
TasteTerms = Annotated[list[TasteTerm], Field(max_length=MAX_TERM_COUNT)]


class TasteProfileInput(ApiModel):
    # Strongest first. None keeps the saved styles.
    styles: Annotated[list[Style], Field(max_length=MAX_STYLE_COUNT)] | None = None
    likes: TasteTerms
    dislikes: TasteTerms
    budget_min_pence: Pence
    budget_max_pence: Pence | None

    @model_validator(mode="after")
    def validate_budget_order(self) -> Self:
        if self.budget_max_pence is not None and self.budget_max_pence < self.budget_min_pence:
            raise ValueError(
                f"budgetMaxPence must be at least budgetMinPence ({self.budget_min_pence}), "
                f"got {self.budget_max_pence}"
            )
        return self


class TasteProfileView(ApiModel):
    styles: list[Style]
    likes: list[str]
    dislikes: list[str]
    budget_min_pence: int
    budget_max_pence: int | None
    test_completed_at: datetime | None


class DislikeInput(ApiModel):
    reason: DislikeReason | None = None


class DislikedProductView(ProductCard):
    reason: DislikeReason | None


class DislikedProductPage(Page[DislikedProductView]):
    pass


class PairProductView(ApiModel):
    id: UUID
    title: str
    image_url: str


class TasteAnswerInput(ApiModel):
    product_ids: Annotated[list[UUID], Field(min_length=2, max_length=2)]
    # None for a skipped pair.
    chosen_product_id: UUID | None

    @model_validator(mode="after")
    def validate_choice(self) -> Self:
        if self.chosen_product_id not in (None, *self.product_ids):
            raise ValueError(f"chosenProductId must be in productIds, got {self.chosen_product_id}")
        return self


class TasteTestInput(ApiModel):
    answers: Annotated[list[TasteAnswerInput], Field(max_length=MAX_PAIR_COUNT)]


class NextPairsInput(TasteTestInput):
    # The pair on screen, which is not yet in `answers`.
    product_ids: Annotated[list[UUID], Field(min_length=2, max_length=2)]


class TasteTestStartView(ApiModel):
    pair_count: int
    # None when the catalog has too little to compare.
    pair: list[PairProductView] | None


class NextPairView(ApiModel):
    # The answer that leads to `pair`.
    chosen_product_id: UUID | None
    # None when that answer ends the test.
    pair: list[PairProductView] | None


class StyleResultView(ApiModel):
    style: Style
    chosen_count: int
    shown_count: int
    image_urls: list[str]


class TasteResultView(ApiModel):
    # Strongest first. Empty when every pair was skipped.
    styles: list[StyleResultView]
