from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.jobs import run_due_jobs
from tests.support.records import list_records, save_record
from tests.support.taste import create_products, save_taste
from tests.support.users import create_user
from tuppence.core.outbox import list_due_job_ids
from tuppence.jobs import create_worker, run_job
from tuppence.store_picks.jobs import (
    CONCURRENT_JOB_COUNT,
    SCHEDULES,
    enqueue_store_refreshes,
    refresh_store,
)
from tuppence.store_picks.models import StorePick
from tuppence.taste.models import TasteProfile


@pytest.fixture
def profiles(session):
    create_products(session, 1)
    return [
        save_record(session, TasteProfile(user_id=create_user(session).id, styles=["scandi"]))
        for _ in range(CONCURRENT_JOB_COUNT + 2)
    ]


@pytest.mark.parametrize("refresh_time", ["2027-01-08T06:00:00Z", "2027-07-09T05:00:00Z"])
def test_beat_runs_on_friday_at_six_in_gmt_and_bst(runtime, time_machine, refresh_time):
    now = datetime.fromisoformat(refresh_time) - timedelta(hours=30)
    time_machine.move_to(now, tick=False)
    schedule = SCHEDULES[enqueue_store_refreshes]
    schedule.app = create_worker(runtime)

    assert schedule.remaining_estimate(schedule.now()) == timedelta(hours=30)


def test_refresh_generates_picks_only_for_users_with_a_taste(
    client, other_client, session, runtime, user
):
    create_products(session, 1)
    save_taste(client)
    save_taste(other_client, styles=[])

    enqueue_store_refreshes(runtime)
    run_due_jobs(runtime)

    assert [pick.user_id for pick in list_records(session, StorePick)] == [user.id]


def test_refresh_keeps_a_batch_that_a_read_has_generated(client, session, runtime, user):
    create_products(session, 30)
    save_taste(client)
    expected = client.get("/store").json()

    refresh_store(runtime, user.id)

    assert client.get("/store").json() == expected


def test_refresh_ignores_a_deleted_user(session, runtime):
    create_products(session, 1)

    refresh_store(runtime, uuid4())

    assert list_records(session, StorePick) == []


@pytest.mark.usefixtures("profiles")
def test_refresh_keeps_a_fixed_number_of_jobs_in_the_queue(session, runtime):
    enqueue_store_refreshes(runtime)

    run_job(runtime, runtime.adapters.job_queue.sent_job_ids[0])

    assert len(list_due_job_ids(session)) == CONCURRENT_JOB_COUNT


def test_refresh_reaches_every_user_without_waiting_for_a_due_time(session, runtime, profiles):
    enqueue_store_refreshes(runtime)

    run_due_jobs(runtime)

    assert len(list_records(session, StorePick)) == len(profiles)
