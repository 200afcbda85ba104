from tests.support.catalog import create_product
from tests.support.records import record_queries


def create_lamp(session, **fields):
    defaults = {"category": "Lighting", "product_type": "Table lamps", "best_total_pence": 5000}
    return create_product(session, **defaults | fields)


def list_similar_ids(client, product):
    return [card["id"] for card in client.get(f"/products/{product.id}/similar").json()]


def test_list_similar_products_ranks_by_type_then_style_then_price(client, session):
    product = create_lamp(session, styles=["scandi"])
    expected = [
        create_lamp(session, styles=["scandi"], best_total_pence=9000),
        create_lamp(session, best_total_pence=4900),
        create_lamp(session, best_total_pence=20_000),
        create_lamp(session, styles=["scandi"], product_type="Floor lamps"),
    ]

    assert list_similar_ids(client, product) == [str(lamp.id) for lamp in expected]


def test_list_similar_products_omits_variants_and_sold_out_products(client, session):
    product = create_lamp(session)
    create_lamp(session, variant_group_id=product.variant_group_id, best_total_pence=100)
    create_lamp(session, best_total_pence=None)

    assert list_similar_ids(client, product) == []


def test_list_similar_products_offers_alternative_to_sold_out_product(client, session):
    alternative = create_lamp(session)

    product = create_lamp(session, best_total_pence=None)

    assert list_similar_ids(client, product) == [str(alternative.id)]


def test_list_similar_products_does_not_relate_unclassified_products(client, session):
    create_product(session, best_total_pence=5000)

    assert list_similar_ids(client, create_product(session, best_total_pence=5000)) == []


def test_list_similar_products_has_fixed_query_count(client, runtime, session):
    product, *_ = [create_lamp(session) for _ in range(4)]
    path = f"/products/{product.id}/similar"

    with record_queries(runtime) as queries:
        client.get(path)

    assert len(queries) == 5


def test_list_similar_products_omits_disliked_product(client, session):
    product = create_lamp(session)

    client.put(f"/products/{create_lamp(session).id}/dislike", json={"reason": None})

    assert list_similar_ids(client, product) == []
