"""Opens and closes the one request that a task can have pending with its user."""

from datetime import timedelta

from sqlalchemy.orm import Session

from tuppence.core.clock import get_today
from tuppence.core.dates import format_weekday_date
from tuppence.core.money import format_pence
from tuppence.notifications.models import NotificationKind
from tuppence.providers.escalation import get_escalation_route
from tuppence.tasks.comparisons import calculate_switching_saving
from tuppence.tasks.enums import (
    Decision,
    DecisionKind,
    EventKind,
    OfferKind,
    QueueReason,
    TaskStatus,
)
from tuppence.tasks.models import Task, TaskEvent, TaskOffer
from tuppence.tasks.operator_queue import queue_task
from tuppence.tasks.schemas.outputs import Letter
from tuppence.tasks.status import change_status
from tuppence.tasks.timeline import add_event, notify_owner
from tuppence.tasks.wording import describe_offer
from tuppence.users.models import User

REMINDER_DELAY = timedelta(days=3)


def request_decision(
    session: Session,
    task: Task,
    kind: DecisionKind,
    title: str,
    body: str,
    *,
    operator: User | None = None,
) -> TaskEvent:
    """Ask the user. A request that is still pending is superseded."""
    close_pending_request(session, task, Decision.SUPERSEDED)
    change_status(session, task, TaskStatus.NEEDS_DECISION)
    event_kind = EventKind.OFFER if kind is DecisionKind.OFFER else EventKind.DECISION_REQUEST
    event = add_event(session, task, event_kind, title, body, operator=operator)
    event.decision_kind = kind
    event.decision = Decision.PENDING
    task.decision_reminder_date = get_today() + REMINDER_DELAY
    notify_owner(session, task, NotificationKind.TASK_DECISION, title, body)
    return event


def close_pending_request(session: Session, task: Task, decision: Decision) -> None:
    """Return the task to IN_PROGRESS, if it has a pending request."""
    if event := task.pending_event:
        event.decision = decision
        task.decision_reminder_date = None
        change_status(session, task, TaskStatus.IN_PROGRESS)


def present_offer(
    session: Session, task: Task, offer: TaskOffer, *, operator: User | None = None
) -> TaskEvent:
    if offer.kind is OfferKind.LOWER_PRICE:
        offer.switching_saving_pence = calculate_switching_saving(session, task, offer)
    if offer.kind is OfferKind.EXIT_FEE:
        title = f"{task.provider_name} asked for an exit fee"
        body = f"Cancelling now would cost {format_pence(offer.amount_pence)}."
    else:
        title = f"{task.provider_name} made an offer"
        body = f"They’ve offered {describe_offer(offer)}."
    event = request_decision(session, task, DecisionKind.OFFER, title, body, operator=operator)
    event.offer = offer
    if offer.expires_date is not None and offer.expires_date > get_today():
        task.decision_reminder_date = min(get_today() + REMINDER_DELAY, offer.expires_date)
    return event


def request_answer(session: Session, task: Task) -> TaskEvent:
    title = f"{task.provider_name} asked a question"
    body = "Tell us the answer and we’ll pass it on."
    return request_decision(session, task, DecisionKind.PROVIDER_QUESTION, title, body)


def request_own_letter(session: Session, task: Task, letter: Letter) -> TaskEvent:
    title = f"{task.provider_name} will only speak to you"
    body = "We’ve written the email for you. Send it from your own address, then let us know."
    event = request_decision(session, task, DecisionKind.ACCOUNT_HOLDER, title, body)
    event.own_letter = letter.model_dump()
    return event


def request_escalation(session: Session, task: Task, *, operator: User | None = None) -> None:
    """Ask to refer the complaint to the provider's dispute scheme, if it has one."""
    task.escalation_date = None
    if route := get_escalation_route(task.require_provider()):
        title = f"Take this to {route.name}?"
        body = (
            f"{task.provider_name} hasn’t put this right, so {route.name} can now look at it. "
            "It’s free and independent, and we’d share this task’s emails and evidence with them."
        )
        request_decision(session, task, DecisionKind.ESCALATION, title, body, operator=operator)


def send_decision_reminder(session: Session, task: Task) -> None:
    task.decision_reminder_date = None
    if event := task.pending_event:
        body = event.body
        if event.offer is not None and event.offer.expires_date is not None:
            body += f" You have until {format_weekday_date(event.offer.expires_date)}."
        title = f"We still need your answer about {task.provider_name}"
        notify_owner(session, task, NotificationKind.TASK_DECISION, title, body)


def has_offer_expired(task: Task) -> bool:
    event = task.pending_event
    expires_date = event.offer.expires_date if event and event.offer else None
    return expires_date is not None and expires_date < get_today()


def expire_offer(session: Session, task: Task) -> None:
    close_pending_request(session, task, Decision.EXPIRED)
    title = f"The offer from {task.provider_name} has ended"
    body = "One of our team will ask whether it still stands."
    add_event(session, task, EventKind.NOTE, title, body)
    notify_owner(session, task, NotificationKind.TASK_UPDATE, title, body)
    queue_task(session, task, QueueReason.OFFER_EXPIRED)
