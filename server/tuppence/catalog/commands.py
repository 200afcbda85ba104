"""The commands that manage retailers and import their feeds."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import click
from pydantic import ValidationError
from sqlalchemy.orm import Session

from tuppence.catalog import importer, retailers
from tuppence.catalog.models import CheckoutRoute, FeedImport, Retailer
from tuppence.core.errors import ApiError
from tuppence.core.money import format_pence
from tuppence.runtime import Runtime

RETAILER_PARAMETERS = [
    click.Argument(["slug"]),
    click.Option(["--name"], help="The name that shoppers see."),
    click.Option(["--website-url"], help="The address that checkout links are relative to."),
    click.Option(["--delivery-pence"], type=int, help="The standard delivery charge."),
    click.Option(
        ["--free-delivery-threshold-pence"],
        help="The spend from which delivery is free, or '' for none.",
    ),
    click.Option(["--delivery-working-days"], type=int, help="The usual delivery time."),
    click.Option(["--checkout-route"], type=click.Choice([route.value for route in CheckoutRoute])),
    click.Option(["--feed-url"], help="The feed to import on a schedule, or '' for none."),
]


@contextmanager
def open_command_transaction(runtime: Runtime) -> Iterator[Session]:
    """Open a transaction that reports invalid input as a message rather than a traceback."""
    try:
        with runtime.open_transaction() as session:
            yield session
    except ApiError as error:
        raise click.ClickException(error.detail) from error
    except ValidationError as error:
        messages = (
            f"{str(detail['loc'][0]).replace('_', '-')}: {detail['msg']}"
            for detail in error.errors()
        )
        raise click.UsageError("\n".join(messages)) from error


def select_given_options(options: dict[str, object]) -> dict[str, object]:
    """Drop the omitted options, and convert an empty value to None."""
    return {
        name: None if value == "" else value for name, value in options.items() if value is not None
    }


@click.command("create-retailer", params=[*RETAILER_PARAMETERS])
@click.pass_obj
def create_retailer(runtime: Runtime, /, **options: object) -> None:
    """Create a retailer.

    It needs --name, --website-url, --delivery-pence and --delivery-working-days.
    """
    with open_command_transaction(runtime) as session:
        retailer = retailers.create_retailer(session, **select_given_options(options))
    click.echo(f"Created {format_retailer(retailer)}")


@click.command("update-retailer", params=[*RETAILER_PARAMETERS])
@click.pass_obj
def update_retailer(runtime: Runtime, /, slug: str, **options: object) -> None:
    """Change the given settings of a retailer."""
    with open_command_transaction(runtime) as session:
        retailer = retailers.get_retailer(session, slug)
        retailers.update_retailer(session, retailer, **select_given_options(options))
    click.echo(f"Updated {format_retailer(retailer)}")


@click.command("list-retailers")
@click.pass_obj
def list_retailers(runtime: Runtime) -> None:
    """List the retailers, each with its latest import."""
    with runtime.open_transaction() as session:
        rows = retailers.list_retailers(session)
    if not rows:
        click.echo("No retailers. Add one with create-retailer.")
    for retailer, report in rows:
        click.echo(format_retailer(retailer))
        if report is not None:
            click.echo(f"  {report.created_at:%Y-%m-%d %H:%M} UTC: {format_report(report)}")


@click.command("import-feed")
@click.argument("slug")
@click.argument("path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--allow-shrink", is_flag=True, help="Accept a feed much smaller than the last one.")
@click.pass_obj
def import_feed(runtime: Runtime, slug: str, path: Path, allow_shrink: bool) -> None:
    """Import a retailer's Google Merchant or Awin feed, and print each rejected row."""
    with open_command_transaction(runtime) as session:
        report = importer.import_feed(
            session,
            retailers.get_retailer(session, slug),
            path,
            allow_shrink=allow_shrink,
            on_progress=lambda row_count: click.echo(f"Read {row_count:,} rows", err=True),
            on_rejected_row=lambda error: click.echo(f"Rejected {error}"),
        )
    if report.failure_reason:
        raise click.ClickException(format_report(report))
    click.echo(format_report(report))


def format_retailer(retailer: Retailer) -> str:
    delivery = f"delivery {format_pence(retailer.delivery_pence)}"
    if retailer.free_delivery_threshold_pence is not None:
        delivery += f" (free from {format_pence(retailer.free_delivery_threshold_pence)})"
    return (
        f"{retailer.slug}: {retailer.name}, {retailer.checkout_route} checkout, {delivery}"
        f" in {retailer.delivery_working_days} working days,"
        f" {'scheduled' if retailer.feed_url else 'manual'} imports"
    )


def format_report(report: FeedImport) -> str:
    if report.failure_reason:
        return f"Import failed and changed nothing: {report.failure_reason}"
    return (
        f"Imported rows: {report.imported_count:,}, rejected rows: {report.rejected_count:,},"
        f" new products: {report.new_product_count:,}, delisted offers: {report.delisted_count:,}"
    )


COMMANDS = [create_retailer, update_retailer, list_retailers, import_feed]
