"""The read-only interface to banks."""

from dataclasses import dataclass, field
from datetime import date, datetime
from typing import Protocol

from tuppence.banking.transactions import BankTransaction


class BankError(Exception):
    """A request failed or its response was invalid. The message holds no token or account data."""


class BankRateLimitError(BankError):
    def __init__(self, retry_at: datetime) -> None:
        super().__init__(f"the bank accepts no request before {retry_at.isoformat()}")
        self.retry_at = retry_at


class AccessTokenExpiredError(BankError):
    """`refresh_tokens` can restore access."""


class ConsentExpiredError(BankError):
    """Only a new consent can restore access."""


@dataclass(frozen=True)
class Institution:
    id: str
    name: str


@dataclass(frozen=True)
class Consent:
    institution_id: str
    id: str


@dataclass(frozen=True)
class AuthorizationRequest:
    consent_id: str
    url: str


@dataclass(frozen=True, repr=False)
class AuthorizationResponse:
    state: str
    code: str
    id_token: str


@dataclass(frozen=True, repr=False)
class BankTokens:
    access_token: str
    refresh_token: str | None


@dataclass(frozen=True)
class BankAccess:
    consent: Consent
    tokens: BankTokens
    # The IP address of the user who asked for this read. None if the read is unattended.
    customer_address: str | None = field(default=None, repr=False)


@dataclass(frozen=True)
class ConnectedAccount:
    # Valid under one consent only.
    id: str
    # The same under every consent.
    external_key: str
    name: str


class BankProvider(Protocol):
    """Every method except `list_institutions` calls the network and can raise BankError."""

    def list_institutions(self) -> list[Institution]: ...

    def create_consent(
        self, institution_id: str, *, state: str, nonce: str
    ) -> AuthorizationRequest: ...

    def exchange_code(
        self, consent: Consent, response: AuthorizationResponse, *, nonce: str
    ) -> BankTokens: ...

    def refresh_tokens(self, access: BankAccess) -> BankTokens: ...

    def list_accounts(self, access: BankAccess) -> list[ConnectedAccount]: ...

    def get_transactions(
        self, access: BankAccess, account_id: str, since: date
    ) -> list[BankTransaction]: ...

    def revoke(self, consent: Consent) -> None:
        """Succeeds also if the consent has already ended."""
