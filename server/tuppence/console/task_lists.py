"""The three lists of tasks. Every approved task is in exactly one."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from fastapi import Query
from sqlalchemy import ColumnElement, Select, and_, func, or_, select
from sqlalchemy.orm import InstrumentedAttribute, Session, joinedload

from tuppence.console.schemas import AssigneeFilter, SortOrder, TaskList
from tuppence.core.clock import get_now
from tuppence.core.pagination import PageRequest, RecordPage, fetch_page
from tuppence.providers.models import Provider
from tuppence.tasks.enums import QueueReason, TaskStatus, TaskType
from tuppence.tasks.models import Task
from tuppence.users.models import User

MAX_LITERAL_ID_COUNT = 200
SORT_COLUMNS: dict[TaskList, InstrumentedAttribute[Any]] = {
    TaskList.QUEUE: Task.queued_at,
    TaskList.WAITING: Task.updated_at,
    TaskList.CLOSED: Task.closed_at,
}


@dataclass(frozen=True)
class TaskFilters:
    list: TaskList = TaskList.QUEUE
    search: Annotated[str, Query(max_length=100)] = ""
    type: TaskType | None = None
    status: TaskStatus | None = None
    reason: QueueReason | None = None
    assignee: AssigneeFilter | None = None
    order: SortOrder = SortOrder.NEWEST


def list_tasks(
    session: Session, operator_id: UUID, filters: TaskFilters, page: PageRequest
) -> RecordPage[Task]:
    values = {"type": filters.type, "status": filters.status, "queue_reason": filters.reason}
    statement = (
        select(Task)
        .filter_by(**{name: value for name, value in values.items() if value is not None})
        .where(_build_list_condition(filters.list, get_now()))
        .options(joinedload(Task.assignee))
    )
    if filters.assignee is not None:
        assignee_id = operator_id if filters.assignee is AssigneeFilter.ME else None
        statement = statement.where(Task.assignee_id == assignee_id)
    if search := filters.search.strip():
        statement = statement.where(_build_search_condition(session, search))
    return fetch_page(
        session,
        statement,
        page,
        time_column=SORT_COLUMNS[filters.list],
        id_column=Task.id,
        is_ascending=filters.order is SortOrder.OLDEST,
    )


def count_tasks(session: Session, task_list: TaskList) -> int:
    condition = _build_list_condition(task_list, get_now())
    return session.scalars(select(func.count()).select_from(Task).where(condition)).one()


def _build_list_condition(task_list: TaskList, now: datetime) -> ColumnElement[bool]:
    is_queued = Task.queued_at.is_not(None)
    match task_list:
        case TaskList.QUEUE:
            return and_(is_queued, func.coalesce(Task.snooze_ends_at, now) <= now)
        case TaskList.WAITING:
            # This must imply the condition of the index on `updated_at`.
            is_active = and_(Task.approved_at.is_not(None), Task.closed_at.is_(None))
            return or_(and_(is_active, ~is_queued), Task.snooze_ends_at > now)
        case TaskList.CLOSED:
            return and_(~is_queued, Task.closed_at.is_not(None), Task.approved_at.is_not(None))


def _build_search_condition(session: Session, search: str) -> ColumnElement[bool]:
    def contains_search(column: InstrumentedAttribute[Any]) -> ColumnElement[bool]:
        return column.icontains(search, autoescape=True)

    user_ids = select(User.id).where(contains_search(User.name) | contains_search(User.email))
    provider_ids = select(Provider.id).where(contains_search(Provider.name))
    return or_(
        contains_search(Task.reference),
        Task.provider_id.in_(_fetch_if_few(session, provider_ids)),
        Task.user_id.in_(_fetch_if_few(session, user_ids)),
    )


def _fetch_if_few(session: Session, statement: Select[UUID]) -> Sequence[UUID] | Select[UUID]:
    """Literal ids let PostgreSQL use indexes. With many, an ordered scan soon fills a page."""
    ids = session.scalars(statement.limit(MAX_LITERAL_ID_COUNT + 1)).all()
    return ids if len(ids) <= MAX_LITERAL_ID_COUNT else statement
