"""Imports a publisher's product reviews feed."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from itertools import islice
from pathlib import Path
from typing import Any
from uuid import UUID

from sqlalchemy import Uuid, any_, delete, func, literal, select, tuple_, update
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.orm import Session

from tuppence.catalog.locks import lock_catalog
from tuppence.catalog.models import Product
from tuppence.reviews.feed import FeedReview, RejectedReview, parse_review_feed, read_publisher_name
from tuppence.reviews.matching import ProductMatcher
from tuppence.reviews.models import Review
from tuppence.reviews.praise import update_praise

BATCH_SIZE = 1000
_CONTENT_FIELDS = ("author_name", "written_at", "rating", "title", "content", "pros", "cons")


@dataclass
class ReviewImportReport:
    imported_count: int = 0
    removed_count: int = 0
    errors: list[RejectedReview] = field(default_factory=list)

    def reject_review(self, review: FeedReview, reason: str) -> None:
        self.errors.append(RejectedReview(review.line_number, review.external_id, reason))


def import_reviews(session: Session, path: Path) -> ReviewImportReport:
    """Replace the publisher's reviews with the feed's, and update the products' ratings.

    The format has no deletion record: a publisher withdraws a review by omitting it. A feed with
    no importable review changes nothing. Raises FeedError if the file is unreadable.
    """
    publisher = read_publisher_name(path)
    lock_catalog(session)
    report = ReviewImportReport()
    product_ids_by_review: dict[UUID, UUID] = {}
    reviews = _iterate_valid_reviews(path, report)
    while batch := list(islice(reviews, BATCH_SIZE)):
        rows = _build_rows(session, publisher, batch, report)
        product_ids_by_review |= _upsert_reviews(session, rows)

    if product_ids_by_review:
        removed_product_ids = _delete_withdrawn_reviews(
            session, publisher, set(product_ids_by_review), report.errors
        )
        report.removed_count = len(removed_product_ids)
        _update_ratings(session, {*product_ids_by_review.values(), *removed_product_ids})
    report.errors.sort(key=lambda error: error.line_number)
    return report


def _iterate_valid_reviews(path: Path, report: ReviewImportReport) -> Iterator[FeedReview]:
    external_ids: set[str] = set()
    for review in parse_review_feed(path):
        if isinstance(review, RejectedReview):
            report.errors.append(review)
        elif review.external_id in external_ids:
            report.reject_review(review, "review_id repeats an earlier review's")
        else:
            external_ids.add(review.external_id)
            yield review


def _build_rows(
    session: Session, publisher: str, reviews: Sequence[FeedReview], report: ReviewImportReport
) -> list[dict[str, Any]]:
    matcher = ProductMatcher(session, publisher, reviews)
    rows = []
    for review in reviews:
        product_ids = matcher.find_product_ids(review)
        if not product_ids:
            report.reject_review(review, "no product matches its gtin or sku")
            continue
        report.imported_count += 1
        values = {name: getattr(review, name) for name in ("external_id", *_CONTENT_FIELDS)}
        for product_id in product_ids:
            rows.append({"publisher": publisher, "product_id": product_id, **values})
    return rows


def _upsert_reviews(session: Session, rows: list[dict[str, Any]]) -> dict[UUID, UUID]:
    """Return each saved review's product id, by review id."""
    if not rows:
        return {}
    statement = insert(Review)
    upsert = statement.on_conflict_do_update(
        index_elements=[Review.publisher, Review.external_id, Review.product_id],
        set_={name: statement.excluded[name] for name in _CONTENT_FIELDS},
    ).returning(Review.id, Review.product_id)
    return {row.id: row.product_id for row in session.connection().execute(upsert, rows)}


def _delete_withdrawn_reviews(
    session: Session, publisher: str, saved_ids: set[UUID], errors: Sequence[RejectedReview]
) -> Sequence[UUID]:
    """Return the deleted reviews' product ids. A rejected review keeps its earlier version."""
    rejected_ids = {error.external_id for error in errors}
    rows = session.execute(select(Review.id, Review.external_id).filter_by(publisher=publisher))
    withdrawn_ids = [
        row.id for row in rows if row.id not in saved_ids and row.external_id not in rejected_ids
    ]
    statement = delete(Review).where(Review.id == any_(literal(withdrawn_ids, ARRAY(Uuid))))
    return session.scalars(statement.returning(Review.product_id)).all()


def _update_ratings(session: Session, product_ids: set[UUID]) -> None:
    """Recalculate the rating and praise of every variant in the groups of `product_ids`."""
    group_ids = select(Product.variant_group_id).where(
        Product.id == any_(literal(list(product_ids), ARRAY(Uuid)))
    )
    ratings = (
        select(
            Product.variant_group_id,
            func.coalesce(func.round(func.avg(Review.rating), 2), 0).label("score"),
            func.count(Review.id).label("review_count"),
        )
        .outerjoin(Review)
        .where(Product.variant_group_id.in_(group_ids))
        .group_by(Product.variant_group_id)
        .subquery()
    )
    session.execute(
        update(Product)
        .where(
            Product.variant_group_id == ratings.c.variant_group_id,
            tuple_(Product.review_score, Product.review_count)
            != tuple_(ratings.c.score, ratings.c.review_count),
        )
        .values(review_score=ratings.c.score, review_count=ratings.c.review_count)
    )
    variants = session.scalars(select(Product).where(Product.variant_group_id.in_(group_ids)))
    update_praise(session, variants)
