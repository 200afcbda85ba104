"""The production adapters, except where a service has no local equivalent."""

from dataclasses import replace

from dev.fake_sms import FakeSmsSender
from dev.settings import DevelopmentSettings
from tuppence.adapters import Adapters, create_adapters
from tuppence.core.http_client import PublicHttpClient
from tuppence.runtime import Runtime


def create_development_adapters(settings: DevelopmentSettings) -> Adapters:
    adapters = create_adapters(settings)
    return replace(
        adapters,
        http_client=PublicHttpClient(allow_loopback=True),
        sms_sender=FakeSmsSender(adapters.mailer),
    )


def create_development_runtime() -> Runtime:
    settings = DevelopmentSettings()
    return Runtime(settings, create_development_adapters(settings))
