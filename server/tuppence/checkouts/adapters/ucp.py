"""Creates a Universal Commerce Protocol checkout session, which only the user completes."""

import asyncio
from typing import Any, TypeVar
from uuid import uuid4

import httpx2
from pydantic import BaseModel, ValidationError

from tuppence.checkouts.adapters.base import (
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
from tuppence.checkouts.adapters.ucp_session import (
    create_retailer_error,
    parse_session,
    require_https,
)
from tuppence.core.http_client import FetchError, PublicHttpClient

DocumentT = TypeVar("DocumentT", bound=BaseModel)


class UcpAdapter:
    def __init__(self, http_client: PublicHttpClient, public_url: str) -> None:
        self._http_client = http_client
        self._public_url = public_url

    def prepare_checkout(self, request: CheckoutRequest) -> PreparedCheckout:
        try:
            checkout_session = asyncio.run(self._create_session(request))
        except FetchError as error:
            raise create_retailer_error(str(error)) from None
        return parse_session(checkout_session, request)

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
            require_https("supported_versions entry", versioned_profile_url, website_url)
            profile = await self._fetch_profile(versioned_profile_url)
        for service in profile.services.get(SHOPPING_SERVICE, []):
            if profile.version == UCP_VERSION and service.transport == "rest" and service.endpoint:
                require_https("endpoint", service.endpoint, website_url)
                return service.endpoint.rstrip("/")
        raise create_retailer_error(f"profile has no REST endpoint for version {UCP_VERSION}")

    async def _fetch_profile(self, url: str) -> ProfileMetadata:
        response = await self._http_client.fetch_response(url)
        if response.url != url:
            raise create_retailer_error("profile request was redirected, which UCP forbids")
        return _parse_response(BusinessProfile, response).ucp


def _parse_response(model: type[DocumentT], response: httpx2.Response) -> DocumentT:
    if not response.is_success:
        raise create_retailer_error(f"{model.__name__} response has status {response.status_code}")
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        raise create_retailer_error(f"{model.__name__} response is malformed") from None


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
