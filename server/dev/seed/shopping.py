from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.retailers.definitions import HARBOUR_HOME, MARLOWE_AND_FINCH, NORTHLIGHT, DemoRetailer
from tuppence.basket.quote import calculate_quote
from tuppence.basket.service import add_item, list_items
from tuppence.catalog.models import Offer, Product, Retailer
from tuppence.checkouts.approval import approve_basket
from tuppence.checkouts.schemas import ApprovalInput
from tuppence.users.models import User


def seed_shopping(session: Session, user: User) -> None:
    """Give `user` an unpaid checkout, which the worker prepares, and a basket with a saving."""
    add_offers(session, user, get_demo_offer(session, "Moss linen notebook", MARLOWE_AND_FINCH))
    total_pence = calculate_quote(list_items(session, user.id)).total_pence
    approval = ApprovalInput(approved_total_pence=total_pence)
    approve_basket(session, user.id, str(uuid4()), approval, fee_payer=None)
    seed_basket(session, user)


def seed_basket(session: Session, user: User) -> None:
    """Add £40 with £4 delivery at one retailer, and £56 at another."""
    add_offers(
        session,
        user,
        get_demo_offer(session, "Kiln stoneware vase", HARBOUR_HOME),
        get_demo_offer(session, "Linden oak table lamp", NORTHLIGHT),
    )


def add_offers(session: Session, user: User, *offers: Offer, quantity: int = 1) -> None:
    for offer in offers:
        add_item(session, user.id, offer.id, quantity)


def get_demo_offer(session: Session, title: str, retailer: DemoRetailer) -> Offer:
    statement = select(Offer).join(Offer.product).join(Offer.retailer)
    return session.scalars(
        statement.where(Product.title == title, Retailer.slug == retailer.slug)
    ).one()
