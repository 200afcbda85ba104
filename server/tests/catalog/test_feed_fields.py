from datetime import UTC, datetime

import pytest

from tuppence.catalog.models import Condition

NOW = datetime(2026, 6, 15, 12, tzinfo=UTC)


@pytest.mark.parametrize(
    ("price", "expected_pence"),
    [
        ("19.99 GBP", 1999),
        ("gbp19.9", 1990),
        ("£19", 1900),
        ("£.99", 99),
        ("19,99 GBP", 1999),
        ("19.9850 GBP", 1999),
        ("1,299 GBP", 129900),
        ("£1,299.50 GBP", 129950),
        ("1.299,50 GBP", 129950),
    ],
)
def test_price_is_read_in_each_spelling(parse_item, price, expected_pence):
    assert parse_item(price=price).price_pence == expected_pence


@pytest.mark.parametrize(
    ("fields", "expected_reason"),
    [
        ({"price": "$40.00"}, "must be GBP, got USD"),
        ({"price": "40.00"}, "must be GBP, got none"),
        ({"price": "0.00 GBP"}, "price must be above zero"),
        ({"price": "-4.00 GBP"}, "is not an amount"),
        ({"price": "1.299 GBP"}, "is ambiguous"),
        ({"price": "99999999999 GBP"}, "exceeds"),
        ({"sale_price": "30.00 EUR"}, "sale_price '30.00 EUR' must be GBP"),
        ({"sale_price": "£30", "sale_price_effective_date": "01/02/2026"}, "ISO 8601"),
        ({"id": ""}, "id is missing"),
        ({"id": "x" * 256}, "at most 255 characters"),
        ({"id": "4.51235E+13"}, "scientific notation"),
        ({"title": "<br>"}, "title is missing"),
        ({"link": "javascript:void(0)"}, "link must be an http or https URL"),
        ({"availability": "maybe"}, "availability must be"),
        ({"condition": "grade B"}, "condition must be"),
    ],
)
def test_invalid_field_is_named(parse_item, fields, expected_reason):
    assert expected_reason in parse_item(**fields).reason


@pytest.mark.parametrize(
    ("period", "expected_pence"),
    [
        ("", 3000),
        ("2026-06-01T00:00+0100/2026-06-30T23:59+0100", 3000),
        ("2026-06-01 / 2026-06-15", 3000),
        ("2026-06-01T00:00Z/2026-06-15T11:59Z", 4000),
        ("2026-06-01T00:00/2026-06-15T12:30", 4000),
        ("2026-06-16/", 4000),
    ],
)
def test_sale_price_applies_within_its_period(parse_item, period, expected_pence):
    row = parse_item(now=NOW, sale_price="30.00 GBP", sale_price_effective_date=period)

    assert row.price_pence == expected_pence


@pytest.mark.parametrize(
    ("text", "expected"), [("1001.0", "1001"), ("1001.05", "1001.05"), ("V2.0", "V2.0")]
)
def test_identifier_saved_as_a_decimal_number_is_restored(parse_item, text, expected):
    row = parse_item(id=text, mpn=text)

    assert (row.sku, row.mpn) == (expected, expected)


@pytest.mark.parametrize("sale_price", ["0.00 GBP", " GBP", "50.00 GBP"])
def test_placeholder_or_higher_sale_price_is_ignored(parse_item, sale_price):
    assert parse_item(sale_price=sale_price).price_pence == 4000


@pytest.mark.parametrize(
    ("shipping", "expected_pence"),
    [
        ("", None),
        ("US:::0.00 USD", None),
        ("GB:::", None),
        ("GB:::0 GBP", 0),
        ("GB:::Free", 0),
        ("4.95 GBP", 495),
        ("GB:::4,95 GBP", 495),
        ("GB::Standard:4.95 GBP:1:2:1:3", 495),
        ("IE:::1.00 GBP,GB::Express:9.00 GBP,GB::Standard:4.95 GBP", 495),
        ("GB::Click and collect:0 GBP,GB:::4.95 GBP", 495),
        ("GB:ENG::3.00 GBP,GB:SCT::8.00 GBP", 800),
    ],
)
def test_delivery_is_the_standard_uk_rate(parse_item, shipping, expected_pence):
    assert parse_item(shipping=shipping).delivery_pence == expected_pence


@pytest.mark.parametrize("availability", ["Out of Stock", "out_of_stock", "preorder", "backorder"])
def test_unavailable_item_is_out_of_stock(parse_item, availability):
    assert parse_item(availability=availability).in_stock is False


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({}, Condition.NEW),
        ({"condition": "Brand New"}, Condition.NEW),
        ({"condition": "Used - like new"}, Condition.USED),
        ({"condition": "new", "title": "Phone (Renewed)"}, Condition.REFURBISHED),
    ],
)
def test_condition_comes_from_its_field_or_the_title(parse_item, fields, expected):
    assert parse_item(**fields).condition is expected


@pytest.mark.parametrize(
    ("description", "expected"),
    [
        ("<p>Solid <b>oak</b>.</p><ul><li>E27</li><li>2 m</li></ul>", "Solid oak.\n• E27\n• 2 m"),
        ("26&amp;quot;&nbsp; wide &amp;amp; deep", '26" wide & deep'),
        ("&lt;p&gt;Oak&lt;/p&gt;<style>p {color: red}</style>", "Oak"),
        ("Weighs <2 kg, pens&notebooks\x00", "Weighs <2 kg, pens&notebooks"),
    ],
)
def test_description_is_plain_text(parse_item, description, expected):
    assert parse_item(description=description).description == expected


def test_image_urls_are_distinct_and_keep_their_commas(parse_item):
    main_url, second_url = "https://cdn.example/w_9,h_9/a.jpg", "https://cdn.example/b.jpg"

    row = parse_item(image_link=main_url, additional_image_link=f"none,{second_url}, {main_url}")

    assert row.image_urls == [main_url, second_url]


def test_attributes_combine_fields_and_product_details(parse_item):
    details = ':Capacity:350 ml,Care:Washing:By hand, or dishwasher,Screen:Ratio:"4:3, 16:9"'

    row = parse_item(color="Sage", product_detail=details)

    assert row.attributes == {
        "Colour": "Sage",
        "Capacity": "350 ml",
        "Washing": "By hand, or dishwasher",
        "Ratio": "4:3, 16:9",
    }
