from pathlib import Path

import click

from tuppence.catalog.feeds import FeedError
from tuppence.reviews.importer import import_reviews
from tuppence.runtime import Runtime


@click.command("import-reviews")
@click.argument("path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.pass_obj
def run_review_import(runtime: Runtime, path: Path) -> None:
    """Import a publisher's full Google product reviews feed (XML)."""
    try:
        with runtime.open_transaction() as session:
            report = import_reviews(session, path)
    except FeedError as error:
        raise click.ClickException(f"{error}. Nothing was changed.") from error

    for rejected in report.errors:
        click.echo(
            f"line {rejected.line_number}, review {rejected.external_id!r}: {rejected.reason}"
        )
    click.echo(
        f"{report.imported_count} imported, {report.removed_count} removed, "
        f"{len(report.errors)} rejected"
    )


COMMANDS: list[click.Command] = [run_review_import]
