from tests.support.orders import create_order


def test_list_is_compressed_for_a_client_that_accepts_gzip(client, session, user):
    create_order(session, user)

    response = client.get("/orders", headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"
