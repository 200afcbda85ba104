"""Reads and writes calendar dates as people in the UK do."""

import re
from contextlib import suppress
from datetime import date, datetime
from functools import lru_cache

from tuppence.core.clock import UK_TIME_ZONE

MONTHS_PER_YEAR = 12
MAX_DATE_LENGTH = 60

_TIME_PATTERN = re.compile(r"[T\s]\d{1,2}:\d\d.*")
_ORDINAL_OR_WEEKDAY_PATTERN = re.compile(
    r"(?<=\d)(?:st|nd|rd|th)\b|\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*"
)
_UK_FORMATS = (
    *("%d %m %Y", "%d %b %Y", "%d %B %Y", "%d %m %y", "%d %b %y", "%d %B %y"),
    *("%Y %m %d", "%b %d %Y", "%B %d %Y"),
)
_MONTH_FIRST_FORMATS = ("%m %d %Y", "%m %d %y")


def format_long_date(value: date) -> str:
    """Format as "4 January 2027"."""
    return f"{value.day} {value:%B %Y}"


def format_weekday_date(value: date) -> str:
    """Format as "Saturday 9 January"."""
    return f"{value:%A} {value.day} {value:%B}"


def parse_uk_date(text: str) -> date | None:
    """Parse "04/01/2027", "4th Jan 27" or "2027-01-04", ignoring any time of day."""
    return _parse_date(text, _UK_FORMATS)


def parse_month_first_date(text: str) -> date | None:
    return _parse_date(text, _MONTH_FIRST_FORMATS)


def is_month_first_date(text: str) -> bool:
    """Return True if `text` is valid only in US order, like "01/31/2027"."""
    return parse_uk_date(text) is None and parse_month_first_date(text) is not None


def _parse_date(text: str, formats: tuple[str, ...]) -> date | None:
    return _parse_day(_TIME_PATTERN.sub("", text)[:MAX_DATE_LENGTH].lower(), formats)


# A long statement repeats a few hundred dates, and `strptime` is slow.
@lru_cache(maxsize=4096)
def _parse_day(text: str, formats: tuple[str, ...]) -> date | None:
    date_text = _ORDINAL_OR_WEEKDAY_PATTERN.sub("", text)
    date_text = re.sub(r"^(20\d\d)(\d\d)(\d\d)$", r"\1 \2 \3", date_text)
    parts = re.findall(r"\d+|[a-z]+", re.sub(r"sept\b", "sep", date_text))
    for date_format in formats:
        with suppress(ValueError):
            parsed = datetime.strptime(" ".join(parts), date_format).replace(tzinfo=UK_TIME_ZONE)
            return parsed.date()
    return None
