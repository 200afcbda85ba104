"""Imports a CSV file of deals. A row for a plan that is already listed updates it."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuppence.core.delimited import TableError
from tuppence.core.spreadsheets import SpreadsheetRow
from tuppence.deals.csv_rows import parse_deal, read_deal_rows
from tuppence.deals.maintenance import apply_fields, begin_deal_changes, build_identity_key
from tuppence.deals.models import Deal
from tuppence.deals.schemas import DealImportView, DealInput, RejectedLineView

MAX_REPORTED_REJECTION_COUNT = 50


def import_deals(session: Session, content: bytes) -> DealImportView:
    try:
        fields_by_key, rejections = parse_rows(read_deal_rows(content))
    except TableError as error:
        return DealImportView(failure_reason=str(error))

    begin_deal_changes(session)
    stored_deals = session.scalars(select(Deal).where(Deal.identity_key.in_(fields_by_key)))
    deals_by_key = {deal.identity_key: deal for deal in stored_deals}
    for key, fields in fields_by_key.items():
        deal = deals_by_key.get(key) or Deal()
        apply_fields(deal, fields)
        session.add(deal)

    updated_count = sum(map(session.is_modified, deals_by_key.values()))
    return DealImportView(
        created_count=len(fields_by_key) - len(deals_by_key),
        updated_count=updated_count,
        unchanged_count=len(deals_by_key) - updated_count,
        rejected_count=len(rejections),
        first_rejections=rejections[:MAX_REPORTED_REJECTION_COUNT],
    )


def parse_rows(rows: list[SpreadsheetRow]) -> tuple[dict[str, DealInput], list[RejectedLineView]]:
    """Return the valid deals by identity key, and the reason for each other row."""
    fields_by_key: dict[str, DealInput] = {}
    line_numbers_by_key: dict[str, int] = {}
    rejections = []
    for row in rows:
        try:
            fields = parse_deal(row.cells)
            key = build_identity_key(fields)
            if key in fields_by_key:
                raise ValueError(f"repeats the plan and term of line {line_numbers_by_key[key]}")
        except ValueError as error:
            rejections.append(RejectedLineView(line_number=row.line_number, reason=str(error)))
        else:
            fields_by_key[key] = fields
            line_numbers_by_key[key] = row.line_number
    return fields_by_key, rejections
