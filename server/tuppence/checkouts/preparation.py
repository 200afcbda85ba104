"""Takes a checkout from `preparing` to `ready` or `failed`."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from tuppence.catalog.models import CheckoutRoute
from tuppence.checkouts import service
from tuppence.checkouts.adapters.base import (
    CheckoutAdapter,
    CheckoutError,
    CheckoutRequest,
    PreparedCheckout,
)
from tuppence.checkouts.adapters.links import ProductPageAdapter, ShopifyAdapter, WooCommerceAdapter
from tuppence.checkouts.adapters.ucp import UcpAdapter
from tuppence.checkouts.models import Checkout, CheckoutStatus, FailureReason
from tuppence.checkouts.offer_refresh import refresh_basket_offers
from tuppence.core.clock import get_now
from tuppence.orders.schemas import DeliveryAddress
from tuppence.runtime import Runtime
from tuppence.users.models import User
from tuppence.users.service import lock_user

PREPARATION_TIMEOUT = timedelta(minutes=2)

logger = logging.getLogger(__name__)


def prepare_checkout(runtime: Runtime, checkout_id: UUID) -> None:
    with runtime.open_transaction() as session:
        checkout = session.get(Checkout, checkout_id)
        if checkout is None or checkout.status is not CheckoutStatus.PREPARING:
            return
        request = build_checkout_request(checkout, session.get_one(User, checkout.user_id))

    outcome: PreparedCheckout | FailureReason
    try:
        outcome = _create_adapter(runtime, checkout.route).prepare_checkout(request)
    except CheckoutError as error:
        logger.warning("checkout %s failed: %s", checkout_id, error)
        outcome = error.reason
    _record_outcome(runtime, checkout, outcome)

    if outcome in (FailureReason.SOLD_OUT, FailureReason.PRICE_INCREASED):
        # The retailer contradicted the catalog, so the restored items need current prices.
        offer_ids = {line.offer_id for line in request.lines}
        refresh_basket_offers(runtime, checkout.user_id, lambda offer: offer.id in offer_ids)


def fail_overdue_checkouts(runtime: Runtime) -> None:
    """Fail and refund the checkouts whose job keeps raising, or whose worker has died."""
    statement = select(Checkout).where(
        Checkout.status == CheckoutStatus.PREPARING,
        Checkout.created_at < get_now() - PREPARATION_TIMEOUT,
    )
    with runtime.open_transaction() as session:
        checkouts = list(session.scalars(statement))
    for checkout in checkouts:
        _record_outcome(runtime, checkout, FailureReason.RETAILER_ERROR)


def build_checkout_request(checkout: Checkout, user: User) -> CheckoutRequest:
    return CheckoutRequest(
        checkout_id=checkout.id,
        website_url=checkout.retailer.website_url.rstrip("/"),
        lines=service.list_lines(checkout),
        address=DeliveryAddress.model_validate(checkout.address),
        buyer_name=user.name,
        buyer_email=user.email,
        buyer_phone=user.phone,
        delivery_pence=checkout.delivery_pence,
        subtotal_pence=checkout.subtotal_pence,
    )


def _create_adapter(runtime: Runtime, route: CheckoutRoute) -> CheckoutAdapter:
    match route:
        case CheckoutRoute.PRODUCT_PAGE:
            return ProductPageAdapter()
        case CheckoutRoute.SHOPIFY:
            return ShopifyAdapter()
        case CheckoutRoute.WOOCOMMERCE:
            return WooCommerceAdapter()
        case CheckoutRoute.UCP:
            return UcpAdapter(runtime.adapters.http_client, runtime.settings.public_url)


def _record_outcome(
    runtime: Runtime, detached_checkout: Checkout, outcome: PreparedCheckout | FailureReason
) -> None:
    with runtime.open_transaction() as session:
        lock_user(session, detached_checkout.user_id)
        checkout = session.get(Checkout, detached_checkout.id)
        if checkout is None or checkout.status is not CheckoutStatus.PREPARING:
            return
        if isinstance(outcome, FailureReason):
            service.mark_failed(session, checkout, outcome)
        else:
            service.mark_ready(session, checkout, outcome)
