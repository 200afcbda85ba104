"""Sends authenticated requests to one bank, and converts its failures to BankError."""

from collections.abc import Iterator
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from email.utils import parsedate_to_datetime
from http import HTTPStatus
from uuid import uuid4

import httpx2
from joserfc.jwk import RSAKey
from pydantic import BaseModel, ConfigDict

from tuppence.banking.open_banking.jwts import sign_claims
from tuppence.banking.open_banking.responses import (
    ModelT,
    PageBody,
    TokenBody,
    parse_body,
    parse_error_codes,
)
from tuppence.banking.provider import BankAccess, BankError, BankRateLimitError
from tuppence.core.clock import get_now
from tuppence.settings import BaseUrl

ASSERTION_TYPE = "urn:ietf:params:oauth:client-assertion-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(minutes=5)
DEFAULT_RETRY_AFTER = timedelta(minutes=15)
MAX_PAGE_COUNT = 1000


class BankRegistration(BaseModel):
    model_config = ConfigDict(extra="forbid")

    id: str
    name: str
    client_id: str
    issuer: str
    authorization_url: str
    token_url: str
    jwks_url: str
    # Ends with "/aisp".
    api_url: BaseUrl


class BankStatusError(BankError):
    def __init__(self, response: httpx2.Response) -> None:
        self.status = response.status_code
        self.codes = parse_error_codes(response.content)
        interaction_id = response.request.headers["x-fapi-interaction-id"]
        super().__init__(
            f"status={self.status} codes={sorted(self.codes)} interaction_id={interaction_id}"
        )


class BankClient:
    def __init__(self, bank: BankRegistration, signing_key: RSAKey, http: httpx2.Client) -> None:
        self.bank = bank
        self._signing_key = signing_key
        self._http = http

    def fetch_jwks(self) -> bytes:
        return self._send_request("GET", self.bank.jwks_url)

    def request_tokens(self, grant_type: str, **parameters: str) -> TokenBody:
        client_id = self.bank.client_id
        claims = {"iss": client_id, "sub": client_id, "aud": self.bank.token_url}
        form = {
            "grant_type": grant_type,
            "client_id": client_id,
            "client_assertion_type": ASSERTION_TYPE,
            "client_assertion": sign_claims(claims, self._signing_key, ASSERTION_LIFETIME),
            **parameters,
        }
        return parse_body(TokenBody, self._send_request("POST", self.bank.token_url, form=form))

    def send_client_request(self, method: str, path: str, json: object = None) -> bytes:
        """Call the API as Tuppence itself, and not for a user."""
        try:
            token = self.request_tokens("client_credentials", scope="accounts").access_token
        except BankStatusError as error:
            # Callers would otherwise read the token endpoint's status as that of `path`.
            raise BankError(f"client_credentials grant failed: {error}") from None
        headers = {"Authorization": f"Bearer {token}"}
        return self._send_request(method, self.bank.api_url + path, headers, json=json)

    def fetch_pages(
        self, access: BankAccess, path: str, model: type[PageBody[ModelT]]
    ) -> Iterator[list[ModelT]]:
        headers = {"Authorization": f"Bearer {access.tokens.access_token}"}
        if access.customer_address is not None:
            headers["x-fapi-customer-ip-address"] = access.customer_address
        url = self.bank.api_url + path
        visited_urls: set[str] = set()
        while url not in visited_urls and len(visited_urls) < MAX_PAGE_COUNT:
            visited_urls.add(url)
            page = parse_body(model, self._send_request("GET", url, headers))
            yield page.items or []
            if not page.next_url:
                return
            url = _resolve_next_url(url, page.next_url)
        raise BankError(f"Links.Next repeats a page or exceeds {MAX_PAGE_COUNT} pages")

    def _send_request(
        self,
        method: str,
        url: str,
        headers: dict[str, str] | None = None,
        *,
        form: dict[str, str] | None = None,
        json: object = None,
    ) -> bytes:
        headers = {"x-fapi-interaction-id": str(uuid4()), **(headers or {})}
        try:
            response = self._http.request(method, url, headers=headers, data=form, json=json)
        except httpx2.HTTPError as error:
            raise BankError(f"request failed with {type(error).__name__}") from None
        if response.is_success:
            return response.content
        retry_after = response.headers.get("Retry-After", "")
        if retry_after or response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
            raise BankRateLimitError(_parse_retry_after(retry_after))
        raise BankStatusError(response)


def _resolve_next_url(current_url: str, link: str) -> str:
    """Refuse another origin, which would receive the access token."""
    current = httpx2.URL(current_url)
    with suppress(httpx2.InvalidURL):
        url = current.join(link)
        if (url.scheme, url.userinfo, url.netloc) == (current.scheme, b"", current.netloc):
            return str(url)
    raise BankError(f"Links.Next must stay on the origin of {current.host}")


def _parse_retry_after(value: str) -> datetime:
    """The header holds seconds or an HTTP date."""
    with suppress(OverflowError, ValueError):
        if value.isdecimal():
            return get_now() + timedelta(seconds=int(value))
        retry_at = parsedate_to_datetime(value)
        return retry_at.replace(tzinfo=retry_at.tzinfo or UTC)
    return get_now() + DEFAULT_RETRY_AFTER
