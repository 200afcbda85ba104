from typing import Annotated

from fastapi import APIRouter, Depends, Query

from tuppence.console import operators, task_lists
from tuppence.console.dependencies import ApprovedTask
from tuppence.console.schemas import (
    OperatorTaskView,
    OperatorView,
    TaskCountsView,
    TaskList,
    TaskSummaryPage,
)
from tuppence.console.views import build_operator_task_view
from tuppence.core.money import MAX_AMOUNT_PENCE
from tuppence.core.pagination import PageQuery
from tuppence.core.tags import Tag
from tuppence.dependencies import DatabaseSession
from tuppence.tasks.enums import OutcomeKind
from tuppence.tasks.outcomes.rules import preview_fee
from tuppence.tasks.schemas.inputs import OutcomeInput
from tuppence.tasks.schemas.outputs import FeePreview
from tuppence.users.dependencies import CurrentOperator

router = APIRouter(tags=[Tag.OPERATOR_TASKS])


@router.get("/operators")
def list_operators(session: DatabaseSession) -> list[OperatorView]:
    return [OperatorView.model_validate(user) for user in operators.list_operators(session)]


@router.get("/task-counts")
def get_task_counts(session: DatabaseSession) -> TaskCountsView:
    return TaskCountsView(
        queue=task_lists.count_tasks(session, TaskList.QUEUE),
        waiting=task_lists.count_tasks(session, TaskList.WAITING),
    )


@router.get("/tasks")
def list_operator_tasks(
    filters: Annotated[task_lists.TaskFilters, Depends()],
    page: PageQuery,
    session: DatabaseSession,
    operator: CurrentOperator,
) -> TaskSummaryPage:
    tasks = task_lists.list_tasks(session, operator.id, filters, page)
    return TaskSummaryPage.model_validate(tasks)


@router.get("/tasks/{task_id}")
def get_operator_task(task: ApprovedTask, session: DatabaseSession) -> OperatorTaskView:
    return build_operator_task_view(session, task)


@router.get("/tasks/{task_id}/fee-preview")
def get_fee_preview(
    task: ApprovedTask,
    kind: OutcomeKind,
    amount_pence: Annotated[int, Query(alias="amountPence", ge=0, le=MAX_AMOUNT_PENCE)] = 0,
) -> FeePreview:
    return preview_fee(task, OutcomeInput(kind=kind, amount_pence=amount_pence))
