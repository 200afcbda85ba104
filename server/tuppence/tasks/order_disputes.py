"""Keeps an order and its disputes consistent."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuppence.core.errors import InvalidInputError
from tuppence.orders.models import CloseReason, Order
from tuppence.orders.service import (
    lock_order,
    mark_order_problem,
    reopen_order,
    resolve_order_problem,
)
from tuppence.tasks.enums import ACTIVE_STATUSES, DisputeReason, TaskStatus
from tuppence.tasks.models import Task

OPEN_STATUSES = (TaskStatus.AWAITING_APPROVAL, *ACTIVE_STATUSES)


def validate_order_claim(session: Session, order: Order, claim: Task) -> None:
    """Refuse a claim for more than the order's total, counting its approved disputes."""
    claimed_pence = claim.claimed_pence or 0
    if claimed_pence > order.total_pence:
        detail = f"claimed_pence must be at most {order.total_pence}, got {claimed_pence}"
        raise InvalidInputError("claim_exceeds_order_total", detail)

    disputes = [
        task
        for task in _list_disputes(session, order)
        if _is_about_price_paid(task) == _is_about_price_paid(claim)
    ]
    active_pence = sum(
        task.claimed_pence or 0 for task in disputes if task.status in ACTIVE_STATUSES
    )
    available_pence = max(order.total_pence - active_pence - _sum_recovered_pence(disputes), 0)
    if claimed_pence > available_pence:
        detail = f"other disputes leave {available_pence} to claim, got {claimed_pence}"
        raise InvalidInputError("order_already_claimed", detail)


def sync_order_status(session: Session, order: Order | None) -> None:
    """Call after a dispute about `order` opens, ends or is deleted."""
    if order is None:
        return
    order = lock_order(session, order.user_id, order.id)
    disputes = _list_disputes(session, order)
    if any(task.status in OPEN_STATUSES for task in disputes):
        mark_order_problem(session, order)
    else:
        recovered_pence = _sum_recovered_pence(list(filter(_is_about_price_paid, disputes)))
        is_refunded = 0 < order.total_pence <= recovered_pence
        resolve_order_problem(session, order, is_refunded=is_refunded)


def reopen_refunded_order(session: Session, order: Order | None) -> None:
    """Undo the closure that a refund caused, because the refund never arrived."""
    if order is not None and order.close_reason is CloseReason.REFUNDED:
        reopen_order(session, lock_order(session, order.user_id, order.id))


def _list_disputes(session: Session, order: Order) -> list[Task]:
    return list(session.scalars(select(Task).filter_by(order_id=order.id)))


def _is_about_price_paid(task: Task) -> bool:
    """A duplicate charge is a second payment, so its refund leaves the purchase standing."""
    return task.dispute_reason is not DisputeReason.DUPLICATE_CHARGE


def _sum_recovered_pence(disputes: list[Task]) -> int:
    return sum(
        task.outcome_pence or 0
        for task in disputes
        if task.outcome is not None and not task.outcome.is_contested
    )
