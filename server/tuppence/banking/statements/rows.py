"""Splits a statement's text into rows of cells, within the limits on their number and size."""

import csv
from collections.abc import Iterator
from dataclasses import dataclass
from io import StringIO
from itertools import islice

from tuppence.banking.statements.errors import StatementError, StatementErrorCode
from tuppence.core.delimited import LineReader, read_rows

MAX_ROW_COUNT = 50_000
# Bounds the time spent on the empty rows between the others.
MAX_SCANNED_ROW_COUNT = 3 * MAX_ROW_COUNT
MAX_COLUMN_COUNT = 100
MAX_CELL_LENGTH = 300


@dataclass(slots=True)
class Row:
    line_number: int
    cells: list[str]

    def get_cell(self, index: int | None) -> str:
        return self.cells[index] if index is not None and index < len(self.cells) else ""


def open_lines(text: str) -> LineReader:
    return LineReader(StringIO(text, newline=None))


def clean_cells(cells: list[str]) -> list[str]:
    # A leading apostrophe only tells a spreadsheet that the cell is text.
    return [cell.strip().removeprefix("'")[:MAX_CELL_LENGTH] for cell in cells[:MAX_COLUMN_COUNT]]


def read_delimited_rows(lines: LineReader, delimiter: str) -> list[Row]:
    return limit_rows(_generate_delimited_rows(lines, delimiter))


def limit_rows(rows: Iterator[Row]) -> list[Row]:
    limited_rows = list(islice(rows, MAX_ROW_COUNT + 1))
    if len(limited_rows) > MAX_ROW_COUNT:
        raise StatementError(StatementErrorCode.TOO_LONG, f"file has over {MAX_ROW_COUNT} rows")
    return limited_rows


def _generate_delimited_rows(lines: LineReader, delimiter: str) -> Iterator[Row]:
    for index, (line_number, raw_cells) in enumerate(read_rows(lines, delimiter)):
        if index > MAX_SCANNED_ROW_COUNT:
            detail = f"file has over {MAX_SCANNED_ROW_COUNT} rows, counting empty ones"
            raise StatementError(StatementErrorCode.TOO_LONG, detail)
        if isinstance(raw_cells, csv.Error):
            raise StatementError(StatementErrorCode.MALFORMED_ROW, str(raw_cells), line_number)
        cells = clean_cells(raw_cells)
        if any(cells):
            yield Row(line_number, cells)
