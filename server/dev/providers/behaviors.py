"""How each demo provider answers. The preview lists these from `behaviors.json`."""

from collections.abc import Callable

from dev.providers import wording
from tuppence.tasks.enums import LetterKind
from tuppence.tasks.models import Task
from tuppence.tasks.outcomes.rules import get_authorised_outcome


def grant_request(task: Task, letter_kind: LetterKind) -> str:
    if outcome := get_authorised_outcome(task):
        return wording.write_confirmation(task, outcome)
    if letter_kind is LetterKind.COUNTER_REQUEST:
        return wording.FINAL_PRICE
    return wording.write_price_offer(task, percent=80, term_months=12)


def negotiate_price(task: Task, letter_kind: LetterKind) -> str:
    if get_authorised_outcome(task):
        return grant_request(task, letter_kind)
    percent = 88 if letter_kind is LetterKind.NEGOTIATION else 74
    return wording.write_price_offer(task, percent=percent, term_months=18)


def ask_question_first(task: Task, letter_kind: LetterKind) -> str:
    return wording.QUESTION if len(task.letters) == 1 else grant_request(task, letter_kind)


def offer_retention_price(task: Task, letter_kind: LetterKind) -> str:
    if letter_kind is LetterKind.CANCELLATION:
        return wording.write_price_offer(task, percent=55, term_months=6)
    return grant_request(task, letter_kind)


BEHAVIORS: dict[str, Callable[[Task, LetterKind], str | None]] = {
    "brightline": negotiate_price,
    "kestrel-mobile": lambda _task, _letter_kind: None,
    "vista-tv": ask_question_first,
    "reelhouse": offer_retention_price,
    "pulse-fitness": lambda _task, _letter_kind: wording.ACCOUNT_HOLDER_ONLY,
    "westmere-energy": lambda task, _letter_kind: wording.REFUSALS[task.type],
}


def compose_reply_text(task: Task, letter_kind: LetterKind) -> str | None:
    """Return None for no reply. Any other provider at a `.example` address grants the request."""
    provider = task.require_provider()
    if letter_kind is LetterKind.WITHDRAWAL or not provider.contact_email.endswith(".example"):
        return None
    body = BEHAVIORS.get(provider.slug, grant_request)(task, letter_kind)
    return body and f"Hello,\n\n{body}\n\nKind regards,\nCustomer Care, {provider.name}"
