from datetime import timedelta

import pytest
import time_machine

from tests.support.basket import add_new_offer
from tests.support.checkouts import (
    approve_basket,
    build_product_page,
    list_checkouts,
    list_fee_amounts,
)
from tuppence.core.clock import get_now


@pytest.fixture
def stale_offer(client, session):
    fetched_at = get_now() - timedelta(hours=25)
    return add_new_offer(client, session, price_pence=4000, fetched_at=fetched_at)


@pytest.mark.parametrize(("price", "expected_total_pence"), [("44.00", 4620), ("36.00", 3780)])
def test_prepare_checkouts_returns_409_when_total_changed(
    client, session, stale_offer, responses_by_url, price, expected_total_pence
):
    responses_by_url[stale_offer.url] = build_product_page(stale_offer, price)

    response = approve_basket(client, total_pence=4200)

    assert (response.status_code, response.json()["code"]) == (409, "price_changed")
    assert response.json()["quote"]["totalPence"] == expected_total_pence
    assert list_fee_amounts(session) == list_checkouts(client) == []


def test_new_total_can_be_approved_with_same_key(client, session, stale_offer, responses_by_url):
    responses_by_url[stale_offer.url] = build_product_page(stale_offer, "44.00")
    approve_basket(client, total_pence=4200, key="key")

    assert approve_basket(client, total_pence=4620, key="key").status_code == 201
    assert list_fee_amounts(session) == [220]


def test_stale_offer_at_same_price_needs_no_reapproval(client, stale_offer, responses_by_url):
    responses_by_url[stale_offer.url] = build_product_page(stale_offer, "40.00")

    assert approve_basket(client).status_code == 201


def test_stale_offer_that_cannot_be_refetched_is_unavailable(client, stale_offer):
    quote = approve_basket(client).json()["quote"]

    assert quote["groups"][0]["items"][0]["isAvailable"] is False
    assert quote["totalPence"] == 0


def test_failed_refetch_is_retried_by_later_approval(client, stale_offer, responses_by_url):
    approve_basket(client)
    responses_by_url[stale_offer.url] = build_product_page(stale_offer, "40.00")

    with time_machine.travel(get_now() + timedelta(minutes=6)):
        assert approve_basket(client, total_pence=4200).status_code == 201


def test_rest_of_basket_can_be_approved_after_failed_refetch(client, session, stale_offer):
    add_new_offer(client, session, price_pence=1000)
    quote = approve_basket(client).json()["quote"]

    approve_basket(client, total_pence=quote["totalPence"])

    assert [checkout["subtotalPence"] for checkout in list_checkouts(client)] == [1000]


def test_fresh_offer_is_not_refetched(client, session, responses_by_url):
    offer = add_new_offer(client, session, fetched_at=get_now() - timedelta(hours=23))
    responses_by_url[offer.url] = build_product_page(offer, "99.00")

    assert approve_basket(client).status_code == 201
