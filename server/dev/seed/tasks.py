"""The demo account's tasks."""

from datetime import timedelta

from sqlalchemy.orm import Session

from dev.seed.task_steps import (
    accept_offer,
    add_confirmation,
    add_follow_up,
    add_offer,
    backdate_task,
    start_task,
    submit_task,
)
from tuppence.core.clock import get_today
from tuppence.core.dates import format_long_date
from tuppence.tasks.enums import DisputeReason, OfferKind, TaskType
from tuppence.tasks.models import Task
from tuppence.users.models import User

BACK_BILLING_FIELDS = {
    "dispute_reason": DisputeReason.ENERGY_BACK_BILLING,
    "claimed_pence": 11240,
    "description": "The catch-up bill goes back 17 months, though I sent every meter reading.",
}


def seed_tasks(session: Session, user: User) -> None:
    """Give `user` a history of tasks."""
    seed_completed_cancellation(session, user)
    seed_lowered_bill(session, user)
    seed_completed_refund(session, user)
    seed_bill_in_progress(session, user)
    seed_draft(session, user)
    seed_price_offer(session, user)


def seed_draft(session: Session, user: User) -> Task:
    return submit_task(
        session, user, TaskType.CANCELLATION, "pulse-fitness", is_draft=True, account_number=None
    )


def seed_bill_in_progress(session: Session, user: User) -> Task:
    task = start_task(session, user, TaskType.BILL, "kestrel-mobile")
    backdate_task(session, task, timedelta(days=4), timedelta(days=4))
    return task


def seed_price_offer(session: Session, user: User) -> Task:
    contract_end_date = get_today() - timedelta(weeks=8)
    expires_date = get_today() + timedelta(weeks=1)
    task = start_task(
        session, user, TaskType.BILL, "brightline", contract_end_date=contract_end_date
    )
    add_follow_up(session, task)
    add_offer(
        session,
        task,
        "Thanks for your patience. We can offer the same Fibre 150 plan for £31.00 a month on a "
        "new 18-month contract, with no set-up cost and no price rises. This offer is open until "
        f"{format_long_date(expires_date)}.",
        kind=OfferKind.LOWER_PRICE,
        amount_pence=3100,
        term_months=18,
        expires_date=expires_date,
    )
    backdate_task(session, task, timedelta(days=14), timedelta(hours=2))
    return task


def seed_lowered_bill(session: Session, user: User) -> Task:
    task = start_task(session, user, TaskType.BILL, "vista-tv")
    text = "We can bring your package down to £19.00 a month for 12 months."
    add_offer(session, task, text, kind=OfferKind.LOWER_PRICE, amount_pence=1900, term_months=12)
    accept_offer(session, task)
    add_confirmation(session, task, "Your new price of £19.00 a month has been applied.")
    backdate_task(session, task, timedelta(days=104), timedelta(days=98))
    return task


def seed_completed_cancellation(session: Session, user: User) -> Task:
    end_date = get_today() - timedelta(days=128)
    task = start_task(session, user, TaskType.CANCELLATION, "reelhouse", plan_name="Sports Pass")
    text = f"Sports Pass has been cancelled and ends on {format_long_date(end_date)}."
    add_confirmation(session, task, text, end_date=end_date, final_payment_pence=0)
    backdate_task(session, task, timedelta(days=142), timedelta(days=140))
    return task


def seed_completed_refund(session: Session, user: User) -> Task:
    task = start_task(session, user, TaskType.DISPUTE, "westmere-energy", **BACK_BILLING_FIELDS)
    add_confirmation(session, task, "We’re sorry. We have refunded £112.40 to your bank account.")
    backdate_task(session, task, timedelta(days=41), timedelta(days=36))
    return task
