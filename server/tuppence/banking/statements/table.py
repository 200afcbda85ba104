"""Finds the table in a statement file: its delimiter, columns and rows."""

import re
from dataclasses import dataclass
from itertools import zip_longest

from bs4.dammit import UnicodeDammit

from tuppence.banking.statements import labeled_records, transfers
from tuppence.banking.statements.amounts import is_amount
from tuppence.banking.statements.column_inference import infer_columns, is_date
from tuppence.banking.statements.columns import (
    FOREIGN_CURRENCY_PATTERN,
    Columns,
    map_headings,
    normalize_headings,
)
from tuppence.banking.statements.errors import StatementError, StatementErrorCode
from tuppence.banking.statements.rows import (
    Row,
    clean_cells,
    limit_rows,
    open_lines,
    read_delimited_rows,
)
from tuppence.core.body_limit import MAX_FILE_BYTES
from tuppence.core.delimited import DELIMITERS, TableError, find_header

MIN_COLUMN_COUNT = 3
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
class Table:
    columns: Columns
    column_count: int
    rows: list[Row]


def read_table(file_bytes: bytes) -> Table:
    if len(file_bytes) > MAX_FILE_BYTES:
        raise StatementError(StatementErrorCode.TOO_LONG, f"file has over {MAX_FILE_BYTES} bytes")
    text = _remove_trailing_empty_rows(_decode_text(file_bytes))
    try:
        table = (
            _read_with_header(text)
            or _read_transfers(text)
            or _read_labeled_records(text)
            or _read_without_header(text)
        )
    except TableError as error:
        raise StatementError(StatementErrorCode.MALFORMED_ROW, str(error)) from error
    if table is None:
        detail = "file is not a CSV table with date, description and amount columns"
        raise StatementError(StatementErrorCode.NOT_CSV, detail)
    return table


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


def _read_with_header(text: str) -> Table | None:
    lines = open_lines(text)
    header = find_header(lines, lambda cells: map_headings(clean_cells(cells)) is not None)
    if header is None or (columns := map_headings(clean_cells(header[1]))) is None:
        return None
    delimiter, headings = header
    title_lines = [line for line in lines.row_lines[:-1] if "currency" in line.lower()]
    _check_currency([*title_lines, *(headings[index] for index in columns.amount_indexes)])
    return Table(columns, len(headings), read_delimited_rows(lines, delimiter))


def _read_transfers(text: str) -> Table | None:
    lines = open_lines(text)
    header = find_header(lines, lambda cells: transfers.is_transfer_header(clean_cells(cells)))
    if header is None:
        return None
    delimiter, headings = header
    names = normalize_headings(clean_cells(headings))
    rows = read_delimited_rows(lines, delimiter)
    for row in rows:
        row.cells = transfers.convert_transfer(dict(zip_longest(names, row.cells, fillvalue="")))
    return Table(transfers.COLUMNS, transfers.COLUMN_COUNT, rows)


def _read_labeled_records(text: str) -> Table | None:
    if not labeled_records.has_labeled_records(text):
        return None
    rows = limit_rows(labeled_records.generate_rows(text))
    return Table(labeled_records.COLUMNS, len(labeled_records.LABELS), rows)


def _read_without_header(text: str) -> Table | None:
    scanned_lines = open_lines(text)
    first_row = find_header(scanned_lines, lambda cells: _is_transaction(clean_cells(cells)))
    if first_row is None:
        return None
    _check_currency(scanned_lines.row_lines[:-1])
    rows = read_delimited_rows(open_lines(text), delimiter=first_row[0])
    sample = [row.cells for row in rows[:SAMPLE_ROW_COUNT] if _is_transaction(row.cells)]
    if not sample:
        return None
    cells_by_column = list(zip_longest(*sample, fillvalue=""))
    return Table(infer_columns(cells_by_column), len(cells_by_column), rows)


def _is_transaction(cells: list[str]) -> bool:
    other_cells = [cell for cell in cells if not is_date(cell)]
    has_date = len(other_cells) < len(cells)
    return len(cells) >= MIN_COLUMN_COUNT and has_date and any(map(is_amount, other_cells))


def _check_currency(labels: list[str]) -> None:
    if currency := FOREIGN_CURRENCY_PATTERN.search(" ".join(labels)):
        raise StatementError(StatementErrorCode.NOT_GBP, f"currency must be GBP, got {currency[0]}")
