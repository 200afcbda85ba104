"""Prepares or drops the development database: `python -m dev.manage_database --help`."""

import click
import psycopg

from dev.adapters import create_development_runtime
from dev.databases import create_database_if_absent, drop_database
from dev.seed import seed_once
from dev.settings import DevelopmentSettings
from tuppence.core.migrations import migrate_database


@click.group()
def cli() -> None:
    """Manage the database that DATABASE_URL names."""


@cli.command("prepare")
def prepare_database() -> None:
    """Create the database if it is absent, migrate it, and seed it once."""
    runtime = create_development_runtime()
    if not runtime.change_publisher.is_reachable():
        raise SystemExit("Redis is unreachable: start it, or set REDIS_URL.")
    try:
        create_database_if_absent(runtime.settings.database_url)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            "PostgreSQL is unusable: start it, or set DATABASE_URL to a role that can create "
            f"databases ({reason})."
        ) from None
    migrate_database(runtime.settings.database_url)
    seed_once(runtime)


@cli.command("drop")
def drop_development_database() -> None:
    """Drop the database and everything in it."""
    drop_database(DevelopmentSettings().database_url)


if __name__ == "__main__":
    cli()
