"""Sends the mail that waited for a provider's address, or bounced from its previous one."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuppence.core.outbox import enqueue_job
from tuppence.providers.eligibility import is_claim_restricted
from tuppence.providers.models import Provider
from tuppence.runtime import Runtime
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
    queue_letter,
    queue_opening_letter,
)
from tuppence.tasks.models import Task, TaskEmail, TaskEvent
from tuppence.tasks.operator_queue import dequeue_task
from tuppence.tasks.schemas.outputs import Letter
from tuppence.tasks.status import announce_task_change, lock_task_if_exists
from tuppence.tasks.timeline import add_internal_note
from tuppence.users.models import User

HOLD_REASONS = (QueueReason.NO_CONTACT_ADDRESS, QueueReason.UNCHECKED_PROVIDER)
# The queue reasons that a provider's new address resolves.
BLOCKING_REASONS = (*HOLD_REASONS, QueueReason.BOUNCED)
# These refer to an earlier letter, so that one is resent instead.
SUPPLEMENTARY_KINDS = (LetterKind.FOLLOW_UP, LetterKind.OPERATOR)
REGULATED_CLAIM_TITLE = "Mail held: this is a regulated claim"
REGULATED_CLAIM_BODY = (
    "We aren’t FCA authorised. Close the task and point the customer to the Financial Ombudsman."
)


def release_held_letters(
    session: Session, provider: Provider, operator: User, *, is_fca_authorised: bool
) -> int:
    """Return the number of tasks released."""
    has_held_letter = Task.events.any(TaskEvent.email.has(status=EmailStatus.HELD))
    statement = (
        select(Task.id)
        .where(Task.provider_id == provider.id)
        .where(has_held_letter | (Task.queue_reason == QueueReason.BOUNCED))
        # A fixed lock order keeps two simultaneous releases from deadlocking.
        .order_by(Task.user_id, Task.id)
    )
    tasks = [lock_task_if_exists(session, task_id) for task_id in session.scalars(statement).all()]
    return sum(
        _release_task(session, task, operator, is_fca_authorised=is_fca_authorised)
        for task in tasks
        if task is not None
    )


def recheck_provider(runtime: Runtime, task_id: UUID) -> None:
    """Release a letter that was held, or bounced, too late for an edit of its provider to see."""
    # Wait for an uncommitted edit. It locks users next, so this transaction must lock none.
    with runtime.open_transaction() as session:
        statement = select(Provider.id).join(Task).where(Task.id == task_id)
        session.execute(statement.with_for_update(read=True, of=Provider))
    with runtime.open_transaction() as session:
        if task := lock_task_if_exists(session, task_id):
            _release_task(session, task, None, is_fca_authorised=runtime.settings.fca_authorised)


def _release_task(
    session: Session, task: Task, operator: User | None, *, is_fca_authorised: bool
) -> bool:
    """Return whether any mail was released."""
    provider = task.require_provider()
    held_letters = [letter for letter in task.letters if letter.status is EmailStatus.HELD]
    if not held_letters and not _has_bounced_from_previous_address(task):
        return False
    if hold_reason := get_hold_reason(provider):
        _update_hold_reason(session, task, hold_reason)
        return False
    # The operator may have corrected the sector under which the user's claim was approved.
    is_restricted = is_claim_restricted(provider.sector, is_fca_authorised=is_fca_authorised)
    if is_restricted and task.type is TaskType.DISPUTE and task.status in ACTIVE_STATUSES:
        if task.events[-1].title != REGULATED_CLAIM_TITLE:
            add_internal_note(session, task, operator, REGULATED_CLAIM_TITLE, REGULATED_CLAIM_BODY)
        return False

    for letter in held_letters:
        _release_letter(session, task, letter)
    if not held_letters:
        _resend_latest_letter(session, task)
    add_internal_note(session, task, operator, f"Mail released to {provider.contact_email}")
    announce_task_change(session, task)
    if task.queue_reason in BLOCKING_REASONS:
        dequeue_task(session, task)
    return True


def _has_bounced_from_previous_address(task: Task) -> bool:
    """A letter without an address has had no attempt, so it will go to the current one."""
    return (
        task.status in ACTIVE_STATUSES
        and task.queue_reason is QueueReason.BOUNCED
        and task.letters[-1].address not in (None, task.require_provider().contact_email)
    )


def _update_hold_reason(session: Session, task: Task, hold_reason: QueueReason) -> None:
    if task.queue_reason in HOLD_REASONS and task.queue_reason is not hold_reason:
        task.queue_reason = hold_reason
        announce_task_change(session, task)


def _release_letter(session: Session, task: Task, letter: TaskEmail) -> None:
    if letter.letter_kind is OPENING_LETTER_KINDS[task.type]:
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
