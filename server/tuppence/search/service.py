from collections.abc import Callable, Iterable
from dataclasses import dataclass
from itertools import islice
from uuid import UUID

from sqlalchemy.orm import Session

from tuppence.catalog.models import Product
from tuppence.search.lexicon import is_product_noun
from tuppence.search.matching import ProductText
from tuppence.search.query import SearchQuery
from tuppence.search.relevance import Match, score_candidates
from tuppence.search.retrieval import fetch_candidate_pages, plan_tiers
from tuppence.search.statistics import calculate_inverse_frequency, estimate_term_frequencies
from tuppence.search.terms import (
    Term,
    TermRole,
    build_subject_terms,
    build_term,
    find_head,
    split_phrases,
)

# Retrieval stops once it has this many distinct items.
TARGET_GROUP_COUNT = 50
MAX_PAGES_PER_TIER = 3


@dataclass(frozen=True)
class SearchResult:
    terms: list[Term]
    # Unordered. Each is within the price bounds and breaks no exclusion, but may match partly.
    matches: list[Match]


def search_products(
    session: Session, query: SearchQuery, is_excluded: Callable[[Product], bool]
) -> SearchResult:
    terms = [
        *(build_term(text, TermRole.REQUIREMENT) for text in query.requirements),
        *build_subject_terms(query.subject),
        *(build_term(text, TermRole.HINT) for hint in query.hints for text in split_phrases(hint)),
    ]
    exclusions = [build_term(text, TermRole.EXCLUSION) for text in query.exclusions]

    def is_allowed(text: ProductText) -> bool:
        return not (is_excluded(text.product) or any(map(text.violates_exclusion, exclusions)))

    frequencies = estimate_term_frequencies(session, terms)
    if query.subject and not any(frequencies.values()):
        return SearchResult(terms, [])
    indexed_terms = sorted(filter(frequencies.get, terms), key=lambda term: frequencies[term])
    candidates = _collect_candidates(session, query, indexed_terms, is_allowed)
    weights = {term: calculate_inverse_frequency(frequencies[term]) for term in terms}
    return SearchResult(terms, score_candidates(candidates, weights))


def _collect_candidates(
    session: Session,
    query: SearchQuery,
    terms: list[Term],
    is_allowed: Callable[[ProductText], bool],
) -> list[ProductText]:
    """A tier is read again when variants, excluded products or other kinds fill its page."""
    head = find_head(terms)
    candidates: dict[UUID, ProductText] = {}
    for tier in plan_tiers(terms):
        for products in islice(fetch_candidate_pages(session, query, tier), MAX_PAGES_PER_TIER):
            texts = (ProductText(product) for product in products if product.id not in candidates)
            candidates |= {text.product.id: text for text in texts if is_allowed(text)}
            if _count_items(candidates.values(), head) >= TARGET_GROUP_COUNT:
                return list(candidates.values())
    return list(candidates.values())


def _count_items(candidates: Iterable[ProductText], head: Term | None) -> int:
    """Desk lamps do not count towards a search for desks."""
    if head and is_product_noun(head.text):
        candidates = (text for text in candidates if text.is_named_by(head))
    return len({text.product.variant_group_id for text in candidates})
