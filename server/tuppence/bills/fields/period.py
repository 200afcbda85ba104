"""Finds how many months a bill's total covers."""

import re
from collections.abc import Sequence

from tuppence.bills.fields.dates import DATE, PARTIAL_DATE, RANGE_SEPARATOR, parse_date
from tuppence.bills.fields.mentions import find_mentions
from tuppence.bills.reading.layout import Cell
from tuppence.core.dates import MONTHS_PER_YEAR
from tuppence.core.phrases import DAY, MONTH, compile_phrases

DAYS_PER_MONTH = 30.4
MAX_PART_MONTH_FRACTION = 0.8
MONTHS_PER_QUARTER = 3
MONTHS_PER_HALF_YEAR = 6

RANGE_PATTERN = re.compile(rf"\b({PARTIAL_DATE}){RANGE_SEPARATOR}({DATE})\b", re.IGNORECASE)
DAY_RANGE_PATTERN = compile_phrases(
    rf"({DAY} {MONTH})(?: 20\d\d)?{RANGE_SEPARATOR}({DAY} {MONTH})",
)
CONTRACT_PATTERN = compile_phrases("contract|term|agreement|commitment|minimum|fixed|discount")
# Monthly wording, or a service that is normally billed monthly.
MONTHLY_PATTERN = compile_phrases(
    rf"monthly|(?:a|per|each|every|this|last) month|{MONTH} (?:bill|statement|invoice)",
    rf"\w+, {MONTH}|1{RANGE_SEPARATOR}(?:28|29|30|31) {MONTH}|(?:regular|recurring) charges",
    r"broadband|fibre|mobile|airtime|sim|\d+ ?GB|calls?|tv",
)
# Insurance and water are often billed for longer, even where a monthly option is mentioned.
LONG_PERIOD_PATTERN = compile_phrases(
    r"policy (?:number|no|ref\w*)|insurance premium tax|ipt|sewerage|(?:waste)?water"
)
_PRODUCT = r"(?:bill|statement|invoice|plan|subscription|membership|pass)"
MONTH_COUNTS_BY_PATTERN = {
    compile_phrases(rf"quarterly (?:\w+ )?{_PRODUCT}|(?:this|the) quarter"): MONTHS_PER_QUARTER,
    compile_phrases(
        r"(?:half.year|(?:six|6).month)(?:ly)? (?:\w+ )?(?:bill|statement)"
    ): MONTHS_PER_HALF_YEAR,
    compile_phrases(
        rf"(?:annual|yearly) {_PRODUCT}|(?:renews|billed) (?:annually|yearly|(?:every|each) year)",
        r"for another year",
    ): MONTHS_PER_YEAR,
}


def count_billed_months(cells: Sequence[Cell]) -> int | None:
    """Use the shortest date range, then the wording.

    Return None if nothing indicates the period, because the total could be for a year.
    """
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
    text = "\n".join(cell.text for cell in cells)
    default_count = (
        1 if MONTHLY_PATTERN.search(text) and not LONG_PERIOD_PATTERN.search(text) else None
    )
    return min(filter(None, month_counts), default=next(worded_counts, default_count))


def is_part_month(label: str) -> bool:
    """Return whether `label` holds a range of under a month, such as "20 Dec - 5 Jan"."""
    match = DAY_RANGE_PATTERN.search(label)
    month_span = _measure_month_span(match[1], match[2]) if match else None
    return month_span is not None and month_span < MAX_PART_MONTH_FRACTION


def _count_range_months(text: str) -> int | None:
    month_span = _measure_month_span(*RANGE_PATTERN.findall(text)[0])
    return None if month_span is None else round(month_span)


def _measure_month_span(start_text: str, end_text: str) -> float | None:
    start, end = parse_date(start_text), parse_date(end_text)
    if start is None or end is None:
        return None
    # The start's year is often omitted, so only months and days are compared.
    month_span = end.month - start.month + (end.day - start.day) / DAYS_PER_MONTH
    return month_span % MONTHS_PER_YEAR or MONTHS_PER_YEAR
