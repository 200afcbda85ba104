"""Parses a statement's date column, in one order of day and month throughout."""

from datetime import date

from tuppence.banking.statements.errors import StatementError, StatementErrorCode
from tuppence.banking.statements.rows import Row
from tuppence.core.dates import is_month_first_date, parse_month_first_date, parse_uk_date

VALID_YEARS = range(1970, 2100)


def parse_dates(rows: list[Row], column_index: int) -> list[date]:
    """Dates are day-first, unless one such as "01/31/2027" proves the file to be month-first."""
    first_rows = {row.get_cell(column_index): row for row in reversed(rows)}
    distinct_rows = sorted(first_rows.values(), key=lambda row: row.line_number)
    month_first_row = next(
        (row for row in distinct_rows if is_month_first_date(row.get_cell(column_index))), None
    )
    dates_by_text = {
        row.get_cell(column_index): _parse_row_date(row, column_index, month_first_row)
        for row in distinct_rows
    }
    return [dates_by_text[row.get_cell(column_index)] for row in rows]


def _parse_row_date(row: Row, column_index: int, month_first_row: Row | None) -> date:
    text = row.get_cell(column_index)
    parsed_date = parse_month_first_date(text) if month_first_row else parse_uk_date(text)
    if parsed_date and parsed_date.year in VALID_YEARS:
        return parsed_date
    if month_first_row and parse_uk_date(text):
        detail = f"date {month_first_row.get_cell(column_index)!r} is month-first, unlike {text!r}"
        raise StatementError(
            StatementErrorCode.AMBIGUOUS_DATES, detail, month_first_row.line_number
        )
    raise StatementError(
        StatementErrorCode.INVALID_DATE, f"{text!r} is not a date", row.line_number
    )
