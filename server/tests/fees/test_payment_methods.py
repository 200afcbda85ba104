from uuid import uuid4

import pytest

from tests.support.adapters import replace_adapters
from tests.support.fees import DECLINED_TOKEN, create_charge, create_payment_method, create_refund
from tests.support.jobs import run_due_jobs
from tuppence.core.errors import ConflictError
from tuppence.fees.payment_methods import require_payment_method


def get_payment_settings(client):
    return client.get("/payment-method").json()


def create_setup(client):
    return client.post("/card-setups").json()["id"]


def confirm_setup(client, setup_id):
    return client.post(f"/card-setups/{setup_id}/confirm")


def add_card(client, fee_payer, user, last_four):
    setup_id = create_setup(client)
    fee_payer.enter_card(setup_id, user.id, last_four=last_four)
    confirm_setup(client, setup_id)
    return setup_id


def test_new_user_needs_a_payment_method(client):
    expected = {"paymentMethod": None, "needsPaymentMethod": True, "overduePence": 0}
    assert get_payment_settings(client) == expected


def test_approval_without_a_card_is_refused(session, user, fee_payer):
    with pytest.raises(ConflictError, match="no payment method"):
        require_payment_method(session, user.id, fee_payer)


def test_no_card_is_required_without_a_gateway(runtime, client, session, user):
    replace_adapters(runtime, fee_payer=None)
    create_charge(session, user)

    require_payment_method(session, user.id, None)

    expected = {"paymentMethod": None, "needsPaymentMethod": False, "overduePence": 0}
    assert get_payment_settings(client) == expected


def test_confirmed_card_is_shown_without_its_token(client, user, fee_payer):
    add_card(client, fee_payer, user, "4444")

    expected = {"brand": "Mastercard", "lastFour": "4444"}
    assert get_payment_settings(client)["paymentMethod"] == expected


def test_confirmation_before_a_card_is_entered_saves_nothing(client):
    response = confirm_setup(client, create_setup(client))

    assert response.json() == {"isCompleted": False}
    assert get_payment_settings(client)["paymentMethod"] is None


def test_repeated_confirmation_does_not_restore_a_replaced_card(client, user, fee_payer):
    first_setup_id = add_card(client, fee_payer, user, "1111")
    add_card(client, fee_payer, user, "2222")

    confirm_setup(client, first_setup_id)

    assert get_payment_settings(client)["paymentMethod"]["lastFour"] == "2222"


def test_confirming_another_users_setup_returns_404(client, other_client, user, fee_payer):
    setup_id = create_setup(client)
    fee_payer.enter_card(setup_id, user.id)

    assert confirm_setup(other_client, setup_id).status_code == 404


def test_card_of_another_gateway_customer_is_not_saved(client, fee_payer):
    setup_id = create_setup(client)
    fee_payer.enter_card(setup_id, uuid4())

    assert confirm_setup(client, setup_id).status_code == 503
    assert get_payment_settings(client)["paymentMethod"] is None


def test_card_setup_returns_503_when_the_gateway_is_unreachable(client, fee_payer):
    fee_payer.is_unreachable = True

    response = client.post("/card-setups")

    assert (response.status_code, response.json()["code"]) == (503, "fee_gateway_unavailable")


def test_fee_is_overdue_only_after_a_decline(runtime, client, session, user):
    create_payment_method(session, user, token=DECLINED_TOKEN)
    create_charge(session, user, 500)
    assert get_payment_settings(client)["overduePence"] == 0

    run_due_jobs(runtime)

    assert get_payment_settings(client)["overduePence"] == 500


def test_overdue_amount_excludes_what_will_be_refunded(runtime, client, session, user):
    create_payment_method(session, user, token=DECLINED_TOKEN)
    create_refund(session, create_charge(session, user, 500), 280)

    run_due_jobs(runtime)

    assert get_payment_settings(client)["overduePence"] == 220


def test_card_can_be_removed(client, session, user):
    create_payment_method(session, user)

    client.delete("/payment-method")

    assert get_payment_settings(client)["needsPaymentMethod"]


def test_card_cannot_be_removed_while_a_fee_is_pending(client, session, user):
    create_payment_method(session, user)
    create_charge(session, user)

    assert client.delete("/payment-method").json()["code"] == "fee_pending"
