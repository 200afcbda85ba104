"""Reads a bill's files into cells, with OCR for the pages that have no text layer."""

from collections.abc import Sequence
from itertools import islice
from time import monotonic

from PIL import Image

from tuppence.bills.reading.layout import Cell, build_cells
from tuppence.bills.reading.ocr import OCR_PIXEL_COUNT, recognize_words
from tuppence.bills.reading.pages import load_pages
from tuppence.bills.reading.segments import join_words
from tuppence.uploads.isolation import run_isolated

# Later pages hold itemized usage and terms.
MAX_READ_PAGE_COUNT = 10
# For all pages together, since an illegible one is tried in every orientation.
OCR_TIMEOUT_SECONDS = 120


def read_cells(files: Sequence[bytes]) -> list[Cell]:
    deadline = monotonic() + OCR_TIMEOUT_SECONDS
    pages = (
        page
        for content in files
        for page in run_isolated(load_pages, content, MAX_READ_PAGE_COUNT, OCR_PIXEL_COUNT)
    )
    cells = []
    for page in islice(pages, MAX_READ_PAGE_COUNT):
        words = recognize_words(page, deadline) if isinstance(page, Image.Image) else page
        cells += build_cells(join_words(words))
    return cells
