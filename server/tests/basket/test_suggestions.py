from datetime import timedelta

import pytest

from tests.support.basket import (
    add_new_offer,
    apply_moves,
    get_basket,
    get_quantities,
    list_basket_items,
)
from tests.support.catalog import create_offer, create_retailer
from tests.support.records import record_queries
from tuppence.basket.models import MAX_RETAILER_LINE_COUNT
from tuppence.core.clock import get_now


def build_move(from_offer, to_offer, quantity=1):
    return {"fromOfferId": str(from_offer.id), "toOfferId": str(to_offer.id), "quantity": quantity}


def test_saving_counts_free_delivery_and_fee(client, session):
    retailer = create_retailer(session, delivery_pence=400, free_delivery_threshold_pence=7500)
    add_new_offer(client, session, retailer=retailer, price_pence=4000)
    lamp = add_new_offer(client, session, price_pence=5600).product
    create_offer(session, product=lamp, retailer=retailer, price_pence=5450)

    saving = get_basket(client)["saving"]

    assert (saving["savingPence"], saving["totalPence"]) == (577, 9923)


def test_saving_reports_later_arrival(client, session):
    product = add_new_offer(client, session).product
    slow_retailer = create_retailer(session, delivery_working_days=7)
    create_offer(session, product=product, retailer=slow_retailer, price_pence=100)

    assert get_basket(client)["saving"]["moves"][0]["arrivesLater"] is True


def test_saving_ignores_equal_stale_and_out_of_stock_offers(client, session):
    product = add_new_offer(client, session, price_pence=4000).product
    create_offer(session, product=product, price_pence=4000)
    create_offer(session, product=product, price_pence=100, in_stock=False)
    create_offer(
        session, product=product, price_pence=100, fetched_at=get_now() - timedelta(days=2)
    )

    assert get_basket(client)["saving"] is None


def test_saving_does_not_merge_lines_above_quantity_limit(client, session):
    product = add_new_offer(client, session, quantity=6).product
    add_new_offer(client, session, product=product, price_pence=100, quantity=6)

    assert get_basket(client)["saving"] is None


def test_applying_saving_gives_its_total(client, session):
    product = add_new_offer(client, session, quantity=3).product
    create_offer(session, product=product, price_pence=3333, delivery_pence=295)
    saving = get_basket(client)["saving"]

    apply_moves(client, saving["moves"])

    basket = get_basket(client)
    assert (basket["totalPence"], basket["saving"]) == (saving["totalPence"], None)


def test_reversed_move_splits_merged_line(client, session):
    expensive_offer = add_new_offer(client, session, quantity=2)
    cheap_offer = add_new_offer(client, session, product=expensive_offer.product, price_pence=100)
    apply_moves(client, [build_move(expensive_offer, cheap_offer, 2)]).raise_for_status()

    apply_moves(client, [build_move(cheap_offer, expensive_offer, 2)])

    assert get_quantities(client) == {expensive_offer.id: 2, cheap_offer.id: 1}


def test_moves_change_nothing_when_one_is_outdated(client, session):
    offer = add_new_offer(client, session)
    move = build_move(offer, create_offer(session, product=offer.product))

    assert apply_moves(client, [move, move]).json()["code"] == "basket_changed"
    assert get_quantities(client) == {offer.id: 1}


def test_move_rejects_different_product(client, session):
    move = build_move(add_new_offer(client, session), create_offer(session))

    assert apply_moves(client, [move]).status_code == 422


def test_move_refuses_merged_quantity_above_limit(client, session):
    offer = add_new_offer(client, session)
    other_offer = add_new_offer(client, session, product=offer.product, quantity=10)

    assert apply_moves(client, [build_move(offer, other_offer)]).json()["code"] == "quantity_limit"


def test_unavailable_item_offers_cheapest_alternative_with_delivery(client, session):
    offer = add_new_offer(client, session)
    offer.in_stock = False
    create_offer(session, product=offer.product, price_pence=4100, delivery_pence=500)
    expected_offer = create_offer(session, product=offer.product, price_pence=4400)

    alternative = list_basket_items(client)[0]["alternative"]

    assert alternative["moves"][0]["toOfferId"] == str(expected_offer.id)
    assert alternative["totalPence"] == 4620


def test_saving_leaves_room_for_unavailable_lines(client, session):
    retailer = create_retailer(session)
    for _ in range(MAX_RETAILER_LINE_COUNT - 1):
        add_new_offer(client, session, retailer=retailer).in_stock = False
    for _ in range(2):
        product = add_new_offer(client, session).product
        create_offer(session, product=product, retailer=retailer, price_pence=100)

    moves = get_basket(client)["saving"]["moves"]

    assert (len(moves), apply_moves(client, moves).status_code) == (1, 204)


@pytest.mark.parametrize("line_count", [1, 5])
def test_moves_have_fixed_query_count(client, session, runtime, line_count):
    for _ in range(line_count):
        create_offer(session, product=add_new_offer(client, session).product, price_pence=100)
    moves = get_basket(client)["saving"]["moves"]

    with record_queries(runtime) as statements:
        apply_moves(client, moves)

    assert len(statements) == 6
