from datetime import UTC, datetime, timedelta

import httpx2
import pytest
import time_machine

from tests.support.open_banking import ACCESS, build_consent_response, create_mock_provider
from tuppence.banking.open_banking.provider import ReadRefusedError
from tuppence.banking.provider import (
    AccessTokenExpiredError,
    BankError,
    BankRateLimitError,
    BankTokens,
    ConsentExpiredError,
)

NOW = datetime(2027, 1, 9, 12, tzinfo=UTC)


def build_error(status, code):
    return httpx2.Response(status, json={"Errors": [{"ErrorCode": code}]})


@pytest.mark.parametrize(
    ("response", "consent_status", "expected_error"),
    [
        (build_error(403, "U028"), "AUTH", ConsentExpiredError),
        (build_error(400, "U009"), "AUTH", ConsentExpiredError),
        (httpx2.Response(403), "EXPD", ConsentExpiredError),
        (httpx2.Response(403), "CANC", ConsentExpiredError),
        (httpx2.Response(403), "AUTH", ReadRefusedError),
        (httpx2.Response(401), "AUTH", AccessTokenExpiredError),
    ],
)
def test_refused_read_is_classified(response, consent_status, expected_error):
    provider = create_mock_provider(
        {"accounts": response, "consent-1": build_consent_response(consent_status)}
    )

    with pytest.raises(expected_error):
        provider.list_accounts(ACCESS)


@pytest.mark.parametrize(
    ("header", "expected_seconds"),
    [("120", 120), ("Sat, 09 Jan 2027 13:00:00 GMT", 3600), ("", 900), ("soon", 900)],
)
def test_429_reports_when_to_retry(header, expected_seconds):
    provider = create_mock_provider(
        {"accounts": httpx2.Response(429, headers={"Retry-After": header})}
    )

    with time_machine.travel(NOW, tick=False), pytest.raises(BankRateLimitError) as raised:
        provider.list_accounts(ACCESS)

    assert raised.value.retry_at == NOW + timedelta(seconds=expected_seconds)


def test_timeout_raises_bank_error():
    def raise_timeout(_request):
        raise httpx2.ReadTimeout("timed out")

    with pytest.raises(BankError, match="ReadTimeout"):
        create_mock_provider({"accounts": raise_timeout}).list_accounts(ACCESS)


def test_refresh_keeps_refresh_token_that_is_not_rotated():
    assert create_mock_provider({}).refresh_tokens(ACCESS) == BankTokens("access-2", "refresh-1")


def test_refused_refresh_token_raises_consent_expired():
    responses = iter(
        [
            httpx2.Response(200, json={"access_token": "client-token"}),
            httpx2.Response(400, json={"error": "invalid_grant"}),
        ]
    )

    with pytest.raises(ConsentExpiredError):
        create_mock_provider({"token": lambda _request: next(responses)}).refresh_tokens(ACCESS)


@pytest.mark.parametrize(
    "response", [httpx2.Response(204), httpx2.Response(404), build_error(400, "U011")]
)
def test_revoke_succeeds_whether_or_not_consent_exists(response):
    methods = []

    def handle_request(request):
        methods.append(request.method)
        return response

    create_mock_provider({"consent-1": handle_request}).revoke(ACCESS.consent)

    assert methods == ["DELETE"]


@pytest.mark.parametrize(
    "responses", [{"consent-1": httpx2.Response(500)}, {"token": httpx2.Response(404)}]
)
def test_unconfirmed_revocation_raises_bank_error(responses):
    with pytest.raises(BankError):
        create_mock_provider(responses).revoke(ACCESS.consent)
