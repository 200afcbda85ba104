import pytest

from tests.support.adapters import replace_adapters
from tests.support.fees import create_payment_method
from tests.support.http import create_fake_http_client


@pytest.fixture(autouse=True)
def payment_method(session, user):
    return create_payment_method(session, user)


@pytest.fixture
def responses_by_url(runtime):
    """The mock retailers' responses. The host intranet.example has a private address."""
    responses = {}
    http_client = create_fake_http_client(responses, {"intranet.example": "10.0.0.5"})
    replace_adapters(runtime, http_client=http_client)
    return responses
