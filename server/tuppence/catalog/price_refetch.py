"""Re-fetches stale offers from their product pages, before a checkout."""

import asyncio
import logging
import re
from collections.abc import Collection, Mapping
from contextlib import closing
from dataclasses import asdict, dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from tuppence.catalog.feeds.values import parse_condition
from tuppence.catalog.json_ld import PageOffer, parse_page_offers
from tuppence.catalog.locks import lock_available_rows
from tuppence.catalog.models import Condition, Offer, Product
from tuppence.catalog.offers import refresh_product_summaries
from tuppence.core.clock import get_now
from tuppence.core.http_client import FetchError, PublicHttpClient
from tuppence.core.outbox import enqueue_job

logger = logging.getLogger(__name__)

REFRESH_SUMMARY_JOB = "refresh_product_summary"
OFFER_LIFETIME = timedelta(hours=24)
# Covers parsing as well as the request, and leaves time within the app's 10-second timeout.
REFETCH_TIMEOUT_SECONDS = 6.0
VARIANT_ID_PATTERN = re.compile(r"[?&]variant=(\d+)(?:[&#]|$)")


@dataclass(frozen=True)
class FetchedPrice:
    price_pence: int
    in_stock: bool


def is_offer_stale(offer: Offer) -> bool:
    return get_now() - offer.fetched_at > OFFER_LIFETIME


def fetch_current_prices(
    http_client: PublicHttpClient, offers: Collection[Offer]
) -> dict[UUID, FetchedPrice | None]:
    """Return what each offer's page states, or None if it is unreachable or states no price.

    Pages are requested concurrently. Each offer needs its `product` loaded.
    """
    urls = list({offer.url for offer in offers})
    # `asyncio.run` would wait past the timeout for the thread of a slow DNS lookup.
    with closing(asyncio.new_event_loop()) as loop:
        page_offers_by_url = loop.run_until_complete(fetch_pages(http_client, urls))
        loop.run_until_complete(loop.shutdown_asyncgens())
    return {offer.id: find_current_price(offer, page_offers_by_url[offer.url]) for offer in offers}


async def fetch_pages(http_client: PublicHttpClient, urls: list[str]) -> dict[str, list[PageOffer]]:
    results = await asyncio.gather(*(fetch_page_offers(http_client, url) for url in urls))
    return dict(zip(urls, results, strict=True))


async def fetch_page_offers(http_client: PublicHttpClient, url: str) -> list[PageOffer]:
    try:
        async with asyncio.timeout(REFETCH_TIMEOUT_SECONDS):
            response = await http_client.fetch_response(url, headers={"Accept-Language": "en-GB"})
            if not response.is_success:
                raise FetchError(f"response status is {response.status_code}")
            return await asyncio.to_thread(parse_page_offers, response.text)
    except (FetchError, TimeoutError) as error:
        logger.warning("price re-fetch failed: %r", error)
        return []


def find_current_price(offer: Offer, page_offers: list[PageOffer]) -> FetchedPrice | None:
    """Return None if no page offer matches, or if those in stock disagree on the price."""
    matches = find_sku_matches(offer, page_offers) or find_gtin_matches(offer, page_offers)
    prices_pence = {match.price_pence for match in matches if match.in_stock}
    if matches and not prices_pence:
        return FetchedPrice(matches[0].price_pence, in_stock=False)
    return FetchedPrice(prices_pence.pop(), in_stock=True) if len(prices_pence) == 1 else None


def find_sku_matches(offer: Offer, page_offers: list[PageOffer]) -> list[PageOffer]:
    # A Shopify feed's id is not the page's SKU, but both of their links carry the variant's id.
    variant_ids = VARIANT_ID_PATTERN.findall(offer.url)
    condition = offer.product.condition
    return [
        candidate
        for candidate in page_offers
        if offer.sku in candidate.skus
        or (variant_ids and variant_ids == VARIANT_ID_PATTERN.findall(candidate.url))
        if parse_condition(candidate.item_condition or condition) == condition
    ]


def find_gtin_matches(offer: Offer, page_offers: list[PageOffer]) -> list[PageOffer]:
    # A multipack can reuse the single item's GTIN.
    if offer.product.pack_count > 1:
        return []
    return [
        candidate
        for candidate in page_offers
        if offer.product.gtin in candidate.gtins
        and parse_condition(candidate.item_condition or Condition.NEW) == offer.product.condition
    ]


def apply_fetched_prices(session: Session, results: Mapping[UUID, FetchedPrice | None]) -> None:
    """Store each fetched price, without waiting for an import.

    An offer without a price stays stale, since the fault may be brief. So does one that an import
    has locked, until that import commits the feed's price.
    """
    prices = {offer_id: price for offer_id, price in results.items() if price is not None}
    offer_ids = lock_available_rows(session, Offer, prices)
    if not offer_ids:
        return
    now = get_now()
    session.execute(
        update(Offer),
        [{"id": offer_id, "fetched_at": now, **asdict(prices[offer_id])} for offer_id in offer_ids],
    )
    product_ids = set(session.scalars(select(Offer.product_id).where(Offer.id.in_(offer_ids))))
    available_ids = lock_available_rows(session, Product, product_ids)
    refresh_product_summaries(session, available_ids)
    for product_id in product_ids - available_ids:
        enqueue_job(session, REFRESH_SUMMARY_JOB, product_id)
