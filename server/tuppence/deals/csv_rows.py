"""Reads the rows of an operator's deals file. Operators see these error messages."""

import re
from collections.abc import Mapping
from datetime import date
from decimal import Decimal

from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from tuppence.core.dates import MONTHS_PER_YEAR, is_month_first_date, parse_uk_date
from tuppence.core.delimited import TableError
from tuppence.core.prices import parse_price_pence
from tuppence.core.spreadsheets import (
    MissingHeaderError,
    SpreadsheetRow,
    normalize_heading,
    read_spreadsheet,
)
from tuppence.deals.plans import COMPARABLE_SECTORS, MBPS_PER_GBPS, UNLIMITED_DATA_GB
from tuppence.deals.schemas import DealInput
from tuppence.providers.models import Sector

MAX_ROW_COUNT = 5000
MIN_HEADER_COLUMN_COUNT = 3
MAX_QUOTED_LENGTH = 40

# The accepted headings of each DealInput field. Messages use the first.
HEADINGS_BY_FIELD = {
    "provider_name": ("provider", "provider name", "company", "supplier"),
    "plan_name": ("plan", "plan name", "package", "tariff"),
    "sector": ("sector", "category", "type"),
    "monthly_pence": ("monthly price", "monthly cost", "monthly", "price", "price per month"),
    "term_months": ("term", "term months", "minimum term", "contract length", "months"),
    "setup_pence": ("set-up cost", "set-up", "set-up fee", "upfront", "upfront cost"),
    "annual_rise_pence": ("yearly rise", "annual rise", "price rise", "april rise", "rise"),
    "expiry_date": ("expires", "expiry", "expiry date", "end date", "valid until"),
    "speed_mbps": ("speed", "speed mbps", "download speed"),
    "data_gb": ("data", "data gb", "data allowance"),
    "url": ("link", "url", "website"),
}
OPTIONAL_FIELDS = ("speed_mbps", "data_gb", "url")
FIELDS_BY_HEADING = {
    normalize_heading(heading): field
    for field, headings in HEADINGS_BY_FIELD.items()
    for heading in headings
}

ZERO_WORDS = ("", "-", "–", "£-", "£ -", "free", "none", "n/a")
ROLLING_TERM_WORDS = ("rolling", "monthly", "30 days")
MONTHS_BY_UNIT = {"": 1, "m": 1, "month": 1, "year": MONTHS_PER_YEAR}
MBPS_BY_UNIT = {"": 1, "mb": 1, "mbps": 1, "gb": MBPS_PER_GBPS, "gbps": MBPS_PER_GBPS}
GB_BY_UNIT = {"": 1, "gb": 1}
QUANTITY_PATTERN = re.compile(r"(\d{1,5}|\d{1,2},\d{3})(?:[.,](\d{1,2}))?[ -]?([a-z]*)")

Cells = Mapping[str, str]


class CellError(ValueError):
    def __init__(self, cells: Cells, field: str, problem: str) -> None:
        heading, text = HEADINGS_BY_FIELD[field][0], cells.get(field, "")
        super().__init__(
            f"{heading} {text[:MAX_QUOTED_LENGTH]!r} {problem}" if text else f"{heading} is empty"
        )


def read_deal_rows(content: bytes) -> list[SpreadsheetRow]:
    """Raise TableError for a fault that makes every row doubtful."""
    try:
        rows = read_spreadsheet(
            content,
            FIELDS_BY_HEADING,
            is_header=lambda fields: len(fields) >= MIN_HEADER_COLUMN_COUNT,
            max_row_count=MAX_ROW_COUNT,
        )
    except MissingHeaderError as error:
        raise TableError(f"file has no header row with {_list_missing_headings({})}") from error
    if not rows:
        raise TableError("file has a header but no deals")
    if missing_headings := _list_missing_headings(rows[0].cells):
        raise TableError(f"file has no column for {missing_headings}")
    for row in rows:
        if is_month_first_date(row.cells["expiry_date"]):
            problem = CellError(row.cells, "expiry_date", "has the month first; use day/month/year")
            raise TableError(f"line {row.line_number}: {problem}")
    return rows


def parse_deal(cells: Cells) -> DealInput:
    """Raise ValueError, naming the column and its text, for the first invalid cell."""
    sector = _parse_sector(cells)
    is_broadband = sector is Sector.BROADBAND
    try:
        return DealInput(
            provider_name=cells["provider_name"],
            plan_name=cells["plan_name"],
            sector=sector,
            monthly_pence=_parse_pence(cells, "monthly_pence"),
            term_months=_parse_term_months(cells),
            setup_pence=_parse_pence(cells, "setup_pence"),
            annual_rise_pence=_parse_pence(cells, "annual_rise_pence"),
            speed_mbps=_parse_quantity(cells, "speed_mbps", MBPS_BY_UNIT) if is_broadband else None,
            data_gb=_parse_data_gb(cells) if sector is Sector.MOBILE else None,
            url=cells.get("url") or None,
            expiry_date=_parse_expiry_date(cells),
        )
    except ValidationError as error:
        field = to_snake(str(error.errors()[0]["loc"][0]))
        raise CellError(cells, field, _describe_constraint(field)) from error


def _list_missing_headings(cells: Cells) -> str:
    return ", ".join(
        headings[0]
        for field, headings in HEADINGS_BY_FIELD.items()
        if field not in cells and field not in OPTIONAL_FIELDS
    )


def _describe_constraint(field: str) -> str:
    if field == "url":
        return "is not an https:// address"
    if field in ("provider_name", "plan_name"):
        return "is too long or is not plain text"
    return "is out of range"


def _parse_sector(cells: Cells) -> Sector:
    name = cells["sector"].lower()
    if name not in COMPARABLE_SECTORS:
        raise CellError(cells, "sector", f"is not one of {', '.join(COMPARABLE_SECTORS)}")
    return Sector(name)


def _parse_pence(cells: Cells, field: str) -> int:
    if cells[field].lower() in ZERO_WORDS:
        return 0
    try:
        return parse_price_pence(cells[field], "GBP")
    except ValueError as error:
        raise CellError(cells, field, "is not an amount in pounds, such as 27.00") from error


def _parse_term_months(cells: Cells) -> int:
    is_rolling = cells["term_months"].lower() in ROLLING_TERM_WORDS
    return 1 if is_rolling else _parse_quantity(cells, "term_months", MONTHS_BY_UNIT)


def _parse_data_gb(cells: Cells) -> int:
    is_unlimited = cells.get("data_gb", "").lower() == "unlimited"
    return UNLIMITED_DATA_GB if is_unlimited else _parse_quantity(cells, "data_gb", GB_BY_UNIT)


def _parse_quantity(cells: Cells, field: str, multipliers_by_unit: Mapping[str, int]) -> int:
    if match := QUANTITY_PATTERN.fullmatch(cells.get(field, "").lower()):
        whole, fraction, unit = match.groups("0")
        multiplier = multipliers_by_unit.get(unit) or multipliers_by_unit.get(
            unit.removesuffix("s")
        )
        quantity = Decimal(f"{whole.replace(',', '')}.{fraction}")
        if multiplier is not None and quantity * multiplier % 1 == 0:
            return int(quantity * multiplier)
    raise CellError(cells, field, "is not a whole number in a known unit")


def _parse_expiry_date(cells: Cells) -> date:
    expiry_date = parse_uk_date(cells["expiry_date"])
    if expiry_date is None:
        raise CellError(cells, "expiry_date", "is not a date, such as 31/03/2027")
    return expiry_date
