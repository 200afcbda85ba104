import pytest

from tests.support.adapters import replace_adapters
from tests.support.basket import add_new_offer, get_quantities
from tests.support.checkouts import (
    approve_basket,
    list_checkouts,
    list_fee_amounts,
    prepare_checkouts,
)
from tests.support.concurrency import run_concurrently
from tests.support.records import list_records, record_queries
from tuppence.checkouts.models import CheckoutApproval

GIFT_ADDRESS = {
    "recipientName": "Jo Reed",
    "line1": "2 Mill Lane",
    "city": "York",
    "postcode": "YO1 7HH",
}


def test_approval_charges_fee_and_moves_items_to_checkout_per_retailer(client, session):
    add_new_offer(client, session, price_pence=4000, delivery_pence=400)
    add_new_offer(client, session, price_pence=5600)

    approve_basket(client, total_pence=10500)

    checkouts = [(row["status"], row["subtotalPence"]) for row in list_checkouts(client)]
    assert checkouts == [("preparing", 4400), ("preparing", 5600)]
    assert list_fee_amounts(session) == [500]
    assert get_quantities(client) == {}


def test_approval_stores_terms_shown(client, session):
    add_new_offer(client, session)
    terms = client.get("/basket").json()["terms"]

    approve_basket(client)

    [approval] = list_records(session, CheckoutApproval)
    assert set(approval.terms.values()) == set(terms.values())
    assert (approval.fee_percent, approval.fee_pence, approval.total_pence) == (5, 200, 4200)


def test_unavailable_item_stays_in_basket(client, session):
    add_new_offer(client, session)
    unavailable_offer = add_new_offer(client, session)
    unavailable_offer.in_stock = False
    session.commit()

    approve_basket(client)

    assert len(list_checkouts(client)) == 1
    assert get_quantities(client) == {unavailable_offer.id: 1}


def test_zero_fee_creates_no_charge(client, session):
    add_new_offer(client, session, price_pence=9)

    assert approve_basket(client).status_code == 201
    assert list_fee_amounts(session) == []


def test_simultaneous_approvals_with_same_key_return_one_approval(client, session):
    add_new_offer(client, session)

    responses = run_concurrently([lambda: approve_basket(client, total_pence=4200, key="key")] * 2)

    assert responses[0].json() == responses[1].json()
    assert list_fee_amounts(session) == [200]


def test_simultaneous_approvals_with_different_keys_charge_one_fee(client, session):
    add_new_offer(client, session)

    responses = run_concurrently([lambda: approve_basket(client, total_pence=4200)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert list_fee_amounts(session) == [200]


def test_key_cannot_be_reused_for_another_total(client, session):
    add_new_offer(client, session)
    approve_basket(client, key="key")
    add_new_offer(client, session, price_pence=100)

    assert approve_basket(client, key="key").json()["code"] == "idempotency_key_reused"


def test_approval_requires_idempotency_key(client):
    assert client.post("/checkouts/prepare", json={"approvedTotalPence": 1}).status_code == 422


def test_approval_refuses_empty_basket(client):
    assert approve_basket(client).json()["code"] == "basket_empty"


def test_approval_requires_payment_method(other_client, session):
    add_new_offer(other_client, session)

    assert approve_basket(other_client).json()["code"] == "payment_method_required"


def test_approval_needs_no_payment_method_without_gateway(other_client, session, runtime):
    replace_adapters(runtime, fee_payer=None)
    add_new_offer(other_client, session)

    assert approve_basket(other_client).status_code == 201


def test_each_checkout_can_have_its_own_address(client, session, runtime):
    add_new_offer(client, session)
    retailer_id = str(add_new_offer(client, session).retailer_id)
    address_id = client.post("/addresses", json=GIFT_ADDRESS).json()["id"]

    checkouts = prepare_checkouts(client, runtime, addressIdByRetailerId={retailer_id: address_id})

    assert [checkout["address"]["city"] for checkout in checkouts] == ["Bristol", "York"]


def test_approval_with_another_users_address_changes_nothing(client, other_client, session):
    offer = add_new_offer(client, session)
    [address] = other_client.get("/addresses").json()

    response = approve_basket(client, addressIdByRetailerId={str(offer.retailer_id): address["id"]})

    assert response.status_code == 404
    assert get_quantities(client) == {offer.id: 1}


def test_checkout_keeps_approved_price_after_catalog_change(client, session):
    offer = add_new_offer(client, session, price_pence=4000)
    approve_basket(client)

    offer.price_pence = 9000
    session.commit()

    assert list_checkouts(client)[0]["lines"][0]["pricePence"] == 4000


@pytest.mark.parametrize("retailer_count", [1, 5])
def test_approval_has_fixed_query_count(client, session, runtime, retailer_count):
    for _ in range(retailer_count):
        add_new_offer(client, session, price_pence=4000)

    with record_queries(runtime) as statements:
        approve_basket(client, total_pence=4200 * retailer_count).raise_for_status()

    assert len(statements) == 13
