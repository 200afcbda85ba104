"""Prepares a photo or scan for OCR. Lengths are in pixels of a page of about four megapixels."""

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageFilter

Pixels = NDArray[np.uint8]
Mask = NDArray[np.bool_]

SKEW_ANGLES = sorted(np.arange(-20, 20.1, 0.2), key=abs)
MAX_SKEW_SAMPLE_COUNT = 40_000
EDGE_WIDTH = 3
MIN_EDGE_CONTRAST = 14
# Larger than any glyph.
BACKGROUND_RUN_LENGTH = 128
MAX_TEXT_BLOCK_HEIGHT = 400
CONTRAST_WINDOW_LENGTH = 32
MIN_INK_CONTRAST = 60
NOISE_CONTRAST = 0.06
# Dividing by a darker background would amplify its noise.
MIN_PAPER_LEVEL = 100
# The difference in gray level at which light text counts as full contrast.
LIGHT_TEXT_CONTRAST = 200


def deskew_image(image: Image.Image) -> Image.Image:
    """Rotate a grayscale image to the angle at which its edges fall into the sharpest rows."""
    rows, columns = np.nonzero(_detect_edges(image))
    step = len(rows) // MAX_SKEW_SAMPLE_COUNT + 1
    rows, columns = rows[::step], columns[::step]

    def measure_sharpness(angle: float) -> int:
        offsets = rows * np.cos(np.radians(angle)) - columns * np.sin(np.radians(angle))
        return int(np.square(np.bincount((offsets + image.width).astype(int) // 4)).sum())

    angle = round(max(SKEW_ANGLES, key=measure_sharpness), 1)
    return image.rotate(angle, Image.Resampling.BICUBIC, expand=True, fillcolor=255)


def remove_background(image: Image.Image) -> Image.Image:
    """Return black text on white, whether the text was in shadow or light on a dark panel.

    A long horizontal run without edges is background. Any other pixel is ink as far as it is
    darker, or lighter, than the nearest background both above and below it.
    """
    pixels = np.asarray(image, dtype=np.float32)
    is_background = _detect_background(image)
    rows = np.arange(image.height, dtype=np.int32)[:, None]
    rows_above = np.maximum.accumulate(np.where(is_background, rows, 0))
    rows_below = np.minimum.accumulate(np.where(is_background, rows, rows[-1])[::-1])[::-1]
    above = np.take_along_axis(pixels, rows_above, axis=0)
    below = np.take_along_axis(pixels, rows_below, axis=0)

    darker_background = np.minimum(above, below)
    darkness = (darker_background - pixels) / darker_background.clip(MIN_PAPER_LEVEL)
    lightness = (pixels - np.maximum(above, below)) / LIGHT_TEXT_CONTRAST
    ink = ((np.maximum(darkness, lightness) - NOISE_CONTRAST).clip(0, 1) * 255).astype(np.uint8)
    ink[rows_below - rows_above > MAX_TEXT_BLOCK_HEIGHT] = 0
    return Image.fromarray(255 - _normalize_contrast(ink))


def _detect_edges(image: Image.Image) -> Mask:
    pixels = np.asarray(image.filter(ImageFilter.BoxBlur(1)), dtype=np.int16)
    is_edge: Mask = np.abs(pixels - np.roll(pixels, EDGE_WIDTH, axis=1)) > MIN_EDGE_CONTRAST
    return is_edge


def _detect_background(image: Image.Image) -> Mask:
    is_near_edge = _dilate_rows(_detect_edges(image).astype(np.uint8), BACKGROUND_RUN_LENGTH)
    # The shorter window leaves a margin, which keeps the soft outlines of glyphs.
    return _dilate_rows(1 - is_near_edge, BACKGROUND_RUN_LENGTH - 2 * EDGE_WIDTH).astype(bool)


def _normalize_contrast(ink: Pixels) -> Pixels:
    peak = _dilate_rows(_dilate_rows(ink, CONTRAST_WINDOW_LENGTH).T, CONTRAST_WINDOW_LENGTH).T
    normalized: Pixels = (ink * np.float32(255) / peak.clip(MIN_INK_CONTRAST)).astype(np.uint8)
    return normalized


def _dilate_rows(pixels: Pixels, window_length: int) -> Pixels:
    """Return the maximum of the horizontal window around each pixel, in logarithmic time."""
    radius = 0
    while shift := min(radius + 1, window_length // 2 - radius):
        shifted = np.maximum(np.roll(pixels, shift, axis=1), np.roll(pixels, -shift, axis=1))
        pixels = np.maximum(pixels, shifted)
        radius += shift
    return pixels
