from random import Random

from tests.support.catalog import create_offer, create_retailer
from tests.support.feeds import build_item
from tests.support.records import list_records
from tuppence.catalog.models import Offer, PriceChange
from tuppence.catalog.offers import refresh_product_summaries
from tuppence.catalog.pricing import calculate_price_breakdown
from tuppence.catalog.retailers import update_retailer
from tuppence.core.money import MAX_AMOUNT_PENCE


def test_best_total_agrees_with_price_breakdown(session):
    retailer = create_retailer(session, delivery_pence=395, free_delivery_threshold_pence=5000)
    prices_pence = [*range(4990, 5012), MAX_AMOUNT_PENCE, *Random(1).sample(range(1, 10_000), 10)]
    offers = [create_offer(session, retailer=retailer) for _ in prices_pence]
    for offer, price_pence in zip(offers, prices_pence, strict=True):
        offer.price_pence = price_pence

    refresh_product_summaries(session, [offer.product_id for offer in offers])

    expected = [calculate_price_breakdown(price, 395, 5000).total_pence for price in prices_pence]
    assert [offer.product.best_total_pence for offer in offers] == expected


def test_sold_out_best_offer_records_next_best_total(session):
    offer = create_offer(session, price_pence=1000)
    create_offer(session, product=offer.product, price_pence=2000)
    offer.in_stock = False

    refresh_product_summaries(session, [offer.product_id])

    assert (offer.product.best_total_pence, offer.product.offer_count) == (2100, 1)
    assert [change.total_pence for change in list_records(session, PriceChange)] == [2100]


def test_unchanged_best_total_records_no_price_change(session):
    offer = create_offer(session, price_pence=2000)
    create_offer(session, product=offer.product, price_pence=1000)
    offer.in_stock = False

    refresh_product_summaries(session, [offer.product_id])

    assert offer.product.offer_count == 1
    assert list_records(session, PriceChange) == []


def test_new_standard_delivery_reprices_only_offers_that_use_it(session, retailer, import_items):
    import_items(retailer, build_item(id="A"), build_item(id="B", shipping="GB:::2.00 GBP"))

    update_retailer(session, retailer, delivery_pence=1000)

    totals = {offer.sku: offer.product.best_total_pence for offer in list_records(session, Offer)}
    assert totals == {"A": 5250, "B": 4410}


def test_new_free_delivery_threshold_reprices_products(session, retailer):
    offer = create_offer(session, retailer=retailer, price_pence=4000)

    update_retailer(session, retailer, free_delivery_threshold_pence=4000)

    assert offer.product.best_total_pence == 4200
