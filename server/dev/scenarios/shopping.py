from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.retailers.definitions import (
    FETTLE,
    HARBOUR_HOME,
    MARLOWE_AND_FINCH,
    NORTHLIGHT,
    RETAILERS,
    SITES_URL,
    DemoRetailer,
)
from dev.seed.shopping import add_offers, get_demo_offer, seed_basket
from tuppence.basket.models import MAX_RETAILER_LINE_COUNT
from tuppence.catalog.models import CheckoutRoute, Offer, Product, Retailer
from tuppence.core.clock import get_now
from tuppence.users.models import User


def copy_demo_offer(session: Session, title: str, demo_retailer: DemoRetailer) -> Offer:
    """Copy an offer with its product and retailer, so that a scenario can alter them."""
    source = get_demo_offer(session, title, demo_retailer)
    retailer = Retailer(
        slug=f"{demo_retailer.slug}-{uuid4().hex[:8]}",
        name=demo_retailer.name,
        website_url=demo_retailer.website_url,
        delivery_pence=demo_retailer.delivery_pence,
        free_delivery_threshold_pence=demo_retailer.free_delivery_threshold_pence,
        delivery_working_days=demo_retailer.delivery_working_days,
        checkout_route=demo_retailer.checkout_route,
    )
    offer = Offer(
        product=Product(
            title=title, brand=source.product.brand, image_urls=source.product.image_urls
        ),
        retailer=retailer,
        sku=source.sku,
        price_pence=source.price_pence,
        delivery_pence=source.delivery_pence,
        in_stock=True,
        url=source.url,
        fetched_at=get_now(),
    )
    session.add(offer)
    session.flush()
    return offer


def seed_every_route_basket(session: Session, user: User) -> None:
    seed_basket(session, user)
    add_offers(session, user, get_demo_offer(session, "Fjord stoneware mug", FETTLE), quantity=2)
    for title in ("Moss linen notebook", "Line indoor watering can"):
        add_offers(session, user, get_demo_offer(session, title, MARLOWE_AND_FINCH))


def seed_failing_retailer_basket(session: Session, user: User) -> None:
    """Like `seed_basket`, but the second retailer's site answers 404."""
    vase = get_demo_offer(session, "Kiln stoneware vase", HARBOUR_HOME)
    lamp = copy_demo_offer(session, "Linden oak table lamp", NORTHLIGHT)
    lamp.retailer.checkout_route = CheckoutRoute.UCP
    lamp.retailer.website_url = f"{SITES_URL}/missing"
    add_offers(session, user, vase, lamp)


def seed_sold_out_at_checkout(session: Session, user: User) -> None:
    add_offers(session, user, get_demo_offer(session, "Wiggle ring mug", FETTLE))


def seed_stale_offer(session: Session, user: User) -> None:
    """Add an offer that cost £30.00 two days ago. Its product page now says £33.50."""
    offer = copy_demo_offer(session, "Regn watering can", NORTHLIGHT)
    offer.price_pence = 3000
    offer.fetched_at -= timedelta(days=2)
    add_offers(session, user, offer)


def seed_edge_case_basket(session: Session, user: User) -> None:
    """Add a line with long names, no picture and a high price, and a line that has sold out."""
    expensive_offer = copy_demo_offer(session, "Linden oak table lamp", NORTHLIGHT)
    sold_out_offer = copy_demo_offer(session, "Kiln stoneware vase", HARBOUR_HOME)
    add_offers(session, user, expensive_offer, quantity=10)
    add_offers(session, user, sold_out_offer)
    sold_out_offer.in_stock = False
    expensive_offer.price_pence = 123_456
    expensive_offer.retailer.name = "The Llanfairpwllgwyngyll Furniture and Lighting Company"
    expensive_offer.product.title = "Hand-finished Chesterfield corner sofa with storage footstool"
    expensive_offer.product.variant_label = "Left-hand facing, oxblood"
    expensive_offer.product.image_urls = []


def seed_full_basket(session: Session, user: User) -> None:
    """Add the maximum number of lines from every demo retailer."""
    for retailer in RETAILERS:
        statement = (
            select(Offer)
            .join(Offer.retailer)
            .where(Retailer.slug == retailer.slug, Offer.in_stock)
            .order_by(Offer.sku)
            .limit(MAX_RETAILER_LINE_COUNT)
        )
        add_offers(session, user, *session.scalars(statement))


SCENARIOS = {
    "full_basket": seed_full_basket,
    "two_retailer_basket": seed_basket,
    "every_route_basket": seed_every_route_basket,
    "failing_retailer_basket": seed_failing_retailer_basket,
    "sold_out_at_checkout": seed_sold_out_at_checkout,
    "stale_offer": seed_stale_offer,
    "edge_case_basket": seed_edge_case_basket,
}
