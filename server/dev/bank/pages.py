"""The consent page, and a page that expires consents."""

from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from pathlib import Path
from secrets import token_urlsafe
from typing import Annotated
from urllib.parse import urlencode

from authlib.oidc.core.util import create_half_hash
from fastapi import APIRouter, Depends, Form, Query, Request
from fastapi.responses import HTMLResponse, RedirectResponse
from fastapi.templating import Jinja2Templates
from sqlalchemy import select

from dev.bank.accounts_api import RequestedConsent
from dev.bank.consents import ConsentStatus, DemoConsent
from dev.bank.definitions import BANKS_BY_ID, DemoBank
from dev.bank.dependencies import BankSession, CurrentBank, read_claims, settings
from dev.bank.keys import load_signing_key
from dev.bank.provider import CLIENT_ID, build_registration
from tuppence.banking.configuration import CALLBACK_PATH
from tuppence.banking.open_banking.jwts import sign_claims
from tuppence.core.clock import UK_TIME_ZONE

REDIRECT_URI = settings.build_app_link(CALLBACK_PATH)
ID_TOKEN_LIFETIME = timedelta(minutes=10)

router = APIRouter()
templates = Jinja2Templates(Path(__file__).parent / "templates")


@dataclass(frozen=True)
class Authorization:
    consent: DemoConsent
    state: str
    nonce: str


def read_request_object(
    bank: CurrentBank, session: BankSession, token: Annotated[str, Query(alias="request")] = ""
) -> Authorization | None:
    """Return None unless the request object is valid and its consent awaits a decision."""
    claims = read_claims(
        token,
        load_signing_key("client"),
        iss=CLIENT_ID,
        aud=build_registration(settings, bank).issuer,
        response_type="code id_token",
        scope="openid accounts",
        redirect_uri=REDIRECT_URI,
    )
    if claims is None:
        return None
    consent_id = claims["claims"]["id_token"]["openbanking_intent_id"]["value"]
    consent = session.get(DemoConsent, consent_id)
    if consent is None or consent.status is not ConsentStatus.AWAITING_AUTHORIZATION:
        return None
    return Authorization(consent, claims["state"], claims["nonce"])


PendingAuthorization = Annotated[Authorization | None, Depends(read_request_object)]


@router.get("/")
def get_consents_page(session: BankSession, request: Request) -> HTMLResponse:
    statement = select(DemoConsent).filter_by(status=ConsentStatus.AUTHORIZED)
    consents = session.scalars(statement.order_by(DemoConsent.created_at.desc())).all()
    context = {"consents": consents, "banks_by_id": BANKS_BY_ID, "time_zone": UK_TIME_ZONE}
    return templates.TemplateResponse(request, "consents.html", context)


@router.post("/consents/{consent_id}/expire")
def expire_consent(consent: RequestedConsent, request: Request) -> RedirectResponse:
    consent.status = ConsentStatus.EXPIRED
    return RedirectResponse(request.url_for("get_consents_page"), HTTPStatus.SEE_OTHER)


@router.get("/{bank_id}/authorize")
def get_authorization_page(
    bank: CurrentBank, authorization: PendingAuthorization, request: Request
) -> HTMLResponse:
    context = {"bank": bank, "is_expired": authorization is None}
    return templates.TemplateResponse(request, "authorize.html", context)


@router.post("/{bank_id}/authorize")
def submit_authorization_page(
    is_allowed: Annotated[bool, Form()],
    bank: CurrentBank,
    authorization: PendingAuthorization,
    request: Request,
) -> RedirectResponse:
    if authorization is None:
        return RedirectResponse(request.url, HTTPStatus.SEE_OTHER)
    if is_allowed:
        parameters = _grant_authorization(bank, authorization)
    else:
        authorization.consent.status = ConsentStatus.REJECTED
        parameters = {"error": "access_denied"}
    fragment = urlencode(parameters | {"state": authorization.state})
    return RedirectResponse(f"{REDIRECT_URI}#{fragment}", HTTPStatus.SEE_OTHER)


def _grant_authorization(bank: DemoBank, authorization: Authorization) -> dict[str, str]:
    consent = authorization.consent
    consent.status = ConsentStatus.AUTHORIZED
    consent.code = token_urlsafe()
    claims = {
        "iss": build_registration(settings, bank).issuer,
        "aud": CLIENT_ID,
        "sub": consent.id,
        "openbanking_intent_id": consent.id,
        "acr": "urn:openbanking:psd2:sca",
        "nonce": authorization.nonce,
        # Authlib's hash, so that the adapter's own is checked against another implementation.
        "c_hash": create_half_hash(consent.code, "PS256").decode(),
        "s_hash": create_half_hash(authorization.state, "PS256").decode(),
    }
    id_token = sign_claims(claims, load_signing_key("bank"), ID_TOKEN_LIFETIME)
    return {"code": consent.code, "id_token": id_token}
