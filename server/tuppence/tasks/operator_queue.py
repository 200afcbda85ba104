"""Which tasks need an operator, and why."""

from sqlalchemy.orm import Session

from tuppence.core.clock import get_now
from tuppence.core.live_updates import announce_operator_change
from tuppence.core.tags import Tag
from tuppence.tasks.enums import QueueReason
from tuppence.tasks.models import Task


def queue_task(session: Session, task: Task, reason: QueueReason) -> None:
    """A task that is already queued keeps its age, and its snooze ends."""
    # Anyone can send an unverified message, so one must not hide another reason.
    if task.queue_reason is None or reason is not QueueReason.UNVERIFIED_SENDER:
        task.queue_reason = reason
    task.queued_at = task.queued_at or get_now()
    task.snooze_ends_at = None
    announce_operator_change(session, Tag.OPERATOR_TASKS)


def dequeue_task(session: Session, task: Task) -> None:
    task.queue_reason = None
    task.queued_at = None
    task.snooze_ends_at = None
    announce_operator_change(session, Tag.OPERATOR_TASKS)
