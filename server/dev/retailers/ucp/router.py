from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Response
from fastapi.responses import JSONResponse

from dev.retailers.dependencies import CurrentRetailer, require_checkout_route
from dev.retailers.ucp.profile import JsonObject, build_profile
from dev.retailers.ucp.schemas import CheckoutRequest
from dev.retailers.ucp.sessions import build_session_response
from tuppence.catalog.models import CheckoutRoute

router = APIRouter(prefix="/{slug}", dependencies=[require_checkout_route(CheckoutRoute.UCP)])

_results_by_idempotency_key: dict[UUID, tuple[CheckoutRequest, int, JsonObject]] = {}


def require_protocol_headers(
    ucp_agent: Annotated[str, Header(pattern=r'profile="https?://[^"]+"')],
    request_id: Annotated[UUID, Header()],
) -> None:
    """Declares the headers, so that FastAPI validates them."""


@router.get("/.well-known/ucp")
def get_profile(retailer: CurrentRetailer) -> Response:
    return JSONResponse(build_profile(retailer), headers={"Cache-Control": "public, max-age=300"})


@router.post("/ucp/v1/checkout-sessions", dependencies=[Depends(require_protocol_headers)])
def create_checkout_session(
    retailer: CurrentRetailer, request: CheckoutRequest, idempotency_key: Annotated[UUID, Header()]
) -> Response:
    original_request, status_code, body = _results_by_idempotency_key.setdefault(
        idempotency_key, (request, *build_session_response(retailer, request))
    )
    if request != original_request:
        content = f"Idempotency-Key {idempotency_key} was used with a different request body"
        return JSONResponse({"code": "idempotency_conflict", "content": content}, 409)
    return JSONResponse(body, status_code)
