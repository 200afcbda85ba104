from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from tuppence.core.tags import Tag
from tuppence.dependencies import DatabaseSession
from tuppence.price_watches import service
from tuppence.price_watches.schemas import PriceWatchView
from tuppence.price_watches.views import build_price_watch_view
from tuppence.products.service import get_product
from tuppence.users.dependencies import CurrentUser

router = APIRouter(tags=[Tag.PRICE_WATCHES])


@router.get("/price-watches")
def list_price_watches(session: DatabaseSession, user: CurrentUser) -> list[PriceWatchView]:
    """List drops and restocks first, then the newest watches."""
    views = map(build_price_watch_view, service.list_price_watches(session, user.id))
    return sorted(views, key=lambda view: not (view.drop_pence or view.is_back_in_stock))


@router.put("/price-watches/{product_id}", status_code=HTTPStatus.NO_CONTENT)
def watch_price(product_id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    service.watch_price(session, user.id, get_product(session, product_id))


@router.delete("/price-watches/{product_id}", status_code=HTTPStatus.NO_CONTENT)
def unwatch_price(product_id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    service.unwatch_price(session, user.id, product_id)
