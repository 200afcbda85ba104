import shutil
from dataclasses import replace
from threading import Event

import pytest

from tests.support.faults import COMPLETED_STATE, approve_basket_and_task, read_state
from tests.support.live import open_live_socket
from tests.support.records import list_records
from tests.support.redis_server import RedisServer
from tuppence.core.job_queue import CeleryJobQueue
from tuppence.core.outbox import OutboxJob
from tuppence.core.redis_sender import RedisSender
from tuppence.jobs import create_worker, resend_due_jobs

pytestmark = pytest.mark.skipif(not shutil.which("redis-server"), reason="needs redis-server")


@pytest.fixture
def redis_server():
    server = RedisServer()
    server.start()
    yield server
    server.stop()


@pytest.fixture
def settings(settings, redis_server):
    return settings.model_copy(update={"redis_url": redis_server.url})


@pytest.fixture
def adapters(adapters, settings):
    return replace(adapters, job_queue=CeleryJobQueue(settings.redis_url, settings.redis_namespace))


def run_beat_and_worker(runtime, session):
    """Re-send the due jobs, then run the broker's messages until the outbox is empty."""
    resend_due_jobs(runtime)
    worker = create_worker(runtime)
    with worker.connection() as connection, connection.SimpleQueue("celery", no_ack=True) as queue:
        while list_records(session, OutboxJob):
            message = queue.get(timeout=10)
            arguments, *_ = message.payload
            worker.tasks[message.headers["task"]](*arguments)


def test_jobs_complete_after_redis_is_flushed(
    runtime, session, adapters, user, client, redis_server
):
    approve_basket_and_task(client, session, user)

    redis_server.client.flushall()
    run_beat_and_worker(runtime, session)

    assert read_state(client, session, adapters) == COMPLETED_STATE


def test_work_approved_while_redis_is_down_completes_afterward(
    runtime, session, adapters, user, client, redis_server
):
    redis_server.stop()
    approve_basket_and_task(client, session, user)

    redis_server.start()
    run_beat_and_worker(runtime, session)

    assert read_state(client, session, adapters) == COMPLETED_STATE


def test_socket_asks_for_a_reconnection_when_redis_stops(client, redis_server):
    with open_live_socket(client) as websocket:
        redis_server.stop()

        assert websocket.receive()["code"] == 1013


def test_caller_does_not_wait_for_a_blocked_write():
    unblocked, finished = Event(), Event()

    def write():
        unblocked.wait(timeout=10)
        finished.set()

    RedisSender().submit_write(write)

    assert not finished.is_set()
    unblocked.set()
    assert finished.wait(timeout=10)
