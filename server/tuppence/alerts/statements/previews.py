from tuppence.alerts.statements.schemas import StatementPreview, StatementRowView
from tuppence.banking.merchants import format_merchant_name
from tuppence.banking.statements.errors import StatementError, StatementErrorCode
from tuppence.banking.statements.parser import Statement
from tuppence.banking.transactions import BankTransaction

PREVIEW_ROW_COUNT = 5


def list_booked_rows(statement: Statement) -> list[BankTransaction]:
    """Pending rows are not imported, because nothing would report their later changes."""
    rows = [row for row in statement.transactions if not row.is_pending]
    if not rows:
        raise StatementError(StatementErrorCode.EMPTY, "every transaction is pending")
    return rows


def build_preview(statement: Statement, account_names: list[str]) -> StatementPreview:
    rows = sorted(list_booked_rows(statement), key=lambda row: row.date, reverse=True)
    return StatementPreview(
        transaction_count=len(rows),
        start_date=rows[-1].date,
        end_date=rows[0].date,
        money_out_pence=sum(row.amount_pence for row in rows if row.amount_pence > 0),
        money_in_pence=-sum(row.amount_pence for row in rows if row.amount_pence < 0),
        pending_row_count=len(statement.transactions) - len(rows),
        foreign_row_count=statement.foreign_row_count,
        is_spending_positive=statement.is_spending_positive,
        latest_rows=[
            StatementRowView(
                date=row.date,
                merchant=format_merchant_name(row.description) or row.description,
                amount_pence=row.amount_pence,
            )
            for row in rows[:PREVIEW_ROW_COUNT]
        ],
        account_names=account_names,
    )
