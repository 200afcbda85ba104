"""Reads a bill's files into cells, with OCR for the pages that have no text layer."""

from collections.abc import Sequence
from itertools import islice

from PIL import Image
from pypdfium2 import PdfPage
from pypdfium2.raw import FPDF_PAGEOBJ_IMAGE

from tuppence.bills.reading.boxes import TextBox
from tuppence.bills.reading.layout import Cell, build_cells
from tuppence.bills.reading.ocr import OCR_PIXEL_COUNT, recognize_words
from tuppence.bills.reading.pdf_text import extract_words
from tuppence.bills.reading.segments import join_words
from tuppence.uploads.formats import ContentType, detect_content_type
from tuppence.uploads.images import decode_image
from tuppence.uploads.pdfs import open_pdf, render_pdf_page

# Later pages hold itemized usage and terms.
MAX_READ_PAGE_COUNT = 10
# A scanner app's stamp is a text layer too, but a shorter one.
MIN_TEXT_LAYER_WORD_COUNT = 12


def read_cells(files: Sequence[bytes]) -> list[Cell]:
    pages = (page for content in files for page in _load_pages(content))
    cells = []
    for page in islice(pages, MAX_READ_PAGE_COUNT):
        words = recognize_words(page) if isinstance(page, Image.Image) else page
        cells += build_cells(join_words(words))
    return cells


def _load_pages(content: bytes) -> list[list[TextBox] | Image.Image]:
    if detect_content_type(content) is not ContentType.PDF:
        return [decode_image(content, OCR_PIXEL_COUNT)]
    with open_pdf(content) as document:
        return [_load_pdf_page(page) for page in islice(document, MAX_READ_PAGE_COUNT)]


def _load_pdf_page(page: PdfPage) -> list[TextBox] | Image.Image:
    words = extract_words(page)
    if len(words) >= MIN_TEXT_LAYER_WORD_COUNT:
        return words
    object_types = {page_object.type for page_object in page.get_objects()}
    needs_ocr = FPDF_PAGEOBJ_IMAGE in object_types if words else bool(object_types)
    return render_pdf_page(page, OCR_PIXEL_COUNT).convert("L") if needs_ocr else words
