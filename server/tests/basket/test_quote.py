import pytest

from tests.support.basket import add_new_offer, get_basket, list_basket_items
from tests.support.catalog import create_offer, create_retailer
from tests.support.records import record_queries
from tuppence.catalog.models import CheckoutRoute


def test_fee_is_five_percent_of_items_and_delivery(client, session):
    add_new_offer(client, session, price_pence=4000, delivery_pence=400)
    add_new_offer(client, session, price_pence=5600)

    basket = get_basket(client)

    assert [group["subtotalPence"] for group in basket["groups"]] == [4400, 5600]
    assert (basket["feePence"], basket["totalPence"]) == (500, 10500)


def test_fee_is_rounded_half_up_once_for_whole_basket(client, session):
    add_new_offer(client, session, price_pence=1005)
    add_new_offer(client, session, price_pence=1005)

    assert get_basket(client)["feePence"] == 101


def test_retailer_charges_its_highest_delivery_once(client, session):
    retailer = create_retailer(session)
    add_new_offer(client, session, retailer=retailer, delivery_pence=300, quantity=3)
    add_new_offer(client, session, retailer=retailer, delivery_pence=700)

    assert get_basket(client)["deliveryPence"] == 700


@pytest.mark.parametrize(
    ("price_pence", "expected_delivery_pence", "expected_free_delivery"),
    [(7499, 400, {"thresholdPence": 7500, "remainingPence": 1}), (7500, 0, None)],
)
def test_delivery_is_free_from_threshold(
    client, session, price_pence, expected_delivery_pence, expected_free_delivery
):
    retailer = create_retailer(session, delivery_pence=400, free_delivery_threshold_pence=7500)
    add_new_offer(client, session, retailer=retailer, price_pence=price_pence)

    [group] = get_basket(client)["groups"]

    assert group["deliveryPence"] == expected_delivery_pence
    assert group["freeDelivery"] == expected_free_delivery


def test_only_item_with_its_own_delivery_has_full_price(client, session):
    add_new_offer(client, session, price_pence=4000, delivery_pence=400)
    add_new_offer(client, session, retailer=add_new_offer(client, session).retailer)

    assert [item["fullPricePence"] for item in list_basket_items(client)] == [4620, None, None]


def test_out_of_stock_item_is_listed_and_costs_nothing(client, session):
    add_new_offer(client, session, delivery_pence=400).in_stock = False
    session.commit()

    basket = get_basket(client)

    assert basket["groups"][0]["items"][0]["isAvailable"] is False
    assert basket["totalPence"] == 0


@pytest.mark.parametrize(
    ("route", "offer_fields", "expected_prefill"),
    [
        (CheckoutRoute.SHOPIFY, {"url": "https://a.example/p?variant=42"}, "items_and_address"),
        (CheckoutRoute.SHOPIFY, {"url": "https://a.example/p?variant=4x"}, "none"),
        (CheckoutRoute.SHOPIFY, {"url": "https://a.example/p"}, "none"),
        (CheckoutRoute.WOOCOMMERCE, {"sku": "123"}, "items"),
        (CheckoutRoute.WOOCOMMERCE, {"sku": "gla_123"}, "items"),
        (CheckoutRoute.WOOCOMMERCE, {"sku": "LAMP-123"}, "none"),
        (CheckoutRoute.UCP, {}, "items_and_address"),
        (CheckoutRoute.PRODUCT_PAGE, {}, "none"),
    ],
)
def test_prefill_is_what_offer_allows(client, session, route, offer_fields, expected_prefill):
    retailer = create_retailer(session, checkout_route=route)
    add_new_offer(client, session, retailer=retailer, **offer_fields)

    assert get_basket(client)["groups"][0]["prefill"] == expected_prefill


def test_prefill_is_none_when_one_shopify_line_has_no_variant_id(client, session):
    retailer = create_retailer(session, checkout_route=CheckoutRoute.SHOPIFY)
    add_new_offer(client, session, retailer=retailer, url="https://a.example/vase?variant=42")
    add_new_offer(client, session, retailer=retailer, url="https://a.example/lamp")

    assert get_basket(client)["groups"][0]["prefill"] == "none"


@pytest.mark.parametrize("line_count", [1, 5])
def test_get_basket_has_fixed_query_count(client, session, runtime, line_count):
    for _ in range(line_count):
        create_offer(session, product=add_new_offer(client, session).product, price_pence=100)

    with record_queries(runtime) as statements:
        get_basket(client)

    assert len(statements) == 4
