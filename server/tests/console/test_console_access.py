import re
from uuid import uuid4

from click.testing import CliRunner

from tests.support.records import list_records, record_queries
from tests.support.tasks import create_operator, create_task
from tuppence.cli import cli
from tuppence.users.models import Role, User


def collect_statuses(app, client):
    """Return the status codes that `client` gets from all the /operator routes."""
    return {
        client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path)).status_code
        for path, operations in app.openapi()["paths"].items()
        if path.startswith("/operator")
        for method in operations
    }


def run_command(runtime, *arguments):
    return CliRunner().invoke(cli, arguments, obj=runtime, catch_exceptions=False)


def test_every_operator_route_returns_403_to_a_customer(app, client):
    assert collect_statuses(app, client) == {403}


def test_every_operator_route_returns_401_without_a_session(app, anonymous_client):
    assert collect_statuses(app, anonymous_client) == {401}


def test_unapproved_task_is_hidden_from_operators(session, user, operator_client):
    path = f"/operator/tasks/{create_task(session, user).id}"

    assert operator_client.get(path).status_code == 404
    assert operator_client.post(f"{path}/notes", json={"text": "Hello"}).status_code == 404


def test_grant_operator_creates_an_account_with_the_role(runtime):
    run_command(runtime, "grant-operator", "Ada@Example.com", "--name", "Ada Byron")

    assert run_command(runtime, "list-operators").output == "Ada Byron <ada@example.com>\n"


def test_grant_operator_ends_earlier_sessions(runtime, user, client):
    run_command(runtime, "grant-operator", user.email, "--name", user.name)

    assert client.get("/operator/tasks").status_code == 401


def test_revoke_operator_removes_the_role_and_sessions(runtime, session, operator, operator_client):
    run_command(runtime, "revoke-operator", operator.email)

    assert list_records(session, User, role=Role.OPERATOR) == []
    assert operator_client.get("/operator/tasks").status_code == 401


def test_revoke_operator_unassigns_their_tasks(runtime, session, operator, task):
    task.assignee = operator
    session.commit()

    run_command(runtime, "revoke-operator", operator.email)

    session.refresh(task)
    assert task.assignee_id is None


def test_revoke_operator_fails_for_a_customer(runtime, user):
    result = run_command(runtime, "revoke-operator", user.email)

    assert result.exit_code == 1
    assert f"Operator {user.email} does not exist" in result.output


def test_console_origin_is_allowed_without_cors_origins(anonymous_client, settings):
    response = anonymous_client.get("/capabilities", headers={"Origin": settings.console_url})

    assert response.headers["Access-Control-Allow-Origin"] == settings.console_url


def test_operator_list_has_a_fixed_query_count(runtime, session, operator_client):
    create_operator(session)

    with record_queries(runtime) as statements:
        operator_client.get("/operator/operators")

    assert len(statements) == 2
