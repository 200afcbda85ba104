from datetime import timedelta
from http import HTTPStatus
from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from tuppence.core.body_limit import MAX_FILE_BYTES
from tuppence.core.errors import ContentTooLargeError, NotFoundError
from tuppence.core.rate_limits import RateLimit, enforce_rate_limit
from tuppence.dependencies import FILE_CONCURRENCY_LIMIT, AppRuntime, DatabaseSession
from tuppence.uploads import service
from tuppence.uploads.files import list_aspect_ratios, render_page_preview, sanitize_file
from tuppence.uploads.formats import ContentType
from tuppence.uploads.isolation import run_isolated
from tuppence.uploads.models import Upload
from tuppence.uploads.page_links import build_page_urls, verify_signature
from tuppence.uploads.schemas import UploadPageView, UploadView
from tuppence.users.dependencies import CurrentUser, CurrentUserId

UPLOAD_LIMIT = RateLimit("uploads", max_count=60, window=timedelta(hours=1))
PRIVATE_FILE_HEADERS = {
    "Cache-Control": "private, no-store",
    "Content-Security-Policy": "default-src 'none'; sandbox",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(prefix="/uploads")


@router.post("", status_code=HTTPStatus.CREATED, dependencies=[FILE_CONCURRENCY_LIMIT])
def create_upload(file: UploadFile, runtime: AppRuntime, user_id: CurrentUserId) -> UploadView:
    # Separate transactions: a refused file still counts, and decoding holds no connection.
    with runtime.open_transaction() as session:
        enforce_rate_limit(session, UPLOAD_LIMIT, str(user_id))
    content = file.file.read()
    if len(content) > MAX_FILE_BYTES:
        detail = f"file must be at most {MAX_FILE_BYTES} bytes, got {len(content)}"
        raise ContentTooLargeError("file_too_large", detail)
    sanitized_file = run_isolated(sanitize_file, file.filename or "", content)
    with runtime.open_transaction() as session:
        return UploadView.model_validate(service.store_upload(session, user_id, sanitized_file))


@router.get("/{upload_id}/pages", dependencies=[FILE_CONCURRENCY_LIMIT])
def list_upload_pages(
    upload_id: UUID, runtime: AppRuntime, session: DatabaseSession, user: CurrentUser
) -> list[UploadPageView]:
    upload = service.get_visible_upload(session, user, upload_id)
    urls = build_page_urls(runtime.settings, upload)
    aspect_ratios = run_isolated(list_aspect_ratios, upload.content, upload.content_type)
    return [
        UploadPageView(url=url, aspect_ratio=aspect_ratio)
        for url, aspect_ratio in zip(urls, aspect_ratios, strict=True)
    ]


@router.get("/{upload_id}/content", response_class=Response)
def get_upload_content(upload_id: UUID, session: DatabaseSession, user: CurrentUser) -> Response:
    upload = service.get_visible_upload(session, user, upload_id)
    disposition = f"attachment; filename*=UTF-8''{quote(upload.file_name)}"
    headers = PRIVATE_FILE_HEADERS | {"Content-Disposition": disposition}
    return Response(upload.content, media_type=upload.content_type, headers=headers)


@router.get(
    "/{upload_id}/pages/{page_index}",
    include_in_schema=False,
    dependencies=[FILE_CONCURRENCY_LIMIT],
)
def get_upload_page(
    upload_id: UUID, page_index: int, expires: int, signature: str, runtime: AppRuntime
) -> Response:
    verify_signature(runtime.settings, upload_id, expires, signature)
    with runtime.open_transaction() as session:
        upload = session.get(Upload, upload_id)
        if upload is None or page_index not in range(upload.page_count):
            raise NotFoundError("Upload page", f"{upload_id}/{page_index}")
        content = upload.content
    preview = run_isolated(render_page_preview, content, upload.content_type, page_index)
    return Response(preview, media_type=ContentType.JPEG, headers=PRIVATE_FILE_HEADERS)


@router.delete("/{upload_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_upload(upload_id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    service.delete_upload(session, user.id, upload_id)
