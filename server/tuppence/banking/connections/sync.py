"""Reads every account of a connection with no lock held, then stores them in one transaction."""

import logging
from dataclasses import replace
from datetime import date, datetime, timedelta
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import and_, exists, select, update
from sqlalchemy.orm import Session

from tuppence.banking import ledger
from tuppence.banking.connections.encryption import decrypt_tokens, encrypt_tokens
from tuppence.banking.connections.models import BankConnection, ConnectionStatus, SyncStatus
from tuppence.banking.connections.service import (
    expire_connection,
    get_bank_provider,
    lock_connection,
)
from tuppence.banking.provider import (
    AccessTokenExpiredError,
    BankAccess,
    BankError,
    BankProvider,
    BankRateLimitError,
    BankTokens,
    ConnectedAccount,
    ConsentExpiredError,
)
from tuppence.banking.transactions import BankTransaction
from tuppence.core.clock import get_now, get_today, get_uk_date
from tuppence.core.live_updates import announce_change
from tuppence.core.outbox import enqueue_job
from tuppence.core.tags import Tag
from tuppence.runtime import Runtime
from tuppence.settings import Settings

# Handled by the alerts feature, which imports this one.
REFRESH_ALERTS_JOB = "refresh_user_alerts"
INITIAL_HISTORY = relativedelta(months=13)
# Banks book some rows under an earlier date.
SYNC_OVERLAP = timedelta(days=14)
SYNC_INTERVAL = timedelta(days=1)
RETRY_DELAY = timedelta(hours=1)
MAX_UNATTENDED_READ_COUNT = 4
UNATTENDED_READ_WINDOW = timedelta(hours=24)

TransactionsByAccount = dict[ConnectedAccount, list[BankTransaction]]

logger = logging.getLogger(__name__)


def sync_connection(runtime: Runtime, connection_id: UUID) -> None:
    with runtime.open_transaction() as session:
        connection = lock_connection(session, connection_id, ConnectionStatus.ACTIVE)
        if connection is None or connection.sync_status is not SyncStatus.SYNCING:
            return
        access = _reserve_read(session, runtime.settings, connection)
    if access is None:
        return

    try:
        transactions_by_account = _read_with_token_refresh(runtime, connection, access)
    except BankError as error:
        logger.warning("sync of connection %s failed: %s", connection_id, error)
        with runtime.open_transaction() as session:
            if connection := lock_connection(session, connection_id, ConnectionStatus.ACTIVE):
                _record_failure(session, connection, error)
        return

    with runtime.open_transaction() as session:
        if connection := lock_connection(session, connection_id, ConnectionStatus.ACTIVE):
            store_sync(session, connection, transactions_by_account)


def store_sync(
    session: Session, connection: BankConnection, transactions_by_account: TransactionsByAccount
) -> None:
    for account, transactions in transactions_by_account.items():
        stored_account = ledger.get_or_create_account(
            session, connection.user_id, external_key=account.external_key, name=account.name
        )
        ledger.store_transactions(session, stored_account, transactions)
    enqueue_job(session, REFRESH_ALERTS_JOB, connection.user_id)
    connection.account_names = [account.name for account in transactions_by_account]
    connection.last_synced_at = get_now()
    _finish_sync(session, connection, SyncStatus.IDLE, get_now() + SYNC_INTERVAL)


def _reserve_read(
    session: Session, settings: Settings, connection: BankConnection
) -> BankAccess | None:
    """Return the credentials for one read, or end the sync if no read is allowed."""
    now = get_now()
    tokens = decrypt_tokens(settings, connection.encrypted_tokens)
    if tokens is None or connection.consent_expires_at <= now:
        expire_connection(session, connection)
        return None

    # A repeat of this job finds no address, and so counts as unattended.
    customer_address, connection.customer_address = connection.customer_address, None
    if customer_address is None:
        cutoff = now - UNATTENDED_READ_WINDOW
        read_times = [read_at for read_at in connection.unattended_read_times if read_at > cutoff]
        if len(read_times) >= MAX_UNATTENDED_READ_COUNT:
            next_sync_at = read_times[0] + UNATTENDED_READ_WINDOW
            _finish_sync(session, connection, SyncStatus.FAILED, next_sync_at)
            return None
        connection.unattended_read_times = [*read_times, now]
    return BankAccess(connection.consent, tokens, customer_address)


def _read_with_token_refresh(
    runtime: Runtime, connection: BankConnection, access: BankAccess
) -> TransactionsByAccount:
    provider = get_bank_provider(runtime)
    try:
        return _read_accounts(provider, connection, access)
    except AccessTokenExpiredError:
        tokens = _refresh_tokens(runtime, connection, access)
    return _read_accounts(provider, connection, replace(access, tokens=tokens))


def _refresh_tokens(runtime: Runtime, connection: BankConnection, access: BankAccess) -> BankTokens:
    """A refresh token can be single-use, so its successor is committed before a read can fail."""
    has_same_tokens = and_(
        BankConnection.id == connection.id,
        BankConnection.encrypted_tokens == connection.encrypted_tokens,
    )
    with runtime.open_transaction() as session:
        if not session.scalar(select(exists().where(has_same_tokens))):
            raise BankError("the tokens were replaced or erased during the read")

    tokens = get_bank_provider(runtime).refresh_tokens(access)

    with runtime.open_transaction() as session:
        statement = update(BankConnection).where(has_same_tokens)
        session.execute(statement.values(encrypted_tokens=encrypt_tokens(runtime.settings, tokens)))
    return tokens


def _read_accounts(
    provider: BankProvider, connection: BankConnection, access: BankAccess
) -> TransactionsByAccount:
    return {
        account: provider.get_transactions(access, account.id, _get_start_date(connection, account))
        for account in provider.list_accounts(access)
    }


def _get_start_date(connection: BankConnection, account: ConnectedAccount) -> date:
    if connection.last_synced_at is None or account.name not in connection.account_names:
        return get_today() - INITIAL_HISTORY
    return get_uk_date(connection.last_synced_at) - SYNC_OVERLAP


def _record_failure(session: Session, connection: BankConnection, error: BankError) -> None:
    if isinstance(error, ConsentExpiredError):
        expire_connection(session, connection)
    elif isinstance(error, BankRateLimitError):
        connection.retry_at = error.retry_at
        _finish_sync(session, connection, SyncStatus.FAILED, error.retry_at)
    else:
        _finish_sync(session, connection, SyncStatus.FAILED, get_now() + RETRY_DELAY)


def _finish_sync(
    session: Session, connection: BankConnection, status: SyncStatus, next_sync_at: datetime
) -> None:
    connection.sync_status = status
    connection.next_sync_at = next_sync_at
    announce_change(session, connection.user_id, Tag.BANK_CONNECTIONS)
