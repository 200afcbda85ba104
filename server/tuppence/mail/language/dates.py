"""Reads dates as UK companies write them."""

import re
from datetime import date, datetime, time

from dateutil import parser
from dateutil.relativedelta import relativedelta

from tuppence.core.phrases import DAY, MONTH

DATE = re.compile(
    rf"\b(?:(?:{DAY} (?:of )?{MONTH}|{MONTH} {DAY})(?:,? 20\d\d)?|\d\d?/\d\d?/(?:20)?\d\d)\b"
)
YEAR = re.compile(r"\d{4}|/")


def find_date(text: str, earliest_date: date) -> date | None:
    """Return the first date in `text`. Without a year, it is the first from `earliest_date`."""
    match = DATE.search(text)
    if match is None:
        return None
    default = datetime.combine(earliest_date, time())
    for year_offset in (0, 1):
        try:
            parsed_date = parser.parse(
                match[0], dayfirst=True, default=default + relativedelta(years=year_offset)
            ).date()
        except ValueError:
            continue
        if parsed_date >= earliest_date or YEAR.search(match[0]):
            return parsed_date
    return None
