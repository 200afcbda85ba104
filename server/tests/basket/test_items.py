from uuid import uuid4

import pytest

from tests.support.basket import (
    add_new_offer,
    add_offer,
    get_basket,
    get_quantities,
    list_basket_items,
)
from tests.support.catalog import create_offer, create_retailer
from tests.support.concurrency import run_concurrently
from tuppence.basket import service


def test_add_basket_item_increases_quantity_of_existing_line(client, session):
    offer = add_new_offer(client, session, quantity=2)

    add_offer(client, offer, quantity=3)

    assert get_quantities(client) == {offer.id: 5}


@pytest.mark.parametrize("quantity", [-1, 0, 11, 1.5])
def test_add_basket_item_rejects_quantity_out_of_range(client, session, quantity):
    assert add_offer(client, create_offer(session), quantity).status_code == 422


def test_add_basket_item_refuses_combined_quantity_above_ten(client, session):
    offer = add_new_offer(client, session, quantity=10)

    assert add_offer(client, offer).json()["code"] == "quantity_limit"
    assert get_quantities(client) == {offer.id: 10}


def test_concurrent_additions_share_one_line(client, session):
    offer = create_offer(session)
    session.refresh(offer)

    run_concurrently([lambda: add_offer(client, offer)] * 4)

    assert get_quantities(client) == {offer.id: 4}


def test_add_basket_item_refuses_twenty_first_line_of_retailer(client, session):
    retailer = create_retailer(session)
    for _ in range(20):
        add_new_offer(client, session, retailer=retailer)

    response = add_offer(client, create_offer(session, retailer=retailer))

    assert response.json()["code"] == "retailer_line_limit"
    assert add_offer(client, create_offer(session)).is_success


def test_add_basket_item_refuses_line_above_basket_limit(client, session, monkeypatch):
    monkeypatch.setattr(service, "MAX_LINE_COUNT", 1)
    add_new_offer(client, session)

    assert add_offer(client, create_offer(session)).json()["code"] == "basket_line_limit"


def test_add_basket_item_refuses_out_of_stock_offer(client, session):
    response = add_offer(client, create_offer(session, in_stock=False))

    assert response.json()["code"] == "offer_unavailable"


def test_add_basket_item_returns_404_for_unknown_offer(client):
    assert client.post("/basket/items", json={"offerId": str(uuid4())}).status_code == 404


def test_update_basket_item_sets_quantity(client, session):
    offer = add_new_offer(client, session)
    [item] = list_basket_items(client)

    client.patch(f"/basket/items/{item['id']}", json={"quantity": 7})

    assert get_quantities(client) == {offer.id: 7}


def test_delete_basket_item_removes_line(client, session):
    add_new_offer(client, session)
    [item] = list_basket_items(client)

    client.delete(f"/basket/items/{item['id']}")

    assert get_basket(client)["groups"] == []


def test_basket_is_private_to_its_user(client, other_client, session):
    add_new_offer(client, session)
    path = f"/basket/items/{list_basket_items(client)[0]['id']}"

    assert list_basket_items(other_client) == []
    assert other_client.patch(path, json={"quantity": 2}).status_code == 404
    assert other_client.delete(path).status_code == 404
