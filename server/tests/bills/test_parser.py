from datetime import date
from io import BytesIO

import pytest
from PIL import Image, ImageOps

from tests.support.bills import SAMPLE_BILL_PATH, build_photo
from tests.support.uploads import build_image, build_locked_pdf
from tuppence.bills.parser import ParsedBill, parse_bill
from tuppence.bills.reading import documents
from tuppence.core.errors import ApiError

SAMPLE_BILL = SAMPLE_BILL_PATH.read_bytes()
EXPECTED_FIELDS = ("Brightline", 4200, "BL-2048-7731", date(2026, 11, 14))


def parse_fields(*files):
    bill = parse_bill(*files)
    return bill.provider_name, bill.monthly_cost_pence, bill.account_number, bill.contract_end_date


def transform_photo(transform, image_format):
    output = BytesIO()
    transform(Image.open(BytesIO(build_photo(SAMPLE_BILL)))).save(output, image_format)
    return output.getvalue()


def test_parse_bill_reads_text_pdf():
    assert parse_bill(SAMPLE_BILL) == ParsedBill(*EXPECTED_FIELDS, plan_name="Fibre 150")


def test_parse_bill_reads_skewed_photo_in_shadow():
    assert parse_fields(build_photo(SAMPLE_BILL, angle=-7, shadow_strength=0.5)) == EXPECTED_FIELDS


def test_parse_bill_reads_sideways_scanned_pdf():
    scan = transform_photo(lambda image: image.rotate(90, expand=True), "PDF")

    assert parse_fields(scan) == EXPECTED_FIELDS


def test_parse_bill_reads_light_text_on_dark_background():
    assert parse_fields(transform_photo(ImageOps.invert, "PNG")) == EXPECTED_FIELDS


def test_parse_bill_reads_later_file_when_first_is_blank():
    assert parse_fields(build_image(), SAMPLE_BILL) == EXPECTED_FIELDS


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (build_image, "bill_unreadable"),
        (build_locked_pdf, "file_locked"),
        (lambda: SAMPLE_BILL[:500], "file_corrupt"),
        (lambda: b"plain text", "file_type_unsupported"),
    ],
)
def test_parse_bill_names_cause_of_failure(build_content, expected_code):
    with pytest.raises(ApiError) as raised:
        parse_bill(build_content())

    assert raised.value.code == expected_code


def test_parse_bill_stops_ocr_at_its_timeout(monkeypatch):
    monkeypatch.setattr(documents, "OCR_TIMEOUT_SECONDS", 0)

    with pytest.raises(ApiError) as raised:
        parse_bill(build_photo(SAMPLE_BILL))

    assert raised.value.code == "bill_reading_timeout"
