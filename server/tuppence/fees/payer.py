"""The fee payment interface and its HTTP gateway adapter. docs/gateways.md gives the contract."""

from enum import StrEnum
from typing import Annotated, Protocol, TypeVar
from uuid import UUID

import httpx2
from pydantic import Field, HttpUrl, ValidationError

from tuppence.core.gateway_client import create_gateway_client
from tuppence.core.schemas import ApiModel, ShortText
from tuppence.settings import Settings

ResponseT = TypeVar("ResponseT", bound=ApiModel)


class FeeGatewayError(Exception):
    """The gateway gave no valid answer. The call may or may not have taken effect."""


class PaymentStatus(StrEnum):
    PAID = "paid"
    FAILED = "failed"


class GatewayCard(ApiModel):
    customer_id: UUID
    token: Annotated[str, Field(min_length=1)]
    brand: ShortText
    last_four: Annotated[str, Field(pattern=r"^[0-9]{4}$")]


class FeePayer(Protocol):
    """Every method can raise FeeGatewayError."""

    def create_card_page(self, user_id: UUID, *, setup_id: UUID, return_url: str) -> str:
        """Return the URL of the gateway's page on which the user enters a card."""

    def fetch_card(self, setup_id: UUID) -> GatewayCard | None:
        """Return the card entered on that page, or None if there is none yet."""

    def charge(
        self, user_id: UUID, amount_pence: int, *, card_token: str, idempotency_key: UUID
    ) -> PaymentStatus: ...

    def refund(self, charge_id: UUID, amount_pence: int, *, idempotency_key: UUID) -> PaymentStatus:
        """Return a positive `amount_pence` to the card that paid `charge_id`."""

    def delete_customer(self, user_id: UUID) -> None:
        """Delete the user's cards at the gateway. Their charges can still be refunded."""


class _CardPageResponse(ApiModel):
    url: HttpUrl


class _CardSetupResponse(ApiModel):
    card: GatewayCard | None


class _PaymentResponse(ApiModel):
    status: PaymentStatus


class HttpFeePayer:
    def __init__(self, client: httpx2.Client) -> None:
        self._client = client

    def create_card_page(self, user_id: UUID, *, setup_id: UUID, return_url: str) -> str:
        body = {"customerId": str(user_id), "returnUrl": return_url}
        request = self._client.build_request("PUT", f"/card-setups/{setup_id}", json=body)
        return str(self._send_request(request, _CardPageResponse).url)

    def fetch_card(self, setup_id: UUID) -> GatewayCard | None:
        request = self._client.build_request("GET", f"/card-setups/{setup_id}")
        return self._send_request(request, _CardSetupResponse).card

    def charge(
        self, user_id: UUID, amount_pence: int, *, card_token: str, idempotency_key: UUID
    ) -> PaymentStatus:
        body = {"customerId": str(user_id), "cardToken": card_token, "amountPence": amount_pence}
        return self._send_payment("/charges", body, idempotency_key)

    def refund(self, charge_id: UUID, amount_pence: int, *, idempotency_key: UUID) -> PaymentStatus:
        body = {"chargeKey": str(charge_id), "amountPence": amount_pence}
        return self._send_payment("/refunds", body, idempotency_key)

    def delete_customer(self, user_id: UUID) -> None:
        self._send_request(self._client.build_request("DELETE", f"/customers/{user_id}"), ApiModel)

    def _send_payment(self, path: str, body: object, idempotency_key: UUID) -> PaymentStatus:
        headers = {"Idempotency-Key": str(idempotency_key)}
        request = self._client.build_request("POST", path, json=body, headers=headers)
        return self._send_request(request, _PaymentResponse).status

    def _send_request(self, request: httpx2.Request, model: type[ResponseT]) -> ResponseT:
        try:
            return model.model_validate_json(self._client.send(request).raise_for_status().content)
        except httpx2.HTTPError as error:
            raise FeeGatewayError(f"fee gateway failed with {type(error).__name__}") from error
        except ValidationError:
            # The cause is dropped because it quotes the body, which can hold a card token.
            raise FeeGatewayError(f"fee gateway response is not a {model.__name__}") from None


def create_fee_payer(settings: Settings) -> FeePayer | None:
    if settings.fee_gateway_url is None:
        return None
    return HttpFeePayer(create_gateway_client(settings.fee_gateway_url, settings.fee_gateway_key))
