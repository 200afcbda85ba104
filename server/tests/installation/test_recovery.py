"""Real faults under two API processes, two workers and beat. Each test waits for real retries."""

import time
from contextlib import contextmanager

import httpx2
import pytest

from tests.support.faults import approve_basket_and_task, drop_database_connections
from tests.support.fees import create_payment_method
from tests.support.polling import wait_until
from tests.support.records import list_records
from tests.support.users import create_user
from tuppence.checkouts.models import Checkout
from tuppence.core.outbox import OutboxJob
from tuppence.fees.models import FeeCharge
from tuppence.tasks.models import TaskEmail
from tuppence.users.sessions import create_session_token

USER_COUNT = 6
# Longer than beat's interval, so that beat and the workers meet the outage too.
OUTAGE_SECONDS = 25


@pytest.fixture(scope="module", autouse=True)
def workers(deployment):
    deployment.start_beat()
    workers = [deployment.start_worker() for _ in range(2)]
    wait_until(lambda: "poll_replies" in deployment.read_log())
    return workers


@pytest.fixture(scope="module")
def api_urls(deployment):
    return [deployment.start_api() for _ in range(2)]


@pytest.fixture(autouse=True)
def _clear_requests(mail_server, fee_gateway):
    mail_server.messages.clear()
    fee_gateway.amounts_by_key.clear()


@pytest.fixture
def approve_work(api_urls, session):
    """A function that has each user approve a basket and a task, through alternate APIs."""
    responses = []

    def approve_work():
        for index in range(USER_COUNT):
            user = create_user(session)
            headers = {"Authorization": f"Bearer {create_session_token(session, user)}"}
            create_payment_method(session, user)
            client = httpx2.Client(base_url=api_urls[index % 2], headers=headers, trust_env=False)
            client.event_hooks["response"].append(responses.append)
            approve_basket_and_task(client, session, user)
        print(f"Slowest response: {max(response.elapsed for response in responses)}")

    return approve_work


@pytest.fixture
def assert_recovery(session, mail_server, fee_gateway):
    def assert_recovery():
        start_time = time.monotonic()
        wait_until(lambda: not list_records(session, OutboxJob))
        print(f"Recovery: {time.monotonic() - start_time:.0f} s")
        charges = list_records(session, FeeCharge, status="paid")
        letters = list_records(session, TaskEmail, status="sent")
        checkouts = list_records(session, Checkout, status="ready")
        assert len(charges) == len(letters) == len(checkouts) == USER_COUNT
        assert fee_gateway.amounts_by_key == {str(charge.id): 500 for charge in charges}
        assert {letter.message_id for letter in letters} == {
            message["Message-ID"].strip()
            for message in mail_server.messages
            if "X-Tuppence-Letter" in message
        }

    return assert_recovery


def replace_workers(deployment, workers, options=""):
    for worker in workers:
        deployment.kill_process(worker)
    workers[:] = [deployment.start_worker(options) for _ in workers]


@contextmanager
def cause_outage(stop_service, restore_service):
    stop_service()
    try:
        yield
        time.sleep(OUTAGE_SECONDS)
    finally:
        restore_service()


@pytest.mark.parametrize("service_name", ["mail_server", "fee_gateway"])
def test_recovery_from_workers_killed_during_a_call(
    request, deployment, workers, approve_work, assert_recovery, service_name
):
    service = request.getfixturevalue(service_name)
    service.can_respond.clear()
    approve_work()
    wait_until(service.has_request)

    replace_workers(deployment, workers)
    service.can_respond.set()

    assert_recovery()


def test_recovery_from_jobs_that_exceed_the_time_limit(
    deployment, workers, mail_server, approve_work, assert_recovery
):
    # The configured limit takes precedence over `--time-limit`, so this overrides the setting.
    replace_workers(deployment, workers, "-- task.time_limit=5")
    mail_server.can_respond.clear()
    approve_work()

    wait_until(lambda: "Hard time limit" in deployment.read_log())
    mail_server.can_respond.set()

    assert_recovery()
    replace_workers(deployment, workers)


@pytest.mark.parametrize("service_name", ["redis_server", "mail_server", "fee_gateway"])
def test_recovery_from_an_outage(request, approve_work, assert_recovery, service_name):
    service = request.getfixturevalue(service_name)

    with cause_outage(service.stop, service.start):
        approve_work()

    assert_recovery()


def test_recovery_from_unresponsive_redis(redis_server, approve_work, assert_recovery):
    with cause_outage(redis_server.suspend, redis_server.resume):
        approve_work()

    assert_recovery()


def test_recovery_from_flushed_redis(redis_server, mail_server, approve_work, assert_recovery):
    # Stalled letters occupy every worker, so the remaining jobs wait in Redis.
    mail_server.can_respond.clear()
    approve_work()

    redis_server.client.flushall()
    mail_server.can_respond.set()

    assert_recovery()


def test_recovery_from_dropped_database_connections(
    settings, session, mail_server, approve_work, assert_recovery
):
    mail_server.can_respond.clear()
    approve_work()
    wait_until(mail_server.has_request)

    session.close()
    drop_database_connections(settings.database_url)
    mail_server.can_respond.set()

    assert_recovery()
