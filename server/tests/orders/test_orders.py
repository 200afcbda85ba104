from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from tests.support.orders import build_purchase_line, create_order
from tests.support.records import record_queries


def test_order_totals_its_lines(client, session, user):
    lines = [build_purchase_line(quantity=3, price_pence=1250), build_purchase_line()]
    order = create_order(session, user, lines=lines, total_pence=8150)

    body = client.get(f"/orders/{order.id}").json()

    assert [line["lineTotalPence"] for line in body["lines"]] == [3750, 4000]
    assert (body["itemCount"], body["itemsPence"], body["adjustmentPence"]) == (4, 7750, 0)


def test_corrected_amount_is_shown_as_an_adjustment(client, session, user):
    order = create_order(session, user, total_pence=4400)

    body = client.put(
        f"/orders/{order.id}", json={"orderNumber": "HH-1", "totalPence": 4000}
    ).json()

    assert (body["orderNumber"], body["totalPence"], body["adjustmentPence"]) == (
        "HH-1",
        4000,
        -400,
    )


def test_order_keeps_its_address_when_the_address_book_changes(client, session, user):
    order = create_order(session, user)
    [address] = client.get("/addresses").json()

    client.put(f"/addresses/{address['id']}", json=address | {"city": "Bath"}).raise_for_status()

    assert client.get(f"/orders/{order.id}").json()["address"]["city"] == "Bristol"


def test_checkout_has_at_most_one_order(session, user):
    checkout_id = uuid4()
    create_order(session, user, checkout_id=checkout_id)

    with pytest.raises(IntegrityError):
        create_order(session, user, checkout_id=checkout_id)


def test_list_item_equals_the_detail(client, session, user):
    order = create_order(session, user)

    assert client.get("/orders").json()["items"] == [client.get(f"/orders/{order.id}").json()]


def test_list_filters_by_status(client, session, user):
    create_order(session, user)
    closed_order = create_order(session, user, order_number="closed")
    client.post(f"/orders/{closed_order.id}/close", json={"reason": "cancelled"})

    items = client.get("/orders", params={"status": "closed"}).json()["items"]

    assert [item["orderNumber"] for item in items] == ["closed"]


def test_list_is_paged_newest_first(client, session, user):
    for order_number in "123":
        create_order(session, user, order_number=order_number)

    first_page = client.get("/orders", params={"limit": 2}).json()
    second_page = client.get("/orders", params={"cursor": first_page["nextCursor"]}).json()

    items = first_page["items"] + second_page["items"]
    assert [item["orderNumber"] for item in items] == ["3", "2", "1"]


def test_list_query_count_is_fixed(runtime, client, session, user):
    for _ in range(5):
        create_order(session, user)

    with record_queries(runtime) as statements:
        client.get("/orders")

    assert len(statements) == 2


def test_list_omits_other_users_orders(other_client, session, user):
    create_order(session, user)

    assert other_client.get("/orders").json()["items"] == []


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "", None),
        ("PUT", "", {"orderNumber": None, "totalPence": 1}),
        ("PUT", "/delivery", {"deliveredDate": None}),
        ("POST", "/close", {"reason": "cancelled"}),
        ("POST", "/reopen", None),
    ],
)
def test_another_users_order_returns_404(other_client, session, user, method, path, body):
    order = create_order(session, user)

    assert other_client.request(method, f"/orders/{order.id}{path}", json=body).status_code == 404
