"""Extracts a wish for the cheapest, the dearest or the best rated."""

from tuppence.assistant.parsing.patterns import compile_phrases
from tuppence.search.query import SortOrder

_NEGATION = r"(?:not|nothing|n't be|don'?t (?:want|need) anything)"
_PATTERNS = {
    SortOrder.LOWEST_PRICE: compile_phrases(
        rf"{_NEGATION} (?:too |very |that )?(?:expensive|pricey|dear)",
        r"(?<!not )(?<!nothing )(?<!too )cheap(?:est|ish)?(?: and cheerful)?",
        r"inexpensive|affordable|bargain|least expensive|lowest price|low[ -]cost",
        r"on a (?:tight )?budget|budget[ -]friendly|skint",
        r"(?:won'?t|doesn'?t|without) break(?:ing)? the bank",
    ),
    SortOrder.HIGHEST_PRICE: compile_phrases("most expensive|dearest|priciest|top of the range"),
    SortOrder.BEST_RATED: compile_phrases(
        r"(?:best|top|highest|highly|well|better|good|great)[ -](?:rated|review(?:ed|s)|ratings?)",
        r"most popular",
        r"which (?:one )?is (?:the )?best",
    ),
}


def extract_sort_order(text: str) -> tuple[SortOrder | None, str]:
    for sort_order, pattern in _PATTERNS.items():
        if pattern.search(text):
            return sort_order, pattern.sub(" ", text)
    return None, text
