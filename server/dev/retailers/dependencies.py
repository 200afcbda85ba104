"""Resolves the `slug` path parameter to a demo retailer."""

from typing import Annotated

from fastapi import Depends, HTTPException, params

from dev.retailers.definitions import RETAILERS, DemoRetailer
from tuppence.catalog.models import CheckoutRoute


def get_retailer(slug: str) -> DemoRetailer:
    for retailer in RETAILERS:
        if retailer.slug == slug:
            return retailer
    raise HTTPException(404, f"no demo retailer has slug {slug!r}")


CurrentRetailer = Annotated[DemoRetailer, Depends(get_retailer)]


def require_checkout_route(checkout_route: CheckoutRoute) -> params.Depends:
    """Return a dependency that answers 404 for a retailer on another platform."""

    def check_checkout_route(retailer: CurrentRetailer) -> None:
        if retailer.checkout_route is not checkout_route:
            raise HTTPException(404, f"{retailer.slug} has no {checkout_route} checkout")

    return Depends(check_checkout_route)
