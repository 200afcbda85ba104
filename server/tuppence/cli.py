"""Production command line: `tuppence --help`."""

import click

from tuppence.adapters import create_adapters
from tuppence.catalog import commands as catalog_commands
from tuppence.console import commands as console_commands
from tuppence.core.logging_config import configure_logging
from tuppence.core.migrations import migrate_database
from tuppence.providers.directory import sync_provider_directory
from tuppence.reviews import commands as review_commands
from tuppence.runtime import Runtime
from tuppence.settings import load_settings
from tuppence.system import commands as system_commands


@click.group(
    commands=[
        *catalog_commands.COMMANDS,
        *review_commands.COMMANDS,
        *console_commands.COMMANDS,
        *system_commands.COMMANDS,
    ]
)
@click.pass_context
def cli(context: click.Context) -> None:
    """Administer a Tuppence server."""
    configure_logging()
    if context.obj is None:
        settings = load_settings()
        context.obj = Runtime(settings, create_adapters(settings))


@cli.command("migrate")
@click.pass_obj
def run_migrations(runtime: Runtime) -> None:
    """Upgrade the database to the latest schema, and load the provider directory."""
    migrate_database(runtime.settings.database_url)
    with runtime.open_transaction() as session:
        sync_provider_directory(session)
