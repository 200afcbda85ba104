"""The production adapters, except where a service has no local equivalent."""

from dataclasses import replace
from urllib.parse import urlsplit

from dev.bank.provider import create_demo_bank_provider
from dev.fake_sms import FakeSmsSender
from dev.providers.contact import create_demo_contact
from dev.settings import DevelopmentSettings
from tuppence.adapters import Adapters, create_adapters
from tuppence.core.http_client import PublicHttpClient, resolve_host
from tuppence.runtime import Runtime


def create_demo_http_client(settings: DevelopmentSettings) -> PublicHttpClient:
    """Reach the demo sites on loopback, even when their URL has a private address for a phone."""
    sites_host = urlsplit(settings.demo_sites_url).hostname

    async def resolve_demo_host(host: str) -> list[str]:
        return ["127.0.0.1"] if host == sites_host else await resolve_host(host)

    return PublicHttpClient(allow_loopback=True, resolver=resolve_demo_host)


def create_development_adapters(settings: DevelopmentSettings) -> Adapters:
    adapters = create_adapters(settings)
    return replace(
        adapters,
        http_client=create_demo_http_client(settings),
        retailer_contact=create_demo_contact(settings),
        bank_provider=create_demo_bank_provider(settings),
        sms_sender=FakeSmsSender(adapters.mailer),
    )


def create_development_runtime() -> Runtime:
    settings = DevelopmentSettings()
    return Runtime(settings, create_development_adapters(settings))
