import pytest


@pytest.fixture
def fee_payer(adapters):
    return adapters.fee_payer
