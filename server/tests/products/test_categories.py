from uuid import uuid4

import pytest

from tests.support.catalog import create_product
from tests.support.records import record_queries
from tests.support.taste import save_taste
from tuppence.catalog.models import Product
from tuppence.products.categories import MAX_PRODUCT_COUNT
from tuppence.products.schemas import ProductSort


def create_kitchen_product(session, **fields):
    return create_product(session, **{"category": "Kitchen", "best_total_pence": 1000} | fields)


def list_all_cards(client, sort=ProductSort.TOP_RATED):
    params = {"category": "Kitchen", "sort": sort.value, "limit": 2}
    cards = []
    while True:
        page = client.get("/products", params=params).json()
        cards += page["items"]
        if page["nextCursor"] is None:
            return cards
        params["cursor"] = page["nextCursor"]


def test_list_categories_counts_variant_groups_in_stock_largest_first(client, session):
    mug = create_kitchen_product(session)
    create_kitchen_product(session, variant_group_id=mug.variant_group_id)
    create_kitchen_product(session)
    create_product(session, category="Garden", best_total_pence=1000)
    create_product(session, category="Tech", best_total_pence=None)
    create_product(session, category="", best_total_pence=1000)

    counts = [(row["name"], row["productCount"]) for row in client.get("/categories").json()]

    assert counts == [("Kitchen", 2), ("Garden", 1)]


def test_list_categories_uses_top_rated_product_with_picture(client, session):
    create_kitchen_product(session, review_score=5, review_count=90)
    create_kitchen_product(session, review_score=4.8, review_count=90, image_urls=["best.webp"])
    create_kitchen_product(session, image_urls=["unrated.webp"])

    assert client.get("/categories").json()[0]["imageUrl"] == "best.webp"


def test_list_categories_caps_product_count(client, session):
    session.add_all(
        Product(title="Mug", category="Kitchen", best_total_pence=1000)
        for _ in range(MAX_PRODUCT_COUNT + 5)
    )
    session.commit()

    [category] = client.get("/categories").json()

    assert (category["productCount"], category["isCountCapped"]) == (MAX_PRODUCT_COUNT, True)


def test_list_products_shows_cheapest_variant_in_stock(client, session):
    group_id = uuid4()
    for total_pence in (None, 3000, 2000):
        create_kitchen_product(session, variant_group_id=group_id, best_total_pence=total_pence)

    assert [card["totalPence"] for card in list_all_cards(client)] == [2000]


def test_list_products_omits_only_own_dislikes(client, other_client, session):
    client.put(f"/products/{create_kitchen_product(session).id}/dislike", json={"reason": None})

    assert (len(list_all_cards(client)), len(list_all_cards(other_client))) == (0, 1)


def test_list_products_omits_products_with_a_disliked_term(client, session):
    for title in ("Pink mug", "Pink jug", "Pink bowl", "Blue mug"):
        create_kitchen_product(session, title=title)
    save_taste(client, dislikes=["pink"])

    assert [card["title"] for card in list_all_cards(client)] == ["Blue mug"]


def test_list_products_weighs_rating_by_review_count(client, session):
    for score, count in [(0, 0), (5, 2), (4.7, 400)]:
        create_kitchen_product(session, review_score=score, review_count=count)

    assert [card["reviewCount"] for card in list_all_cards(client)] == [400, 2, 0]


@pytest.mark.parametrize(
    ("sort", "expected"),
    [(ProductSort.PRICE_ASCENDING, [1, 2, 3]), (ProductSort.PRICE_DESCENDING, [3, 2, 1])],
)
def test_list_products_sorts_by_price(client, session, sort, expected):
    for total_pence in (2, 3, 1):
        create_kitchen_product(session, best_total_pence=total_pence)

    assert [card["totalPence"] for card in list_all_cards(client, sort)] == expected


@pytest.mark.parametrize("sort", ProductSort)
def test_list_products_pages_through_ties_once(client, session, sort):
    products = [
        create_kitchen_product(session, review_score=4.33, review_count=3) for _ in range(5)
    ]

    card_ids = [card["id"] for card in list_all_cards(client, sort)]

    assert sorted(card_ids) == sorted(str(product.id) for product in products)


@pytest.mark.parametrize("cursor", ["x", f"NaN_{'0' * 32}", f"1e30_{'0' * 32}"])
def test_list_products_rejects_malformed_cursor(client, cursor):
    response = client.get("/products", params={"category": "Kitchen", "cursor": cursor})

    assert response.json()["code"] == "invalid_cursor"


@pytest.mark.parametrize(
    ("path", "query_count"), [("/categories", 2), ("/products?category=Kitchen", 4)]
)
def test_category_routes_have_fixed_query_count(client, runtime, session, path, query_count):
    for category in ("Kitchen", "Kitchen", "Garden"):
        create_product(session, category=category, best_total_pence=1000)

    with record_queries(runtime) as queries:
        client.get(path)

    assert len(queries) == query_count
