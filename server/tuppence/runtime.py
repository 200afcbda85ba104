"""What one process shares between its requests or jobs."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from celery.schedules import crontab
from sqlalchemy.orm import Session

from tuppence.adapters import Adapters
from tuppence.core.database import create_database_engine
from tuppence.core.live_updates import ChangePublisher, get_announced_changes
from tuppence.core.outbox import get_enqueued_job_ids
from tuppence.settings import Settings


class Runtime:
    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.engine = create_database_engine(settings.database_url)
        self.change_publisher = ChangePublisher(settings.redis_url, settings.redis_namespace)

    @contextmanager
    def open_transaction(self) -> Iterator[Session]:
        """Commit when the block ends, then send its jobs and live updates."""
        with Session(self.engine, expire_on_commit=False) as session, session.begin():
            yield session
        self.adapters.job_queue.send_jobs(get_enqueued_job_ids(session))
        self.change_publisher.publish_changes(get_announced_changes(session))


# A feature's `jobs` module declares these two tables.
JobHandlers = dict[str, Callable[[Runtime, UUID], None]]
JobSchedules = dict[Callable[[Runtime], None], crontab | timedelta]
