"""Commands that inspect and retry failing jobs."""

import click

from tuppence.core import outbox
from tuppence.runtime import Runtime


@click.command("list-failing-jobs")
@click.pass_obj
def list_failing_jobs(runtime: Runtime) -> None:
    """List the unfinished jobs that have had more than one attempt, oldest first."""
    with runtime.open_transaction() as session:
        for job in outbox.list_failing_jobs(session):
            click.echo(
                f"{job.name}({job.record_id}): {job.attempt_count} attempts, "
                f"next at {job.due_at:%Y-%m-%d %H:%M} UTC"
            )


@click.command("retry-failing-jobs")
@click.pass_obj
def retry_failing_jobs(runtime: Runtime) -> None:
    """Retry every failing job now, without waiting for its retry delay."""
    with runtime.open_transaction() as session:
        job_count = outbox.clear_retry_delays(session)
    click.echo(f"Jobs now due: {job_count}")


COMMANDS = [list_failing_jobs, retry_failing_jobs]
