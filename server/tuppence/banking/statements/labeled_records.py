"""Reads records of "Date: ...", "Description: ..." and "Amount: ..." lines, as Santander writes."""

import re
from collections.abc import Iterator

from tuppence.banking.statements.columns import Columns
from tuppence.banking.statements.errors import StatementError, StatementErrorCode
from tuppence.banking.statements.rows import Row, clean_cells

LABELS = ("date", "description", "amount", "balance")
COLUMNS = Columns(date=0, descriptions=[1], amount=2, balance=3)
# The first record is within this many characters of the start.
MAX_TITLE_LENGTH = 2000

_FIELD_PATTERN = re.compile(
    rf"^[ \t]{{0,20}}({'|'.join(LABELS)}):(.*)", re.IGNORECASE | re.MULTILINE
)


def has_labeled_records(text: str) -> bool:
    labels = {match[1].lower() for match in _FIELD_PATTERN.finditer(text, endpos=MAX_TITLE_LENGTH)}
    return labels >= {"date", "description", "amount"}


def generate_rows(text: str) -> Iterator[Row]:
    """Yield a row for each record, with its cells in the order of LABELS."""
    line_number, position = 1, 0
    record: dict[str, str] = {}
    for match in _FIELD_PATTERN.finditer(text):
        label = match[1].lower()
        if record and (label == "date" or label in record):
            yield _build_row(record, line_number)
            record = {}
        if not record:
            line_number += text.count("\n", position, match.start())
            position = match.start()
        record[label] = match[2]
    yield _build_row(record, line_number)


def _build_row(record: dict[str, str], line_number: int) -> Row:
    if "date" in record and "amount" not in record:
        raise StatementError(StatementErrorCode.MALFORMED_ROW, "record has no amount", line_number)
    return Row(line_number, clean_cells([record.get(label, "") for label in LABELS]))
