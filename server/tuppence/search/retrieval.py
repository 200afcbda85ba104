"""Fetches a bounded number of candidates, so that the catalog's size barely affects latency.

Each tier is a looser text condition than the one before. Within a tier the most reviewed products
come first, unless the query sorts by price.
"""

import operator
from collections.abc import Iterable, Iterator, Set
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    FromClause,
    Select,
    SQLColumnExpression,
    all_,
    asc,
    desc,
    func,
    select,
    true,
)
from sqlalchemy.orm import Session

from tuppence.catalog.models import Product
from tuppence.core.bulk_sql import bind_ids, match_ids
from tuppence.search.query import SearchQuery, SortOrder
from tuppence.search.terms import Term, TermRole

PAGE_SIZE = 60
LEADING_PRODUCT_COUNT = 15_000
MAX_TEXT_LOOKUP_COUNT = 1000
MAX_MATCH_COUNT = 400
MAX_RELAXED_TERM_COUNT = 3
# A price sort reads up to the price of the leading match at each of these ranks, then the rest.
PRICE_BOUND_RANKS = (10, PAGE_SIZE)

# The most reviewed products. The covering index holds these columns, so no row is read.
_LEADING_PRODUCTS = (
    select(Product.id, Product.name_vector, Product.best_total_pence, Product.variant_group_id)
    .order_by(Product.review_count.desc(), Product.id.desc())
    .limit(LEADING_PRODUCT_COUNT)
    .subquery()
)
# The direction of the sort, and the comparison that is true up to a given price.
_PRICE_SORTS = {
    SortOrder.LOWEST_PRICE: (asc, operator.le),
    SortOrder.HIGHEST_PRICE: (desc, operator.ge),
}


class Tier(NamedTuple):
    name_terms: frozenset[Term]
    # These may occur in the description or attributes instead.
    text_terms: frozenset[Term] = frozenset()
    # No name may contain one of these.
    excluded_nouns: frozenset[str] = frozenset()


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
    generate_pages = (
        _generate_pages_by_price if query.sort_order in _PRICE_SORTS else _generate_pages_by_reviews
    )
    for products in generate_pages(session, query, tier, seen_group_ids):
        yield products
        seen_group_ids.update(product.variant_group_id for product in products)


def _generate_pages_by_reviews(
    session: Session, query: SearchQuery, tier: Tier, seen_group_ids: Set[UUID]
) -> Iterator[list[Product]]:
    """Read the leading products first, and the others only if those have too few matches."""
    while True:
        leading = _select_leading_matches(query, tier, seen_group_ids).limit(PAGE_SIZE).subquery()
        products = _load_products(session, Product.id.in_(select(leading.c.id)))
        if products:
            yield products
        if len(products) < PAGE_SIZE:
            break

    # With a limit or an order inside the CTE, the planner can scan the table for a rare match.
    matches = _select_matches(query, tier, seen_group_ids).cte().prefix_with("MATERIALIZED")
    sample = select(matches).limit(MAX_MATCH_COUNT).subquery()
    statement = select(sample).order_by(sample.c.review_count.desc(), sample.c.id.desc())
    yield from _split_into_pages(session, statement, seen_group_ids)


def _generate_pages_by_price(
    session: Session, query: SearchQuery, tier: Tier, seen_group_ids: Set[UUID]
) -> Iterator[list[Product]]:
    """The leading products' prices give bounds, so that few matches need to be read and sorted."""
    direction, is_within = _PRICE_SORTS[query.sort_order]
    leading = _select_leading_matches(query, tier, seen_group_ids).subquery()
    price = leading.c.best_total_pence
    prices = session.scalars(select(price).order_by(direction(price)).limit(PAGE_SIZE)).all()
    bounds = [
        is_within(Product.best_total_pence, prices[rank - 1])
        for rank in PRICE_BOUND_RANKS
        if rank <= len(prices)
    ]
    for bound in [*bounds, true()]:
        statement = (
            _select_matches(query, tier, seen_group_ids)
            .where(bound)
            .order_by(direction(Product.best_total_pence), Product.id)
            .limit(MAX_MATCH_COUNT)
        )
        yield from _split_into_pages(session, statement, seen_group_ids)


def _split_into_pages(
    session: Session, statement: Select[UUID, UUID, int], seen_group_ids: Set[UUID]
) -> Iterator[list[Product]]:
    rows = session.execute(statement).all()
    while unseen_ids := [row.id for row in rows if row.variant_group_id not in seen_group_ids]:
        yield _load_products(session, match_ids(Product.id, unseen_ids[:PAGE_SIZE]))


def _select_leading_matches(
    query: SearchQuery, tier: Tier, excluded_group_ids: Set[UUID]
) -> Select[UUID, int]:
    """Scan the start of the covering index, which is enough for common terms."""
    matches = select(_LEADING_PRODUCTS.c.id, _LEADING_PRODUCTS.c.best_total_pence).where(
        *_list_conditions(_LEADING_PRODUCTS, query, tier, excluded_group_ids)
    )
    if not tier.text_terms:
        return matches
    named = matches.limit(MAX_TEXT_LOOKUP_COUNT).subquery()
    vector = select(Product.search_vector).where(Product.id == named.c.id).correlate(named)
    return select(named).where(_match_terms(vector.scalar_subquery(), tier.text_terms))


def _select_matches(
    query: SearchQuery, tier: Tier, excluded_group_ids: Set[UUID]
) -> Select[UUID, UUID, int]:
    """Search the whole catalog through the GIN indexes."""
    conditions = _list_conditions(Product.__table__, query, tier, excluded_group_ids)
    if tier.text_terms:
        conditions.append(_match_terms(Product.search_vector, tier.text_terms))
    return select(Product.id, Product.variant_group_id, Product.review_count).where(*conditions)


def _list_conditions(
    products: FromClause, query: SearchQuery, tier: Tier, excluded_group_ids: Set[UUID]
) -> list[ColumnElement[bool]]:
    conditions = [
        products.c.best_total_pence >= (query.min_total_pence or 0),
        products.c.variant_group_id != all_(bind_ids(excluded_group_ids)),
    ]
    if query.max_total_pence is not None:
        conditions.append(products.c.best_total_pence <= query.max_total_pence)
    if tier.name_terms:
        conditions.append(_match_terms(products.c.name_vector, tier.name_terms))
    if tier.excluded_nouns:
        tsquery = " & ".join(f"!{noun}" for noun in sorted(tier.excluded_nouns))
        conditions.append(_match_tsquery(products.c.name_vector, tsquery))
    return conditions


def _load_products(session: Session, condition: ColumnElement[bool]) -> list[Product]:
    return list(session.scalars(select(Product).where(condition)))


def _match_terms(vector: SQLColumnExpression[str], terms: Iterable[Term]) -> ColumnElement[bool]:
    return _match_tsquery(vector, _format_tsquery(terms))


def _match_tsquery(vector: SQLColumnExpression[str], tsquery: str) -> ColumnElement[bool]:
    return vector.bool_op("@@")(func.to_tsquery("english", tsquery))


def _format_tsquery(terms: Iterable[Term]) -> str:
    """Variants hold only letters, digits and decimal points, so none needs escaping."""
    clauses = (
        " | ".join(" & ".join(variant.split()) for variant in term.variants) for term in terms
    )
    return " & ".join(f"({clause})" for clause in sorted(clauses))
