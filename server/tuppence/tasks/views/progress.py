"""Where a task stands, and what happens next."""

from datetime import date

from tuppence.core.dates import format_weekday_date
from tuppence.providers.escalation import get_escalation_route
from tuppence.tasks.enums import EmailStatus, OutcomeKind, QueueReason, TaskStatus, TaskType
from tuppence.tasks.follow_ups import MAX_FOLLOW_UP_COUNT, is_waiting_for_provider
from tuppence.tasks.letters.dispatch import has_letter_in_status
from tuppence.tasks.models import Task
from tuppence.tasks.schemas.outputs import TaskProgressView

STATUS_LABELS = {
    TaskStatus.DRAFT: "Draft",
    TaskStatus.AWAITING_APPROVAL: "Needs approval",
    TaskStatus.IN_PROGRESS: "In progress",
    TaskStatus.NEEDS_DECISION: "Needs you",
    TaskStatus.FAILED: "Didn’t work",
    TaskStatus.CANCELLED: "Stopped",
}
OUTCOME_LABELS = {
    OutcomeKind.LOWER_PRICE: "Saved",
    OutcomeKind.REFUND: "Refunded",
    OutcomeKind.VOUCHER: "Voucher",
    OutcomeKind.REPLACEMENT: "Replaced",
    OutcomeKind.CANCELLATION: "Cancelled",
}
NEXT_STEPS_BY_STATUS = {
    TaskStatus.DRAFT: "Finish the details when you’re ready.",
    TaskStatus.AWAITING_APPROVAL: "Nothing is sent until you approve.",
    TaskStatus.NEEDS_DECISION: "We’ll carry on as soon as you answer.",
    TaskStatus.SUCCEEDED: "All done.",
    TaskStatus.CANCELLED: "You cancelled this task. There’s no fee.",
}
NEXT_STEPS_BY_QUEUE_REASON = {
    QueueReason.NO_CONTACT_ADDRESS: "Our team is finding the right address, then we’ll send it.",
    QueueReason.UNCHECKED_PROVIDER: "Our team is checking this company, then we’ll send it.",
    QueueReason.SEND_FAILED: "We’re having trouble sending the email. Our team is on it.",
    QueueReason.BOUNCED: "Our email didn’t get through. Our team is finding another way.",
    QueueReason.UNVERIFIED_SENDER: "Our team is checking that the reply really came from them.",
    QueueReason.UNCLEAR_REPLY: "One of our team is reading their reply.",
    QueueReason.OUTCOME_MISMATCH: "Our team is checking their reply against what you asked for.",
    QueueReason.REFUSED: "They said no. Our team is looking at what else we can do.",
    QueueReason.PHONE_CALL_NEEDED: "They want a phone call, so one of our team will ring them.",
    QueueReason.NO_REPLY: "They haven’t replied, so one of our team is taking over.",
    QueueReason.OFFER_REJECTED: "Our team is looking at whether they can do better.",
    QueueReason.OFFER_EXPIRED: "The offer ended. Our team will ask whether it still stands.",
    QueueReason.CUSTOMER_RESPONDED: "Our team has your answer and will take it from here.",
    QueueReason.REQUEST_WITHDRAWN: "There’s nothing for you to do. Our team takes it from here.",
    QueueReason.ESCALATION_APPROVED: "Our team is handling the referral, and will update you here.",
    QueueReason.OUTCOME_CONTESTED: "Our team is checking. If it didn’t happen, we refund our fee.",
}


def build_progress_view(task: Task) -> TaskProgressView:
    steps = [
        task.approved_at is not None,
        has_letter_in_status(task, EmailStatus.SENT),
        any(event.offer or (event.email and event.email.is_verified) for event in task.events),
        task.status is TaskStatus.SUCCEEDED,
    ]
    completed_numbers = [number for number, is_completed in enumerate(steps, 1) if is_completed]
    next_step_date = task.follow_up_date if is_waiting_for_provider(task) else None
    return TaskProgressView(
        status_label=_get_status_label(task),
        completed_step_count=max(completed_numbers, default=0),
        step_count=len(steps),
        next_step=_describe_wait(task, next_step_date) if next_step_date else _describe_state(task),
        next_step_date=next_step_date,
    )


def _get_status_label(task: Task) -> str:
    if task.outcome is None:
        is_held = task.status is TaskStatus.IN_PROGRESS and has_letter_in_status(
            task, EmailStatus.HELD
        )
        return "Not sent yet" if is_held else STATUS_LABELS[task.status]
    if task.outcome.is_contested:
        return "Checking" if task.queued_at else "Didn’t happen"
    return OUTCOME_LABELS[task.outcome.kind]


def _describe_wait(task: Task, follow_up_date: date) -> str:
    subject = "them to confirm" if task.accepted_offer else "their reply"
    has_follow_up_left = task.follow_up_count < MAX_FOLLOW_UP_COUNT
    action = "We’ll chase" if has_follow_up_left else "Our team steps in"
    return f"Waiting for {subject}. {action} on {format_weekday_date(follow_up_date)}."


def _describe_state(task: Task) -> str:
    if task.status is TaskStatus.FAILED:
        return f"There’s no fee.{_describe_remaining_route(task)}"
    if task.queue_reason and task.status in (TaskStatus.IN_PROGRESS, TaskStatus.SUCCEEDED):
        return NEXT_STEPS_BY_QUEUE_REASON[task.queue_reason]
    if task.outcome is not None and task.outcome.is_contested:
        fee_text = "We’ve refunded our fee." if task.fee_pence else "There’s no fee."
        return f"We checked, and you’re right. {fee_text}"
    if task.status is TaskStatus.IN_PROGRESS:
        return f"We’re sending the email to {task.provider_name}."
    return NEXT_STEPS_BY_STATUS[task.status]


def _describe_remaining_route(task: Task) -> str:
    if task.type is not TaskType.DISPUTE:
        return ""
    route = get_escalation_route(task.require_provider())
    return (
        f" You may still be able to take it to {route.name if route else 'the small claims court'}."
    )
