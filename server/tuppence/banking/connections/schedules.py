"""Scheduled work on connections. Each one gets a transaction, so no two users are locked."""

from collections.abc import Callable
from functools import partial

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from tuppence.banking.connections import service
from tuppence.banking.connections.models import (
    RECONFIRMATION_NOTICE,
    BankConnection,
    ConnectionStatus,
)
from tuppence.core.clock import get_now, get_uk_date
from tuppence.core.dates import format_long_date
from tuppence.runtime import Runtime
from tuppence.users.service import lock_user

IS_ACTIVE = BankConnection.status == ConnectionStatus.ACTIVE
IS_PENDING = BankConnection.status == ConnectionStatus.PENDING


def enqueue_due_syncs(runtime: Runtime) -> None:
    is_due = BankConnection.next_sync_at <= get_now()
    _update_connections(runtime, is_due, partial(service.enqueue_sync, customer_address=None))


def enforce_consent_deadlines(runtime: Runtime) -> None:
    is_overdue = BankConnection.consent_expires_at <= get_now()
    _update_connections(runtime, IS_PENDING & is_overdue, service.revoke_connection)
    _update_connections(runtime, IS_ACTIVE & is_overdue, service.expire_connection)


def send_reconfirmation_reminders(runtime: Runtime) -> None:
    is_due = BankConnection.consent_expires_at <= get_now() + RECONFIRMATION_NOTICE
    _update_connections(
        runtime, IS_ACTIVE & is_due & ~BankConnection.is_reminder_sent, _send_reminder
    )


def _send_reminder(session: Session, connection: BankConnection) -> None:
    connection.is_reminder_sent = True
    deadline = format_long_date(get_uk_date(connection.consent_expires_at))
    service.notify_owner(
        session,
        connection,
        title=f"Keep {connection.institution} connected?",
        body=f"Confirm before {deadline} and we’ll keep checking your payments. It takes one tap.",
    )


def _update_connections(
    runtime: Runtime,
    condition: ColumnElement[bool],
    update_connection: Callable[[Session, BankConnection], None],
) -> None:
    with runtime.open_transaction() as session:
        rows = session.execute(
            select(BankConnection.id, BankConnection.user_id).where(condition)
        ).all()
    for connection_id, user_id in rows:
        with runtime.open_transaction() as session:
            lock_user(session, user_id)
            statement = select(BankConnection).filter_by(id=connection_id).where(condition)
            if connection := session.scalar(statement):
                update_connection(session, connection)
