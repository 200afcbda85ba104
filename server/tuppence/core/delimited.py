"""Reads the header and rows of a CSV or similar file, as spreadsheets and exporters save it."""

import csv
from collections.abc import Callable, Iterator
from itertools import islice
from typing import Self, TextIO

DELIMITERS = "\t,;|~"
MAX_HEADER_LINE_NUMBER = 20
MAX_LINE_LENGTH = 1_000_000


class TableError(Exception):
    """The file as a whole cannot be read."""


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
            raise TableError(f"line {self.line_number} exceeds {MAX_LINE_LENGTH} characters")
        self.row_lines.append(line)
        return line


def find_header(
    lines: LineReader, is_header: Callable[[list[str]], bool]
) -> tuple[str, list[str]] | None:
    """Skip any title rows, and return the delimiter and headings that `is_header` accepts."""
    for line in islice(lines, MAX_HEADER_LINE_NUMBER):
        for delimiter in DELIMITERS:
            headings = [heading.strip(' "\n') for heading in split_header(line, delimiter)]
            if is_header(headings):
                return delimiter, headings
    return None


def split_header(line: str, delimiter: str) -> list[str]:
    # The cut keeps a long line of a file that is not a table within the csv module's limit.
    lines = [line[: csv.field_size_limit()]]
    return next(csv.reader(lines, delimiter=delimiter, skipinitialspace=True))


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
                raise TableError(
                    f"file is truncated in the quotes at line {line_number}"
                ) from error
            else:
                yield line_number, error


def spans_complete_rows(row_lines: list[str], cell_count: int) -> bool:
    """Detect a literal quotation mark that an inch mark in a later TSV row appeared to close."""
    return len(row_lines) > 1 and all(line.count("\t") >= cell_count - 1 for line in row_lines)
