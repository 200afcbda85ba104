from datetime import timedelta
from uuid import UUID

from celery.schedules import crontab

from tuppence.catalog.feed_refresh import REFRESH_FEED_JOB, enqueue_feed_refreshes, refresh_feed
from tuppence.catalog.offers import refresh_product_summaries
from tuppence.catalog.price_refetch import REFRESH_SUMMARY_JOB
from tuppence.catalog.search_index import refresh_search_index
from tuppence.runtime import JobHandlers, JobSchedules, Runtime


def refresh_product_summary(runtime: Runtime, product_id: UUID) -> None:
    with runtime.open_transaction() as session:
        refresh_product_summaries(session, [product_id])


def rebuild_search_statistics(runtime: Runtime) -> None:
    with runtime.open_transaction() as session:
        refresh_search_index(session)


HANDLERS: JobHandlers = {
    REFRESH_FEED_JOB: refresh_feed,
    REFRESH_SUMMARY_JOB: refresh_product_summary,
}
SCHEDULES: JobSchedules = {
    enqueue_feed_refreshes: timedelta(minutes=5),
    rebuild_search_statistics: crontab(hour=4, minute=7),
}
