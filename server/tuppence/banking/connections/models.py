from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy import DateTime
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tuppence.banking.provider import Consent
from tuppence.core.clock import get_now
from tuppence.core.database import Base, CreatedAt, OwnerId, PrimaryKey

CONSENT_DURATION = timedelta(days=90)
RECONFIRMATION_NOTICE = timedelta(days=14)


class ConnectionStatus(StrEnum):
    # The user has not yet returned from the bank's consent page.
    PENDING = "pending"
    ACTIVE = "active"
    EXPIRED = "expired"
    # The row is deleted once the bank has confirmed the revocation.
    REVOKED = "revoked"


class SyncStatus(StrEnum):
    IDLE = "idle"
    SYNCING = "syncing"
    FAILED = "failed"


class BankConnection(Base):
    """One consent. Reconnecting adds a row and revokes the previous one."""

    __tablename__ = "bank_connections"

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId]
    institution_id: Mapped[str]
    institution: Mapped[str]
    status: Mapped[ConnectionStatus] = mapped_column(default=ConnectionStatus.PENDING)
    account_names: Mapped[list[str]] = mapped_column(default=list)
    created_at: Mapped[CreatedAt]

    consent_id: Mapped[str]
    # While pending, the deadline to return from the bank; then the deadline to reconfirm.
    consent_expires_at: Mapped[datetime] = mapped_column(index=True)
    is_reminder_sent: Mapped[bool] = mapped_column(default=False)
    revoked_at: Mapped[datetime | None]

    # Cleared on first use.
    state_digest: Mapped[str | None]
    nonce: Mapped[str]
    encrypted_tokens: Mapped[bytes | None]

    sync_status: Mapped[SyncStatus] = mapped_column(default=SyncStatus.IDLE)
    last_synced_at: Mapped[datetime | None]
    # None while syncing, and unless active.
    next_sync_at: Mapped[datetime | None] = mapped_column(index=True)
    # From the bank's Retry-After header.
    retry_at: Mapped[datetime | None]
    # The IP address of the user who asked for the queued sync. Cleared when the sync starts.
    customer_address: Mapped[str | None]
    unattended_read_times: Mapped[list[datetime]] = mapped_column(
        ARRAY(DateTime(timezone=True)), default=list
    )

    @property
    def consent(self) -> Consent:
        return Consent(self.institution_id, self.consent_id)

    @property
    def needs_reconfirmation(self) -> bool:
        is_due = self.consent_expires_at - RECONFIRMATION_NOTICE <= get_now()
        return is_due and self.status is ConnectionStatus.ACTIVE
