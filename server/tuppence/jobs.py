"""Runs outbox jobs and scheduled jobs in a Celery worker."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from celery import Celery
from celery.schedules import crontab

from tuppence.alerts import jobs as alerts_jobs
from tuppence.auth import jobs as auth_jobs
from tuppence.banking import jobs as banking_jobs
from tuppence.bills import jobs as bills_jobs
from tuppence.catalog import jobs as catalog_jobs
from tuppence.checkouts import jobs as checkouts_jobs
from tuppence.core import outbox
from tuppence.core.job_queue import RUN_JOB_TASK_NAME, create_celery_app
from tuppence.core.locks import try_lock
from tuppence.deals import jobs as deals_jobs
from tuppence.fees import jobs as fees_jobs
from tuppence.notifications import jobs as notifications_jobs
from tuppence.price_watches import jobs as price_watches_jobs
from tuppence.privacy import jobs as privacy_jobs
from tuppence.runtime import JobHandlers, JobSchedules, Runtime
from tuppence.store_picks import jobs as store_picks_jobs
from tuppence.tasks import jobs as tasks_jobs
from tuppence.uploads import jobs as uploads_jobs

SCHEDULED_JOB_TASK_NAME = "run_scheduled_job"
MIN_MESSAGE_LIFETIME = timedelta(minutes=1)

logger = logging.getLogger(__name__)


def resend_due_jobs(runtime: Runtime) -> None:
    """Send the jobs that are delayed, failed, lost by the broker or left by a dead worker."""
    with runtime.open_transaction() as session:
        job_ids = outbox.list_due_job_ids(session)
    runtime.adapters.job_queue.send_jobs(job_ids)


HANDLERS: JobHandlers = {
    **auth_jobs.HANDLERS,
    **catalog_jobs.HANDLERS,
    **fees_jobs.HANDLERS,
    **checkouts_jobs.HANDLERS,
    **price_watches_jobs.HANDLERS,
    **store_picks_jobs.HANDLERS,
    **notifications_jobs.HANDLERS,
    **bills_jobs.HANDLERS,
    **tasks_jobs.HANDLERS,
    **banking_jobs.HANDLERS,
    **alerts_jobs.HANDLERS,
    **privacy_jobs.HANDLERS,
}

SCHEDULES: JobSchedules = {
    resend_due_jobs: timedelta(seconds=10),
    **auth_jobs.SCHEDULES,
    **catalog_jobs.SCHEDULES,
    **fees_jobs.SCHEDULES,
    **checkouts_jobs.SCHEDULES,
    **price_watches_jobs.SCHEDULES,
    **store_picks_jobs.SCHEDULES,
    **notifications_jobs.SCHEDULES,
    **uploads_jobs.SCHEDULES,
    **deals_jobs.SCHEDULES,
    **bills_jobs.SCHEDULES,
    **tasks_jobs.SCHEDULES,
    **banking_jobs.SCHEDULES,
}


def run_job(runtime: Runtime, job_id: UUID, handlers: JobHandlers = HANDLERS) -> None:
    """Run the job unless it is finished or running. A handler's exception schedules a retry."""
    with runtime.open_transaction() as session:
        job = outbox.lease_job(session, job_id)
    if job is None:
        return

    # A job that outlasts its lease is sent again while its first worker still holds the lock.
    with try_lock(runtime.engine, f"job {job_id}") as is_acquired:
        if is_acquired:
            _run_attempt(runtime, job, handlers)


def _run_attempt(runtime: Runtime, job: outbox.OutboxJob, handlers: JobHandlers) -> None:
    try:
        handlers[job.name](runtime, job.record_id)
    except Exception:
        logger.warning(
            "job %s(%s) failed on attempt %d", job.name, job.record_id, job.attempt_count
        )
        with runtime.open_transaction() as session:
            outbox.schedule_retry(session, job)
        raise

    with runtime.open_transaction() as session:
        outbox.delete_job(session, job)


def run_scheduled_job(runtime: Runtime, job: Callable[[Runtime], None]) -> None:
    """Skip `job` while its last run continues, so that one slow job cannot fill every worker."""
    with try_lock(runtime.engine, _get_job_name(job)) as is_acquired:
        if is_acquired:
            job(runtime)


def create_worker(runtime: Runtime) -> Celery:
    celery_app = create_celery_app(runtime.settings.redis_url, runtime.settings.redis_namespace)
    scheduled_jobs = {_get_job_name(job): job for job in SCHEDULES}

    @celery_app.task(name=RUN_JOB_TASK_NAME, shared=False)
    def run_outbox_task(job_id: str) -> None:
        with _log_failure(job_id):
            run_job(runtime, UUID(job_id))

    @celery_app.task(name=SCHEDULED_JOB_TASK_NAME, shared=False)
    def run_scheduled_task(name: str) -> None:
        with _log_failure(name):
            run_scheduled_job(runtime, scheduled_jobs[name])

    celery_app.conf.beat_schedule = {
        name: {
            "task": SCHEDULED_JOB_TASK_NAME,
            "args": [name],
            "schedule": SCHEDULES[job],
            "options": {"expires": _calculate_expiry_seconds(SCHEDULES[job])},
        }
        for name, job in scheduled_jobs.items()
    }
    return celery_app


def _get_job_name(job: Callable[[Runtime], None]) -> str:
    return f"{job.__module__}.{job.__name__}"


def _calculate_expiry_seconds(schedule: crontab | timedelta) -> float | None:
    """After an outage, workers discard the backlog of a frequent job and run the others late."""
    if isinstance(schedule, timedelta):
        return max(schedule, MIN_MESSAGE_LIFETIME).total_seconds()
    return None


@contextmanager
def _log_failure(job_label: str) -> Iterator[None]:
    """Keep the exception from Celery, which would log its unredacted message."""
    try:
        yield
    except Exception:
        logger.exception("job %s raised an exception", job_label)
