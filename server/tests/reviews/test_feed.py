from datetime import UTC, datetime
from decimal import Decimal

import pytest

from tests.support.reviews import GTIN, build_review_xml, write_review_feed
from tuppence.catalog.feeds import FeedError
from tuppence.reviews.feed import parse_review_feed, read_publisher_name


def parse_review(directory, **fields):
    [review] = parse_review_feed(write_review_feed(directory, build_review_xml(**fields)))
    return review


def test_parse_review_feed_reads_pros_and_cons(tmp_path):
    review = parse_review(
        tmp_path, extra_xml="<pros><pro>Quiet</pro><pro/></pros><cons><con>Pricey</con></cons>"
    )

    assert (review.pros, review.cons) == (["Quiet"], ["Pricey"])


@pytest.mark.parametrize(
    ("overall", "expected"),
    [
        ('<overall min="1" max="5">4.4</overall>', "4.4"),
        ('<overall min="0" max="100">50</overall>', "3"),
        ('<overall min="1" max="10">10</overall>', "5"),
        ("<overall> 4,5 </overall>", "4.5"),
    ],
)
def test_parse_review_feed_converts_rating_to_five_stars(tmp_path, overall, expected):
    assert parse_review(tmp_path, overall=overall).rating == Decimal(expected)


@pytest.mark.parametrize("timestamp", ["2026-06-01T10:00:00+01:00", "2026-06-01 09:00:00"])
def test_parse_review_feed_converts_timestamp_to_utc(tmp_path, timestamp):
    review = parse_review(tmp_path, timestamp=timestamp)

    assert review.written_at == datetime(2026, 6, 1, 9, tzinfo=UTC)


def test_parse_review_feed_strips_html_from_content(tmp_path):
    review = parse_review(tmp_path, content="<![CDATA[Warm &amp; bright.<br/>Cost < £50]]>")

    assert review.content == "Warm & bright.\nCost < £50"


def test_parse_review_feed_omits_name_of_anonymous_reviewer(tmp_path):
    assert parse_review(tmp_path, name='<name is_anonymous="true">Priya</name>').author_name == ""


def test_parse_review_feed_pads_gtin(tmp_path):
    review = parse_review(tmp_path, product_ids="<gtins><gtin>5012345678900</gtin></gtins>")

    assert review.products[0].gtins == [GTIN]


def test_parse_review_feed_accepts_default_namespace(tmp_path):
    path = write_review_feed(tmp_path, build_review_xml())
    expected = list(parse_review_feed(path))
    path.write_text(path.read_text().replace("<feed>", '<feed xmlns="urn:example:reviews">'))

    assert list(parse_review_feed(path)) == expected


def test_parse_review_feed_skips_spam(tmp_path):
    path = write_review_feed(tmp_path, build_review_xml(extra_xml="<is_spam>true</is_spam>"))

    assert list(parse_review_feed(path)) == []


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"review_id": ""}, "review_id is missing"),
        ({"review_id": "7" * 201}, "review_id is longer than 200 characters"),
        ({"timestamp": "01/02/2026"}, "review_timestamp must be ISO 8601, got '01/02/2026'"),
        ({"overall": ""}, "ratings/overall is missing"),
        ({"overall": "<overall>NaN</overall>"}, "overall must be a number, got 'NaN'"),
        ({"overall": "<overall>9</overall>"}, "overall must be between 1 and 5, got 9"),
    ],
)
def test_parse_review_feed_names_invalid_field(tmp_path, fields, expected):
    assert parse_review(tmp_path, **fields).reason == expected


def test_read_publisher_name_rejects_product_feed(tmp_path):
    path = tmp_path / "products.xml"
    path.write_text("<rss><channel><item/></channel></rss>")

    with pytest.raises(FeedError, match="not a product reviews feed"):
        read_publisher_name(path)
