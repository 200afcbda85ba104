from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tuppence.core.clock import get_now
from tuppence.core.errors import ConflictError, NotFoundError
from tuppence.core.records import get_owned_record
from tuppence.uploads.files import SanitizedFile
from tuppence.uploads.models import Upload
from tuppence.users.models import Role, User

RETENTION_PERIOD = timedelta(days=2)


def store_upload(session: Session, user_id: UUID, file: SanitizedFile) -> Upload:
    upload = Upload(
        user_id=user_id,
        file_name=file.file_name,
        content_type=file.content_type,
        size_bytes=len(file.content),
        page_count=file.page_count,
        content=file.content,
    )
    session.add(upload)
    session.flush()
    return upload


def get_visible_upload(session: Session, user: User, upload_id: UUID) -> Upload:
    """Only the owner can see an upload, and operators once a task holds it."""
    upload = session.get(Upload, upload_id)
    is_operator = user.role is Role.OPERATOR
    if upload is None or not (upload.user_id == user.id or (is_operator and upload.is_attached)):
        raise NotFoundError("Upload", upload_id)
    return upload


def lock_uploads(session: Session, user_id: UUID, upload_ids: list[UUID]) -> list[Upload]:
    """Return the user's uploads in the order given, locked against deletion."""
    statement = select(Upload).where(Upload.id.in_(upload_ids), Upload.user_id == user_id)
    uploads = session.scalars(statement.order_by(Upload.id).with_for_update())
    uploads_by_id = {upload.id: upload for upload in uploads}
    for upload_id in upload_ids:
        if upload_id not in uploads_by_id:
            raise NotFoundError("Upload", upload_id)
    return [uploads_by_id[upload_id] for upload_id in dict.fromkeys(upload_ids)]


def attach_uploads(session: Session, user_id: UUID, upload_ids: list[UUID]) -> list[Upload]:
    """Return the user's uploads, which are now kept beyond RETENTION_PERIOD."""
    uploads = lock_uploads(session, user_id, upload_ids)
    for upload in uploads:
        upload.is_attached = True
    return uploads


def delete_upload(session: Session, user_id: UUID, upload_id: UUID) -> None:
    upload = get_owned_record(session, Upload, upload_id, user_id, lock=True)
    if upload.is_attached:
        raise ConflictError("upload_attached", f"upload {upload_id} is attached to a task")
    session.delete(upload)


def delete_expired_uploads(session: Session) -> None:
    is_expired = Upload.created_at <= get_now() - RETENTION_PERIOD
    session.execute(delete(Upload).where(~Upload.is_attached, is_expired))
