"""Reads an uploaded CSV file into rows of named cells."""

import csv
import re
from collections.abc import Callable, Iterator, Mapping
from dataclasses import dataclass
from io import StringIO
from itertools import islice

from tuppence.core.delimited import LineReader, TableError, find_header, read_rows


class MissingHeaderError(TableError):
    """No line near the start of the file names the columns that the caller needs."""


@dataclass(frozen=True)
class SpreadsheetRow:
    line_number: int
    # Trimmed text by column name, for each recognized column.
    cells: dict[str, str]


def read_spreadsheet(
    content: bytes,
    columns_by_heading: Mapping[str, str],
    *,
    is_header: Callable[[set[str]], bool],
    max_row_count: int,
) -> list[SpreadsheetRow]:
    """Return the non-empty rows below the first line whose column names satisfy `is_header`.

    The keys of `columns_by_heading` are headings as `normalize_heading` returns them.
    """

    def map_headings(headings: list[str]) -> list[str]:
        return [columns_by_heading.get(normalize_heading(heading), "") for heading in headings]

    try:
        lines = LineReader(StringIO(content.decode("utf-8-sig"), newline=None))
    except UnicodeDecodeError as error:
        raise TableError("file is not UTF-8 text; save it as CSV UTF-8") from error
    header = find_header(lines, lambda headings: is_header(set(map_headings(headings)) - {""}))
    if header is None:
        raise MissingHeaderError("file has no recognized header row")

    delimiter, headings = header
    columns = map_headings(headings)
    _check_unique_columns(headings, columns)
    rows = list(islice(_read_named_rows(lines, delimiter, columns), max_row_count + 1))
    if len(rows) > max_row_count:
        raise TableError(f"file has more than {max_row_count:,} rows")
    return rows


def normalize_heading(heading: str) -> str:
    """Convert "Set-up cost (£)" and "setup_cost" to "setupcost"."""
    return re.sub(r"[^a-z0-9]", "", heading.lower())


def _check_unique_columns(headings: list[str], columns: list[str]) -> None:
    headings_by_column: dict[str, str] = {}
    for heading, column in zip(headings, columns, strict=True):
        if column and column in headings_by_column:
            names = f"{headings_by_column[column]!r} and {heading!r}"
            raise TableError(f"columns {names} mean the same; remove one")
        headings_by_column[column] = heading


def _read_named_rows(
    lines: LineReader, delimiter: str, columns: list[str]
) -> Iterator[SpreadsheetRow]:
    for line_number, raw_cells in read_rows(lines, delimiter):
        if isinstance(raw_cells, csv.Error):
            raise TableError(f"line {line_number} is malformed: {raw_cells}")
        cells = [" ".join(cell.split()) for cell in raw_cells]
        if any(cells[len(columns) :]):
            raise TableError(
                f"line {line_number} has {len(cells)} cells, but the header has {len(columns)}"
            )
        if any(cells):
            cells += [""] * (len(columns) - len(cells))
            pairs = zip(columns, cells, strict=False)
            yield SpreadsheetRow(line_number, {column: cell for column, cell in pairs if column})
