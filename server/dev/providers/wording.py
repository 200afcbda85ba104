"""What the demo providers write."""

from datetime import timedelta

from tuppence.core.clock import get_today
from tuppence.core.dates import format_long_date
from tuppence.core.money import calculate_percentage, format_pence
from tuppence.tasks.enums import OutcomeKind, TaskType
from tuppence.tasks.models import Task
from tuppence.tasks.schemas.inputs import OutcomeInput
from tuppence.tasks.wording import describe_offer

OFFER_VALIDITY = timedelta(days=14)
NOTICE_PERIOD = timedelta(days=30)

QUESTION = (
    "Thanks for getting in touch. Before I can look at this I need to check one detail. "
    "Could you tell me how many Vista boxes there are at the address?"
)
ACCOUNT_HOLDER_ONLY = (
    "Thanks for your email. For data protection reasons we can only discuss a membership with "
    "the account holder. Please ask them to write to us themselves."
)
FINAL_PRICE = "I’m sorry that wasn’t enough. I’m afraid we can’t go any lower."
REFUSALS = {
    TaskType.BILL: "We have reviewed the account, and we are unable to offer a lower price.",
    TaskType.CANCELLATION: "The account is in a fixed term, so we are unable to cancel it.",
    TaskType.DISPUTE: "We have reviewed the account and the charge is correct. No refund is due.",
}


def write_price_offer(task: Task, *, percent: int, term_months: int) -> str:
    """Offer `percent` of today's price, rounded down to a whole pound."""
    price_pence = calculate_percentage(task.monthly_cost_pence, percent)
    price = format_pence(price_pence // 100 * 100 or price_pence)
    expiry_date = format_long_date(get_today() + OFFER_VALIDITY)
    return (
        f"We’d hate to lose you. I can offer the same service at {price} a month for "
        f"{term_months} months, with no set-up fee.\n\n"
        f"The offer is open until {expiry_date}. Shall I go ahead?"
    )


def write_confirmation(task: Task, outcome: OutcomeInput) -> str:
    amount = format_pence(outcome.amount_pence)
    match outcome.kind:
        case OutcomeKind.REFUND:
            return (
                f"I’m sorry about this. I’ve refunded {amount} to the original payment method, "
                "and it should show within 3 to 5 working days."
            )
        case OutcomeKind.REPLACEMENT:
            return "I’m sorry about this. A replacement has been dispatched today, free of charge."
        case OutcomeKind.VOUCHER:
            return f"Thank you. I’ve emailed the {amount} voucher to the account holder."
        case OutcomeKind.LOWER_PRICE:
            offer = describe_offer(task.accepted_offer)
            return f"Thanks for staying with us. I’ve reduced your price to {offer}."
        case OutcomeKind.CANCELLATION:
            return (
                "We’re sorry to see you go. Your account has been cancelled and no further "
                "payments will be taken. You can keep using it until "
                f"{format_long_date(get_today() + NOTICE_PERIOD)}."
            )
