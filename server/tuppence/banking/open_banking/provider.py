from collections.abc import Iterable
from contextlib import suppress
from datetime import UTC, date, datetime, time, timedelta
from http import HTTPStatus
from http.cookiejar import CookieJar, DefaultCookiePolicy
from itertools import chain
from urllib.parse import quote

import httpx2
from joserfc.jwk import RSAKey

from tuppence.banking.open_banking.client import BankClient, BankRegistration, BankStatusError
from tuppence.banking.open_banking.conversion import convert_accounts, convert_transactions
from tuppence.banking.open_banking.jwts import calculate_half_hash, sign_claims, verify_id_token
from tuppence.banking.open_banking.responses import (
    AccountItem,
    ConsentBody,
    ModelT,
    PageBody,
    TransactionItem,
    parse_body,
)
from tuppence.banking.provider import (
    AccessTokenExpiredError,
    AuthorizationRequest,
    AuthorizationResponse,
    BankAccess,
    BankError,
    BankTokens,
    ConnectedAccount,
    Consent,
    ConsentExpiredError,
    Institution,
)
from tuppence.banking.transactions import BankTransaction
from tuppence.core.clock import UK_TIME_ZONE, get_today
from tuppence.core.http_client import USER_AGENT

PERMISSIONS = (
    "ReadAccountsDetail",
    "ReadTransactionsDetail",
    "ReadTransactionsDebits",
    "ReadTransactionsCredits",
)
CONSENTS_PATH = "/account-access-consents"
TIMEOUT_SECONDS = 20
REQUEST_OBJECT_LIFETIME = timedelta(minutes=30)
# Whole days within the 90 that a bank shares without a recent authentication.
RECENT_HISTORY = timedelta(days=89)

# Versions 4 and 3.
ENDED_CONSENT_STATUSES = {"EXPD", "CANC", "RJCT", "Revoked", "Rejected"}
ENDED_CONSENT_CODES = {
    "U028",
    "U009",
    "UK.OBIE.Reauthenticate",
    "UK.OBIE.Resource.InvalidConsentStatus",
}
NOT_FOUND_CODES = {"U011", "UK.OBIE.Resource.NotFound"}


class ReadRefusedError(BankError):
    """The bank refused a read under a consent that is still valid."""


