"""The checkout route that a retailer's lines allow, and what each route fills in."""

import re
from collections.abc import Iterable
from enum import StrEnum

from tuppence.catalog.models import CheckoutRoute, Offer, Retailer
from tuppence.catalog.price_refetch import VARIANT_ID_PATTERN

# WooCommerce's own feed extensions prefix the product id.
WOOCOMMERCE_ID_PATTERN = re.compile(r"(?:gla_|woocommerce_gpf_)?([1-9][0-9]*)")


class Prefill(StrEnum):
    ITEMS_AND_ADDRESS = "items_and_address"
    ITEMS = "items"
    NONE = "none"


PREFILL_BY_ROUTE = {
    CheckoutRoute.UCP: Prefill.ITEMS_AND_ADDRESS,
    CheckoutRoute.SHOPIFY: Prefill.ITEMS_AND_ADDRESS,
    CheckoutRoute.WOOCOMMERCE: Prefill.ITEMS,
    CheckoutRoute.PRODUCT_PAGE: Prefill.NONE,
}


def get_retailer_item_id(route: CheckoutRoute, offer: Offer) -> str | None:
    """Return the id by which `route` names the offer, or None if its feed row has none."""
    if route is CheckoutRoute.SHOPIFY:
        match = VARIANT_ID_PATTERN.search(offer.url)
    elif route is CheckoutRoute.WOOCOMMERCE:
        match = WOOCOMMERCE_ID_PATTERN.fullmatch(offer.sku)
    else:
        return offer.sku
    return match[1] if match else None


def resolve_checkout_route(retailer: Retailer, offers: Iterable[Offer]) -> CheckoutRoute:
    """Return the retailer's route, or product pages if its link would omit one of `offers`."""
    route = retailer.checkout_route
    if all(get_retailer_item_id(route, offer) for offer in offers):
        return route
    return CheckoutRoute.PRODUCT_PAGE
