"""Matches a raw message to its task, verifies its sender and applies it once."""

import logging
import re
from functools import partial
from hashlib import sha256
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuppence.core.money import MAX_AMOUNT_PENCE
from tuppence.mail.inbound import Envelope, is_verified_sender, read_envelope
from tuppence.mail.reply_parser import ParsedReply, parse_reply
from tuppence.runtime import Runtime
from tuppence.tasks.drafts import REFERENCE_ALPHABET, REFERENCE_LENGTH
from tuppence.tasks.enums import EmailStatus
from tuppence.tasks.letters.delivery import build_reply_address
from tuppence.tasks.models import Task, TaskEmail, TaskEvent
from tuppence.tasks.replies.routing import apply_reply
from tuppence.tasks.status import lock_task_if_exists

MAX_HEADER_LENGTH = 500
REFERENCE_PATTERN = re.compile(rf"\bTP-[{REFERENCE_ALPHABET}]{{{REFERENCE_LENGTH}}}\b")

logger = logging.getLogger(__name__)


def poll_replies(runtime: Runtime) -> None:
    runtime.adapters.retailer_contact.poll_replies(partial(ingest_reply, runtime))


def ingest_reply(runtime: Runtime, raw_message: bytes) -> None:
    envelope = read_envelope(raw_message)
    reply = parse_reply(raw_message)
    with runtime.open_transaction() as session:
        thread_task_id = _find_thread_task_id(session, envelope)
        task_id = thread_task_id or _find_mentioned_task_id(session, envelope)
        task = lock_task_if_exists(session, task_id) if task_id else None
        if task is None:
            logger.warning("an inbound message matches no task")
            return

        is_verified = thread_task_id is not None and is_verified_sender(
            raw_message, runtime.settings.mail_authserv_id, task.require_provider().reply_domains
        )
        email = _build_email(envelope, reply, is_verified=is_verified)
        if not _is_redelivery(task, email):
            apply_reply(session, task, email, reply, build_reply_address(runtime.settings, task))


def _find_thread_task_id(session: Session, envelope: Envelope) -> UUID | None:
    """Match by the plus-address token, then by the Message-ID of one of our letters."""
    by_token = select(Task.id).where(Task.reply_token.in_(envelope.tokens))
    by_message_id = (
        select(TaskEvent.task_id)
        .join(TaskEvent.email)
        .where(TaskEmail.message_id.in_(envelope.referenced_message_ids))
        .where(TaskEmail.letter_kind.is_not(None))
    )
    return session.scalar(by_token) or session.scalar(by_message_id)


def _find_mentioned_task_id(session: Session, envelope: Envelope) -> UUID | None:
    """Match by a reference in the subject. It is no secret, so such a reply is unverified."""
    references = REFERENCE_PATTERN.findall(envelope.subject)
    is_mentioned = Task.reference.in_(references)
    return session.scalar(select(Task.id).where(is_mentioned, Task.approved_at.is_not(None)))


def _build_email(envelope: Envelope, reply: ParsedReply, *, is_verified: bool) -> TaskEmail:
    return TaskEmail(
        status=EmailStatus.RECEIVED,
        message_id=envelope.message_id or sha256(reply.text.encode()).hexdigest(),
        address=envelope.sender[:MAX_HEADER_LENGTH],
        subject=envelope.subject[:MAX_HEADER_LENGTH],
        body=reply.text,
        is_verified=is_verified,
        amount_pence=reply.amount_pence if (reply.amount_pence or 0) <= MAX_AMOUNT_PENCE else None,
    )


def _is_redelivery(task: Task, email: TaskEmail) -> bool:
    """An unverified message cannot suppress a verified one by taking its Message-ID."""
    return any(
        stored.message_id == email.message_id and (stored.is_verified or not email.is_verified)
        for stored in task.emails
    )
