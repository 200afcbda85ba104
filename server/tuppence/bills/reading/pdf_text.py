"""Reads the text layer of a PDF page."""

import re
import sys
from math import cos

from pypdfium2 import PdfPage, PdfTextPage
from pypdfium2.raw import FPDFText_GetCharAngle, FPDFText_GetUnicode

from tuppence.bills.reading.boxes import TextBox

MAX_CHARACTER_COUNT = 10_000
# Trimming the line spacing from a font's box makes its height comparable with OCR's.
LINE_SPACING_FRACTION = 0.12
MIN_HORIZONTAL_COSINE = 0.95


def extract_words(page: PdfPage) -> list[TextBox]:
    """Return the horizontal words, which omits watermarks and print codes in the margin."""
    text_page = page.get_textpage()
    indexes = range(min(text_page.count_chars(), MAX_CHARACTER_COUNT))
    # Unlike get_text_range, this keeps string indexes equal to PDFium's character indexes.
    code_points = (FPDFText_GetUnicode(text_page.raw, index) for index in indexes)
    text = "".join(chr(min(code_point, sys.maxunicode)) for code_point in code_points)
    return [
        _locate_word(text_page, match)
        for match in re.finditer(r"\S+", text)
        if cos(FPDFText_GetCharAngle(text_page.raw, match.start())) > MIN_HORIZONTAL_COSINE
    ]


def _locate_word(text_page: PdfTextPage, match: re.Match[str]) -> TextBox:
    left, bottom, _, top = text_page.get_charbox(match.start(), loose=True)
    right = text_page.get_charbox(match.end() - 1, loose=True)[2]
    margin = (top - bottom) * LINE_SPACING_FRACTION
    return TextBox(match[0], left, margin - top, right, -bottom - margin)
