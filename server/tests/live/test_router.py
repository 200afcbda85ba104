from contextlib import contextmanager


@contextmanager
def open_live_socket(client):
    with client.websocket_connect("/live") as websocket:
        websocket.send_json({"token": client.headers["Authorization"].removeprefix("Bearer ")})
        assert websocket.receive_json() == {"type": "ready"}
        yield websocket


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
