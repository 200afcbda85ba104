"""WooCommerce's checkout link, for numeric product ids. Its source is `CheckoutLink.php`."""

import re
from collections import Counter

from fastapi import APIRouter, Response
from fastapi.responses import RedirectResponse

from dev.retailers.cart import Cart, build_checkout_url
from dev.retailers.dependencies import CurrentRetailer, require_checkout_route
from tuppence.catalog.models import CheckoutRoute

ITEM_PATTERN = re.compile(r"(?P<product_id>\d+)(?::(?P<quantity>[1-9]\d{0,5})?)?")

router = APIRouter(dependencies=[require_checkout_route(CheckoutRoute.WOOCOMMERCE)])


@router.get("/{slug}/checkout-link/")
def open_checkout_link(retailer: CurrentRetailer, products: str = "") -> Response:
    """A quantity defaults to 1, an invalid item is skipped, and the link carries no address."""
    quantities: Counter[str] = Counter()
    for item in products.split(","):
        if match := ITEM_PATTERN.fullmatch(item):
            quantities[match["product_id"]] += int(match["quantity"] or 1)
    return RedirectResponse(build_checkout_url(retailer, Cart(quantities=quantities)), 302)
