"""Shopify's cart permalink: https://shopify.dev/docs/apps/build/checkout/create-cart-permalinks"""

import re
from collections import Counter
from collections.abc import Mapping

from fastapi import APIRouter, Request, Response
from fastapi.responses import RedirectResponse

from dev.retailers.cart import Cart, Customer, build_checkout_url
from dev.retailers.dependencies import CurrentRetailer, require_checkout_route
from dev.retailers.offers import find_offer
from dev.retailers.templating import render_page
from tuppence.catalog.models import CheckoutRoute

ITEM_PATTERN = re.compile(r"(?P<variant_id>\d+):(?P<quantity>[1-9]\d{0,5})")
QUERY_KEYS_BY_FIELD = {
    "email": "checkout[email]",
    "first_name": "checkout[shipping_address][first_name]",
    "last_name": "checkout[shipping_address][last_name]",
    "address1": "checkout[shipping_address][address1]",
    "address2": "checkout[shipping_address][address2]",
    "city": "checkout[shipping_address][city]",
    "postcode": "checkout[shipping_address][zip]",
    "phone": "checkout[shipping_address][phone]",
}

router = APIRouter(dependencies=[require_checkout_route(CheckoutRoute.SHOPIFY)])


@router.get("/{slug}/cart/{items}")
def open_cart_permalink(retailer: CurrentRetailer, items: str, request: Request) -> Response:
    """One malformed item or unknown variant invalidates the whole link."""
    quantities: Counter[str] = Counter()
    for item in items.split(","):
        match = ITEM_PATTERN.fullmatch(item)
        if match is None or find_offer(retailer, match["variant_id"]) is None:
            return render_page("not_found.html", status_code=404, retailer=retailer)
        quantities[match["variant_id"]] += int(match["quantity"])
    cart = Cart(quantities=quantities, customer=_parse_customer(request.query_params))
    return RedirectResponse(build_checkout_url(retailer, cart), 302)


def _parse_customer(query: Mapping[str, str]) -> Customer:
    return Customer(**{field: query.get(key, "") for field, key in QUERY_KEYS_BY_FIELD.items()})
