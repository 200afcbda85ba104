"""Validates a record against Google Merchant's product data specification."""

import re
from datetime import datetime

from tuppence.catalog.feeds.attributes import build_attributes
from tuppence.catalog.feeds.charges import parse_delivery_charge, parse_selling_price
from tuppence.catalog.feeds.rows import FeedRecord, FeedRow
from tuppence.catalog.feeds.text import clean_description, clean_line
from tuppence.catalog.feeds.values import parse_availability, parse_condition, parse_http_url
from tuppence.catalog.identity import find_pack_count, normalize_gtin
from tuppence.catalog.models import Condition

MAX_SKU_LENGTH = 255
MAX_IMAGE_COUNT = 11
URL_SEPARATOR_PATTERN = re.compile(r"[,|\s](?=https?://)")
# How a spreadsheet or data frame rewrites a column of digits: "1001.0" and "4.51E+13".
WHOLE_NUMBER_PATTERN = re.compile(r"(\d+)\.0")
SCIENTIFIC_NUMBER_PATTERN = re.compile(r"\d(?:[.,]\d+)?[Ee]\+\d+")
TITLE_CONDITION_PATTERN = re.compile(
    r"\b(?:refurbished|reconditioned|pre-?owned|open[ -]box)\b|\((?:used|renewed)\)", re.IGNORECASE
)


def build_feed_row(record: FeedRecord, now: datetime) -> FeedRow:
    """Raise ValueError, naming the field, if the item cannot be sold as described."""
    price_pence = parse_selling_price(record, now)
    title = clean_line(record.get_value("title"))
    if not title:
        raise ValueError("title is missing")
    attributes = build_attributes(record)
    size = attributes.get("Size", "")
    return FeedRow(
        line_number=record.line_number,
        sku=read_sku(record),
        title=title,
        description=clean_description(record.get_value("description", "summary", "content")),
        url=read_link(record),
        image_urls=read_image_urls(record),
        price_pence=price_pence,
        delivery_pence=parse_delivery_charge(record),
        in_stock=read_availability(record),
        condition=read_condition(record, title),
        brand=clean_line(record.get_value("brand")),
        gtin=read_gtin(record),
        mpn=restore_whole_number(clean_line(record.get_value("mpn"))),
        pack_count=find_pack_count(record.get_value("multipack"), f"{title}, {size}"),
        item_group_id=clean_line(record.get_value("item_group_id")),
        size=size,
        color=attributes.get("Colour", ""),
        material=attributes.get("Material", ""),
        google_product_category=clean_line(record.get_value("google_product_category")),
        product_type=clean_line(record.get_value("product_type")),
        attributes=attributes,
    )


def read_sku(record: FeedRecord) -> str:
    sku = record.get_value("id", "guid")
    if not sku:
        raise ValueError("id is missing")
    if len(sku) > MAX_SKU_LENGTH or "\x00" in sku:
        raise ValueError(f"id must be text of at most {MAX_SKU_LENGTH} characters")
    if SCIENTIFIC_NUMBER_PATTERN.fullmatch(sku):
        raise ValueError("id has lost digits to scientific notation; save its column as text")
    return restore_whole_number(sku)


def restore_whole_number(identifier: str) -> str:
    match = WHOLE_NUMBER_PATTERN.fullmatch(identifier)
    return match[1] if match else identifier


def read_link(record: FeedRecord) -> str:
    link = record.get_value("link")
    url = parse_http_url(link)
    if url is None:
        raise ValueError(f"link must be an http or https URL, got {link[:80]!r}")
    return url


def read_image_urls(record: FeedRecord) -> list[str]:
    values = [record.get_value("image_link"), *record.fields.get("additional_image_link", [])]
    links = (link.strip(" ,") for value in values for link in URL_SEPARATOR_PATTERN.split(value))
    return list(dict.fromkeys(filter(None, map(parse_http_url, links))))[:MAX_IMAGE_COUNT]


def read_availability(record: FeedRecord) -> bool:
    availability = record.get_value("availability")
    in_stock = parse_availability(availability)
    if in_stock is None:
        raise ValueError(
            "availability must be in_stock, out_of_stock, preorder or backorder,"
            f" got {availability[:40]!r}"
        )
    return in_stock


def read_condition(record: FeedRecord, title: str) -> Condition:
    text = record.get_value("condition") or Condition.NEW
    condition = parse_condition(text)
    # Shop platforms export "new" by default, so a title that says otherwise takes precedence.
    if condition is Condition.NEW and (match := TITLE_CONDITION_PATTERN.search(title)):
        condition = parse_condition(match[0])
    if condition is None:
        raise ValueError(f"condition must be new, refurbished or used, got {text[:40]!r}")
    return condition


def read_gtin(record: FeedRecord) -> str | None:
    values = record.fields.get("gtin", [])
    candidates = [*values, *",".join(values).split(",")]
    return next(filter(None, map(normalize_gtin, candidates)), None)
