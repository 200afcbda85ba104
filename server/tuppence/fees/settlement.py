"""Sends pending fees and refunds to the gateway.

The FeeCharge's id is the idempotency key, so a repeated or concurrent attempt moves money once.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from tuppence.core.clock import get_now
from tuppence.core.money import format_pence
from tuppence.core.outbox import enqueue_job
from tuppence.fees.charges import (
    SETTLE_FEE_CHARGE_JOB,
    announce_fee_change,
    enqueue_settlement,
    list_pending_charges,
)
from tuppence.fees.models import FeeCharge, FeeStatus, PaymentMethod
from tuppence.fees.payer import FeePayer, PaymentStatus
from tuppence.notifications.models import NotificationKind
from tuppence.notifications.service import notify_user
from tuppence.runtime import Runtime
from tuppence.users.service import lock_user

# Longer than the outbox's delays, because card networks limit the retries of a declined card.
FIRST_DECLINE_DELAY = timedelta(hours=1)
MAX_DECLINE_DOUBLINGS = 7
NO_GATEWAY_DELAY = timedelta(days=1)


def settle_fee_charge(runtime: Runtime, charge_id: UUID) -> None:
    """Make one attempt. A FeeGatewayError propagates, so that the outbox retries the job."""
    fee_payer = runtime.adapters.fee_payer
    with runtime.open_transaction() as session:
        charge = session.get_one(FeeCharge, charge_id)
        has_later_job = charge.retry_at is not None and charge.retry_at > get_now()
        if charge.status is not FeeStatus.PENDING or has_later_job:
            return
        if fee_payer is None:
            due_at = get_now() + NO_GATEWAY_DELAY
            enqueue_job(session, SETTLE_FEE_CHARGE_JOB, charge_id, due_at=due_at)
            return

    _attempt_payment(runtime, fee_payer, charge, notifies_user=True)


def close_fee_account(runtime: Runtime, user_id: UUID) -> None:
    """Settle what can be settled, write off the other fees and unlink every row from the user.

    Call it before deleting the user. After a FeeGatewayError, call it again.
    """
    fee_payer = runtime.adapters.fee_payer
    if fee_payer is not None:
        with runtime.open_transaction() as session:
            pending_charges = list_pending_charges(session, user_id)
        for charge in pending_charges:
            _attempt_payment(runtime, fee_payer, charge, notifies_user=False)
        fee_payer.delete_customer(user_id)

    with runtime.open_transaction() as session:
        anonymize_fee_charges(session, user_id)


def anonymize_fee_charges(session: Session, user_id: UUID) -> None:
    """Write off the user's unpaid fees and unlink every row, without calling the gateway."""
    lock_user(session, user_id)
    unpaid_fee_ids = select(FeeCharge.id).filter_by(
        user_id=user_id, status=FeeStatus.PENDING, original_charge_id=None
    )
    user_charges = update(FeeCharge).filter_by(user_id=user_id)
    session.execute(
        user_charges.where(
            FeeCharge.id.in_(unpaid_fee_ids) | FeeCharge.original_charge_id.in_(unpaid_fee_ids)
        ).values(status=FeeStatus.FAILED)
    )
    session.execute(user_charges.values(user_id=None, description=""))


def calculate_decline_delay(decline_count: int) -> timedelta:
    multiplier: int = 2 ** min(decline_count - 1, MAX_DECLINE_DOUBLINGS)
    return FIRST_DECLINE_DELAY * multiplier


def _attempt_payment(
    runtime: Runtime, fee_payer: FeePayer, charge: FeeCharge, *, notifies_user: bool
) -> None:
    if charge.original_charge_id is None:
        _collect_fee(runtime, fee_payer, charge, notifies_user=notifies_user)
    else:
        _pay_refund(runtime, fee_payer, charge)


def _collect_fee(
    runtime: Runtime, fee_payer: FeePayer, charge: FeeCharge, *, notifies_user: bool
) -> None:
    with runtime.open_transaction() as session:
        card_token = _get_card_token(session, charge)
    if charge.user_id is None or card_token is None:
        return  # Saving a card enqueues the fee again.

    status = fee_payer.charge(
        charge.user_id, charge.amount_pence, card_token=card_token, idempotency_key=charge.id
    )
    with runtime.open_transaction() as session:
        charge = _lock_charge(session, charge)
        # The decline of a card that was replaced during the call must not delay the new card.
        if status is PaymentStatus.PAID or _get_card_token(session, charge) == card_token:
            _record_status(session, charge, status)
            if notifies_user:
                _notify_first_decline(session, charge)


def _notify_first_decline(session: Session, charge: FeeCharge) -> None:
    if charge.user_id is not None and charge.is_declined and charge.decline_count == 1:
        notify_user(
            session,
            charge.user_id,
            NotificationKind.ACCOUNT_ACTION,
            title="Please update your card",
            body=f"Your card was declined for our {format_pence(charge.amount_pence)} fee.",
            path="payment-method",
        )


def _pay_refund(runtime: Runtime, fee_payer: FeePayer, refund: FeeCharge) -> None:
    with runtime.open_transaction() as session:
        original_charge = session.get_one(FeeCharge, refund.original_charge_id)
    if original_charge.status is not FeeStatus.PAID:
        return  # The original charge's settlement enqueues the refund again.

    status = fee_payer.refund(original_charge.id, -refund.amount_pence, idempotency_key=refund.id)
    with runtime.open_transaction() as session:
        _record_status(session, _lock_charge(session, refund), status)


def _get_card_token(session: Session, charge: FeeCharge) -> str | None:
    return session.scalar(select(PaymentMethod.token).filter_by(user_id=charge.user_id))


def _lock_charge(session: Session, charge: FeeCharge) -> FeeCharge:
    if charge.user_id is not None:
        lock_user(session, charge.user_id)
    return session.get_one(FeeCharge, charge.id, with_for_update=True)


def _record_status(session: Session, charge: FeeCharge, status: PaymentStatus) -> None:
    if charge.status is FeeStatus.PAID:
        return
    if status is PaymentStatus.FAILED:
        charge.decline_count += 1
        charge.retry_at = get_now() + calculate_decline_delay(charge.decline_count)
        enqueue_settlement(session, charge)
        return

    charge.status = FeeStatus.PAID
    charge.paid_at = get_now()
    announce_fee_change(session, charge)
    for refund in session.scalars(select(FeeCharge).filter_by(original_charge_id=charge.id)):
        # A fee can be written off, with its refunds, while a call that collects it is in flight.
        refund.status = FeeStatus.PENDING
        enqueue_settlement(session, refund)
