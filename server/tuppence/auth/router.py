from http import HTTPStatus

from fastapi import APIRouter, Response

from tuppence.auth import service
from tuppence.auth.models import LinkPurpose
from tuppence.auth.schemas import (
    EmailInput,
    LinkTokenInput,
    PhoneCodeInput,
    PhoneInput,
    SessionView,
)
from tuppence.core.error_responses import create_error_response
from tuppence.core.errors import ApiError, ServiceUnavailableError
from tuppence.core.tags import Tag
from tuppence.dependencies import AppRuntime, ClientAddress, DatabaseSession
from tuppence.users.dependencies import CurrentUserSession
from tuppence.users.sessions import create_session_token, revoke_session

router = APIRouter(prefix="/auth")


@router.post("/email", status_code=HTTPStatus.ACCEPTED)
def request_sign_in_link(
    body: EmailInput, session: DatabaseSession, client_address: ClientAddress
) -> None:
    """Answers the same whether or not the address has an account."""
    service.request_sign_in_link(session, LinkPurpose.SIGN_IN, body.email, client_address)


@router.post("/console-email", status_code=HTTPStatus.ACCEPTED)
def request_console_link(
    body: EmailInput, session: DatabaseSession, client_address: ClientAddress, runtime: AppRuntime
) -> None:
    """Answers the same for every address, although only an operator is sent a link."""
    if runtime.settings.console_url is None:
        raise ServiceUnavailableError("console_unavailable", "CONSOLE_URL is not set")
    service.request_sign_in_link(session, LinkPurpose.CONSOLE_SIGN_IN, body.email, client_address)


@router.post("/phone", status_code=HTTPStatus.ACCEPTED)
def request_sign_in_code(
    body: PhoneInput, session: DatabaseSession, client_address: ClientAddress, runtime: AppRuntime
) -> None:
    if runtime.adapters.sms_sender is None:
        raise ServiceUnavailableError("phone_sign_in_unavailable", "SMS_GATEWAY_URL is not set")
    service.request_sign_in_code(session, body.phone, client_address)


@router.post("/verify", response_model=SessionView)
def verify_sign_in(
    body: LinkTokenInput | PhoneCodeInput, session: DatabaseSession
) -> SessionView | Response:
    if isinstance(body, LinkTokenInput):
        user = service.verify_link(session, body.token)
    else:
        result = service.verify_code(session, body.phone, body.code)
        if isinstance(result, ApiError):
            return create_error_response(result)
        user = result
    return SessionView(session_token=create_session_token(session, user), user_id=user.id)


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT)
def revoke_current_session(session: DatabaseSession, user_session: CurrentUserSession) -> None:
    revoke_session(session, user_session)


@router.post("/email-verification", tags=[Tag.ACCOUNT], status_code=HTTPStatus.ACCEPTED)
def request_email_verification(
    body: EmailInput,
    session: DatabaseSession,
    user_session: CurrentUserSession,
    client_address: ClientAddress,
) -> None:
    """Give a phone account an email address, which is unusable until it is confirmed."""
    service.request_email_verification(session, user_session, body.email, client_address)


@router.post("/email-verification/confirm", tags=[Tag.ACCOUNT], status_code=HTTPStatus.NO_CONTENT)
def confirm_email(
    body: LinkTokenInput, session: DatabaseSession, user_session: CurrentUserSession
) -> None:
    service.confirm_email(session, user_session, body.token)
