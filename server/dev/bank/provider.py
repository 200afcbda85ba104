"""The production adapter, registered with the demo banks. They use plain HTTP on loopback."""

import httpx2

from dev.bank.definitions import BANKS_BY_ID, DemoBank
from dev.bank.keys import load_signing_key
from dev.settings import DevelopmentSettings
from tuppence.banking.configuration import CALLBACK_PATH
from tuppence.banking.open_banking.client import BankRegistration
from tuppence.banking.open_banking.provider import OpenBankingProvider

CLIENT_ID = "tuppence"
API_PATH = "/open-banking/v4.0/aisp"


def build_registration(settings: DevelopmentSettings, bank: DemoBank) -> BankRegistration:
    issuer = f"{settings.demo_sites_url}/bank/{bank.id}"
    return BankRegistration(
        id=bank.id,
        name=bank.name,
        client_id=CLIENT_ID,
        issuer=issuer,
        authorization_url=f"{issuer}/authorize",
        token_url=f"{issuer}/token",
        jwks_url=f"{issuer}/jwks",
        api_url=issuer + API_PATH,
    )


def create_demo_bank_provider(
    settings: DevelopmentSettings, transport: httpx2.BaseTransport | None = None
) -> OpenBankingProvider:
    return OpenBankingProvider(
        [build_registration(settings, bank) for bank in BANKS_BY_ID.values()],
        signing_key=load_signing_key("client"),
        redirect_uri=settings.build_app_link(CALLBACK_PATH),
        transport=transport or httpx2.HTTPTransport(),
    )
