from datetime import timedelta
from uuid import UUID

from celery.schedules import crontab
from sqlalchemy import select

from tuppence.core.clock import get_now
from tuppence.core.live_updates import announce_change
from tuppence.core.outbox import enqueue_job, release_delayed_jobs
from tuppence.core.tags import Tag
from tuppence.runtime import JobHandlers, JobSchedules, Runtime
from tuppence.store_picks.schedule import REFRESH_HOUR, get_week_start
from tuppence.store_picks.service import generate_store_picks
from tuppence.taste.models import TasteProfile

REFRESH_STORE_JOB = "refresh_store"
# Each job releases the next, so sign-in mail and checkouts queue behind only this many.
CONCURRENT_JOB_COUNT = 4
# A job that fails releases none, so each also has a due time of its own.
FALLBACK_DELAY = timedelta(minutes=1)
FALLBACK_INTERVAL = timedelta(milliseconds=300)


def enqueue_store_refreshes(runtime: Runtime) -> None:
    first_due_at = get_now() + FALLBACK_DELAY
    with runtime.open_transaction() as session:
        statement = select(TasteProfile.user_id).where(TasteProfile.is_ready_for_picks)
        for index, user_id in enumerate(session.scalars(statement)):
            due_at = first_due_at + index * FALLBACK_INTERVAL
            enqueue_job(session, REFRESH_STORE_JOB, user_id, due_at=due_at)
        release_delayed_jobs(session, REFRESH_STORE_JOB, CONCURRENT_JOB_COUNT)


def refresh_store(runtime: Runtime, user_id: UUID) -> None:
    with runtime.open_transaction() as session:
        if session.get(TasteProfile, user_id) is not None:
            generate_store_picks(session, user_id, get_week_start(get_now()))
            announce_change(session, user_id, Tag.STORE_PICKS)
        release_delayed_jobs(session, REFRESH_STORE_JOB, job_count=1)


HANDLERS: JobHandlers = {REFRESH_STORE_JOB: refresh_store}
SCHEDULES: JobSchedules = {
    enqueue_store_refreshes: crontab(day_of_week="friday", hour=REFRESH_HOUR, minute=0)
}
