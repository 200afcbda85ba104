from dataclasses import dataclass
from http import HTTPStatus
from pathlib import Path
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Header, HTTPException, Request
from fastapi.responses import HTMLResponse, RedirectResponse
from fastapi.templating import Jinja2Templates

from dev.fee_gateway.cards import CARDS_BY_NUMBER, is_chargeable, tokenize_card
from dev.settings import DevelopmentSettings
from tuppence.core.schemas import ApiModel, Pence
from tuppence.fees.payer import GatewayCard, PaymentStatus

GATEWAY_KEY = DevelopmentSettings().fee_gateway_key.get_secret_value()


class SetupInput(ApiModel):
    customer_id: UUID
    return_url: str


class ChargeInput(ApiModel):
    customer_id: UUID
    card_token: str
    amount_pence: Pence


class RefundInput(ApiModel):
    charge_key: UUID
    amount_pence: Pence


@dataclass
class Setup:
    customer_id: UUID
    return_url: str
    card: GatewayCard | None = None


router = APIRouter()
templates = Jinja2Templates(Path(__file__).parent / "templates")
setups_by_id: dict[UUID, Setup] = {}
paid_charge_keys: set[UUID] = set()


async def require_gateway_key(authorization: Annotated[str, Header()] = "") -> None:
    if authorization != f"Bearer {GATEWAY_KEY}":
        raise HTTPException(HTTPStatus.UNAUTHORIZED)


AUTHENTICATION = [Depends(require_gateway_key)]


@router.put("/card-setups/{setup_id}", dependencies=AUTHENTICATION)
async def create_setup(setup_id: UUID, body: SetupInput, request: Request) -> dict[str, str]:
    setups_by_id.setdefault(setup_id, Setup(body.customer_id, body.return_url))
    return {"url": str(request.url_for("get_card_page", setup_id=setup_id))}


@router.get("/card-setups/{setup_id}", dependencies=AUTHENTICATION)
async def get_setup(setup_id: UUID) -> dict[str, GatewayCard | None]:
    setup = setups_by_id.get(setup_id)
    return {"card": setup.card if setup else None}


@router.post("/charges", dependencies=AUTHENTICATION)
async def create_charge(
    body: ChargeInput, idempotency_key: Annotated[UUID, Header()]
) -> dict[str, PaymentStatus]:
    if idempotency_key in paid_charge_keys or is_chargeable(body.card_token, body.customer_id):
        paid_charge_keys.add(idempotency_key)
        return {"status": PaymentStatus.PAID}
    return {"status": PaymentStatus.FAILED}


@router.post("/refunds", dependencies=AUTHENTICATION)
async def create_refund(
    body: RefundInput, idempotency_key: Annotated[UUID, Header()]
) -> dict[str, PaymentStatus]:
    """Accept every well-formed refund, since its charge can predate this process."""
    return {"status": PaymentStatus.PAID}


@router.delete("/customers/{customer_id}", dependencies=AUTHENTICATION)
async def delete_customer(customer_id: UUID) -> dict[str, str]:
    for setup in setups_by_id.values():
        if setup.customer_id == customer_id:
            setup.card = None
    return {}


@router.get("/cards/{setup_id}")
async def get_card_page(setup_id: UUID, request: Request) -> HTMLResponse:
    context = {"cards": CARDS_BY_NUMBER.values(), "is_expired": setup_id not in setups_by_id}
    return templates.TemplateResponse(request, "card_page.html", context)


@router.post("/cards/{setup_id}")
async def submit_card_page(
    setup_id: UUID, number: Annotated[str, Form()], request: Request
) -> RedirectResponse:
    setup = setups_by_id.get(setup_id)
    if setup is None or number not in CARDS_BY_NUMBER:
        return RedirectResponse(request.url, HTTPStatus.SEE_OTHER)
    setup.card = tokenize_card(CARDS_BY_NUMBER[number], setup.customer_id)
    return RedirectResponse(setup.return_url, HTTPStatus.SEE_OTHER)
