"""Creates orders and changes their status. Load an order with `lock_order` before changing it."""

from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuppence.catalog.models import Retailer
from tuppence.core.clock import get_now, get_today, get_uk_date
from tuppence.core.errors import ConflictError, InvalidInputError
from tuppence.core.live_updates import announce_change
from tuppence.core.pagination import PageRequest, RecordPage, fetch_page
from tuppence.core.records import get_owned_record
from tuppence.core.tags import Tag
from tuppence.core.working_days import add_working_days
from tuppence.orders.models import CloseReason, Order, OrderStatus
from tuppence.orders.schemas import DeliveryAddress, OrderInput, PurchaseLine
from tuppence.users.service import lock_user

CLOSE_REASONS_BY_STATUS = {
    OrderStatus.PLACED: [CloseReason.CANCELLED, CloseReason.REFUNDED],
    OrderStatus.DELIVERED: [CloseReason.KEPT, CloseReason.RETURNED, CloseReason.REFUNDED],
    OrderStatus.PROBLEM: [],
    OrderStatus.CLOSED: [],
}


def create_order(
    session: Session,
    *,
    user_id: UUID,
    checkout_id: UUID,
    retailer: Retailer,
    lines: Sequence[PurchaseLine],
    address: DeliveryAddress,
    delivery_pence: int,
    total_pence: int,
    order_number: str | None = None,
    placed_at: datetime | None = None,
) -> Order:
    """Create the checkout's one order. `total_pence` is what the user paid the retailer."""
    placed_at = placed_at or get_now()
    expected_date = add_working_days(get_uk_date(placed_at), retailer.delivery_working_days)
    order = Order(
        user_id=user_id,
        checkout_id=checkout_id,
        retailer=retailer,
        order_number=order_number,
        lines=[line.model_dump(mode="json", round_trip=True) for line in lines],
        address=address.model_dump(mode="json"),
        delivery_pence=delivery_pence,
        total_pence=total_pence,
        placed_at=placed_at,
        expected_date=expected_date,
        arrival_check_date=expected_date,
    )
    _save_order(session, order)
    return order


def list_orders(
    session: Session, user_id: UUID, status: OrderStatus | None, page: PageRequest
) -> RecordPage[Order]:
    statement = select(Order).filter_by(user_id=user_id)
    if status is not None:
        statement = statement.filter_by(status=status)
    return fetch_page(session, statement, page, time_column=Order.placed_at, id_column=Order.id)


def lock_order(session: Session, user_id: UUID, order_id: UUID) -> Order:
    lock_user(session, user_id)
    return get_owned_record(session, Order, order_id, user_id, lock=True)


def update_order(session: Session, order: Order, fields: OrderInput) -> None:
    order.order_number = fields.order_number
    order.total_pence = fields.total_pence
    _save_order(session, order)


def record_delivery(session: Session, order: Order, delivered_date: date | None) -> None:
    """Set or correct `delivered_date`. None clears it, and asks again on the next working day."""
    if order.status is OrderStatus.CLOSED:
        raise ConflictError("order_status_changed", f"order {order.id} is closed")

    today = get_today()
    if delivered_date is None:
        order.arrival_check_date = max(order.expected_date, add_working_days(today, 1))
    elif not order.placed_date <= delivered_date <= today:
        raise InvalidInputError(
            "invalid_delivered_date",
            f"delivered_date must be between {order.placed_date} and {today}, got {delivered_date}",
        )
    order.delivered_date = delivered_date
    _save_order(session, order)


def close_order(session: Session, order: Order, reason: CloseReason) -> None:
    if order.close_reason is reason:
        return
    if reason not in CLOSE_REASONS_BY_STATUS[order.status]:
        raise ConflictError(
            "order_status_changed", f"reason {reason} is not allowed in status {order.status}"
        )
    _set_close_reason(order, reason)
    _save_order(session, order)


def reopen_order(session: Session, order: Order) -> None:
    _set_close_reason(order, None)
    _save_order(session, order)


def mark_order_problem(session: Session, order: Order) -> None:
    """Record that a dispute is open. A closed order reopens, since a fault can appear later."""
    if order.status is OrderStatus.PROBLEM:
        return
    order.problem_reported_at = get_now()
    order.problem_resolved_at = None
    reopen_order(session, order)


def resolve_order_problem(session: Session, order: Order, *, is_refunded: bool) -> None:
    """Record that the last open dispute has ended. A refund closes the order."""
    if order.status is not OrderStatus.PROBLEM:
        return
    order.problem_resolved_at = get_now()
    if is_refunded:
        _set_close_reason(order, CloseReason.REFUNDED)
    _save_order(session, order)


def _set_close_reason(order: Order, reason: CloseReason | None) -> None:
    order.close_reason = reason
    order.closed_at = None if reason is None else get_now()


def _derive_status(order: Order) -> OrderStatus:
    if order.closed_at is not None:
        return OrderStatus.CLOSED
    if order.problem_reported_at is not None and order.problem_resolved_at is None:
        return OrderStatus.PROBLEM
    return OrderStatus.PLACED if order.delivered_date is None else OrderStatus.DELIVERED


def _save_order(session: Session, order: Order) -> None:
    order.status = _derive_status(order)
    session.add(order)
    session.flush()
    announce_change(session, order.user_id, Tag.ORDERS)
