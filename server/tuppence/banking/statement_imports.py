"""Saves and deletes imported statements."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, exists, func, insert, select
from sqlalchemy.orm import Session

from tuppence.banking.ledger import merge_booked_transactions, update_flags
from tuppence.banking.models import (
    BankAccount,
    StatementImport,
    Transaction,
    statement_transactions,
)
from tuppence.banking.transactions import BankTransaction
from tuppence.core.live_updates import announce_change
from tuppence.core.ownership import get_owned_record
from tuppence.core.pagination import PageRequest, RecordPage, fetch_page
from tuppence.core.tags import Tag
from tuppence.users.service import lock_user


def list_imports(session: Session, user_id: UUID, page: PageRequest) -> RecordPage[StatementImport]:
    return fetch_page(
        session,
        select(StatementImport).filter_by(user_id=user_id),
        page,
        time_column=StatementImport.created_at,
        id_column=StatementImport.id,
    )


def list_account_names(session: Session, user_id: UUID) -> list[str]:
    statement = select(BankAccount.name).filter_by(user_id=user_id).distinct()
    return list(session.scalars(statement.order_by(BankAccount.name)))


def save_import(
    session: Session,
    user_id: UUID,
    booked_rows: Sequence[BankTransaction],
    *,
    account_name: str,
    file_name: str,
) -> int:
    """Return the number of `booked_rows` that the account did not already hold."""
    lock_user(session, user_id)
    account = _get_or_create_named_account(session, user_id, account_name)
    known_ids, added_ids = merge_booked_transactions(session, account, booked_rows, is_synced=False)
    fields = {
        "user_id": user_id,
        "account_id": account.id,
        "file_name": file_name,
        "start_date": min(row.date for row in booked_rows),
        "end_date": max(row.date for row in booked_rows),
        "transaction_count": len(booked_rows),
    }
    is_repeat = not added_ids and session.scalar(select(StatementImport.id).filter_by(**fields))
    if is_repeat:
        return 0

    statement_import = StatementImport(**fields)
    session.add(statement_import)
    session.flush()
    session.execute(
        insert(statement_transactions).values(import_id=statement_import.id),
        [{"transaction_id": row_id} for row_id in known_ids + added_ids],
    )
    update_flags(session, account)
    announce_change(session, user_id, Tag.STATEMENTS)
    return len(added_ids)


def delete_import(session: Session, user_id: UUID, import_id: UUID) -> None:
    """Delete the import, and the rows that no other statement or connection reported."""
    lock_user(session, user_id)
    statement_import = get_owned_record(session, StatementImport, import_id, user_id)
    account = statement_import.account
    session.delete(statement_import)
    session.flush()

    has_imports = session.scalar(select(exists().where(StatementImport.account_id == account.id)))
    if account.external_key is None and not has_imports:
        session.delete(account)
        session.flush()
    else:
        is_imported = exists().where(statement_transactions.c.transaction_id == Transaction.id)
        unsynced_rows = delete(Transaction).filter_by(account_id=account.id, is_synced=False)
        session.execute(unsynced_rows.where(~is_imported))
        update_flags(session, account)
    announce_change(session, user_id, Tag.STATEMENTS)


def _get_or_create_named_account(session: Session, user_id: UUID, name: str) -> BankAccount:
    name = " ".join(name.split())
    statement = select(BankAccount).filter_by(user_id=user_id).order_by(BankAccount.created_at)
    account = session.scalar(statement.where(func.lower(BankAccount.name) == func.lower(name)))
    if account is None:
        account = BankAccount(user_id=user_id, name=name)
        session.add(account)
        session.flush()
    return account
