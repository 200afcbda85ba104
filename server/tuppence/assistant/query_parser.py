"""Reads a shopping request in British English."""

import re
from dataclasses import dataclass, field

from tuppence.assistant.parsing.amounts import normalize_amounts
from tuppence.assistant.parsing.budget import extract_budget
from tuppence.assistant.parsing.gifts import extract_gift_context
from tuppence.assistant.parsing.lists import extract_exclusions, extract_interests
from tuppence.assistant.parsing.sizes import extract_age, extract_sizes
from tuppence.assistant.parsing.subjects import analyze_wording
from tuppence.assistant.parsing.tokens import is_content, split_tokens
from tuppence.catalog.trait_vocabulary import COLORS, MATERIALS
from tuppence.search.lexicon import get_trait_name, is_product_noun
from tuppence.search.query import SortOrder
from tuppence.search.terms import ALTERNATIVE_SEPARATOR
from tuppence.search.words import normalize_text

_SORT_PATTERNS = {
    SortOrder.LOWEST_PRICE: re.compile(
        r"\b(?:(?:not|nothing|n't be|don'?t (?:want|need) anything) (?:too |very |that )?"
        r"(?:expensive|pricey|dear)|inexpensive"
        r"|(?<!not )(?<!nothing )(?<!too )cheap(?:est|ish)?(?: and cheerful)?|affordable|bargain"
        r"|least expensive|lowest price|low[ -]cost|on a (?:tight )?budget|budget[ -]friendly"
        r"|(?:won'?t|doesn'?t|without) break(?:ing)? the bank)\b"
    ),
    SortOrder.HIGHEST_PRICE: re.compile(
        r"\b(?:most expensive|dearest|priciest|top of the range)\b"
    ),
    SortOrder.BEST_RATED: re.compile(
        r"\b(?:best|top|highest|highly|well|better|good|great)[ -](?:rated"
        r"|review(?:ed|s)|ratings?)\b"
        r"|\bmost popular\b|\bwhich (?:one )?is (?:the )?best\b"
    ),
}
_HOBBIES_BY_PERSON = {
    "baker": "baking",
    "cook": "cooking",
    "cyclist": "cycling",
    "gardener": "gardening",
    "golfer": "golf",
    "reader": "reading",
    "runner": "running",
    "walker": "walking",
}
_SHADE_PATTERN = re.compile(
    rf"\b(?:dark|pale|bright|deep|hot|forest|(?:(?<=^)|(?<=a )|(?<=in ))light)"
    rf" (?=(?:{'|'.join(sorted(COLORS))})\b)"
)
_ASIDE_PATTERN = re.compile(
    r"https?://\S+|\b(?:free|fast|quick|next[ -]day|including|incl?\.?|plus|with) "
    r"(?:delivery|postage|shipping|p&p)\b|\b(?:don'?t mind|not (?:fussed|bothered))[^,.;£]*?"
    r"(?=$|[,.;]| but | under )|\b(?:at|from) work\b|\ba little something\b"
    r"|'s (?:just )?(?:broken?|bust|dead|died|knackered|packed (?:in|up)|given up|worn out)\b"
    r"|\b(?:to|would|will|might|could|not|\w+n'?t) suit\b"
)


@dataclass(frozen=True)
class ShoppingQuery:
    # Every word that describes what is wanted, in lower case.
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
    sizes: list[str] = field(default_factory=list)
    recipient: str | None = None
    recipient_age: int | None = None
    occasion: str | None = None
    sort_order: SortOrder | None = None

    @property
    def colors(self) -> list[str]:
        return list_traits(self.requirements, COLORS)

    @property
    def materials(self) -> list[str]:
        return list_traits(self.requirements, MATERIALS)


def parse_shopping_query(text: str) -> ShoppingQuery:
    """Each step removes what it reads, so that a size is never taken for a price."""
    text = normalize_message(text)
    text = _SHADE_PATTERN.sub("", _ASIDE_PATTERN.sub(",", normalize_amounts(text)))
    age, text = extract_age(text)
    sizes, text = extract_sizes(text)
    budget, text = extract_budget(text)
    sort_order, text = _extract_sort_order(text)
    gift, text = extract_gift_context(text, has_age=age is not None)
    exclusions, text = extract_exclusions(text)
    interests, text = extract_interests(text)
    wording = analyze_wording(text)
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
        interests=[_HOBBIES_BY_PERSON.get(interest, interest) for interest in interests],
        sizes=sizes,
        recipient=gift.recipient,
        recipient_age=age,
        occasion=gift.occasion,
        sort_order=sort_order,
    )


def normalize_message(text: str) -> str:
    """Return `text` on one line, where a line break has become a comma."""
    return " ".join(normalize_text(text).replace("\n", " , ").split())


def list_traits(requirements: list[str], vocabulary: frozenset[str]) -> list[str]:
    """Return the canonical names in `vocabulary` that `requirements` ask for."""
    phrases = (phrase for text in requirements for phrase in text.split(ALTERNATIVE_SEPARATOR))
    return [name for name in map(get_trait_name, phrases) if name and name in vocabulary]


def _extract_sort_order(text: str) -> tuple[SortOrder | None, str]:
    for sort_order, pattern in _SORT_PATTERNS.items():
        if pattern.search(text):
            return sort_order, pattern.sub(" ", text)
    return None, text
