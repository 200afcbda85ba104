from collections.abc import Callable, Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from tuppence.catalog.models import Product
from tuppence.search.lexicon import is_product_noun
from tuppence.search.matching import ProductText
from tuppence.search.query import SearchQuery
from tuppence.search.relevance import Match, score_candidates
from tuppence.search.retrieval import Tier, fetch_candidate_pages, plan_tiers
from tuppence.search.statistics import calculate_inverse_frequency, estimate_term_frequencies
from tuppence.search.terms import (
    Term,
    TermRole,
    build_subject_terms,
    build_term,
    find_head,
    split_phrases,
)

# Retrieval stops once it has this many variant groups, of which this many meet the requirements.
TARGET_GROUP_COUNT = 40
MIN_SATISFYING_GROUP_COUNT = 12
MAX_PRODUCTS_PER_TIER = 180


@dataclass(frozen=True)
class SearchResult:
    terms: list[Term]
    # Unordered. Each is within the price bounds and breaks no exclusion, but may match partly.
    matches: list[Match]
    # `is_excluded` rejected at least one product.
    has_excluded_candidates: bool = False


def search_products(
    session: Session, query: SearchQuery, is_excluded: Callable[[Product], bool]
) -> SearchResult:
    terms = [
        *(build_term(text, TermRole.REQUIREMENT) for text in query.requirements),
        *build_subject_terms(query.subject),
        *(build_term(text, TermRole.HINT) for hint in query.hints for text in split_phrases(hint)),
    ]
    exclusions = [build_term(text, TermRole.EXCLUSION) for text in query.exclusions]
    excluded_ids = set()

    def is_allowed(text: ProductText) -> bool:
        if is_excluded(text.product):
            excluded_ids.add(text.product.id)
            return False
        return not any(map(text.violates_exclusion, exclusions))

    frequencies = estimate_term_frequencies(session, terms)
    if query.subject and not any(frequencies.values()):
        return SearchResult(terms, [])
    indexed_terms = sorted(filter(frequencies.get, terms), key=lambda term: frequencies[term])
    candidates = _collect_candidates(session, query, indexed_terms, is_allowed)
    weights = {term: calculate_inverse_frequency(frequencies[term]) for term in terms}
    return SearchResult(terms, score_candidates(candidates, weights), bool(excluded_ids))


def _collect_candidates(
    session: Session,
    query: SearchQuery,
    terms: list[Term],
    is_allowed: Callable[[ProductText], bool],
) -> list[ProductText]:
    """A tier is read further when variants, excluded products or other kinds fill its page."""
    head = find_head(terms)
    candidates: dict[UUID, ProductText] = {}
    for tier in plan_tiers(terms):
        fetched_count = 0
        for products in fetch_candidate_pages(session, query, tier):
            texts = (ProductText(product) for product in products if product.id not in candidates)
            candidates |= {text.product.id: text for text in texts if is_allowed(text)}
            fetched_count += len(products)
            items = _filter_by_kind(candidates.values(), head)
            if fetched_count >= MAX_PRODUCTS_PER_TIER or _is_sufficient(items, tier):
                break
        if _count_groups(_filter_by_kind(candidates.values(), head)) >= TARGET_GROUP_COUNT:
            break
    return list(candidates.values())


def _filter_by_kind(candidates: Iterable[ProductText], head: Term | None) -> list[ProductText]:
    """Desk lamps do not count towards a search for desks."""
    if head and is_product_noun(head.text):
        return [text for text in candidates if text.is_named_by(head)]
    return list(candidates)


def _is_sufficient(candidates: list[ProductText], tier: Tier) -> bool:
    """The index also finds a grey chair whose description says that it suits a green room."""
    requirements = [term for term in tier.text_terms if term.role is TermRole.REQUIREMENT]
    satisfying = (text for text in candidates if all(map(text.satisfies_term, requirements)))
    return (
        _count_groups(candidates) >= TARGET_GROUP_COUNT
        and _count_groups(satisfying) >= MIN_SATISFYING_GROUP_COUNT
    )


def _count_groups(candidates: Iterable[ProductText]) -> int:
    return len({text.product.variant_group_id for text in candidates})
