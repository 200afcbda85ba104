"""Changes to a connection's state. Each is made under the user's lock."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from tuppence.banking.connections.models import (
    CONSENT_DURATION,
    BankConnection,
    ConnectionStatus,
    SyncStatus,
)
from tuppence.banking.provider import BankError, BankProvider
from tuppence.core.clock import get_now
from tuppence.core.errors import ConflictError, RateLimitError
from tuppence.core.live_updates import announce_change
from tuppence.core.outbox import enqueue_job
from tuppence.core.rate_limits import RateLimit, enforce_rate_limit
from tuppence.core.records import get_owned_record
from tuppence.core.tags import Tag
from tuppence.notifications.models import NotificationKind
from tuppence.notifications.service import notify_user
from tuppence.runtime import Runtime
from tuppence.users.service import lock_user

SYNC_CONNECTION_JOB = "sync_connection"
REVOKE_CONSENT_JOB = "revoke_consent"
SYNC_LIMIT = RateLimit("bank_sync", max_count=6, window=timedelta(minutes=10))


def get_bank_provider(runtime: Runtime) -> BankProvider:
    if runtime.adapters.bank_provider is None:
        raise BankError("OPEN_BANKING_CONFIG_PATH is not set")
    return runtime.adapters.bank_provider


def list_connections(session: Session, user_id: UUID) -> Sequence[BankConnection]:
    """Return the connections that the user sees: at most one for each institution."""
    statement = select(BankConnection).where(
        BankConnection.user_id == user_id,
        BankConnection.status.in_([ConnectionStatus.ACTIVE, ConnectionStatus.EXPIRED]),
    )
    return session.scalars(statement.order_by(BankConnection.institution)).all()


def lock_connection(
    session: Session, connection_id: UUID, status: ConnectionStatus
) -> BankConnection | None:
    """Lock the owner, and return the connection if it still has `status`."""
    user_id = session.scalar(select(BankConnection.user_id).filter_by(id=connection_id))
    if user_id is None:
        return None
    lock_user(session, user_id)
    return session.scalar(select(BankConnection).filter_by(id=connection_id, status=status))


def request_sync(
    session: Session, user_id: UUID, connection_id: UUID, customer_address: str
) -> BankConnection:
    connection = _lock_active_connection(session, user_id, connection_id)
    if connection.retry_at is not None and connection.retry_at > get_now():
        detail = f"the bank accepts no request before {connection.retry_at.isoformat()}"
        raise RateLimitError("bank_rate_limited", detail)
    if connection.sync_status is not SyncStatus.SYNCING:
        enforce_rate_limit(session, SYNC_LIMIT, str(connection_id))
        enqueue_sync(session, connection, customer_address)
    return connection


def enqueue_sync(
    session: Session, connection: BankConnection, customer_address: str | None
) -> None:
    connection.sync_status = SyncStatus.SYNCING
    connection.next_sync_at = None
    connection.customer_address = customer_address
    enqueue_job(session, SYNC_CONNECTION_JOB, connection.id)
    announce_change(session, connection.user_id, Tag.BANK_CONNECTIONS)


def reconfirm_consent(session: Session, user_id: UUID, connection_id: UUID) -> BankConnection:
    connection = _lock_active_connection(session, user_id, connection_id)
    connection.consent_expires_at = get_now() + CONSENT_DURATION
    connection.is_reminder_sent = False
    announce_change(session, user_id, Tag.BANK_CONNECTIONS)
    return connection


def expire_connection(session: Session, connection: BankConnection) -> None:
    _deactivate_connection(session, connection, ConnectionStatus.EXPIRED)
    notify_owner(
        session,
        connection,
        title=f"Reconnect {connection.institution}",
        body="Our access has ended, so we can’t check new payments. Your alerts are still here.",
    )


def notify_owner(session: Session, connection: BankConnection, *, title: str, body: str) -> None:
    kind = NotificationKind.ACCOUNT_ACTION
    notify_user(session, connection.user_id, kind, title=title, body=body, path="banks")


def disconnect_bank(session: Session, user_id: UUID, connection_id: UUID) -> None:
    lock_user(session, user_id)
    revoke_connection(session, get_owned_record(session, BankConnection, connection_id, user_id))


def revoke_connection(session: Session, connection: BankConnection) -> None:
    """Erase the tokens now, and revoke the consent at the bank after the commit."""
    if connection.status is not ConnectionStatus.REVOKED:
        _deactivate_connection(session, connection, ConnectionStatus.REVOKED)
        connection.revoked_at = get_now()
        enqueue_job(session, REVOKE_CONSENT_JOB, connection.id)


def revoke_user_connections(session: Session, user_id: UUID) -> None:
    lock_user(session, user_id)
    for connection in session.scalars(select(BankConnection).filter_by(user_id=user_id)).all():
        revoke_connection(session, connection)


def has_pending_revocations(session: Session, user_id: UUID) -> bool:
    """While this is True, deleting the user would lose a consent that a bank still holds."""
    is_pending = exists().where(
        BankConnection.user_id == user_id, BankConnection.status == ConnectionStatus.REVOKED
    )
    return session.scalars(select(is_pending)).one()


def _lock_active_connection(session: Session, user_id: UUID, connection_id: UUID) -> BankConnection:
    lock_user(session, user_id)
    connection = get_owned_record(session, BankConnection, connection_id, user_id)
    if connection.status is not ConnectionStatus.ACTIVE:
        detail = f"status must be active, got {connection.status}"
        raise ConflictError("bank_connection_inactive", detail)
    return connection


def _deactivate_connection(
    session: Session, connection: BankConnection, status: ConnectionStatus
) -> None:
    connection.status = status
    connection.sync_status = SyncStatus.IDLE
    connection.state_digest = None
    connection.encrypted_tokens = None
    connection.customer_address = None
    connection.next_sync_at = None
    announce_change(session, connection.user_id, Tag.BANK_CONNECTIONS)
