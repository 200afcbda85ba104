from datetime import date
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from tuppence.core.pagination import Page
from tuppence.core.schemas import ApiModel, ShortText
from tuppence.deals.plans import COMPARABLE_SECTORS, UNLIMITED_DATA_GB
from tuppence.providers.models import Sector
from tuppence.providers.schemas import AdviceView, ProviderView

MAX_TERM_MONTHS = 60
MAX_PRICE_PENCE = 100_000

SpeedMbps = Annotated[int, Field(ge=1, le=10_000)]
DataGb = Annotated[int, Field(ge=1, le=UNLIMITED_DATA_GB)]
TermMonths = Annotated[int, Field(ge=1, le=MAX_TERM_MONTHS)]
DealPence = Annotated[int, Field(ge=0, le=MAX_PRICE_PENCE)]
HttpsUrl = Annotated[str, Field(max_length=2000, pattern=r"^https://[^\s/]+\S*$")]


class DealInput(ApiModel):
    provider_name: ShortText
    plan_name: ShortText
    sector: Sector
    monthly_pence: Annotated[int, Field(ge=1, le=MAX_PRICE_PENCE)]
    term_months: TermMonths
    setup_pence: DealPence
    annual_rise_pence: DealPence
    speed_mbps: SpeedMbps | None = None
    data_gb: DataGb | None = None
    url: HttpsUrl | None = None
    expiry_date: date

    @model_validator(mode="after")
    def check_sector_fields(self) -> Self:
        if self.sector not in COMPARABLE_SECTORS:
            raise ValueError(f"sector must be one of {', '.join(COMPARABLE_SECTORS)}")
        if (self.speed_mbps is None) == (self.sector is Sector.BROADBAND):
            raise ValueError("speed_mbps is required for broadband, and only for broadband")
        if (self.data_gb is None) == (self.sector is Sector.MOBILE):
            raise ValueError("data_gb is required for mobile, and only for mobile")
        return self


class DealView(DealInput):
    id: UUID
    is_expired: bool
    total_pence: int
    average_monthly_pence: int


class DealPage(Page[DealView]):
    pass


class RejectedLineView(ApiModel):
    line_number: int
    reason: str


class DealImportView(ApiModel):
    # Set if the file as a whole was refused, in which case nothing changed.
    failure_reason: str | None = None
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    rejected_count: int = 0
    first_rejections: list[RejectedLineView] = Field(default_factory=list)


class ComparisonStatus(StrEnum):
    BETTER_DEALS = "better_deals"
    NO_BETTER_DEAL = "no_better_deal"
    NEEDS_DETAILS = "needs_details"
    NOT_COMPARABLE = "not_comparable"


class BetterDealView(ApiModel):
    deal: DealView
    yearly_saving_pence: int


class DealComparisonView(ApiModel):
    status: ComparisonStatus
    # What the deals had to match, as given or as read from the plan's name.
    speed_mbps: int | None
    data_gb: int | None
    results: list[BetterDealView]
    advice: list[AdviceView]


class ContractReminderInput(ApiModel):
    provider_id: UUID
    contract_end_date: date


class ContractReminderView(ApiModel):
    id: UUID
    provider: ProviderView
    contract_end_date: date
    reminder_date: date
    is_sent: bool


class ContractRemindersView(ApiModel):
    notice_days: int
    reminders: list[ContractReminderView]
