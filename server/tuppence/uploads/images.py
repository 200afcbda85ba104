"""Decodes and encodes JPEG and PNG images."""

from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from math import sqrt

from PIL import Image, ImageOps

from tuppence.core.errors import InvalidInputError
from tuppence.uploads.formats import MAX_PIXEL_COUNT, ContentType

JPEG_QUALITY = 85

# The largest PNG takes over 600 MB, so images are decoded one at a time. glibc returns a freed
# block to the system only if it exceeds 32 MB, which Pillow's default block does not.
Image.core.set_block_size(64 * 1024 * 1024)  # type: ignore[attr-defined]
_decoding_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image-decoder")


def decode_image(content: bytes, target_pixel_count: int) -> Image.Image:
    """Return the upright RGB image, without metadata, reduced to `target_pixel_count` at most."""
    return _decoding_executor.submit(_decode_image, content, target_pixel_count).result()


def _decode_image(content: bytes, target_pixel_count: int) -> Image.Image:
    try:
        image = Image.open(BytesIO(content), formats=["JPEG", "PNG"])
        pixel_count = image.width * image.height
        if pixel_count > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        scale = sqrt(target_pixel_count / pixel_count)
        image.thumbnail((max(image.width * scale, 1), max(image.height * scale, 1)), reducing_gap=1)
        return _flatten_image(ImageOps.exif_transpose(image))
    except Image.DecompressionBombError:
        detail = f"image must have at most {MAX_PIXEL_COUNT} pixels"
        raise InvalidInputError("image_too_large", detail) from None
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError("file_corrupt", f"image cannot be decoded: {error}") from error


def encode_image(image: Image.Image, content_type: ContentType) -> bytes:
    output = BytesIO()
    image.save(output, format=content_type.name, quality=JPEG_QUALITY)
    return output.getvalue()


def _flatten_image(image: Image.Image) -> Image.Image:
    """Copy only the pixels, onto white, so that no EXIF, XMP or comment survives."""
    if image.mode == "I;16":
        image = image.point(lambda value: value / 256)
    mask = image.convert("RGBA") if image.has_transparency_data else None
    flattened = Image.new("RGB", image.size, "white")
    flattened.paste(mask or image, mask=mask)
    return flattened
