from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from tuppence.basket import service
from tuppence.basket.schemas import BasketItemInput, BasketMovesInput, BasketView, QuantityInput
from tuppence.basket.suggestions import load_basket
from tuppence.basket.views import build_basket_view
from tuppence.core.tags import Tag
from tuppence.dependencies import DatabaseSession
from tuppence.users.dependencies import CurrentUser

router = APIRouter()


@router.get("/basket", tags=[Tag.BASKET])
def get_basket(session: DatabaseSession, user: CurrentUser) -> BasketView:
    return build_basket_view(load_basket(session, user.id))


@router.post("/basket/items", tags=[Tag.BASKET], status_code=HTTPStatus.NO_CONTENT)
def add_basket_item(body: BasketItemInput, session: DatabaseSession, user: CurrentUser) -> None:
    """Add a line, or increase the quantity of the line that has this offer."""
    service.add_item(session, user.id, body.offer_id, body.quantity)


@router.patch("/basket/items/{item_id}", tags=[Tag.BASKET], status_code=HTTPStatus.NO_CONTENT)
def update_basket_item(
    item_id: UUID, body: QuantityInput, session: DatabaseSession, user: CurrentUser
) -> None:
    service.set_quantity(session, user.id, item_id, body.quantity)


@router.delete("/basket/items/{item_id}", tags=[Tag.BASKET], status_code=HTTPStatus.NO_CONTENT)
def delete_basket_item(item_id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    service.delete_item(session, user.id, item_id)


@router.post("/basket/moves", tags=[Tag.BASKET, Tag.CHECKOUTS], status_code=HTTPStatus.NO_CONTENT)
def move_basket_items(body: BasketMovesInput, session: DatabaseSession, user: CurrentUser) -> None:
    """Apply a saving or an alternative, or undo one."""
    service.move_items(session, user.id, body.moves)
