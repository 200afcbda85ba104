"""Reads a shopping request in British English."""

from dataclasses import dataclass, field

from tuppence.assistant.parsing.ages import extract_age
from tuppence.assistant.parsing.amounts import normalize_amounts
from tuppence.assistant.parsing.asides import remove_asides
from tuppence.assistant.parsing.budget import extract_budget
from tuppence.assistant.parsing.exclusions import extract_exclusions
from tuppence.assistant.parsing.gifts import extract_gift_context
from tuppence.assistant.parsing.interests import extract_interests, normalize_interest
from tuppence.assistant.parsing.sizes import extract_sizes
from tuppence.assistant.parsing.sort_orders import extract_sort_order
from tuppence.assistant.parsing.subjects import analyze_wording
from tuppence.assistant.parsing.tokens import is_content, split_tokens
from tuppence.search.lexicon import is_product_noun
from tuppence.search.query import SortOrder
from tuppence.search.words import normalize_text


@dataclass(frozen=True)
class ShoppingQuery:
    # Every word that describes the product, in lower case.
    search_terms: list[str]
    excluded_terms: list[str]
    budget_min_pence: int | None
    budget_max_pence: int | None
    is_gift: bool
    # The text says that this is not a gift.
    is_for_self: bool = False
    # The noun phrase that names the product, such as "desk lamp". Empty if there is none.
    subject: str = ""
    # Colors, materials, styles, sizes and features.
    requirements: list[str] = field(default_factory=list)
    # Context, such as the "commute" of "headphones for the commute".
    hints: list[str] = field(default_factory=list)
    interests: list[str] = field(default_factory=list)
    recipient: str | None = None
    recipient_age: int | None = None
    occasion: str | None = None
    sort_order: SortOrder | None = None


def parse_shopping_query(text: str) -> ShoppingQuery:
    """Each step removes what it reads, so that a size is never taken for a price."""
    text = remove_asides(normalize_amounts(normalize_message(text)))
    age, text = extract_age(text)
    sizes, text = extract_sizes(text)
    budget, text = extract_budget(text)
    sort_order, text = extract_sort_order(text)
    gift, text = extract_gift_context(text, has_age=age is not None)
    exclusions, text = extract_exclusions(text)
    interests, text = extract_interests(text)
    wording = analyze_wording(text)
    # The unit of "3 drawers" is also a search term.
    counted_nouns = filter(is_product_noun, " ".join(sizes).split())
    phrases = [*filter(is_content, split_tokens(text)), *interests, *counted_nouns]
    return ShoppingQuery(
        search_terms=list(dict.fromkeys(" ".join(phrases).split())),
        excluded_terms=list(dict.fromkeys(exclusions)),
        budget_min_pence=budget.min_pence,
        budget_max_pence=budget.max_pence,
        is_gift=gift.is_gift is True,
        is_for_self=gift.is_gift is False,
        subject=wording.subject,
        requirements=list(dict.fromkeys([*sizes, *wording.requirements])),
        hints=wording.hints,
        interests=list(map(normalize_interest, interests)),
        recipient=gift.recipient,
        recipient_age=age,
        occasion=gift.occasion,
        sort_order=sort_order,
    )


def normalize_message(text: str) -> str:
    """Return `text` on one line, where a line break has become a comma."""
    return " ".join(normalize_text(text).replace("\n", " , ").split())
