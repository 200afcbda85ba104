"""The interface that every checkout route implements."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass, field
from typing import Protocol
from uuid import UUID

from tuppence.checkouts.models import FailureReason
from tuppence.checkouts.schemas import CheckoutLine, PolicyLink
from tuppence.orders.schemas import DeliveryAddress

COUNTRY_CODE_BY_POSTCODE_AREA = {"GY": "GG", "JE": "JE", "IM": "IM", "GX": "GI"}


@dataclass(frozen=True)
class CheckoutRequest:
    checkout_id: UUID
    # Without a trailing slash.
    website_url: str
    lines: list[CheckoutLine]
    address: DeliveryAddress
    buyer_name: str
    buyer_email: str | None
    buyer_phone: str | None
    # The amounts that the user approved. The subtotal includes delivery.
    delivery_pence: int
    subtotal_pence: int


@dataclass(frozen=True)
class PreparedCheckout:
    retailer_link: str
    policy_links: list[PolicyLink] = field(default_factory=list)


@dataclass(frozen=True)
class CheckoutFailure:
    reason: FailureReason
    # The lines that caused it, if known.
    offer_ids: Collection[UUID] = ()
    # For those of which the retailer has some, but too few.
    stock_count_by_offer_id: Mapping[UUID, int] = field(default_factory=dict)


class CheckoutError(Exception):
    """The checkout cannot be prepared. `detail` is logged, so it must hold no personal data."""

    def __init__(self, failure: CheckoutFailure, detail: str) -> None:
        super().__init__(detail)
        self.failure = failure


class CheckoutAdapter(Protocol):
    def prepare_checkout(self, request: CheckoutRequest) -> PreparedCheckout:
        """Return the page on which the user pays, or raise CheckoutError."""


def split_name(name: str) -> dict[str, str]:
    """Return `first_name` and `last_name`. A single word becomes the required `last_name`."""
    first_name, _, last_name = name.rpartition(" ")
    return {"first_name": first_name.strip(), "last_name": last_name}


def get_country_code(postcode: str) -> str:
    return COUNTRY_CODE_BY_POSTCODE_AREA.get(postcode[:2], "GB")


def omit_empty_values(fields: dict[str, str | None]) -> dict[str, str]:
    return {name: value for name, value in fields.items() if value}
