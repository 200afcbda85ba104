from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto


class ReplyKind(StrEnum):
    REFUND_CONFIRMED = auto()
    REPLACEMENT_CONFIRMED = auto()
    CANCELLATION_CONFIRMED = auto()
    PRICE_CONFIRMED = auto()
    OFFER = auto()
    INFORMATION_REQUEST = auto()
    REFUSAL = auto()
    AUTO_REPLY = auto()
    BOUNCE = auto()
    UNKNOWN = auto()


CONFIRMATION_KINDS = (
    ReplyKind.REFUND_CONFIRMED,
    ReplyKind.REPLACEMENT_CONFIRMED,
    ReplyKind.CANCELLATION_CONFIRMED,
    ReplyKind.PRICE_CONFIRMED,
)


@dataclass(frozen=True)
class ParsedReply:
    """What a provider's message states. A field that it does not state is None or False."""

    kind: ReplyKind
    # The sum refunded or offered, or the new monthly price.
    amount_pence: int | None
    # The sender's own words as plain text, without the quoted thread.
    text: str

    is_monthly: bool = False
    is_voucher: bool = False
    is_replacement: bool = False
    term_months: int | None = None
    setup_pence: int | None = None
    annual_rise_pence: int | None = None
    expires_date: date | None = None

    exit_fee_pence: int | None = None
    end_date: date | None = None
    final_payment_pence: int | None = None

    is_account_holder_only: bool = False
    requires_phone_call: bool = False
    is_deadlock: bool = False
