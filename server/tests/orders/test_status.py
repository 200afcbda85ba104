from datetime import UTC, date, datetime

import pytest

from tests.support.catalog import create_retailer
from tests.support.orders import create_order
from tuppence.core.errors import ConflictError
from tuppence.orders.models import CloseReason
from tuppence.orders.service import (
    close_order,
    mark_order_problem,
    record_delivery,
    resolve_order_problem,
)


@pytest.fixture(autouse=True)
def set_current_time(time_machine):
    time_machine.move_to(datetime(2027, 1, 8, 12, tzinfo=UTC))


@pytest.fixture
def order(session, user):
    """Placed on Monday 4 January and expected on the 6th. Today is Friday the 8th."""
    return create_order(session, user, placed_at=datetime(2027, 1, 4, 12, tzinfo=UTC))


def put_delivery(client, order, delivered_date):
    return client.put(f"/orders/{order.id}/delivery", json={"deliveredDate": delivered_date}).json()


def post_closure(client, order, reason):
    return client.post(f"/orders/{order.id}/close", json={"reason": reason}).json()


def test_expected_date_counts_working_days_from_the_uk_date(session, user):
    retailer = create_retailer(session, delivery_working_days=1)
    friday_in_uk = datetime(2027, 6, 3, 23, 30, tzinfo=UTC)

    order = create_order(session, user, retailer=retailer, placed_at=friday_in_uk)

    assert order.expected_date == date(2027, 6, 7)


def test_delivery_starts_the_rights_deadlines(client, order):
    body = put_delivery(client, order, "2027-01-07")

    deadlines = {right["kind"]: right["deadlineDate"] for right in body["rights"]}
    assert (body["status"], deadlines["cancellation"]) == ("delivered", "2027-01-21")


@pytest.mark.parametrize("delivered_date", ["2027-01-03", "2027-01-09"])
def test_delivery_before_the_order_or_in_the_future_is_rejected(client, order, delivered_date):
    assert put_delivery(client, order, delivered_date)["code"] == "invalid_delivered_date"


def test_null_delivery_postpones_the_arrival_check_to_the_next_working_day(client, order):
    body = put_delivery(client, order, None)

    assert (body["expectedDate"], body["arrivalCheckDate"]) == ("2027-01-06", "2027-01-11")


def test_delivery_can_be_undone(client, order):
    put_delivery(client, order, "2027-01-07")

    assert put_delivery(client, order, None)["status"] == "placed"


def test_closed_order_rejects_a_delivery(client, order):
    post_closure(client, order, "cancelled")

    assert put_delivery(client, order, "2027-01-07")["code"] == "order_status_changed"


@pytest.mark.parametrize(("reason", "has_rights"), [("kept", True), ("returned", False)])
def test_closed_order_has_rights_only_if_kept(client, order, reason, has_rights):
    put_delivery(client, order, "2027-01-07")

    body = post_closure(client, order, reason)

    assert (body["status"], bool(body["rights"])) == ("closed", has_rights)


def test_undelivered_order_cannot_be_closed_as_kept(client, order):
    assert post_closure(client, order, "kept")["code"] == "order_status_changed"


def test_closing_is_idempotent(client, order):
    first_body = post_closure(client, order, "cancelled")

    assert post_closure(client, order, "cancelled") == first_body


def test_reopened_order_returns_to_its_previous_status(client, order):
    put_delivery(client, order, "2027-01-07")
    post_closure(client, order, "kept")

    assert client.post(f"/orders/{order.id}/reopen").json()["status"] == "delivered"


def test_problem_reopens_a_closed_order(session, order):
    close_order(session, order, CloseReason.CANCELLED)

    mark_order_problem(session, order)

    assert order.status == "problem"


def test_order_with_a_problem_cannot_be_closed(session, order):
    mark_order_problem(session, order)

    with pytest.raises(ConflictError):
        close_order(session, order, CloseReason.CANCELLED)


def test_delivery_does_not_end_a_problem(session, order):
    mark_order_problem(session, order)

    record_delivery(session, order, date(2027, 1, 8))

    assert order.status == "problem"


@pytest.mark.parametrize(("is_refunded", "expected"), [(True, "closed"), (False, "delivered")])
def test_resolved_problem_closes_the_order_only_if_refunded(session, order, is_refunded, expected):
    record_delivery(session, order, date(2027, 1, 7))
    mark_order_problem(session, order)

    resolve_order_problem(session, order, is_refunded=is_refunded)

    assert order.status == expected
