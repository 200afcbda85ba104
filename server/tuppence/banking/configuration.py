"""Builds the bank provider from the JSON file that OPEN_BANKING_CONFIG_PATH names."""

import ssl
from pathlib import Path

import httpx2
from joserfc.errors import JoseError
from joserfc.jwk import RSAKey
from pydantic import BaseModel, ConfigDict, Field, field_validator

from tuppence.banking.open_banking.client import BankRegistration
from tuppence.banking.open_banking.provider import OpenBankingProvider
from tuppence.banking.provider import BankProvider
from tuppence.settings import Settings

CALLBACK_PATH = "bank-callback"


class OpenBankingConfig(BaseModel):
    """A relative path starts at the configuration file's directory."""

    model_config = ConfigDict(extra="forbid", hide_input_in_errors=True)

    signing_key_id: str
    signing_key_path: Path
    transport_certificate_path: Path
    transport_key_path: Path
    # Trusted beside the public authorities: some banks use the Open Banking directory's own.
    ca_bundle_path: Path | None = None
    banks: list[BankRegistration] = Field(min_length=1)

    @field_validator("banks")
    @classmethod
    def validate_banks(cls, banks: list[BankRegistration]) -> list[BankRegistration]:
        if len({bank.id for bank in banks}) < len(banks):
            raise ValueError("each bank must have a different id")
        for bank in banks:
            for url in (bank.authorization_url, bank.token_url, bank.jwks_url, bank.api_url):
                if not url.startswith("https://"):
                    raise ValueError(f"URLs of bank {bank.id} must use https, got {url}")
        return banks


def create_bank_provider(settings: Settings) -> BankProvider | None:
    path = settings.open_banking_config_path
    if path is None:
        return None
    try:
        config = OpenBankingConfig.model_validate_json(path.read_bytes())
        key_bytes = (path.parent / config.signing_key_path).read_bytes()
        signing_key = RSAKey.import_key(key_bytes, {"kid": config.signing_key_id})
        ssl_context = _create_ssl_context(config, path.parent)
    except (JoseError, OSError, ValueError) as error:
        raise SystemExit(f"Invalid Open Banking configuration in {path}: {error}") from None
    return OpenBankingProvider(
        config.banks,
        signing_key=signing_key,
        redirect_uri=settings.build_app_link(CALLBACK_PATH),
        transport=httpx2.HTTPTransport(verify=ssl_context),
    )


def _create_ssl_context(config: OpenBankingConfig, directory: Path) -> ssl.SSLContext:
    context = ssl.create_default_context()
    if config.ca_bundle_path is not None:
        context.load_verify_locations(directory / config.ca_bundle_path)
    context.load_cert_chain(
        directory / config.transport_certificate_path, directory / config.transport_key_path
    )
    return context
