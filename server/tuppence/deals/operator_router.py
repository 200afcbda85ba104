from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, UploadFile

from tuppence.core.pagination import PageQuery
from tuppence.core.tags import Tag
from tuppence.deals import importer, maintenance
from tuppence.deals.schemas import DealImportView, DealInput, DealPage, DealView
from tuppence.deals.views import build_deal_view
from tuppence.dependencies import DatabaseSession
from tuppence.providers.models import Sector
from tuppence.users.dependencies import get_current_operator

router = APIRouter(
    prefix="/operator/deals", tags=[Tag.DEALS], dependencies=[Depends(get_current_operator)]
)


@router.get("")
def list_deals(
    session: DatabaseSession,
    page: PageQuery,
    sector: Sector | None = None,
    search: Annotated[str, Query(max_length=100)] = "",
) -> DealPage:
    deals = maintenance.list_deals(session, page, sector, search)
    return DealPage(items=list(map(build_deal_view, deals.items)), next_cursor=deals.next_cursor)


@router.post("", status_code=HTTPStatus.CREATED)
def create_deal(body: DealInput, session: DatabaseSession) -> DealView:
    return build_deal_view(maintenance.create_deal(session, body))


@router.post("/import")
def import_deals(file: UploadFile, session: DatabaseSession) -> DealImportView:
    return importer.import_deals(session, file.file.read())


@router.put("/{deal_id}")
def update_deal(deal_id: UUID, body: DealInput, session: DatabaseSession) -> DealView:
    return build_deal_view(maintenance.update_deal(session, deal_id, body))


@router.delete("/{deal_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_deal(deal_id: UUID, session: DatabaseSession) -> None:
    maintenance.delete_deal(session, deal_id)
