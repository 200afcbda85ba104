"""Fetches a bounded number of candidates, so that the catalogue's size barely affects latency.

Each tier is a looser text condition than the one before. Within a tier the most reviewed products
come first, which for a common term PostgreSQL reads straight from a covering index.
"""

from collections.abc import Iterable, Iterator
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, all_, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from tuppence.catalog.models import Product
from tuppence.search.query import SearchQuery, SortOrder
from tuppence.search.terms import Term, TermRole

TIER_SIZE = 60
MAX_RELAXED_TERM_COUNT = 3

_PRICE_ORDERINGS = {
    SortOrder.LOWEST_PRICE: Product.best_total_pence.asc(),
    SortOrder.HIGHEST_PRICE: Product.best_total_pence.desc(),
}


class Tier(NamedTuple):
    name_terms: frozenset[Term]
    # These may occur in the description or attributes instead.
    text_terms: frozenset[Term] = frozenset()


def plan_tiers(terms: list[Term]) -> list[Tier]:
    """`terms` is ordered from the rarest to the most common."""
    tiers = [tier for tier in dict.fromkeys(_generate_tiers(terms)) if any(tier)]
    accepts_any_product = all(term.role is TermRole.HINT or term.size for term in terms)
    return [*tiers, Tier(frozenset())] if accepts_any_product else tiers


def _generate_tiers(terms: list[Term]) -> Iterator[Tier]:
    head = frozenset(term for term in terms if term.role is TermRole.HEAD)
    required = frozenset(term for term in terms if term.role is not TermRole.HINT)
    for subset in (frozenset(terms), required):
        yield Tier(subset)
        yield Tier(head, subset - head)
    yield Tier(frozenset(), required)

    others = [term for term in terms if term not in head][:MAX_RELAXED_TERM_COUNT]
    if len(others) == MAX_RELAXED_TERM_COUNT:
        for term in reversed(others):
            yield Tier(head.union(others) - {term})
    for term in others:
        yield Tier(head | {term})
    yield Tier(head)
    for term in others:
        yield Tier(frozenset([term]))


def fetch_candidates(
    session: Session, query: SearchQuery, tier: Tier, excluded_group_ids: Iterable[UUID]
) -> list[Product]:
    conditions: list[ColumnElement[bool]] = [
        Product.best_total_pence >= (query.min_total_pence or 0),
        Product.variant_group_id != all_(literal(list(excluded_group_ids), ARRAY(Uuid))),
    ]
    if query.max_total_pence is not None:
        conditions.append(Product.best_total_pence <= query.max_total_pence)
    for vector, terms in zip((Product.name_vector, Product.search_vector), tier, strict=True):
        if terms:
            conditions.append(
                vector.bool_op("@@")(func.to_tsquery("english", _format_tsquery(terms)))
            )

    ordering = _PRICE_ORDERINGS.get(query.sort_order, Product.review_count.desc())
    candidate_ids = select(Product.id).where(*conditions).order_by(ordering, Product.id.desc())
    statement = select(Product).where(Product.id.in_(candidate_ids.limit(TIER_SIZE)))
    return list(session.scalars(statement))


def _format_tsquery(terms: Iterable[Term]) -> str:
    """Variants hold only letters, digits and decimal points, so none needs escaping."""
    clauses = (
        " | ".join(" & ".join(variant.split()) for variant in term.variants) for term in terms
    )
    return " & ".join(f"({clause})" for clause in sorted(clauses))
