from datetime import datetime
from typing import Annotated, Self

from pydantic import Field, model_validator

from tuppence.core.schemas import ApiModel, Pence

MAX_TERM_COUNT = 50
MAX_TERM_LENGTH = 40

TasteTerm = Annotated[str, Field(min_length=1, max_length=MAX_TERM_LENGTH)]
TasteTerms = Annotated[list[TasteTerm], Field(max_length=MAX_TERM_COUNT)]


class TasteProfileInput(ApiModel):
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
    styles: list[str]
    likes: list[str]
    dislikes: list[str]
    budget_min_pence: int
    budget_max_pence: int | None
    test_completed_at: datetime | None
