"""Renders a task's letters as plain text."""

from datetime import date

from sqlalchemy.orm import Session

from tuppence.core.clock import get_today
from tuppence.core.dates import format_long_date
from tuppence.core.money import format_pence
from tuppence.core.templating import render_template
from tuppence.orders.models import Order
from tuppence.orders.schemas import PurchaseLine
from tuppence.tasks.comparisons import find_task_deals
from tuppence.tasks.enums import GOODS_REASONS, CostPeriod, DisputeReason, LetterKind, TaskType
from tuppence.tasks.letters.grounds import ClaimFacts, select_claim_grounds, select_free_exit_ground
from tuppence.tasks.models import Task
from tuppence.tasks.schemas.outputs import Letter
from tuppence.users.addresses import get_default_address

QUOTED_DEAL_COUNT = 3

OPENING_LETTER_KINDS = {
    TaskType.BILL: LetterKind.NEGOTIATION,
    TaskType.CANCELLATION: LetterKind.CANCELLATION,
    TaskType.DISPUTE: LetterKind.CLAIM,
}
# A subject holds none of the user's text, so that text cannot alter a header.
SUBJECTS = {
    TaskType.BILL: "Request for a lower price",
    TaskType.CANCELLATION: "Notice of cancellation",
    TaskType.DISPUTE: "Formal complaint and claim",
}
# `on_date` is " on 9 January 2027", or empty if the date is unknown.
PROBLEM_STATEMENTS = {
    DisputeReason.MISSING_DELIVERY: "An order placed{on_date} has not arrived.",
    DisputeReason.DAMAGED_ITEM: "An item that you delivered{on_date} arrived damaged.",
    DisputeReason.FAULTY_ITEM: "An item that you delivered{on_date} is faulty.",
    DisputeReason.NOT_AS_DESCRIBED: "An item that you delivered{on_date} is not as described.",
    DisputeReason.WRONG_CHARGE: "You charged more than was agreed{on_date}.",
    DisputeReason.DUPLICATE_CHARGE: "You took the same payment a second time{on_date}.",
    DisputeReason.CHARGED_AFTER_CANCELLATION: (
        "You took a payment{on_date} although the account had already been cancelled."
    ),
    DisputeReason.ENERGY_BACK_BILLING: (
        "You issued a bill{on_date} for energy used more than 12 months earlier."
    ),
    DisputeReason.MID_CONTRACT_RISE: "You announced a price rise{on_date} during the contract.",
}


def compose_letter(session: Session, task: Task, kind: LetterKind, **context: object) -> Letter:
    defaults = {"copy_address": None, "account_details": _list_account_details(session, task)}
    body = render_template(f"tasks/letters/templates/{kind}.txt", task=task, **defaults | context)
    is_reply = kind is not OPENING_LETTER_KINDS[task.type]
    return Letter(subject=build_subject(task, is_reply=is_reply), body=body)


def build_subject(task: Task, *, is_reply: bool) -> str:
    return f"{'Re: ' if is_reply else ''}{SUBJECTS[task.type]} [{task.reference}]"


def compose_opening_letter(
    session: Session, task: Task, *, copy_address: str | None = None
) -> Letter:
    """With `copy_address` the letter is in the user's own voice, and asks for a copy of replies."""
    if task.dispute_reason is not None:
        context = _build_claim_context(task, task.dispute_reason)
    else:
        context = _build_account_context(session, task)
    kind = OPENING_LETTER_KINDS[task.type]
    return compose_letter(session, task, kind, copy_address=copy_address, **context)


def _build_claim_context(task: Task, reason: DisputeReason) -> dict[str, object]:
    known_date = _get_incident_date(task)
    start_date = known_date
    if start_date is None and task.order is not None:
        # Delivery cannot precede the order, so a period counted from the order never ends too late.
        start_date = task.order.placed_date
    facts = ClaimFacts(reason, task.remedy, task.require_provider().sector, start_date)
    on_date = f" on {format_long_date(known_date)}" if known_date else ""
    return {
        "problem": PROBLEM_STATEMENTS[reason].format(on_date=on_date),
        "grounds": select_claim_grounds(facts, get_today()),
    }


def _get_incident_date(task: Task) -> date | None:
    if task.order is None or task.dispute_reason not in GOODS_REASONS:
        return task.incident_date
    if task.dispute_reason is DisputeReason.MISSING_DELIVERY:
        return task.order.placed_date
    return task.order.delivered_date or task.incident_date


def _build_account_context(session: Session, task: Task) -> dict[str, object]:
    monthly_cost_pence = task.monthly_cost_pence or 0
    cost = f"{format_pence(monthly_cost_pence)} a month"
    if task.cost_period is CostPeriod.YEARLY:
        cost += f" (billed as {format_pence(task.cost_pence or 0)} a year)"
    deals = find_task_deals(session, task, monthly_cost_pence) if task.type is TaskType.BILL else []
    return {
        "cost": cost,
        "deals": deals[:QUOTED_DEAL_COUNT],
        "free_exit_ground": select_free_exit_ground(
            task.require_provider().sector, task.contract_end_date, get_today()
        ),
    }


def _list_account_details(session: Session, task: Task) -> list[tuple[str, str]]:
    details: dict[str, str | None] = {}
    if address := get_default_address(session, task.user_id):
        lines = (address.line1, address.line2, address.city, address.postcode)
        details["Address"] = ", ".join(filter(None, lines))
    if task.order is not None:
        details |= _build_order_details(task, task.order)
    else:
        details["Order number" if task.dispute_reason in GOODS_REASONS else "Account"] = (
            task.account_number
        )
    if task.cancellation_date is not None:
        details["Date of cancellation"] = format_long_date(task.cancellation_date)
    return [(label, value) for label, value in details.items() if value]


def _build_order_details(task: Task, order: Order) -> dict[str, str | None]:
    order_number = task.account_number or order.order_number
    return {
        "Order number": order_number,
        # Without a number, the retailer finds the order by the buyer's address.
        "Email": None if order_number else task.user.email,
        "Order date": format_long_date(order.placed_date),
        "Items": "; ".join(PurchaseLine.model_validate(line).title for line in order.lines),
    }
