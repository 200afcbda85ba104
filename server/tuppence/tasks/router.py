from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from fastapi.responses import JSONResponse

from tuppence.core.error_responses import create_error_response
from tuppence.core.pagination import PageQuery
from tuppence.core.rate_limits import RateLimit, enforce_rate_limit
from tuppence.core.records import get_owned_record
from tuppence.core.tags import Tag
from tuppence.dependencies import AppRuntime, DatabaseSession
from tuppence.providers.service import get_visible_provider
from tuppence.tasks import approval, drafts, listing
from tuppence.tasks.decisions.responses import respond_to_request
from tuppence.tasks.enums import TaskStatus, TaskType
from tuppence.tasks.models import Task
from tuppence.tasks.outcomes import closing
from tuppence.tasks.outcomes.contests import contest_outcome
from tuppence.tasks.schemas.inputs import ContestInput, DecisionInput, TaskApprovalInput, TaskInput
from tuppence.tasks.schemas.outputs import (
    AccountNumberView,
    SavingsView,
    TaskPage,
    TaskSavingPage,
    TaskView,
)
from tuppence.tasks.status import lock_owned_task
from tuppence.tasks.views.savings import build_saving_page, build_savings_view
from tuppence.tasks.views.tasks import build_task_view
from tuppence.users.dependencies import CurrentUser

# Each approval sends mail to a company in our name.
APPROVAL_LIMIT = RateLimit("task_approvals_per_user", max_count=30, window=timedelta(hours=1))

router = APIRouter(tags=[Tag.TASKS])


def lock_requested_task(task_id: UUID, session: DatabaseSession, user: CurrentUser) -> Task:
    return lock_owned_task(session, user.id, task_id)


LockedTask = Annotated[Task, Depends(lock_requested_task)]


@router.get("/savings")
def get_savings(session: DatabaseSession, user: CurrentUser) -> SavingsView:
    return build_savings_view(session, user.id)


@router.get("/savings/items")
def list_savings(page: PageQuery, session: DatabaseSession, user: CurrentUser) -> TaskSavingPage:
    return build_saving_page(session, user.id, page)


@router.get("/providers/{provider_id}/account-number")
def get_account_number(
    provider_id: UUID, session: DatabaseSession, user: CurrentUser
) -> AccountNumberView:
    provider = get_visible_provider(session, user.id, provider_id)
    account_number = listing.find_account_number(session, user.id, provider.id)
    return AccountNumberView(account_number=account_number)


@router.get("/tasks")
def list_tasks(
    page: PageQuery,
    session: DatabaseSession,
    user: CurrentUser,
    task_type: Annotated[TaskType | None, Query(alias="type")] = None,
    status: TaskStatus | None = None,
    order_id: Annotated[UUID | None, Query(alias="orderId")] = None,
) -> TaskPage:
    tasks = listing.list_tasks(
        session, user.id, page, task_type=task_type, status=status, order_id=order_id
    )
    return TaskPage(
        items=[build_task_view(task) for task in tasks.items], next_cursor=tasks.next_cursor
    )


@router.get("/tasks/{task_id}")
def get_task(task_id: UUID, session: DatabaseSession, user: CurrentUser) -> TaskView:
    return build_task_view(get_owned_record(session, Task, task_id, user.id))


@router.put("/tasks/{task_id}", tags=[Tag.ORDERS, Tag.ALERTS])
def save_task(
    task_id: UUID, body: TaskInput, runtime: AppRuntime, session: DatabaseSession, user: CurrentUser
) -> TaskView:
    is_fca_authorised = runtime.settings.fca_authorised
    task = drafts.save_task(session, user.id, task_id, body, is_fca_authorised=is_fca_authorised)
    return build_task_view(task)


@router.delete("/tasks/{task_id}", status_code=HTTPStatus.NO_CONTENT, tags=[Tag.ORDERS, Tag.ALERTS])
def delete_task(task: LockedTask, session: DatabaseSession) -> None:
    drafts.delete_task(session, task)


@router.post("/tasks/{task_id}/approve", response_model=TaskView)
def approve_task(
    body: TaskApprovalInput, task: LockedTask, runtime: AppRuntime, session: DatabaseSession
) -> TaskView | JSONResponse:
    enforce_rate_limit(session, APPROVAL_LIMIT, str(task.user_id))
    conflict = approval.approve_task(
        session,
        task,
        body.terms_version,
        fee_payer=runtime.adapters.fee_payer,
        is_fca_authorised=runtime.settings.fca_authorised,
    )
    return create_error_response(conflict) if conflict else build_task_view(task)


@router.post("/tasks/{task_id}/decisions/{event_id}", response_model=TaskView)
def decide_task(
    event_id: UUID,
    body: DecisionInput,
    task: LockedTask,
    runtime: AppRuntime,
    session: DatabaseSession,
) -> TaskView | JSONResponse:
    conflict = respond_to_request(session, task, event_id, body, runtime.adapters.fee_payer)
    return create_error_response(conflict) if conflict else build_task_view(task)


@router.post("/tasks/{task_id}/cancel", tags=[Tag.ORDERS, Tag.ALERTS])
def cancel_task(task: LockedTask, session: DatabaseSession) -> TaskView:
    closing.cancel_task(session, task)
    return build_task_view(task)


@router.post("/tasks/{task_id}/contest")
def contest_task(body: ContestInput, task: LockedTask, session: DatabaseSession) -> TaskView:
    contest_outcome(session, task, body.description)
    return build_task_view(task)
