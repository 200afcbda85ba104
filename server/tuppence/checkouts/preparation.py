"""Takes checkouts from `preparing` to `ready` or `failed`."""

import logging
from concurrent.futures import ThreadPoolExecutor, as_completed
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from tuppence.catalog.models import CheckoutRoute
from tuppence.checkouts import service
from tuppence.checkouts.adapters.base import (
    CheckoutAdapter,
    CheckoutError,
    CheckoutFailure,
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
# The retailer contradicted the catalog, so the restored items need current prices.
CATALOG_FAILURE_REASONS = {FailureReason.SOLD_OUT, FailureReason.PRICE_INCREASED}

Outcome = PreparedCheckout | CheckoutFailure

logger = logging.getLogger(__name__)


def prepare_checkout(runtime: Runtime, checkout_id: UUID) -> None:
    """Prepare it and the rest of its approval concurrently, so that none waits for another."""
    approval_id = select(Checkout.approval_id).filter_by(id=checkout_id).scalar_subquery()
    statement = select(Checkout).filter_by(approval_id=approval_id, status=CheckoutStatus.PREPARING)
    with runtime.open_transaction() as session:
        checkouts = list(session.scalars(statement))
        if not checkouts:
            return
        user = session.get_one(User, checkouts[0].user_id)

    outdated_offer_ids: set[UUID] = set()
    # The threads only call retailers, so the job needs one database connection at a time.
    with ThreadPoolExecutor(len(checkouts)) as executor:
        checkouts_by_future = {
            executor.submit(_run_adapter, runtime, checkout, user): checkout
            for checkout in checkouts
        }
        for future in as_completed(checkouts_by_future):
            checkout, outcome = checkouts_by_future[future], future.result()
            _record_outcome(runtime, checkout, outcome)
            if isinstance(outcome, CheckoutFailure) and outcome.reason in CATALOG_FAILURE_REASONS:
                outdated_offer_ids.update(line.offer_id for line in service.list_lines(checkout))

    if outdated_offer_ids:
        refresh_basket_offers(runtime, user.id, lambda offer: offer.id in outdated_offer_ids)


def fail_overdue_checkouts(runtime: Runtime) -> None:
    """Fail and refund the checkouts whose job keeps raising, or whose worker has died."""
    statement = select(Checkout).where(
        Checkout.status == CheckoutStatus.PREPARING,
        Checkout.created_at < get_now() - PREPARATION_TIMEOUT,
    )
    with runtime.open_transaction() as session:
        checkouts = list(session.scalars(statement))
    for checkout in checkouts:
        _record_outcome(runtime, checkout, CheckoutFailure(FailureReason.RETAILER_ERROR))


def _run_adapter(runtime: Runtime, checkout: Checkout, user: User) -> Outcome:
    adapter = _create_adapter(runtime, checkout.route)
    try:
        return adapter.prepare_checkout(_build_request(checkout, user))
    except CheckoutError as error:
        logger.warning("checkout %s failed: %s", checkout.id, error)
        return error.failure
    except Exception:
        # One retailer's response must not fail the approval's other checkouts.
        logger.exception("adapter of checkout %s raised an exception", checkout.id)
        return CheckoutFailure(FailureReason.RETAILER_ERROR)


def _build_request(checkout: Checkout, user: User) -> CheckoutRequest:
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


def _record_outcome(runtime: Runtime, detached_checkout: Checkout, outcome: Outcome) -> None:
    with runtime.open_transaction() as session:
        lock_user(session, detached_checkout.user_id)
        checkout = session.get(Checkout, detached_checkout.id)
        if checkout is None or checkout.status is not CheckoutStatus.PREPARING:
            return
        if isinstance(outcome, CheckoutFailure):
            service.mark_failed(session, checkout, outcome)
        else:
            service.mark_ready(session, checkout, outcome)
