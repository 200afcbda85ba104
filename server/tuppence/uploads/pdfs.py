"""Opens and renders PDF documents. PDFium is not thread-safe: see `isolation`."""

from collections.abc import Iterator
from contextlib import contextmanager

from PIL import Image
from pypdfium2 import PdfDocument, PdfiumError, PdfPage
from pypdfium2.raw import FPDF_ERR_PASSWORD

from tuppence.core.errors import InvalidInputError
from tuppence.uploads.formats import MAX_PAGE_COUNT
from tuppence.uploads.images import calculate_scale


@contextmanager
def open_pdf(content: bytes) -> Iterator[PdfDocument]:
    """No PDFium object may be used outside this block."""
    try:
        with PdfDocument(content) as document:
            if len(document) > MAX_PAGE_COUNT:
                detail = f"PDF must have at most {MAX_PAGE_COUNT} pages, got {len(document)}"
                raise InvalidInputError("too_many_pages", detail)
            yield document
    except PdfiumError as error:
        if error.err_code == FPDF_ERR_PASSWORD:
            raise InvalidInputError("file_locked", "PDF requires a password") from error
        raise InvalidInputError("file_corrupt", f"PDF cannot be read: {error}") from error


def render_pdf_page(page: PdfPage, pixel_count: int) -> Image.Image:
    """The scale follows from `pixel_count`, so a page's declared size cannot exhaust memory."""
    bitmap = page.render(scale=calculate_scale(page.get_size(), pixel_count))
    image: Image.Image = bitmap.to_pil().convert("RGB")
    bitmap.close()
    return image
