"""Gives each row one amount, whichever columns and markers the file uses."""

from tuppence.banking.statements.amounts import (
    DIRECTIONS_BY_MARKER,
    MONEY_IN,
    MONEY_OUT,
    Amount,
    parse_amount,
)
from tuppence.banking.statements.column_inference import find_direction_column
from tuppence.banking.statements.columns import Columns
from tuppence.banking.statements.table import Row, pad_rows


def parse_amounts(rows: list[Row], columns: Columns) -> list[Amount]:
    if columns.amount is None:
        return _parse_split_columns(rows, columns)

    direction_index = find_direction_column(pad_rows(rows), columns.descriptions)
    amounts = []
    for row in rows:
        amount = parse_amount(row.get_cell(columns.amount), row.line_number)
        direction = DIRECTIONS_BY_MARKER.get(row.get_cell(direction_index).upper())
        amounts.append(Amount(amount.pence, direction) if direction else amount)
    return _complete_directions(amounts)


def parse_fees(rows: list[Row], columns: Columns) -> list[int]:
    """Return each row's fee in pence, money out positive. Without a fee column, each is zero."""
    return [0] * len(rows) if columns.fee is None else _parse_column(rows, columns.fee)


def _parse_split_columns(rows: list[Row], columns: Columns) -> list[Amount]:
    amounts = []
    paid_out, paid_in = _parse_column(rows, columns.paid_out), _parse_column(rows, columns.paid_in)
    for out_pence, in_pence in zip(paid_out, paid_in, strict=True):
        direction = MONEY_OUT if out_pence > in_pence else MONEY_IN
        amounts.append(Amount(out_pence - in_pence, None if columns.is_inferred else direction))
    return amounts


def _parse_column(rows: list[Row], index: int | None) -> list[int]:
    """Make the column's usual sign positive. A value with the other sign is a reversal."""
    values = [parse_amount(row.get_cell(index), row.line_number).pence for row in rows]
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
