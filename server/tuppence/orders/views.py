"""Builds response bodies from records."""

from tuppence.catalog.schemas import RetailerView
from tuppence.orders.models import CloseReason, Order
from tuppence.orders.schemas import DeliveryAddress, OrderView, PurchaseLine, RightView
from tuppence.orders.service import CLOSE_REASONS_BY_STATUS
from tuppence.rights.deadlines import calculate_rights_deadlines


def build_order_view(order: Order) -> OrderView:
    """No field depends on today's date, so a cached copy stays correct."""
    lines = [PurchaseLine.model_validate(line) for line in order.lines]
    items_pence = sum(line.line_total_pence for line in lines)
    return OrderView(
        id=order.id,
        checkout_id=order.checkout_id,
        retailer=RetailerView.model_validate(order.retailer),
        order_number=order.order_number,
        status=order.status,
        lines=lines,
        address=DeliveryAddress.model_validate(order.address),
        item_count=sum(line.quantity for line in lines),
        items_pence=items_pence,
        delivery_pence=order.delivery_pence,
        adjustment_pence=order.total_pence - items_pence - order.delivery_pence,
        total_pence=order.total_pence,
        placed_at=order.placed_at,
        expected_date=order.expected_date,
        arrival_check_date=order.arrival_check_date,
        delivered_date=order.delivered_date,
        problem_reported_at=order.problem_reported_at,
        problem_resolved_at=order.problem_resolved_at,
        closed_at=order.closed_at,
        close_reason=order.close_reason,
        allowed_close_reasons=CLOSE_REASONS_BY_STATUS[order.status],
        rights=_build_right_views(order),
    )


def _build_right_views(order: Order) -> list[RightView]:
    has_contract_ended = order.close_reason not in (None, CloseReason.KEPT)
    if has_contract_ended:
        return []
    rights = calculate_rights_deadlines(order.placed_date, order.delivered_date)
    return [RightView.model_validate(right) for right in rights]
