"""Builds response bodies from records."""

from datetime import date

from sqlalchemy.orm import Session

from tuppence.core.clock import get_today
from tuppence.core.dates import MONTHS_PER_YEAR
from tuppence.deals.models import Deal
from tuppence.deals.plans import COMPARABLE_SECTORS, CurrentPlan
from tuppence.deals.schemas import (
    BetterDealView,
    ComparisonStatus,
    DealComparisonView,
    DealInput,
    DealView,
)
from tuppence.deals.service import RankedDeal, find_better_deals, is_missing_details, price_deal
from tuppence.providers.advice import list_sector_advice
from tuppence.providers.schemas import AdviceView


def build_deal_view(deal: Deal) -> DealView:
    today = get_today()
    priced = price_deal(deal, today)
    return DealView(
        **dict(DealInput.model_validate(deal)),
        id=deal.id,
        is_expired=deal.expiry_date < today,
        total_pence=priced.total_pence,
        average_monthly_pence=priced.average_monthly_pence,
    )


def build_comparison_view(
    session: Session, plan: CurrentPlan, contract_end_date: date | None
) -> DealComparisonView:
    better_deals = find_better_deals(session, plan)
    advice = list_sector_advice(plan.sector, "bill", contract_end_date, get_today())
    return DealComparisonView(
        status=_get_status(plan, better_deals),
        speed_mbps=plan.resolve_speed_mbps(),
        data_gb=plan.resolve_data_gb(),
        results=[_build_result_view(plan, item) for item in better_deals],
        advice=[AdviceView.model_validate(item) for item in advice],
    )


def _get_status(plan: CurrentPlan, better_deals: list[RankedDeal]) -> ComparisonStatus:
    if plan.sector not in COMPARABLE_SECTORS:
        return ComparisonStatus.NOT_COMPARABLE
    if is_missing_details(plan):
        return ComparisonStatus.NEEDS_DETAILS
    return ComparisonStatus.BETTER_DEALS if better_deals else ComparisonStatus.NO_BETTER_DEAL


def _build_result_view(plan: CurrentPlan, item: RankedDeal) -> BetterDealView:
    monthly_saving_pence = plan.monthly_cost_pence - item.average_monthly_pence
    return BetterDealView(
        deal=build_deal_view(item.deal), yearly_saving_pence=monthly_saving_pence * MONTHS_PER_YEAR
    )
