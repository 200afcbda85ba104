"""How an outcome reads to the user."""

from tuppence.core.dates import format_long_date
from tuppence.core.money import format_pence
from tuppence.tasks.enums import OutcomeKind
from tuppence.tasks.models import Task, TaskOutcome
from tuppence.tasks.wording import describe_term

# The title and the summary of each outcome.
OUTCOME_TEXTS = {
    OutcomeKind.LOWER_PRICE: (
        "Your bill is now {amount} a month",
        "{provider} confirmed the new price{term}.",
    ),
    OutcomeKind.REFUND: (
        "{amount} refunded",
        "{provider} confirmed your refund. It can take a few days to reach your account.",
    ),
    OutcomeKind.VOUCHER: ("{amount} voucher issued", "{provider} confirmed your voucher."),
    OutcomeKind.REPLACEMENT: ("Replacement on its way", "{provider} confirmed your replacement."),
    OutcomeKind.CANCELLATION: ("Subscription cancelled", "{provider} confirmed the cancellation."),
}


def describe_outcome(task: Task, outcome: TaskOutcome) -> tuple[str, str]:
    """Return the title and the summary."""
    title, summary = OUTCOME_TEXTS[outcome.kind]
    summary = summary.format(provider=task.provider_name, term=describe_term(outcome.term_months))
    if outcome.end_date is not None:
        summary += f" The last day is {format_long_date(outcome.end_date)}."
    if outcome.final_payment_pence:
        summary += f" The final payment is {format_pence(outcome.final_payment_pence)}."
    return title.format(amount=format_pence(outcome.amount_pence)), summary
