"""The saved total and its breakdown."""

from uuid import UUID

from sqlalchemy.orm import Session

from tuppence.core.clock import get_today
from tuppence.core.pagination import PageRequest
from tuppence.providers.schemas import ProviderView
from tuppence.tasks.listing import count_tasks_needing_attention
from tuppence.tasks.models import Task, TaskOutcome
from tuppence.tasks.savings import calculate_saving, list_grouped_savings, list_saving_tasks
from tuppence.tasks.schemas.outputs import SavingsView, TaskSavingPage, TaskSavingView


def build_savings_view(session: Session, user_id: UUID) -> SavingsView:
    savings = list_grouped_savings(session, user_id, get_today())
    return SavingsView(
        total_pence=max(sum(saving.net_pence for saving in savings), 0),
        saved_pence=sum(saving.saved_pence for saving in savings),
        fees_pence=sum(saving.fee_pence for saving in savings),
        monthly_pence=sum(saving.monthly_pence for saving in savings),
        items=build_saving_page(session, user_id, PageRequest()).items,
        attention_counts=count_tasks_needing_attention(session, user_id),
    )


def build_saving_page(session: Session, user_id: UUID, page: PageRequest) -> TaskSavingPage:
    tasks = list_saving_tasks(session, user_id, page)
    items = [_build_saving_view(task, task.outcome) for task in tasks.items if task.outcome]
    return TaskSavingPage(items=items, next_cursor=tasks.next_cursor)


def _build_saving_view(task: Task, outcome: TaskOutcome) -> TaskSavingView:
    saving = calculate_saving(task, outcome, get_today())
    return TaskSavingView(
        task_id=task.id,
        provider=ProviderView.model_validate(task.provider),
        kind=outcome.kind,
        net_pence=saving.net_pence,
        **vars(saving),
    )
