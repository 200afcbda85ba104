import json
from datetime import timedelta

import httpx2
import pytest
import time_machine

from tests.support.adapters import replace_adapters
from tests.support.concurrency import run_concurrently
from tests.support.sign_in import request_code, sign_in_by_phone
from tuppence.auth.sms import HttpSmsSender
from tuppence.core.clock import get_now

PHONE = "07700 900123"
WRONG_CODE = "abcdef"


def verify_code(client, code):
    return client.post("/auth/verify", json={"phone": PHONE, "code": code})


@pytest.mark.parametrize("spelling", ["+44 7700 900123", "07700900123", "+44 (0)7700-900-123"])
def test_phone_spelling_does_not_create_a_second_account(anonymous_client, runtime, spelling):
    first = sign_in_by_phone(anonymous_client, runtime, PHONE)
    second = sign_in_by_phone(anonymous_client, runtime, spelling)

    assert second["userId"] == first["userId"]


@pytest.mark.parametrize("phone", ["", "0117 496 0123", "+1 202 555 0100", "07700 9001"])
def test_number_that_is_not_a_uk_mobile_is_refused(anonymous_client, phone):
    response = anonymous_client.post("/auth/phone", json={"phone": phone})

    assert response.json()["code"] == "invalid_phone"


def test_correct_code_is_accepted_on_the_fifth_attempt(anonymous_client, runtime):
    code = request_code(anonymous_client, runtime, PHONE)
    for _ in range(4):
        verify_code(anonymous_client, WRONG_CODE)

    assert verify_code(anonymous_client, code).status_code == 200


def test_correct_code_is_refused_after_five_wrong_attempts(anonymous_client, runtime):
    code = request_code(anonymous_client, runtime, PHONE)
    for _ in range(5):
        verify_code(anonymous_client, WRONG_CODE)

    assert verify_code(anonymous_client, code).json()["code"] == "code_locked"


def test_attempt_limit_holds_under_concurrent_requests(anonymous_client, runtime):
    request_code(anonymous_client, runtime, PHONE)

    responses = run_concurrently([lambda: verify_code(anonymous_client, WRONG_CODE)] * 10)

    assert [response.json()["code"] for response in responses].count("code_incorrect") == 4


def test_resending_does_not_reset_the_attempt_count(anonymous_client, runtime):
    request_code(anonymous_client, runtime, PHONE)
    for _ in range(4):
        verify_code(anonymous_client, WRONG_CODE)
    request_code(anonymous_client, runtime, PHONE)

    assert verify_code(anonymous_client, WRONG_CODE).json()["code"] == "code_locked"


def test_locked_number_can_sign_in_after_10_minutes(anonymous_client, runtime):
    request_code(anonymous_client, runtime, PHONE)
    for _ in range(5):
        verify_code(anonymous_client, WRONG_CODE)

    with time_machine.travel(get_now() + timedelta(minutes=10)):
        result = sign_in_by_phone(anonymous_client, runtime, PHONE)

    assert "sessionToken" in result


def test_code_expires_after_10_minutes(anonymous_client, runtime):
    code = request_code(anonymous_client, runtime, PHONE)

    with time_machine.travel(get_now() + timedelta(minutes=10)):
        response = verify_code(anonymous_client, code)

    assert response.json()["code"] == "code_expired"


def test_reused_code_is_refused(anonymous_client, runtime):
    code = request_code(anonymous_client, runtime, PHONE)
    verify_code(anonymous_client, code)

    assert verify_code(anonymous_client, code).json()["code"] == "code_expired"


def test_phone_sign_in_is_unavailable_without_a_gateway(anonymous_client, runtime):
    replace_adapters(runtime, sms_sender=None)

    assert anonymous_client.get("/capabilities").json()["phoneSignIn"] is False
    assert anonymous_client.post("/auth/phone", json={"phone": PHONE}).status_code == 503


def test_http_sms_sender_posts_the_documented_body():
    requests = []

    def handle_request(request):
        requests.append((request.url.path, json.loads(request.content)))
        return httpx2.Response(202)

    transport = httpx2.MockTransport(handle_request)
    sender = HttpSmsSender(httpx2.Client(base_url="https://sms.example", transport=transport))

    sender.send_text("+447700900123", "Hello")

    assert requests == [("/messages", {"to": "+447700900123", "text": "Hello"})]
