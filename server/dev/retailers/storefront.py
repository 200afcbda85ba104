"""The pages that every demo retailer has before checkout."""

from typing import Literal

from fastapi import APIRouter, Response

from dev.retailers.definitions import RETAILERS
from dev.retailers.dependencies import CurrentRetailer
from dev.retailers.feed import build_json_ld, render_product_feed
from dev.retailers.offers import list_offers
from dev.retailers.templating import render_page

router = APIRouter()


@router.get("/")
def show_index() -> Response:
    return render_page("index.html", retailers=RETAILERS)


@router.get("/{slug}")
def show_front_page(retailer: CurrentRetailer, department: str = "Home") -> Response:
    offers = list_offers(retailer)
    return render_page(
        "front_page.html",
        retailer=retailer,
        departments=sorted({offer.product.department for offer in offers}),
        selected_department=department,
        offers=[offer for offer in offers if offer.product.department == department],
    )


@router.get("/{slug}/feed.xml")
def get_product_feed(retailer: CurrentRetailer) -> Response:
    return Response(render_product_feed(retailer), media_type="application/xml")


@router.get("/{slug}/products/{handle}")
def show_product(retailer: CurrentRetailer, handle: str, variant: str = "") -> Response:
    variants = [offer for offer in list_offers(retailer) if offer.product.handle == handle]
    if not variants:
        return render_page("not_found.html", status_code=404, retailer=retailer)
    offer = next((offer for offer in variants if offer.checkout_id == variant), variants[0])
    return render_page(
        "product.html",
        retailer=retailer,
        offer=offer,
        variants=variants,
        json_ld=build_json_ld(offer),
    )


@router.get("/{slug}/policies/{policy}")
def show_policy(retailer: CurrentRetailer, policy: Literal["terms", "privacy"]) -> Response:
    return render_page("policy.html", retailer=retailer, policy=policy)
