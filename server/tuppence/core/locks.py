"""Mutual exclusion across processes, through PostgreSQL advisory locks."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Engine, func, select


@contextmanager
def try_lock(engine: Engine, name: str) -> Iterator[bool]:
    """Yield False at once if `name` is locked. The death of the holder releases its lock."""
    statement = select(func.pg_try_advisory_xact_lock(func.hashtextextended(name, 0)))
    with engine.connect() as connection:
        yield bool(connection.scalar(statement))
