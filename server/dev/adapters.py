"""The production adapters, except where a service has no local equivalent."""

from dataclasses import replace

from dev.bank.provider import create_demo_bank_provider
from dev.fake_sms import FakeSmsSender
from dev.providers.contact import create_demo_contact
from dev.settings import DevelopmentSettings
from tuppence.adapters import Adapters, create_adapters
from tuppence.core.http_client import PublicHttpClient
from tuppence.runtime import Runtime


def create_development_adapters(settings: DevelopmentSettings) -> Adapters:
    adapters = create_adapters(settings)
    return replace(
        adapters,
        http_client=PublicHttpClient(allow_loopback=True),
        retailer_contact=create_demo_contact(settings),
        bank_provider=create_demo_bank_provider(settings),
        sms_sender=FakeSmsSender(adapters.mailer),
    )


def create_development_runtime() -> Runtime:
    settings = DevelopmentSettings()
    return Runtime(settings, create_development_adapters(settings))
