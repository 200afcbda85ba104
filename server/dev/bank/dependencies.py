from collections.abc import Iterator
from http import HTTPStatus
from typing import Annotated, Any

from fastapi import Depends, HTTPException
from joserfc import jwt
from joserfc.errors import JoseError
from joserfc.jwk import RSAKey
from sqlalchemy.orm import Session

from dev.bank.consents import create_schema
from dev.bank.definitions import BANKS_BY_ID, DemoBank
from dev.settings import DevelopmentSettings
from tuppence.core.database import create_database_engine

settings = DevelopmentSettings()
engine = create_database_engine(settings.database_url)


def open_session() -> Iterator[Session]:
    with Session(engine) as session, session.begin():
        create_schema(session)
        yield session


async def get_bank(bank_id: str) -> DemoBank:
    if bank_id not in BANKS_BY_ID:
        raise HTTPException(HTTPStatus.NOT_FOUND)
    return BANKS_BY_ID[bank_id]


BankSession = Annotated[Session, Depends(open_session, scope="function")]
CurrentBank = Annotated[DemoBank, Depends(get_bank)]


def read_claims(token: str, key: RSAKey, **expected_claims: str) -> dict[str, Any] | None:
    """Return None unless `token` is an unexpired PS256 JWT with `expected_claims`."""
    options = {name: {"essential": True, "value": value} for name, value in expected_claims.items()}
    try:
        claims = jwt.decode(token, key, algorithms=["PS256"]).claims
        jwt.JWTClaimsRegistry(exp={"essential": True}, **options).validate(claims)
    except (JoseError, ValueError):
        return None
    return claims
