"""Sends outbox job ids to the Celery workers."""

import logging
from collections.abc import Sequence
from typing import Protocol
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError
from redis import RedisError

from tuppence.core.clock import UK_TIME_ZONE

RUN_JOB_TASK_NAME = "run_outbox_job"
REDIS_TIMEOUT_SECONDS = 2

logger = logging.getLogger(__name__)


class JobQueue(Protocol):
    def send_jobs(self, job_ids: Sequence[UUID]) -> None: ...


def create_celery_app(redis_url: str, namespace: str) -> Celery:
    celery_app = Celery("tuppence", broker=redis_url, set_as_current=False)
    celery_app.conf.update(
        timezone=UK_TIME_ZONE.key,
        task_ignore_result=True,
        task_publish_retry=False,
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
    def __init__(self, redis_url: str, namespace: str) -> None:
        self._celery_app = create_celery_app(redis_url, namespace)

    def send_jobs(self, job_ids: Sequence[UUID]) -> None:
        try:
            for job_id in job_ids:
                self._celery_app.send_task(RUN_JOB_TASK_NAME, args=[str(job_id)])
        except (OperationalError, RedisError) as error:
            logger.warning("broker is unreachable; beat will re-send the jobs: %s", error)
