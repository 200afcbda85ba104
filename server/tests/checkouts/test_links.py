from urllib.parse import parse_qsl, urlsplit

from tests.support.basket import add_new_offer
from tests.support.catalog import create_retailer
from tests.support.checkouts import prepare_checkouts
from tuppence.catalog.models import CheckoutRoute
from tuppence.users.addresses import get_default_address


def prepare_shopify_link(client, session, runtime):
    retailer = create_retailer(session, checkout_route=CheckoutRoute.SHOPIFY)
    add_new_offer(client, session, 2, retailer=retailer, url="https://a.example/vase?variant=11")
    add_new_offer(client, session, retailer=retailer, url="https://a.example/mug?a=1&variant=22#b")
    [checkout] = prepare_checkouts(client, runtime)
    return urlsplit(checkout["retailerLink"])


def test_shopify_permalink_has_items_and_address(client, session, runtime, user):
    link = prepare_shopify_link(client, session, runtime)

    assert link.path == "/cart/11:2,22:1"
    assert dict(parse_qsl(link.query, keep_blank_values=True)) == {
        "checkout[email]": user.email,
        "checkout[shipping_address][first_name]": "Sam",
        "checkout[shipping_address][last_name]": "Taylor",
        "checkout[shipping_address][address1]": "1 Example Street",
        "checkout[shipping_address][city]": "Bristol",
        "checkout[shipping_address][zip]": "BS1 4DJ",
        "checkout[shipping_address][country]": "GB",
    }


def test_shopify_permalink_escapes_address_text(client, session, runtime, user):
    line1 = "Flat #2 & 3+4, Tŷ Gwyn?discount=X"
    get_default_address(session, user.id).line1 = line1

    link = prepare_shopify_link(client, session, runtime)

    assert dict(parse_qsl(link.query))["checkout[shipping_address][address1]"] == line1


def test_guernsey_address_has_its_own_country_code(client, session, runtime, user):
    get_default_address(session, user.id).postcode = "GY1 1AA"

    link = prepare_shopify_link(client, session, runtime)

    assert dict(parse_qsl(link.query))["checkout[shipping_address][country]"] == "GG"


def test_woocommerce_link_has_product_ids_and_quantities(client, session, runtime):
    retailer = create_retailer(
        session, checkout_route=CheckoutRoute.WOOCOMMERCE, website_url="https://a.example/"
    )
    add_new_offer(client, session, 2, retailer=retailer, sku="123")
    add_new_offer(client, session, retailer=retailer, sku="gla_456")

    [checkout] = prepare_checkouts(client, runtime)

    assert checkout["retailerLink"] == "https://a.example/checkout-link/?products=123:2,456:1"


def test_shopify_lines_without_variant_id_each_have_product_page(client, session, runtime):
    retailer = create_retailer(session, checkout_route=CheckoutRoute.SHOPIFY)
    urls = [add_new_offer(client, session, retailer=retailer).url for _ in range(2)]

    [checkout] = prepare_checkouts(client, runtime)

    assert (checkout["prefill"], checkout["retailerLink"]) == ("none", urls[0])
    assert [line["productUrl"] for line in checkout["lines"]] == urls
