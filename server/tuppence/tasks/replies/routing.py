"""Decides what a reply does to its task. Whatever is uncertain goes to an operator."""

from sqlalchemy.orm import Session

from tuppence.core.outbox import enqueue_job
from tuppence.mail.reply_parser import ParsedReply, ReplyKind
from tuppence.notifications.models import NotificationKind
from tuppence.tasks.decisions import requests
from tuppence.tasks.enums import ACTIVE_STATUSES, DecisionKind, QueueReason, TaskStatus
from tuppence.tasks.follow_ups import reset_follow_ups
from tuppence.tasks.letters.composition import compose_opening_letter
from tuppence.tasks.letters.dispatch import RECHECK_PROVIDER_JOB, dequeue_unless_held
from tuppence.tasks.models import Task, TaskEmail, TaskEvent
from tuppence.tasks.operator_queue import REASONS_RESOLVED_BY_REPLY
from tuppence.tasks.outcomes.closing import complete_task
from tuppence.tasks.replies.interpretation import (
    OUTCOME_KINDS_BY_REPLY,
    read_matching_outcome,
    read_offer,
)
from tuppence.tasks.replies.recording import record_automatic_reply, record_reply
from tuppence.tasks.timeline import notify_owner


def apply_reply(
    session: Session, task: Task, email: TaskEmail, reply: ParsedReply, reply_address: str
) -> None:
    if reply.kind is ReplyKind.AUTO_REPLY:
        record_automatic_reply(session, task, email)
    elif task.status not in ACTIVE_STATUSES:
        record_reply(session, task, email)
    elif reply.kind is ReplyKind.BOUNCE:
        record_reply(session, task, email, QueueReason.BOUNCED)
        # An operator may already have replaced the address.
        enqueue_job(session, RECHECK_PROVIDER_JOB, task.id)
    elif not email.is_verified:
        record_reply(session, task, email, QueueReason.UNVERIFIED_SENDER)
    else:
        _apply_verified_reply(session, task, email, reply, reply_address)


def _apply_verified_reply(
    session: Session, task: Task, email: TaskEmail, reply: ParsedReply, reply_address: str
) -> None:
    reset_follow_ups(task)
    if reply.kind in OUTCOME_KINDS_BY_REPLY:
        _apply_confirmation(session, task, email, reply)
    elif event := _ask_user(session, task, reply, reply_address):
        event.email = email
        if task.queue_reason in REASONS_RESOLVED_BY_REPLY:
            dequeue_unless_held(session, task)
    elif reply.requires_phone_call:
        record_reply(session, task, email, QueueReason.PHONE_CALL_NEEDED)
    elif reply.kind is ReplyKind.REFUSAL:
        _apply_refusal(session, task, email, reply)
    else:
        record_reply(session, task, email, QueueReason.UNCLEAR_REPLY)


def _apply_confirmation(session: Session, task: Task, email: TaskEmail, reply: ParsedReply) -> None:
    outcome = read_matching_outcome(task, reply)
    if outcome is None or task.status is not TaskStatus.IN_PROGRESS:
        record_reply(session, task, email, QueueReason.OUTCOME_MISMATCH)
        return
    record_reply(session, task, email)
    complete_task(session, task, outcome)


def _ask_user(
    session: Session, task: Task, reply: ParsedReply, reply_address: str
) -> TaskEvent | None:
    """Open the request that `reply` calls for, if any. Only an offer supersedes a pending one."""
    if offer := read_offer(task, reply):
        return requests.present_offer(session, task, offer)
    if task.pending_event is not None or reply.requires_phone_call:
        return None
    if reply.is_account_holder_only:
        if not _can_request_own_letter(task):
            return None
        letter = compose_opening_letter(session, task, copy_address=reply_address)
        return requests.request_own_letter(session, task, letter)
    if reply.kind is ReplyKind.INFORMATION_REQUEST:
        return requests.request_answer(session, task)
    return None


def _can_request_own_letter(task: Task) -> bool:
    """It repeats the opening letter, which an accepted offer supersedes. It is requested once."""
    return task.accepted_offer is None and all(
        event.decision_kind is not DecisionKind.ACCOUNT_HOLDER for event in task.events
    )


def _apply_refusal(session: Session, task: Task, email: TaskEmail, reply: ParsedReply) -> None:
    record_reply(session, task, email, QueueReason.REFUSED)
    if reply.is_deadlock and task.escalation_date and task.pending_event is None:
        requests.request_escalation(session, task)
        return
    title, body = f"{task.provider_name} said no", "Our team is looking at what else we can do."
    notify_owner(session, task, NotificationKind.TASK_UPDATE, title, body)
