"""Streams a Google product reviews feed (schema 2.3)."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, datetime
from decimal import Decimal
from pathlib import Path

from lxml import etree

from tuppence.catalog.feeds import FeedError
from tuppence.catalog.feeds.text import clean_description, clean_line
from tuppence.catalog.feeds.xml_reader import iterate_elements, read_text
from tuppence.catalog.identity import normalize_gtin

MAX_REVIEW_ID_LENGTH = 200

_NUMBER_PATTERN = re.compile(r"\d{1,4}(?:[.,]\d+)?")
_TRUE_VALUES = {"true", "1"}


@dataclass(frozen=True)
class ProductReference:
    gtins: list[str]
    skus: list[str]
    url: str


@dataclass(frozen=True)
class FeedReview:
    line_number: int
    external_id: str
    author_name: str
    written_at: datetime
    rating: Decimal
    title: str
    content: str
    pros: list[str]
    cons: list[str]
    products: list[ProductReference]


@dataclass(frozen=True)
class RejectedReview:
    line_number: int
    external_id: str
    reason: str


def read_publisher_name(path: Path) -> str:
    publisher = next(_iterate_elements(path, "publisher"), None)
    name = "" if publisher is None else clean_line(_get_text(publisher, "name"))
    if not name:
        raise FeedError(f"{path.name} is not a product reviews feed: no <publisher> <name>")
    return name


def parse_review_feed(path: Path) -> Iterator[FeedReview | RejectedReview]:
    """Yield each review that the publisher has not marked as spam."""
    for element in _iterate_elements(path, "review"):
        if _get_text(element, "is_spam").lower() in _TRUE_VALUES:
            continue
        line_number, external_id = element.sourceline or 0, _get_text(element, "review_id")
        try:
            yield _parse_review(element, line_number, external_id)
        except ValueError as error:
            yield RejectedReview(line_number, external_id, str(error))


def _iterate_elements(path: Path, tag: str) -> Iterator[etree._Element]:
    with path.open("rb") as stream:
        yield from iterate_elements(stream, tag)


def _parse_review(element: etree._Element, line_number: int, external_id: str) -> FeedReview:
    if not external_id:
        raise ValueError("review_id is missing")
    if len(external_id) > MAX_REVIEW_ID_LENGTH:
        raise ValueError(f"review_id is longer than {MAX_REVIEW_ID_LENGTH} characters")
    return FeedReview(
        line_number=line_number,
        external_id=external_id,
        author_name=_parse_author_name(element),
        written_at=_parse_timestamp(_get_text(element, "review_timestamp")),
        rating=_parse_rating(element),
        title=clean_line(_get_text(element, "title")),
        content=clean_description(_get_text(element, "content")),
        pros=[clean_line(text) for text in _list_texts(element, "pro")],
        cons=[clean_line(text) for text in _list_texts(element, "con")],
        products=[_parse_product(product) for product in element.iter("{*}product")],
    )


def _parse_author_name(review: etree._Element) -> str:
    name = review.find("{*}reviewer/{*}name")
    if name is None or name.get("is_anonymous", "").lower() in _TRUE_VALUES:
        return ""
    return clean_line(name.text or "")


def _parse_timestamp(text: str) -> datetime:
    try:
        instant = datetime.fromisoformat(text)
        return instant.replace(tzinfo=instant.tzinfo or UTC).astimezone(UTC)
    except (ValueError, OverflowError) as error:
        raise ValueError(f"review_timestamp must be ISO 8601, got {text!r}") from error


def _parse_rating(review: etree._Element) -> Decimal:
    """Convert the overall rating from the publisher's scale to 1 to 5."""
    overall = review.find("{*}ratings/{*}overall")
    if overall is None:
        raise ValueError("ratings/overall is missing")
    value = _parse_number("overall", overall.text or "")
    minimum = _parse_number("overall min", overall.get("min", "1"))
    maximum = _parse_number("overall max", overall.get("max", "5"))
    if minimum == maximum or not minimum <= value <= maximum:
        raise ValueError(f"overall must be between {minimum} and {maximum}, got {value}")
    return 1 + 4 * (value - minimum) / (maximum - minimum)


def _parse_number(field_name: str, text: str) -> Decimal:
    if not _NUMBER_PATTERN.fullmatch(text.strip()):
        raise ValueError(f"{field_name} must be a number, got {text!r}")
    return Decimal(text.replace(",", "."))


def _parse_product(product: etree._Element) -> ProductReference:
    return ProductReference(
        gtins=[gtin for text in _list_texts(product, "gtin") if (gtin := normalize_gtin(text))],
        skus=_list_texts(product, "sku"),
        url=_get_text(product, "product_url"),
    )


def _list_texts(parent: etree._Element, tag: str) -> list[str]:
    return [text for element in parent.iter(f"{{*}}{tag}") if (text := read_text(element))]


def _get_text(parent: etree._Element, tag: str) -> str:
    return next(iter(_list_texts(parent, tag)), "")
