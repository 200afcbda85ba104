from uuid import uuid4

import pytest
from sqlalchemy import func, insert, literal, select

from tests.support.search import stock_products
from tuppence.catalog.models import Product
from tuppence.search.query import SearchQuery, SortOrder
from tuppence.search.retrieval import LEADING_PRODUCT_COUNT, PAGE_SIZE
from tuppence.search.service import search_products


def search_titles(session, **fields):
    matches = search_products(session, SearchQuery(**fields), lambda _: False).matches
    return [match.product.title for match in sorted(matches, key=lambda match: -match.relevance)]


def list_popular_lamps(**fields):
    return [
        (f"Lamp {n}", "Lamps", 5000, {"review_count": n} | fields) for n in range(1, PAGE_SIZE + 11)
    ]


def test_candidates_are_capped_at_the_most_reviewed(session):
    stock_products(session, *list_popular_lamps())

    titles = search_titles(session, subject="lamp")

    assert set(titles) == {f"Lamp {n}" for n in range(11, PAGE_SIZE + 11)}


def test_product_that_meets_a_requirement_is_not_lost_to_the_cap(session):
    dimmable_lamp = ("Quiet lamp", "Lamps", 5000, {"description": "Dimmable."})
    stock_products(session, *list_popular_lamps(), dimmable_lamp)

    assert search_titles(session, subject="lamp", requirements=["dimmable"])[0] == "Quiet lamp"


def test_mentions_of_a_color_do_not_crowd_out_products_in_that_color(session):
    grey_lamps = list_popular_lamps(description="Suits a green room.", colors=["grey"])
    stock_products(session, *grey_lamps, ("Other lamp", "Lamps", 5000, {"colors": ["green"]}))

    assert "Other lamp" in search_titles(session, subject="lamp", requirements=["green"])


@pytest.mark.parametrize(
    ("sort_order", "step_pence"), [(SortOrder.LOWEST_PRICE, 10), (SortOrder.HIGHEST_PRICE, -10)]
)
def test_price_sort_skips_no_product_between_its_bounds(session, sort_order, step_pence):
    lamps = [(f"Lamp {n}", "Lamps", 5000 + n * step_pence) for n in range(2 * PAGE_SIZE)]
    stock_products(session, *lamps)

    titles = search_titles(session, subject="lamp", sort_order=sort_order)

    assert set(titles) == {f"Lamp {n}" for n in range(PAGE_SIZE)}


@pytest.mark.parametrize("sort_order", [SortOrder.BEST_MATCH, SortOrder.LOWEST_PRICE])
def test_product_outside_the_leading_products_is_found(session, sort_order):
    review_counts = func.generate_series(1, LEADING_PRODUCT_COUNT)
    mugs = select(func.gen_random_uuid(), literal("Mug"), review_counts)
    session.execute(insert(Product).from_select(["id", "title", "review_count"], mugs))
    stock_products(session, ("Oak lamp", "Lamps"))

    assert search_titles(session, subject="lamp", sort_order=sort_order) == ["Oak lamp"]


def test_variants_of_one_item_do_not_crowd_out_other_items(session):
    stock_products(session, *list_popular_lamps(variant_group_id=uuid4()), ("Other lamp", "Lamps"))

    assert "Other lamp" in search_titles(session, subject="lamp")


def test_variants_of_one_item_do_not_crowd_out_other_items_in_price_order(session):
    variants = list_popular_lamps(variant_group_id=uuid4())
    stock_products(session, *variants, ("Other lamp", "Lamps", 9000))

    assert "Other lamp" in search_titles(session, subject="lamp", sort_order=SortOrder.LOWEST_PRICE)


def test_products_of_another_kind_do_not_crowd_out_the_kind_asked_for(session):
    desk_lamps = [(f"Desk lamp {n}", "", 5000, {"review_count": 9}) for n in range(PAGE_SIZE)]
    stock_products(session, *desk_lamps, ("Oak desk",))

    assert "Oak desk" in search_titles(session, subject="desk")


def test_cheaper_accessories_do_not_crowd_out_the_kind_asked_for(session):
    cases = [(f"Phone case {n}", "Phone cases", 500) for n in range(4 * PAGE_SIZE)]
    stock_products(session, *cases, ("Nimbus phone", "Phones", 20_000))

    titles = search_titles(session, subject="phone", sort_order=SortOrder.LOWEST_PRICE)

    assert "Nimbus phone" in titles


def test_product_without_stock_is_not_found(session):
    stock_products(session, ("Oak lamp", "Lamps", None))

    assert search_titles(session, subject="lamp") == []


def test_phrase_in_the_title_outranks_the_same_words_apart(session):
    stock_products(session, ("Table for coffee lovers",), ("Low oak coffee table",))

    assert search_titles(session, subject="coffee table")[0] == "Low oak coffee table"
