"""The real adapter on a mock transport, and the standard's objects."""

import httpx2

from dev.bank.keys import load_signing_key
from tuppence.banking.open_banking.client import BankRegistration
from tuppence.banking.open_banking.provider import OpenBankingProvider
from tuppence.banking.provider import BankAccess, BankTokens, Consent
from tuppence.core.clock import get_now

BANK = BankRegistration(
    id="bank",
    name="Bank",
    client_id="client-1",
    issuer="https://auth.bank.example",
    authorization_url="https://auth.bank.example/authorize",
    token_url="https://auth.bank.example/token",
    jwks_url="https://auth.bank.example/jwks",
    api_url="https://api.bank.example/aisp",
)
ACCESS = BankAccess(Consent(BANK.id, "consent-1"), BankTokens("access-1", "refresh-1"))


def build_consent_response(status):
    return httpx2.Response(200, json={"Data": {"ConsentId": "consent-1", "Status": status}})


def create_mock_provider(responses_by_segment):
    """A key is a path's last segment. A value is a response, or a function that returns one."""
    defaults = {
        "token": httpx2.Response(200, json={"access_token": "access-2"}),
        "consent-1": build_consent_response("AUTH"),
    }

    def handle_request(request):
        response = (defaults | responses_by_segment)[request.url.path.rpartition("/")[2]]
        return response(request) if callable(response) else response

    return OpenBankingProvider(
        [BANK],
        signing_key=load_signing_key("client"),
        redirect_uri="https://api.tuppence.example/app/bank-callback",
        transport=httpx2.MockTransport(handle_request),
    )


def build_item(amount="9.99", currency="GBP", **fields):
    return {
        "Status": "BOOK",
        "BookingDateTime": get_now().isoformat(),
        "CreditDebitIndicator": "Debit",
        "Amount": {"Amount": amount, "Currency": currency},
        **fields,
    }


def build_page(items, next_url=None, name="Transaction"):
    return httpx2.Response(200, json={"Data": {name: items}, "Links": {"Next": next_url}})
