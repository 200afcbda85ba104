"""A task as an operator sees it."""

from sqlalchemy.orm import Session

from tuppence.console.schemas import (
    CustomerView,
    EscalationRouteView,
    OperatorEventView,
    OperatorTaskFields,
    OperatorTaskView,
)
from tuppence.fees.charges import get_fee_charge
from tuppence.fees.models import FeeSourceType
from tuppence.orders.views import build_order_view
from tuppence.providers.escalation import get_escalation_route
from tuppence.tasks.decisions.offers import OFFER_KINDS_BY_TYPE
from tuppence.tasks.models import Task
from tuppence.tasks.operations import can_escalate
from tuppence.tasks.outcomes.rules import OUTCOME_KINDS_BY_TYPE, get_authorised_outcome
from tuppence.tasks.views.tasks import build_event_view, build_outcome_view, list_timeline
from tuppence.users.addresses import get_default_address
from tuppence.users.models import User
from tuppence.users.schemas import AddressView


def build_operator_task_view(session: Session, task: Task) -> OperatorTaskView:
    charge = get_fee_charge(session, FeeSourceType.TASK, task.id)
    route = get_escalation_route(task.require_provider()) if can_escalate(task) else None
    return OperatorTaskView(
        **dict(OperatorTaskFields.model_validate(task)),
        customer=_build_customer_view(session, task.user),
        order=build_order_view(task.order) if task.order else None,
        events=[build_event_view(event, OperatorEventView) for event in list_timeline(task)],
        outcome=build_outcome_view(task, task.outcome) if task.outcome else None,
        fee_status=charge.status if charge else None,
        authorised_outcome=get_authorised_outcome(task),
        outcome_kinds=list(OUTCOME_KINDS_BY_TYPE[task.type]),
        offer_kinds=list(OFFER_KINDS_BY_TYPE[task.type]),
        escalation_route=EscalationRouteView.model_validate(route) if route else None,
    )


def _build_customer_view(session: Session, user: User) -> CustomerView:
    address = get_default_address(session, user.id)
    return CustomerView(
        name=user.name,
        email=user.email,
        phone=user.phone,
        address=AddressView.model_validate(address) if address else None,
    )
