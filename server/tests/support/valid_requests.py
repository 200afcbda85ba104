"""A request that succeeds, for each route whose preconditions generated values never meet.

Each builder stores the records that its request needs, and returns the path parameters and body.
"""

from datetime import timedelta
from functools import partial
from uuid import uuid4

from tests.support.banking import authorize_fake_bank
from tests.support.basket import add_new_offer, get_basket
from tests.support.catalog import create_offer
from tests.support.checkouts import approve_basket
from tests.support.generated_requests import run_sent_jobs
from tests.support.orders import create_order
from tests.support.providers import create_provider
from tests.support.routes import Route
from tests.support.tasks import (
    create_approved_task,
    create_operator,
    create_task,
    enter_offer,
    open_locked_task,
)
from tuppence.core.clock import get_today
from tuppence.tasks import operations
from tuppence.tasks.enums import QueueReason
from tuppence.tasks.operator_queue import queue_task


def build_basket_move(context):
    offer = add_new_offer(context.client, context.session)
    create_offer(context.session, product=offer.product, price_pence=100)
    return {}, {"moves": get_basket(context.client)["saving"]["moves"]}


def build_basket_approval(context):
    add_new_offer(context.client, context.session)
    return {}, {"approvedTotalPence": get_basket(context.client)["totalPence"]}


def build_checkout_payment(context):
    add_new_offer(context.client, context.session)
    context.runtime.adapters.job_queue.sent_job_ids.clear()
    [checkout_id] = approve_basket(context.client).json()["checkoutIds"]
    run_sent_jobs(context.runtime)
    return {"checkout_id": checkout_id}, {}


def build_contract_reminder(context):
    end_date = get_today() + timedelta(days=200)
    provider = create_provider(context.session)
    return {}, {"providerId": str(provider.id), "contractEndDate": str(end_date)}


def build_pasted_bill(_context):
    return {}, {"text": "Brightline broadband. Monthly charge £42.00. Account number 20481024."}


def build_task_edit(context, task_type, **fields):
    task = create_task(context.session, context.user, task_type)
    body = {"type": task_type, "providerId": str(task.provider_id), "accountNumber": "BL-2048"}
    return {"task_id": task.id}, body | fields


def build_order_dispute(context):
    order = create_order(context.session, context.user)
    body = {"type": "dispute", "disputeReason": "damaged_item", "claimedPence": 3000}
    return {"task_id": uuid4()}, body | {"orderId": str(order.id)}


def build_task_approval(context):
    task = create_task(context.session, context.user)
    return {"task_id": task.id}, {"termsVersion": task.terms_version}


def build_offer_decision(context):
    task = create_approved_task(context.session, context.user, "bill")
    event_id = enter_offer(context.session, task)
    return {"task_id": task.id, "event_id": event_id}, {"isAccepted": True}


def build_question_answer(context):
    task = create_approved_task(context.session, context.user)
    operator = create_operator(context.session)
    with open_locked_task(context.session, task):
        operations.ask_customer(context.session, task, operator, "Which card?", is_decision=False)
    parameters = {"task_id": task.id, "event_id": task.pending_event.id}
    return parameters, {"isAccepted": True, "answer": "My Visa"}


def build_bank_callback(context):
    return {}, authorize_fake_bank(context.client)


def build_operator_action(context, task_type, **body):
    task = create_approved_task(context.session, context.user, task_type)
    with open_locked_task(context.session, task):
        queue_task(context.session, task, QueueReason.REFUSED)
    return {"task_id": task.id}, body


TASK_EDIT = Route("PUT", "/tasks/{task_id}")
DECISION = Route("POST", "/tasks/{task_id}/decisions/{event_id}")
OFFER = Route("POST", "/operator/tasks/{task_id}/offers")
CONFIRMATION = Route("POST", "/operator/tasks/{task_id}/confirmation")
build_bill_action = partial(build_operator_action, task_type="bill")
build_dispute_action = partial(build_operator_action, task_type="dispute")
build_cancellation_action = partial(build_operator_action, task_type="cancellation")

VALID_REQUESTS = [
    (Route("POST", "/basket/moves"), build_basket_move),
    (Route("POST", "/checkouts/prepare"), build_basket_approval),
    (Route("POST", "/checkouts/{checkout_id}/payment"), build_checkout_payment),
    (Route("POST", "/contract-reminders"), build_contract_reminder),
    (Route("POST", "/bills"), build_pasted_bill),
    (Route("POST", "/bank-connections"), build_bank_callback),
    (TASK_EDIT, partial(build_task_edit, task_type="bill", costPence=4200)),
    (TASK_EDIT, partial(build_task_edit, task_type="cancellation", costPence=1200)),
    (TASK_EDIT, build_order_dispute),
    (Route("POST", "/tasks/{task_id}/approve"), build_task_approval),
    (DECISION, build_offer_decision),
    (DECISION, build_question_answer),
    (Route("PUT", "/operator/tasks/{task_id}/snooze"), partial(build_bill_action, endsAt=None)),
    (Route("POST", "/operator/tasks/{task_id}/emails"), partial(build_bill_action, text="Hello")),
    (Route("POST", "/operator/tasks/{task_id}/failure"), partial(build_bill_action, text="No")),
    (OFFER, partial(build_bill_action, kind="lower_price", amountPence=3100)),
    (OFFER, partial(build_dispute_action, kind="voucher", amountPence=1000)),
    (
        CONFIRMATION,
        partial(build_dispute_action, kind="refund", amountPence=3000, verification="Statement"),
    ),
    (CONFIRMATION, partial(build_cancellation_action, kind="cancellation", verification="Call")),
]
