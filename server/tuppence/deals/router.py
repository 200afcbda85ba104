from datetime import date
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tuppence.core.schemas import Pence
from tuppence.core.tags import Tag
from tuppence.deals import operator_router, reminders
from tuppence.deals.models import REMINDER_NOTICE
from tuppence.deals.plans import CurrentPlan
from tuppence.deals.schemas import (
    ContractReminderInput,
    ContractRemindersView,
    ContractReminderView,
    DataGb,
    DealComparisonView,
    SpeedMbps,
)
from tuppence.deals.views import build_comparison_view
from tuppence.dependencies import DatabaseSession
from tuppence.providers.models import Sector
from tuppence.users.dependencies import CurrentUser

router = APIRouter()
router.include_router(operator_router.router)


@router.get("/deals", tags=[Tag.DEALS])
def compare_deals(
    session: DatabaseSession,
    _user: CurrentUser,
    sector: Sector,
    monthly_cost_pence: Annotated[Pence, Query(alias="monthlyCostPence")],
    plan_name: Annotated[str | None, Query(alias="planName", max_length=200)] = None,
    speed_mbps: Annotated[SpeedMbps | None, Query(alias="speedMbps")] = None,
    data_gb: Annotated[DataGb | None, Query(alias="dataGb")] = None,
    contract_end_date: Annotated[date | None, Query(alias="contractEndDate")] = None,
) -> DealComparisonView:
    plan = CurrentPlan(sector, monthly_cost_pence, plan_name, speed_mbps, data_gb)
    return build_comparison_view(session, plan, contract_end_date)


@router.get("/contract-reminders", tags=[Tag.REMINDERS])
def list_contract_reminders(session: DatabaseSession, user: CurrentUser) -> ContractRemindersView:
    records = reminders.list_reminders(session, user.id)
    return ContractRemindersView(
        notice_days=REMINDER_NOTICE.days,
        reminders=[ContractReminderView.model_validate(record) for record in records],
    )


@router.post("/contract-reminders", tags=[Tag.REMINDERS], status_code=HTTPStatus.CREATED)
def create_contract_reminder(
    body: ContractReminderInput, session: DatabaseSession, user: CurrentUser
) -> ContractReminderView:
    reminder = reminders.get_or_create_reminder(session, user.id, body)
    return ContractReminderView.model_validate(reminder)


@router.delete(
    "/contract-reminders/{reminder_id}", tags=[Tag.REMINDERS], status_code=HTTPStatus.NO_CONTENT
)
def delete_contract_reminder(
    reminder_id: UUID, session: DatabaseSession, user: CurrentUser
) -> None:
    reminders.delete_reminder(session, user.id, reminder_id)
