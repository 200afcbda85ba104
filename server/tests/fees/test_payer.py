"""The HTTP adapter, against the demo gateway in process and against a mock transport."""

import json
from uuid import uuid4

import httpx2
import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient

from dev.fee_gateway.cards import DECLINED_VISA, MASTERCARD, VISA, tokenize_card
from dev.fee_gateway.router import GATEWAY_KEY, router
from tuppence.fees.payer import FeeGatewayError, HttpFeePayer

USER_ID = uuid4()
RETURN_URL = "https://api.tuppence.example/card-setups/return"


@pytest.fixture
def gateway_client():
    gateway = FastAPI()
    gateway.include_router(router, prefix="/fee-gateway")
    return TestClient(
        gateway,
        base_url="https://gateway.example/fee-gateway",
        headers={"Authorization": f"Bearer {GATEWAY_KEY}"},
        follow_redirects=False,
    )


@pytest.fixture
def fee_payer(gateway_client):
    return HttpFeePayer(gateway_client)


def create_mocked_payer(handle_request):
    transport = httpx2.MockTransport(handle_request)
    return HttpFeePayer(httpx2.Client(base_url="https://gateway.example", transport=transport))


def charge_card(fee_payer, card, idempotency_key):
    token = tokenize_card(card, USER_ID).token
    return fee_payer.charge(USER_ID, 500, card_token=token, idempotency_key=idempotency_key)


def test_card_is_available_only_after_the_page_is_submitted(fee_payer, gateway_client):
    setup_id = uuid4()
    url = fee_payer.create_card_page(USER_ID, setup_id=setup_id, return_url=RETURN_URL)
    assert fee_payer.fetch_card(setup_id) is None

    response = gateway_client.post(url, data={"number": MASTERCARD.number})

    assert response.headers["Location"] == RETURN_URL
    assert fee_payer.fetch_card(setup_id) == tokenize_card(MASTERCARD, USER_ID)


def test_deleting_a_customer_deletes_their_card(fee_payer, gateway_client):
    setup_id = uuid4()
    url = fee_payer.create_card_page(USER_ID, setup_id=setup_id, return_url=RETURN_URL)
    gateway_client.post(url, data={"number": VISA.number})

    fee_payer.delete_customer(USER_ID)

    assert fee_payer.fetch_card(setup_id) is None


def test_declined_key_can_be_retried_with_another_card(fee_payer):
    key = uuid4()

    assert [charge_card(fee_payer, card, key) for card in (DECLINED_VISA, VISA)] == [
        "failed",
        "paid",
    ]


def test_paid_key_stays_paid_with_another_card(fee_payer):
    key = uuid4()

    assert [charge_card(fee_payer, card, key) for card in (VISA, DECLINED_VISA)] == ["paid", "paid"]


def test_refund_names_its_charge_and_has_its_own_key():
    charge_id, refund_id, requests = uuid4(), uuid4(), []

    def record_request(request):
        requests.append(request)
        return httpx2.Response(200, json={"status": "paid"})

    create_mocked_payer(record_request).refund(charge_id, 280, idempotency_key=refund_id)

    assert requests[0].headers["Idempotency-Key"] == str(refund_id)
    assert json.loads(requests[0].content) == {"chargeKey": str(charge_id), "amountPence": 280}


@pytest.mark.parametrize(
    "response",
    [
        httpx2.Response(500, json={"status": "failed"}),
        httpx2.Response(200, json={"status": "processing"}),
        httpx2.Response(200, text="<html>"),
    ],
)
def test_invalid_response_is_an_error_and_not_a_decline(response):
    with pytest.raises(FeeGatewayError):
        charge_card(create_mocked_payer(lambda _request: response), VISA, uuid4())


def test_timeout_is_an_error_and_not_a_decline():
    def raise_timeout(_request):
        raise httpx2.ReadTimeout("no response")

    with pytest.raises(FeeGatewayError, match="ReadTimeout"):
        charge_card(create_mocked_payer(raise_timeout), VISA, uuid4())
