import pytest

from tests.support.sign_in import read_link_token, sign_in_by_email, sign_in_by_phone
from tests.support.users import create_client

PHONE = "07700 900123"


@pytest.fixture
def phone_client(app, anonymous_client, runtime):
    return create_client(app, sign_in_by_phone(anonymous_client, runtime, PHONE)["sessionToken"])


def request_verification(client, runtime, email):
    client.post("/auth/email-verification", json={"email": email})
    return read_link_token(runtime)


def confirm_email(client, token):
    return client.post("/auth/email-verification/confirm", json={"token": token})


def test_confirmed_email_signs_in_to_the_phone_account(phone_client, anonymous_client, runtime):
    confirm_email(phone_client, request_verification(phone_client, runtime, "sam@example.com"))

    result = sign_in_by_email(anonymous_client, runtime, "sam@example.com")

    assert result["userId"] == phone_client.get("/me").json()["id"]


def test_unconfirmed_email_does_not_reach_the_phone_account(
    phone_client, anonymous_client, runtime
):
    request_verification(phone_client, runtime, "sam@example.com")

    result = sign_in_by_email(anonymous_client, runtime, "sam@example.com")

    assert result["userId"] != phone_client.get("/me").json()["id"]


def test_another_session_cannot_confirm_the_email(phone_client, other_client, runtime):
    token = request_verification(phone_client, runtime, "sam@example.com")

    assert confirm_email(other_client, token).json()["code"] == "link_wrong_session"


def test_verification_link_does_not_sign_in(phone_client, anonymous_client, runtime):
    token = request_verification(phone_client, runtime, "sam@example.com")

    response = anonymous_client.post("/auth/verify", json={"token": token})

    assert response.json()["code"] == "link_invalid"


def test_link_for_a_replaced_email_is_refused(phone_client, runtime):
    first_token = request_verification(phone_client, runtime, "typo@example.com")
    request_verification(phone_client, runtime, "sam@example.com")

    assert confirm_email(phone_client, first_token).json()["code"] == "link_invalid"


def test_email_of_another_account_is_refused(phone_client, runtime, user):
    token = request_verification(phone_client, runtime, user.email)

    assert confirm_email(phone_client, token).json()["code"] == "email_in_use"
