import re
from dataclasses import dataclass
from math import ceil
from unicodedata import normalize

from tuppence.banking.statements.amounts import Amount, is_amount
from tuppence.banking.statements.column_inference import is_date
from tuppence.banking.statements.columns import Columns
from tuppence.banking.statements.errors import StatementError, StatementErrorCode
from tuppence.banking.statements.row_amounts import parse_amounts, parse_fees
from tuppence.banking.statements.row_dates import parse_dates
from tuppence.banking.statements.rows import Row
from tuppence.banking.statements.signs import infer_is_spending_positive
from tuppence.banking.statements.table import Table, read_table
from tuppence.banking.transactions import BankTransaction

PENDING_STATUSES = {"pending", "pdng", "authorised", "authorized", "processing"}
VOID_STATUSES = {"cancelled", "canceled", "declined", "failed", "rejected", "reverted"}
GBP_LABELS = {"", "gbp", "£", "sterling"}
# The rows whose wording decides which sign is spending.
MAX_SAMPLE_COUNT = 5000

_LETTER_PATTERN = re.compile(r"[^\W\d_]")
_BALANCE_PATTERN = re.compile(
    r"(?:opening|closing|starting|ending) balance|(?:balance )?(?:brought|carried) forward",
    re.IGNORECASE,
)
# Some cards list pending purchases with that word in place of a date.
_UNDATED_PATTERN = re.compile(r"\b(?:(?:sub)?totals?|sum|balance|limit|pending)\b", re.IGNORECASE)


@dataclass(frozen=True)
class Statement:
    transactions: list[BankTransaction]
    # Rows in other currencies, which multi-currency accounts export. They are left out.
    foreign_row_count: int
    # None if the file states each row's direction.
    is_spending_positive: bool | None


def parse_statement(file_bytes: bytes) -> list[BankTransaction]:
    """Return the transactions in file order, money out positive. Raise StatementError."""
    return read_statement(file_bytes).transactions


def read_statement(file_bytes: bytes, *, is_spending_positive: bool | None = None) -> Statement:
    """`is_spending_positive` is the user's answer, which overrides the inferred sign."""
    table = read_table(file_bytes)
    columns = table.columns
    all_rows = _list_transaction_rows(table)
    rows = _select_gbp_rows(all_rows, columns)
    dates, amounts = parse_dates(rows, columns.date), parse_amounts(rows, columns)
    is_spending_positive = _resolve_spending_sign(rows, columns, amounts, is_spending_positive)

    sign = 1 if is_spending_positive else -1
    totals = [
        (abs(amount.pence) * amount.direction if amount.direction else amount.pence * sign) + fee
        for amount, fee in zip(amounts, parse_fees(rows, columns), strict=True)
    ]
    transactions = [
        BankTransaction(
            date=row_date,
            amount_pence=total_pence,
            description=_get_description(row, columns),
            is_pending=row.get_cell(columns.status).lower() in PENDING_STATUSES,
        )
        for row, row_date, total_pence in zip(rows, dates, totals, strict=True)
        if total_pence
    ]
    if not transactions:
        raise StatementError(StatementErrorCode.EMPTY, "every amount is blank or zero")
    if not any(transaction.description for transaction in transactions):
        raise StatementError(StatementErrorCode.NOT_CSV, "every description is blank")
    return Statement(transactions, len(all_rows) - len(rows), is_spending_positive)


def _list_transaction_rows(table: Table) -> list[Row]:
    columns = table.columns
    date_texts = set(filter(is_date, {row.get_cell(columns.date) for row in table.rows}))
    rows = [row for row in table.rows if _is_transaction_row(row, columns, date_texts)]
    if not rows:
        raise StatementError(StatementErrorCode.EMPTY, "file has no transactions")
    _check_cell_counts(rows, table)
    return rows


def _is_transaction_row(row: Row, columns: Columns, date_texts: set[str]) -> bool:
    """Exclude balances, totals, notes and repeated headers. A damaged row stays, to be reported."""
    if row.get_cell(columns.status).lower() in VOID_STATUSES:
        return False
    date_text = row.get_cell(columns.date)
    if date_text in date_texts:
        return not _BALANCE_PATTERN.match(_get_description(row, columns))
    if not any(map(str.isdecimal, date_text)) and _UNDATED_PATTERN.search(" ".join(row.cells)):
        return False
    return date_text[:1].isdecimal() or any(
        is_amount(row.get_cell(index)) for index in columns.amount_indexes
    )


def _check_cell_counts(rows: list[Row], table: Table) -> None:
    # An unquoted comma in a description shifts the other cells, unless it is in the last column.
    can_overflow = table.column_count - 1 in table.columns.descriptions
    first_amount_index = min(table.columns.amount_indexes)
    for row in rows:
        is_too_long = any(row.cells[table.column_count :]) and not can_overflow
        if is_too_long or len(row.cells) <= first_amount_index:
            detail = f"row has {len(row.cells)} cells, expected {table.column_count}"
            raise StatementError(StatementErrorCode.MALFORMED_ROW, detail, row.line_number)


def _select_gbp_rows(rows: list[Row], columns: Columns) -> list[Row]:
    labels = {row.get_cell(columns.currency) for row in rows}
    gbp_labels = {
        label for label in labels if normalize("NFKC", label).lower().strip(".") in GBP_LABELS
    }
    gbp_rows = [row for row in rows if row.get_cell(columns.currency) in gbp_labels]
    if not gbp_rows:
        detail = f"currency must be GBP, got {rows[0].get_cell(columns.currency)!r}"
        raise StatementError(StatementErrorCode.NOT_GBP, detail)
    return gbp_rows


def _resolve_spending_sign(
    rows: list[Row], columns: Columns, amounts: list[Amount], override: bool | None
) -> bool | None:
    undirected_rows = [
        (amount.pence, row)
        for row, amount in zip(rows, amounts, strict=True)
        if amount.pence and amount.direction is None
    ]
    if not undirected_rows:
        return None
    if override is not None:
        return override
    sample = [
        (amount_pence, f"{row.get_cell(columns.type)} {_get_description(row, columns)}")
        for amount_pence, row in undirected_rows[:: ceil(len(undirected_rows) / MAX_SAMPLE_COUNT)]
    ]
    return infer_is_spending_positive(sample, has_balance=columns.balance is not None)


def _get_description(row: Row, columns: Columns) -> str:
    for index in columns.descriptions:
        if _LETTER_PATTERN.search(cell := row.get_cell(index)):
            return cell
    return max(map(row.get_cell, columns.descriptions), key=len)
