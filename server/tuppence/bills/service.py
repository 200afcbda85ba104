from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tuppence.bills.models import Bill, BillStatus
from tuppence.bills.parser import ParsedBill
from tuppence.bills.schemas import BillInput
from tuppence.core.clock import get_now
from tuppence.core.live_updates import announce_change
from tuppence.core.outbox import enqueue_job
from tuppence.core.rate_limits import RateLimit, enforce_rate_limit
from tuppence.core.tags import Tag
from tuppence.providers.service import match_provider
from tuppence.uploads.models import Upload
from tuppence.uploads.service import RETENTION_PERIOD, lock_uploads

READ_BILL_JOB = "read_bill"
BILL_LIMIT = RateLimit("bills", max_count=30, window=timedelta(hours=1))


def create_bill(session: Session, user_id: UUID, bill_input: BillInput) -> Bill:
    enforce_rate_limit(session, BILL_LIMIT, str(user_id))
    upload_ids = [upload.id for upload in lock_uploads(session, user_id, bill_input.upload_ids)]
    bill = Bill(user_id=user_id, upload_ids=upload_ids, pasted_text=bill_input.text)
    session.add(bill)
    session.flush()
    enqueue_job(session, READ_BILL_JOB, bill.id)
    return bill


def list_bill_uploads(session: Session, bill: Bill) -> list[Upload]:
    uploads = session.scalars(select(Upload).where(Upload.id.in_(bill.upload_ids)))
    return sorted(uploads, key=lambda upload: bill.upload_ids.index(upload.id))


def lock_pending_bill(session: Session, bill_id: UUID) -> Bill | None:
    statement = select(Bill).filter_by(id=bill_id, status=BillStatus.PENDING)
    return session.scalar(statement.with_for_update())


def record_fields(session: Session, bill: Bill, parsed: ParsedBill) -> None:
    provider = match_provider(session, parsed.provider_name or "")
    if not (provider or parsed.monthly_cost_pence or parsed.account_number):
        record_failure(session, bill, "bill_details_not_found")
        return
    bill.provider = provider
    bill.provider_name = parsed.provider_name
    bill.monthly_cost_pence = parsed.monthly_cost_pence
    bill.account_number = parsed.account_number
    bill.contract_end_date = parsed.contract_end_date
    bill.plan_name = parsed.plan_name
    bill.doubtful_fields = [field.value for field in parsed.doubtful_fields]
    _finish_bill(session, bill, BillStatus.PARSED)


def record_failure(session: Session, bill: Bill, failure_code: str) -> None:
    bill.failure_code = failure_code
    _finish_bill(session, bill, BillStatus.FAILED)


def delete_expired_bills(session: Session) -> None:
    session.execute(delete(Bill).where(Bill.created_at <= get_now() - RETENTION_PERIOD))


def _finish_bill(session: Session, bill: Bill, status: BillStatus) -> None:
    bill.status = status
    bill.pasted_text = None
    announce_change(session, bill.user_id, Tag.BILLS)
