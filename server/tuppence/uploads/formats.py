"""The accepted file types and their limits."""

from enum import StrEnum

from tuppence.core.errors import InvalidInputError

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
    if not content:
        raise InvalidInputError("file_empty", "file has 0 bytes")
    if content.startswith(b"\xff\xd8\xff"):
        return ContentType.JPEG
    if content.startswith(b"\x89PNG\r\n\x1a\n"):
        return ContentType.PNG
    if b"%PDF-" in content[:PDF_HEADER_BYTES]:
        return ContentType.PDF
    raise InvalidInputError("file_type_unsupported", "file content must be JPEG, PNG or PDF")
