from datetime import timedelta

import pytest
import time_machine

from tests.support.concurrency import run_concurrently
from tests.support.jobs import run_due_jobs
from tests.support.records import list_records
from tests.support.sign_in import read_link_token, request_link_token, sign_in_by_email
from tests.support.users import create_client
from tuppence.auth.models import EmailLink
from tuppence.auth.service import CLIENT_LIMIT
from tuppence.core.clock import get_now


def verify_token(client, token):
    return client.post("/auth/verify", json={"token": token})


def test_emailed_link_signs_in_to_a_new_account(app, anonymous_client, runtime):
    result = sign_in_by_email(anonymous_client, runtime, "sam@example.com")

    account = create_client(app, result["sessionToken"]).get("/me").json()

    assert account["email"] == "sam@example.com"
    assert account["isProfileComplete"] is False


def test_email_case_does_not_create_a_second_account(anonymous_client, runtime):
    first = sign_in_by_email(anonymous_client, runtime, "sam@example.com")
    second = sign_in_by_email(anonymous_client, runtime, " Sam@Example.COM ")

    assert second["userId"] == first["userId"]


def test_request_answers_the_same_for_known_and_unknown_addresses(anonymous_client, user):
    known = anonymous_client.post("/auth/email", json={"email": user.email})
    unknown = anonymous_client.post("/auth/email", json={"email": "nobody@example.com"})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_malformed_email_is_refused(anonymous_client):
    response = anonymous_client.post("/auth/email", json={"email": "sam@"})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_email")


def test_link_page_hands_the_token_to_the_app_without_consuming_it(anonymous_client, runtime):
    token = request_link_token(anonymous_client, runtime)

    page = anonymous_client.get(f"/app/sign-in?token={token}")

    assert f"https://open.tuppence.example/app/sign-in?token={token}" in page.text
    assert verify_token(anonymous_client, token).status_code == 200


def test_reused_link_is_refused(anonymous_client, runtime):
    token = request_link_token(anonymous_client, runtime)
    verify_token(anonymous_client, token)

    assert verify_token(anonymous_client, token).json()["code"] == "link_used"


def test_simultaneous_uses_of_one_link_create_one_session(anonymous_client, runtime):
    token = request_link_token(anonymous_client, runtime)

    responses = run_concurrently([lambda: verify_token(anonymous_client, token)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_link_expires_after_15_minutes(anonymous_client, runtime):
    token = request_link_token(anonymous_client, runtime)

    with time_machine.travel(get_now() + timedelta(minutes=15)):
        response = verify_token(anonymous_client, token)

    assert response.json()["code"] == "link_expired"


def test_link_with_a_wrong_secret_is_refused(anonymous_client, runtime):
    token = request_link_token(anonymous_client, runtime)

    assert verify_token(anonymous_client, f"{token}x").json()["code"] == "link_invalid"


@pytest.mark.parametrize("token", ["", "no-separator", "not-a-uuid.secret"])
def test_malformed_token_is_refused(anonymous_client, token):
    assert verify_token(anonymous_client, token).json()["code"] == "link_invalid"


def test_link_secret_is_stored_only_as_a_hash(anonymous_client, runtime, session):
    secret = request_link_token(anonymous_client, runtime).partition(".")[2]

    [link] = list_records(session, EmailLink)

    assert secret not in link.secret_hash


def test_link_is_sent_once_the_mail_server_recovers(anonymous_client, runtime):
    runtime.adapters.mailer.error = ConnectionError("mail server is down")
    anonymous_client.post("/auth/email", json={"email": "sam@example.com"})
    with pytest.raises(ConnectionError):
        run_due_jobs(runtime)
    runtime.adapters.mailer.error = None

    with time_machine.travel(get_now() + timedelta(minutes=1)):
        response = verify_token(anonymous_client, read_link_token(runtime))

    assert response.status_code == 200


def test_sixth_request_for_one_address_is_rate_limited(anonymous_client):
    statuses = [
        anonymous_client.post("/auth/email", json={"email": "sam@example.com"}).status_code
        for _ in range(6)
    ]

    assert statuses == [202] * 5 + [429]


def test_one_client_is_rate_limited_across_addresses(anonymous_client):
    for index in range(CLIENT_LIMIT.max_count):
        anonymous_client.post("/auth/email", json={"email": f"user{index}@example.com"})

    response = anonymous_client.post("/auth/email", json={"email": "another@example.com"})

    assert response.json()["code"] == "rate_limited"


def test_rate_limit_resets_after_its_window(anonymous_client):
    for _ in range(6):
        anonymous_client.post("/auth/email", json={"email": "sam@example.com"})

    with time_machine.travel(get_now() + timedelta(minutes=15)):
        response = anonymous_client.post("/auth/email", json={"email": "sam@example.com"})

    assert response.status_code == 202
