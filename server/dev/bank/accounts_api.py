"""The Account and Transaction API."""

from datetime import date
from http import HTTPStatus
from math import ceil
from typing import Annotated, Any

from fastapi import APIRouter, Depends, HTTPException, Query, Request
from fastapi.responses import JSONResponse
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import AliasPath, BaseModel, Field, NaiveDatetime
from sqlalchemy import select

from dev.bank import history
from dev.bank.consents import ConsentStatus, DemoConsent, add_consent, get_reference_date
from dev.bank.dependencies import BankSession, CurrentBank, read_claims
from dev.bank.keys import load_signing_key
from dev.bank.provider import API_PATH
from tuppence.core.clock import get_now

PAGE_SIZE = 100

router = APIRouter(prefix="/{bank_id}" + API_PATH)
Bearer = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


class ConsentInput(BaseModel):
    permissions: list[str] = Field(validation_alias=AliasPath("Data", "Permissions"))
    risk: dict[str, Any] = Field(validation_alias="Risk")


def require_client_token(bearer: Bearer, bank: CurrentBank) -> None:
    if not read_claims(bearer.credentials, load_signing_key("bank"), aud=bank.id, scope="accounts"):
        raise HTTPException(HTTPStatus.UNAUTHORIZED)


def get_requested_consent(consent_id: str, session: BankSession) -> DemoConsent:
    consent = session.get(DemoConsent, consent_id)
    if consent is None:
        raise HTTPException(HTTPStatus.NOT_FOUND)
    return consent


def get_authorized_consent(bearer: Bearer, bank: CurrentBank, session: BankSession) -> DemoConsent:
    statement = select(DemoConsent).filter_by(bank_id=bank.id, access_token=bearer.credentials)
    consent = session.scalar(statement.where(DemoConsent.access_expires_at > get_now()))
    if consent is None:
        raise HTTPException(HTTPStatus.UNAUTHORIZED)
    if consent.status is not ConsentStatus.AUTHORIZED:
        raise HTTPException(HTTPStatus.FORBIDDEN)
    return consent


CLIENT_AUTHENTICATION = [Depends(require_client_token)]
RequestedConsent = Annotated[DemoConsent, Depends(get_requested_consent)]
AuthorizedConsent = Annotated[DemoConsent, Depends(get_authorized_consent)]


@router.post(
    "/account-access-consents", dependencies=CLIENT_AUTHENTICATION, status_code=HTTPStatus.CREATED
)
def create_consent(body: ConsentInput, bank: CurrentBank, session: BankSession) -> dict[str, Any]:
    return get_consent(add_consent(session, bank, body.permissions))


@router.get("/account-access-consents/{consent_id}", dependencies=CLIENT_AUTHENTICATION)
def get_consent(consent: RequestedConsent) -> dict[str, Any]:
    data = {
        "ConsentId": consent.id,
        "Status": consent.status,
        "CreationDateTime": consent.created_at,
        "Permissions": consent.permissions,
    }
    return {"Data": data, "Risk": {}}


@router.delete(
    "/account-access-consents/{consent_id}",
    dependencies=CLIENT_AUTHENTICATION,
    status_code=HTTPStatus.NO_CONTENT,
)
def delete_consent(consent: RequestedConsent) -> None:
    consent.status = ConsentStatus.CANCELED


@router.get("/accounts")
def list_accounts(bank: CurrentBank, consent: AuthorizedConsent, request: Request) -> JSONResponse:
    items = [history.build_account_item(consent.id, account) for account in bank.accounts]
    return _create_page_response(request, "Account", items, page_number=1)


@router.get("/accounts/{account_id}/transactions")
def list_transactions(
    account_id: str,
    bank: CurrentBank,
    consent: AuthorizedConsent,
    session: BankSession,
    request: Request,
    start_at: Annotated[NaiveDatetime | None, Query(alias="fromBookingDateTime")] = None,
    page_number: Annotated[int, Query(alias="page", ge=1)] = 1,
) -> JSONResponse:
    accounts_by_id = {
        history.build_account_id(consent.id, account): account for account in bank.accounts
    }
    if account_id not in accounts_by_id:
        raise HTTPException(HTTPStatus.FORBIDDEN)
    start_date = start_at.date() if start_at else date.min
    items = [
        history.build_transaction_item(account_id, row)
        for row in history.build_history(accounts_by_id[account_id], get_reference_date(session))
        if row.date >= start_date
    ]
    return _create_page_response(request, "Transaction", items, page_number)


def _create_page_response(
    request: Request, name: str, items: list[dict[str, Any]], page_number: int
) -> JSONResponse:
    page_count = ceil(len(items) / PAGE_SIZE)
    links = {"Self": str(request.url)}
    if page_number < page_count:
        links["Next"] = str(request.url.include_query_params(page=page_number + 1))
    data = {name: items[(page_number - 1) * PAGE_SIZE : page_number * PAGE_SIZE]}
    return JSONResponse({"Data": data, "Links": links, "Meta": {"TotalPages": page_count}})
