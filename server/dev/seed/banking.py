from sqlalchemy.orm import Session

from dev.bank import consents, history
from dev.bank.definitions import MAIN_BANK
from dev.settings import DevelopmentSettings
from tuppence.alerts.refresh import refresh_alerts
from tuppence.banking.connections.encryption import encrypt_tokens
from tuppence.banking.connections.models import CONSENT_DURATION, BankConnection, ConnectionStatus
from tuppence.banking.connections.sync import store_sync
from tuppence.banking.open_banking.conversion import convert_accounts
from tuppence.banking.open_banking.provider import PERMISSIONS
from tuppence.banking.open_banking.responses import AccountItem
from tuppence.core.clock import get_now
from tuppence.users.models import User


def add_connection(session: Session, user: User) -> BankConnection:
    """Write both sides of an authorized consent, without calling the bank."""
    consents.create_schema(session)
    consent = consents.add_consent(session, MAIN_BANK, list(PERMISSIONS))
    consent.status = consents.ConsentStatus.AUTHORIZED
    connection = BankConnection(
        user_id=user.id,
        institution_id=MAIN_BANK.id,
        institution=MAIN_BANK.name,
        status=ConnectionStatus.ACTIVE,
        consent_id=consent.id,
        consent_expires_at=get_now() + CONSENT_DURATION,
        nonce="",
        encrypted_tokens=encrypt_tokens(DevelopmentSettings(), consents.issue_tokens(consent)),
    )
    session.add(connection)
    session.flush()
    return connection


def add_synced_connection(session: Session, user: User) -> BankConnection:
    connection = add_connection(session, user)
    reference_date = consents.get_reference_date(session)
    items = [
        AccountItem.model_validate(history.build_account_item(connection.consent_id, account))
        for account in MAIN_BANK.accounts
    ]
    accounts = convert_accounts(MAIN_BANK.id, items)
    histories = [history.build_history(account, reference_date) for account in MAIN_BANK.accounts]
    store_sync(session, connection, dict(zip(accounts, histories, strict=True)))
    refresh_alerts(session, user.id)
    return connection


def seed_banking(session: Session, user: User) -> None:
    add_synced_connection(session, user)
