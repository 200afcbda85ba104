from datetime import timedelta

import httpx2
import pytest
from joserfc import jwt
from joserfc.jwk import RSAKey

from dev.bank.keys import load_signing_key
from tests.support.open_banking import ACCESS, BANK, create_mock_provider
from tuppence.banking.open_banking.jwts import calculate_half_hash
from tuppence.banking.provider import AuthorizationResponse, BankError
from tuppence.core.clock import get_now


def build_id_token(key=None, algorithm="PS256", **overrides):
    claims = {
        "iss": BANK.issuer,
        "aud": BANK.client_id,
        "sub": "customer-1",
        "iat": get_now(),
        "exp": get_now() + timedelta(minutes=5),
        "nonce": "nonce-1",
        "openbanking_intent_id": ACCESS.consent.id,
        "c_hash": calculate_half_hash("code-1"),
        "s_hash": calculate_half_hash("state-1"),
    }
    header = {"alg": algorithm, "kid": "bank"}
    return jwt.encode(header, claims | overrides, key or load_signing_key("bank"), [algorithm])


def exchange_code(id_token):
    jwks = {"keys": [load_signing_key("bank").as_dict(private=False)]}
    provider = create_mock_provider({"jwks": httpx2.Response(200, json=jwks)})
    response = AuthorizationResponse("state-1", "code-1", id_token)
    return provider.exchange_code(ACCESS.consent, response, nonce="nonce-1")


@pytest.mark.parametrize("audience", [BANK.client_id, [BANK.client_id]])
def test_valid_id_token_is_accepted(audience):
    assert exchange_code(build_id_token(aud=audience)).access_token == "access-2"


@pytest.mark.parametrize("value", ["other", None])
@pytest.mark.parametrize(
    "claim", ["iss", "aud", "nonce", "openbanking_intent_id", "c_hash", "s_hash"]
)
def test_wrong_or_missing_claim_is_refused(claim, value):
    with pytest.raises(BankError, match="ClaimError"):
        exchange_code(build_id_token(**{claim: value}))


def test_expired_id_token_is_refused():
    with pytest.raises(BankError, match="ExpiredTokenError"):
        exchange_code(build_id_token(exp=get_now() - timedelta(minutes=2)))


def test_signature_by_another_key_is_refused():
    with pytest.raises(BankError, match="BadSignatureError"):
        exchange_code(build_id_token(key=RSAKey.generate_key(2048)))


def test_algorithm_other_than_ps256_is_refused():
    with pytest.raises(BankError, match="UnsupportedAlgorithmError"):
        exchange_code(build_id_token(algorithm="RS256"))


@pytest.mark.parametrize("id_token", ["text", "a.b.c", "W10.W10.W10", "é.é.é"])
def test_malformed_id_token_is_refused(id_token):
    with pytest.raises(BankError):
        exchange_code(id_token)
