"""What a user's tasks have saved to date. Nothing is projected: only whole past months count."""

from datetime import date
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import func, select
from sqlalchemy.orm import Session, load_only, selectinload

from tuppence.core.clock import get_today
from tuppence.core.dates import MONTHS_PER_YEAR
from tuppence.providers.schemas import ProviderView
from tuppence.tasks.comparisons import calculate_price_saving
from tuppence.tasks.enums import OutcomeKind, TaskStatus, TaskType
from tuppence.tasks.models import Task, TaskOutcome
from tuppence.tasks.schemas.outputs import SavingsView, TaskSavingView

RECURRING_KINDS = (OutcomeKind.LOWER_PRICE, OutcomeKind.CANCELLATION)
ATTENTION_STATUSES = (TaskStatus.AWAITING_APPROVAL, TaskStatus.NEEDS_DECISION)


def build_savings_view(session: Session, user_id: UUID) -> SavingsView:
    tasks = session.scalars(
        select(Task)
        .where(Task.user_id == user_id, Task.outcome_pence > 0)
        .options(load_only(Task.provider_id, Task.monthly_cost_pence, Task.fee_pence))
        .options(selectinload(Task.provider))
        .order_by(Task.closed_at.desc())
    ).all()
    providers = {task.provider for task in tasks}
    provider_views = {provider: ProviderView.model_validate(provider) for provider in providers}
    today = get_today()
    items = [
        _build_saving_view(task, task.outcome, provider_views[task.provider], today)
        for task in tasks
        if task.outcome is not None and not task.outcome.is_contested
    ]
    return SavingsView(
        total_pence=max(sum(item.net_pence for item in items), 0),
        saved_pence=sum(item.saved_pence for item in items),
        fees_pence=sum(item.fee_pence for item in items),
        monthly_pence=sum(item.monthly_pence for item in items),
        items=items,
        attention_counts=_count_tasks_needing_attention(session, user_id),
    )


def calculate_recurring_saving(task: Task, outcome: TaskOutcome, month_count: int) -> int:
    """Return the saving after `month_count` months. A cancellation is a price of zero."""
    saving_pence = calculate_price_saving(task, outcome, _get_start_date(outcome), month_count)
    return saving_pence - outcome.exit_fee_pence


def _build_saving_view(
    task: Task, outcome: TaskOutcome, provider: ProviderView, today: date
) -> TaskSavingView:
    month_count, monthly_pence, saved_pence = 0, 0, outcome.amount_pence
    if outcome.kind in RECURRING_KINDS:
        month_count = _count_saving_months(outcome, today)
        saved_pence = calculate_recurring_saving(task, outcome, month_count)
        monthly_pence = calculate_recurring_saving(task, outcome, month_count + 1) - saved_pence
    fee_pence = 0 if outcome.is_fee_refunded else task.fee_pence or 0
    return TaskSavingView(
        task_id=task.id,
        provider=provider,
        kind=outcome.kind,
        start_date=_get_start_date(outcome),
        month_count=month_count,
        monthly_pence=monthly_pence,
        saved_pence=saved_pence,
        fee_pence=fee_pence,
        net_pence=saved_pence - fee_pence,
    )


def _get_start_date(outcome: TaskOutcome) -> date:
    return max(outcome.confirmed_date, outcome.end_date or outcome.confirmed_date)


def _count_saving_months(outcome: TaskOutcome, today: date) -> int:
    elapsed = relativedelta(today, _get_start_date(outcome))
    month_count = max(elapsed.years * MONTHS_PER_YEAR + elapsed.months, 0)
    return min(month_count, outcome.term_months or month_count)


def _count_tasks_needing_attention(session: Session, user_id: UUID) -> dict[TaskType, int]:
    statement = (
        select(Task.type, func.count())
        .where(Task.user_id == user_id, Task.status.in_(ATTENTION_STATUSES))
        .group_by(Task.type)
    )
    return dict.fromkeys(TaskType, 0) | dict(session.execute(statement).all())
