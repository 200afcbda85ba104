"""Reads a bill's fields. A field that cannot be found is None, never a guess."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from enum import StrEnum

from tuppence.bills.fields.account import find_account_number
from tuppence.bills.fields.contract import find_contract_end_date
from tuppence.bills.fields.cost import find_monthly_cost
from tuppence.bills.fields.plan import find_plan_name
from tuppence.bills.fields.provider import find_provider_name
from tuppence.bills.reading.documents import read_cells
from tuppence.bills.reading.layout import Cell, build_cells
from tuppence.bills.reading.segments import split_text
from tuppence.core.errors import InvalidInputError


class BillField(StrEnum):
    PROVIDER = "provider"
    MONTHLY_COST = "monthly_cost"
    ACCOUNT_NUMBER = "account_number"
    CONTRACT_END = "contract_end"
    PLAN = "plan"


@dataclass(frozen=True)
class ParsedBill:
    provider_name: str | None
    monthly_cost_pence: int | None
    account_number: str | None
    contract_end_date: date | None
    plan_name: str | None = None
    doubtful_fields: tuple[BillField, ...] = ()


def parse_bill(file_bytes: bytes, *other_files: bytes) -> ParsedBill:
    """Read a PDF, JPEG or PNG, with any further pages in `other_files`.

    Raise ApiError, whose code names the cause, for a file that cannot be read.
    """
    cells = read_cells([file_bytes, *other_files])
    if not cells:
        raise InvalidInputError("bill_unreadable", "no page contains legible text")
    return _find_fields(cells)


def parse_bill_text(text: str) -> ParsedBill:
    return _find_fields(build_cells(split_text(text)))


def _find_fields(cells: Sequence[Cell]) -> ParsedBill:
    provider = find_provider_name(cells)
    cost = find_monthly_cost(cells)
    account = find_account_number(cells)
    contract_end = find_contract_end_date(cells)
    plan = find_plan_name(cells)
    findings = zip(BillField, (provider, cost, account, contract_end, plan), strict=True)
    return ParsedBill(
        provider_name=provider.value if provider else None,
        monthly_cost_pence=cost.value if cost else None,
        account_number=account.value if account else None,
        contract_end_date=contract_end.value if contract_end else None,
        plan_name=plan.value if plan else None,
        doubtful_fields=tuple(field for field, found in findings if found and found.is_doubtful),
    )
