from datetime import timedelta

from tuppence.catalog.feed_refresh import REFRESH_FEED_JOB, enqueue_feed_refreshes, refresh_feed
from tuppence.runtime import JobHandlers, JobSchedules

HANDLERS: JobHandlers = {REFRESH_FEED_JOB: refresh_feed}
SCHEDULES: JobSchedules = {enqueue_feed_refreshes: timedelta(minutes=5)}
