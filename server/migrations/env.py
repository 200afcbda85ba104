"""Alembic's entry. The `alembic` command reads the database's address from DATABASE_URL."""

import os

from alembic import context

# Importing the application imports every feature's models into `Base.metadata`.
import tuppence.app
import tuppence.jobs  # noqa: F401
from tuppence.core.database import Base, create_database_engine

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_database_engine(database_url)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
