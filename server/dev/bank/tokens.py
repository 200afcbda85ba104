"""The OAuth token endpoint, which authenticates the client by private_key_jwt."""

from dataclasses import asdict
from http import HTTPStatus
from typing import Annotated, Any, Literal

from fastapi import APIRouter, Form
from fastapi.responses import JSONResponse
from pydantic import BaseModel
from sqlalchemy import select

from dev.bank.consents import ACCESS_TOKEN_LIFETIME, ConsentStatus, DemoConsent, issue_tokens
from dev.bank.dependencies import BankSession, CurrentBank, read_claims, settings
from dev.bank.keys import load_signing_key
from dev.bank.provider import CLIENT_ID, build_registration
from tuppence.banking.open_banking.jwts import sign_claims

router = APIRouter(prefix="/{bank_id}")


class TokenForm(BaseModel):
    grant_type: Literal["client_credentials", "authorization_code", "refresh_token"]
    client_assertion_type: Literal["urn:ietf:params:oauth:client-assertion-type:jwt-bearer"]
    client_assertion: str
    code: str = ""
    refresh_token: str = ""


@router.get("/jwks")
def get_jwks() -> dict[str, Any]:
    return {"keys": [load_signing_key("bank").as_dict(private=False)]}


@router.post("/token")
def create_token(
    form: Annotated[TokenForm, Form()], bank: CurrentBank, session: BankSession
) -> JSONResponse:
    audience = build_registration(settings, bank).token_url
    client_key = load_signing_key("client")
    if not read_claims(
        form.client_assertion, client_key, iss=CLIENT_ID, sub=CLIENT_ID, aud=audience
    ):
        return JSONResponse({"error": "invalid_client"}, HTTPStatus.UNAUTHORIZED)

    if form.grant_type == "client_credentials":
        claims = {"aud": bank.id, "scope": "accounts"}
        token = sign_claims(claims, load_signing_key("bank"), ACCESS_TOKEN_LIFETIME)
        return _create_token_response(access_token=token)

    statement = select(DemoConsent).filter_by(bank_id=bank.id, status=ConsentStatus.AUTHORIZED)
    if form.grant_type == "authorization_code":
        consent = session.scalar(statement.filter_by(code=form.code))
    else:
        consent = session.scalar(statement.filter_by(refresh_token=form.refresh_token))
    if consent is None:
        return JSONResponse({"error": "invalid_grant"}, HTTPStatus.BAD_REQUEST)
    return _create_token_response(**asdict(issue_tokens(consent)))


def _create_token_response(**tokens: str) -> JSONResponse:
    return JSONResponse(
        {"token_type": "Bearer", "expires_in": ACCESS_TOKEN_LIFETIME.seconds, **tokens}
    )
