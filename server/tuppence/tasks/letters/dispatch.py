"""Queues, holds and discards letters. `delivery` sends the queued ones."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.orm import Session

from tuppence.core.outbox import enqueue_job
from tuppence.providers.models import Provider
from tuppence.tasks.enums import EmailStatus, EventKind, LetterKind, QueueReason
from tuppence.tasks.letters.composition import OPENING_LETTER_KINDS
from tuppence.tasks.models import Task, TaskEmail
from tuppence.tasks.operator_queue import dequeue_task, queue_task
from tuppence.tasks.schemas.outputs import Letter
from tuppence.tasks.timeline import add_event
from tuppence.uploads.models import Upload
from tuppence.users.models import User

SEND_LETTER_JOB = "send_letter"
RECHECK_PROVIDER_JOB = "recheck_provider"
UNSENT_STATUSES = (EmailStatus.HELD, EmailStatus.QUEUED, EmailStatus.SENDING)

# The title and body of each letter's timeline event.
EVENT_TEXTS = {
    LetterKind.CLAIM: ("We sent your claim", "It sets out what happened, and your rights."),
    LetterKind.CANCELLATION: ("We asked them to cancel", "We asked for the end date in writing."),
    LetterKind.NEGOTIATION: ("We asked for a lower price", "Any offer comes back to you."),
    LetterKind.FOLLOW_UP: ("We chased them", "No reply after five working days."),
    LetterKind.ACCEPTANCE: ("We told them you accept", "It counts once they confirm it."),
    LetterKind.COUNTER_REQUEST: ("We turned their offer down", "We repeated your request."),
    LetterKind.ANSWER: ("We passed on your answer", ""),
    LetterKind.ESCALATION: ("We told them it’s going further", "They can still settle."),
    LetterKind.WITHDRAWAL: ("We withdrew the request", "We won’t write to them again."),
    LetterKind.OPERATOR: ("Our team wrote to them", ""),
}


def queue_letter(
    session: Session,
    task: Task,
    kind: LetterKind,
    letter: Letter,
    *,
    uploads: Sequence[Upload] = (),
    operator: User | None = None,
    due_at: datetime | None = None,
) -> None:
    """Send `letter` after the commit, or hold it until an operator has entered an address."""
    event = add_event(session, task, EventKind.MESSAGE_SENT, *EVENT_TEXTS[kind], operator=operator)
    event.email = TaskEmail(
        event_id=event.id,
        status=EmailStatus.QUEUED,
        letter_kind=kind,
        subject=letter.subject,
        body=letter.body,
        upload_ids=[str(upload.id) for upload in uploads],
    )
    if hold_reason := get_hold_reason(task.require_provider()):
        hold_letter(session, task, event.email, hold_reason)
    else:
        enqueue_job(session, SEND_LETTER_JOB, event.id, due_at=due_at)


def queue_opening_letter(session: Session, task: Task, letter: Letter) -> None:
    queue_letter(session, task, OPENING_LETTER_KINDS[task.type], letter, uploads=task.attachments)


def hold_letter(session: Session, task: Task, letter: TaskEmail, reason: QueueReason) -> None:
    letter.status = EmailStatus.HELD
    queue_task(session, task, reason)
    # A concurrent edit of the provider cannot see this letter, so it will not release it.
    enqueue_job(session, RECHECK_PROVIDER_JOB, task.id)


def dequeue_unless_held(session: Session, task: Task) -> None:
    """A task with a held letter stays queued, since only an operator can release it."""
    if not has_letter_in_status(task, EmailStatus.HELD):
        dequeue_task(session, task)
    elif hold_reason := get_hold_reason(task.require_provider()):
        task.queue_reason = hold_reason


def get_hold_reason(provider: Provider) -> QueueReason | None:
    if provider.is_pending_review or not provider.is_uk:
        return QueueReason.UNCHECKED_PROVIDER
    return None if provider.has_contact_address else QueueReason.NO_CONTACT_ADDRESS


def has_letter_in_status(task: Task, *statuses: EmailStatus) -> bool:
    return any(letter.status in statuses for letter in task.letters)


def discard_unsent_letters(task: Task, kind: LetterKind | None = None) -> None:
    """Without `kind`, discard those of every kind."""
    for letter in task.letters:
        if letter.status in UNSENT_STATUSES and kind in (None, letter.letter_kind):
            letter.status = EmailStatus.DISCARDED
