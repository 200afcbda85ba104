from datetime import timedelta

from tests.support.live import open_live_socket
from tests.support.users import sign_in
from tuppence.core.clock import get_now
from tuppence.live import router


def test_socket_names_the_tags_that_changed(client):
    with open_live_socket(client) as websocket:
        client.patch("/me", json={"name": "Sam Jones"})

        assert websocket.receive_json() == {"type": "changed", "tags": ["Account"]}


def test_socket_omits_the_changes_of_other_users(client, other_client):
    profile = {"likes": [], "dislikes": [], "budgetMinPence": 0, "budgetMaxPence": None}

    with open_live_socket(client) as websocket:
        other_client.put("/taste-profile", json=profile)
        client.patch("/me", json={"name": "Sam Jones"})

        assert websocket.receive_json()["tags"] == ["Account"]


def test_socket_closes_with_4401_for_an_unknown_token(anonymous_client):
    with anonymous_client.websocket_connect("/live") as websocket:
        websocket.send_json({"token": "unknown"})

        assert websocket.receive()["code"] == 4401


def test_socket_of_a_revoked_session_gets_no_further_change(app, session, user, client):
    with open_live_socket(client) as websocket:
        client.post("/auth/sign-out").raise_for_status()
        sign_in(app, session, user).patch("/me", json={"name": "Sam Jones"})

        assert websocket.receive()["code"] == 4401


def test_idle_socket_of_a_revoked_session_closes(client, monkeypatch):
    monkeypatch.setattr(router, "SESSION_CHECK_INTERVAL_SECONDS", 0.01)

    with open_live_socket(client) as websocket:
        client.post("/auth/sign-out").raise_for_status()

        assert websocket.receive()["code"] == 4401


def test_socket_does_not_extend_its_session(client, time_machine):
    time_machine.move_to(get_now() + timedelta(days=29))
    with open_live_socket(client):
        time_machine.shift(timedelta(days=2))

        assert client.get("/me").status_code == 401
