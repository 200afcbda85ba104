from contextlib import contextmanager


@contextmanager
def open_live_socket(client):
    with client.websocket_connect("/live") as websocket:
        websocket.send_json({"token": client.headers["Authorization"].removeprefix("Bearer ")})
        assert websocket.receive_json() == {"type": "ready"}
        yield websocket
