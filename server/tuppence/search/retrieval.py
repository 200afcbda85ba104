"""Fetches a bounded number of candidates, so that the catalog's size barely affects latency.

Each tier is a looser text condition than the one before. Within a tier the most reviewed products
come first.
"""

from collections.abc import Collection, Iterable, Iterator
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    FromClause,
    Select,
    SQLColumnExpression,
    Uuid,
    all_,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from tuppence.catalog.models import Product
from tuppence.search.query import SearchQuery, SortOrder
from tuppence.search.terms import Term, TermRole

TIER_SIZE = 60
LEADING_PRODUCT_COUNT = 15_000
MAX_TEXT_LOOKUP_COUNT = 1000
MAX_SORTED_MATCH_COUNT = 1000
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


def fetch_candidate_pages(
    session: Session, query: SearchQuery, tier: Tier
) -> Iterator[list[Product]]:
    """Each page leaves out the variants of the products on earlier pages."""
    seen_group_ids = set(query.excluded_group_ids)
    while query.sort_order not in _PRICE_ORDERINGS:
        leading_ids = _select_leading_ids(query, tier, seen_group_ids).limit(TIER_SIZE)
        products = _load_products(session, leading_ids)
        if len(products) < TIER_SIZE:
            break
        yield products
        seen_group_ids.update(product.variant_group_id for product in products)

    # This reads every match, so it runs once for all the remaining pages.
    statement = _select_all_matches(query, tier, seen_group_ids).limit(MAX_SORTED_MATCH_COUNT)
    matches = session.execute(statement).all()
    while unseen_ids := [key for key, group_id in matches if group_id not in seen_group_ids]:
        products = _load_products(session, unseen_ids[:TIER_SIZE])
        yield products
        seen_group_ids.update(product.variant_group_id for product in products)


def _select_leading_ids(
    query: SearchQuery, tier: Tier, excluded_group_ids: Collection[UUID]
) -> Select[UUID]:
    """Scan the start of the covering index, which is enough for common terms."""
    leading = (
        select(Product.id, Product.name_vector, Product.best_total_pence, Product.variant_group_id)
        .order_by(Product.review_count.desc(), Product.id.desc())
        .limit(LEADING_PRODUCT_COUNT)
        .subquery()
    )
    product_ids = select(leading.c.id).where(
        *_list_conditions(leading, query, tier, excluded_group_ids)
    )
    if not tier.text_terms:
        return product_ids
    named = product_ids.limit(MAX_TEXT_LOOKUP_COUNT).subquery()
    vector = select(Product.search_vector).where(Product.id == named.c.id).correlate(named)
    return select(named.c.id).where(_match_terms(vector.scalar_subquery(), tier.text_terms))


def _select_all_matches(
    query: SearchQuery, tier: Tier, excluded_group_ids: Collection[UUID]
) -> Select[UUID, UUID]:
    """Sort every match from the GIN indexes, which is quick for rare terms."""
    conditions = _list_conditions(Product.__table__, query, tier, excluded_group_ids)
    if tier.text_terms:
        conditions.append(_match_terms(Product.search_vector, tier.text_terms))
    statement = select(Product.id, Product.variant_group_id).where(*conditions)
    if query.sort_order in _PRICE_ORDERINGS:
        return statement.order_by(_PRICE_ORDERINGS[query.sort_order], Product.id)
    # Otherwise the planner can walk the whole table in review order, looking for a rare match.
    matches = (
        statement.add_columns(Product.review_count).cte(nesting=True).prefix_with("MATERIALIZED")
    )
    return select(matches.c.id, matches.c.variant_group_id).order_by(
        matches.c.review_count.desc(), matches.c.id.desc()
    )


def _list_conditions(
    products: FromClause, query: SearchQuery, tier: Tier, excluded_group_ids: Collection[UUID]
) -> list[ColumnElement[bool]]:
    conditions = [
        products.c.best_total_pence >= (query.min_total_pence or 0),
        products.c.variant_group_id != all_(literal(list(excluded_group_ids), ARRAY(Uuid))),
    ]
    if query.max_total_pence is not None:
        conditions.append(products.c.best_total_pence <= query.max_total_pence)
    if tier.name_terms:
        conditions.append(_match_terms(products.c.name_vector, tier.name_terms))
    return conditions


def _load_products(session: Session, product_ids: list[UUID] | Select[UUID]) -> list[Product]:
    return list(session.scalars(select(Product).where(Product.id.in_(product_ids))))


def _match_terms(vector: SQLColumnExpression[str], terms: Iterable[Term]) -> ColumnElement[bool]:
    return vector.bool_op("@@")(func.to_tsquery("english", _format_tsquery(terms)))


def _format_tsquery(terms: Iterable[Term]) -> str:
    """Variants hold only letters, digits and decimal points, so none needs escaping."""
    clauses = (
        " | ".join(" & ".join(variant.split()) for variant in term.variants) for term in terms
    )
    return " & ".join(f"({clause})" for clause in sorted(clauses))
