"""Records fees and refunds. `settlement` sends them to the gateway after the commit."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tuppence.core.live_updates import announce_change
from tuppence.core.outbox import enqueue_job
from tuppence.core.pagination import PageRequest, RecordPage, fetch_page
from tuppence.core.tags import Tag
from tuppence.fees.models import IS_ORIGINAL_CHARGE, FeeCharge, FeeSourceType, FeeStatus

SETTLE_FEE_CHARGE_JOB = "settle_fee_charge"


def create_fee_charge(
    session: Session,
    user_id: UUID,
    source_type: FeeSourceType,
    source_id: UUID,
    amount_pence: int,
    description: str = "",
) -> FeeCharge | None:
    """Charge the source's one fee. A repeated call returns the first charge, unchanged.

    `description` names the retailers or the provider in the user's fee history.
    """
    if amount_pence < 0:
        raise ValueError(f"amount_pence must be >= 0, got {amount_pence}")
    if amount_pence == 0:
        return None

    charge = session.scalar(
        insert(FeeCharge)
        .values(
            user_id=user_id,
            source_type=source_type,
            source_id=source_id,
            amount_pence=amount_pence,
            description=description,
        )
        .on_conflict_do_nothing(
            index_elements=[FeeCharge.source_type, FeeCharge.source_id],
            index_where=IS_ORIGINAL_CHARGE,
        )
        .returning(FeeCharge)
    )
    if charge is None:
        return get_fee_charge(session, source_type, source_id)
    enqueue_settlement(session, charge)
    return charge


def create_fee_refund(
    session: Session, charge: FeeCharge, amount_pence: int, description: str = ""
) -> FeeCharge | None:
    """Refund a positive `amount_pence` of `charge`. `description` defaults to the charge's."""
    # The lock serializes this refund with other refunds and with the charge's settlement.
    session.refresh(charge, with_for_update=True)
    refundable_pence = calculate_refundable_pence(session, charge)
    if not 0 <= amount_pence <= refundable_pence:
        raise ValueError(
            f"amount_pence must be between 0 and {refundable_pence}, got {amount_pence}"
        )
    if amount_pence == 0:
        return None

    refund = FeeCharge(
        user_id=charge.user_id,
        source_type=charge.source_type,
        source_id=charge.source_id,
        original_charge_id=charge.id,
        amount_pence=-amount_pence,
        description=description or charge.description,
    )
    session.add(refund)
    session.flush()
    enqueue_settlement(session, refund)
    return refund


def get_fee_charge(
    session: Session, source_type: FeeSourceType, source_id: UUID
) -> FeeCharge | None:
    statement = select(FeeCharge).filter_by(source_type=source_type, source_id=source_id)
    return session.scalar(statement.where(IS_ORIGINAL_CHARGE))


def list_fee_charges(session: Session, user_id: UUID, page: PageRequest) -> RecordPage[FeeCharge]:
    statement = select(FeeCharge).filter_by(user_id=user_id)
    return fetch_page(
        session, statement, page, time_column=FeeCharge.created_at, id_column=FeeCharge.id
    )


def list_pending_charges(session: Session, user_id: UUID) -> list[FeeCharge]:
    """Return the user's pending rows, with fees before refunds."""
    statement = select(FeeCharge).filter_by(user_id=user_id, status=FeeStatus.PENDING)
    return list(session.scalars(statement.order_by(FeeCharge.amount_pence.desc())))


def calculate_refundable_pence(session: Session, charge: FeeCharge) -> int:
    return charge.amount_pence + sum_amounts(session, FeeCharge.original_charge_id == charge.id)


def sum_amounts(session: Session, *conditions: ColumnElement[bool]) -> int:
    return session.scalar(select(func.sum(FeeCharge.amount_pence)).where(*conditions)) or 0


def enqueue_settlement(session: Session, charge: FeeCharge) -> None:
    enqueue_job(session, SETTLE_FEE_CHARGE_JOB, charge.id, due_at=charge.retry_at)
    announce_fee_change(session, charge)


def announce_fee_change(session: Session, charge: FeeCharge) -> None:
    if charge.user_id is not None:
        announce_change(session, charge.user_id, Tag.FEES, Tag.PAYMENT_METHOD)
