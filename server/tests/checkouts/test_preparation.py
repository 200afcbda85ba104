from threading import Barrier

import pytest

from tests.support.basket import add_new_offer
from tests.support.checkouts import prepare_checkouts
from tests.support.ucp import (
    PROFILE_URL,
    SESSIONS_URL,
    build_profile,
    build_session,
    create_ucp_retailer,
)

BARRIER_TIMEOUT_SECONDS = 4


@pytest.fixture(autouse=True)
def profile(responses_by_url):
    responses_by_url[PROFILE_URL] = build_profile()


def add_mugs(client, session):
    retailer = create_ucp_retailer(session)
    add_new_offer(client, session, 2, retailer=retailer, sku="mug", price_pence=2000)


def test_retailers_are_called_concurrently(client, session, runtime, responses_by_url):
    barrier = Barrier(3, timeout=BARRIER_TIMEOUT_SECONDS)

    def respond_after_barrier(_request):
        barrier.wait()
        return build_session()

    responses_by_url[SESSIONS_URL] = respond_after_barrier
    for _ in range(barrier.parties):
        add_mugs(client, session)

    checkouts = prepare_checkouts(client, runtime)

    assert [checkout["status"] for checkout in checkouts] == ["ready"] * 3


def test_adapter_exception_fails_only_its_checkout(client, session, runtime, responses_by_url):
    def raise_error(_request):
        raise ZeroDivisionError

    responses_by_url[SESSIONS_URL] = raise_error
    add_mugs(client, session)
    add_new_offer(client, session)

    checkouts = prepare_checkouts(client, runtime)

    assert [checkout["status"] for checkout in checkouts] == ["failed", "ready"]
