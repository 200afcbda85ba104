"""Validates an incoming file and renders a stored one. Routes decode through `run_isolated`."""

import re
from dataclasses import dataclass
from io import BytesIO
from pathlib import PureWindowsPath
from urllib.parse import unquote

from PIL import Image

from tuppence.uploads.formats import ContentType, detect_content_type
from tuppence.uploads.images import decode_image, encode_image
from tuppence.uploads.pdfs import open_pdf, render_pdf_page

STORED_PIXEL_COUNT = 8_000_000
PREVIEW_PIXEL_COUNT = 3_000_000
MAX_STEM_LENGTH = 80
EXTENSIONS = {ContentType.JPEG: "jpg", ContentType.PNG: "png", ContentType.PDF: "pdf"}


@dataclass(frozen=True)
class SanitizedFile:
    file_name: str
    content_type: ContentType
    content: bytes
    page_count: int


def sanitize_file(file_name: str, content: bytes) -> SanitizedFile:
    """Raise ApiError for an unusable file. An image is encoded again, without its metadata."""
    content_type = detect_content_type(content)
    safe_name = f"{sanitize_stem(file_name)}.{EXTENSIONS[content_type]}"
    if content_type is ContentType.PDF:
        with open_pdf(content) as document:
            return SanitizedFile(safe_name, content_type, content, page_count=len(document))
    image = decode_image(content, STORED_PIXEL_COUNT)
    return SanitizedFile(safe_name, content_type, encode_image(image, content_type), page_count=1)


def list_aspect_ratios(content: bytes, content_type: str) -> list[float]:
    """Return each page's width divided by its height."""
    if content_type == ContentType.PDF:
        with open_pdf(content) as document:
            sizes = [document.get_page_size(index) for index in range(len(document))]
    else:
        sizes = [Image.open(BytesIO(content)).size]
    return [width / height for width, height in sizes]


def render_page_preview(content: bytes, content_type: str, page_index: int) -> bytes:
    """Return one page as a JPEG, because Android's web view cannot display a PDF."""
    if content_type == ContentType.PDF:
        with open_pdf(content) as document:
            image = render_pdf_page(document[page_index], PREVIEW_PIXEL_COUNT)
    else:
        image = decode_image(content, PREVIEW_PIXEL_COUNT)
    return encode_image(image, ContentType.JPEG)


def sanitize_stem(file_name: str) -> str:
    # React Native percent-encodes the file name of a multipart field.
    stem = PureWindowsPath(unquote(file_name)).stem
    return re.sub(r"[^\w.,&()£-]+", " ", stem)[:MAX_STEM_LENGTH].strip(" .") or "attachment"
