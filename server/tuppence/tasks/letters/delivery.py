"""Sends one queued letter over SMTP."""

from datetime import timedelta
from email.message import EmailMessage
from email.utils import formataddr
from mimetypes import guess_extension
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, undefer

from tuppence.core.clock import get_now, get_today
from tuppence.core.mailer import build_message
from tuppence.providers.escalation import get_escalation_route
from tuppence.runtime import Runtime
from tuppence.settings import Settings
from tuppence.tasks.enums import ACTIVE_STATUSES, EmailStatus, LetterKind, QueueReason
from tuppence.tasks.follow_ups import schedule_follow_up
from tuppence.tasks.letters.composition import OPENING_LETTER_KINDS
from tuppence.tasks.letters.dispatch import dequeue_unless_held, get_hold_reason, hold_letter
from tuppence.tasks.models import Task, TaskEmail, TaskEvent
from tuppence.tasks.operator_queue import queue_task
from tuppence.tasks.status import announce_task_change, lock_task_if_exists
from tuppence.uploads.models import Upload

SENDER_NAME = "Tuppence"
# A letter that is still failing after this long needs an operator. Its retries continue.
SEND_FAILURE_TIMEOUT = timedelta(hours=1)
# Asking for a lower price is not a complaint, so no ombudsman would take it.
COMPLAINT_KINDS = (LetterKind.CLAIM, LetterKind.CANCELLATION)
OFFER_RESPONSE_KINDS = {LetterKind.ACCEPTANCE, LetterKind.COUNTER_REQUEST}


def build_reply_address(settings: Settings, task: Task) -> str:
    local_part, _, domain = settings.reply_address.partition("@")
    return f"{local_part}+{task.reply_token}@{domain}"


def send_letter(runtime: Runtime, event_id: UUID) -> None:
    """An SMTP error propagates, so that the outbox retries with the same Message-ID."""
    with runtime.open_transaction() as session:
        task_id = session.scalar(select(TaskEvent.task_id).filter_by(id=event_id))
        task = lock_task_if_exists(session, task_id) if task_id else None
        if task is None:
            return
        letter = session.get_one(TaskEmail, event_id)
        if not _start_attempt(session, runtime.settings, task, letter):
            return
        _queue_if_overdue(session, task, letter)
        message = _build_letter_message(session, runtime.settings, task, letter)

    runtime.adapters.retailer_contact.send_message(message)

    with runtime.open_transaction() as session:
        if task := lock_task_if_exists(session, task.id):
            record_letter_sent(session, task, session.get_one(TaskEmail, event_id))


def record_letter_sent(session: Session, task: Task, letter: TaskEmail) -> None:
    """Mark `letter` as sent, and start the periods that run from it."""
    letter.status = EmailStatus.SENT
    session.get_one(TaskEvent, letter.event_id).at = get_now()
    announce_task_change(session, task)
    if task.queue_reason is QueueReason.SEND_FAILED:
        dequeue_unless_held(session, task)
    if task.status not in ACTIVE_STATUSES:
        return
    schedule_follow_up(task)
    route = get_escalation_route(task.require_provider())
    if route is not None and letter.letter_kind in COMPLAINT_KINDS:
        task.escalation_date = get_today() + timedelta(days=route.waiting_days)


def _start_attempt(session: Session, settings: Settings, task: Task, letter: TaskEmail) -> bool:
    """Address `letter` and return True, unless it is sent, obsolete or must now be held."""
    if letter.status not in (EmailStatus.QUEUED, EmailStatus.SENDING):
        return False
    if _is_superseded(task, letter):
        letter.status = EmailStatus.DISCARDED
        announce_task_change(session, task)
        return False
    provider = task.require_provider()
    if hold_reason := get_hold_reason(provider):
        hold_letter(session, task, letter, hold_reason)
        announce_task_change(session, task)
        return False
    letter.status = EmailStatus.SENDING
    letter.address = provider.contact_email
    letter.message_id = f"<{letter.event_id}@{settings.reply_address.partition('@')[2]}>"
    return True


def _is_superseded(task: Task, letter: TaskEmail) -> bool:
    """True if `letter` was held or retried until the user gave an instruction that replaces it."""
    later_kinds = {later.letter_kind for later in task.letters[task.letters.index(letter) + 1 :]}
    if letter.letter_kind is OPENING_LETTER_KINDS[task.type]:
        return LetterKind.ACCEPTANCE in later_kinds
    return letter.letter_kind in OFFER_RESPONSE_KINDS and bool(later_kinds & OFFER_RESPONSE_KINDS)


def _queue_if_overdue(session: Session, task: Task, letter: TaskEmail) -> None:
    is_overdue = session.get_one(TaskEvent, letter.event_id).at < get_now() - SEND_FAILURE_TIMEOUT
    if is_overdue and task.status in ACTIVE_STATUSES and task.queued_at is None:
        queue_task(session, task, QueueReason.SEND_FAILED)
        announce_task_change(session, task)


def _build_letter_message(
    session: Session, settings: Settings, task: Task, letter: TaskEmail
) -> EmailMessage:
    # The plus address is also the sender, so that a bounce finds its task.
    reply_address = formataddr((SENDER_NAME, build_reply_address(settings, task)))
    message = build_message(
        sender=reply_address,
        recipient=str(letter.address),
        subject=letter.subject,
        text=letter.body,
    )
    message.replace_header("Message-ID", letter.message_id)
    message["Reply-To"] = reply_address
    message["X-Tuppence-Letter"] = str(letter.letter_kind)
    if thread_ids := _list_thread_ids(task, letter):
        message["In-Reply-To"] = thread_ids[-1]
        message["References"] = " ".join(thread_ids)
    _add_attachments(session, message, letter.upload_ids)
    return message


def _list_thread_ids(task: Task, letter: TaskEmail) -> list[str]:
    earlier_letters = task.letters[: task.letters.index(letter)]
    return [earlier.message_id for earlier in earlier_letters if earlier.message_id]


def _add_attachments(session: Session, message: EmailMessage, upload_ids: list[str]) -> None:
    statement = select(Upload).where(Upload.id.in_(upload_ids)).options(undefer(Upload.content))
    for number, upload in enumerate(session.scalars(statement.order_by(Upload.created_at)), 1):
        main_type, _, subtype = upload.content_type.partition("/")
        # The user's own file name stays out of the headers.
        file_name = f"evidence-{number}{guess_extension(upload.content_type)}"
        message.add_attachment(
            upload.content, maintype=main_type, subtype=subtype, filename=file_name
        )
