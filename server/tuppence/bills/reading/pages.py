"""Decodes a file into pages: the words of a text layer, or an image that needs OCR."""

from itertools import islice

from PIL import Image
from pypdfium2 import PdfPage
from pypdfium2.raw import FPDF_PAGEOBJ_IMAGE

from tuppence.bills.reading.boxes import TextBox
from tuppence.bills.reading.pdf_text import extract_words
from tuppence.uploads.formats import ContentType, detect_content_type
from tuppence.uploads.images import decode_image
from tuppence.uploads.pdfs import open_pdf, render_pdf_page

# A scanner app's stamp is a text layer too, but a shorter one.
MIN_TEXT_LAYER_WORD_COUNT = 12

Page = list[TextBox] | Image.Image


def load_pages(content: bytes, max_page_count: int, pixel_count: int) -> list[Page]:
    if detect_content_type(content) is not ContentType.PDF:
        return [decode_image(content, pixel_count).convert("L")]
    with open_pdf(content) as document:
        return [_load_pdf_page(page, pixel_count) for page in islice(document, max_page_count)]


def _load_pdf_page(page: PdfPage, pixel_count: int) -> Page:
    words = extract_words(page)
    if len(words) >= MIN_TEXT_LAYER_WORD_COUNT:
        return words
    object_types = {page_object.type for page_object in page.get_objects()}
    needs_ocr = FPDF_PAGEOBJ_IMAGE in object_types if words else bool(object_types)
    return render_pdf_page(page, pixel_count).convert("L") if needs_ocr else words
