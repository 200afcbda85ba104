"""Scores how well each candidate's text answers a query."""

from collections import Counter
from dataclasses import dataclass
from itertools import pairwise
from typing import NamedTuple

from tuppence.catalog.models import Product
from tuppence.search.matching import ProductText
from tuppence.search.terms import Term, TermRole, find_head
from tuppence.search.words import stem_text

SIGNAL_WEIGHTS = {
    # The share of the terms that occur anywhere, and that share weighted by their rarity.
    "term_share": 0.28,
    "text_coverage": 0.06,
    # Rarity-weighted shares, by field. A verbatim match is not through a synonym.
    "title_coverage": 0.13,
    "verbatim_coverage": 0.16,
    "label_coverage": 0.03,
    # Favors a title that says little besides the query.
    "title_density": 0.05,
    # The share of adjacent terms that are also adjacent in the name.
    "phrase_share": 0.1,
    "is_named_by_head": 0.05,
    "has_head_type": 0.04,
}
TYPE_SHARE_WEIGHT = 0.1
TYPE_SAMPLE_SIZE = 20
HINT_WEIGHT = 0.6


@dataclass(frozen=True)
class Match:
    text: ProductText
    # From 0 to 1.
    relevance: float

    @property
    def product(self) -> Product:
        return self.text.product


class _WeightedQuery(NamedTuple):
    term_weights: dict[Term, float]
    head: Term | None
    # The stems of each pair of adjacent terms.
    phrases: list[str]


def score_candidates(
    candidates: list[ProductText], inverse_frequencies: dict[Term, float]
) -> list[Match]:
    """The query's product type is inferred from the types of the best candidates."""
    term_weights = _normalize_term_weights(inverse_frequencies)
    head = find_head(list(term_weights))
    phrases = [stem_text(f"{left.text} {right.text}") for left, right in pairwise(term_weights)]
    query = _WeightedQuery(term_weights, head, phrases)
    matches = [Match(text, _score_text(text, query)) for text in candidates]
    matches.sort(key=lambda match: (-match.relevance, -match.product.review_count))
    sample = matches[:TYPE_SAMPLE_SIZE]
    type_counts = Counter(match.product.product_type for match in sample)
    # Without a head, or with alternatives for it, the query has no single type.
    weight = TYPE_SHARE_WEIGHT / len(sample) if sample and head and not head.has_alternatives else 0
    return [
        Match(match.text, match.relevance + weight * type_counts[match.product.product_type])
        for match in matches
    ]


def _normalize_term_weights(inverse_frequencies: dict[Term, float]) -> dict[Term, float]:
    weights = {
        term: value * (HINT_WEIGHT if term.role is TermRole.HINT else 1)
        for term, value in inverse_frequencies.items()
    }
    total = sum(weights.values()) or 1
    return {term: weight / total for term, weight in weights.items()}


def _score_text(text: ProductText, query: _WeightedQuery) -> float:
    signals = _measure_signals(text, query)
    return sum(SIGNAL_WEIGHTS[name] * value for name, value in signals.items())


def _measure_signals(text: ProductText, query: _WeightedQuery) -> dict[str, float]:
    term_weights, head, phrases = query
    found = [(term, weight) for term, weight in term_weights.items() if text.has_anywhere(term)]
    name, labels = text.title + text.product_type, text.product_type + text.labels
    verbatim_coverage = sum(weight for term, weight in found if stem_text(term.text) in text.title)
    return {
        "term_share": len(found) / max(len(term_weights), 1),
        "text_coverage": sum(weight for _, weight in found),
        "title_coverage": sum(weight for term, weight in found if term.pattern.search(text.title)),
        "verbatim_coverage": verbatim_coverage,
        "label_coverage": sum(weight for term, weight in found if term.pattern.search(labels)),
        "title_density": verbatim_coverage * min(len(term_weights) / text.title.count(" "), 1),
        "phrase_share": sum(phrase in name for phrase in phrases) / max(len(phrases), 1),
        "is_named_by_head": head is not None and text.is_named_by(head),
        "has_head_type": head is not None and text.has_type(head),
    }
