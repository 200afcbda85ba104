"""The accepted file types and their limits."""

from enum import StrEnum

from tuppence.core.body_limit import MAX_FILE_BYTES
from tuppence.core.errors import ContentTooLargeError, InvalidInputError

MAX_PAGE_COUNT = 30
MAX_PIXEL_COUNT = 64_000_000
# PDF readers accept a header anywhere in the first kilobyte.
PDF_HEADER_BYTES = 1024


class ContentType(StrEnum):
    JPEG = "image/jpeg"
    PNG = "image/png"
    PDF = "application/pdf"


def detect_content_type(content: bytes) -> ContentType:
    """Judge the type by the file's signature, never by its name or declared type."""
    if len(content) > MAX_FILE_BYTES:
        detail = f"file must be at most {MAX_FILE_BYTES} bytes, got {len(content)}"
        raise ContentTooLargeError("file_too_large", detail)
    if not content:
        raise InvalidInputError("file_empty", "file has 0 bytes")
    if content.startswith(b"\xff\xd8\xff"):
        return ContentType.JPEG
    if content.startswith(b"\x89PNG\r\n\x1a\n"):
        return ContentType.PNG
    if b"%PDF-" in content[:PDF_HEADER_BYTES]:
        return ContentType.PDF
    raise InvalidInputError("file_type_unsupported", "file content must be JPEG, PNG or PDF")
