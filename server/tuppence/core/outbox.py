"""The transactional outbox: every side effect is a row first.

A job is written in the caller's transaction, sent to the queue after the commit, leased while it
runs and deleted on success. It holds only a record's id, so it never holds a secret. A job can
run more than once, so its handler must be idempotent.
"""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select, update
from sqlalchemy.orm import Mapped, Session, mapped_column

from tuppence.core.clock import get_now
from tuppence.core.database import Base, CreatedAt, PrimaryKey

LEASE_DURATION = timedelta(minutes=1)
FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(hours=6)
MAX_RETRY_DOUBLINGS = 12
DUE_BATCH_SIZE = 500


class OutboxJob(Base):
    __tablename__ = "outbox_jobs"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    record_id: Mapped[UUID]
    # The earliest time the job may run. A lease and a retry delay both move it forward.
    due_at: Mapped[datetime] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]


def enqueue_job(
    session: Session, name: str, record_id: UUID, *, due_at: datetime | None = None
) -> None:
    """Run the handler for `name` on `record_id` after the commit, or at `due_at`."""
    job = OutboxJob(id=uuid4(), name=name, record_id=record_id, due_at=due_at or get_now())
    session.add(job)
    if due_at is None:
        get_enqueued_job_ids(session).append(job.id)


def release_delayed_jobs(session: Session, name: str, job_count: int) -> None:
    """Run the next `job_count` delayed jobs for `name` after the commit. Retries keep waiting."""
    now = get_now()
    jobs = session.scalars(
        select(OutboxJob)
        .where(OutboxJob.name == name, OutboxJob.due_at > now, OutboxJob.attempt_count == 0)
        .order_by(OutboxJob.due_at)
        .limit(job_count)
        .with_for_update(skip_locked=True)
    )
    for job in jobs:
        job.due_at = now
        get_enqueued_job_ids(session).append(job.id)


def get_enqueued_job_ids(session: Session) -> list[UUID]:
    """Return the ids of the jobs to send once `session` has committed."""
    job_ids: list[UUID] = session.info.setdefault("enqueued_job_ids", [])
    return job_ids


def list_due_job_ids(session: Session) -> list[UUID]:
    statement = select(OutboxJob.id).where(OutboxJob.due_at <= get_now())
    return list(session.scalars(statement.order_by(OutboxJob.due_at).limit(DUE_BATCH_SIZE)))


def lease_job(session: Session, job_id: UUID) -> OutboxJob | None:
    """Return the job, or None if it has finished, is leased or is not yet due."""
    now = get_now()
    job = session.scalar(
        update(OutboxJob)
        .where(OutboxJob.id == job_id, OutboxJob.due_at <= now)
        .values(attempt_count=OutboxJob.attempt_count + 1)
        .returning(OutboxJob)
    )
    if job is not None:
        # A job that kills its worker schedules no retry, so the lease backs off as well.
        job.due_at = now + max(LEASE_DURATION, calculate_retry_delay(job.attempt_count))
    return job


def calculate_retry_delay(attempt_count: int) -> timedelta:
    multiplier: int = 2 ** min(attempt_count - 1, MAX_RETRY_DOUBLINGS)
    return min(FIRST_RETRY_DELAY * multiplier, MAX_RETRY_DELAY)


def schedule_retry(session: Session, job: OutboxJob) -> None:
    due_at = get_now() + calculate_retry_delay(job.attempt_count)
    session.execute(update(OutboxJob).where(OutboxJob.id == job.id).values(due_at=due_at))


def delete_job(session: Session, job: OutboxJob) -> None:
    session.execute(delete(OutboxJob).where(OutboxJob.id == job.id))


def has_overdue_job(session: Session, max_delay: timedelta) -> bool:
    return bool(session.scalar(select(exists().where(OutboxJob.due_at < get_now() - max_delay))))


def list_failing_jobs(session: Session) -> list[OutboxJob]:
    statement = select(OutboxJob).where(OutboxJob.attempt_count > 1)
    return list(session.scalars(statement.order_by(OutboxJob.created_at)))


def clear_retry_delays(session: Session) -> int:
    """Make every failing job due, and return their count."""
    statement = update(OutboxJob).where(OutboxJob.attempt_count > 1).values(due_at=get_now())
    return len(session.scalars(statement.returning(OutboxJob.id)).all())
