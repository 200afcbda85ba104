"""Which lines of a failed checkout are named, flagged in the basket and offered elsewhere."""

from uuid import uuid4

import pytest

from tests.support.basket import add_new_offer, list_basket_items
from tests.support.catalog import create_offer, create_product
from tests.support.checkouts import list_checkouts, prepare_checkouts, report_failure
from tests.support.records import list_records
from tests.support.ucp import (
    PROFILE_URL,
    SESSIONS_URL,
    build_profile,
    build_refusal,
    build_session,
    build_totals,
    create_ucp_retailer,
)
from tuppence.checkouts.models import Checkout

MUG_LINE = {"item": {"id": "mug", "price": 1000}, "quantity": 2}
JUG_LINE = {"item": {"id": "jug", "price": 1000}, "quantity": 2}


def build_stock_error(path=None):
    return {"type": "error", "code": "out_of_stock", "severity": "recoverable", "path": path}


def list_cause_titles(checkout):
    return [line["title"] for line in checkout["lines"] if line["isFailureCause"]]


@pytest.fixture(autouse=True)
def jug_offer(client, session, responses_by_url):
    """The basket holds two mugs and two jugs from one retailer."""
    responses_by_url[PROFILE_URL] = build_profile()
    responses_by_url[SESSIONS_URL] = build_session(line_items=[MUG_LINE, JUG_LINE])
    retailer = create_ucp_retailer(session)
    for name in ("mug", "jug"):
        product = create_product(session, title=name)
        create_offer(session, product=product, price_pence=9000)
        offer = add_new_offer(
            client, session, 2, retailer=retailer, product=product, sku=name, price_pence=1000
        )
    return offer


@pytest.fixture
def ready_checkout(client, runtime):
    return prepare_checkouts(client, runtime)[0]


@pytest.mark.parametrize(
    ("response", "expected_titles"),
    [
        (build_session(line_items=[MUG_LINE]), ["jug"]),
        (build_session(line_items=[MUG_LINE], messages=[build_stock_error()]), ["jug"]),
        (
            build_session(
                line_items=[JUG_LINE, MUG_LINE], messages=[build_stock_error("$.line_items[0]")]
            ),
            ["jug"],
        ),
        (build_refusal("item_unavailable", path="$.line_items[1].item"), ["jug"]),
        (build_refusal("out_of_stock"), []),
        (build_refusal("out_of_stock", path="$.line_items[7]"), []),
    ],
    ids=["omitted", "omitted_with_error", "reordered", "refusal", "no_path", "invalid_path"],
)
def test_sold_out_line_is_named(client, runtime, responses_by_url, response, expected_titles):
    responses_by_url[SESSIONS_URL] = response

    [checkout] = prepare_checkouts(client, runtime)

    assert (checkout["failureReason"], list_cause_titles(checkout)) == ("sold_out", expected_titles)


def test_lowered_quantity_is_stock_count(client, runtime, responses_by_url):
    responses_by_url[SESSIONS_URL] = build_session(line_items=[JUG_LINE | {"quantity": 1}])

    [checkout] = prepare_checkouts(client, runtime)

    assert [line["stockCount"] for line in checkout["lines"]] == [None, 1]


def test_line_with_higher_live_price_is_named(client, runtime, responses_by_url):
    responses_by_url[SESSIONS_URL] = build_session(
        line_items=[MUG_LINE, JUG_LINE | {"item": {"id": "jug", "price": 1001}}],
        totals=build_totals(fulfillment=400, total=4402),
    )

    [checkout] = prepare_checkouts(client, runtime)

    assert (checkout["failureReason"], list_cause_titles(checkout)) == ("price_increased", ["jug"])


def test_line_that_user_reports_is_named(client, ready_checkout, jug_offer):
    failed = report_failure(client, ready_checkout, offerIds=[str(jug_offer.id)]).json()

    assert list_cause_titles(failed) == ["jug"]


def test_basket_flags_only_the_named_line(client, ready_checkout, jug_offer):
    failed = report_failure(client, ready_checkout, offerIds=[str(jug_offer.id)]).json()

    [flagged_item] = [item for item in list_basket_items(client) if item["hasFailedCheckout"]]
    assert (flagged_item["title"], failed["failedItemIds"]) == ("jug", [flagged_item["id"]])


def test_alternative_moves_only_the_named_line(client, ready_checkout, jug_offer):
    failed = report_failure(client, ready_checkout, offerIds=[str(jug_offer.id)]).json()

    assert [move["title"] for move in failed["alternative"]["moves"]] == ["jug"]


def test_basket_flags_every_line_when_none_is_named(client, ready_checkout):
    report_failure(client, ready_checkout)

    assert [item["hasFailedCheckout"] for item in list_basket_items(client)] == [True, True]


def test_report_of_offer_outside_checkout_changes_nothing(client, ready_checkout):
    response = report_failure(client, ready_checkout, offerIds=[str(uuid4())])

    assert (response.status_code, list_checkouts(client)) == (422, [ready_checkout])


def test_lines_stored_without_cause_fields_are_read(client, session, ready_checkout):
    [checkout] = list_records(session, Checkout)
    checkout.lines = [
        {key: value for key, value in line.items() if key not in ("isFailureCause", "stockCount")}
        for line in checkout.lines
    ]
    session.commit()

    assert list_checkouts(client) == [ready_checkout]
