"""Which tasks need an operator, and why."""

from sqlalchemy.orm import Session

from tuppence.core.clock import get_now
from tuppence.core.live_updates import announce_operator_change
from tuppence.core.tags import Tag
from tuppence.tasks.enums import QueueReason
from tuppence.tasks.models import Task

# An operator would only ask the provider for a reply, so its arrival dequeues the task.
REASONS_RESOLVED_BY_REPLY = (
    QueueReason.NO_REPLY,
    QueueReason.OFFER_EXPIRED,
    QueueReason.OFFER_REJECTED,
)
# The reply may confirm an outcome, so an operator must read it whatever follows.
UNREAD_REPLY_REASONS = (QueueReason.OUTCOME_MISMATCH, QueueReason.UNCLEAR_REPLY)


def queue_task(session: Session, task: Task, reason: QueueReason) -> None:
    """A task that is already queued keeps its age, and its snooze ends."""
    if task.queue_reason is None or _can_replace_reason(task.queue_reason, reason):
        task.queue_reason = reason
    task.queued_at = task.queued_at or get_now()
    task.snooze_ends_at = None
    announce_operator_change(session, Tag.OPERATOR_TASKS)


def dequeue_task(session: Session, task: Task) -> None:
    task.queue_reason = None
    task.queued_at = None
    task.snooze_ends_at = None
    announce_operator_change(session, Tag.OPERATOR_TASKS)


def _can_replace_reason(current_reason: QueueReason, new_reason: QueueReason) -> bool:
    """An approved referral must stay visible, and anyone can send an unverified message."""
    if current_reason in UNREAD_REPLY_REASONS and new_reason in REASONS_RESOLVED_BY_REPLY:
        return False
    return (
        current_reason is not QueueReason.ESCALATION_APPROVED
        and new_reason is not QueueReason.UNVERIFIED_SENDER
    )
