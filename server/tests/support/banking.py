from datetime import timedelta
from urllib.parse import urlsplit

from tests.support.jobs import run_due_jobs
from tuppence.banking.connections.schedules import enqueue_due_syncs
from tuppence.banking.provider import (
    AuthorizationRequest,
    BankTokens,
    ConnectedAccount,
    ConsentExpiredError,
    Institution,
)
from tuppence.banking.transactions import BankTransaction
from tuppence.core.clock import get_today


class FakeBankProvider:
    """One account with fixed transactions. While `error` is set, every network call raises it."""

    def __init__(self):
        today = get_today()
        self.transactions = [
            BankTransaction(today - timedelta(days=9), -250_000, "SALARY", external_id="1"),
            BankTransaction(today - timedelta(days=5), 4312, "GREENACRE STORES", external_id="2"),
            BankTransaction(today - timedelta(days=3), 999, "REELHOUSE", external_id="3"),
            BankTransaction(today - timedelta(days=2), 999, "REELHOUSE", external_id="4"),
        ]
        self.error = None
        self.consent_count = 0
        self.reads = []
        self.revoked_consent_ids = []

    def expire_consent(self):
        self.error = ConsentExpiredError("consent status is EXPD")

    def list_institutions(self):
        return [Institution("thornbury", "Thornbury Bank"), Institution("verrow", "Verrow Card")]

    def create_consent(self, institution_id, *, state, nonce):
        self._raise_error()
        self.consent_count += 1
        url = f"https://{institution_id}.example/authorize#{state}"
        return AuthorizationRequest(f"consent-{self.consent_count}", url)

    def exchange_code(self, consent, response, *, nonce):
        self._raise_error()
        return BankTokens("access-token", "refresh-token")

    def refresh_tokens(self, access):
        self._raise_error()
        return access.tokens

    def list_accounts(self, access):
        self.reads.append(access)
        self._raise_error()
        return [ConnectedAccount("1", access.consent.institution_id, "Current account")]

    def get_transactions(self, access, account_id, since):
        self._raise_error()
        return [row for row in self.transactions if row.date >= since]

    def revoke(self, consent):
        self._raise_error()
        self.revoked_consent_ids.append(consent.id)

    def _raise_error(self):
        if self.error is not None:
            raise self.error


def fetch_authorization_url(client, institution_id="thornbury"):
    response = client.post("/bank-authorizations", json={"institutionId": institution_id})
    return response.raise_for_status().json()["url"]


def authorize_fake_bank(client, institution_id="thornbury"):
    """Return the body that completes a new authorization."""
    state = urlsplit(fetch_authorization_url(client, institution_id)).fragment
    return {"state": state, "code": "code", "idToken": "id-token"}


def connect_fake_bank(client, institution_id="thornbury"):
    """Return the new connection's path. Its first sync is queued."""
    response = client.post("/bank-connections", json=authorize_fake_bank(client, institution_id))
    return f"/bank-connections/{response.raise_for_status().json()['id']}"


def fetch_connection(client):
    [connection] = client.get("/bank-connections").raise_for_status().json()
    return connection


def run_due_syncs(runtime):
    enqueue_due_syncs(runtime)
    run_due_jobs(runtime)


def run_manual_sync(client, runtime):
    client.post(f"/bank-connections/{fetch_connection(client)['id']}/sync").raise_for_status()
    run_due_jobs(runtime)
