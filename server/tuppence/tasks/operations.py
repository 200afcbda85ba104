"""An operator's actions on a task that `status.lock_task` has locked. Each records its operator."""

from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from tuppence.core.clock import UK_TIME_ZONE, get_now, get_uk_date
from tuppence.core.dates import format_weekday_date
from tuppence.core.errors import ConflictError, InvalidInputError
from tuppence.notifications.models import NotificationKind
from tuppence.providers.escalation import get_escalation_route
from tuppence.tasks.decisions import requests
from tuppence.tasks.decisions.offers import build_offer
from tuppence.tasks.enums import (
    ACTIVE_STATUSES,
    Decision,
    DecisionKind,
    EmailStatus,
    EventKind,
    LetterKind,
    QueueReason,
    TaskStatus,
    TaskType,
)
from tuppence.tasks.follow_ups import reset_follow_ups, schedule_follow_up
from tuppence.tasks.letters.composition import compose_letter
from tuppence.tasks.letters.dispatch import dequeue_unless_held, has_letter_in_status, queue_letter
from tuppence.tasks.models import Task
from tuppence.tasks.operator_queue import dequeue_task, queue_task
from tuppence.tasks.outcomes.closing import complete_task
from tuppence.tasks.schemas.inputs import OutcomeInput, TaskOfferInput
from tuppence.tasks.status import announce_task_change, require_status
from tuppence.tasks.timeline import add_event, add_internal_note, notify_owner
from tuppence.users.models import User

MAX_SNOOZE_DURATION = timedelta(days=365)


def assign_task(session: Session, task: Task, operator: User, assignee: User | None) -> None:
    task.assignee = assignee
    title = f"Assigned to {assignee.name or assignee.email}" if assignee else "Unassigned"
    add_internal_note(session, task, operator, title)


def snooze_task(session: Session, task: Task, operator: User, ends_at: datetime | None) -> None:
    """Hide a queued task until `ends_at` or its next reason to be queued. None ends the snooze."""
    if task.queued_at is None:
        raise ConflictError("task_not_queued", f"task {task.id} is not in the queue")
    if ends_at is not None and not get_now() < ends_at <= get_now() + MAX_SNOOZE_DURATION:
        detail = f"ends_at must be within the next {MAX_SNOOZE_DURATION.days} days, got {ends_at}"
        raise InvalidInputError("invalid_snooze", detail)
    task.snooze_ends_at = ends_at
    title = "Snooze ended"
    if ends_at is not None:
        day = format_weekday_date(get_uk_date(ends_at))
        title = f"Snoozed until {day}, {ends_at.astimezone(UK_TIME_ZONE):%H:%M}"
    add_internal_note(session, task, operator, title)


def add_note(
    session: Session, task: Task, operator: User, body: str, *, is_call: bool, is_internal: bool
) -> None:
    kind = EventKind.CALL if is_call else EventKind.NOTE
    title = f"We called {task.provider_name}" if is_call else "A note from our team"
    add_event(session, task, kind, title, body, operator=operator, is_internal=is_internal)
    if not is_internal:
        notify_owner(session, task, NotificationKind.TASK_UPDATE, title, body)


def email_provider(session: Session, task: Task, operator: User, body: str) -> None:
    """The letter adds the greeting, the account details and the signature to `body`."""
    require_status(task, *ACTIVE_STATUSES)
    _dequeue_handled_task(session, task)
    reset_follow_ups(task)
    letter = compose_letter(session, task, LetterKind.OPERATOR, text=body)
    queue_letter(session, task, LetterKind.OPERATOR, letter, operator=operator)


def enter_offer(session: Session, task: Task, operator: User, fields: TaskOfferInput) -> None:
    requests.present_offer(session, task, build_offer(task, fields), operator=operator)
    _dequeue_handled_task(session, task)


def ask_customer(
    session: Session, task: Task, operator: User, body: str, *, is_decision: bool
) -> None:
    """Ask for a written answer or, with `is_decision`, for an acceptance or a rejection."""
    if is_decision:
        kind, title = DecisionKind.OPERATOR_REQUEST, "We need your go-ahead"
    else:
        kind, title = DecisionKind.OPERATOR_QUESTION, "Our team has a question"
    requests.request_decision(session, task, kind, title, body, operator=operator)
    _dequeue_handled_task(session, task)


def can_escalate(task: Task) -> bool:
    has_scheme = get_escalation_route(task.require_provider()) is not None
    return has_scheme and task.type is not TaskType.BILL


def propose_escalation(session: Session, task: Task, operator: User) -> None:
    """Ask the user before the waiting period ends, as a deadlock allows."""
    if not can_escalate(task):
        raise ConflictError("escalation_unavailable", f"no dispute scheme covers task {task.id}")
    requests.request_escalation(session, task, operator=operator)
    _dequeue_handled_task(session, task)


def withdraw_request(session: Session, task: Task, operator: User) -> None:
    """The task is queued, since a follow-up would wrongly go to a provider that has replied."""
    require_status(task, TaskStatus.NEEDS_DECISION)
    requests.close_pending_request(session, task, Decision.SUPERSEDED)
    add_event(session, task, EventKind.NOTE, "We no longer need your answer", operator=operator)
    if task.queued_at is None:
        queue_task(session, task, QueueReason.REQUEST_WITHDRAWN)


def resume_automation(session: Session, task: Task, operator: User) -> None:
    """Take the task out of the queue, and wait for the provider again."""
    require_status(task, *ACTIVE_STATUSES)
    if has_letter_in_status(task, EmailStatus.HELD):
        raise ConflictError("letter_held", f"task {task.id} has a letter without an address")
    dequeue_task(session, task)
    if task.follow_up_date is None:
        schedule_follow_up(task)
    add_internal_note(session, task, operator, "Returned to waiting")
    announce_task_change(session, task)


def confirm_outcome(
    session: Session, task: Task, operator: User, fields: OutcomeInput, verification: str
) -> None:
    """`verification` says how the operator knows, and is internal."""
    complete_task(session, task, fields, operator=operator)
    add_internal_note(session, task, operator, "How it was verified", verification)


def _dequeue_handled_task(session: Session, task: Task) -> None:
    """An approved referral stays queued, since no email or question completes it."""
    if task.queue_reason is not QueueReason.ESCALATION_APPROVED:
        dequeue_unless_held(session, task)
