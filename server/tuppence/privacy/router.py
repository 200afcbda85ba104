from collections.abc import Iterator
from contextlib import ExitStack
from datetime import timedelta
from http import HTTPStatus
from tempfile import TemporaryFile
from typing import IO

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from tuppence.core.rate_limits import RateLimit, enforce_rate_limit
from tuppence.core.tags import Tag
from tuppence.dependencies import FILE_CONCURRENCY_LIMIT, DatabaseSession
from tuppence.privacy.deletion import close_account, preview_deletion
from tuppence.privacy.export import write_export
from tuppence.privacy.schemas import DeletionPreview
from tuppence.users.dependencies import CurrentUser

EXPORT_LIMIT = RateLimit("export_by_user", max_count=5, window=timedelta(minutes=10))
EXPORT_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Disposition": 'attachment; filename="tuppence-data.zip"',
}
CHUNK_SIZE_BYTES = 256 * 1024

router = APIRouter()


@router.get("/me/export", response_class=StreamingResponse, dependencies=[FILE_CONCURRENCY_LIMIT])
def export_account(session: DatabaseSession, user: CurrentUser) -> StreamingResponse:
    enforce_rate_limit(session, EXPORT_LIMIT, str(user.id))
    # Uploads can be too large for memory, and a slow download must not hold a transaction.
    with ExitStack() as stack:
        archive_file = stack.enter_context(TemporaryFile())
        write_export(session, user.id, archive_file)
        stack.pop_all()
    return StreamingResponse(
        _stream_and_close(archive_file), media_type="application/zip", headers=EXPORT_HEADERS
    )


@router.get("/me/deletion-preview", tags=[Tag.TASKS, Tag.BANK_CONNECTIONS, Tag.FEES])
def get_deletion_preview(session: DatabaseSession, user: CurrentUser) -> DeletionPreview:
    return preview_deletion(session, user.id)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_account(session: DatabaseSession, user: CurrentUser) -> None:
    close_account(session, user)


def _stream_and_close(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(CHUNK_SIZE_BYTES):
            yield chunk
