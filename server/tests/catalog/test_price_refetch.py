import asyncio
import json
from datetime import timedelta
from uuid import uuid4

import httpx2
import pytest
from sqlalchemy import true

from tests.support.catalog import create_offer
from tests.support.feeds import GTIN, OTHER_GTIN
from tests.support.http import create_fake_http_client
from tests.support.jobs import run_due_jobs
from tests.support.records import list_records
from tuppence.catalog import price_refetch
from tuppence.catalog.locks import lock_rows
from tuppence.catalog.models import Condition, Offer, Product
from tuppence.catalog.price_refetch import (
    FetchedPrice,
    apply_fetched_prices,
    fetch_current_prices,
    is_offer_stale,
)
from tuppence.core.clock import get_now

URL = "https://shop.example/lamp?variant=42"
PRICE = {"@type": "Offer", "price": "42.50", "priceCurrency": "GBP"}
OTHER_PRICE = PRICE | {"price": "9.00"}
PRODUCT = {"@type": "Product", "sku": "LAMP-1", "offers": PRICE}


def build_offer(url=URL, **product_fields):
    defaults = {"gtin": f"0{GTIN}", "condition": Condition.NEW, "pack_count": 1}
    return Offer(id=uuid4(), sku="LAMP-1", url=url, product=Product(**defaults | product_fields))


def build_page(document):
    scripts = (
        f'<script type="application/ld+json">{content}</script>'
        for content in ("{malformed", json.dumps(document))
    )
    return httpx2.Response(200, html="".join(scripts))


def fetch_price(response, **product_fields):
    offer = build_offer(**product_fields)
    return fetch_current_prices(create_fake_http_client({URL: response}), [offer])[offer.id]


@pytest.mark.parametrize(("age_hours", "expected"), [(23, False), (25, True)])
def test_offer_is_stale_after_24_hours(age_hours, expected):
    assert is_offer_stale(Offer(fetched_at=get_now() - timedelta(hours=age_hours))) is expected


@pytest.mark.parametrize(
    "document",
    [
        PRODUCT,
        PRODUCT | {"offers": [PRICE | {"price": 42.5}]},
        {"gtin13": int(GTIN), "offers": PRICE},
        [{"sku": "RELATED", "offers": OTHER_PRICE}, PRODUCT],
        PRODUCT | {"isRelatedTo": {"offers": OTHER_PRICE}},
        [{"sku": "SIX-PACK", "gtin": GTIN, "offers": OTHER_PRICE}, PRODUCT],
        PRODUCT | {"offers": [OTHER_PRICE | {"itemCondition": "schema:UsedCondition"}, PRICE]},
        PRODUCT | {"offers": [OTHER_PRICE | {"priceCurrency": "EUR"}, PRICE]},
        PRODUCT | {"offers": [OTHER_PRICE | {"sku": "LAMP-2"}, PRICE | {"sku": "LAMP-1"}]},
        PRODUCT | {"offers": {"@type": "AggregateOffer", "lowPrice": 9, "offers": [PRICE]}},
        PRODUCT | {"offers": {"lowPrice": 42.5, "highPrice": 42.5, "priceCurrency": "GBP"}},
        PRODUCT
        | {"offers": {"priceSpecification": [OTHER_PRICE | {"priceType": "ListPrice"}, PRICE]}},
        {"hasVariant": [{"sku": "LAMP-2", "offers": OTHER_PRICE}, PRODUCT]},
        {"@graph": [PRODUCT | {"offers": {"@id": "#offer"}}, PRICE | {"@id": "#offer"}]},
        PRICE | {"itemOffered": {"sku": "LAMP-1"}},
        {"offers": [OTHER_PRICE | {"url": "/l?variant=421"}, PRICE | {"url": "/l?variant=42"}]},
    ],
)
def test_fetch_finds_price_of_matching_offer(document):
    assert fetch_price(build_page(document)) == FetchedPrice(4250, in_stock=True)


@pytest.mark.parametrize(
    "document",
    [
        {"sku": "RELATED", "gtin": OTHER_GTIN, "offers": PRICE},
        {"offers": PRICE},
        {"sku": "A", "gtin": GTIN, "offers": PRICE | {"sku": "B"}},
        PRODUCT | {"offers": PRICE | {"priceCurrency": "USD"}},
        PRODUCT | {"offers": PRICE | {"price": "0"}},
        PRODUCT | {"offers": PRICE | {"price": None}},
        PRODUCT | {"itemCondition": "https://schema.org/RefurbishedCondition"},
        PRODUCT | {"offers": {"lowPrice": 9, "highPrice": 50, "priceCurrency": "GBP"}},
        PRODUCT | {"offers": [PRICE, OTHER_PRICE]},
        [None, 7, {"offers": "none", "@id": []}],
    ],
)
def test_fetch_returns_none_without_one_matching_price(document):
    assert fetch_price(build_page(document)) is None


