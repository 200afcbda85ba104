from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from tests.support.concurrency import run_concurrently
from tests.support.records import list_records
from tuppence.core import outbox
from tuppence.core.clock import get_now
from tuppence.jobs import resend_due_jobs, run_job


def enqueue_example_job(runtime):
    with runtime.open_transaction() as session:
        outbox.enqueue_job(session, "example", uuid4())
    return runtime.adapters.job_queue.sent_job_ids.pop()


def list_resent_job_ids(runtime, delay):
    with time_machine.travel(get_now() + delay):
        resend_due_jobs(runtime)
    return runtime.adapters.job_queue.sent_job_ids


def raise_connection_error(_runtime, _record_id):
    raise ConnectionError


def test_job_is_not_sent_when_its_transaction_fails(runtime):
    def enqueue_then_fail():
        with runtime.open_transaction() as session:
            outbox.enqueue_job(session, "example", uuid4())
            raise ConnectionError

    with pytest.raises(ConnectionError):
        enqueue_then_fail()

    assert list_resent_job_ids(runtime, timedelta(0)) == []


def test_successful_job_is_deleted(runtime, session):
    job_id = enqueue_example_job(runtime)

    run_job(runtime, job_id, {"example": lambda *_: None})

    assert list_records(session, outbox.OutboxJob) == []


def test_two_workers_given_one_job_run_it_once(runtime):
    job_id = enqueue_example_job(runtime)
    calls = []
    handlers = {"example": lambda _runtime, record_id: calls.append(record_id)}

    run_concurrently([lambda: run_job(runtime, job_id, handlers)] * 2)

    assert len(calls) == 1


def test_failed_job_is_resent_after_its_retry_delay(runtime):
    job_id = enqueue_example_job(runtime)
    with pytest.raises(ConnectionError):
        run_job(runtime, job_id, {"example": raise_connection_error})

    assert list_resent_job_ids(runtime, outbox.FIRST_RETRY_DELAY) == [job_id]


def test_job_of_a_dead_worker_is_resent_when_its_lease_ends(runtime):
    job_id = enqueue_example_job(runtime)
    with runtime.open_transaction() as session:
        outbox.lease_job(session, job_id)

    assert list_resent_job_ids(runtime, outbox.LEASE_DURATION / 2) == []
    assert list_resent_job_ids(runtime, outbox.LEASE_DURATION) == [job_id]


@pytest.mark.parametrize(("attempt_count", "seconds"), [(1, 10), (3, 40), (1000, 6 * 3600)])
def test_retry_delay_doubles_up_to_six_hours(attempt_count, seconds):
    assert outbox.calculate_retry_delay(attempt_count) == timedelta(seconds=seconds)
