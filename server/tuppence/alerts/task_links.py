"""Finds the task that deals with an alert."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, func, or_, select
from sqlalchemy.orm import Session

from tuppence.alerts.models import SERIES_KINDS, Alert
from tuppence.core.bulk_sql import match_ids
from tuppence.tasks.enums import TaskStatus, TaskType
from tuppence.tasks.models import Task, TaskOutcome

# How far a cost that the user typed can be from the charge on their statement.
COST_TOLERANCE_PERCENT = 10

_IS_TASK_FOR_SERIES = and_(
    Alert.kind.in_(SERIES_KINDS),
    Task.alert_id.is_(None),
    Task.type != TaskType.DISPUTE,
    Task.provider_id == Alert.provider_id,
    100 * func.abs(Alert.amount_pence - Task.monthly_cost_pence)
    <= COST_TOLERANCE_PERCENT * Alert.amount_pence,
)
# An operator agreed with the user that the confirmed outcome did not happen.
_IS_OVERTURNED = Task.outcome.has(TaskOutcome.is_contested & TaskOutcome.is_fee_refunded)
# After a task that achieved nothing, or that ended before a new rise, another can start.
IS_TASK_FOR_ALERT = and_(
    Task.user_id == Alert.user_id,
    or_(Task.alert_id == Alert.id, _IS_TASK_FOR_SERIES),
    Task.status.not_in((TaskStatus.CANCELLED, TaskStatus.FAILED)),
    ~_IS_OVERTURNED,
    or_(Task.closed_at.is_(None), Task.closed_at >= Alert.raised_at),
)


def load_tasks_by_alert_id(session: Session, alerts: Sequence[Alert]) -> dict[UUID, Task]:
    """An alert with several tasks gets the latest."""
    statement = (
        select(Alert.id, Task)
        .join(Task, IS_TASK_FOR_ALERT)
        .where(match_ids(Alert.id, (alert.id for alert in alerts)))
        .order_by(Task.created_at)
    )
    return dict(session.execute(statement).all())
