from uuid import uuid4

import pytest

from dev.retailers.definitions import FETTLE
from dev.retailers.offers import REPRICED_AT_CHECKOUT_TITLE, SOLD_OUT_AT_CHECKOUT_TITLE
from tests.support.demo_sites import (
    get_demo_offer,
    read_filled_fields,
    read_order_lines,
    sites_client,
)

MUG_TITLE = "Fjord stoneware mug"
DESTINATION = {"first_name": "Ada", "street_address": "4 Mill Lane", "postal_code": "LS1 4AP"}


def create_session(titles, headers=None):
    profile = sites_client.get("/fettle/.well-known/ucp").json()
    [service] = profile["ucp"]["services"]["dev.ucp.shopping"]
    offers = [get_demo_offer(FETTLE, title) for title in titles]
    return sites_client.post(
        f"{service['endpoint']}/checkout-sessions",
        json={
            "line_items": [{"item": {"id": offer.sku}, "quantity": 1} for offer in offers],
            "buyer": {"email": "ada@example.com"},
            "fulfillment": {"methods": [{"type": "shipping", "destinations": [DESTINATION]}]},
        },
        headers={
            "UCP-Agent": 'profile="https://platform.example/profile"',
            "Request-Id": str(uuid4()),
            "Idempotency-Key": str(uuid4()),
            **(headers or {}),
        },
    )


def read_totals(response):
    return {total["type"]: total["amount"] for total in response.json()["totals"]}


def read_message_codes(response):
    return [message["code"] for message in response.json()["messages"]]


def test_session_totals_include_delivery():
    response = create_session([MUG_TITLE])

    assert response.status_code == 201
    assert read_totals(response) == {"subtotal": 1400, "fulfillment": 350, "total": 1750}


def test_continue_url_shows_the_items_and_address():
    response = sites_client.get(create_session([MUG_TITLE]).json()["continue_url"])

    assert read_order_lines(response) == ["Fjord stoneware mug Quantity 1 £14.00"]
    assert read_filled_fields(response) == {
        "email": "ada@example.com",
        "first_name": "Ada",
        "address1": "4 Mill Lane",
        "postcode": "LS1 4AP",
    }


def test_no_session_is_created_when_every_item_is_out_of_stock():
    response = create_session([SOLD_OUT_AT_CHECKOUT_TITLE])

    assert response.status_code == 200
    assert response.json()["ucp"]["status"] == "error"
    assert read_message_codes(response) == ["out_of_stock"]


def test_session_is_incomplete_when_one_item_is_out_of_stock():
    response = create_session([MUG_TITLE, SOLD_OUT_AT_CHECKOUT_TITLE])

    assert response.json()["status"] == "incomplete"
    assert read_message_codes(response) == ["out_of_stock"]


def test_repriced_item_costs_more_than_in_the_feed():
    feed_price_pence = get_demo_offer(FETTLE, REPRICED_AT_CHECKOUT_TITLE).price_pence

    response = create_session([REPRICED_AT_CHECKOUT_TITLE])

    assert read_totals(response)["subtotal"] == feed_price_pence + 500


def test_repeated_idempotency_key_returns_the_same_session():
    headers = {"Idempotency-Key": str(uuid4())}
    first_response = create_session([MUG_TITLE], headers)

    assert create_session([MUG_TITLE], headers).json() == first_response.json()


def test_idempotency_key_with_another_body_returns_409():
    headers = {"Idempotency-Key": str(uuid4())}
    create_session([MUG_TITLE], headers)

    assert create_session(["Kiln stoneware vase"], headers).status_code == 409


@pytest.mark.parametrize("header_name", ["UCP-Agent", "Request-Id", "Idempotency-Key"])
def test_malformed_protocol_header_is_rejected(header_name):
    assert create_session([MUG_TITLE], {header_name: "malformed"}).status_code == 422
