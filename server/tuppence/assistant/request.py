"""What a conversation is currently looking for."""

from typing import Any, Self
from uuid import UUID

from pydantic import BaseModel, ConfigDict

from tuppence.search.lexicon import is_descriptive, list_interest_products
from tuppence.search.query import SearchQuery, SortOrder
from tuppence.search.terms import ALTERNATIVE_SEPARATOR, split_phrases

MAX_TODDLER_AGE = 3
MAX_CHILD_AGE = 12


class ReferenceProduct(BaseModel):
    """The product that "more like the second" refers to."""

    title: str
    category: str
    # The main style first, if it has one.
    traits: list[str]


class ShoppingRequest(BaseModel):
    model_config = ConfigDict(frozen=True)

    subject: str = ""
    requirements: list[str] = []
    hints: list[str] = []
    interests: list[str] = []
    exclusions: list[str] = []
    excluded_brands: list[str] = []
    excluded_group_ids: list[UUID] = []
    budget_min_pence: int | None = None
    budget_max_pence: int | None = None
    sort_order: SortOrder = SortOrder.BEST_MATCH
    reference: ReferenceProduct | None = None
    is_gift: bool = False
    recipient: str | None = None
    recipient_age: int | None = None
    recipient_notes: str = ""
    occasion: str | None = None
    # Set with the budget field or the gift toggle, which stay on when the subject changes.
    is_budget_pinned: bool = False
    is_gift_pinned: bool = False
    ignores_taste: bool = False
    # The user asked for inspiration, or has already been asked what they want.
    is_open_ended: bool = False

    def replace_fields(self, **fields: Any) -> Self:  # noqa: ANN401
        return self.model_copy(update=fields)

    @property
    def topics(self) -> list[str]:
        """The interests that suggest products, as "cooking" does and "green" does not."""
        return [interest for interest in self.interests if not is_descriptive(interest)]

    @property
    def is_specific(self) -> bool:
        return bool(self.subject or self.requirements or self.interests or self.implied_topic)

    @property
    def is_vague(self) -> bool:
        return not (self.is_specific or self.is_open_ended)

    @property
    def implied_topic(self) -> str | None:
        if self.recipient_age is not None and self.recipient_age <= MAX_CHILD_AGE:
            return "toddler" if self.recipient_age <= MAX_TODDLER_AGE else "kids"
        names = filter(None, [self.occasion, self.recipient])
        return next(filter(list_interest_products, names), None)


def build_search_query(request: ShoppingRequest) -> SearchQuery:
    """Without a subject, the query names the kinds of product that suit the interests."""
    return SearchQuery(
        subject=request.subject or ALTERNATIVE_SEPARATOR.join(_list_ideas(request)),
        requirements=request.requirements,
        hints=[
            *request.hints,
            *request.interests,
            *_list_modifiers(request.subject),
            *(request.reference.traits if request.reference else []),
        ],
        exclusions=request.exclusions,
        min_total_pence=request.budget_min_pence,
        max_total_pence=request.budget_max_pence,
        excluded_group_ids=frozenset(request.excluded_group_ids),
        sort_order=request.sort_order,
    )


def list_topic_products(topic: str) -> list[str]:
    """A product can also be named after the topic itself, such as "dinosaurs"."""
    return [topic, *(list_interest_products(topic) or list_interest_products(topic.split()[-1]))]


def _list_modifiers(subject: str) -> list[str]:
    """In "garden table and chairs", "garden" probably describes the chairs too."""
    first_alternative, separator, _ = subject.partition(ALTERNATIVE_SEPARATOR)
    return split_phrases(first_alternative)[:-1] if separator else []


def _list_ideas(request: ShoppingRequest) -> list[str]:
    default_topic = request.implied_topic or ("gift" if request.is_gift else None)
    topics = request.topics or filter(None, [default_topic])
    return [name for topic in topics for name in list_topic_products(topic)]
