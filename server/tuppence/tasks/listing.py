"""Lists and counts a user's tasks."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, selectinload

from tuppence.core.pagination import PageRequest, RecordPage, fetch_page
from tuppence.tasks.enums import TaskStatus, TaskType
from tuppence.tasks.models import Task

ATTENTION_STATUSES = (TaskStatus.AWAITING_APPROVAL, TaskStatus.NEEDS_DECISION)


def list_tasks(
    session: Session,
    user_id: UUID,
    page: PageRequest,
    *,
    task_type: TaskType | None = None,
    status: TaskStatus | None = None,
    order_id: UUID | None = None,
) -> RecordPage[Task]:
    filters = {"user_id": user_id, "type": task_type, "status": status, "order_id": order_id}
    statement = (
        select(Task)
        .filter_by(**{name: value for name, value in filters.items() if value is not None})
        .options(selectinload(Task.events), selectinload(Task.attachments))
    )
    return fetch_page(session, statement, page, time_column=Task.updated_at, id_column=Task.id)


def count_tasks_needing_attention(session: Session, user_id: UUID) -> dict[TaskType, int]:
    statement = (
        select(Task.type, func.count())
        .where(Task.user_id == user_id, Task.status.in_(ATTENTION_STATUSES))
        .group_by(Task.type)
    )
    return dict.fromkeys(TaskType, 0) | dict(session.execute(statement).all())
