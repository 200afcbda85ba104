"""Parses the enumerations and links that feeds and schema.org share."""

import re
from functools import lru_cache

from tuppence.catalog.models import Condition

MAX_URL_LENGTH = 2000
URL_PATTERN = re.compile(r"https?://[\w.-]+(?::\d{1,5})?(?:[/?#][^\x00-\x1f]*)?", re.IGNORECASE)

IN_STOCK_TERMS = {
    *("instock", "available", "limitedavailability", "limitedstock", "lowstock", "onlineonly"),
    *("availablefororder", "buildtoorder", "madetoorder", "yes", "y", "true"),
}
OUT_OF_STOCK_TERMS = {
    *("outofstock", "soldout", "unavailable", "notavailable", "notinstock", "discontinued"),
    *("preorder", "presale", "backorder", "onbackorder", "instoreonly", "reserved"),
    *("no", "n", "false"),
}
CONDITION_PATTERNS = {
    Condition.REFURBISHED: re.compile("refurb|renewed|reconditioned|remanufactured"),
    Condition.USED: re.compile("^used|preowned|preloved|secondhand|openbox|likenew|damaged"),
    Condition.NEW: re.compile("^(?:brand)?new"),
}


def normalize_term(text: str) -> str:
    """Convert "In stock", "in_stock" and "https://schema.org/InStock" to "instock"."""
    return re.sub(r"^.*[/:]|[^a-z]", "", text.lower())


@lru_cache(maxsize=256)
def parse_availability(text: str) -> bool | None:
    """Return whether a term or a stock count means in stock, or None if it is unknown."""
    if re.fullmatch(r"-?\d+(?:\.0+)?", text):
        return float(text) > 0
    term = normalize_term(text)
    if term in IN_STOCK_TERMS:
        return True
    return False if term in OUT_OF_STOCK_TERMS else None


@lru_cache(maxsize=256)
def parse_condition(text: str) -> Condition | None:
    term = normalize_term(text)
    return next(
        (value for value, pattern in CONDITION_PATTERNS.items() if pattern.search(term)), None
    )


def parse_http_url(text: str) -> str | None:
    if len(text) > MAX_URL_LENGTH or not URL_PATTERN.fullmatch(text):
        return None
    return text.replace("&amp;", "&").replace(" ", "%20")
