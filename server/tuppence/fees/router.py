from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from tuppence.core.pagination import PageQuery
from tuppence.core.tags import Tag
from tuppence.core.templating import render_template
from tuppence.dependencies import AppRuntime, DatabaseSession
from tuppence.fees import card_setups, charges, payment_methods, views
from tuppence.fees.schemas import (
    CardSetupResult,
    CardSetupView,
    FeeChargePage,
    FeeRates,
    FeeTotals,
    PaymentSettingsView,
)
from tuppence.users.dependencies import CurrentUser, CurrentUserId

router = APIRouter()


@router.get("/fees", tags=[Tag.FEES])
def list_fee_charges(page: PageQuery, session: DatabaseSession, user: CurrentUser) -> FeeChargePage:
    return FeeChargePage.model_validate(charges.list_fee_charges(session, user.id, page))


@router.get("/fees/totals", tags=[Tag.FEES])
def get_fee_totals(session: DatabaseSession, user: CurrentUser) -> FeeTotals:
    return views.build_fee_totals(session, user.id)


@router.get("/fees/rates")
async def get_fee_rates() -> FeeRates:
    return views.build_fee_rates()


@router.get("/payment-method", tags=[Tag.PAYMENT_METHOD])
def get_payment_settings(
    session: DatabaseSession, runtime: AppRuntime, user: CurrentUser
) -> PaymentSettingsView:
    return views.build_payment_settings_view(session, user.id, runtime.adapters.fee_payer)


@router.delete("/payment-method", tags=[Tag.PAYMENT_METHOD], status_code=HTTPStatus.NO_CONTENT)
def delete_payment_method(session: DatabaseSession, user: CurrentUser) -> None:
    payment_methods.delete_payment_method(session, user.id)


@router.post("/card-setups", status_code=HTTPStatus.CREATED)
def create_card_setup(runtime: AppRuntime, user_id: CurrentUserId) -> CardSetupView:
    return card_setups.create_card_setup(runtime, user_id)


@router.post("/card-setups/{setup_id}/confirm", tags=[Tag.PAYMENT_METHOD, Tag.FEES])
def confirm_card_setup(
    setup_id: UUID, runtime: AppRuntime, user_id: CurrentUserId
) -> CardSetupResult:
    """Ask the gateway whether the user has entered a card, and save it if so."""
    return CardSetupResult(is_completed=card_setups.confirm_card_setup(runtime, user_id, setup_id))


@router.get(card_setups.RETURN_PATH, include_in_schema=False)
async def get_card_return_page() -> HTMLResponse:
    return HTMLResponse(render_template("fees/templates/card_return.html"))
