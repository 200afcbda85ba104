"""Recognizes the words in a photo or scan, with Tesseract."""

import os
import re
from math import sqrt
from time import monotonic

import pytesseract
from PIL import Image, ImageOps

from tuppence.bills.reading.boxes import TextBox
from tuppence.bills.reading.preprocessing import deskew_image, remove_background
from tuppence.core.errors import InvalidInputError

OCR_PIXEL_COUNT = 4_500_000
MAX_ASPECT_RATIO = 20
SPARSE_TEXT_CONFIG = "--psm 11 --dpi 220 -c tessedit_do_invert=0"
ROTATION_ANGLES = (0, 270, 90, 180)
MIN_WORD_CONFIDENCE = 15
LEGIBLE_CONFIDENCE = 80
MIN_LEGIBLE_WORD_COUNT = 3
MIN_LEGIBLE_FRACTION = 0.4
# The borders of tables and panels are recognized as these characters.
BORDER_CHARACTERS = " |_[]{}~=\\“”‘"
MISREAD_AMOUNT_PATTERN = re.compile(r"^(?:[Ef€]?£€?|[Ef])(\d+)[.,:](\d\d)\b")

# Tesseract's threads busy-wait, which makes it many times slower on a loaded machine.
os.environ["OMP_THREAD_LIMIT"] = "1"


def recognize_words(image: Image.Image, deadline: float) -> list[TextBox]:
    """Return the words of a grayscale image in its first legible orientation, or none.

    Raise InvalidInputError once `time.monotonic` passes `deadline`.
    """
    is_blank = image.getcolors(maxcolors=1) is not None
    if is_blank or max(image.size) > MAX_ASPECT_RATIO * min(image.size):
        return []
    scale = sqrt(OCR_PIXEL_COUNT / (image.width * image.height))
    scaled = ImageOps.scale(image, scale)
    for angle in ROTATION_ANGLES:
        upright = deskew_image(scaled.rotate(angle, expand=True))
        words = _run_tesseract(remove_background(upright), deadline)
        if _is_legible(words):
            return words
    return []


def _run_tesseract(image: Image.Image, deadline: float) -> list[TextBox]:
    timeout_error = InvalidInputError("bill_reading_timeout", "OCR did not finish by its deadline")
    timeout_seconds = deadline - monotonic()
    if timeout_seconds <= 0:
        raise timeout_error
    # pytesseract writes its temporary file in this format, which needs no compression.
    image.format = "PPM"
    try:
        table = pytesseract.image_to_data(
            image, "eng", SPARSE_TEXT_CONFIG, output_type="dict", timeout=timeout_seconds
        )
    except pytesseract.TesseractError:
        raise
    except RuntimeError as error:  # TesseractError's base class, which reports a timeout.
        raise timeout_error from error

    columns = (table[name] for name in ("text", "left", "top", "width", "height", "conf"))
    return [
        TextBox(word, left, top, left + width, top + height, confidence)
        for text, left, top, width, height, confidence in zip(*columns, strict=True)
        if (word := _correct_word(text)) and confidence >= MIN_WORD_CONFIDENCE
    ]


def _correct_word(text: str) -> str:
    return MISREAD_AMOUNT_PATTERN.sub(r"£\1.\2", text.strip(BORDER_CHARACTERS))


def _is_legible(words: list[TextBox]) -> bool:
    long_words = [word for word in words if re.search(r"\w{4}", word.text)]
    legible_count = sum(word.confidence >= LEGIBLE_CONFIDENCE for word in long_words)
    return legible_count >= max(MIN_LEGIBLE_WORD_COUNT, MIN_LEGIBLE_FRACTION * len(long_words))
