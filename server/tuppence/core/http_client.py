"""The HTTP client for addresses that third parties supply, such as a feed's product links."""

import asyncio
import socket
from collections.abc import AsyncIterator, Awaitable, Callable, Mapping
from contextlib import asynccontextmanager
from ipaddress import ip_address

import httpx2

MAX_RESPONSE_BYTES = 5 * 1024 * 1024
TIMEOUT_SECONDS = 5.0
MAX_REDIRECT_COUNT = 5
USER_AGENT = "Tuppence/1.0"

HostResolver = Callable[[str], Awaitable[list[str]]]


class FetchError(Exception):
    """The request was refused, failed or exceeded a limit. The message never holds a full URL."""


async def resolve_host(host: str) -> list[str]:
    results = await asyncio.get_running_loop().getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [str(socket_address[0]) for *_, socket_address in results]


class PublicAddressTransport(httpx2.AsyncBaseTransport):
    """Refuses private addresses, on the first request and on every redirect."""

    def __init__(
        self, transport: httpx2.AsyncBaseTransport, resolver: HostResolver, allow_loopback: bool
    ) -> None:
        self._transport = transport
        self._resolver = resolver
        self._allow_loopback = allow_loopback

    async def handle_async_request(self, request: httpx2.Request) -> httpx2.Response:
        host = request.url.raw_host.decode()
        addresses = [ip_address(address) for address in await self._resolver(host)]
        for address in addresses:
            if not (address.is_global or (self._allow_loopback and address.is_loopback)):
                raise FetchError(f"host {host} resolves to the non-public address {address}")

        # Connect to a checked address, so that a second DNS answer cannot differ.
        pinned_address = min(addresses, key=lambda address: address.version)
        pinned_request = httpx2.Request(
            request.method,
            request.url.copy_with(host=str(pinned_address)),
            headers=request.headers,
            stream=request.stream,
            extensions={**request.extensions, "sni_hostname": host},
        )
        return await self._transport.handle_async_request(pinned_request)

    async def aclose(self) -> None:
        await self._transport.aclose()


class PublicHttpClient:
    def __init__(
        self,
        *,
        allow_loopback: bool = False,
        transport: httpx2.AsyncBaseTransport | None = None,
        resolver: HostResolver = resolve_host,
    ) -> None:
        self._allow_loopback = allow_loopback
        self._transport = transport
        self._resolver = resolver
        self._ssl_context = httpx2.create_ssl_context()

    @asynccontextmanager
    async def open_stream(
        self,
        url: str,
        *,
        method: str = "GET",
        headers: Mapping[str, str] | None = None,
        json: object = None,
        timeout_seconds: float = TIMEOUT_SECONDS,
    ) -> AsyncIterator[httpx2.Response]:
        """Yield an unread response. `timeout_seconds` covers the whole `async with` block."""
        transport = self._transport or httpx2.AsyncHTTPTransport(verify=self._ssl_context)
        client = httpx2.AsyncClient(
            transport=PublicAddressTransport(transport, self._resolver, self._allow_loopback),
            headers={"User-Agent": USER_AGENT},
            follow_redirects=True,
            max_redirects=MAX_REDIRECT_COUNT,
            timeout=None,
            trust_env=False,
        )
        try:
            async with (
                asyncio.timeout(timeout_seconds),
                client,
                client.stream(method, url, headers=headers, json=json) as response,
            ):
                yield response
        except TimeoutError:
            raise FetchError(f"request exceeded timeout_seconds={timeout_seconds}") from None
        except (httpx2.HTTPError, httpx2.InvalidURL, OSError, UnicodeError) as error:
            raise FetchError(f"request failed with {type(error).__name__}") from None

    async def fetch_response(
        self,
        url: str,
        *,
        method: str = "GET",
        headers: Mapping[str, str] | None = None,
        json: object = None,
    ) -> httpx2.Response:
        """Return a response of any status, read within MAX_RESPONSE_BYTES and TIMEOUT_SECONDS."""
        content = bytearray()
        async with self.open_stream(url, method=method, headers=headers, json=json) as response:
            async for chunk in response.aiter_bytes():
                content += chunk
                if len(content) > MAX_RESPONSE_BYTES:
                    raise FetchError(f"response body exceeds {MAX_RESPONSE_BYTES} bytes")
        return httpx2.Response(
            response.status_code,
            headers={"Content-Type": response.headers.get("Content-Type", "")},
            content=bytes(content),
            request=response.request,
        )
