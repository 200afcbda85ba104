"""Loads the task that a route names. A task is private to its user until they approve it."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends

from tuppence.core.errors import NotFoundError
from tuppence.dependencies import DatabaseSession
from tuppence.tasks.models import Task
from tuppence.tasks.status import lock_task


def get_approved_task(task_id: UUID, session: DatabaseSession) -> Task:
    return _require_approval(session.get(Task, task_id), task_id)


def lock_approved_task(task_id: UUID, session: DatabaseSession) -> Task:
    return _require_approval(lock_task(session, task_id), task_id)


def _require_approval(task: Task | None, task_id: UUID) -> Task:
    if task is None or task.approved_at is None:
        raise NotFoundError(Task.__name__, task_id)
    return task


ApprovedTask = Annotated[Task, Depends(get_approved_task)]
LockedTask = Annotated[Task, Depends(lock_approved_task)]
