"""What a user's tasks have saved to date. Nothing is projected: only whole past months count."""

from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import ColumnElement, DateTime, and_, cast, func, select
from sqlalchemy.orm import Bundle, InstrumentedAttribute, Session, contains_eager, load_only

from tuppence.core.dates import MONTHS_PER_YEAR
from tuppence.core.pagination import PageRequest, RecordPage, fetch_page
from tuppence.tasks.comparisons import calculate_price_saving
from tuppence.tasks.enums import OutcomeKind
from tuppence.tasks.models import Task, TaskOutcome

RECURRING_KINDS = (OutcomeKind.LOWER_PRICE, OutcomeKind.CANCELLATION)


@dataclass(frozen=True)
class Saving:
    start_date: date
    month_count: int
    monthly_pence: int
    saved_pence: int
    fee_pence: int

    @property
    def net_pence(self) -> int:
        return self.saved_pence - self.fee_pence


def calculate_saving(task: Task, outcome: TaskOutcome, today: date) -> Saving:
    month_count, monthly_pence, saved_pence = 0, 0, outcome.amount_pence
    if outcome.kind in RECURRING_KINDS:
        month_count = _count_saving_months(outcome, today)
        saved_pence = calculate_recurring_saving(task, outcome, month_count)
        monthly_pence = calculate_recurring_saving(task, outcome, month_count + 1) - saved_pence
    fee_pence = 0 if outcome.is_fee_refunded else task.fee_pence or 0
    return Saving(_get_start_date(outcome), month_count, monthly_pence, saved_pence, fee_pence)


def calculate_recurring_saving(task: Task, outcome: TaskOutcome, month_count: int) -> int:
    """Return the saving after `month_count` months. A cancellation is a price of zero."""
    saving_pence = calculate_price_saving(task, outcome, _get_start_date(outcome), month_count)
    return saving_pence - outcome.exit_fee_pence


def list_saving_tasks(session: Session, user_id: UUID, page: PageRequest) -> RecordPage[Task]:
    statement = (
        select(Task)
        .join(Task.outcome)
        .where(_build_saving_condition(user_id))
        .options(load_only(Task.monthly_cost_pence, Task.fee_pence, Task.closed_at))
        .options(contains_eager(Task.outcome))
    )
    # A succeeded task always has `closed_at`.
    time_column: InstrumentedAttribute[Any] = Task.closed_at
    return fetch_page(session, statement, page, time_column=time_column, id_column=Task.id)


def list_grouped_savings(session: Session, user_id: UUID, today: date) -> list[Saving]:
    """Return savings that add up to the user's total, without loading each task.

    `calculate_saving` is linear in every amount. So SQL sums the tasks that share their months
    and terms, and each group is calculated as one task.
    """
    terms = (TaskOutcome.kind, TaskOutcome.term_months, TaskOutcome.is_fee_refunded)
    dates = (TaskOutcome.confirmed_date, TaskOutcome.end_date)
    outcome_amounts = (
        TaskOutcome.amount_pence,
        TaskOutcome.setup_pence,
        TaskOutcome.annual_rise_pence,
        TaskOutcome.exit_fee_pence,
    )
    outcome_columns = (
        *terms,
        *(func.min(column).label(column.key) for column in dates),
        *(func.sum(column).label(column.key) for column in outcome_amounts),
    )
    statement = (
        select(
            func.sum(Task.monthly_cost_pence),
            func.sum(Task.fee_pence),
            Bundle[Any]("outcome", *outcome_columns),
        )
        .join(Task.outcome)
        .where(_build_saving_condition(user_id))
        .group_by(*terms)
        # Two dates in one month are equally many whole months ago unless `today.day` parts them.
        .group_by(*(func.date_trunc("month", cast(column, DateTime)) for column in dates))
        .group_by(*(func.date_part("day", column) <= today.day for column in dates))
    )
    return [
        calculate_saving(
            Task(monthly_cost_pence=monthly_cost_pence, fee_pence=fee_pence),
            TaskOutcome(**outcome._asdict()),
            today,
        )
        for monthly_cost_pence, fee_pence, outcome in session.execute(statement)
    ]


def _build_saving_condition(user_id: UUID) -> ColumnElement[bool]:
    return and_(Task.user_id == user_id, Task.outcome_pence > 0, ~TaskOutcome.is_contested)


def _get_start_date(outcome: TaskOutcome) -> date:
    return max(outcome.confirmed_date, outcome.end_date or outcome.confirmed_date)


def _count_saving_months(outcome: TaskOutcome, today: date) -> int:
    elapsed = relativedelta(today, _get_start_date(outcome))
    month_count = max(elapsed.years * MONTHS_PER_YEAR + elapsed.months, 0)
    return min(month_count, outcome.term_months or month_count)
