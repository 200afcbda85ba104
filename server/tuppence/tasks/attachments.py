"""The files that a task holds as evidence."""

from uuid import UUID

from sqlalchemy import exists, update
from sqlalchemy.orm import Session

from tuppence.core.errors import InvalidInputError
from tuppence.tasks.models import Task, task_attachments
from tuppence.uploads.models import Upload
from tuppence.uploads.service import attach_uploads

# Base64 adds a third, and mail servers commonly refuse a message above 25 MB.
MAX_TOTAL_BYTES = 17 * 1024 * 1024


def load_attachments(session: Session, user_id: UUID, upload_ids: list[UUID]) -> list[Upload]:
    """Return the user's uploads, if one email can carry them all."""
    uploads = attach_uploads(session, user_id, upload_ids)
    total_bytes = sum(upload.size_bytes for upload in uploads)
    if total_bytes > MAX_TOTAL_BYTES:
        detail = f"attachments must total at most {MAX_TOTAL_BYTES} bytes, got {total_bytes}"
        raise InvalidInputError("attachments_too_large", detail)
    return uploads


def replace_attachments(session: Session, task: Task, upload_ids: list[UUID]) -> None:
    """A removed upload that no other task holds becomes eligible for deletion."""
    previous_ids = [upload.id for upload in task.attachments]
    task.attachments = load_attachments(session, task.user_id, upload_ids)
    session.flush()
    is_held = exists().where(task_attachments.c.upload_id == Upload.id)
    statement = update(Upload).where(Upload.id.in_(previous_ids), ~is_held)
    session.execute(statement.values(is_attached=False))
