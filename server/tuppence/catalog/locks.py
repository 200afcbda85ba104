"""The locks that writers of the catalog take."""

from collections.abc import Collection
from uuid import UUID

from psycopg.errors import LockNotAvailable
from sqlalchemy import ColumnElement, Select, func, select, text
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from tuppence.catalog.models import Offer, Product

# Long enough for another checkout to commit. An import holds its locks for much longer.
LOCK_TIMEOUT_MS = 500


def lock_catalog(session: Session) -> None:
    """Serialize bulk writers, which could deadlock or create one product twice."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext("catalog"))))


def lock_rows(
    session: Session, model: type[Offer | Product], condition: ColumnElement[bool]
) -> None:
    session.execute(
        select(func.count()).select_from(_select_for_update(model, condition).subquery())
    )


def lock_available_rows(
    session: Session, model: type[Offer | Product], row_ids: Collection[UUID]
) -> set[UUID]:
    """Return the ids that were locked, which leave out those that a bulk writer holds."""
    condition = model.id.in_(row_ids)
    try:
        with session.begin_nested():
            session.execute(text(f"SET LOCAL lock_timeout = {LOCK_TIMEOUT_MS}"))
            lock_rows(session, model, condition)
            session.execute(text("SET LOCAL lock_timeout TO DEFAULT"))
    except OperationalError as error:
        if not isinstance(error.orig, LockNotAvailable):
            raise
    return set(session.scalars(_select_for_update(model, condition, skip_locked=True)))


def _select_for_update(
    model: type[Offer | Product], condition: ColumnElement[bool], *, skip_locked: bool = False
) -> Select[UUID]:
    """Lock in id order, and offers before products, so that concurrent writers cannot deadlock."""
    statement = select(model.id).where(condition).order_by(model.id)
    return statement.with_for_update(key_share=True, skip_locked=skip_locked)
