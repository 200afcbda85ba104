from collections.abc import Callable
from dataclasses import dataclass

from sqlalchemy.orm import Session

from tuppence.catalog.models import Product
from tuppence.search.candidates import CandidateCollector
from tuppence.search.query import SearchQuery
from tuppence.search.relevance import Match, score_candidates
from tuppence.search.statistics import calculate_inverse_frequency, estimate_term_frequencies
from tuppence.search.terms import (
    Term,
    TermRole,
    build_subject_terms,
    build_term,
    split_phrases,
)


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

    frequencies = estimate_term_frequencies(session, terms)
    if query.subject and not any(frequencies.values()):
        return SearchResult(terms, [])
    indexed_terms = sorted(filter(frequencies.get, terms), key=lambda term: frequencies[term])
    collector = CandidateCollector(session, query, indexed_terms, is_excluded)
    candidates = collector.collect_candidates()
    weights = {term: calculate_inverse_frequency(frequencies[term]) for term in terms}
    matches = score_candidates(candidates, weights)
    return SearchResult(terms, matches, collector.has_excluded_candidates)
