import datetime
from uuid import UUID

from fastapi import UploadFile
from pydantic import AliasPath, Field

from tuppence.core.pagination import Page
from tuppence.core.schemas import ApiModel, ErrorBody, ShortText


class StatementFileInput(ApiModel):
    file: UploadFile
    # Overrides the sign that the parser infers.
    is_spending_positive: bool | None = None


class StatementImportInput(StatementFileInput):
    account_name: ShortText


class StatementErrorBody(ErrorBody):
    line_number: int | None


class StatementRowView(ApiModel):
    date: datetime.date
    merchant: str
    # Money out is positive.
    amount_pence: int


class StatementPreview(ApiModel):
    transaction_count: int
    start_date: datetime.date
    end_date: datetime.date
    money_out_pence: int
    money_in_pence: int
    # These rows are left out.
    pending_row_count: int
    foreign_row_count: int
    # None if the file states each row's direction, so there is nothing to swap.
    is_spending_positive: bool | None
    latest_rows: list[StatementRowView]
    account_names: list[str]


class StatementImportResult(ApiModel):
    added_count: int
    new_alert_count: int


class StatementImportView(ApiModel):
    id: UUID
    account_name: str = Field(validation_alias=AliasPath("account", "name"))
    file_name: str
    start_date: datetime.date
    end_date: datetime.date
    transaction_count: int


class StatementImportPage(Page[StatementImportView]):
    pass
