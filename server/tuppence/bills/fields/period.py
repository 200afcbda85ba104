"""Finds how many months a bill's total covers."""

import re
from collections.abc import Sequence

from tuppence.bills.fields.dates import DATE, PARTIAL_DATE, RANGE_SEPARATOR, parse_date
from tuppence.bills.fields.mentions import find_mentions
from tuppence.bills.reading.layout import Cell
from tuppence.core.dates import MONTHS_PER_YEAR
from tuppence.mail.patterns import compile_phrases

DAYS_PER_MONTH = 30.4
MONTHS_PER_QUARTER = 3

RANGE_PATTERN = re.compile(rf"\b({PARTIAL_DATE}){RANGE_SEPARATOR}({DATE})\b", re.IGNORECASE)
CONTRACT_PATTERN = compile_phrases("contract|term|agreement|commitment|minimum|fixed|discount")
_PRODUCT = r"(?:bill|statement|invoice|plan|subscription|membership|pass)"
MONTH_COUNTS_BY_PATTERN = {
    compile_phrases(rf"quarterly {_PRODUCT}|(?:this|the) quarter"): MONTHS_PER_QUARTER,
    compile_phrases(
        rf"(?:annual|yearly) {_PRODUCT}|(?:renews|billed) (?:annually|yearly|(?:every|each) year)"
    ): MONTHS_PER_YEAR,
}


def count_billed_months(cells: Sequence[Cell]) -> int:
    """Use the shortest date range, then the wording. A bill with neither is monthly."""
    month_counts = [
        _count_range_months(mention.text)
        for mention in find_mentions(cells, RANGE_PATTERN)
        if not CONTRACT_PATTERN.search(mention.prefixes[0])
    ]
    worded_counts = (
        month_count
        for pattern, month_count in MONTH_COUNTS_BY_PATTERN.items()
        if any(pattern.search(cell.text) for cell in cells)
    )
    return min(filter(None, month_counts), default=next(worded_counts, 1))


def _count_range_months(text: str) -> int | None:
    start, end = map(parse_date, RANGE_PATTERN.findall(text)[0])
    if start is None or end is None:
        return None
    # The start's year is often omitted, so only months and days are compared.
    month_span = end.month - start.month + (end.day - start.day) / DAYS_PER_MONTH
    return round(month_span % MONTHS_PER_YEAR) if month_span else MONTHS_PER_YEAR
