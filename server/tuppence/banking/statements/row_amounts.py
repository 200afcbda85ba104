"""Gives each row one amount, whichever columns and markers the file uses."""

from tuppence.banking.statements.amounts import (
    DIRECTIONS_BY_MARKER,
    MONEY_IN,
    MONEY_OUT,
    Amount,
    parse_amount,
)
from tuppence.banking.statements.columns import Columns
from tuppence.banking.statements.rows import Row


def parse_amounts(rows: list[Row], columns: Columns) -> list[Amount]:
    if columns.amount is None:
        return _parse_split_columns(rows, columns)

    amounts = _parse_cells(rows, columns.amount)
    if (direction_index := _find_direction_column(rows, columns.descriptions)) is not None:
        markers = (row.get_cell(direction_index).upper() for row in rows)
        amounts = [
            Amount(amount.pence, DIRECTIONS_BY_MARKER[marker]) if marker else amount
            for amount, marker in zip(amounts, markers, strict=True)
        ]
    return _complete_directions(amounts)


def parse_fees(rows: list[Row], columns: Columns) -> list[int]:
    """Return each row's fee in pence, money out positive. Without a fee column, each is zero."""
    return [0] * len(rows) if columns.fee is None else _parse_column(rows, columns.fee)


def _parse_cells(rows: list[Row], index: int | None) -> list[Amount]:
    """Parse each distinct text once. An error names the first line that has it."""
    texts = [row.get_cell(index) for row in rows]
    amounts_by_text = {}
    for row, text in zip(rows, texts, strict=True):
        if text not in amounts_by_text:
            amounts_by_text[text] = parse_amount(text, row.line_number)
    return [amounts_by_text[text] for text in texts]


def _find_direction_column(rows: list[Row], excluded_indexes: list[int]) -> int | None:
    """Find a column of markers such as CR and DR, which often has no heading."""
    column_count = max(len(row.cells) for row in rows)
    for index in sorted(set(range(column_count)) - set(excluded_indexes)):
        values = (cell.upper() for row in rows if (cell := row.get_cell(index)))
        if next(values, "") in DIRECTIONS_BY_MARKER and set(values) <= set(DIRECTIONS_BY_MARKER):
            return index
    return None


def _parse_split_columns(rows: list[Row], columns: Columns) -> list[Amount]:
    amounts = []
    paid_out, paid_in = _parse_column(rows, columns.paid_out), _parse_column(rows, columns.paid_in)
    for out_pence, in_pence in zip(paid_out, paid_in, strict=True):
        direction = MONEY_OUT if out_pence > in_pence else MONEY_IN
        amounts.append(Amount(out_pence - in_pence, None if columns.is_inferred else direction))
    return amounts


def _parse_column(rows: list[Row], index: int | None) -> list[int]:
    """Make the column's usual sign positive. A value with the other sign is a reversal."""
    values = [amount.pence for amount in _parse_cells(rows, index)]
    is_negated = sum(value < 0 for value in values) > sum(value > 0 for value in values)
    return [-value for value in values] if is_negated else values


def _complete_directions(amounts: list[Amount]) -> list[Amount]:
    """Where a file marks one direction only, with CR, DR or "+", its bare amounts are the other."""
    unmarked = [amount for amount in amounts if amount.direction is None]
    if any(amount.pence < 0 for amount in unmarked) or all(
        amount.has_plus_sign for amount in unmarked
    ):
        return amounts
    directions = [MONEY_IN if amount.has_plus_sign else amount.direction for amount in amounts]
    stated_directions = {direction for direction in directions if direction}
    if len(stated_directions) != 1:
        return amounts
    other_direction = -stated_directions.pop()
    return [
        Amount(amount.pence, direction or other_direction)
        for amount, direction in zip(amounts, directions, strict=True)
    ]