def test_multipack_does_not_match_by_gtin():
    assert fetch_price(build_page({"gtin": GTIN, "offers": PRICE}), pack_count=6) is None


def test_used_product_matches_used_offer():
    offers = [PRICE | {"itemCondition": "NewCondition"}, OTHER_PRICE | {"itemCondition": "Used"}]

    price = fetch_price(build_page(PRODUCT | {"offers": offers}), condition=Condition.USED)

    assert price.price_pence == 900


def test_fetch_reports_sold_out_offer():
    page = build_page(PRODUCT | {"offers": PRICE | {"availability": "http://schema.org/SoldOut"}})

    assert fetch_price(page) == FetchedPrice(4250, in_stock=False)


@pytest.mark.parametrize("status", [200, 404, 503])
def test_fetch_returns_none_for_empty_response(status):
    assert fetch_price(httpx2.Response(status)) is None


def test_fetch_does_not_follow_redirect_to_private_address():
    private_url = "https://internal.example/lamp"
    redirect = httpx2.Response(302, headers={"Location": private_url})
    http_client = create_fake_http_client(
        {URL: redirect, private_url: build_page(PRODUCT)}, {"internal.example": "10.0.0.5"}
    )
    offer = build_offer()

    assert fetch_current_prices(http_client, [offer]) == {offer.id: None}


def test_fetch_returns_none_after_timeout(monkeypatch):
    monkeypatch.setattr(price_refetch, "REFETCH_TIMEOUT_SECONDS", 0.01)

    assert fetch_price(lambda _request: asyncio.Event().wait()) is None


def test_fetch_requests_pages_concurrently():
    offers = [build_offer(f"https://shop.example/{index}") for index in range(100)]
    barrier = asyncio.Barrier(len(offers))

    async def respond_after_all_requests(_request):
        await barrier.wait()
        return build_page(PRODUCT)

    responses = {offer.url: respond_after_all_requests for offer in offers}
    results = fetch_current_prices(create_fake_http_client(responses), offers)

    assert list(results.values()) == [FetchedPrice(4250, in_stock=True)] * 100


@pytest.fixture
def stale_offer(session):
    return create_offer(session, fetched_at=get_now() - timedelta(days=2))


def test_apply_stores_price_and_best_total(session, stale_offer):
    apply_fetched_prices(session, {stale_offer.id: FetchedPrice(5000, in_stock=True)})

    assert (stale_offer.price_pence, stale_offer.product.best_total_pence) == (5000, 5250)
    assert not is_offer_stale(stale_offer)


def test_apply_marks_sold_out_offer(session, stale_offer):
    apply_fetched_prices(session, {stale_offer.id: FetchedPrice(4000, in_stock=False)})

    assert (stale_offer.in_stock, stale_offer.product.offer_count) == (False, 0)


def test_apply_leaves_unreachable_offer_in_stock_and_stale(session, stale_offer):
    apply_fetched_prices(session, {stale_offer.id: None})

    assert stale_offer.in_stock
    assert is_offer_stale(stale_offer)


def test_apply_skips_only_the_offer_that_an_import_has_locked(runtime, session, stale_offer):
    other_offer = create_offer(session)
    results = dict.fromkeys([stale_offer.id, other_offer.id], FetchedPrice(5000, in_stock=True))

    with runtime.open_transaction() as import_session:
        lock_rows(import_session, Offer, Offer.id == stale_offer.id)
        apply_fetched_prices(session, results)

    assert (stale_offer.price_pence, other_offer.price_pence) == (4000, 5000)
    assert is_offer_stale(stale_offer)


def test_apply_defers_the_summary_of_a_product_that_an_import_has_locked(
    runtime, session, stale_offer
):
    with runtime.open_transaction() as import_session:
        lock_rows(import_session, Product, true())
        apply_fetched_prices(session, {stale_offer.id: FetchedPrice(5000, in_stock=True)})
        session.commit()

    run_due_jobs(runtime)

    assert [product.best_total_pence for product in list_records(session, Product)] == [5250]
