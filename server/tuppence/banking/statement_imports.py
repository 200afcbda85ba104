"""Saves and deletes imported statements."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.orm import Session

from tuppence.banking.ledger import Ledger, MergeResult, merge_transactions, refresh_flags
from tuppence.banking.models import (
    BankAccount,
    StatementImport,
    Transaction,
    statement_transactions,
)
from tuppence.banking.transactions import BankTransaction
from tuppence.core.bulk_sql import copy_rows
from tuppence.core.live_updates import announce_change
from tuppence.core.pagination import PageRequest, RecordPage, fetch_page
from tuppence.core.records import get_owned_record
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
) -> MergeResult:
    """Add the new rows to the named account. A repeat of an import is not listed again."""
    lock_user(session, user_id)
    account = _get_or_create_named_account(session, user_id, account_name)
    result = merge_transactions(session, account, booked_rows, is_synced=False)
    fields = {
        "user_id": user_id,
        "account_id": account.id,
        "file_name": file_name,
        "start_date": min(row.date for row in booked_rows),
        "end_date": max(row.date for row in booked_rows),
        "transaction_count": len(booked_rows),
    }
    if not result.added_rows and session.scalar(select(StatementImport.id).filter_by(**fields)):
        return result

    statement_import = StatementImport(**fields)
    session.add(statement_import)
    session.flush()
    import_id = statement_import.id
    links = ((import_id, row.id) for row in result.known_rows + result.added_rows)
    copy_rows(session, statement_transactions.name, ["import_id", "transaction_id"], links)
    announce_change(session, user_id, Tag.STATEMENTS)
    return result


def delete_import(session: Session, user_id: UUID, import_id: UUID) -> Ledger | None:
    """Delete the import, and the rows that no other statement or connection reported.

    Return the account's ledger, or None if the account went with its last statement.
    """
    lock_user(session, user_id)
    statement_import = get_owned_record(session, StatementImport, import_id, user_id)
    account = statement_import.account
    session.delete(statement_import)
    session.flush()
    announce_change(session, user_id, Tag.STATEMENTS, Tag.ALERTS)

    has_imports = session.scalar(select(exists().where(StatementImport.account_id == account.id)))
    if account.external_key is None and not has_imports:
        session.delete(account)
        session.flush()
        return None
    is_imported = exists().where(statement_transactions.c.transaction_id == Transaction.id)
    unsynced_rows = delete(Transaction).filter_by(account_id=account.id, is_synced=False)
    session.execute(unsynced_rows.where(~is_imported).execution_options(synchronize_session=False))
    return refresh_flags(session, account)


def _get_or_create_named_account(session: Session, user_id: UUID, name: str) -> BankAccount:
    name = " ".join(name.split())
    statement = select(BankAccount).filter_by(user_id=user_id).order_by(BankAccount.created_at)
    account = session.scalar(statement.where(func.lower(BankAccount.name) == func.lower(name)))
    if account is None:
        account = BankAccount(user_id=user_id, name=name)
        session.add(account)
        session.flush()
    return account
