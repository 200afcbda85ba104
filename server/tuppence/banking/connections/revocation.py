"""Revokes a consent at its bank, then deletes the connection."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from tuppence.banking.connections.models import BankConnection
from tuppence.banking.connections.service import REVOKE_CONSENT_JOB, get_bank_provider
from tuppence.banking.provider import BankError, BankRateLimitError
from tuppence.core.clock import get_now
from tuppence.core.outbox import enqueue_job
from tuppence.runtime import Runtime

# Account deletion waits for revocation, and must finish within 30 days.
REVOCATION_TIMEOUT = timedelta(days=14)

logger = logging.getLogger(__name__)


def revoke_consent(runtime: Runtime, connection_id: UUID) -> None:
    with runtime.open_transaction() as session:
        connection = session.get(BankConnection, connection_id)
    if connection is None or connection.revoked_at is None:
        return

    deadline = connection.revoked_at + REVOCATION_TIMEOUT
    try:
        get_bank_provider(runtime).revoke(connection.consent)
    except BankError as error:
        if get_now() >= deadline:
            logger.error("revocation of %s timed out: %s", connection.consent, error)
        elif isinstance(error, BankRateLimitError):
            with runtime.open_transaction() as session:
                enqueue_job(
                    session, REVOKE_CONSENT_JOB, connection_id, due_at=min(error.retry_at, deadline)
                )
            return
        else:
            raise

    with runtime.open_transaction() as session:
        session.execute(delete(BankConnection).filter_by(id=connection_id))
