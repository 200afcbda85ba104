"""Ends a locked task as succeeded, failed or cancelled."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuppence.core.clock import get_now, get_today
from tuppence.core.mailer import SMTP_TIMEOUT_SECONDS
from tuppence.core.money import format_pence
from tuppence.fees.charges import create_fee_charge
from tuppence.fees.models import FeeSourceType
from tuppence.notifications.models import NotificationKind
from tuppence.tasks.decisions.requests import close_pending_request
from tuppence.tasks.enums import (
    CLOSED_STATUSES,
    Decision,
    EmailStatus,
    EventKind,
    LetterKind,
    OutcomeKind,
    TaskStatus,
)
from tuppence.tasks.letters.composition import compose_letter
from tuppence.tasks.letters.dispatch import (
    discard_unsent_letters,
    has_letter_in_status,
    queue_letter,
)
from tuppence.tasks.models import Task, TaskOutcome
from tuppence.tasks.operator_queue import dequeue_task
from tuppence.tasks.order_disputes import sync_order_status
from tuppence.tasks.outcomes.rules import (
    KINDS_WITHOUT_AMOUNT,
    get_accepted_exit_fee,
    preview_fee,
    validate_outcome,
)
from tuppence.tasks.outcomes.wording import describe_outcome
from tuppence.tasks.schemas.inputs import OutcomeInput
from tuppence.tasks.status import change_status, lock_owned_task, require_status
from tuppence.tasks.timeline import add_event, notify_owner
from tuppence.users.models import User
from tuppence.users.service import lock_user

# Lets a letter that is being transmitted arrive before its withdrawal.
WITHDRAWAL_DELAY = timedelta(seconds=2 * SMTP_TIMEOUT_SECONDS)


def complete_task(
    session: Session, task: Task, fields: OutcomeInput, *, operator: User | None = None
) -> None:
    """Record the success, and charge the task's one fee."""
    require_status(task, TaskStatus.IN_PROGRESS)
    validate_outcome(task, fields)
    fee = preview_fee(task, fields)
    task.outcome = _build_outcome(task, fields)
    task.outcome_pence = fee.outcome_pence
    task.fee_pence = fee.fee_pence
    _close_task(session, task, TaskStatus.SUCCEEDED)
    create_fee_charge(
        session, task.user_id, FeeSourceType.TASK, task.id, fee.fee_pence, task.provider_name
    )

    title, summary = describe_outcome(task, task.outcome)
    add_event(session, task, EventKind.OUTCOME, title, summary, operator=operator)
    fee_text = f"Our one-off fee is {format_pence(fee.fee_pence)}."
    body = f"{summary} {fee_text if fee.fee_pence else 'There’s no fee.'}"
    notify_owner(session, task, NotificationKind.TASK_OUTCOME, title, body)


def fail_task(session: Session, task: Task, operator: User, explanation: str) -> None:
    """The user reads `explanation`."""
    _close_task(session, task, TaskStatus.FAILED)
    title = f"No luck with {task.provider_name} this time"
    add_event(session, task, EventKind.OUTCOME, title, explanation, operator=operator)
    notify_owner(session, task, NotificationKind.TASK_OUTCOME, title, explanation)


def cancel_task(session: Session, task: Task) -> None:
    """Repeating a cancellation changes nothing."""
    if task.status is TaskStatus.CANCELLED:
        return
    is_sending = has_letter_in_status(task, EmailStatus.SENDING)
    _close_task(session, task, TaskStatus.CANCELLED)
    add_event(session, task, EventKind.USER_ACTION, "You cancelled this task", "There’s no fee.")
    if any(letter.message_id for letter in task.letters):
        letter = compose_letter(session, task, LetterKind.WITHDRAWAL)
        due_at = get_now() + WITHDRAWAL_DELAY if is_sending else None
        queue_letter(session, task, LetterKind.WITHDRAWAL, letter, due_at=due_at)


def cancel_open_tasks(session: Session, user_id: UUID) -> None:
    lock_user(session, user_id)
    statement = select(Task.id).where(Task.user_id == user_id, Task.status.not_in(CLOSED_STATUSES))
    for task_id in session.scalars(statement).all():
        cancel_task(session, lock_owned_task(session, user_id, task_id))


def _close_task(session: Session, task: Task, status: TaskStatus) -> None:
    close_pending_request(session, task, Decision.SUPERSEDED)
    change_status(session, task, status)
    task.closed_at = get_now()
    task.follow_up_date = None
    task.escalation_date = None
    discard_unsent_letters(task)
    dequeue_task(session, task)
    sync_order_status(session, task.order)


def _build_outcome(task: Task, fields: OutcomeInput) -> TaskOutcome:
    offer = task.accepted_offer
    is_cancellation = fields.kind is OutcomeKind.CANCELLATION
    return TaskOutcome(
        kind=fields.kind,
        amount_pence=0 if fields.kind in KINDS_WITHOUT_AMOUNT else fields.amount_pence,
        term_months=offer.term_months if offer else None,
        setup_pence=offer.setup_pence if offer else 0,
        annual_rise_pence=offer.annual_rise_pence if offer else 0,
        exit_fee_pence=get_accepted_exit_fee(task),
        end_date=fields.end_date if is_cancellation else None,
        final_payment_pence=fields.final_payment_pence if is_cancellation else None,
        confirmed_date=get_today(),
        is_contested=False,
        is_fee_refunded=False,
    )
