"""Puts a reply on its task's timeline."""

from sqlalchemy.orm import Session

from tuppence.tasks.enums import EventKind, QueueReason
from tuppence.tasks.models import Task, TaskEmail
from tuppence.tasks.operator_queue import queue_task
from tuppence.tasks.timeline import add_event

# The title and body of the event, by the reason for which the reply needs an operator.
REPLY_TEXTS = {
    None: ("{provider} replied", ""),
    QueueReason.BOUNCED: ("Our email didn’t get through", "Their mail server sent it back."),
    QueueReason.UNVERIFIED_SENDER: (
        "A reply arrived",
        "We couldn’t confirm who sent it, so we haven’t acted on it.",
    ),
    QueueReason.UNCLEAR_REPLY: ("{provider} replied", "We passed it to our team to read."),
    QueueReason.OUTCOME_MISMATCH: ("{provider} replied", "We passed it to our team to check."),
    QueueReason.REFUSED: ("{provider} said no", "We passed it to our team."),
    QueueReason.PHONE_CALL_NEEDED: ("{provider} asked for a call", "We passed it to our team."),
}


def record_reply(
    session: Session, task: Task, email: TaskEmail, queue_reason: QueueReason | None = None
) -> None:
    """With `queue_reason`, also queue the task for an operator."""
    default_reason = None if email.is_verified else QueueReason.UNVERIFIED_SENDER
    title, body = REPLY_TEXTS[queue_reason or default_reason]
    event = add_event(
        session, task, EventKind.REPLY, title.format(provider=task.provider_name), body
    )
    event.email = email
    if queue_reason is not None:
        queue_task(session, task, queue_reason)


def record_automatic_reply(session: Session, task: Task, email: TaskEmail) -> None:
    event = add_event(session, task, EventKind.REPLY, "An automatic reply arrived")
    event.email = email
