from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from tuppence.auth.app_links import render_app_link_page
from tuppence.banking.configuration import CALLBACK_PATH
from tuppence.banking.connections import authorization, service
from tuppence.banking.connections.schemas import (
    BankAuthorizationInput,
    BankAuthorizationView,
    BankCallbackInput,
    BankConnectionView,
    InstitutionView,
)
from tuppence.core.tags import Tag
from tuppence.dependencies import AppRuntime, ClientAddress, DatabaseSession
from tuppence.users.dependencies import CurrentUser, CurrentUserId

router = APIRouter()


@router.get("/institutions")
async def list_institutions(runtime: AppRuntime) -> list[InstitutionView]:
    """The banks that can be connected. Empty if Open Banking is not configured."""
    return [InstitutionView.model_validate(row) for row in authorization.list_institutions(runtime)]


@router.post("/bank-authorizations", status_code=HTTPStatus.CREATED)
def create_bank_authorization(
    body: BankAuthorizationInput, runtime: AppRuntime, user_id: CurrentUserId
) -> BankAuthorizationView:
    url = authorization.start_authorization(runtime, user_id, body.institution_id)
    return BankAuthorizationView(url=url)


@router.post("/bank-connections", tags=[Tag.BANK_CONNECTIONS], status_code=HTTPStatus.CREATED)
def create_bank_connection(
    body: BankCallbackInput, runtime: AppRuntime, user_id: CurrentUserId, address: ClientAddress
) -> BankConnectionView:
    """Complete an authorization. This replaces any connection to the same bank."""
    connection = authorization.complete_authorization(runtime, user_id, body, address)
    return BankConnectionView.model_validate(connection)


@router.get("/bank-connections", tags=[Tag.BANK_CONNECTIONS])
def list_bank_connections(session: DatabaseSession, user: CurrentUser) -> list[BankConnectionView]:
    connections = service.list_connections(session, user.id)
    return [BankConnectionView.model_validate(connection) for connection in connections]


@router.post(
    "/bank-connections/{connection_id}/sync",
    tags=[Tag.BANK_CONNECTIONS],
    status_code=HTTPStatus.ACCEPTED,
)
def sync_bank_connection(
    connection_id: UUID, session: DatabaseSession, user: CurrentUser, address: ClientAddress
) -> BankConnectionView:
    connection = service.request_sync(session, user.id, connection_id, address)
    return BankConnectionView.model_validate(connection)


@router.post("/bank-connections/{connection_id}/reconfirm", tags=[Tag.BANK_CONNECTIONS])
def reconfirm_bank_connection(
    connection_id: UUID, session: DatabaseSession, user: CurrentUser
) -> BankConnectionView:
    connection = service.reconfirm_consent(session, user.id, connection_id)
    return BankConnectionView.model_validate(connection)


@router.delete(
    "/bank-connections/{connection_id}",
    tags=[Tag.BANK_CONNECTIONS],
    status_code=HTTPStatus.NO_CONTENT,
)
def delete_bank_connection(
    connection_id: UUID, session: DatabaseSession, user: CurrentUser
) -> None:
    service.disconnect_bank(session, user.id, connection_id)


@router.get(f"/app/{CALLBACK_PATH}", include_in_schema=False)
async def get_bank_callback_page(request: Request, runtime: AppRuntime) -> HTMLResponse:
    """Hand the bank's response to the app, when its redirect opens in a browser instead."""
    return render_app_link_page(
        "banking/connections/templates/callback.html", CALLBACK_PATH, request, runtime.settings
    )
