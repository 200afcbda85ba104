"""Finds the deals that beat a user's plan."""

from dataclasses import dataclass
from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuppence.core.clock import get_today
from tuppence.deals.models import Deal
from tuppence.deals.plans import CurrentPlan
from tuppence.deals.pricing import calculate_average_monthly_pence, calculate_total_pence
from tuppence.providers.models import Sector

MAX_RESULT_COUNT = 20


@dataclass(frozen=True)
class RankedDeal:
    deal: Deal
    total_pence: int
    average_monthly_pence: int


def find_better_deals(session: Session, plan: CurrentPlan) -> list[RankedDeal]:
    """Return the unexpired, like-for-like deals that average less than `plan`, cheapest first."""
    if is_missing_details(plan):
        return []

    today = get_today()
    statement = select(Deal).where(
        Deal.sector == plan.sector,
        Deal.monthly_pence < plan.monthly_cost_pence,
        Deal.expiry_date >= today,
    )
    if speed_mbps := plan.resolve_speed_mbps():
        statement = statement.where(Deal.speed_mbps >= speed_mbps)
    if data_gb := plan.resolve_data_gb():
        statement = statement.where(Deal.data_gb >= data_gb)

    # The sort is stable, so the shorter commitment wins a tie.
    deals = session.scalars(statement.order_by(Deal.term_months, Deal.identity_key))
    ranked = sorted(
        (price_deal(deal, today) for deal in deals), key=lambda item: item.average_monthly_pence
    )
    cheaper = [item for item in ranked if item.average_monthly_pence < plan.monthly_cost_pence]
    return cheaper[:MAX_RESULT_COUNT]


def is_missing_details(plan: CurrentPlan) -> bool:
    """Return True for broadband of unknown speed, or mobile of unknown data allowance."""
    is_measured = plan.sector in (Sector.BROADBAND, Sector.MOBILE)
    return is_measured and not (plan.resolve_speed_mbps() or plan.resolve_data_gb())


def price_deal(deal: Deal, start_date: date) -> RankedDeal:
    return RankedDeal(
        deal,
        total_pence=calculate_total_pence(deal.price_terms, start_date),
        average_monthly_pence=calculate_average_monthly_pence(deal.price_terms, start_date),
    )
