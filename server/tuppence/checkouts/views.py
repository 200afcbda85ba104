"""Builds response bodies from records."""

from tuppence.basket.checkout_routes import PREFILL_BY_ROUTE
from tuppence.basket.models import BasketItem
from tuppence.basket.suggestions import Basket
from tuppence.basket.views import build_alternative_view
from tuppence.checkouts.models import Checkout, CheckoutApproval, CheckoutStatus
from tuppence.checkouts.schemas import ApprovalView, CheckoutView
from tuppence.checkouts.service import list_failed_offer_ids, list_lines


def build_approval_view(approval: CheckoutApproval) -> ApprovalView:
    return ApprovalView(
        id=approval.id,
        fee_pence=approval.fee_pence,
        total_pence=approval.total_pence,
        checkout_ids=[checkout.id for checkout in approval.checkouts],
    )


def build_checkout_view(checkout: Checkout, basket: Basket) -> CheckoutView:
    lines = list_lines(checkout)
    restored_items = _list_restored_items(checkout, basket)
    failed_offer_ids = list_failed_offer_ids(checkout)
    failed_items = [item for item in restored_items if item.offer_id in failed_offer_ids]
    return CheckoutView(
        id=checkout.id,
        retailer=checkout.retailer,
        status=checkout.status,
        prefill=PREFILL_BY_ROUTE[checkout.route],
        lines=lines,
        item_count=sum(line.quantity for line in lines),
        address=checkout.address,
        subtotal_pence=checkout.subtotal_pence,
        retailer_link=checkout.retailer_link,
        policy_links=checkout.policy_links,
        failure_reason=checkout.failure_reason,
        refund_pence=checkout.refund_pence,
        has_items_in_basket=bool(restored_items),
        failed_item_ids=[item.id for item in failed_items],
        alternative=build_alternative_view(basket, failed_items),
        order_id=checkout.order.id if checkout.order else None,
        paid_pence=checkout.order.total_pence if checkout.order else None,
    )


def _list_restored_items(checkout: Checkout, basket: Basket) -> list[BasketItem]:
    if checkout.status is not CheckoutStatus.FAILED:
        return []
    offer_ids = {line.offer_id for line in list_lines(checkout)}
    return [item for item in basket.items if item.offer_id in offer_ids]
