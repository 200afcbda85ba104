"""Stores each variant group's rating and praise on its products, so that cards read no review."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Row, bindparam, func, select, update
from sqlalchemy.orm import Session

from tuppence.catalog.locks import lock_rows
from tuppence.catalog.models import Product
from tuppence.core.bulk_sql import bind_ids, match_ids
from tuppence.reviews.models import Review
from tuppence.reviews.service import summarize_variant_groups

GROUP_BATCH_SIZE = 200


def update_product_ratings(
    session: Session, product_ids: set[UUID], changed_product_ids: set[UUID]
) -> None:
    """Update the groups of `product_ids` that are stale.

    `changed_product_ids` are those with a new, edited or removed review. Products are locked only
    after every summary is made, because a checkout waits for those locks.
    """
    ratings = _calculate_stale_ratings(session, product_ids, changed_product_ids)
    if not ratings:
        return
    rows = []
    for index in range(0, len(ratings), GROUP_BATCH_SIZE):
        rows += _build_rows(session, ratings[index : index + GROUP_BATCH_SIZE])
    group_ids = [group_id for group_id, _, _ in ratings]
    lock_rows(session, Product, match_ids(Product.variant_group_id, group_ids))
    statement = update(Product).where(Product.variant_group_id == bindparam("group_id"))
    session.connection().execute(statement, rows)


def _calculate_stale_ratings(
    session: Session, product_ids: set[UUID], changed_product_ids: set[UUID]
) -> Sequence[Row[UUID, Decimal, int]]:
    """A group is also stale if a stored count is wrong, as it is after a variant joins."""
    group_ids = select(Product.variant_group_id).where(match_ids(Product.id, product_ids))
    review_count = func.count(Review.id)
    statement = (
        select(
            Product.variant_group_id,
            func.coalesce(func.round(func.avg(Review.rating), 2), 0),
            review_count,
        )
        .outerjoin(Review)
        .where(Product.variant_group_id.in_(group_ids))
        .group_by(Product.variant_group_id)
        .having(
            func.bool_or(Product.id.in_(select(func.unnest(bind_ids(changed_product_ids)))))
            | (func.min(Product.review_count) != review_count)
            | (func.max(Product.review_count) != review_count)
        )
    )
    return session.execute(statement).all()


def _build_rows(
    session: Session, ratings: Sequence[Row[UUID, Decimal, int]]
) -> list[dict[str, object]]:
    summaries = summarize_variant_groups(session, [group_id for group_id, _, _ in ratings])
    rows = []
    for group_id, review_score, review_count in ratings:
        highlight = summaries[group_id].most_praised
        rows.append(
            {
                "group_id": group_id,
                "review_score": review_score,
                "review_count": review_count,
                "praised_aspect": highlight.aspect if highlight else "",
                "praise_count": highlight.review_count if highlight else 0,
            }
        )
    return rows
