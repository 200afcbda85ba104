from datetime import timedelta

import pytest
import time_machine

from tests.support.adapters import replace_adapters
from tests.support.banking import authorize_fake_bank, connect_fake_bank, fetch_connection
from tests.support.jobs import run_due_jobs
from tests.support.records import list_records, record_queries
from tuppence.banking.connections.models import BankConnection
from tuppence.banking.connections.schedules import enforce_consent_deadlines
from tuppence.banking.provider import BankError
from tuppence.core.clock import get_now


def test_callback_activates_connection_and_queues_sync(client):
    connect_fake_bank(client)

    connection = fetch_connection(client)
    assert connection["institution"] == "Thornbury Bank"
    assert (connection["status"], connection["syncStatus"]) == ("active", "syncing")


def test_tokens_are_encrypted_at_rest(connection_path, session):
    [connection] = list_records(session, BankConnection)

    assert b"-token" not in connection.encrypted_tokens


def test_state_is_single_use(client):
    callback = authorize_fake_bank(client)
    client.post("/bank-connections", json=callback).raise_for_status()

    assert client.post("/bank-connections", json=callback).json()["code"] == "bank_state_invalid"


def test_state_is_bound_to_its_user(client, other_client):
    callback = authorize_fake_bank(client)

    response = other_client.post("/bank-connections", json=callback)

    assert response.json()["code"] == "bank_state_invalid"
    assert client.post("/bank-connections", json=callback).status_code == 201


def test_state_expires_after_30_minutes(client):
    callback = authorize_fake_bank(client)

    with time_machine.travel(get_now() + timedelta(minutes=31)):
        response = client.post("/bank-connections", json=callback)

    assert response.json()["code"] == "bank_state_invalid"


@pytest.mark.parametrize(
    ("error", "expected_code"),
    [("access_denied", "bank_consent_denied"), ("server_error", "bank_authorization_failed")],
)
def test_error_callback_connects_nothing(client, error, expected_code):
    state = authorize_fake_bank(client)["state"]

    response = client.post("/bank-connections", json={"state": state, "error": error})

    assert response.json()["code"] == expected_code
    assert client.get("/bank-connections").json() == []


def test_abandoned_consent_is_revoked(client, runtime, bank):
    authorize_fake_bank(client)

    with time_machine.travel(get_now() + timedelta(minutes=31)):
        enforce_consent_deadlines(runtime)
        run_due_jobs(runtime)

    assert bank.revoked_consent_ids == ["consent-1"]


def test_reconnecting_revokes_only_the_previous_consent_at_that_bank(client, runtime, bank):
    connect_fake_bank(client, "verrow")
    connect_fake_bank(client, "thornbury")

    connect_fake_bank(client, "thornbury")
    run_due_jobs(runtime)

    assert bank.revoked_consent_ids == ["consent-2"]
    assert len(client.get("/bank-connections").json()) == 2


def test_unreachable_bank_returns_503(client, bank):
    bank.error = BankError("request failed with ConnectError")

    response = client.post("/bank-authorizations", json={"institutionId": "thornbury"})

    assert (response.status_code, response.json()["code"]) == (503, "bank_unavailable")


def test_no_institution_can_be_connected_without_a_provider(client, runtime):
    replace_adapters(runtime, bank_provider=None)

    response = client.post("/bank-authorizations", json={"institutionId": "thornbury"})

    assert response.status_code == 404
    assert client.get("/institutions").json() == []


@pytest.mark.parametrize(
    ("method", "suffix"), [("POST", "/sync"), ("POST", "/reconfirm"), ("DELETE", "")]
)
def test_another_users_connection_returns_404(connection_path, other_client, method, suffix):
    assert other_client.request(method, connection_path + suffix).status_code == 404


def test_list_runs_two_queries(client, runtime):
    connect_fake_bank(client, "thornbury")
    connect_fake_bank(client, "verrow")

    with record_queries(runtime) as statements:
        client.get("/bank-connections")

    assert len(statements) == 2


def test_institution_list_runs_no_query(client, runtime):
    with record_queries(runtime) as statements:
        client.get("/institutions").raise_for_status()

    assert statements == []


def test_callback_page_links_to_the_app(anonymous_client):
    page = anonymous_client.get("/app/bank-callback").text

    assert 'href="https://open.tuppence.example/app/bank-callback"' in page
