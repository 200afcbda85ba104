"""The wording that the user reads before approving a task, and that the approval stores."""

from sqlalchemy.orm import Session

from tuppence.core.money import calculate_percentage, format_pence
from tuppence.fees import rules
from tuppence.tasks.comparisons import find_task_deals
from tuppence.tasks.enums import Remedy, TaskType
from tuppence.tasks.letters.composition import compose_opening_letter
from tuppence.tasks.models import Task
from tuppence.tasks.schemas.outputs import FeeTerms, TaskTerms

# The reduction in a bill's worked example, where no deal suggests one.
EXAMPLE_SAVING_PERCENT = 20


def refresh_terms(session: Session, task: Task) -> TaskTerms:
    """Store today's terms. Their version changes only if their wording does."""
    terms = TaskTerms(
        scope=_describe_scope(task),
        safeguard="We won’t agree to anything else without asking you",
        letter=compose_opening_letter(session, task),
        fee=_build_fee_terms(session, task),
        # Consumer Contracts Regulations 2013, regulation 36.
        start_request=(
            "You’re asking us to start now. Your right to cancel ends once the task is complete."
        ),
        cancellation_policy="Cancel for free at any time until it succeeds.",
    )
    if terms.model_dump() != task.terms:
        task.terms = terms.model_dump()
        task.terms_version += 1
    return terms


def _describe_scope(task: Task) -> str:
    if task.type is TaskType.BILL:
        request = "for a lower price"
    elif task.type is TaskType.CANCELLATION:
        request = "to cancel"
    elif task.remedy is Remedy.REPLACEMENT:
        request = "for a replacement"
    else:
        request = f"for a refund of {format_pence(task.claimed_pence or 0)}"
    return f"Ask {task.provider_name} {request}, and chase them"


def _build_fee_terms(session: Session, task: Task) -> FeeTerms:
    if task.type is TaskType.DISPUTE:
        return _build_dispute_fee_terms(task)
    monthly_cost_pence = task.monthly_cost_pence or 0
    if task.type is TaskType.CANCELLATION:
        return _build_cancellation_fee_terms(monthly_cost_pence)
    if deals := find_task_deals(session, task, monthly_cost_pence):
        example_pence = deals[0].average_monthly_pence
    else:
        example_pence = calculate_percentage(monthly_cost_pence, 100 - EXAMPLE_SAVING_PERCENT)
    return _build_bill_fee_terms(monthly_cost_pence, example_pence)


def _build_dispute_fee_terms(task: Task) -> FeeTerms:
    rate = f"you pay {rules.DISPUTE_FEE_PERCENT}% of the money we recover, once."
    if task.claimed_pence is not None:
        fee = format_pence(rules.calculate_dispute_fee(task.claimed_pence))
        rate += f" Get {format_pence(task.claimed_pence)} back and that’s {fee}."
    if task.remedy is Remedy.REPLACEMENT:
        text = f"If you accept a refund instead, {rate}"
        return FeeTerms(headline="No fee for a replacement.", text=text)
    return FeeTerms(headline="No refund, no fee.", text=f"If it works, {rate}")


def _build_cancellation_fee_terms(monthly_cost_pence: int) -> FeeTerms:
    fee = format_pence(rules.calculate_cancellation_fee(monthly_cost_pence))
    return FeeTerms(
        headline="Not cancelled, no fee.",
        text=(
            f"If it works, you pay {rules.CANCELLATION_FEE_PERCENT}% of one month’s cost, once. "
            f"At {format_pence(monthly_cost_pence)} a month, that’s {fee}."
        ),
    )


def _build_bill_fee_terms(old_monthly_pence: int, new_monthly_pence: int) -> FeeTerms:
    saving = format_pence(old_monthly_pence - new_monthly_pence)
    fee = format_pence(rules.calculate_bill_fee(old_monthly_pence, new_monthly_pence))
    return FeeTerms(
        headline="No saving, no fee.",
        text=(
            f"If it works, you pay {rules.BILL_FEE_PERCENT}% of one month’s saving, once. "
            f"Save {saving} a month and that’s {fee}."
        ),
    )
