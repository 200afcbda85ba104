"""Sends outbox job ids to the Celery workers."""

from collections.abc import Sequence
from functools import partial
from typing import Protocol
from uuid import UUID

from celery import Celery

from tuppence.core.clock import UK_TIME_ZONE
from tuppence.core.redis_sender import REDIS_TIMEOUT_SECONDS, RedisSender

RUN_JOB_TASK_NAME = "run_outbox_job"
# A job that hangs for this long has its process killed, and is retried.
JOB_TIMEOUT_SECONDS = 3600


class JobQueue(Protocol):
    def send_jobs(self, job_ids: Sequence[UUID]) -> None: ...


def create_celery_app(redis_url: str, namespace: str) -> Celery:
    celery_app = Celery("tuppence", broker=redis_url, set_as_current=False)
    celery_app.conf.update(
        timezone=UK_TIME_ZONE.key,
        task_ignore_result=True,
        task_publish_retry=False,
        task_time_limit=JOB_TIMEOUT_SECONDS,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        worker_prefetch_multiplier=1,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": f"{namespace}:",
            "max_retries": 0,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
    )
    return celery_app


class CeleryJobQueue:
    """A job that does not reach the broker stays in the outbox, and beat sends it again."""

    def __init__(self, redis_url: str, namespace: str) -> None:
        self._celery_app = create_celery_app(redis_url, namespace)
        self._sender = RedisSender()

    def send_jobs(self, job_ids: Sequence[UUID]) -> None:
        if job_ids:
            self._sender.submit_write(partial(self._send_tasks, job_ids))

    def _send_tasks(self, job_ids: Sequence[UUID]) -> None:
        for job_id in job_ids:
            self._celery_app.send_task(RUN_JOB_TASK_NAME, args=[str(job_id)])
