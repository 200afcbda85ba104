"""Creates a Universal Commerce Protocol checkout session, which only the user completes."""

import asyncio
from collections import Counter
from typing import Any, TypeVar
from uuid import uuid4

import httpx2
from pydantic import BaseModel, ValidationError

from tuppence.checkouts.adapters.base import (
    CheckoutError,
    CheckoutRequest,
    PreparedCheckout,
    get_country_code,
    omit_empty_values,
    split_name,
)
from tuppence.checkouts.adapters.ucp_profile import PROFILE_PATH, SHOPPING_SERVICE, UCP_VERSION
from tuppence.checkouts.adapters.ucp_schemas import (
    BusinessProfile,
    CheckoutSession,
    ProfileMetadata,
)
from tuppence.checkouts.models import FailureReason
from tuppence.checkouts.schemas import PolicyLink
from tuppence.core.http_client import FetchError, PublicHttpClient

WEB_URL_PREFIXES = ("https://", "http://")
FAILURE_REASON_BY_CODE = {
    "out_of_stock": FailureReason.SOLD_OUT,
    "item_unavailable": FailureReason.SOLD_OUT,
    "address_undeliverable": FailureReason.ADDRESS_UNDELIVERABLE,
}
TITLE_BY_LINK_TYPE = {
    "terms_of_service": "Terms",
    "privacy_policy": "Privacy",
    "refund_policy": "Refunds",
    "shipping_policy": "Delivery",
    "faq": "Help",
}

DocumentT = TypeVar("DocumentT", bound=BaseModel)


class UcpAdapter:
    def __init__(self, http_client: PublicHttpClient, public_url: str) -> None:
        self._http_client = http_client
        self._public_url = public_url

    def prepare_checkout(self, request: CheckoutRequest) -> PreparedCheckout:
        try:
            checkout_session = asyncio.run(self._create_session(request))
        except FetchError as error:
            raise _create_retailer_error(str(error)) from None
        _check_usability(checkout_session)
        _check_quantities(checkout_session, request)
        _check_total(checkout_session, request)
        return PreparedCheckout(checkout_session.continue_url, _list_policy_links(checkout_session))

    async def _create_session(self, request: CheckoutRequest) -> CheckoutSession:
        endpoint = await self._discover_endpoint(request.website_url)
        response = await self._http_client.fetch_response(
            f"{endpoint}/checkout-sessions",
            method="POST",
            headers={
                "UCP-Agent": f'profile="{self._public_url}{PROFILE_PATH}"',
                "Idempotency-Key": str(request.checkout_id),
                "Request-Id": str(uuid4()),
            },
            json=_build_request_body(request),
        )
        return _parse_response(CheckoutSession, response)

    async def _discover_endpoint(self, website_url: str) -> str:
        profile = await self._fetch_profile(website_url + PROFILE_PATH)
        if versioned_profile_url := profile.supported_versions.get(UCP_VERSION):
            profile = await self._fetch_profile(versioned_profile_url)
        for service in profile.services.get(SHOPPING_SERVICE, []):
            if profile.version == UCP_VERSION and service.transport == "rest" and service.endpoint:
                return service.endpoint.rstrip("/")
        raise _create_retailer_error(f"profile has no REST endpoint for version {UCP_VERSION}")

    async def _fetch_profile(self, url: str) -> ProfileMetadata:
        response = await self._http_client.fetch_response(url)
        if response.url != url:
            raise _create_retailer_error("profile request was redirected, which UCP forbids")
        return _parse_response(BusinessProfile, response).ucp


def _parse_response(model: type[DocumentT], response: httpx2.Response) -> DocumentT:
    if not response.is_success:
        raise _create_retailer_error(f"{model.__name__} response has status {response.status_code}")
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        raise _create_retailer_error(f"{model.__name__} response is malformed") from None


def _build_request_body(request: CheckoutRequest) -> dict[str, Any]:
    address = request.address
    buyer = {
        **split_name(request.buyer_name),
        "email": request.buyer_email,
        "phone_number": request.buyer_phone,
    }
    destination = {
        **split_name(address.recipient_name),
        "street_address": address.line1,
        "extended_address": address.line2,
        "address_locality": address.city,
        "postal_code": address.postcode,
        "address_country": get_country_code(address.postcode),
    }
    return {
        "line_items": [
            {"item": {"id": line.retailer_item_id}, "quantity": line.quantity}
            for line in request.lines
        ],
        "buyer": omit_empty_values(buyer),
        "fulfillment": {
            "methods": [{"type": "shipping", "destinations": [omit_empty_values(destination)]}]
        },
    }


def _check_usability(checkout_session: CheckoutSession) -> None:
    """Other errors, such as a missing phone number, are resolved on the retailer's page."""
    errors = [message for message in checkout_session.messages if message.type == "error"]
    for error in errors:
        if error.code in FAILURE_REASON_BY_CODE:
            raise CheckoutError(FAILURE_REASON_BY_CODE[error.code], f"error code is {error.code}")
    if any(error.severity == "unrecoverable" for error in errors):
        raise _create_retailer_error("session has an unrecoverable error")
    if not checkout_session.continue_url.startswith(WEB_URL_PREFIXES):
        raise _create_retailer_error("continue_url is missing or is not HTTP")


def _check_quantities(checkout_session: CheckoutSession, request: CheckoutRequest) -> None:
    """A retailer that is short of stock can lower a quantity with only a warning."""
    quantities: Counter[str] = Counter()
    for line_item in checkout_session.line_items:
        quantities[line_item.item.id] += line_item.quantity
    for line in request.lines:
        if quantities[line.retailer_item_id] < line.quantity:
            detail = f"session has fewer than {line.quantity} of offer {line.offer_id}"
            raise CheckoutError(FailureReason.SOLD_OUT, detail)


def _check_total(checkout_session: CheckoutSession, request: CheckoutRequest) -> None:
    amounts = {total.type: total.amount for total in checkout_session.totals}
    if checkout_session.currency != "GBP" or "total" not in amounts:
        raise _create_retailer_error("session has no total in GBP")
    # The total omits delivery until a delivery option is selected.
    live_total_pence = amounts["total"] + (
        0 if "fulfillment" in amounts else request.delivery_pence
    )
    if live_total_pence > request.subtotal_pence:
        detail = f"live total {live_total_pence} exceeds the approved {request.subtotal_pence}"
        raise CheckoutError(FailureReason.PRICE_INCREASED, detail)


def _list_policy_links(checkout_session: CheckoutSession) -> list[PolicyLink]:
    return [
        PolicyLink(title=title, url=link.url)
        for link in checkout_session.links
        if (title := link.title or TITLE_BY_LINK_TYPE.get(link.type))
        and link.url.startswith(WEB_URL_PREFIXES)
    ]


def _create_retailer_error(detail: str) -> CheckoutError:
    return CheckoutError(FailureReason.RETAILER_ERROR, detail)
