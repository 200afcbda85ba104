from datetime import datetime
from uuid import UUID

from tuppence.banking.connections.models import ConnectionStatus, SyncStatus
from tuppence.core.schemas import ApiModel, ShortText


class InstitutionView(ApiModel):
    id: str
    name: str


class BankAuthorizationInput(ApiModel):
    institution_id: ShortText


class BankAuthorizationView(ApiModel):
    url: str


class BankCallbackInput(ApiModel):
    """The parameters of the link by which the bank returned the user."""

    state: str
    code: str | None = None
    id_token: str | None = None
    error: str | None = None


class BankConnectionView(ApiModel):
    id: UUID
    institution_id: str
    institution: str
    status: ConnectionStatus
    account_names: list[str]
    consent_expires_at: datetime
    needs_reconfirmation: bool
    sync_status: SyncStatus
    last_synced_at: datetime | None
