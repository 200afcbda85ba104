"""The SMS interface and its HTTP gateway adapter. docs/gateways.md gives the contract."""

from typing import Protocol

import httpx2

from tuppence.core.gateway_client import create_gateway_client
from tuppence.settings import Settings


class SmsSender(Protocol):
    def send_text(self, phone: str, text: str) -> None: ...


class HttpSmsSender:
    def __init__(self, client: httpx2.Client) -> None:
        self._client = client

    def send_text(self, phone: str, text: str) -> None:
        self._client.post("/messages", json={"to": phone, "text": text}).raise_for_status()


def create_sms_sender(settings: Settings) -> SmsSender | None:
    if settings.sms_gateway_url is None:
        return None
    return HttpSmsSender(create_gateway_client(settings.sms_gateway_url, settings.sms_gateway_key))
