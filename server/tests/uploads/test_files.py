from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.uploads import build_image
from tuppence.uploads.files import STORED_PIXEL_COUNT, render_page_preview, sanitize_file
from tuppence.uploads.formats import ContentType
from tuppence.uploads.images import MAX_SIDE_LENGTH


def sanitize_image(content):
    return Image.open(BytesIO(sanitize_file("photo", content).content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_sanitize_file_removes_exif_location(image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 27.0, 0.0)}

    assert dict(sanitize_image(build_image(image_format, exif=exif)).getexif()) == {}


def test_sanitize_file_removes_xmp_comment_and_trailer():
    content = build_image(xmp=b"<exif:GPSLatitude/>", comment="GPSLatitude") + b"GPSLatitude"

    assert b"GPSLatitude" not in sanitize_file("photo.jpg", content).content


def test_sanitize_file_applies_exif_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert sanitize_image(build_image(size=(40, 20), exif=exif)).size == (20, 40)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_sanitize_file_applies_exif_orientation_to_a_reduced_photo(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = sanitize_image(build_image(image_format, size=(4000, 2100), exif=exif))

    assert image.height > image.width


def test_sanitize_file_reduces_large_photo():
    image = sanitize_image(build_image(size=(4000, 3000)))

    assert image.width * image.height == pytest.approx(STORED_PIXEL_COUNT, rel=0.01)


@pytest.mark.parametrize(
    ("mode", "color", "expected_level"), [("RGBA", (0, 0, 0, 0), 255), ("I;16", 0x8000, 128)]
)
def test_sanitize_file_converts_png_mode_to_visible_color(mode, color, expected_level):
    image = sanitize_image(build_image("PNG", mode=mode, color=color))

    assert image.getpixel((0, 0)) == (expected_level,) * 3


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("January%20bill.jpeg", "January bill.jpg"),
        ("C:\\Bills\\Dŵr Cymru.JPG", "Dŵr Cymru.jpg"),
        ("../photos/bill\r\n2.html", "bill 2.jpg"),
        ("", "attachment.jpg"),
    ],
)
def test_sanitize_file_normalizes_file_name(file_name, expected):
    assert sanitize_file(file_name, build_image()).file_name == expected


def test_sanitize_file_limits_the_length_of_a_narrow_image():
    assert sanitize_image(build_image("PNG", size=(1, 70_000))).size == (1, MAX_SIDE_LENGTH)


def test_render_page_preview_limits_the_length_of_a_narrow_page():
    content = build_image("PDF", size=(20_000, 1))

    preview = Image.open(BytesIO(render_page_preview(content, ContentType.PDF, 0)))

    assert preview.width == pytest.approx(MAX_SIDE_LENGTH, abs=1)
