import httpx2

from tuppence.core.http_client import PublicHttpClient

PUBLIC_ADDRESS = "93.184.215.14"


def create_fake_http_client(responses_by_url, addresses_by_host=None):
    """Return the real client on a mock transport and resolver, so that it opens no socket.

    A value of `responses_by_url` is a response, or a function from the request to one.
    """

    async def resolve_host(host):
        return [(addresses_by_host or {}).get(host, PUBLIC_ADDRESS)]

    def handle_request(request):
        url = f"{request.url.scheme}://{request.headers['Host']}{request.url.raw_path.decode()}"
        response = responses_by_url.get(url, httpx2.Response(404))
        return response(request) if callable(response) else response

    return PublicHttpClient(transport=httpx2.MockTransport(handle_request), resolver=resolve_host)
