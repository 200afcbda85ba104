import asyncio

import httpx2
import pytest

from tests.support.http import PUBLIC_ADDRESS, create_fake_http_client
from tuppence.core.http_client import MAX_RESPONSE_BYTES, FetchError

URL = "https://shop.example/lamp"


def fetch_response(client):
    return asyncio.run(client.fetch_response(URL))


def test_client_connects_to_the_address_that_it_checked():
    client = create_fake_http_client(
        {URL: lambda request: httpx2.Response(200, text=request.url.host)}
    )

    assert fetch_response(client).text == PUBLIC_ADDRESS


def test_relative_redirect_is_followed_on_the_same_host():
    client = create_fake_http_client(
        {
            URL: httpx2.Response(302, headers={"Location": "/new-lamp"}),
            "https://shop.example/new-lamp": httpx2.Response(200, text="Lamp"),
        }
    )

    assert fetch_response(client).text == "Lamp"


@pytest.mark.parametrize("address", ["127.0.0.1", "10.0.0.5", "::1", "fd00::5"])
def test_host_with_a_private_address_is_refused(address):
    client = create_fake_http_client({URL: httpx2.Response(200)}, {"shop.example": address})

    with pytest.raises(FetchError, match="non-public"):
        fetch_response(client)


def test_redirect_to_a_private_address_is_refused():
    redirect = httpx2.Response(302, headers={"Location": "http://intranet.example/"})
    client = create_fake_http_client({URL: redirect}, {"intranet.example": "192.168.1.5"})

    with pytest.raises(FetchError, match="non-public"):
        fetch_response(client)


def test_oversized_response_is_refused():
    response = httpx2.Response(200, content=bytes(MAX_RESPONSE_BYTES + 1))

    with pytest.raises(FetchError, match="exceeds"):
        fetch_response(create_fake_http_client({URL: response}))
