"""The commands that manage the operator role, which no route can change."""

import click

from tuppence.catalog.commands import open_command_transaction
from tuppence.console import operators
from tuppence.runtime import Runtime


@click.command("grant-operator")
@click.argument("email")
@click.option("--name", required=True, help="The name that other operators see.")
@click.pass_obj
def grant_operator(runtime: Runtime, email: str, name: str) -> None:
    """Let EMAIL sign in to the operator console."""
    with open_command_transaction(runtime) as session:
        user = operators.grant_operator_role(session, email, name)
    click.echo(f"{user.email} is an operator.")


@click.command("revoke-operator")
@click.argument("email")
@click.pass_obj
def revoke_operator(runtime: Runtime, email: str) -> None:
    """Remove the role from EMAIL, end its sessions and unassign its tasks."""
    with open_command_transaction(runtime) as session:
        user = operators.revoke_operator_role(session, email)
    click.echo(f"{user.email} is no longer an operator.")


@click.command("list-operators")
@click.pass_obj
def list_operators(runtime: Runtime) -> None:
    """List everyone who has the operator role."""
    with open_command_transaction(runtime) as session:
        for user in operators.list_operators(session):
            click.echo(f"{user.name} <{user.email}>")


COMMANDS: list[click.Command] = [grant_operator, revoke_operator, list_operators]
