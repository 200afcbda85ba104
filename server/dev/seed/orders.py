"""Past orders, each with the settled fee of its checkout."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.retailers.definitions import (
    FETTLE,
    HARBOUR_HOME,
    MARLOWE_AND_FINCH,
    NORTHLIGHT,
    DemoRetailer,
)
from tuppence.catalog.models import Offer, Product, Retailer
from tuppence.catalog.pricing import calculate_delivery
from tuppence.core.clock import get_now
from tuppence.fees.models import FeeCharge, FeeSourceType, FeeStatus
from tuppence.fees.rules import calculate_shopping_fee
from tuppence.orders.models import CloseReason, Order
from tuppence.orders.schemas import DeliveryAddress, PurchaseLine
from tuppence.orders.service import close_order, create_order, record_delivery
from tuppence.users.addresses import get_default_address
from tuppence.users.models import User

DELIVERY_DURATION = timedelta(days=3)


def seed_orders(session: Session, user: User) -> None:
    """Give `user` an order that is on its way, one that is due, one delivered and one closed."""
    create_past_order(session, user, MARLOWE_AND_FINCH, ["teapot"], age_days=1)
    create_past_order(session, user, FETTLE, ["mug", "planter"], age_days=8)
    deliver_order(session, create_past_order(session, user, HARBOUR_HOME, ["vase"], age_days=5))

    closed_order = create_past_order(session, user, NORTHLIGHT, ["lamp"], age_days=52)
    deliver_order(session, closed_order)
    close_order(session, closed_order, CloseReason.KEPT)
    closed_order.closed_at = closed_order.placed_at + timedelta(days=10)


def deliver_order(session: Session, order: Order) -> None:
    record_delivery(session, order, order.placed_date + DELIVERY_DURATION)


def create_past_order(
    session: Session,
    user: User,
    demo_retailer: DemoRetailer,
    title_terms: Sequence[str],
    *,
    age_days: int,
) -> Order:
    """Order one product for each of `title_terms`."""
    offers = [_find_offer(session, demo_retailer, term) for term in title_terms]
    items_pence = sum(offer.price_pence for offer in offers)
    delivery_pence = calculate_delivery(
        items_pence,
        [offer.delivery_pence for offer in offers],
        demo_retailer.free_delivery_threshold_pence,
    )
    order = create_order(
        session,
        user_id=user.id,
        checkout_id=uuid4(),
        retailer=offers[0].retailer,
        lines=[_build_purchase_line(offer) for offer in offers],
        address=DeliveryAddress.model_validate(get_default_address(session, user.id)),
        delivery_pence=delivery_pence,
        total_pence=items_pence + delivery_pence,
        order_number=f"{demo_retailer.reference_prefix}-{20602 - 37 * age_days}",
        placed_at=get_now() - timedelta(days=age_days),
    )
    session.add(_build_paid_fee(order))
    return order


def _find_offer(session: Session, demo_retailer: DemoRetailer, title_term: str) -> Offer:
    statement = (
        select(Offer)
        .join(Offer.product)
        .join(Offer.retailer)
        .where(Retailer.slug == demo_retailer.slug, Product.title.icontains(title_term))
    )
    return session.scalars(statement.order_by(Product.title).limit(1)).one()


def _build_purchase_line(offer: Offer) -> PurchaseLine:
    return PurchaseLine(
        product_id=offer.product_id,
        offer_id=offer.id,
        title=offer.product.title,
        variant_label=offer.product.variant_label,
        image_url=offer.product.image_urls[0],
        quantity=1,
        price_pence=offer.price_pence,
    )


def _build_paid_fee(order: Order) -> FeeCharge:
    return FeeCharge(
        user_id=order.user_id,
        source_type=FeeSourceType.BASKET,
        source_id=order.checkout_id,
        amount_pence=calculate_shopping_fee(order.total_pence),
        description=order.retailer.name,
        status=FeeStatus.PAID,
        paid_at=order.placed_at,
        created_at=order.placed_at,
    )
