from contextlib import contextmanager
from uuid import uuid4

from tests.support.providers import create_provider
from tests.support.users import create_user
from tuppence.tasks import operations
from tuppence.tasks.approval import approve_task
from tuppence.tasks.drafts import save_task
from tuppence.tasks.outcomes.closing import complete_task
from tuppence.tasks.outcomes.rules import get_authorised_outcome
from tuppence.tasks.schemas.inputs import TaskInput, TaskOfferInput
from tuppence.tasks.status import lock_task
from tuppence.users.models import Role

DEFAULT_FIELDS = {
    "bill": {"cost_pence": 4200},
    "cancellation": {"cost_pence": 1200},
    "dispute": {"dispute_reason": "wrong_charge", "claimed_pence": 3000},
}


def create_operator(session):
    return create_user(session, name="Olivia Grant", role=Role.OPERATOR)


def create_task(session, user, task_type="dispute", *, provider=None, **fields):
    """Create a £30 dispute, £42 bill or £12 cancellation that awaits approval."""
    defaults = {"type": task_type, **DEFAULT_FIELDS[task_type]}
    if "order_id" not in fields:
        provider = provider or create_provider(session)
        defaults |= {"provider_id": provider.id, "account_number": "BL-2048"}
    task_input = TaskInput(**defaults | fields)
    task = save_task(session, user.id, uuid4(), task_input, is_fca_authorised=True)
    session.commit()
    return task


def create_approved_task(session, user, task_type="dispute", **fields):
    """Create a task in progress. `run_due_jobs` then sends its letter."""
    task = create_task(session, user, task_type, **fields)
    approve_task(session, task, task.terms_version, fee_payer=None, is_fca_authorised=True)
    session.commit()
    return task


@contextmanager
def open_locked_task(session, task):
    """Refresh and lock `task`, and commit when the block ends."""
    session.rollback()
    with session.begin():
        yield lock_task(session, task.id)


def enter_offer(session, task, kind="lower_price", amount_pence=3100, **fields):
    """Return the id of the offer's event."""
    operator = create_operator(session)
    offer = TaskOfferInput(kind=kind, amount_pence=amount_pence, **fields)
    with open_locked_task(session, task):
        operations.enter_offer(session, task, operator, offer)
    return task.pending_event.id


def confirm_success(session, task, **fields):
    """Complete `task` with what its user claimed or accepted."""
    with open_locked_task(session, task):
        complete_task(session, task, get_authorised_outcome(task).model_copy(update=fields))


def fetch_task(client, task):
    return client.get(f"/tasks/{task.id}").raise_for_status().json()


def post_decision(client, task, *, is_accepted=True, event_id=None, **fields):
    """Respond to `event_id`, which defaults to the pending request."""
    event_id = event_id or fetch_task(client, task)["decision"]["eventId"]
    body = {"isAccepted": is_accepted, **fields}
    return client.post(f"/tasks/{task.id}/decisions/{event_id}", json=body)


def list_letter_kinds(messages):
    return [message["X-Tuppence-Letter"] for message in messages]
