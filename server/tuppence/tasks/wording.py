"""Phrases that letters, timelines and notifications share."""

from tuppence.core.money import format_pence
from tuppence.tasks.enums import OfferKind
from tuppence.tasks.models import TaskOffer

OFFER_PHRASES = {
    OfferKind.LOWER_PRICE: "{amount} a month",
    OfferKind.REFUND: "a refund of {amount}",
    OfferKind.VOUCHER: "a voucher for {amount}",
    OfferKind.REPLACEMENT: "a replacement",
    OfferKind.EXIT_FEE: "cancellation with an exit fee of {amount}",
}


def describe_term(term_months: int | None) -> str:
    """Return " for 18 months", or nothing without a term."""
    if term_months is None:
        return ""
    return " for one month" if term_months == 1 else f" for {term_months} months"


def describe_offer(offer: TaskOffer) -> str:
    phrase = OFFER_PHRASES[offer.kind].format(amount=format_pence(offer.amount_pence))
    phrase += describe_term(offer.term_months)
    if offer.annual_rise_pence:
        phrase += f", rising by {format_pence(offer.annual_rise_pence)} each April"
    if offer.setup_pence:
        phrase += f", with a set-up cost of {format_pence(offer.setup_pence)}"
    return phrase
