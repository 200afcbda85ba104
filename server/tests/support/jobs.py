from tuppence.core.outbox import list_due_job_ids
from tuppence.jobs import run_job


def run_due_jobs(runtime):
    """Act as the worker until no job is due. A handler's exception propagates."""
    while True:
        with runtime.open_transaction() as session:
            job_ids = list_due_job_ids(session)
        if not job_ids:
            return
        for job_id in job_ids:
            run_job(runtime, job_id)
