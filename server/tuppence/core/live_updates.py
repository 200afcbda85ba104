"""Tells connected clients which cache tags changed, through Redis pub/sub.

A message names tags and holds no data. Clients refetch when they reconnect, so a lost message
loses nothing.
"""

import json
from collections import defaultdict
from functools import partial
from uuid import UUID

from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy.orm import Session

from tuppence.core.redis_sender import REDIS_TIMEOUT_SECONDS, RedisSender
from tuppence.core.tags import Tag

OPERATORS_AUDIENCE = "operators"


def announce_change(session: Session, user_id: UUID, *tags: Tag) -> None:
    """Invalidate `tags` on the user's devices once `session` has committed."""
    get_announced_changes(session)[str(user_id)].update(tags)


def announce_operator_change(session: Session, *tags: Tag) -> None:
    """Invalidate `tags` in every open console once `session` has committed."""
    get_announced_changes(session)[OPERATORS_AUDIENCE].update(tags)


def get_announced_changes(session: Session) -> defaultdict[str, set[Tag]]:
    tags_by_audience: defaultdict[str, set[Tag]] = session.info.setdefault(
        "announced_changes", defaultdict(set)
    )
    return tags_by_audience


def get_channel_name(namespace: str, audience: str) -> str:
    return f"{namespace}:live:{audience}"


class ChangePublisher:
    def __init__(self, redis_url: str, namespace: str) -> None:
        self._namespace = namespace
        self._redis = Redis.from_url(
            redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), retries=1),
        )
        self._sender = RedisSender()

    def publish_changes(self, tags_by_audience: dict[str, set[Tag]]) -> None:
        if tags_by_audience:
            self._sender.submit_write(partial(self._publish_messages, tags_by_audience))

    def is_reachable(self) -> bool:
        try:
            return bool(self._redis.ping())
        except RedisError:
            return False

    def _publish_messages(self, tags_by_audience: dict[str, set[Tag]]) -> None:
        for audience, tags in tags_by_audience.items():
            message = json.dumps({"type": "changed", "tags": sorted(tags)})
            self._redis.publish(get_channel_name(self._namespace, audience), message)
