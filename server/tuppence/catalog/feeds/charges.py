"""Chooses an item's selling price and UK delivery charge among those that its record states."""

import re
from datetime import date, datetime, time

from tuppence.catalog.feeds.rows import FeedRecord
from tuppence.core.clock import UK_TIME_ZONE
from tuppence.core.prices import parse_price_pence

# A rate without a country applies to the feed's target country.
UK_COUNTRY_NAMES = {"", "GB", "GBR", "UK", "UNITED KINGDOM"}
COLLECTION_PATTERN = re.compile(r"collect|pick.?up", re.IGNORECASE)
FREE_DELIVERY_PATTERN = re.compile(r"free(?: delivery| shipping)?", re.IGNORECASE)


def parse_selling_price(record: FeedRecord, now: datetime) -> int:
    if "price" not in record.fields:
        raise ValueError("price is missing")
    price_pence = parse_price_pence(record.get_value("price"), record.get_value("currency"))
    if price_pence == 0:
        raise ValueError("price must be above zero")

    # Exporters write "0.00 GBP", or only "GBP", for an item that is not on sale.
    sale_price = record.get_value("sale_price")
    period = record.get_value("sale_price_effective_date")
    if re.search("[1-9]", sale_price) and is_within_period(period, now):
        return min(parse_price_pence(sale_price, "GBP", "sale_price"), price_pence) or price_pence
    return price_pence


def is_within_period(period: str, now: datetime) -> bool:
    """`period` is an ISO 8601 "start/end", in which an absent bound sets no limit."""
    start, _, end = (part.strip() for part in period.partition("/"))
    try:
        starts_at = parse_instant(start, time.min) if start else now
        ends_at = parse_instant(end, time.max) if end else now
    except ValueError:
        raise ValueError(
            f"sale_price_effective_date must be an ISO 8601 start/end, got {period[:80]!r}"
        ) from None
    return starts_at <= now <= ends_at


def parse_instant(text: str, default_time: time) -> datetime:
    if len(text) <= len("YYYY-MM-DD"):
        return datetime.combine(date.fromisoformat(text), default_time, UK_TIME_ZONE)
    instant = datetime.fromisoformat(text)
    return instant if instant.tzinfo else instant.replace(tzinfo=UK_TIME_ZONE)


def parse_delivery_charge(record: FeedRecord) -> int | None:
    """Return the cheapest nationwide rate, else the highest regional one, else None."""
    nationwide_pence: list[int] = []
    regional_pence: list[int] = []
    for rate in record.groups.get("shipping", []):
        amount_pence = parse_uk_rate(rate)
        if amount_pence is not None:
            is_regional = rate.get("region") or rate.get("postal_code")
            (regional_pence if is_regional else nationwide_pence).append(amount_pence)
    return min(nationwide_pence, default=max(regional_pence, default=None))


def parse_uk_rate(rate: dict[str, str]) -> int | None:
    is_uk_rate = rate.get("country", "").upper() in UK_COUNTRY_NAMES
    if not is_uk_rate or COLLECTION_PATTERN.search(rate.get("service", "")):
        return None
    # In a delimited feed, handling and transit times can follow the price.
    price = rate.get("price", "").partition(":")[0]
    if FREE_DELIVERY_PATTERN.fullmatch(price):
        return 0
    try:
        return parse_price_pence(price, "GBP")
    except ValueError:
        return None
