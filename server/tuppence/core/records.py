"""Loads a record by id, or raises NotFoundError."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuppence.core.database import Base
from tuppence.core.errors import NotFoundError

RecordT = TypeVar("RecordT", bound=Base)


def get_record(session: Session, model: type[RecordT], record_id: UUID) -> RecordT:
    record = session.get(model, record_id)
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record


def get_owned_record(
    session: Session, model: type[RecordT], record_id: UUID, user_id: UUID, *, lock: bool = False
) -> RecordT:
    """Return the record, or raise NotFoundError if it is absent or belongs to another user."""
    statement = select(model).filter_by(id=record_id, user_id=user_id)
    if lock:
        statement = statement.with_for_update(of=model).execution_options(populate_existing=True)
    record = session.scalar(statement)
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record
