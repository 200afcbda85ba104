"""Downloads and imports each retailer's feed on a schedule."""

import asyncio
import logging
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from sqlalchemy import update

from tuppence.catalog.importer import import_feed
from tuppence.catalog.models import FeedImport, Retailer
from tuppence.core.clock import get_now
from tuppence.core.http_client import FetchError, PublicHttpClient
from tuppence.core.locks import try_lock
from tuppence.core.outbox import enqueue_job
from tuppence.runtime import Runtime

logger = logging.getLogger(__name__)

REFRESH_FEED_JOB = "refresh_feed"
# Allows three attempts before the last import's offers become stale.
REFRESH_INTERVAL = timedelta(hours=6)
LOCK_RETRY_DELAY = timedelta(seconds=30)
DOWNLOAD_TIMEOUT_SECONDS = 240
MAX_FEED_BYTES = 4 * 1024**3


def enqueue_feed_refreshes(runtime: Runtime) -> None:
    now = get_now()
    enqueued_at = Retailer.feed_refresh_enqueued_at
    statement = (
        update(Retailer)
        .where(Retailer.feed_url.is_not(None))
        .where(enqueued_at.is_(None) | (enqueued_at <= now - REFRESH_INTERVAL))
        .values(feed_refresh_enqueued_at=now)
        .returning(Retailer.id)
    )
    with runtime.open_transaction() as session:
        for retailer_id in session.scalars(statement).all():
            enqueue_job(session, REFRESH_FEED_JOB, retailer_id)


def refresh_feed(runtime: Runtime, retailer_id: UUID) -> None:
    """Refresh one feed at a time, so that large feeds cannot fill every worker."""
    with try_lock(runtime.engine, REFRESH_FEED_JOB) as is_acquired:
        if is_acquired:
            download_and_import_feed(runtime, retailer_id)
            return
    with runtime.open_transaction() as session:
        enqueue_job(session, REFRESH_FEED_JOB, retailer_id, due_at=get_now() + LOCK_RETRY_DELAY)


def download_and_import_feed(runtime: Runtime, retailer_id: UUID) -> None:
    """A failed download or a refused feed is recorded, and waits for the next refresh."""
    with runtime.open_transaction() as session:
        feed_url = session.get_one(Retailer, retailer_id).feed_url
    if feed_url is None:
        return

    with TemporaryDirectory() as download_directory:
        path = Path(download_directory, "feed")
        try:
            asyncio.run(download_feed(runtime.adapters.http_client, feed_url, path))
        except FetchError as error:
            failure_reason: str | None = f"download failed: {error}"
            with runtime.open_transaction() as session:
                session.add(FeedImport(retailer_id=retailer_id, failure_reason=failure_reason))
        else:
            failure_reason = import_download(runtime, retailer_id, path)

    if failure_reason:
        logger.error("feed of retailer %s was not imported: %s", retailer_id, failure_reason)


def import_download(runtime: Runtime, retailer_id: UUID, path: Path) -> str | None:
    """Return the reason if the feed is refused."""
    with runtime.open_transaction() as session:
        return import_feed(session, session.get_one(Retailer, retailer_id), path).failure_reason


async def download_feed(http_client: PublicHttpClient, url: str, path: Path) -> None:
    async with http_client.open_stream(url, timeout_seconds=DOWNLOAD_TIMEOUT_SECONDS) as response:
        if not response.is_success:
            raise FetchError(f"response status is {response.status_code}")
        with path.open("wb") as stream:
            async for chunk in response.aiter_bytes():
                stream.write(chunk)
                if stream.tell() > MAX_FEED_BYTES:
                    raise FetchError(f"response body exceeds {MAX_FEED_BYTES} bytes")
