from uuid import uuid4

import pytest

from tests.support.catalog import create_offer, create_product, create_retailer
from tests.support.records import record_queries
from tuppence.catalog.models import Condition
from tuppence.core.clock import get_today
from tuppence.core.working_days import add_working_days


@pytest.fixture
def product(session):
    return create_product(session)


def list_offer_values(client, product, field_name):
    return [offer[field_name] for offer in client.get(f"/products/{product.id}").json()["offers"]]


def test_get_product_returns_parts_of_offer_total(client, session, product):
    create_offer(session, product=product, price_pence=5450, delivery_pence=400)

    [offer] = client.get(f"/products/{product.id}").json()["offers"]

    parts = [offer[name] for name in ("pricePence", "deliveryPence", "feePence", "totalPence")]
    assert parts == [5450, 400, 293, 6143]


def test_get_product_applies_free_delivery_threshold(client, session, product):
    retailer = create_retailer(session, delivery_pence=400, free_delivery_threshold_pence=5000)
    create_offer(session, product=product, retailer=retailer, price_pence=5000)

    assert list_offer_values(client, product, "deliveryPence") == [0]


def test_get_product_sorts_offers_by_total_with_sold_out_last(client, session, product):
    create_offer(session, product=product, price_pence=1000, in_stock=False)
    create_offer(session, product=product, price_pence=5450, delivery_pence=400)
    create_offer(session, product=product, price_pence=5600)

    assert list_offer_values(client, product, "pricePence") == [5600, 5450, 1000]
    assert list_offer_values(client, product, "isBestPrice") == [True, False, False]


def test_get_product_marks_no_best_price_on_used_product(client, session):
    product = create_product(session, condition=Condition.USED)
    create_offer(session, product=product, price_pence=1000)
    create_offer(session, product=product, price_pence=2000)

    assert list_offer_values(client, product, "isBestPrice") == [False, False]


@pytest.mark.parametrize(("working_days", "expected"), [(1, [False, True]), (2, [False, False])])
def test_get_product_marks_strictly_fastest_offer(client, session, product, working_days, expected):
    for price_pence, day_count in [(1000, 2), (2000, working_days)]:
        retailer = create_retailer(session, delivery_working_days=day_count)
        create_offer(session, product=product, retailer=retailer, price_pence=price_pence)

    assert list_offer_values(client, product, "isFastest") == expected


def test_get_product_counts_arrival_in_working_days(client, session, product):
    retailer = create_retailer(session, delivery_working_days=6)
    create_offer(session, product=product, retailer=retailer)

    expected = add_working_days(get_today(), 6).isoformat()
    assert list_offer_values(client, product, "arrivalDate") == [expected]


@pytest.mark.parametrize(
    "expected", [["S", "M", "L", "XL"], ["9.5 cm", "10 cm"], ["Blue, small", "Blue, large", "Red"]]
)
def test_get_product_orders_variants_naturally(client, session, expected):
    group_id = uuid4()
    for label in sorted(expected):
        product = create_product(session, variant_group_id=group_id, variant_label=label)

    variants = client.get(f"/products/{product.id}").json()["variants"]

    assert [variant["label"] for variant in variants] == expected


def test_get_product_lists_no_variant_without_sibling(client, product):
    assert client.get(f"/products/{product.id}").json()["variants"] == []


def test_get_product_has_fixed_query_count(client, runtime, session, product):
    path = f"/products/{product.id}"
    for _ in range(3):
        create_offer(session, product=product)

    with record_queries(runtime) as queries:
        client.get(path)

    assert len(queries) == 5


def test_get_product_returns_404_for_unknown_id(client):
    assert client.get(f"/products/{uuid4()}").status_code == 404


def test_get_product_requires_session(anonymous_client, product):
    assert anonymous_client.get(f"/products/{product.id}").status_code == 401
