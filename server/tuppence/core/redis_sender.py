"""Writes to Redis from a background thread, so that an unresponsive Redis delays no request."""

import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor, wait
from time import monotonic

from kombu.exceptions import OperationalError
from redis import RedisError

REDIS_TIMEOUT_SECONDS = 2
CALLER_TIMEOUT_SECONDS = 0.1
# Bounds the backlog during an outage.
MAX_QUEUE_SECONDS = 5

logger = logging.getLogger(__name__)


class RedisSender:
    """Runs writes in order. Use it only for writes that are safe to lose."""

    def __init__(self) -> None:
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="redis-sender")

    def submit_write(self, write: Callable[[], None]) -> None:
        future = self._executor.submit(_run_write, write, monotonic() + MAX_QUEUE_SECONDS)
        if wait([future], CALLER_TIMEOUT_SECONDS).done:
            future.result()


def _run_write(write: Callable[[], None], deadline: float) -> None:
    if monotonic() > deadline:
        return
    try:
        write()
    except (OperationalError, RedisError) as error:
        logger.warning("Redis is unreachable, so a write was dropped: %s", error)
