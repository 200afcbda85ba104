from datetime import timedelta
from uuid import UUID

import pytest
import time_machine

from tests.support.basket import add_new_offer, add_offer, apply_moves, get_basket, get_quantities
from tests.support.catalog import create_offer
from tests.support.checkouts import (
    approve_basket,
    create_ready_checkouts,
    list_checkouts,
    prepare_checkouts,
    record_payment,
    remove_checkout,
    report_failure,
)
from tests.support.concurrency import run_concurrently
from tests.support.records import list_records, record_queries
from tuppence.checkouts.preparation import fail_overdue_checkouts, prepare_checkout
from tuppence.core.clock import get_now
from tuppence.orders.models import Order


def test_payment_creates_order_with_number_and_corrected_amount(client, session, runtime):
    [checkout] = create_ready_checkouts(client, session, runtime, 4400)

    paid = record_payment(client, checkout, orderNumber="HH-1", totalPence=3999).json()

    order = client.get(f"/orders/{paid['orderId']}").json()
    assert (paid["status"], order["orderNumber"], order["totalPence"]) == ("paid", "HH-1", 3999)


def test_simultaneous_payments_create_one_order(client, session, runtime):
    [checkout] = create_ready_checkouts(client, session, runtime, 4400)

    responses = run_concurrently([lambda: record_payment(client, checkout)] * 2)

    assert all(response.is_success for response in responses)
    assert [order.total_pence for order in list_records(session, Order)] == [4400]


def test_failed_checkout_cannot_be_paid(client, session, runtime):
    [checkout] = create_ready_checkouts(client, session, runtime, 4400)
    report_failure(client, checkout)

    assert record_payment(client, checkout).status_code == 409


@pytest.mark.parametrize("action", [record_payment, remove_checkout])
def test_preparing_checkout_refuses_action(client, session, action):
    add_new_offer(client, session)
    approve_basket(client)

    assert action(client, list_checkouts(client)[0]).status_code == 409


def test_failure_restores_items_to_basket(client, session, runtime):
    offer = add_new_offer(client, session, quantity=3)

    report_failure(client, prepare_checkouts(client, runtime)[0])

    assert get_quantities(client) == {offer.id: 3}


def test_restored_item_merges_up_to_quantity_limit(client, session, runtime):
    offer = add_new_offer(client, session, quantity=6)
    [checkout] = prepare_checkouts(client, runtime)
    add_offer(client, offer, quantity=6)

    report_failure(client, checkout)

    assert get_quantities(client) == {offer.id: 10}


def test_failed_checkout_offers_next_best_retailer(client, session, runtime):
    product = add_new_offer(client, session, price_pence=5600).product
    create_offer(session, product=product, price_pence=5450, delivery_pence=400)
    create_offer(session, product=product, price_pence=7000)

    failed = report_failure(client, prepare_checkouts(client, runtime)[0]).json()

    assert failed["alternative"]["totalPence"] == 6143


def test_saving_does_not_suggest_offer_whose_checkout_failed(client, session, runtime):
    create_offer(session, product=add_new_offer(client, session).product, price_pence=7000)
    failed = report_failure(client, prepare_checkouts(client, runtime)[0]).json()

    apply_moves(client, failed["alternative"]["moves"]).raise_for_status()

    assert get_basket(client)["saving"] is None


def test_repeated_job_leaves_failed_checkout_failed(client, session, runtime):
    [checkout] = create_ready_checkouts(client, session, runtime, 4400)
    report_failure(client, checkout)

    prepare_checkout(runtime, UUID(checkout["id"]))

    assert list_checkouts(client)[0]["status"] == "failed"


@pytest.mark.parametrize(
    ("minute_count", "expected"), [(1, ("preparing", 0)), (3, ("failed", 200))]
)
def test_preparation_fails_after_timeout(client, session, runtime, minute_count, expected):
    add_new_offer(client, session)
    approve_basket(client)

    with time_machine.travel(get_now() + timedelta(minutes=minute_count)):
        fail_overdue_checkouts(runtime)

    [checkout] = list_checkouts(client)
    assert (checkout["status"], checkout["refundPence"]) == expected


def test_list_keeps_only_unpaid_checkouts_after_one_day(client, session, runtime):
    unpaid, paid, failed = create_ready_checkouts(client, session, runtime, 100, 200, 300)
    record_payment(client, paid)
    report_failure(client, failed)

    with time_machine.travel(get_now() + timedelta(hours=25)):
        assert list_checkouts(client) == [unpaid]


def test_list_counts_cover_every_page(client, session, runtime):
    paid, removed, *_ = create_ready_checkouts(client, session, runtime, 100, 200, 300, 400)
    record_payment(client, paid)
    remove_checkout(client, removed)

    page = client.get("/checkouts?limit=1").json()

    assert (len(page["items"]), page["unpaidCount"], page["paidCount"]) == (1, 2, 1)


@pytest.mark.parametrize("checkout_count", [1, 4])
def test_list_has_fixed_query_count(client, session, runtime, checkout_count):
    for checkout in create_ready_checkouts(client, session, runtime, *[100] * checkout_count):
        report_failure(client, checkout)

    with record_queries(runtime) as statements:
        list_checkouts(client)

    assert len(statements) == 6


def test_checkouts_are_private_to_their_user(client, other_client, session, runtime):
    [checkout] = create_ready_checkouts(client, session, runtime, 4400)

    assert list_checkouts(other_client) == []
    assert other_client.get(f"/checkouts/{checkout['id']}").status_code == 404
    for action in (record_payment, report_failure, remove_checkout):
        assert action(other_client, checkout).status_code == 404
