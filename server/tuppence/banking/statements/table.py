"""Finds the table in a statement file: its delimiter, columns and rows."""

import csv
import re
from collections.abc import Iterator
from dataclasses import dataclass
from io import StringIO
from itertools import islice

from bs4.dammit import UnicodeDammit

from tuppence.banking.statements.amounts import is_amount
from tuppence.banking.statements.column_inference import infer_columns, is_date
from tuppence.banking.statements.columns import FOREIGN_CURRENCY_PATTERN, Columns, map_headings
from tuppence.banking.statements.errors import StatementError, StatementErrorCode
from tuppence.core.body_limit import MAX_FILE_BYTES
from tuppence.core.delimited import DELIMITERS, LineReader, TableError, find_header, read_rows

MAX_ROW_COUNT = 50_000
# Bounds the time spent on the empty rows between the others.
MAX_SCANNED_ROW_COUNT = 3 * MAX_ROW_COUNT
MIN_COLUMN_COUNT = 3
MAX_COLUMN_COUNT = 100
MAX_CELL_LENGTH = 300
SAMPLE_ROW_COUNT = 200
# PDF, Excel, XML or HTML, OFX and QIF.
OTHER_FORMAT_SIGNATURES = (
    b"%PDF",
    b"PK\x03\x04",
    b"\xd0\xcf\x11\xe0",
    b"<",
    b"OFXHEADER",
    b"!Type",
)


@dataclass(frozen=True)
class Row:
    line_number: int
    cells: list[str]

    def get_cell(self, index: int | None) -> str:
        return self.cells[index] if index is not None and index < len(self.cells) else ""


@dataclass(frozen=True)
class Table:
    columns: Columns
    column_count: int
    rows: list[Row]


def read_table(file_bytes: bytes) -> Table:
    if len(file_bytes) > MAX_FILE_BYTES:
        raise StatementError(StatementErrorCode.TOO_LONG, f"file has over {MAX_FILE_BYTES} bytes")
    text = _remove_trailing_empty_rows(_decode_text(file_bytes))
    try:
        table = _read_with_header(text) or _read_without_header(text)
    except TableError as error:
        raise StatementError(StatementErrorCode.MALFORMED_ROW, str(error)) from error
    if table is None:
        detail = "file is not a CSV table with date, description and amount columns"
        raise StatementError(StatementErrorCode.NOT_CSV, detail)
    return table


def pad_rows(rows: list[Row]) -> list[list[str]]:
    column_count = max(len(row.cells) for row in rows)
    return [row.cells + [""] * (column_count - len(row.cells)) for row in rows]


def _decode_text(file_bytes: bytes) -> str:
    if not file_bytes.strip():
        raise StatementError(StatementErrorCode.EMPTY, "file is empty")
    # Several banks export Windows-1252, in which the pound sign is not valid UTF-8.
    text = UnicodeDammit(file_bytes, user_encodings=["utf-8", "cp1252"]).unicode_markup or ""
    if file_bytes.startswith(OTHER_FORMAT_SIGNATURES) or "\0" in text:
        raise StatementError(StatementErrorCode.NOT_CSV, "file is not CSV text")
    return text


def _remove_trailing_empty_rows(text: str) -> str:
    """A spreadsheet can pad its export with a million of them."""
    content_length = len(text.rstrip(f"{DELIMITERS} \r\n"))
    line_break = re.compile(r"[\r\n]").search(text, content_length)
    return text[: line_break.end()] if line_break else text


def _open_lines(text: str) -> LineReader:
    return LineReader(StringIO(text, newline=None))


def _read_with_header(text: str) -> Table | None:
    lines = _open_lines(text)
    header = find_header(lines, lambda cells: map_headings(_clean_cells(cells)) is not None)
    if header is None or (columns := map_headings(_clean_cells(header[1]))) is None:
        return None
    delimiter, headings = header
    title_lines = [line for line in lines.row_lines[:-1] if "currency" in line.lower()]
    _check_currency([*title_lines, *(headings[index] for index in columns.amount_indexes)])
    return Table(columns, len(headings), _list_rows(lines, delimiter))


def _read_without_header(text: str) -> Table | None:
    scanned_lines = _open_lines(text)
    first_row = find_header(scanned_lines, lambda cells: _is_transaction(_clean_cells(cells)))
    if first_row is None:
        return None
    _check_currency(scanned_lines.row_lines[:-1])
    rows = _list_rows(_open_lines(text), delimiter=first_row[0])
    sample_rows = [row for row in rows[:SAMPLE_ROW_COUNT] if _is_transaction(row.cells)]
    if not sample_rows:
        return None
    sample = pad_rows(sample_rows)
    return Table(infer_columns(sample), len(sample[0]), rows)


def _is_transaction(cells: list[str]) -> bool:
    other_cells = [cell for cell in cells if not is_date(cell)]
    has_date = len(other_cells) < len(cells)
    return len(cells) >= MIN_COLUMN_COUNT and has_date and any(map(is_amount, other_cells))


def _check_currency(labels: list[str]) -> None:
    if currency := FOREIGN_CURRENCY_PATTERN.search(" ".join(labels)):
        raise StatementError(StatementErrorCode.NOT_GBP, f"currency must be GBP, got {currency[0]}")


def _list_rows(lines: LineReader, delimiter: str) -> list[Row]:
    rows = list(islice(_iterate_rows(lines, delimiter), MAX_ROW_COUNT + 1))
    if len(rows) > MAX_ROW_COUNT:
        raise StatementError(StatementErrorCode.TOO_LONG, f"file has over {MAX_ROW_COUNT} rows")
    return rows


def _iterate_rows(lines: LineReader, delimiter: str) -> Iterator[Row]:
    for index, (line_number, raw_cells) in enumerate(read_rows(lines, delimiter)):
        if index > MAX_SCANNED_ROW_COUNT:
            detail = f"file has over {MAX_SCANNED_ROW_COUNT} rows, counting empty ones"
            raise StatementError(StatementErrorCode.TOO_LONG, detail)
        if isinstance(raw_cells, csv.Error):
            raise StatementError(StatementErrorCode.MALFORMED_ROW, str(raw_cells), line_number)
        cells = _clean_cells(raw_cells)
        if any(cells):
            yield Row(line_number, cells)


def _clean_cells(cells: list[str]) -> list[str]:
    # A leading apostrophe only tells a spreadsheet that the cell is text.
    return [cell.strip().removeprefix("'")[:MAX_CELL_LENGTH] for cell in cells[:MAX_COLUMN_COUNT]]
