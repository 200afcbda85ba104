from datetime import timedelta
from uuid import UUID

from celery.schedules import crontab

from tuppence.bills import service
from tuppence.bills.models import Bill
from tuppence.bills.parser import ParsedBill, parse_bill, parse_bill_text
from tuppence.core.clock import get_now
from tuppence.core.errors import ApiError, NotFoundError, ServiceUnavailableError
from tuppence.runtime import JobHandlers, JobSchedules, Runtime

# Ends the retries of a file that crashes the worker.
READING_TIMEOUT = timedelta(minutes=5)


def read_bill(runtime: Runtime, bill_id: UUID) -> None:
    with runtime.open_transaction() as session:
        bill = service.lock_pending_bill(session, bill_id)
        if bill is None:
            return
        files = [upload.content for upload in service.list_bill_uploads(session, bill)]

    try:
        result: ParsedBill | ApiError = _parse_source(bill, files)
    except ApiError as error:
        result = error

    with runtime.open_transaction() as session:
        bill = service.lock_pending_bill(session, bill_id)
        if bill is None:
            return
        if isinstance(result, ApiError):
            service.record_failure(session, bill, result.code)
        else:
            service.record_fields(session, bill, result)


def _parse_source(bill: Bill, files: list[bytes]) -> ParsedBill:
    if get_now() - bill.created_at >= READING_TIMEOUT:
        detail = f"bill {bill.id} was not parsed within {READING_TIMEOUT}"
        raise ServiceUnavailableError("bill_reading_timeout", detail)
    if bill.pasted_text:
        return parse_bill_text(bill.pasted_text)
    if not files:
        raise NotFoundError("Upload", bill.upload_ids[0])
    return parse_bill(*files)


def delete_expired_bills(runtime: Runtime) -> None:
    with runtime.open_transaction() as session:
        service.delete_expired_bills(session)


HANDLERS: JobHandlers = {service.READ_BILL_JOB: read_bill}
SCHEDULES: JobSchedules = {delete_expired_bills: crontab(minute=41)}
