from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from dev.retailers.definitions import HARBOUR_HOME, RETAILERS
from dev.retailers.images import IMAGE_PATHS
from dev.retailers.offers import SOLD_OUT_TITLE, list_all_offers, list_offers
from dev.retailers.products import load_products
from dev.seed.catalog import seed_catalog, seed_retailer
from dev.seed.price_history import backfill_price_history
from tuppence.catalog.models import Offer, PriceChange, Product
from tuppence.catalog.traits import derive_traits
from tuppence.core.clock import get_now


def test_products_and_images_match_one_to_one():
    images_by_item = {product.handle: product.image for product in load_products()}

    assert sorted(images_by_item.values()) == sorted(IMAGE_PATHS)


def test_every_product_has_two_to_four_offers():
    offer_counts = Counter(offer.product.gtin for offer in list_all_offers())

    assert {offer_counts[product.gtin] for product in load_products()} == {2, 3, 4}


def test_only_one_product_is_out_of_stock_everywhere():
    stocked_titles = {offer.product.title for offer in list_all_offers() if offer.in_stock}

    assert {product.title for product in load_products()} - stocked_titles == {SOLD_OUT_TITLE}


def test_style_derived_from_the_text_matches_the_image_name():
    for product in load_products():
        traits = derive_traits(product.title, product.description)

        assert f"-{traits.styles[0]}" in product.image


@pytest.mark.parametrize("definition", RETAILERS, ids=lambda definition: definition.slug)
def test_feed_imports_every_offer(session, tmp_path, definition):
    seed_retailer(session, definition, tmp_path)

    rows = session.execute(select(Offer.sku, Offer.price_pence, Offer.in_stock, Offer.url))
    assert set(rows) == {
        (offer.sku, offer.price_pence, offer.in_stock, offer.url)
        for offer in list_offers(definition)
    }


def test_seed_catalog_merges_offers_into_products_and_variant_groups(session):
    seed_catalog(session)

    gtins = session.scalars(select(Product.gtin)).all()
    group_count = session.scalar(select(func.count(Product.variant_group_id.distinct())))
    assert sorted(gtins) == sorted(product.gtin.zfill(14) for product in load_products())
    assert group_count == len(IMAGE_PATHS)


def test_price_history_spans_90_days_and_ends_at_the_current_price(session, tmp_path):
    seed_retailer(session, HARBOUR_HOME, tmp_path)
    vase = session.scalars(select(Product).filter_by(title="Kiln stoneware vase")).one()

    backfill_price_history(session)

    changes = session.scalars(
        select(PriceChange).filter_by(product_id=vase.id).order_by(PriceChange.changed_at)
    ).all()
    assert changes[0].changed_at < get_now() - timedelta(days=90)
    assert changes[-1].total_pence == vase.best_total_pence
