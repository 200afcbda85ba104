"""The one saved card from which a user's fees are collected."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from tuppence.core.errors import ConflictError
from tuppence.core.live_updates import announce_change
from tuppence.core.tags import Tag
from tuppence.fees.charges import enqueue_settlement, list_pending_charges
from tuppence.fees.models import FeeCharge, PaymentMethod
from tuppence.fees.payer import FeePayer, GatewayCard
from tuppence.users.service import lock_user


def get_payment_method(session: Session, user_id: UUID) -> PaymentMethod | None:
    return session.get(PaymentMethod, user_id)


def require_payment_method(session: Session, user_id: UUID, fee_payer: FeePayer | None) -> None:
    """Refuse an approval without a saved card, unless no gateway is configured."""
    if fee_payer is not None and get_payment_method(session, user_id) is None:
        raise ConflictError("payment_method_required", f"user {user_id} has no payment method")


def list_pending_fees(session: Session, user_id: UUID) -> list[FeeCharge]:
    return [charge for charge in list_pending_charges(session, user_id) if charge.amount_pence > 0]


def save_payment_method(session: Session, card: GatewayCard) -> None:
    """Replace the customer's card, and retry their pending fees on it at once."""
    user_id = card.customer_id
    lock_user(session, user_id)
    session.merge(
        PaymentMethod(user_id=user_id, token=card.token, brand=card.brand, last_four=card.last_four)
    )
    for charge in list_pending_fees(session, user_id):
        charge.decline_count = 0
        charge.retry_at = None
        enqueue_settlement(session, charge)
    announce_change(session, user_id, Tag.PAYMENT_METHOD)


def delete_payment_method(session: Session, user_id: UUID) -> None:
    lock_user(session, user_id)
    if list_pending_fees(session, user_id):
        raise ConflictError("fee_pending", f"user {user_id} has a pending fee")
    session.execute(delete(PaymentMethod).filter_by(user_id=user_id))
    announce_change(session, user_id, Tag.PAYMENT_METHOD)
