from datetime import timedelta

import time_machine

from tests.support.users import create_user, sign_in
from tuppence.core.clock import get_now
from tuppence.users.models import Role


def get_status_after(client, delay):
    with time_machine.travel(get_now() + delay):
        return client.get("/me").status_code


def test_request_without_a_token_returns_401(anonymous_client):
    assert anonymous_client.get("/me").status_code == 401


def test_sign_out_revokes_the_session(client):
    client.post("/auth/sign-out")

    assert client.get("/me").status_code == 401


def test_session_expires_after_30_idle_days(client):
    assert get_status_after(client, timedelta(days=30)) == 401


def test_use_extends_the_session(client):
    get_status_after(client, timedelta(days=29))

    assert get_status_after(client, timedelta(days=58)) == 200


def test_operator_session_expires_after_12_idle_hours(app, session):
    operator_client = sign_in(app, session, create_user(session, role=Role.OPERATOR))

    assert get_status_after(operator_client, timedelta(hours=12)) == 401
