import sys
from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.faults import (
    COMPLETED_STATE,
    approve_basket_and_task,
    attempt_due_jobs,
    inject_fault,
    read_state,
)
from tests.support.jobs import run_due_jobs
from tests.support.records import save_record
from tuppence.core.clock import get_now
from tuppence.core.outbox import LEASE_DURATION, MAX_RETRY_DELAY, OutboxJob
from tuppence.jobs import create_worker, run_job, run_scheduled_job


def test_job_completes_after_its_worker_dies(
    runtime, session, adapters, user, client, side_effect, time_machine
):
    approve_basket_and_task(client, session, user)
    inject_fault(*side_effect, sys.exit)
    attempt_due_jobs(runtime, SystemExit)
    assert read_state(client, session, adapters) != COMPLETED_STATE

    time_machine.shift(LEASE_DURATION)
    run_due_jobs(runtime)

    assert read_state(client, session, adapters) == COMPLETED_STATE


def test_two_workers_given_the_same_jobs_charge_and_send_once(
    runtime, session, adapters, user, client
):
    approve_basket_and_task(client, session, user)

    for job_id in list(adapters.job_queue.sent_job_ids):
        run_concurrently([partial(run_job, runtime, job_id)] * 2)
    run_due_jobs(runtime)

    assert read_state(client, session, adapters) == COMPLETED_STATE
    assert adapters.fee_payer.attempt_count == len(adapters.retailer_contact.sent_messages) == 1


def test_job_that_outlasts_its_lease_is_not_run_by_a_second_worker(
    runtime, session, adapters, user, client, side_effect, time_machine
):
    def run_second_worker():
        time_machine.shift(LEASE_DURATION)
        run_due_jobs(runtime)

    approve_basket_and_task(client, session, user)
    inject_fault(*side_effect, run_second_worker)

    run_due_jobs(runtime)

    assert read_state(client, session, adapters) == COMPLETED_STATE
    assert adapters.fee_payer.attempt_count == len(adapters.retailer_contact.sent_messages) == 1


def test_job_that_keeps_killing_its_worker_backs_off(runtime, session):
    job = OutboxJob(name="crash", record_id=uuid4(), due_at=get_now(), attempt_count=20)
    save_record(session, job)

    with pytest.raises(SystemExit):
        run_job(runtime, job.id, {"crash": lambda *_: sys.exit()})

    session.refresh(job)
    assert job.due_at == get_now() + MAX_RETRY_DELAY


def test_scheduled_job_is_skipped_only_while_its_last_run_continues(runtime):
    calls = []

    def start_overlapping_run(runtime):
        calls.append(runtime)
        run_scheduled_job(runtime, start_overlapping_run)

    run_scheduled_job(runtime, start_overlapping_run)
    run_scheduled_job(runtime, start_overlapping_run)

    assert len(calls) == 2


def test_messages_of_a_frequent_scheduled_job_expire(runtime):
    entry = create_worker(runtime).conf.beat_schedule["tuppence.jobs.resend_due_jobs"]

    assert timedelta(seconds=entry["options"]["expires"]) == timedelta(minutes=1)
