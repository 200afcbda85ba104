"""Applies the Alembic migrations."""

from pathlib import Path

from alembic import command
from alembic.config import Config

PACKAGE_DIRECTORY = Path(__file__).parents[1]


def find_migrations_directory() -> Path:
    """The migrations are inside the package in a wheel, and beside it in the repository."""
    installed_directory = PACKAGE_DIRECTORY / "migrations"
    if installed_directory.is_dir():
        return installed_directory
    return PACKAGE_DIRECTORY.parent / "migrations"


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(find_migrations_directory()))
    return config


def migrate_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(create_alembic_config(database_url), revision)
