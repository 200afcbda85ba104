from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.orm import Session

from tuppence.bills import service
from tuppence.bills.models import Bill
from tuppence.bills.schemas import BillInput, BillView
from tuppence.core.records import get_owned_record
from tuppence.core.tags import Tag
from tuppence.dependencies import DatabaseSession
from tuppence.uploads.schemas import UploadView
from tuppence.users.dependencies import CurrentUser

router = APIRouter(prefix="/bills", tags=[Tag.BILLS])


@router.post("", status_code=HTTPStatus.ACCEPTED)
def create_bill(body: BillInput, session: DatabaseSession, user: CurrentUser) -> BillView:
    return _build_bill_view(session, service.create_bill(session, user.id, body))


@router.get("/{bill_id}")
def get_bill(bill_id: UUID, session: DatabaseSession, user: CurrentUser) -> BillView:
    return _build_bill_view(session, get_owned_record(session, Bill, bill_id, user.id))


def _build_bill_view(session: Session, bill: Bill) -> BillView:
    view = BillView.model_validate(bill)
    view.uploads = list(map(UploadView.model_validate, service.list_bill_uploads(session, bill)))
    return view
