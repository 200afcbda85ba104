"""Which offers make sense for a task."""

from tuppence.core.clock import get_today
from tuppence.core.errors import InvalidInputError
from tuppence.tasks.enums import OfferKind, TaskType
from tuppence.tasks.models import Task, TaskOffer
from tuppence.tasks.schemas.inputs import TaskOfferInput

OFFER_KINDS_BY_TYPE = {
    TaskType.BILL: (OfferKind.LOWER_PRICE,),
    TaskType.CANCELLATION: (OfferKind.LOWER_PRICE, OfferKind.EXIT_FEE),
    TaskType.DISPUTE: (OfferKind.REFUND, OfferKind.VOUCHER, OfferKind.REPLACEMENT),
}


def build_offer(task: Task, fields: TaskOfferInput) -> TaskOffer:
    """Raise InvalidInputError for an offer that could not lead `task` to success."""
    _validate_offer(task, fields)
    is_price = fields.kind is OfferKind.LOWER_PRICE
    return TaskOffer(
        kind=fields.kind,
        amount_pence=0 if fields.kind is OfferKind.REPLACEMENT else fields.amount_pence,
        term_months=fields.term_months if is_price else None,
        setup_pence=fields.setup_pence if is_price else 0,
        annual_rise_pence=fields.annual_rise_pence if is_price else 0,
        expires_date=fields.expires_date,
    )


def require_lower_price(task: Task, monthly_pence: int) -> None:
    if monthly_pence >= (task.monthly_cost_pence or 0):
        detail = f"amount_pence must be below {task.monthly_cost_pence}, got {monthly_pence}"
        raise InvalidInputError("price_not_lower", detail)


def _validate_offer(task: Task, fields: TaskOfferInput) -> None:
    if fields.kind not in OFFER_KINDS_BY_TYPE[task.type]:
        detail = f"kind {fields.kind} does not apply to a {task.type} task"
        raise InvalidInputError("invalid_offer", detail)
    if fields.kind is not OfferKind.REPLACEMENT and fields.amount_pence == 0:
        raise InvalidInputError("invalid_offer", f"amount_pence must be > 0 for kind {fields.kind}")
    if fields.expires_date is not None and fields.expires_date < get_today():
        raise InvalidInputError("invalid_offer", f"expires_date {fields.expires_date} has passed")
    if fields.kind is OfferKind.LOWER_PRICE:
        require_lower_price(task, fields.amount_pence)
