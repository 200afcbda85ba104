"""Streams the rows of a delimited feed, mapping its columns by header."""

import csv
import re
from collections.abc import Iterator
from dataclasses import dataclass
from io import TextIOWrapper
from typing import BinaryIO

from tuppence.catalog.feeds.rows import FeedError, FeedRecord, FeedRowError, normalize_field_name
from tuppence.core.delimited import (
    MAX_HEADER_LINE_NUMBER,
    LineReader,
    TableError,
    find_header,
    read_rows,
)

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


def read_delimited_records(stream: BinaryIO) -> Iterator[FeedRecord | FeedRowError]:
    try:
        with TextIOWrapper(stream, encoding="utf-8-sig") as text_stream:
            yield from read_table(LineReader(text_stream))
    except UnicodeDecodeError as error:
        raise FeedError("file is neither XML nor UTF-8 text; save it as UTF-8") from error
    except TableError as error:
        raise FeedError(str(error)) from error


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
    header = find_header(lines, names_title_and_price)
    if header is None:
        raise FeedError(
            f"no header in the first {MAX_HEADER_LINE_NUMBER} lines: expected the columns"
            " title and price (Google Merchant), or product_name and search_price (Awin)"
        )
    delimiter, headings = header
    return delimiter, [parse_column(heading) for heading in headings]


def names_title_and_price(headings: list[str]) -> bool:
    names = {parse_column(heading).name for heading in headings}
    return bool(names & TITLE_COLUMNS and names & PRICE_COLUMNS)


def parse_column(heading: str) -> Column:
    """A heading can name its sub-fields, as in "shipping(country:price)"."""
    label, _, subfields = heading.partition("(")
    name = normalize_field_name(label)
    if name in DEFAULT_SUBFIELD_NAMES and subfields:
        return Column(name, [normalize_field_name(part) for part in subfields.split(":")])
    return Column(name, DEFAULT_SUBFIELD_NAMES.get(name, []))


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
