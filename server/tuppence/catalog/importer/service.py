"""Runs an import as one all-or-nothing step, and records its outcome."""

from collections.abc import Callable, Iterable, Iterator
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuppence.catalog.feeds import FeedError, FeedRow, FeedRowError, parse_feed
from tuppence.catalog.importer import staging, upserts
from tuppence.catalog.importer.matching import match_products
from tuppence.catalog.locks import lock_catalog
from tuppence.catalog.models import FeedImport, Retailer
from tuppence.catalog.search_index import lock_search_statistics, update_search_index

PROGRESS_INTERVAL_ROW_COUNT = 10_000
MAX_LEADING_REJECTED_COUNT = 1000
MAX_RECORDED_REJECTION_COUNT = 20
MIN_RETAINED_PERCENT = 60


class RowCounter:
    """Counts a feed's rows as they stream past, and reports them to the caller's callbacks."""

    def __init__(
        self,
        on_progress: Callable[[int], object] | None,
        on_rejected_row: Callable[[FeedRowError], object] | None,
    ) -> None:
        self._on_progress = on_progress
        self._on_rejected_row = on_rejected_row
        self.row_count = 0
        self.rejected_count = 0
        self.first_rejections: list[str] = []

    @property
    def valid_count(self) -> int:
        return self.row_count - self.rejected_count

    def filter_valid_rows(self, rows: Iterable[FeedRow | FeedRowError]) -> Iterator[FeedRow]:
        for row in rows:
            self.row_count += 1
            if isinstance(row, FeedRow):
                yield row
            else:
                self.reject_row(row)
            if self._on_progress and self.row_count % PROGRESS_INTERVAL_ROW_COUNT == 0:
                self._on_progress(self.row_count)
            # A feed in another currency is refused without reading the rest of it.
            if self.row_count == self.rejected_count == MAX_LEADING_REJECTED_COUNT:
                return

    def reject_row(self, error: FeedRowError) -> None:
        self.rejected_count += 1
        if len(self.first_rejections) < MAX_RECORDED_REJECTION_COUNT:
            self.first_rejections.append(str(error))
        if self._on_rejected_row:
            self._on_rejected_row(error)


def import_feed(
    session: Session,
    retailer: Retailer,
    path: Path | str,
    *,
    allow_shrink: bool = False,
    on_progress: Callable[[int], object] | None = None,
    on_rejected_row: Callable[[FeedRowError], object] | None = None,
) -> FeedImport:
    """Make `retailer`'s offers match its feed.

    A refused feed changes nothing. Its report, which has a `failure_reason`, is returned rather
    than raised so that the caller's transaction stores it.
    """
    counter = RowCounter(on_progress, on_rejected_row)
    try:
        with session.begin_nested():
            # Before staging, which prices rows by delivery terms that must not change meanwhile.
            lock_catalog(session)
            staging.stage_rows(session, retailer, counter.filter_valid_rows(parse_feed(path)))
            for duplicate in staging.remove_duplicate_rows(session):
                counter.reject_row(duplicate)
            check_valid_count(counter)
            if not allow_shrink:
                check_shrinkage(session, retailer, counter.valid_count)
            report = apply_staged_rows(session, retailer, counter.valid_count)
            staging.drop_tables(session)
    except FeedError as error:
        report = FeedImport(retailer_id=retailer.id, failure_reason=str(error))
    report.rejected_count = counter.rejected_count
    report.first_rejections = counter.first_rejections
    session.add(report)
    session.flush()
    return report


def check_valid_count(counter: RowCounter) -> None:
    if counter.row_count == 0:
        raise FeedError("feed has no items")
    if counter.valid_count == 0:
        raise FeedError(
            f"all {counter.row_count} rows read were rejected; {counter.first_rejections[0]}"
        )


def check_shrinkage(session: Session, retailer: Retailer, valid_count: int) -> None:
    """A file that is truncated between two rows is well-formed, so only its size reveals it."""
    previous_count = session.scalar(
        select(FeedImport.imported_count)
        .where(FeedImport.retailer_id == retailer.id, FeedImport.failure_reason.is_(None))
        .order_by(FeedImport.created_at.desc())
        .limit(1)
    )
    if previous_count and valid_count * 100 < previous_count * MIN_RETAINED_PERCENT:
        raise FeedError(
            f"feed may be truncated: it has {valid_count} valid rows, under"
            f" {MIN_RETAINED_PERCENT}% of the last import's {previous_count};"
            " pass --allow-shrink if that is correct"
        )


def apply_staged_rows(session: Session, retailer: Retailer, row_count: int) -> FeedImport:
    staging.stage_variant_labels(session)
    lock_search_statistics(session)
    match_products(session, retailer.id, row_count)
    counts = upserts.write_catalog(session, retailer.id)
    update_search_index(session, "feed_written_products")
    return FeedImport(
        retailer_id=retailer.id,
        imported_count=row_count,
        new_product_count=counts.new_product_count,
        delisted_count=counts.delisted_count,
    )
