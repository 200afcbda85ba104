def test_account_response_forbids_caching(client):
    assert client.get("/me").headers["Cache-Control"] == "no-store"
