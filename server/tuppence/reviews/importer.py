"""Imports a publisher's product reviews feed."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from itertools import islice
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlalchemy import JSON, delete, func, literal, literal_column, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tuppence.catalog.locks import lock_catalog
from tuppence.core.bulk_sql import match_ids
from tuppence.reviews.feed import FeedReview, RejectedReview, parse_review_feed, read_publisher_name
from tuppence.reviews.matching import ProductMatcher
from tuppence.reviews.models import Review
from tuppence.reviews.product_ratings import update_product_ratings

BATCH_SIZE = 1000
_CONTENT_FIELDS = ("author_name", "written_at", "rating", "title", "content", "pros", "cons")

# A review's `external_id` and `product_id`.
_ReviewKey = tuple[str, UUID]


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
    saved_keys: set[_ReviewKey] = set()
    changed_product_ids: set[UUID] = set()
    reviews = _iterate_valid_reviews(path, report)
    while batch := list(islice(reviews, BATCH_SIZE)):
        rows = _build_rows(session, publisher, batch, report)
        saved_keys.update((row["external_id"], row["product_id"]) for row in rows)
        changed_product_ids |= _upsert_reviews(session, rows)

    if saved_keys:
        removed_product_ids = _delete_withdrawn_reviews(
            session, publisher, saved_keys, report.errors
        )
        report.removed_count = len(removed_product_ids)
        changed_product_ids.update(removed_product_ids)
        product_ids = changed_product_ids | {product_id for _, product_id in saved_keys}
        update_product_ratings(session, product_ids, changed_product_ids)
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
            rows.append({"id": uuid4(), "publisher": publisher, "product_id": product_id, **values})
    return rows


def _upsert_reviews(session: Session, rows: list[dict[str, Any]]) -> set[UUID]:
    """Return the product ids of the reviews that are new or edited."""
    if not rows:
        return set()
    # One JSON parameter costs far less to send than a parameter for each value.
    records = func.json_populate_recordset(
        literal_column("NULL::reviews"), literal(to_json(rows).decode()).cast(JSON)
    ).table_valued(*rows[0])
    statement = insert(Review).from_select(list(rows[0]), select(records))
    values = {name: statement.excluded[name] for name in _CONTENT_FIELDS}
    upsert = statement.on_conflict_do_update(
        index_elements=[Review.publisher, Review.external_id, Review.product_id],
        set_=values,
        where=tuple_(*(getattr(Review, name) for name in values)) != tuple_(*values.values()),
    ).returning(Review.product_id)
    return set(session.scalars(upsert))


def _delete_withdrawn_reviews(
    session: Session, publisher: str, saved_keys: set[_ReviewKey], errors: Sequence[RejectedReview]
) -> Sequence[UUID]:
    """Return the deleted reviews' product ids. A rejected review keeps its earlier version."""
    rejected_ids = {error.external_id for error in errors}
    columns = select(Review.id, Review.external_id, Review.product_id)
    withdrawn_ids = [
        review_id
        for review_id, external_id, product_id in session.execute(
            columns.filter_by(publisher=publisher)
        )
        if (external_id, product_id) not in saved_keys and external_id not in rejected_ids
    ]
    statement = delete(Review).where(match_ids(Review.id, withdrawn_ids))
    return session.scalars(statement.returning(Review.product_id)).all()
