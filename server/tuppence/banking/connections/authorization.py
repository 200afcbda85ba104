"""Sends the user to a bank's consent page, and activates the connection when they return."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from hashlib import sha256
from secrets import token_urlsafe
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuppence.banking.connections import service
from tuppence.banking.connections.encryption import encrypt_tokens
from tuppence.banking.connections.models import CONSENT_DURATION, BankConnection, ConnectionStatus
from tuppence.banking.connections.schemas import BankCallbackInput
from tuppence.banking.provider import AuthorizationResponse, BankError, BankTokens, Institution
from tuppence.core.clock import get_now
from tuppence.core.errors import (
    BadRequestError,
    ConflictError,
    NotFoundError,
    ServiceUnavailableError,
)
from tuppence.core.rate_limits import RateLimit, enforce_rate_limit
from tuppence.runtime import Runtime
from tuppence.users.service import lock_user

AUTHORIZATION_TIMEOUT = timedelta(minutes=30)
AUTHORIZATION_LIMIT = RateLimit("bank_authorization", max_count=10, window=timedelta(minutes=10))

logger = logging.getLogger(__name__)


def list_institutions(runtime: Runtime) -> list[Institution]:
    provider = runtime.adapters.bank_provider
    institutions = provider.list_institutions() if provider else []
    return sorted(institutions, key=lambda institution: institution.name.casefold())


def start_authorization(runtime: Runtime, user_id: UUID, institution_id: str) -> str:
    """Return the URL of the bank's consent page."""
    names_by_id = {institution.id: institution.name for institution in list_institutions(runtime)}
    if institution_id not in names_by_id:
        raise NotFoundError("Institution", institution_id)
    with runtime.open_transaction() as session:
        enforce_rate_limit(session, AUTHORIZATION_LIMIT, str(user_id))

    state, nonce = token_urlsafe(), token_urlsafe()
    with _convert_bank_error("bank_unavailable"):
        provider = service.get_bank_provider(runtime)
        request = provider.create_consent(institution_id, state=state, nonce=nonce)

    connection = BankConnection(
        user_id=user_id,
        institution_id=institution_id,
        institution=names_by_id[institution_id],
        consent_id=request.consent_id,
        consent_expires_at=get_now() + AUTHORIZATION_TIMEOUT,
        state_digest=_digest_state(state),
        nonce=nonce,
    )
    with runtime.open_transaction() as session:
        session.add(connection)
    return request.url


def complete_authorization(
    runtime: Runtime, user_id: UUID, callback: BankCallbackInput, customer_address: str
) -> BankConnection:
    """After a failure the connection stays pending, and is revoked when its deadline passes."""
    with runtime.open_transaction() as session:
        pending = _consume_state(session, user_id, callback.state)

    tokens = _exchange_code(runtime, pending, callback)

    with runtime.open_transaction() as session:
        connection = service.lock_connection(session, pending.id, ConnectionStatus.PENDING)
        if connection is None:
            raise BadRequestError("bank_state_invalid", "the connection is no longer pending")
        for previous in service.list_connections(session, user_id):
            if previous.institution_id == connection.institution_id:
                service.revoke_connection(session, previous)
        connection.status = ConnectionStatus.ACTIVE
        connection.consent_expires_at = get_now() + CONSENT_DURATION
        connection.encrypted_tokens = encrypt_tokens(runtime.settings, tokens)
        service.enqueue_sync(session, connection, customer_address)
    return connection


def _consume_state(session: Session, user_id: UUID, state: str) -> BankConnection:
    lock_user(session, user_id)
    statement = select(BankConnection).filter_by(user_id=user_id, state_digest=_digest_state(state))
    connection = session.scalar(statement)
    if connection is None or connection.consent_expires_at <= get_now():
        raise BadRequestError("bank_state_invalid", "state is unknown, used or expired")
    connection.state_digest = None
    return connection


def _exchange_code(
    runtime: Runtime, connection: BankConnection, callback: BankCallbackInput
) -> BankTokens:
    if callback.error == "access_denied":
        raise ConflictError("bank_consent_denied", "the bank returned error=access_denied")
    if not callback.code or not callback.id_token:
        raise BadRequestError("bank_authorization_failed", "code and idToken are required")
    response = AuthorizationResponse(callback.state, callback.code, callback.id_token)
    with _convert_bank_error("bank_authorization_failed"):
        provider = service.get_bank_provider(runtime)
        return provider.exchange_code(connection.consent, response, nonce=connection.nonce)


@contextmanager
def _convert_bank_error(code: str) -> Iterator[None]:
    try:
        yield
    except BankError as error:
        logger.warning("%s: %s", code, error)
        raise ServiceUnavailableError(code, str(error)) from None


def _digest_state(state: str) -> str:
    return sha256(state.encode()).hexdigest()
