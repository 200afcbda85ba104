"""Decodes and encodes JPEG and PNG images."""

from io import BytesIO
from math import sqrt

from PIL import Image, ImageOps

from tuppence.core.errors import InvalidInputError
from tuppence.uploads.formats import MAX_PIXEL_COUNT, ContentType

JPEG_QUALITY = 85
# JPEG cannot hold a side of over 65,500 pixels, and phones cannot display one near that.
MAX_SIDE_LENGTH = 16_000


def calculate_scale(size: tuple[float, float], pixel_count: int) -> float:
    """Return the factor that gives `size` an area of `pixel_count`, within MAX_SIDE_LENGTH."""
    width, height = size
    return min(sqrt(pixel_count / (width * height)), MAX_SIDE_LENGTH / max(size))


def decode_image(content: bytes, target_pixel_count: int) -> Image.Image:
    """Return the upright RGB image, without metadata, reduced to about `target_pixel_count`."""
    try:
        image = Image.open(BytesIO(content), formats=["JPEG", "PNG"])
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        return _flatten_image(ImageOps.exif_transpose(_reduce_image(image, target_pixel_count)))
    except Image.DecompressionBombError:
        detail = f"image must have at most {MAX_PIXEL_COUNT} pixels"
        raise InvalidInputError("image_too_large", detail) from None
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError("file_corrupt", f"image cannot be decoded: {error}") from error


def encode_image(image: Image.Image, content_type: ContentType) -> bytes:
    output = BytesIO()
    image.save(output, format=content_type.name, quality=JPEG_QUALITY)
    return output.getvalue()


def _reduce_image(image: Image.Image, pixel_count: int) -> Image.Image:
    """Unlike `Image.thumbnail`, keep at least one pixel on the short side."""
    scale = calculate_scale(image.size, pixel_count)
    if scale >= 1:
        return image
    size = (max(round(image.width * scale), 1), max(round(image.height * scale), 1))
    # A JPEG is then decoded at a fraction of its size.
    image.draft(None, size)
    return image.resize(size, reducing_gap=1)


def _flatten_image(image: Image.Image) -> Image.Image:
    """Copy only the pixels, onto white, so that no EXIF, XMP or comment survives."""
    if image.mode == "I;16":
        image = image.point(lambda value: value / 256)
    mask = image.convert("RGBA") if image.has_transparency_data else None
    flattened = Image.new("RGB", image.size, "white")
    flattened.paste(mask or image, mask=mask)
    return flattened
