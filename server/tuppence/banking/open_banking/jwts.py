"""Signs our JWTs and verifies a bank's ID tokens."""

import json
from base64 import urlsafe_b64encode
from collections.abc import Mapping
from datetime import timedelta
from hashlib import sha256
from uuid import uuid4

from joserfc import jwt
from joserfc.errors import JoseError
from joserfc.jwk import KeySet, RSAKey

from tuppence.banking.provider import BankError
from tuppence.core.clock import get_now

ALGORITHM = "PS256"
CLOCK_SKEW_SECONDS = 60


def sign_claims(claims: Mapping[str, object], key: RSAKey, lifetime: timedelta) -> str:
    now = get_now()
    validity = {"jti": str(uuid4()), "iat": now, "nbf": now, "exp": now + lifetime}
    header = {"alg": ALGORITHM, "kid": key.kid}
    return jwt.encode(header, {**claims, **validity}, key, algorithms=[ALGORITHM])


def calculate_half_hash(value: str) -> str:
    """Return the `c_hash` of a code or the `s_hash` of a state."""
    return urlsafe_b64encode(sha256(value.encode()).digest()[:16]).rstrip(b"=").decode()


def verify_id_token(id_token: str, jwks: bytes, expected_claims: Mapping[str, str]) -> None:
    options: dict[str, jwt.ClaimsOption] = {
        name: {"essential": True, "value": value} for name, value in expected_claims.items()
    }
    options["exp"] = options["iat"] = options["sub"] = {"essential": True}
    try:
        token = jwt.decode(id_token, KeySet.import_key_set(json.loads(jwks)), [ALGORITHM])
        jwt.JWTClaimsRegistry(None, CLOCK_SKEW_SECONDS, **options).validate(token.claims)
    except (JoseError, KeyError, TypeError, ValueError) as error:
        raise BankError(f"id_token verification failed with {type(error).__name__}") from None
