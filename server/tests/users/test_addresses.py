from tests.support.records import record_queries
from tests.support.sign_in import sign_in_by_email
from tests.support.users import create_client

ADDRESS = {
    "recipientName": "Jo Patel",
    "line1": "2 Mill Lane",
    "city": "York",
    "postcode": "yo17hh",
}


def test_name_and_first_address_complete_the_profile(app, anonymous_client, runtime):
    result = sign_in_by_email(anonymous_client, runtime, "jo@example.com")
    client = create_client(app, result["sessionToken"])

    client.patch("/me", json={"name": "Jo Patel"})
    client.post("/addresses", json=ADDRESS)

    account = client.get("/me").json()
    assert account["isProfileComplete"] is True
    assert account["defaultAddress"]["postcode"] == "YO1 7HH"


def test_malformed_postcode_is_refused(client):
    response = client.post("/addresses", json=ADDRESS | {"postcode": "12345"})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_postcode")


def test_jersey_postcode_is_a_valid_address(client):
    assert client.post("/addresses", json=ADDRESS | {"postcode": "JE2 3AB"}).status_code == 201


def test_name_with_a_line_break_is_refused(client):
    assert client.patch("/me", json={"name": "Jo\nBcc: x@example.com"}).status_code == 422


def test_new_default_replaces_the_previous_default(client):
    client.post("/addresses", json=ADDRESS | {"isDefault": True})

    addresses = client.get("/addresses").json()

    assert [(row["city"], row["isDefault"]) for row in addresses] == [
        ("York", True),
        ("Bristol", False),
    ]


def test_existing_address_can_become_the_default(client):
    address_id = client.post("/addresses", json=ADDRESS).json()["id"]

    client.put(f"/addresses/{address_id}", json=ADDRESS | {"isDefault": True})

    assert client.get("/me").json()["defaultAddress"]["id"] == address_id


def test_default_address_cannot_be_deleted(client):
    address_id = client.get("/me").json()["defaultAddress"]["id"]

    assert client.delete(f"/addresses/{address_id}").json()["code"] == "address_is_default"


def test_address_of_another_user_returns_404(client, other_client):
    address_id = client.post("/addresses", json=ADDRESS).json()["id"]

    assert other_client.put(f"/addresses/{address_id}", json=ADDRESS).status_code == 404
    assert other_client.delete(f"/addresses/{address_id}").status_code == 404


def test_list_has_a_fixed_query_count(client, runtime):
    client.post("/addresses", json=ADDRESS)

    with record_queries(runtime) as statements:
        client.get("/addresses")

    assert len(statements) == 2
