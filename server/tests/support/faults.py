"""Approved work that a fault interrupts, and the state in which it must end."""

from contextlib import suppress

import psycopg

from tests.support.basket import add_new_offer
from tests.support.checkouts import approve_basket, list_checkouts
from tests.support.records import list_records
from tests.support.tasks import create_task
from tuppence.core.outbox import OutboxJob, list_due_job_ids
from tuppence.fees.models import FeeCharge
from tuppence.jobs import run_job
from tuppence.tasks.models import TaskEmail

COMPLETED_STATE = {
    "gateway_amounts_pence": [500],
    "fee_statuses": ["paid"],
    "checkout_statuses": ["ready"],
    "letter_statuses": ["sent"],
    "message_id_count": 1,
    "remaining_job_names": [],
}


def approve_basket_and_task(client, session, user):
    """Enqueue a £5 fee, a checkout and a letter."""
    add_new_offer(client, session, price_pence=10_000)
    approve_basket(client).raise_for_status()
    task = create_task(session, user)
    body = {"termsVersion": task.terms_version}
    client.post(f"/tasks/{task.id}/approve", json=body).raise_for_status()


def read_state(client, session, adapters):
    messages = adapters.retailer_contact.sent_messages
    return {
        "gateway_amounts_pence": list(adapters.fee_payer.amounts_by_key.values()),
        "fee_statuses": [charge.status for charge in list_records(session, FeeCharge)],
        "checkout_statuses": [checkout["status"] for checkout in list_checkouts(client)],
        "letter_statuses": [letter.status for letter in list_records(session, TaskEmail)],
        "message_id_count": len({message["Message-ID"] for message in messages}),
        "remaining_job_names": [job.name for job in list_records(session, OutboxJob)],
    }


def attempt_due_jobs(runtime, *expected_error_types):
    """Give each due job one attempt."""
    with runtime.open_transaction() as session:
        job_ids = list_due_job_ids(session)
    for job_id in job_ids:
        with suppress(*expected_error_types):
            run_job(runtime, job_id)


def inject_fault(adapter, method_name, fault):
    """Call `fault` once, just after the next call of the adapter's method has taken effect."""
    method = getattr(adapter, method_name)

    def call_with_fault(*args, **kwargs):
        setattr(adapter, method_name, method)
        result = method(*args, **kwargs)
        fault()
        return result

    setattr(adapter, method_name, call_with_fault)


def drop_database_connections(database_url):
    """Terminate every connection to this database, and to no other."""
    statement = (
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
        "WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()"
    )
    with psycopg.connect(database_url) as connection:
        connection.execute(statement)
