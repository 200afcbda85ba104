"""Fetches a bounded number of candidates, so that the catalogue's size barely affects latency.

Each tier is a looser text condition than the one before. Within a tier the most reviewed products
come first, which for a common term PostgreSQL reads straight from a covering index.
"""

from collections.abc import Iterable, Iterator
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, Uuid, all_, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from tuppence.catalog.models import Product
from tuppence.search.query import SearchQuery, SortOrder
from tuppence.search.terms import Term, TermRole

TIER_SIZE = 60
MAX_PROBED_PRODUCT_COUNT = 1000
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
    if tier.name_terms:
        conditions.append(_match_terms(Product.name_vector, tier.name_terms))
    ordering = _PRICE_ORDERINGS.get(query.sort_order, Product.review_count.desc())
    candidate_ids = select(Product.id).where(*conditions).order_by(ordering, Product.id.desc())
    if not tier.text_terms:
        return _load_products(session, candidate_ids)

    # A common feature fills the tier from the first few name matches. A rare one has few rows.
    products = _load_products(session, _filter_leading_ids(candidate_ids, tier.text_terms))
    if len(products) == TIER_SIZE:
        return products
    text_condition = _match_terms(Product.search_vector, tier.text_terms)
    return _load_products(session, candidate_ids.where(text_condition))


def _filter_leading_ids(product_ids: Select[UUID], text_terms: Iterable[Term]) -> Select[UUID]:
    leading = product_ids.limit(MAX_PROBED_PRODUCT_COUNT).subquery()
    vector = select(Product.search_vector).where(Product.id == leading.c.id).correlate(leading)
    return select(leading.c.id).where(_match_terms(vector.scalar_subquery(), text_terms))


def _load_products(session: Session, product_ids: Select[UUID]) -> list[Product]:
    statement = select(Product).where(Product.id.in_(product_ids.limit(TIER_SIZE)))
    return list(session.scalars(statement))


def _match_terms(vector: SQLColumnExpression[str], terms: Iterable[Term]) -> ColumnElement[bool]:
    return vector.bool_op("@@")(func.to_tsquery("english", _format_tsquery(terms)))


def _format_tsquery(terms: Iterable[Term]) -> str:
    """Variants hold only letters, digits and decimal points, so none needs escaping."""
    clauses = (
        " | ".join(" & ".join(variant.split()) for variant in term.variants) for term in terms
    )
    return " & ".join(f"({clause})" for clause in sorted(clauses))
