from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from tuppence.core.pagination import PageQuery
from tuppence.core.records import get_owned_record
from tuppence.core.tags import Tag
from tuppence.dependencies import DatabaseSession
from tuppence.orders import service
from tuppence.orders.models import Order, OrderStatus
from tuppence.orders.schemas import (
    OrderClosureInput,
    OrderDeliveryInput,
    OrderInput,
    OrderPage,
    OrderView,
)
from tuppence.orders.views import build_order_view
from tuppence.users.dependencies import CurrentUser

router = APIRouter(prefix="/orders", tags=[Tag.ORDERS])


def lock_order(order_id: UUID, session: DatabaseSession, user: CurrentUser) -> Order:
    return service.lock_order(session, user.id, order_id)


LockedOrder = Annotated[Order, Depends(lock_order)]


@router.get("")
def list_orders(
    page: PageQuery, session: DatabaseSession, user: CurrentUser, status: OrderStatus | None = None
) -> OrderPage:
    orders = service.list_orders(session, user.id, status, page)
    return OrderPage(
        items=[build_order_view(order) for order in orders.items], next_cursor=orders.next_cursor
    )


@router.get("/{order_id}")
def get_order(order_id: UUID, session: DatabaseSession, user: CurrentUser) -> OrderView:
    return build_order_view(get_owned_record(session, Order, order_id, user.id))


@router.put("/{order_id}")
def update_order(body: OrderInput, order: LockedOrder, session: DatabaseSession) -> OrderView:
    service.update_order(session, order, body)
    return build_order_view(order)


@router.put("/{order_id}/delivery")
def record_order_delivery(
    body: OrderDeliveryInput, order: LockedOrder, session: DatabaseSession
) -> OrderView:
    service.record_delivery(session, order, body.delivered_date)
    return build_order_view(order)


@router.post("/{order_id}/close")
def close_order(body: OrderClosureInput, order: LockedOrder, session: DatabaseSession) -> OrderView:
    service.close_order(session, order, body.reason)
    return build_order_view(order)


@router.post("/{order_id}/reopen")
def reopen_order(order: LockedOrder, session: DatabaseSession) -> OrderView:
    service.reopen_order(session, order)
    return build_order_view(order)
