"""Stores an account's transactions so that overlapping batches neither lose nor double a row."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, fields
from operator import attrgetter
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from tuppence.banking.flags import MerchantCharges, analyze_charges, list_flags
from tuppence.banking.matching import match_transactions
from tuppence.banking.models import BankAccount, Transaction
from tuppence.banking.transactions import BankTransaction, LedgerRow
from tuppence.core.bulk_sql import copy_rows
from tuppence.users.service import lock_user

COLUMN_NAMES = [field.name for field in fields(LedgerRow)]

_get_values = attrgetter(*COLUMN_NAMES)


@dataclass(frozen=True)
class Ledger:
    """An account's rows in date order, and their analysis, from which flags and alerts follow."""

    account: BankAccount
    rows: list[LedgerRow]
    merchants: list[MerchantCharges]


@dataclass(frozen=True)
class MergeResult:
    ledger: Ledger
    # The rows of the batch that the account already held, and those that were new.
    known_rows: list[LedgerRow]
    added_rows: list[LedgerRow]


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
    result = merge_transactions(session, account, transactions, is_synced=True)
    return sum(not row.is_pending for row in result.added_rows)


def merge_transactions(
    session: Session, account: BankAccount, batch: Sequence[BankTransaction], *, is_synced: bool
) -> MergeResult:
    """Add the rows of `batch` that the account lacks, and update its flags."""
    stored_rows = _load_rows(session, account)
    matches = match_transactions(batch, stored_rows, is_synced=is_synced)
    changed_rows = set()
    if is_synced:
        changed_rows = {row for index, row in matches.items() if _apply_sync(row, batch[index])}
    added_rows = [
        _build_row(transaction, is_synced=is_synced)
        for index, transaction in enumerate(batch)
        if index not in matches
    ]

    ledger = _build_ledger(account, stored_rows + added_rows)
    changed_rows |= _apply_flags(ledger).difference(added_rows)
    _update_rows(session, changed_rows)
    _insert_rows(session, account, added_rows)
    return MergeResult(ledger, list(matches.values()), added_rows)


def refresh_flags(session: Session, account: BankAccount) -> Ledger:
    ledger = _build_ledger(account, _load_rows(session, account))
    _update_rows(session, _apply_flags(ledger))
    return ledger


def _load_rows(session: Session, account: BankAccount) -> list[LedgerRow]:
    columns = Transaction.__table__.c
    statement = select(*(columns[name] for name in COLUMN_NAMES)).filter_by(account_id=account.id)
    return [LedgerRow(*values) for values in session.execute(statement).all()]


def _build_row(transaction: BankTransaction, *, is_synced: bool) -> LedgerRow:
    return LedgerRow(
        id=uuid4(),
        date=transaction.date,
        amount_pence=transaction.amount_pence,
        description=transaction.description,
        is_pending=transaction.is_pending,
        external_id=transaction.external_id,
        is_synced=is_synced,
    )


def _build_ledger(account: BankAccount, rows: list[LedgerRow]) -> Ledger:
    sorted_rows = sorted(rows, key=lambda row: (row.date, row.id.int))
    return Ledger(account, sorted_rows, analyze_charges(sorted_rows))


def _apply_sync(row: LedgerRow, synced: BankTransaction) -> bool:
    """Give `row` the bank's latest values, and return whether any differed."""
    previous_values = _get_values(row)
    row.is_synced = True
    row.external_id = synced.external_id
    row.date = synced.date
    row.amount_pence = synced.amount_pence
    row.description = synced.description
    return _get_values(row) != previous_values


def _apply_flags(ledger: Ledger) -> set[LedgerRow]:
    """Return the rows whose flag changed."""
    changed_rows = set()
    for row, flag in zip(ledger.rows, list_flags(ledger.merchants, len(ledger.rows)), strict=True):
        if row.flag is not flag:
            row.flag = flag
            changed_rows.add(row)
    return changed_rows


def _update_rows(session: Session, rows: Collection[LedgerRow]) -> None:
    values = [dict(zip(COLUMN_NAMES, _get_values(row), strict=True)) for row in rows]
    session.execute(update(Transaction), values)


def _insert_rows(session: Session, account: BankAccount, rows: list[LedgerRow]) -> None:
    values = ((account.id, *_get_values(row)) for row in rows)
    copy_rows(session, Transaction.__tablename__, ["account_id", *COLUMN_NAMES], values)
