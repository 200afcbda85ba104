import pytest

from dev.bank import dependencies
from dev.bank.consents import DemoBankBase
from dev.bank.provider import create_demo_bank_provider
from tests.support.adapters import replace_adapters
from tests.support.demo_bank import DemoBankTransport


@pytest.fixture
def settings(settings):
    """Seeded tokens are encrypted with the development key."""
    return settings.model_copy(update={"secret_key": dependencies.settings.secret_key})


@pytest.fixture
def demo_bank(runtime, monkeypatch):
    monkeypatch.setattr(dependencies, "engine", runtime.engine)
    DemoBankBase.metadata.drop_all(runtime.engine)
    transport = DemoBankTransport()
    replace_adapters(
        runtime, bank_provider=create_demo_bank_provider(dependencies.settings, transport)
    )
    return transport
