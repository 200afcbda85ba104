"""Lists checkouts and changes their status. Load one with `lock_checkout` before changing it."""

from collections import Counter
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, or_, select
from sqlalchemy.orm import Session

from tuppence.basket.models import BasketItem
from tuppence.basket.service import record_offer_failures, restore_items
from tuppence.checkouts.adapters.base import CheckoutFailure, PreparedCheckout
from tuppence.checkouts.models import Checkout, CheckoutStatus
from tuppence.checkouts.schemas import CheckoutLine, CheckoutPaymentInput
from tuppence.core.clock import get_now
from tuppence.core.errors import ConflictError, InvalidInputError, NotFoundError
from tuppence.core.live_updates import announce_change
from tuppence.core.pagination import PageRequest, RecordPage, fetch_page
from tuppence.core.records import get_owned_record
from tuppence.core.tags import Tag
from tuppence.fees.charges import create_fee_refund, get_fee_charge
from tuppence.fees.models import FeeSourceType
from tuppence.fees.rules import calculate_shopping_fee
from tuppence.orders.schemas import DeliveryAddress, PurchaseLine
from tuppence.orders.service import create_order
from tuppence.users.service import lock_user

FINISHED_LISTING_DURATION = timedelta(hours=24)


def list_checkouts(session: Session, user_id: UUID, page: PageRequest) -> RecordPage[Checkout]:
    statement = _select_listed_checkouts(user_id)
    return fetch_page(
        session, statement, page, time_column=Checkout.created_at, id_column=Checkout.id
    )


def count_checkouts_by_status(session: Session, user_id: UUID) -> Counter[CheckoutStatus]:
    statement = _select_listed_checkouts(user_id).with_only_columns(Checkout.status)
    return Counter(session.scalars(statement))


def get_checkout(session: Session, user_id: UUID, checkout_id: UUID) -> Checkout:
    checkout = get_owned_record(session, Checkout, checkout_id, user_id)
    if checkout.is_removed:
        raise NotFoundError("Checkout", checkout_id)
    return checkout


def lock_checkout(session: Session, user_id: UUID, checkout_id: UUID) -> Checkout:
    """Lock the user rather than the row, because a refund depends on the sibling checkouts."""
    lock_user(session, user_id)
    return get_checkout(session, user_id, checkout_id)


def list_lines(checkout: Checkout) -> list[CheckoutLine]:
    return [CheckoutLine.model_validate(line) for line in checkout.lines]


def list_failed_offer_ids(checkout: Checkout) -> list[UUID]:
    """Return the offers that caused the failure or, if none is known to have, every offer."""
    lines = list_lines(checkout)
    causes = [line for line in lines if line.is_failure_cause]
    return [line.offer_id for line in causes or lines]


def mark_ready(session: Session, checkout: Checkout, prepared: PreparedCheckout) -> None:
    _require_status(checkout, CheckoutStatus.PREPARING)
    checkout.status = CheckoutStatus.READY
    checkout.retailer_link = prepared.retailer_link
    checkout.policy_links = [link.model_dump() for link in prepared.policy_links]
    announce_change(session, checkout.user_id, Tag.CHECKOUTS)


def mark_paid(session: Session, checkout: Checkout, payment: CheckoutPaymentInput) -> None:
    """Create the checkout's order. A repeated call changes nothing."""
    if checkout.status is CheckoutStatus.PAID:
        return
    _require_status(checkout, CheckoutStatus.READY)
    checkout.order = create_order(
        session,
        user_id=checkout.user_id,
        checkout_id=checkout.id,
        retailer=checkout.retailer,
        lines=[PurchaseLine.model_validate(line) for line in checkout.lines],
        address=DeliveryAddress.model_validate(checkout.address),
        delivery_pence=checkout.delivery_pence,
        total_pence=checkout.subtotal_pence if payment.total_pence is None else payment.total_pence,
        order_number=payment.order_number,
    )
    _finish_checkout(session, checkout, CheckoutStatus.PAID)


def mark_failed(session: Session, checkout: Checkout, failure: CheckoutFailure) -> None:
    """Refund its share of the fee and restore its items. A repeated call changes nothing."""
    if checkout.status is CheckoutStatus.FAILED:
        return
    _require_status(checkout, CheckoutStatus.PREPARING, CheckoutStatus.READY)
    _record_failure_cause(checkout, failure)
    checkout.retailer_link = None
    checkout.refund_pence = _calculate_refund(session, checkout)
    if charge := get_fee_charge(session, FeeSourceType.BASKET, checkout.approval_id):
        create_fee_refund(session, charge, checkout.refund_pence, checkout.retailer.name)
    items = [
        BasketItem(
            user_id=checkout.user_id,
            offer_id=line.offer_id,
            product_id=line.product_id,
            quantity=line.quantity,
        )
        for line in list_lines(checkout)
    ]
    restore_items(session, checkout.user_id, items)
    record_offer_failures(session, checkout.user_id, list_failed_offer_ids(checkout))
    _finish_checkout(session, checkout, CheckoutStatus.FAILED)


def remove_checkout(session: Session, checkout: Checkout) -> None:
    """Hide the checkout without a refund. One that is preparing may still earn its refund."""
    _require_status(checkout, CheckoutStatus.READY, CheckoutStatus.FAILED, CheckoutStatus.PAID)
    checkout.is_removed = True
    announce_change(session, checkout.user_id, Tag.CHECKOUTS)


def _select_listed_checkouts(user_id: UUID) -> Select[Checkout]:
    is_recent = Checkout.finished_at > get_now() - FINISHED_LISTING_DURATION
    return select(Checkout).where(
        Checkout.user_id == user_id,
        ~Checkout.is_removed,
        or_(Checkout.finished_at.is_(None), is_recent),
    )


def _record_failure_cause(checkout: Checkout, failure: CheckoutFailure) -> None:
    lines = list_lines(checkout)
    if not set(failure.offer_ids) <= {line.offer_id for line in lines}:
        detail = f"offerIds must all be lines of checkout {checkout.id}"
        raise InvalidInputError("invalid_request", detail)
    for line in lines:
        line.is_failure_cause = line.offer_id in failure.offer_ids
        line.stock_count = failure.stock_count_by_offer_id.get(line.offer_id)
    checkout.lines = [line.model_dump(mode="json", round_trip=True) for line in lines]
    checkout.failure_reason = failure.reason


def _calculate_refund(session: Session, checkout: Checkout) -> int:
    """Return the fee with `checkout` minus the fee without it, so that refunds always add up."""
    remaining_pence = sum(
        session.scalars(
            select(Checkout.subtotal_pence).where(
                Checkout.approval_id == checkout.approval_id,
                Checkout.status != CheckoutStatus.FAILED,
                Checkout.id != checkout.id,
            )
        )
    )
    previous_fee_pence = calculate_shopping_fee(remaining_pence + checkout.subtotal_pence)
    return previous_fee_pence - calculate_shopping_fee(remaining_pence)


def _finish_checkout(session: Session, checkout: Checkout, status: CheckoutStatus) -> None:
    checkout.status = status
    checkout.finished_at = get_now()
    announce_change(session, checkout.user_id, Tag.CHECKOUTS)


def _require_status(checkout: Checkout, *statuses: CheckoutStatus) -> None:
    if checkout.status not in statuses:
        detail = f"checkout {checkout.id} is {checkout.status}, expected {' or '.join(statuses)}"
        raise ConflictError("checkout_status_conflict", detail)
