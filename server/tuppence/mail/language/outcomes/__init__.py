"""The phrases that state or deny each outcome. `confirmations` checks their context."""

from tuppence.mail.language.outcomes import cancellation, price, refund, replacement
from tuppence.mail.parsed_reply import ReplyKind

OUTCOME_PHRASES = {
    ReplyKind.REFUND_CONFIRMED: refund.PHRASES,
    ReplyKind.REPLACEMENT_CONFIRMED: replacement.PHRASES,
    ReplyKind.CANCELLATION_CONFIRMED: cancellation.PHRASES,
    ReplyKind.PRICE_CONFIRMED: price.PHRASES,
}
