import json
from io import BytesIO

import pytest
from lxml import etree
from PIL import Image

from dev.retailers.definitions import HARBOUR_HOME, RETAILERS
from dev.retailers.offers import list_all_offers
from tests.support.demo_sites import get_demo_offer, read_texts, sites_client

AVAILABILITY_BY_SCHEMA_URL = {
    "https://schema.org/InStock": "in_stock",
    "https://schema.org/OutOfStock": "out_of_stock",
}


def fetch_feed_items(retailer):
    feed = etree.fromstring(sites_client.get(retailer.feed_url).content)
    return [
        {etree.QName(field).localname: field.text for field in item} for item in feed.iter("item")
    ]


def fetch_json_ld(url):
    [script] = read_texts(sites_client.get(url), "//script[@type='application/ld+json']")
    return json.loads(script)


def test_index_lists_every_retailer():
    assert read_texts(sites_client.get("/"), "//h2") == [retailer.name for retailer in RETAILERS]


def test_front_page_lists_only_the_selected_department():
    response = sites_client.get("/harbour-home", params={"department": "Lighting"})

    assert "Linden oak table lamp" in response.text
    assert "Kiln stoneware vase" not in response.text


@pytest.mark.parametrize("retailer", RETAILERS, ids=lambda retailer: retailer.slug)
def test_json_ld_agrees_with_every_feed_item(retailer):
    items = fetch_feed_items(retailer)

    assert items
    for item in items:
        product = fetch_json_ld(item["link"])
        offer = product["offers"]
        assert (product["sku"], product["gtin13"]) == (item["id"], item["gtin"])
        assert f"{offer['price']} {offer['priceCurrency']}" == item.get("sale_price", item["price"])
        assert AVAILABILITY_BY_SCHEMA_URL[offer["availability"]] == item["availability"]


def test_out_of_stock_product_page_has_no_buy_button():
    offer = next(offer for offer in list_all_offers() if not offer.in_stock)

    response = sites_client.get(offer.url)

    assert "Sold out" in response.text
    assert read_texts(response, "//button") == []


def test_image_urls_serve_the_full_image_and_a_close_up():
    product = get_demo_offer(HARBOUR_HOME, "Kiln stoneware vase").product

    sizes = [Image.open(BytesIO(sites_client.get(url).content)).size for url in product.image_urls]

    assert sizes == [(800, 800), (500, 500)]


@pytest.mark.parametrize("path", ["/unknown", "/fettle/products/unknown", "/images/unknown.webp"])
def test_unknown_path_returns_404(path):
    assert sites_client.get(path).status_code == 404
