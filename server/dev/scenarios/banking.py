from datetime import timedelta

from sqlalchemy.orm import Session

from dev.bank.consents import ConsentStatus, DemoConsent
from dev.seed.banking import add_connection, add_synced_connection, seed_banking
from tuppence.core.clock import get_now
from tuppence.users.models import User


def seed_unsynced_connection(session: Session, user: User) -> None:
    add_connection(session, user)


def seed_due_reconfirmation(session: Session, user: User) -> None:
    add_synced_connection(session, user).consent_expires_at = get_now() + timedelta(days=6)


def seed_consent_expired_at_bank(session: Session, user: User) -> None:
    """The connection is active until its next sync."""
    connection = add_synced_connection(session, user)
    session.get_one(DemoConsent, connection.consent_id).status = ConsentStatus.EXPIRED


SCENARIOS = {
    "bank_connected": seed_banking,
    "bank_unsynced": seed_unsynced_connection,
    "bank_reconfirmation_due": seed_due_reconfirmation,
    "bank_consent_expired": seed_consent_expired_at_bank,
}
