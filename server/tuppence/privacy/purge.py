"""Removes a closed account's data once nothing needs it."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, or_, select
from sqlalchemy.orm import Session

from tuppence.banking.connections.service import has_pending_revocations
from tuppence.checkouts.models import Checkout, CheckoutStatus
from tuppence.core.clock import get_now
from tuppence.core.live_updates import announce_operator_change
from tuppence.core.outbox import OutboxJob, enqueue_job
from tuppence.core.tags import Tag
from tuppence.fees.models import FeeCharge, FeeStatus
from tuppence.fees.payer import FeeGatewayError
from tuppence.fees.settlement import anonymize_fee_charges, close_fee_account
from tuppence.privacy.models import AccountDeletion
from tuppence.runtime import Runtime
from tuppence.tasks.letters.dispatch import UNSENT_STATUSES
from tuppence.tasks.models import Task, TaskEmail, TaskEvent
from tuppence.users.models import User

PURGE_ACCOUNT_JOB = "purge_account"
# Also precedes the first attempt, so that requests and jobs in flight can finish.
POLL_INTERVAL = timedelta(minutes=10)
# Leaves a margin for retries within the 30 days that users are promised.
PURGE_TIMEOUT = timedelta(days=28)

logger = logging.getLogger(__name__)


def schedule_purge(session: Session, user_id: UUID) -> None:
    enqueue_job(session, PURGE_ACCOUNT_JOB, user_id, due_at=get_now() + POLL_INTERVAL)


def purge_account(runtime: Runtime, user_id: UUID) -> None:
    with runtime.open_transaction() as session:
        deletion = session.get(AccountDeletion, user_id)
        if deletion is None:
            return
        has_timed_out = get_now() >= deletion.requested_at + PURGE_TIMEOUT
        if not has_timed_out and _has_pending_work(session, user_id):
            schedule_purge(session, user_id)
            return

    try:
        close_fee_account(runtime, user_id)
    except FeeGatewayError as error:
        if not has_timed_out:
            raise
        logger.error("customer %s must be deleted at the fee gateway manually: %s", user_id, error)

    with runtime.open_transaction() as session:
        _delete_user(session, user_id)


def _has_pending_work(session: Session, user_id: UUID) -> bool:
    unsent_withdrawals = (
        select(TaskEmail)
        .join(TaskEvent)
        .join(Task)
        .where(Task.user_id == user_id, TaskEmail.status.in_(UNSENT_STATUSES))
    )
    paid_fee_ids = select(FeeCharge.id).filter_by(user_id=user_id, status=FeeStatus.PAID)
    unpaid_refunds = select(FeeCharge).where(
        FeeCharge.status == FeeStatus.PENDING, FeeCharge.original_charge_id.in_(paid_fee_ids)
    )
    # A checkout that fails creates a refund.
    preparing_checkouts = select(Checkout).filter_by(
        user_id=user_id, status=CheckoutStatus.PREPARING
    )
    is_pending = or_(
        unsent_withdrawals.exists(), unpaid_refunds.exists(), preparing_checkouts.exists()
    )
    return session.scalars(select(is_pending)).one() or has_pending_revocations(session, user_id)


def _delete_user(session: Session, user_id: UUID) -> None:
    """Every other table with personal data cascades from `users`."""
    anonymize_fee_charges(session, user_id)
    session.execute(delete(OutboxJob).filter_by(record_id=user_id))
    session.execute(delete(User).filter_by(id=user_id))
    announce_operator_change(session, Tag.OPERATOR_TASKS, Tag.PROVIDERS)
