"""Streams a Google product reviews feed (schema 2.3)."""

import html
import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, datetime
from decimal import Decimal
from pathlib import Path

from lxml import etree

_HTML_TAG_PATTERN = re.compile(r"</?[a-zA-Z][^<>]*>")
_NUMBER_PATTERN = re.compile(r"\d{1,4}(?:[.,]\d+)?")
_TRUE_VALUES = {"true", "1"}


class ReviewFeedError(Exception):
    """The file as a whole cannot be imported."""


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
    name = "" if publisher is None else _get_text(publisher, "name")
    if not name:
        raise ReviewFeedError(f"{path.name} is not a product reviews feed: no <publisher> <name>")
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
    try:
        with path.open("rb") as file:
            for _, element in etree.iterparse(file, tag=f"{{*}}{tag}", resolve_entities=False):
                yield element
                element.clear()
                if (parent := element.getparent()) is not None:
                    del parent[: parent.index(element)]
    except etree.XMLSyntaxError as error:
        raise ReviewFeedError(f"{path.name} is not well-formed XML: {error.msg}") from error


def _parse_review(element: etree._Element, line_number: int, external_id: str) -> FeedReview:
    if not external_id:
        raise ValueError("review_id is missing")
    return FeedReview(
        line_number=line_number,
        external_id=external_id,
        author_name=_parse_author_name(element),
        written_at=_parse_timestamp(_get_text(element, "review_timestamp")),
        rating=_parse_rating(element),
        title=_strip_markup(_get_text(element, "title")),
        content=_strip_markup(_get_text(element, "content")),
        pros=[_strip_markup(text) for text in _list_texts(element, "pro")],
        cons=[_strip_markup(text) for text in _list_texts(element, "con")],
        products=[_parse_product(product) for product in element.iter("{*}product")],
    )


def _parse_author_name(review: etree._Element) -> str:
    name = review.find("{*}reviewer/{*}name")
    if name is None or name.get("is_anonymous", "").lower() in _TRUE_VALUES:
        return ""
    return _strip_markup(name.text or "")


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
        gtins=[re.sub(r"[\s-]", "", gtin).zfill(14) for gtin in _list_texts(product, "gtin")],
        skus=_list_texts(product, "sku"),
        url=_get_text(product, "product_url"),
    )


def _list_texts(parent: etree._Element, tag: str) -> list[str]:
    texts = ("".join(element.itertext()).strip() for element in parent.iter(f"{{*}}{tag}"))
    return [text for text in texts if text]


def _get_text(parent: etree._Element, tag: str) -> str:
    return next(iter(_list_texts(parent, tag)), "")


def _strip_markup(text: str) -> str:
    return " ".join(html.unescape(_HTML_TAG_PATTERN.sub(" ", text)).split())
