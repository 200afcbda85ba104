from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from tests.support.basket import add_new_offer
from tests.support.checkouts import approve_basket, list_fee_amounts
from tests.support.faults import (
    COMPLETED_STATE,
    approve_basket_and_task,
    attempt_due_jobs,
    drop_database_connections,
    inject_fault,
    read_state,
)
from tests.support.jobs import run_due_jobs
from tuppence.core.outbox import LEASE_DURATION


def drop_connections_before(runtime, session, statement_prefix):
    """Drop the connections once, inside the transaction that executes a matching statement."""
    pending_prefixes = [statement_prefix]

    @event.listens_for(runtime.engine, "before_cursor_execute")
    def drop_on_match(_connection, _cursor, statement, *_):
        if statement.startswith(tuple(pending_prefixes)):
            pending_prefixes.clear()
            session.rollback()
            drop_database_connections(runtime.settings.database_url)


def test_request_succeeds_after_idle_connections_are_dropped(runtime, client):
    drop_database_connections(runtime.settings.database_url)

    assert client.get("/me").status_code == 200


def test_approval_interrupted_by_a_dropped_connection_can_be_repeated(runtime, session, client):
    add_new_offer(client, session, price_pence=10_000)
    drop_connections_before(runtime, session, "INSERT INTO outbox_jobs")

    responses = [approve_basket(client, key="same-key-for-both") for _ in range(2)]

    assert responses[0].json()["code"] == "database_unavailable"
    assert responses[1].is_success
    assert list_fee_amounts(session) == [500]


def test_job_completes_after_its_connection_is_dropped(
    runtime, session, adapters, user, client, side_effect, time_machine
):
    approve_basket_and_task(client, session, user)
    inject_fault(*side_effect, lambda: drop_connections_before(runtime, session, "UPDATE"))
    attempt_due_jobs(runtime, OperationalError)
    assert read_state(client, session, adapters) != COMPLETED_STATE

    time_machine.shift(LEASE_DURATION)
    run_due_jobs(runtime)

    assert read_state(client, session, adapters) == COMPLETED_STATE
