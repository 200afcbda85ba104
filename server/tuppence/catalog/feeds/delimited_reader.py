"""Streams the rows of a delimited feed, mapping its columns by header."""

import csv
import re
from collections.abc import Iterator
from dataclasses import dataclass
from io import TextIOWrapper
from itertools import islice
from typing import BinaryIO, Self, TextIO

from tuppence.catalog.feeds.rows import FeedError, FeedRecord, FeedRowError, normalize_field_name

DELIMITERS = "\t,;|~"
MAX_HEADER_LINE_NUMBER = 20
MAX_LINE_LENGTH = 1_000_000
TITLE_COLUMNS = {"title", "product_name"}
PRICE_COLUMNS = {"price", "search_price"}
DEFAULT_SUBFIELD_NAMES = {
    "shipping": ["country", "region", "service", "price"],
    "product_detail": ["section_name", "attribute_name", "attribute_value"],
}
# A comma starts another group only where it is outside quotes and a sub-field separator follows.
GROUP_PATTERN = re.compile(r'(?:(?<![^:,])"[^"]*"|[^,]|,(?![^,:]*:))+')


@dataclass(frozen=True)
class Column:
    name: str
    subfield_names: list[str]


class LineReader:
    """Iterates over lines, and keeps those of the current row for error recovery."""

    def __init__(self, stream: TextIO) -> None:
        self._stream = stream
        self.line_number = 0
        self.row_lines: list[str] = []
        self.is_exhausted = False

    def __iter__(self) -> Self:
        return self

    def __next__(self) -> str:
        line = self._stream.readline(MAX_LINE_LENGTH + 1)
        if not line:
            self.is_exhausted = True
            raise StopIteration
        self.line_number += 1
        if len(line) > MAX_LINE_LENGTH:
            raise FeedError(f"line {self.line_number} exceeds {MAX_LINE_LENGTH} characters")
        self.row_lines.append(line)
        return line


def read_delimited_records(stream: BinaryIO) -> Iterator[FeedRecord | FeedRowError]:
    try:
        with TextIOWrapper(stream, encoding="utf-8-sig") as text_stream:
            yield from read_table(LineReader(text_stream))
    except UnicodeDecodeError as error:
        raise FeedError("file is neither XML nor UTF-8 text; save it as UTF-8") from error


def read_table(lines: LineReader) -> Iterator[FeedRecord | FeedRowError]:
    delimiter, columns = read_header(lines)
    # Some exporters omit trailing empty cells. Otherwise a short, unterminated row is truncation.
    omits_trailing_cells = False
    for line_number, cells in read_rows(lines, delimiter):
        if isinstance(cells, csv.Error):
            reason = f"CSV is malformed up to line {lines.line_number}: {cells}"
            yield FeedRowError(line_number, "", reason)
        elif any(cell.strip() for cell in cells[len(columns) :]):
            reason = f"row has {len(cells)} cells, but the header has {len(columns)}"
            yield FeedRowError(line_number, "", reason)
        elif any(cell.strip() for cell in cells):
            if len(cells) < len(columns) and not omits_trailing_cells:
                if not lines.row_lines[-1].endswith("\n"):
                    raise FeedError(f"file is truncated within the row at line {line_number}")
                omits_trailing_cells = True
            yield build_record(line_number, columns, cells)


def read_header(lines: LineReader) -> tuple[str, list[Column]]:
    """Return the delimiter and columns of the first line that names a title and a price."""
    for line in islice(lines, MAX_HEADER_LINE_NUMBER):
        for delimiter in DELIMITERS:
            columns = [parse_column(heading) for heading in line.split(delimiter)]
            names = {column.name for column in columns}
            if names & TITLE_COLUMNS and names & PRICE_COLUMNS:
                return delimiter, columns
    raise FeedError(
        f"no header in the first {MAX_HEADER_LINE_NUMBER} lines: expected the columns"
        " title and price (Google Merchant), or product_name and search_price (Awin)"
    )


def parse_column(heading: str) -> Column:
    """A heading can name its sub-fields, as in "shipping(country:price)"."""
    label, _, subfields = heading.strip(' "\n').partition("(")
    name = normalize_field_name(label)
    if name in DEFAULT_SUBFIELD_NAMES and subfields:
        return Column(name, [normalize_field_name(part) for part in subfields.split(":")])
    return Column(name, DEFAULT_SUBFIELD_NAMES.get(name, []))


def read_rows(lines: LineReader, delimiter: str) -> Iterator[tuple[int, list[str] | csv.Error]]:
    """Yield each row's first line number and its cells, or the error in its quoting."""
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    while not lines.is_exhausted:
        lines.row_lines.clear()
        line_number = lines.line_number + 1
        try:
            cells = next(reader, [])
            if delimiter == "\t" and spans_complete_rows(lines.row_lines, len(cells)):
                raise csv.Error("quoted cell spans complete rows")
            yield line_number, cells
        except csv.Error as error:
            if delimiter == "\t":
                # TSV is often written without quoting, so its quotation marks are literal.
                yield from enumerate((line.split("\t") for line in lines.row_lines), line_number)
            elif lines.is_exhausted:
                raise FeedError(f"file is truncated in the quotes at line {line_number}") from error
            else:
                yield line_number, error


def spans_complete_rows(row_lines: list[str], cell_count: int) -> bool:
    """Detect a literal quotation mark that an inch mark in a later TSV row appeared to close."""
    return len(row_lines) > 1 and all(line.count("\t") >= cell_count - 1 for line in row_lines)


def build_record(line_number: int, columns: list[Column], cells: list[str]) -> FeedRecord:
    record = FeedRecord(line_number)
    for column, cell in zip(columns, cells, strict=False):
        if column.subfield_names:
            for group_text in GROUP_PATTERN.findall(cell):
                record.add_group(column.name, parse_group(group_text, column.subfield_names))
        elif cell:
            record.add_value(column.name, cell)
    return record


def parse_group(text: str, subfield_names: list[str]) -> dict[str, str]:
    """Parse "GB::Standard:4.95 GBP". In a shortened group, the last value keeps its meaning."""
    *values, last_value = (value.strip() for value in text.split(":", len(subfield_names) - 1))
    group = dict(zip(subfield_names, values, strict=False))
    return group | {subfield_names[-1]: re.sub(r'^"(.*)"$', r"\1", last_value)}
