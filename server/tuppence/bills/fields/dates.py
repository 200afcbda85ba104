"""Dates as UK bills write them."""

import re
from datetime import UTC, date, datetime

from dateutil import parser

from tuppence.core.phrases import DAY, MONTH

DATE = (
    rf"(?:{DAY}(?: of)?[ -]?{MONTH}[.,]?[ -]?(?:20)?\d\d|{MONTH} {DAY},? 20\d\d"
    r"|\d{1,2}[/.-]\d{1,2}[/.-](?:20)?\d\d|20\d\d-\d\d-\d\d)"
)
# A date whose year or day may be missing.
PARTIAL_DATE = rf"(?:{DATE}|{DAY} ?{MONTH}|{MONTH}(?: 20\d\d)?)"
RANGE_SEPARATOR = r" ?(?:-|to|until) ?"
DATE_PATTERN = re.compile(rf"\b{DATE}\b", re.IGNORECASE)
# Completes a partial date. Its year is a leap year, so that "29 Feb" is valid.
DEFAULT_DATE = datetime(2000, 1, 1, tzinfo=UTC)


def parse_date(text: str) -> date | None:
    try:
        return parser.parse(text, default=DEFAULT_DATE, dayfirst=not text[:4].isdecimal()).date()
    except parser.ParserError:
        return None
