from datetime import date
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from tuppence.bills.models import BillStatus
from tuppence.bills.parser import BillField
from tuppence.core.schemas import ApiModel
from tuppence.providers.schemas import ProviderView
from tuppence.uploads.schemas import UploadView

MAX_UPLOAD_COUNT = 10

PastedText = Annotated[str, Field(min_length=1, max_length=20_000, pattern=r"^[^\x00]*$")]


class BillInput(ApiModel):
    upload_ids: list[UUID] = Field(default_factory=list, max_length=MAX_UPLOAD_COUNT)
    text: PastedText | None = None

    @model_validator(mode="after")
    def check_source(self) -> Self:
        if bool(self.upload_ids) == bool(self.text):
            raise ValueError("exactly one of upload_ids and text is required")
        return self


class BillView(ApiModel):
    id: UUID
    status: BillStatus
    failure_code: str | None
    uploads: list[UploadView] = Field(default_factory=list)
    # None where the directory has no match for `provider_name`.
    provider: ProviderView | None
    provider_name: str | None
    monthly_cost_pence: int | None
    account_number: str | None
    contract_end_date: date | None
    plan_name: str | None
    doubtful_fields: list[BillField]
