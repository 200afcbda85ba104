"""Runs the real adapter against the demo bank, in process."""

from urllib.parse import parse_qsl, urlsplit

import httpx2
from lxml import html

from tests.support.banking import fetch_authorization_url
from tests.support.demo_sites import sites_client


class DemoBankTransport(httpx2.BaseTransport):
    """A request whose URL contains a key of `responses_by_substring` gets that response instead."""

    def __init__(self):
        self.requests = []
        self.responses_by_substring = {}

    def handle_request(self, request):
        self.requests.append(request)
        for substring, response in self.responses_by_substring.items():
            if substring in str(request.url):
                return response
        response = sites_client.request(
            request.method, request.url, headers=request.headers, content=request.read()
        )
        return httpx2.Response(response.status_code, content=response.content)


def authorize_demo_bank(client, *, is_allowed=True):
    """Answer the consent page, and return the parameters in the redirect's fragment."""
    url = fetch_authorization_url(client)
    response = sites_client.post(url, data={"is_allowed": is_allowed}, follow_redirects=False)
    return dict(parse_qsl(urlsplit(response.headers["Location"]).fragment))


def expire_newest_consent():
    [form, *_] = html.fromstring(sites_client.get("/bank/").text).forms
    sites_client.post(form.action).raise_for_status()
