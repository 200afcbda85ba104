"""The locks that writers of the catalogue take."""

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from tuppence.catalog.models import Offer, Product


def lock_catalog(session: Session) -> None:
    """Serialize bulk writers, which could deadlock or create one product twice."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext("catalog"))))


def lock_rows(
    session: Session, model: type[Offer | Product], condition: ColumnElement[bool]
) -> None:
    """Lock in id order, and offers before products, so that concurrent writers cannot deadlock."""
    rows = select(model.id).where(condition).order_by(model.id).with_for_update(key_share=True)
    session.execute(select(func.count()).select_from(rows.subquery()))
