def test_json_body_over_64_kb_is_refused_with_the_limit(anonymous_client):
    response = anonymous_client.post("/auth/email", json={"email": "a" * 70_000})

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")
    assert "65536" in response.json()["detail"]


def test_chunked_body_over_64_kb_is_refused(anonymous_client):
    response = anonymous_client.post("/auth/email", content=iter([bytes(40_000)] * 2))

    assert response.status_code == 413
    assert "65536 bytes" in response.json()["detail"]


def test_validation_error_names_the_field(anonymous_client):
    response = anonymous_client.post("/auth/email", json={})

    assert response.json() == {"code": "invalid_request", "detail": "body.email: Field required"}


def test_nul_character_is_refused(client):
    body = {"likes": ["o\x00ak"], "dislikes": [], "budgetMinPence": 0, "budgetMaxPence": None}

    assert client.put("/taste-profile", json=body).status_code == 422


def test_unknown_path_has_the_error_format(anonymous_client):
    assert anonymous_client.get("/missing").json() == {"code": "not_found", "detail": "Not Found"}
