"""What a task needs before it can be approved."""

from sqlalchemy.orm import Session

from tuppence.core.clock import get_today
from tuppence.core.errors import InvalidInputError
from tuppence.providers.eligibility import check_eligibility
from tuppence.providers.models import Sector
from tuppence.tasks.enums import GOODS_REASONS, DisputeReason, Remedy, TaskType
from tuppence.tasks.models import Task
from tuppence.tasks.order_disputes import validate_order_claim
from tuppence.users.addresses import get_default_address

ORDER_REASONS = (*GOODS_REASONS, DisputeReason.WRONG_CHARGE, DisputeReason.DUPLICATE_CHARGE)


def validate_task(session: Session, task: Task, *, is_fca_authorised: bool) -> None:
    if missing_names := [name for name in _list_required_fields(task) if not getattr(task, name)]:
        raise InvalidInputError("task_incomplete", f"missing fields: {', '.join(missing_names)}")

    address = get_default_address(session, task.user_id)
    check_eligibility(
        address.postcode if address else None,
        task.require_provider(),
        is_claim=task.type is TaskType.DISPUTE,
        is_fca_authorised=is_fca_authorised,
    )
    if task.type is TaskType.DISPUTE:
        _validate_reason(task)
        _validate_dates(task)
    if task.order is not None:
        validate_order_claim(session, task.order, task)


def _list_required_fields(task: Task) -> list[str]:
    names = ["provider"] if task.order else ["provider", "account_number"]
    if task.type is not TaskType.DISPUTE:
        return [*names, "monthly_cost_pence"]
    if task.remedy is Remedy.REFUND:
        names.append("claimed_pence")
    return [*names, "dispute_reason"]


def _validate_reason(task: Task) -> None:
    reason, sector = task.dispute_reason, task.require_provider().sector
    if task.order is not None and reason not in ORDER_REASONS:
        conflict = "an order"
    elif task.remedy is Remedy.REPLACEMENT and reason not in GOODS_REASONS:
        conflict = f"remedy {task.remedy}"
    elif reason is DisputeReason.ENERGY_BACK_BILLING and sector is not Sector.ENERGY:
        conflict = f"sector {sector}"
    else:
        return
    detail = f"dispute_reason {reason} does not apply to {conflict}"
    raise InvalidInputError("invalid_dispute_reason", detail)


def _validate_dates(task: Task) -> None:
    placed_date = task.order.placed_date if task.order else None
    candidates = (placed_date, task.cancellation_date, task.incident_date, get_today())
    dates = [candidate for candidate in candidates if candidate is not None]
    if dates != sorted(dates):
        detail = "the order date, cancellation_date, incident_date and today must be in that order"
        raise InvalidInputError("invalid_dispute_date", detail)
