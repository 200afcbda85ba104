from uuid import uuid4

from tests.support.catalog import create_product
from tests.support.records import record_queries
from tuppence.catalog.models import Product
from tuppence.price_watches.models import PriceWatch
from tuppence.price_watches.service import MAX_WATCH_COUNT


def watch_new_product(client, session):
    product = create_product(session, best_total_pence=6000)
    client.put(f"/price-watches/{product.id}")
    return product


def list_drops(client):
    return [watch["dropPence"] for watch in client.get("/price-watches").json()]


def test_list_price_watches_puts_drops_first(client, session):
    watch_new_product(client, session).best_total_pence = 5000
    watch_new_product(client, session).best_total_pence = 7000
    session.commit()

    assert list_drops(client) == [1000, 0]


def test_watch_price_twice_keeps_starting_total(client, session):
    product = watch_new_product(client, session)
    product.best_total_pence = 5000
    session.commit()

    client.put(f"/price-watches/{product.id}")

    assert list_drops(client) == [1000]


def test_unwatch_price_removes_only_own_watch(client, other_client, session):
    path = f"/price-watches/{watch_new_product(client, session).id}"
    other_client.put(path)

    client.delete(path)

    assert (list_drops(client), list_drops(other_client)) == ([], [0])


def test_watch_price_returns_404_for_unknown_product(client):
    assert client.put(f"/price-watches/{uuid4()}").status_code == 404


def test_watch_price_enforces_limit(client, session, user):
    session.add_all(
        PriceWatch(user_id=user.id, product=Product(title="Mug")) for _ in range(MAX_WATCH_COUNT)
    )

    response = client.put(f"/price-watches/{create_product(session).id}")

    assert response.json()["code"] == "price_watch_limit"


def test_list_price_watches_has_fixed_query_count(client, runtime, session):
    for _ in range(3):
        watch_new_product(client, session)

    with record_queries(runtime) as queries:
        client.get("/price-watches")

    assert len(queries) == 2
