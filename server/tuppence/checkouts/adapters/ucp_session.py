"""Decides whether a UCP checkout session is what the user approved, and which lines are not."""

import re
from collections import Counter
from urllib.parse import urlsplit

from tuppence.checkouts.adapters.base import (
    CheckoutError,
    CheckoutFailure,
    CheckoutRequest,
    PreparedCheckout,
)
from tuppence.checkouts.adapters.ucp_schemas import CheckoutSession, Message
from tuppence.checkouts.models import FailureReason
from tuppence.checkouts.schemas import PolicyLink

WEB_URL_PREFIXES = ("https://", "http://")
SOLD_OUT_CODES = {"out_of_stock", "item_unavailable"}
LINE_PATH_PATTERN = re.compile(r"\$\.line_items\[([0-9]{1,3})\]")
TITLE_BY_LINK_TYPE = {
    "terms_of_service": "Terms",
    "privacy_policy": "Privacy",
    "refund_policy": "Refunds",
    "shipping_policy": "Delivery",
    "faq": "Help",
}


def parse_session(checkout_session: CheckoutSession, request: CheckoutRequest) -> PreparedCheckout:
    errors = [message for message in checkout_session.messages if message.type == "error"]
    _check_stock(checkout_session, errors, request)
    _check_usability(checkout_session, errors)
    require_https("continue_url", checkout_session.continue_url, request.website_url)
    _check_total(checkout_session, request)
    return PreparedCheckout(checkout_session.continue_url, _list_policy_links(checkout_session))


def create_retailer_error(detail: str) -> CheckoutError:
    return CheckoutError(CheckoutFailure(FailureReason.RETAILER_ERROR), detail)


def require_https(name: str, url: str, website_url: str) -> None:
    """UCP requires HTTPS. Only a retailer that was added with an HTTP address may use HTTP."""
    if not url.startswith(("https://", f"{urlsplit(website_url).scheme}://")):
        raise create_retailer_error(f"{name} is missing or is not an HTTPS URL")


def _check_stock(
    checkout_session: CheckoutSession, errors: list[Message], request: CheckoutRequest
) -> None:
    """A retailer can omit a line, lower its quantity, or keep it and attach an error to it."""
    stock_errors = [error for error in errors if error.code in SOLD_OUT_CODES]
    # A refusal has no lines of its own, so its paths refer to the request's.
    lines = [(line.item.id, line.quantity) for line in checkout_session.line_items] or [
        (line.retailer_item_id, line.quantity) for line in request.lines
    ]
    sold_out_indexes = {
        int(match[1])
        for error in stock_errors
        if (match := LINE_PATH_PATTERN.match(error.path or ""))
    }
    stock_counts: Counter[str] = Counter()
    for index, (item_id, quantity) in enumerate(lines):
        if index not in sold_out_indexes:
            stock_counts[item_id] += quantity

    counts_by_offer_id = {
        line.offer_id: stock_counts[line.retailer_item_id]
        for line in request.lines
        if stock_counts[line.retailer_item_id] < line.quantity
    }
    if stock_errors or counts_by_offer_id:
        failure = CheckoutFailure(
            FailureReason.SOLD_OUT,
            offer_ids=set(counts_by_offer_id),
            stock_count_by_offer_id={
                offer_id: count for offer_id, count in counts_by_offer_id.items() if count > 0
            },
        )
        raise CheckoutError(
            failure, f"session lacks stock of {len(counts_by_offer_id)} known lines"
        )


def _check_usability(checkout_session: CheckoutSession, errors: list[Message]) -> None:
    """Other errors, such as a missing phone number, are resolved on the retailer's page."""
    if any(error.code == "address_undeliverable" for error in errors):
        failure = CheckoutFailure(FailureReason.ADDRESS_UNDELIVERABLE)
        raise CheckoutError(failure, "error code is address_undeliverable")
    if any(error.severity == "unrecoverable" for error in errors):
        raise create_retailer_error("session has an unrecoverable error")
    if not checkout_session.line_items:
        raise create_retailer_error("session has no line_items")


def _check_total(checkout_session: CheckoutSession, request: CheckoutRequest) -> None:
    amounts = {total.type: total.amount for total in checkout_session.totals}
    if checkout_session.currency != "GBP" or "total" not in amounts:
        raise create_retailer_error("session has no total in GBP")
    # The total omits delivery until a delivery option is selected.
    live_total_pence = amounts["total"] + (
        0 if "fulfillment" in amounts else request.delivery_pence
    )
    if live_total_pence > request.subtotal_pence:
        prices_pence = {line.item.id: line.item.price for line in checkout_session.line_items}
        offer_ids = {
            line.offer_id
            for line in request.lines
            if prices_pence[line.retailer_item_id] > line.price_pence
        }
        detail = f"live total {live_total_pence} exceeds the approved {request.subtotal_pence}"
        raise CheckoutError(CheckoutFailure(FailureReason.PRICE_INCREASED, offer_ids), detail)


def _list_policy_links(checkout_session: CheckoutSession) -> list[PolicyLink]:
    return [
        PolicyLink(title=title, url=link.url)
        for link in checkout_session.links
        if (title := link.title or TITLE_BY_LINK_TYPE.get(link.type))
        and link.url.startswith(WEB_URL_PREFIXES)
    ]
