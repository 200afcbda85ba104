"""Loads a record that no user owns."""

from uuid import UUID

from sqlalchemy.orm import Session

from tuppence.core.errors import NotFoundError
from tuppence.core.ownership import RecordT


def get_record(session: Session, model: type[RecordT], record_id: UUID) -> RecordT:
    record = session.get(model, record_id)
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record
