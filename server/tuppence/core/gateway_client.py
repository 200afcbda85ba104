"""The HTTP client for the gateways in docs/gateways.md, whose addresses are settings."""

import httpx2
from pydantic import SecretStr

# Below the app's request timeout, because adding a card waits for the fee gateway.
GATEWAY_TIMEOUT_SECONDS = 8


def create_gateway_client(base_url: str, api_key: SecretStr) -> httpx2.Client:
    return httpx2.Client(
        base_url=base_url,
        headers={"Authorization": f"Bearer {api_key.get_secret_value()}"},
        timeout=GATEWAY_TIMEOUT_SECONDS,
    )
