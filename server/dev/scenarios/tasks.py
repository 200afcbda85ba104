"""Each scenario creates one task. Add `saved_card` to approve it or to accept an offer."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.seed import task_queue, tasks
from dev.seed.task_steps import (
    accept_offer,
    add_confirmation,
    add_offer,
    build_reply_email,
    skip_side_effects,
    start_task,
    submit_task,
)
from dev.settings import DevelopmentSettings
from tuppence.tasks.decisions import requests
from tuppence.tasks.enums import OfferKind, Remedy, TaskType
from tuppence.tasks.letters.composition import compose_opening_letter
from tuppence.tasks.letters.delivery import build_reply_address
from tuppence.tasks.models import Task
from tuppence.tasks.operations import ask_customer
from tuppence.tasks.outcomes.closing import cancel_task, fail_task
from tuppence.tasks.outcomes.contests import contest_outcome
from tuppence.users.models import Role, User


def seed_dispute_awaiting_approval(session: Session, user: User) -> None:
    fields = task_queue.build_damaged_item_fields(session, user)
    submit_task(session, user, TaskType.DISPUTE, **fields)


def seed_bill_awaiting_approval(session: Session, user: User) -> None:
    submit_task(session, user, TaskType.BILL, "brightline")


def seed_cancellation_awaiting_approval(session: Session, user: User) -> None:
    submit_task(session, user, TaskType.CANCELLATION, "reelhouse")


def seed_cancellation_in_progress(session: Session, user: User) -> Task:
    return start_task(session, user, TaskType.CANCELLATION, "reelhouse")


def seed_accepted_offer(session: Session, user: User) -> None:
    accept_offer(session, tasks.seed_price_offer(session, user))


def seed_retention_offer(session: Session, user: User) -> None:
    task = seed_cancellation_in_progress(session, user)
    text = "Before you go: we can offer you £6.00 a month for the next 3 months."
    add_offer(session, task, text, kind=OfferKind.LOWER_PRICE, amount_pence=600, term_months=3)


def seed_partial_refund_offer(session: Session, user: User) -> None:
    task = task_queue.seed_dispute_in_progress(session, user)
    text = "As the chip is small, we can offer a partial refund of £15.00."
    add_offer(session, task, text, kind=OfferKind.REFUND, amount_pence=1500)


def seed_voucher_offer(session: Session, user: User) -> None:
    task = task_queue.seed_dispute_in_progress(session, user)
    text = "We’d like to offer you a £35.00 voucher instead."
    add_offer(session, task, text, kind=OfferKind.VOUCHER, amount_pence=3500)


def seed_exit_fee(session: Session, user: User) -> None:
    task = start_task(session, user, TaskType.CANCELLATION, "vista-tv")
    text = "Cancelling now carries an early exit fee of £45.00. Would you like to go ahead?"
    add_offer(session, task, text, kind=OfferKind.EXIT_FEE, amount_pence=4500)


def seed_provider_question(session: Session, user: User) -> None:
    task = start_task(session, user, TaskType.BILL, "vista-tv")
    text = "Could you confirm the last four digits of the viewing card?"
    requests.request_answer(session, task).email = build_reply_email(task, text)
    skip_side_effects(session, task)


def seed_account_holder_request(session: Session, user: User) -> None:
    task = start_task(session, user, TaskType.CANCELLATION, "pulse-fitness")
    copy_address = build_reply_address(DevelopmentSettings(), task)
    letter = compose_opening_letter(session, task, copy_address=copy_address)
    text = "We can only discuss this membership with the account holder."
    requests.request_own_letter(session, task, letter).email = build_reply_email(task, text)
    skip_side_effects(session, task)


def seed_escalation_request(session: Session, user: User) -> None:
    task = task_queue.seed_unanswered_claim(session, user)
    requests.request_escalation(session, task)
    skip_side_effects(session, task)


def seed_operator_request(session: Session, user: User) -> None:
    task = task_queue.seed_dispute_in_progress(session, user)
    text = "Harbour Home will refund you once they’ve collected the vase. Shall we book that?"
    ask_customer(session, task, _find_operator(session), text, is_decision=True)
    skip_side_effects(session, task)


def seed_operator_question(session: Session, user: User) -> None:
    task = task_queue.seed_unverified_reply(session, user)
    text = "Harbour Home say they’ve refunded £30.00. Has it reached your account?"
    ask_customer(session, task, _find_operator(session), text, is_decision=False)
    skip_side_effects(session, task)


def seed_replacement(session: Session, user: User) -> None:
    fields = task_queue.build_damaged_item_fields(session, user)
    task = start_task(session, user, TaskType.DISPUTE, remedy=Remedy.REPLACEMENT, **fields)
    add_confirmation(session, task, "We have dispatched a replacement vase.")


def seed_contested_outcome(session: Session, user: User) -> None:
    task = tasks.seed_completed_refund(session, user)
    contest_outcome(session, task, "Nothing has reached my account.")


def seed_failed_bill(session: Session, user: User) -> None:
    task = tasks.seed_bill_in_progress(session, user)
    text = "We rang Kestrel Mobile, and they won’t lower the price before the contract ends."
    fail_task(session, task, _find_operator(session), text)
    skip_side_effects(session, task)


def seed_cancelled_task(session: Session, user: User) -> None:
    task = tasks.seed_bill_in_progress(session, user)
    cancel_task(session, task)
    skip_side_effects(session, task)


def _find_operator(session: Session) -> User:
    return session.scalar(select(User).filter_by(role=Role.OPERATOR).order_by(User.created_at))


SCENARIOS = {
    "past_tasks": tasks.seed_tasks,
    # Before approval.
    "task_draft": tasks.seed_draft,
    "bill_awaiting_approval": seed_bill_awaiting_approval,
    "cancellation_awaiting_approval": seed_cancellation_awaiting_approval,
    "dispute_awaiting_approval": seed_dispute_awaiting_approval,
    # Waiting for the provider.
    "bill_in_progress": tasks.seed_bill_in_progress,
    "cancellation_in_progress": seed_cancellation_in_progress,
    "dispute_in_progress": task_queue.seed_dispute_in_progress,
    "accepted_offer": seed_accepted_offer,
    # Waiting for an operator.
    "held_letter": task_queue.seed_held_letter,
    "unanswered_claim": task_queue.seed_unanswered_claim,
    "unclear_reply": task_queue.seed_unclear_reply,
    "unverified_reply": task_queue.seed_unverified_reply,
    # Waiting for the user.
    "price_offer": tasks.seed_price_offer,
    "retention_offer": seed_retention_offer,
    "partial_refund_offer": seed_partial_refund_offer,
    "voucher_offer": seed_voucher_offer,
    "exit_fee": seed_exit_fee,
    "provider_question": seed_provider_question,
    "account_holder_request": seed_account_holder_request,
    "escalation_request": seed_escalation_request,
    "operator_request": seed_operator_request,
    "operator_question": seed_operator_question,
    # Ended.
    "lowered_bill": tasks.seed_lowered_bill,
    "completed_cancellation": tasks.seed_completed_cancellation,
    "completed_refund": tasks.seed_completed_refund,
    "completed_replacement": seed_replacement,
    "contested_outcome": seed_contested_outcome,
    "failed_bill": seed_failed_bill,
    "cancelled_task": seed_cancelled_task,
}
