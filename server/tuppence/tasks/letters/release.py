"""Sends the mail that waited for a provider's address, or bounced from its previous one."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuppence.core.outbox import enqueue_job
from tuppence.providers.eligibility import is_claim_restricted
from tuppence.providers.models import Provider
from tuppence.tasks.enums import (
    ACTIVE_STATUSES,
    EmailStatus,
    LetterKind,
    QueueReason,
    TaskType,
)
from tuppence.tasks.letters.composition import OPENING_LETTER_KINDS, compose_opening_letter
from tuppence.tasks.letters.dispatch import (
    SEND_LETTER_JOB,
    get_hold_reason,
    has_letter_in_status,
    queue_letter,
    queue_opening_letter,
)
from tuppence.tasks.models import Task, TaskEmail
from tuppence.tasks.operator_queue import dequeue_task
from tuppence.tasks.schemas.outputs import Letter
from tuppence.tasks.status import announce_task_change, lock_task
from tuppence.tasks.timeline import add_internal_note
from tuppence.users.models import User

HOLD_REASONS = (QueueReason.NO_CONTACT_ADDRESS, QueueReason.UNCHECKED_PROVIDER)
# The queue reasons that a provider's new address resolves.
BLOCKING_REASONS = (*HOLD_REASONS, QueueReason.BOUNCED)
# These refer to an earlier letter, so that one is resent instead.
SUPPLEMENTARY_KINDS = (LetterKind.FOLLOW_UP, LetterKind.OPERATOR)
REGULATED_CLAIM_NOTE = (
    "Mail held: this is a regulated claim",
    "We aren’t FCA authorised. Close the task and point the customer to the Financial Ombudsman.",
)


def release_held_letters(
    session: Session, provider: Provider, operator: User, *, is_fca_authorised: bool
) -> int:
    """Return the number of tasks released."""
    tasks = _lock_blocked_tasks(session, provider)
    if hold_reason := get_hold_reason(provider):
        _update_hold_reasons(session, tasks, hold_reason)
        return 0
    # The operator may have corrected the sector under which the user's claim was approved.
    is_restricted = is_claim_restricted(provider.sector, is_fca_authorised=is_fca_authorised)
    released_count = 0
    for task in tasks:
        if is_restricted and task.type is TaskType.DISPUTE and task.status in ACTIVE_STATUSES:
            add_internal_note(session, task, operator, *REGULATED_CLAIM_NOTE)
        else:
            _release_task(session, task, operator)
            released_count += 1
    return released_count


def _lock_blocked_tasks(session: Session, provider: Provider) -> list[Task]:
    statement = select(Task.id).where(Task.provider_id == provider.id, Task.queued_at.is_not(None))
    # A fixed lock order keeps two simultaneous releases from deadlocking.
    task_ids = session.scalars(statement.order_by(Task.user_id, Task.id)).all()
    tasks = [lock_task(session, task_id) for task_id in task_ids]
    return [
        task
        for task in tasks
        if has_letter_in_status(task, EmailStatus.HELD) or _has_bounced_from_previous_address(task)
    ]


def _has_bounced_from_previous_address(task: Task) -> bool:
    return (
        task.status in ACTIVE_STATUSES
        and task.queue_reason is QueueReason.BOUNCED
        and task.require_provider().contact_email != task.letters[-1].address
    )


def _update_hold_reasons(session: Session, tasks: list[Task], hold_reason: QueueReason) -> None:
    for task in tasks:
        if task.queue_reason in HOLD_REASONS and task.queue_reason is not hold_reason:
            task.queue_reason = hold_reason
            announce_task_change(session, task)


def _release_task(session: Session, task: Task, operator: User) -> None:
    if held_letters := [letter for letter in task.letters if letter.status is EmailStatus.HELD]:
        for letter in held_letters:
            _release_letter(session, task, letter)
    else:
        _resend_latest_letter(session, task)
    title = f"Mail released to {task.require_provider().contact_email}"
    add_internal_note(session, task, operator, title)
    announce_task_change(session, task)
    if task.queue_reason in BLOCKING_REASONS:
        dequeue_task(session, task)


def _release_letter(session: Session, task: Task, letter: TaskEmail) -> None:
    if letter.letter_kind is OPENING_LETTER_KINDS[task.type]:
        if task.accepted_offer is not None:
            # It would contradict the user's acceptance of an offer that was made by phone.
            letter.status = EmailStatus.DISCARDED
            return
        # A right or a deal that it cites may have expired while it was held.
        letter.body = compose_opening_letter(session, task).body
    letter.status = EmailStatus.QUEUED
    enqueue_job(session, SEND_LETTER_JOB, letter.event_id)


def _resend_latest_letter(session: Session, task: Task) -> None:
    """The user's latest instruction is resent, because it supersedes the earlier ones."""
    task.follow_up_count = 0
    kind, letter = next(
        (letter.letter_kind, letter)
        for letter in reversed(task.letters)
        if letter.letter_kind is not None and letter.letter_kind not in SUPPLEMENTARY_KINDS
    )
    if kind is OPENING_LETTER_KINDS[task.type]:
        queue_opening_letter(session, task, compose_opening_letter(session, task))
    else:
        uploads = [upload for upload in task.attachments if str(upload.id) in letter.upload_ids]
        queue_letter(session, task, kind, Letter.model_validate(letter), uploads=uploads)
