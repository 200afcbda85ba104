"""Compares a task's bill, or an offer, with the current price and with deals elsewhere."""

from datetime import date

from sqlalchemy.orm import Session

from tuppence.core.clock import get_today
from tuppence.core.dates import MONTHS_PER_YEAR
from tuppence.deals.plans import CurrentPlan
from tuppence.deals.pricing import (
    PriceTerms,
    calculate_average_monthly_pence,
    calculate_total_pence,
)
from tuppence.deals.service import RankedDeal, find_better_deals
from tuppence.tasks.models import Task, TaskOffer, TaskOutcome


def find_task_deals(session: Session, task: Task, monthly_cost_pence: int) -> list[RankedDeal]:
    """Return the like-for-like deals that average less than `monthly_cost_pence`."""
    sector = task.require_provider().sector
    plan = CurrentPlan(sector, monthly_cost_pence, task.plan_name, task.speed_mbps, task.data_gb)
    return find_better_deals(session, plan)


def build_price_terms(price: TaskOffer | TaskOutcome, month_count: int | None = None) -> PriceTerms:
    """`month_count` defaults to the price's term, or to a year if it has none."""
    if month_count is None:
        month_count = price.term_months or MONTHS_PER_YEAR
    return PriceTerms(price.amount_pence, month_count, price.setup_pence, price.annual_rise_pence)


def calculate_price_saving(
    task: Task, price: TaskOffer | TaskOutcome, start_date: date, month_count: int
) -> int:
    """Return what `price` saves in its first `month_count` months, up to the end of its term."""
    month_count = min(month_count, price.term_months or month_count)
    new_total_pence = calculate_total_pence(build_price_terms(price, month_count), start_date)
    return (task.monthly_cost_pence or 0) * month_count - new_total_pence


def calculate_switching_saving(session: Session, task: Task, offer: TaskOffer) -> int | None:
    """Return how much less the best deal elsewhere costs over the offer's term, if one does."""
    terms = build_price_terms(offer)
    average_pence = calculate_average_monthly_pence(terms, get_today())
    for ranked_deal in find_task_deals(session, task, average_pence):
        if ranked_deal.deal.provider_name != task.provider_name:
            return (average_pence - ranked_deal.average_monthly_pence) * terms.term_months
    return None
