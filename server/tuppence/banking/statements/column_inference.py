"""Identifies columns by their contents, for files without a recognized header."""

from itertools import pairwise

from tuppence.banking.statements.amounts import is_amount, parse_amount
from tuppence.banking.statements.columns import FOREIGN_CURRENCY_PATTERN, Columns
from tuppence.banking.statements.errors import StatementError, StatementErrorCode
from tuppence.core.dates import parse_month_first_date, parse_uk_date

Cells = tuple[str, ...]


def is_date(text: str) -> bool:
    return bool(parse_uk_date(text) or parse_month_first_date(text))


def infer_columns(cells_by_column: list[Cells]) -> Columns:
    """The columns have equal lengths, and each row has a date."""
    cells_by_index = dict(enumerate(cells_by_column))
    date_indexes = [index for index, cells in cells_by_index.items() if all(map(is_date, cells))]
    others = {index: cells for index, cells in cells_by_index.items() if index not in date_indexes}
    money = _select_money_columns(others)
    letter_counts = {
        index: sum(map(str.isalpha, "".join(set(cells))))
        for index, cells in others.items()
        if index not in money
    }
    if not date_indexes or not any(letter_counts.values()):
        raise StatementError(
            StatementErrorCode.AMBIGUOUS_COLUMNS, "file has no date column or no description column"
        )

    description_index = max(letter_counts, key=letter_counts.__getitem__)
    columns = Columns(date_indexes[0], [description_index], is_inferred=True)
    columns.currency = next(
        (index for index, cells in others.items() if all(map(_is_currency_code, cells))), None
    )
    _assign_money_columns(columns, money)
    return columns


def _select_money_columns(cells_by_index: dict[int, Cells]) -> dict[int, Cells]:
    numeric = {
        index: cells
        for index, cells in cells_by_index.items()
        if any(cells) and all(is_amount(cell) for cell in cells if cell)
    }
    # An account number is in every row, without a sign or decimal point.
    money = {index: cells for index, cells in numeric.items() if not all(map(str.isdecimal, cells))}
    return money or numeric


def _is_currency_code(text: str) -> bool:
    return text == "GBP" or FOREIGN_CURRENCY_PATTERN.fullmatch(text) is not None


def _assign_money_columns(columns: Columns, money: dict[int, Cells]) -> None:
    match list(money):
        case [amount]:
            columns.amount = amount
        case [first, second, balance] if _is_paid_out(money[first], money[second], money[balance]):
            columns.paid_out, columns.paid_in, columns.is_inferred = first, second, False
        case [first, second, balance] if _is_paid_out(money[second], money[first], money[balance]):
            columns.paid_out, columns.paid_in, columns.is_inferred = second, first, False
        case [first, second] | [first, second, _] if _are_exclusive(money[first], money[second]):
            columns.paid_out, columns.paid_in = first, second
        case [amount, balance] if _is_running_balance(money[amount], money[balance]):
            columns.amount, columns.balance = amount, balance
        case _:
            detail = f"{len(money)} columns hold amounts and no header names them"
            raise StatementError(StatementErrorCode.AMBIGUOUS_COLUMNS, detail)


def _parse_column(cells: Cells) -> list[int]:
    return [parse_amount(cell).pence for cell in cells]


def _are_exclusive(first: Cells, second: Cells) -> bool:
    return not any(map(all, zip(_parse_column(first), _parse_column(second), strict=True)))


def _is_paid_out(cells: Cells, other_cells: Cells, balance_cells: Cells) -> bool:
    """Return whether the balance proves that `cells` are money out, in either order of rows."""
    pairs = zip(_parse_column(cells), _parse_column(other_cells), strict=True)
    debits = [pence - other_pence for pence, other_pence in pairs]
    negated_debits = [-pence for pence in debits]
    changes = [after - before for before, after in pairwise(_parse_column(balance_cells))]
    fits_reversed = changes in (debits[1:], negated_debits[:-1])
    return changes in (negated_debits[1:], debits[:-1]) and not fits_reversed


def _is_running_balance(amount_cells: Cells, balance_cells: Cells) -> bool:
    amounts = [abs(pence) for pence in _parse_column(amount_cells)]
    changes = [abs(after - before) for before, after in pairwise(_parse_column(balance_cells))]
    return changes in (amounts[1:], amounts[:-1])
