from datetime import timedelta
from uuid import uuid4

import pytest
from click.testing import CliRunner

from tests.support.records import save_record
from tuppence.cli import cli
from tuppence.core.clock import get_now
from tuppence.core.outbox import OutboxJob, list_due_job_ids


def create_job(session, *, due_in_minutes, attempt_count=0):
    due_at = get_now() + timedelta(minutes=due_in_minutes)
    job = OutboxJob(name="example", record_id=uuid4(), due_at=due_at, attempt_count=attempt_count)
    return save_record(session, job)


@pytest.mark.parametrize(("due_in_minutes", "expected_status"), [(-4, 200), (-6, 503)])
def test_job_health_fails_when_a_job_is_five_minutes_overdue(
    session, anonymous_client, due_in_minutes, expected_status
):
    create_job(session, due_in_minutes=due_in_minutes)

    assert anonymous_client.get("/health/jobs").status_code == expected_status


def test_list_failing_jobs_omits_a_delayed_job(runtime, session):
    failing_job = create_job(session, due_in_minutes=60, attempt_count=9)
    create_job(session, due_in_minutes=60)

    [line] = CliRunner().invoke(cli, "list-failing-jobs", obj=runtime).output.splitlines()

    assert line.startswith(f"example({failing_job.record_id}): 9 attempts")


def test_retry_failing_jobs_leaves_a_delayed_job_waiting(runtime, session):
    failing_job = create_job(session, due_in_minutes=60, attempt_count=9)
    create_job(session, due_in_minutes=60)

    CliRunner().invoke(cli, "retry-failing-jobs", obj=runtime)

    assert list_due_job_ids(session) == [failing_job.id]
