from collections import Counter
from itertools import groupby
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, func, select, true
from sqlalchemy.orm import Session

from tuppence.catalog.models import Product
from tuppence.core.pagination import PageRequest, RecordPage, fetch_page
from tuppence.reviews.models import Review
from tuppence.reviews.opinions import ReviewText
from tuppence.reviews.schemas import ReviewSummary, StarCount
from tuppence.reviews.summary import EMPTY_SUMMARY, MIN_REVIEW_COUNT, TextSummary, summarize_reviews

# The distribution counts every review; the text summary reads this many of the newest.
MAX_SUMMARIZED_REVIEW_COUNT = 300

_TEXT_COLUMNS = (Review.rating, Review.content, Review.title, Review.pros, Review.cons)
_rounded_rating = func.round(Review.rating)


def list_reviews(
    session: Session, product: Product, page: PageRequest, stars: int | None = None
) -> RecordPage[Review]:
    statement = _select_reviews(product)
    if stars is not None:
        statement = statement.where(_rounded_rating == stars)
    return fetch_page(session, statement, page, time_column=Review.written_at, id_column=Review.id)


def get_review_summary(session: Session, product: Product) -> ReviewSummary:
    distribution = _count_stars(session, product)
    return ReviewSummary(
        distribution=distribution,
        has_enough_reviews=sum(item.review_count for item in distribution) >= MIN_REVIEW_COUNT,
        **vars(summarize_product_reviews(session, product)),
    )


def summarize_product_reviews(session: Session, product: Product) -> TextSummary:
    group_id = product.variant_group_id
    return summarize_variant_groups(session, [group_id])[group_id]


def summarize_variant_groups(session: Session, group_ids: list[UUID]) -> dict[UUID, TextSummary]:
    """Return each group's summary, reading the reviews in one query."""
    product_name = func.concat_ws(" ", Product.brand, Product.title, Product.product_type)
    groups = (
        select(Product.variant_group_id, func.min(product_name).label("product_name"))
        .where(Product.variant_group_id.in_(group_ids))
        .group_by(Product.variant_group_id)
        .subquery()
    )
    reviews = (
        select(Review.id, Review.written_at, *_TEXT_COLUMNS)
        .join(Product)
        .where(Product.variant_group_id == groups.c.variant_group_id)
        .order_by(Review.written_at.desc(), Review.id.desc())
        .limit(MAX_SUMMARIZED_REVIEW_COUNT)
        .lateral()
    )
    rows = session.execute(
        select(groups, reviews)
        .join_from(groups, reviews, true())
        .order_by(groups.c.variant_group_id, reviews.c.written_at.desc(), reviews.c.id.desc())
    )
    return dict.fromkeys(group_ids, EMPTY_SUMMARY) | {
        group_id: _summarize_rows(list(group_rows))
        for group_id, group_rows in groupby(rows, key=lambda row: row.variant_group_id)
    }


def _summarize_rows(rows: list[Row[*tuple[Any, ...]]]) -> TextSummary:
    texts = [
        ReviewText(float(row.rating), row.content, row.title, row.pros, row.cons) for row in rows
    ]
    return summarize_reviews(texts, rows[0].product_name)


def _count_stars(session: Session, product: Product) -> list[StarCount]:
    statement = (
        _select_reviews(product)
        .with_only_columns(_rounded_rating, func.count())
        .group_by(_rounded_rating)
    )
    counts = Counter({int(stars): count for stars, count in session.execute(statement)})
    return [StarCount(stars=stars, review_count=counts[stars]) for stars in range(5, 0, -1)]


def _select_reviews(product: Product) -> Select[Review]:
    variant_ids = select(Product.id).filter_by(variant_group_id=product.variant_group_id)
    return select(Review).where(Review.product_id.in_(variant_ids))
