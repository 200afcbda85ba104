from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy.orm import Session

from dev.retailers.definitions import RETAILERS, DemoRetailer
from dev.retailers.feed import render_product_feed
from dev.retailers.reviews import render_review_feed
from dev.seed.price_history import backfill_price_history
from tuppence.catalog.importer import import_feed
from tuppence.catalog.models import Retailer
from tuppence.catalog.retailers import create_retailer
from tuppence.catalog.search_index import refresh_search_index
from tuppence.core.clock import get_now
from tuppence.reviews.importer import import_reviews


def seed_catalog(session: Session) -> None:
    """Create the demo retailers and load their feeds through the production importers."""
    with TemporaryDirectory() as directory:
        for definition in RETAILERS:
            seed_retailer(session, definition, Path(directory))
        _seed_reviews(session, Path(directory))
    backfill_price_history(session)
    refresh_search_index(session)


def seed_retailer(session: Session, definition: DemoRetailer, feed_directory: Path) -> None:
    feed_path = feed_directory / f"{definition.slug}.xml"
    feed_path.write_text(render_product_feed(definition), encoding="utf-8")
    retailer = _create_retailer(session, definition)
    # This import counts as the first scheduled refresh.
    retailer.feed_refresh_enqueued_at = get_now()
    report = import_feed(session, retailer, feed_path)
    if reason := report.failure_reason or report.first_rejections:
        raise ValueError(f"feed of {definition.slug} did not import in full: {reason}")


def _seed_reviews(session: Session, feed_directory: Path) -> None:
    feed_path = feed_directory / "reviews.xml"
    feed_path.write_text(render_review_feed(), encoding="utf-8")
    import_reviews(session, feed_path)


def _create_retailer(session: Session, definition: DemoRetailer) -> Retailer:
    return create_retailer(
        session,
        slug=definition.slug,
        name=definition.name,
        website_url=definition.website_url,
        delivery_pence=definition.delivery_pence,
        free_delivery_threshold_pence=definition.free_delivery_threshold_pence,
        delivery_working_days=definition.delivery_working_days,
        checkout_route=definition.checkout_route,
        feed_url=definition.feed_url,
    )
