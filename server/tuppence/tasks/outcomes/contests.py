"""The user's report that a confirmed outcome did not happen, and an operator's ruling on it."""

from sqlalchemy.orm import Session

from tuppence.core.errors import ConflictError
from tuppence.core.money import format_pence
from tuppence.fees.charges import create_fee_refund, get_fee_charge
from tuppence.fees.models import FeeSourceType
from tuppence.notifications.models import NotificationKind
from tuppence.tasks.enums import EventKind, QueueReason
from tuppence.tasks.models import Task, TaskOutcome
from tuppence.tasks.operator_queue import dequeue_task, queue_task
from tuppence.tasks.order_disputes import reopen_refunded_order
from tuppence.tasks.timeline import add_event, notify_owner
from tuppence.users.models import User


def contest_outcome(session: Session, task: Task, description: str) -> None:
    outcome = _require_outcome(task)
    if outcome.is_contested:
        return
    outcome.is_contested = True
    add_event(session, task, EventKind.USER_ACTION, "You told us this didn’t happen", description)
    queue_task(session, task, QueueReason.OUTCOME_CONTESTED)


def refund_fee(session: Session, task: Task, operator: User, explanation: str) -> None:
    """Refund the whole fee, once. This upholds a contest. The user reads `explanation`."""
    outcome = _require_outcome(task)
    if outcome.is_fee_refunded and task.queued_at is None:
        return
    dequeue_task(session, task)
    if outcome.is_contested:
        reopen_refunded_order(session, task.order)
    title = "We’ve looked into it"
    charge = get_fee_charge(session, FeeSourceType.TASK, task.id)
    if charge is not None and not outcome.is_fee_refunded:
        create_fee_refund(session, charge, charge.amount_pence)
        title = f"We’ve refunded our {format_pence(charge.amount_pence)} fee"
    outcome.is_fee_refunded = True
    _announce_ruling(session, task, operator, title, explanation)


def dismiss_contest(session: Session, task: Task, operator: User, explanation: str) -> None:
    """Record that the outcome did happen. The user reads `explanation`."""
    outcome = _require_outcome(task)
    if not outcome.is_contested:
        return
    if task.queued_at is None:
        raise ConflictError("task_status_changed", f"contest of task {task.id} is already upheld")
    outcome.is_contested = False
    dequeue_task(session, task)
    _announce_ruling(session, task, operator, "We checked, and it went through", explanation)


def _announce_ruling(session: Session, task: Task, operator: User, title: str, body: str) -> None:
    add_event(session, task, EventKind.NOTE, title, body, operator=operator)
    notify_owner(session, task, NotificationKind.TASK_OUTCOME, title, body)


def _require_outcome(task: Task) -> TaskOutcome:
    if task.outcome is None:
        detail = f"status of task {task.id} must be succeeded, got {task.status}"
        raise ConflictError("task_status_changed", detail)
    return task.outcome
