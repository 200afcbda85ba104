import re

import pytest

from dev.retailers.definitions import HARBOUR_HOME, MARLOWE_AND_FINCH, NORTHLIGHT
from dev.retailers.offers import list_offers
from tests.support.demo_sites import (
    get_demo_offer,
    read_filled_fields,
    read_order_lines,
    read_order_total,
    read_texts,
    sites_client,
)

SHOPIFY_VASE = get_demo_offer(HARBOUR_HOME, "Kiln stoneware vase")
SHOPIFY_LAMP = get_demo_offer(HARBOUR_HOME, "Linden oak table lamp")
WOOCOMMERCE_LAMP = get_demo_offer(NORTHLIGHT, "Linden oak table lamp")
VASE_PERMALINK = f"/harbour-home/cart/{SHOPIFY_VASE.checkout_id}:1"


def open_checkout_link(products):
    return sites_client.get("/northlight/checkout-link/", params={"products": products})


def test_cart_permalink_shows_its_items():
    response = sites_client.get(f"{VASE_PERMALINK},{SHOPIFY_LAMP.checkout_id}:2")

    assert read_order_lines(response) == [
        "Kiln stoneware vase Quantity 1 £40.00",
        "Linden oak table lamp Quantity 2 £109.00",
    ]


def test_cart_permalink_fills_in_the_address():
    query = {
        "checkout[email]": "ada@example.com",
        "checkout[shipping_address][address1]": "4 Mill Lane",
        "checkout[shipping_address][zip]": "LS1 4AP",
    }

    response = sites_client.get(VASE_PERMALINK, params=query)

    assert read_filled_fields(response) == {
        "email": "ada@example.com",
        "address1": "4 Mill Lane",
        "postcode": "LS1 4AP",
    }


def test_checkout_keeps_markup_in_an_address_as_text():
    address = '"Tŷ Gwyn" <b>Mill & Weir</b>'

    response = sites_client.get(
        VASE_PERMALINK, params={"checkout[shipping_address][address1]": address}
    )

    assert read_filled_fields(response) == {"address1": address}


@pytest.mark.parametrize("items", ["1:1", f"{SHOPIFY_VASE.sku}:1", f"{SHOPIFY_VASE.checkout_id}:0"])
def test_cart_permalink_returns_404_for_an_invalid_item(items):
    assert sites_client.get(f"/harbour-home/cart/{items}").status_code == 404


@pytest.mark.parametrize(("quantity", "expected_total"), [(1, "£44.00"), (2, "£80.00")])
def test_checkout_charges_delivery_only_below_the_threshold(quantity, expected_total):
    response = sites_client.get(f"/harbour-home/cart/{SHOPIFY_VASE.checkout_id}:{quantity}")

    assert read_order_total(response) == expected_total


def test_checkout_link_shows_its_items_and_no_address():
    response = open_checkout_link(f"{WOOCOMMERCE_LAMP.sku}:2")

    assert read_order_lines(response) == ["Linden oak table lamp Quantity 2 £112.00"]
    assert read_filled_fields(response) == {}


def test_checkout_link_skips_invalid_items():
    response = open_checkout_link(f"1:1,unknown,{WOOCOMMERCE_LAMP.sku}")

    assert read_order_lines(response) == ["Linden oak table lamp Quantity 1 £56.00"]


def test_checkout_names_a_sold_out_item_and_does_not_charge_for_it():
    sold_out = next(offer for offer in list_offers(NORTHLIGHT) if not offer.in_stock)

    response = open_checkout_link(f"{sold_out.sku}:1,{WOOCOMMERCE_LAMP.sku}:1")

    assert sold_out.product.title in read_texts(response, "//*[@role='alert']")[0]
    assert read_order_total(response) == "£56.00"


def test_product_page_form_starts_a_checkout():
    product_page = sites_client.get(get_demo_offer(MARLOWE_AND_FINCH, "Moss linen notebook").url)

    response = sites_client.post(
        "/marlowe-and-finch/checkouts", data=read_filled_fields(product_page)
    )

    assert read_order_lines(response) == ["Moss linen notebook Quantity 1 £16.00"]


def test_paying_shows_an_order_number():
    checkout_page = sites_client.get(VASE_PERMALINK)

    response = sites_client.post(checkout_page.url, data={"first_name": "Ada"})

    assert re.match(r"Thank you, Ada Order number HH-\d{5} ", read_texts(response, "//main")[0])


def test_truncated_checkout_url_shows_an_empty_cart():
    checkout_url = str(sites_client.get(VASE_PERMALINK).url)

    assert read_texts(sites_client.get(checkout_url[:-9]), "//h1") == ["Your basket is empty"]


@pytest.mark.parametrize(
    "path",
    [
        f"/northlight/cart/{WOOCOMMERCE_LAMP.sku}:1",
        "/harbour-home/checkout-link/",
        "/marlowe-and-finch/.well-known/ucp",
    ],
)
def test_route_of_another_platform_returns_404(path):
    assert sites_client.get(path).status_code == 404