class OpenBankingProvider:
    def __init__(
        self,
        banks: Iterable[BankRegistration],
        *,
        signing_key: RSAKey,
        redirect_uri: str,
        transport: httpx2.BaseTransport,
    ) -> None:
        http = httpx2.Client(
            transport=transport,
            headers={"Accept": "application/json", "User-Agent": USER_AGENT},
            # The client serves every user, so it must keep no cookie.
            cookies=CookieJar(DefaultCookiePolicy(allowed_domains=[])),
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
        )
        self._clients_by_id = {bank.id: BankClient(bank, signing_key, http) for bank in banks}
        self._signing_key = signing_key
        self._redirect_uri = redirect_uri

    def list_institutions(self) -> list[Institution]:
        banks = [client.bank for client in self._clients_by_id.values()]
        return [Institution(bank.id, bank.name) for bank in banks]

    def create_consent(
        self, institution_id: str, *, state: str, nonce: str
    ) -> AuthorizationRequest:
        client = self._get_client(institution_id)
        # No ExpirationDateTime: the user reconfirms with us, without visiting the bank.
        body = {"Data": {"Permissions": PERMISSIONS}, "Risk": {}}
        consent = parse_body(ConsentBody, client.send_client_request("POST", CONSENTS_PATH, body))
        url = self._build_authorization_url(client.bank, consent.id, state, nonce)
        return AuthorizationRequest(consent.id, url)

    def exchange_code(
        self, consent: Consent, response: AuthorizationResponse, *, nonce: str
    ) -> BankTokens:
        client = self._get_client(consent.institution_id)
        jwks = client.fetch_jwks()
        claims = {
            "iss": client.bank.issuer,
            "aud": client.bank.client_id,
            "nonce": nonce,
            "openbanking_intent_id": consent.id,
        }
        hashes = {
            "c_hash": calculate_half_hash(response.code),
            "s_hash": calculate_half_hash(response.state),
        }
        verify_id_token(response.id_token, jwks, claims | hashes)
        body = client.request_tokens(
            "authorization_code", code=response.code, redirect_uri=self._redirect_uri
        )
        if body.id_token is not None:
            verify_id_token(body.id_token, jwks, claims)
        return BankTokens(body.access_token, body.refresh_token)

    def refresh_tokens(self, access: BankAccess) -> BankTokens:
        refresh_token = access.tokens.refresh_token
        if refresh_token is None:
            raise ConsentExpiredError("the access token expired and there is no refresh token")
        self._check_consent_status(access.consent)
        client = self._get_client(access.consent.institution_id)
        try:
            body = client.request_tokens("refresh_token", refresh_token=refresh_token)
        except BankStatusError as error:
            if "invalid_grant" in error.codes:
                raise ConsentExpiredError(str(error)) from None
            raise
        return BankTokens(body.access_token, body.refresh_token or refresh_token)

    def list_accounts(self, access: BankAccess) -> list[ConnectedAccount]:
        pages = self._read_pages(access, "/accounts", PageBody[AccountItem])
        return convert_accounts(access.consent.institution_id, chain.from_iterable(pages))

    def get_transactions(
        self, access: BankAccess, account_id: str, since: date
    ) -> list[BankTransaction]:
        """Read from `since`, or only the recent history if the bank refuses more."""
        recent_start_date = get_today() - RECENT_HISTORY
        if since < recent_start_date:
            with suppress(ConsentExpiredError, ReadRefusedError):
                return self._read_transactions(access, account_id, since)
        return self._read_transactions(access, account_id, max(since, recent_start_date))

    def revoke(self, consent: Consent) -> None:
        with suppress(ConsentExpiredError):
            self._send_consent_request("DELETE", consent)

    def _get_client(self, institution_id: str) -> BankClient:
        if institution_id not in self._clients_by_id:
            raise BankError(f"institution_id {institution_id} is not configured")
        return self._clients_by_id[institution_id]

    def _build_authorization_url(
        self, bank: BankRegistration, consent_id: str, state: str, nonce: str
    ) -> str:
        parameters = {
            "response_type": "code id_token",
            "client_id": bank.client_id,
            "redirect_uri": self._redirect_uri,
            "scope": "openid accounts",
            "state": state,
            "nonce": nonce,
        }
        id_token_claims = {
            "openbanking_intent_id": {"value": consent_id, "essential": True},
            "acr": {"values": ["urn:openbanking:psd2:sca"], "essential": True},
        }
        claims = {
            "iss": bank.client_id,
            "aud": bank.issuer,
            "claims": {"id_token": id_token_claims},
        }
        request = sign_claims({**parameters, **claims}, self._signing_key, REQUEST_OBJECT_LIFETIME)
        url = httpx2.URL(bank.authorization_url)
        return str(url.copy_merge_params(parameters | {"request": request}))

    def _read_transactions(
        self, access: BankAccess, account_id: str, since: date
    ) -> list[BankTransaction]:
        start_at = datetime.combine(since, time.min, UK_TIME_ZONE).astimezone(UTC)
        query = f"fromBookingDateTime={start_at:%Y-%m-%dT%H:%M:%S}"
        path = f"/accounts/{quote(account_id, safe='')}/transactions?{query}"
        rows = convert_transactions(self._read_pages(access, path, PageBody[TransactionItem]))
        # A bank that reads the filter as local time also returns part of the previous day.
        return [row for row in rows if row.date >= since]

    def _read_pages(
        self, access: BankAccess, path: str, model: type[PageBody[ModelT]]
    ) -> list[list[ModelT]]:
        client = self._get_client(access.consent.institution_id)
        try:
            return list(client.fetch_pages(access, path, model))
        except BankStatusError as error:
            if error.codes & ENDED_CONSENT_CODES:
                raise ConsentExpiredError(str(error)) from None
            if error.status == HTTPStatus.UNAUTHORIZED:
                raise AccessTokenExpiredError(str(error)) from None
            if error.status in (HTTPStatus.BAD_REQUEST, HTTPStatus.FORBIDDEN):
                self._check_consent_status(access.consent)
                raise ReadRefusedError(str(error)) from None
            raise

    def _check_consent_status(self, consent: Consent) -> None:
        status = parse_body(ConsentBody, self._send_consent_request("GET", consent)).status
        if status in ENDED_CONSENT_STATUSES:
            raise ConsentExpiredError(f"consent status is {status}")

    def _send_consent_request(self, method: str, consent: Consent) -> bytes:
        path = f"{CONSENTS_PATH}/{quote(consent.id, safe='')}"
        try:
            return self._get_client(consent.institution_id).send_client_request(method, path)
        except BankStatusError as error:
            is_missing = error.status == HTTPStatus.NOT_FOUND or error.codes & NOT_FOUND_CODES
            if is_missing or error.codes & ENDED_CONSENT_CODES:
                raise ConsentExpiredError(str(error)) from None
            raise
