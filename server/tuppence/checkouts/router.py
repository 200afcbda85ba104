from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header
from fastapi.responses import JSONResponse

from tuppence.basket.schemas import BasketView
from tuppence.basket.suggestions import load_basket
from tuppence.basket.views import build_basket_view
from tuppence.catalog.price_refetch import is_offer_stale
from tuppence.checkouts import service
from tuppence.checkouts.adapters.base import CheckoutFailure
from tuppence.checkouts.adapters.ucp_profile import PROFILE_PATH, build_platform_profile
from tuppence.checkouts.approval import approve_basket
from tuppence.checkouts.models import CheckoutStatus
from tuppence.checkouts.offer_refresh import refresh_basket_offers
from tuppence.checkouts.schemas import (
    ApprovalInput,
    ApprovalView,
    CheckoutFailureInput,
    CheckoutPage,
    CheckoutPaymentInput,
    CheckoutView,
    PriceChangedBody,
)
from tuppence.checkouts.views import build_approval_view, build_checkout_view
from tuppence.core.pagination import PageQuery
from tuppence.core.tags import Tag
from tuppence.dependencies import AppRuntime, DatabaseSession
from tuppence.users.dependencies import CurrentUser, CurrentUserId

router = APIRouter()

IdempotencyKey = Annotated[str, Header(alias="Idempotency-Key", min_length=1, max_length=100)]


@router.post(
    "/checkouts/prepare",
    tags=[Tag.BASKET, Tag.CHECKOUTS, Tag.FEES],
    status_code=HTTPStatus.CREATED,
    response_model=ApprovalView,
    responses={409: {"model": PriceChangedBody}},
)
def prepare_checkouts(
    body: ApprovalInput,
    idempotency_key: IdempotencyKey,
    runtime: AppRuntime,
    user_id: CurrentUserId,
) -> ApprovalView | JSONResponse:
    """Charge the fee and start a checkout per retailer, or answer 409 with a changed quote."""
    refresh_basket_offers(runtime, user_id, is_offer_stale)
    with runtime.open_transaction() as session:
        fee_payer = runtime.adapters.fee_payer
        if approval := approve_basket(session, user_id, idempotency_key, body, fee_payer):
            return build_approval_view(approval)
        return _create_price_changed_response(build_basket_view(load_basket(session, user_id)))


@router.get("/checkouts", tags=[Tag.CHECKOUTS])
def list_checkouts(page: PageQuery, session: DatabaseSession, user: CurrentUser) -> CheckoutPage:
    """Every unpaid checkout, and those that were paid or failed in the last 24 hours."""
    checkouts = service.list_checkouts(session, user.id, page)
    counts = service.count_checkouts_by_status(session, user.id)
    basket = load_basket(session, user.id)
    return CheckoutPage(
        items=[build_checkout_view(checkout, basket) for checkout in checkouts.items],
        next_cursor=checkouts.next_cursor,
        unpaid_count=counts[CheckoutStatus.PREPARING] + counts[CheckoutStatus.READY],
        paid_count=counts[CheckoutStatus.PAID],
    )


@router.get("/checkouts/{checkout_id}", tags=[Tag.CHECKOUTS])
def get_checkout(checkout_id: UUID, session: DatabaseSession, user: CurrentUser) -> CheckoutView:
    checkout = service.get_checkout(session, user.id, checkout_id)
    return build_checkout_view(checkout, load_basket(session, user.id))


@router.post("/checkouts/{checkout_id}/payment", tags=[Tag.CHECKOUTS, Tag.ORDERS])
def record_checkout_payment(
    checkout_id: UUID, body: CheckoutPaymentInput, session: DatabaseSession, user: CurrentUser
) -> CheckoutView:
    """Record that the user paid the retailer, and create the order."""
    checkout = service.lock_checkout(session, user.id, checkout_id)
    service.mark_paid(session, checkout, body)
    return build_checkout_view(checkout, load_basket(session, user.id))


@router.post("/checkouts/{checkout_id}/failure", tags=[Tag.CHECKOUTS, Tag.BASKET, Tag.FEES])
def report_checkout_failure(
    checkout_id: UUID, body: CheckoutFailureInput, session: DatabaseSession, user: CurrentUser
) -> CheckoutView:
    """Record that the user could not buy, and refund this retailer's share of the fee."""
    checkout = service.lock_checkout(session, user.id, checkout_id)
    service.mark_failed(session, checkout, CheckoutFailure(body.reason, body.offer_ids))
    return build_checkout_view(checkout, load_basket(session, user.id))


@router.delete("/checkouts/{checkout_id}", tags=[Tag.CHECKOUTS], status_code=HTTPStatus.NO_CONTENT)
def remove_checkout(checkout_id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    service.remove_checkout(session, service.lock_checkout(session, user.id, checkout_id))


@router.get(PROFILE_PATH, include_in_schema=False)
async def get_ucp_profile() -> JSONResponse:
    """The profile that the UCP-Agent header points retailers to."""
    return JSONResponse(build_platform_profile(), headers={"Cache-Control": "public, max-age=3600"})


def _create_price_changed_response(quote: BasketView) -> JSONResponse:
    detail = f"approvedTotalPence differs from the current total, {quote.total_pence}"
    body = PriceChangedBody(code="price_changed", detail=detail, quote=quote)
    return JSONResponse(body.model_dump(mode="json"), HTTPStatus.CONFLICT)
