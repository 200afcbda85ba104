import asyncio
import json
from functools import partialmethod

import httpx2
import pytest

from tests.support.basket import add_new_offer, list_basket_items
from tests.support.checkouts import build_product_page, list_fee_amounts, prepare_checkouts
from tests.support.ucp import (
    CONTINUE_URL,
    PROFILE_URL,
    SESSIONS_URL,
    build_profile,
    build_refusal,
    build_session,
    build_totals,
    create_ucp_retailer,
)
from tuppence.core.http_client import PublicHttpClient


def build_redirect(url):
    return httpx2.Response(307, headers={"Location": url})


def refuse_connection(_request):
    raise httpx2.ConnectError("connection refused")


@pytest.fixture(autouse=True)
def offer(client, session, responses_by_url):
    responses_by_url.update({PROFILE_URL: build_profile(), SESSIONS_URL: build_session()})
    retailer = create_ucp_retailer(session)
    return add_new_offer(client, session, 2, retailer=retailer, sku="mug", price_pence=2000)


@pytest.fixture
def session_request(client, runtime, responses_by_url):
    requests = []
    responses_by_url[SESSIONS_URL] = lambda request: requests.append(request) or build_session()
    prepare_checkouts(client, runtime)
    return requests[0]


def test_request_has_items_buyer_and_address(session_request, user):
    name = {"first_name": "Sam", "last_name": "Taylor"}
    destination = name | {
        "street_address": "1 Example Street",
        "address_locality": "Bristol",
        "postal_code": "BS1 4DJ",
        "address_country": "GB",
    }

    assert json.loads(session_request.content) == {
        "line_items": [{"item": {"id": "mug"}, "quantity": 2}],
        "buyer": name | {"email": user.email},
        "fulfillment": {"methods": [{"type": "shipping", "destinations": [destination]}]},
    }


def test_request_has_required_headers(session_request):
    headers = session_request.headers

    assert headers["UCP-Agent"] == 'profile="https://api.tuppence.example/.well-known/ucp"'
    assert {"idempotency-key", "request-id"} <= set(headers)


def test_platform_profile_is_public(anonymous_client):
    profile = anonymous_client.get("/.well-known/ucp").json()

    assert "dev.ucp.shopping.checkout" in profile["ucp"]["capabilities"]


def test_checkout_has_continue_url_and_web_policy_links(client, runtime, responses_by_url):
    responses_by_url[SESSIONS_URL] = build_session(
        links=[
            {"type": "terms_of_service", "url": "https://shop.example/terms"},
            {"type": "privacy_policy", "url": "mailto:privacy@shop.example"},
            {"type": "unknown", "url": "https://shop.example/unknown"},
        ]
    )

    [checkout] = prepare_checkouts(client, runtime)

    assert checkout["retailerLink"] == CONTINUE_URL
    assert checkout["policyLinks"] == [{"title": "Terms", "url": "https://shop.example/terms"}]


def test_discovery_uses_profile_of_supported_version(client, runtime, responses_by_url):
    versioned_url = f"{PROFILE_URL}/2026-08-25"
    responses_by_url[versioned_url] = build_profile()
    responses_by_url[PROFILE_URL] = build_profile(
        version="2027-01-01", supported_versions={"2026-08-25": versioned_url}
    )

    assert prepare_checkouts(client, runtime)[0]["status"] == "ready"


@pytest.mark.parametrize(
    "fields",
    [
        {"totals": build_totals(fulfillment=0, total=4000)},
        {"totals": build_totals(total=4000)},
        {"messages": [{"type": "error", "code": "missing", "severity": "requires_buyer_input"}]},
    ],
    ids=["lower_total", "delivery_not_selected", "buyer_input_required"],
)
def test_usable_session_is_ready(client, runtime, responses_by_url, fields):
    responses_by_url[SESSIONS_URL] = build_session(**fields)

    assert prepare_checkouts(client, runtime)[0]["status"] == "ready"


@pytest.mark.parametrize(
    ("response", "expected_reason"),
    [
        (build_refusal("out_of_stock"), "sold_out"),
        (build_session(line_items=[{"item": {"id": "mug"}, "quantity": 1}]), "sold_out"),
        (build_session(totals=build_totals(fulfillment=400, total=4401)), "price_increased"),
        (build_session(totals=build_totals(total=4001)), "price_increased"),
        (build_refusal("address_undeliverable"), "address_undeliverable"),
        (build_refusal("unknown_code"), "retailer_error"),
        (build_session(currency="EUR"), "retailer_error"),
        (build_session(totals=[]), "retailer_error"),
        (build_session(line_items=[]), "retailer_error"),
        (build_session(continue_url="http://shop.example/checkout/1"), "retailer_error"),
        (build_session(continue_url="shop://checkout"), "retailer_error"),
        (httpx2.Response(200, html="<p>Maintenance</p>"), "retailer_error"),
        (httpx2.Response(503), "retailer_error"),
        (refuse_connection, "retailer_error"),
    ],
)
def test_unusable_session_fails_with_refund(
    client, session, runtime, responses_by_url, response, expected_reason
):
    responses_by_url[SESSIONS_URL] = response

    [checkout] = prepare_checkouts(client, runtime)

    assert (checkout["status"], checkout["failureReason"]) == ("failed", expected_reason)
    assert list_fee_amounts(session) == [220, -220]


@pytest.mark.parametrize(
    "response",
    [httpx2.Response(404), build_profile(version="2026-01-11"), build_redirect(f"{PROFILE_URL}/2")],
    ids=["missing", "unsupported_version", "redirected"],
)
def test_unusable_profile_fails_checkout(client, runtime, responses_by_url, response):
    responses_by_url.update({PROFILE_URL: response, f"{PROFILE_URL}/2": build_profile()})

    assert prepare_checkouts(client, runtime)[0]["failureReason"] == "retailer_error"


def test_endpoint_without_https_fails_checkout(client, runtime, responses_by_url):
    service = {"transport": "rest", "endpoint": "http://api.shop.example"}
    responses_by_url[PROFILE_URL] = build_profile(services={"dev.ucp.shopping": [service]})
    responses_by_url["http://api.shop.example/checkout-sessions"] = build_session()

    assert prepare_checkouts(client, runtime)[0]["failureReason"] == "retailer_error"


def test_slow_retailer_fails_checkout(client, runtime, responses_by_url, monkeypatch):
    open_stream = partialmethod(PublicHttpClient.open_stream, timeout_seconds=0.05)
    monkeypatch.setattr(PublicHttpClient, "open_stream", open_stream)
    responses_by_url[SESSIONS_URL] = lambda _request: asyncio.Event().wait()

    assert prepare_checkouts(client, runtime)[0]["failureReason"] == "retailer_error"


def test_redirect_to_private_address_fails_checkout(client, runtime, responses_by_url):
    private_url = "https://intranet.example/checkout-sessions"
    responses_by_url.update(
        {SESSIONS_URL: build_redirect(private_url), private_url: build_session()}
    )

    assert prepare_checkouts(client, runtime)[0]["failureReason"] == "retailer_error"


def test_higher_live_total_updates_restored_item(client, runtime, responses_by_url, offer):
    responses_by_url[SESSIONS_URL] = build_session(totals=build_totals(total=5000))
    responses_by_url[offer.url] = build_product_page(offer, "25.00")

    prepare_checkouts(client, runtime)

    assert list_basket_items(client)[0]["pricePence"] == 2500
