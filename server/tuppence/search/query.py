from dataclasses import dataclass, field
from enum import StrEnum
from uuid import UUID


class SortOrder(StrEnum):
    BEST_MATCH = "best_match"
    LOWEST_PRICE = "lowest_price"
    HIGHEST_PRICE = "highest_price"
    BEST_RATED = "best_rated"


@dataclass(frozen=True)
class SearchQuery:
    # The noun phrase that names the product: "desk lamp", or "kettle or toaster".
    subject: str = ""
    requirements: list[str] = field(default_factory=list)
    hints: list[str] = field(default_factory=list)
    exclusions: list[str] = field(default_factory=list)
    min_total_pence: int | None = None
    max_total_pence: int | None = None
    excluded_group_ids: frozenset[UUID] = frozenset()
    sort_order: SortOrder = SortOrder.BEST_MATCH
