"""Stores an account's transactions so that overlapping batches neither lose nor double a row."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Session

from tuppence.banking.flags import compute_flags
from tuppence.banking.matching import MAX_BOOKING_DELAY_DAYS, match_transactions
from tuppence.banking.models import BankAccount, Transaction
from tuppence.banking.transactions import BankTransaction
from tuppence.core.outbox import enqueue_job
from tuppence.users.service import lock_user

# Handled by the alerts feature, which imports this one.
REFRESH_ALERTS_JOB = "refresh_user_alerts"


def get_or_create_account(
    session: Session, user_id: UUID, *, external_key: str, name: str
) -> BankAccount:
    """Return a connected account. `external_key` must be the same under every consent."""
    lock_user(session, user_id)
    statement = select(BankAccount).filter_by(user_id=user_id, external_key=external_key)
    account = session.scalar(statement) or BankAccount(user_id=user_id, external_key=external_key)
    account.name = name
    session.add(account)
    session.flush()
    return account


def store_transactions(
    session: Session, account: BankAccount, transactions: Sequence[BankTransaction]
) -> int:
    """Store one sync, and return the number of booked rows that were new.

    `transactions` must hold every page of a read from the start of a day until now. Its pending
    rows replace the stored ones, which have since been booked, changed or dropped.
    """
    lock_user(session, account.user_id)
    session.execute(delete(Transaction).filter_by(account_id=account.id, is_pending=True))
    booked = [row for row in transactions if not row.is_pending]
    _, added_ids = merge_booked_transactions(session, account, booked, is_synced=True)
    _insert_rows(session, account, [row for row in transactions if row.is_pending], is_synced=True)
    update_flags(session, account)
    enqueue_job(session, REFRESH_ALERTS_JOB, account.user_id)
    return len(added_ids)


def merge_booked_transactions(
    session: Session, account: BankAccount, batch: Sequence[BankTransaction], *, is_synced: bool
) -> tuple[list[UUID], list[UUID]]:
    """Return the ids of the rows that were already stored, and of those that were added."""
    if not batch:
        return [], []
    stored_rows = _list_overlapping_rows(session, account, batch)
    matches = match_transactions(batch, stored_rows, is_synced=is_synced)
    if is_synced:
        for index, stored_row in matches.items():
            stored_row.is_synced = True
            stored_row.external_id = batch[index].external_id
            stored_row.date = batch[index].date
            stored_row.description = batch[index].description
    new_rows = [row for index, row in enumerate(batch) if index not in matches]
    added_ids = _insert_rows(session, account, new_rows, is_synced=is_synced)
    return [row.id for row in matches.values()], added_ids


def list_transactions(session: Session, account: BankAccount) -> Sequence[Transaction]:
    statement = select(Transaction).filter_by(account_id=account.id)
    return session.scalars(statement.order_by(Transaction.date, Transaction.id)).all()


def update_flags(session: Session, account: BankAccount) -> None:
    rows = list_transactions(session, account)
    for row, flag in zip(rows, compute_flags(rows), strict=True):
        if row.flag is not flag:
            row.flag = flag
    session.flush()


def _list_overlapping_rows(
    session: Session, account: BankAccount, batch: Sequence[BankTransaction]
) -> Sequence[Transaction]:
    start_date, end_date = min(row.date for row in batch), max(row.date for row in batch)
    margin = timedelta(days=MAX_BOOKING_DELAY_DAYS)
    statement = select(Transaction).where(
        Transaction.account_id == account.id,
        ~Transaction.is_pending,
        Transaction.date.between(start_date - margin, end_date + margin),
    )
    return session.scalars(statement.order_by(Transaction.id)).all()


def _insert_rows(
    session: Session, account: BankAccount, rows: Sequence[BankTransaction], *, is_synced: bool
) -> list[UUID]:
    rows_by_id = {uuid4(): row for row in rows}
    values = [
        {
            "id": row_id,
            "account_id": account.id,
            "date": row.date,
            "amount_pence": row.amount_pence,
            "description": row.description,
            "is_pending": row.is_pending,
            "external_id": row.external_id,
            "is_synced": is_synced,
        }
        for row_id, row in rows_by_id.items()
    ]
    if values:
        session.execute(insert(Transaction).execution_options(render_nulls=True), values)
    return list(rows_by_id)
