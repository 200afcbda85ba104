"""Opens the demo retailers' sites in process, and reads their pages."""

from fastapi.testclient import TestClient
from lxml import html

from dev.retailers.definitions import SITES_URL
from dev.retailers.offers import list_offers
from dev.sites import app

sites_client = TestClient(app, base_url=SITES_URL)


def get_demo_offer(retailer, title):
    return next(offer for offer in list_offers(retailer) if offer.product.title == title)


def read_texts(response, xpath):
    elements = html.fromstring(response.text).xpath(xpath)
    return [" ".join(element.text_content().split()) for element in elements]


def read_order_lines(response):
    return read_texts(response, "//ul[@aria-labelledby='order-summary']/li")


def read_order_total(response):
    return read_texts(response, "//dt[.='Total']/following-sibling::dd")[0]


def read_filled_fields(response):
    fields = html.fromstring(response.text).forms[0].fields
    return {name: value for name, value in fields.items() if value}
