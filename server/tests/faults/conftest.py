import pytest

from tests.support.fees import create_payment_method
from tuppence.core.clock import get_now


@pytest.fixture(autouse=True)
def _freeze_clock(time_machine):
    time_machine.move_to(get_now(), tick=False)


@pytest.fixture(autouse=True)
def _save_card(session, user):
    create_payment_method(session, user)


@pytest.fixture(
    params=[("fee_payer", "charge"), ("retailer_contact", "send_message")], ids="-".join
)
def side_effect(request, adapters):
    """The adapter and method name of a call that cannot be rolled back."""
    adapter_name, method_name = request.param
    return getattr(adapters, adapter_name), method_name
