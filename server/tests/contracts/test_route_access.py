import re
from uuid import uuid4

import pytest

from tests.support.routes import PUBLIC_ROUTES, ROUTES
from tests.support.users import create_client


def fetch_status(client, route):
    return client.request(route.method, re.sub(r"\{\w+\}", str(uuid4()), route.path)).status_code


@pytest.mark.parametrize("session_token", ["", "unknown"])
def test_only_public_routes_answer_without_a_session(app, session_token):
    client = create_client(app, session_token)

    assert {str(route) for route in ROUTES if fetch_status(client, route) != 401} == PUBLIC_ROUTES


def test_operator_routes_and_no_others_return_403_to_a_user(client):
    # Signing out and deleting the account end the session, so they are not requested.
    routes = [route for route in ROUTES if str(route) not in ("POST /auth/sign-out", "DELETE /me")]

    forbidden_routes = [route for route in routes if fetch_status(client, route) == 403]

    assert forbidden_routes == [route for route in routes if route.path.startswith("/operator/")]
