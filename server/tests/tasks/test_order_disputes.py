from uuid import uuid4

import pytest

from tests.support.orders import create_order
from tests.support.tasks import confirm_success, create_approved_task


@pytest.fixture
def order(session, user):
    return create_order(session, user, order_number="HH-20417")


def report_problem(client, order, **fields):
    body = {"type": "dispute", "disputeReason": "damaged_item", "claimedPence": 3000}
    return client.put(f"/tasks/{uuid4()}", json=body | {"orderId": str(order.id)} | fields)


def fetch_order_status(client, order):
    return client.get(f"/orders/{order.id}").json()["status"]


def test_reported_problem_awaits_approval_and_marks_the_order(client, order):
    task = report_problem(client, order).json()

    assert (task["status"], task["provider"]["name"]) == ("awaiting_approval", order.retailer.name)
    assert "Order number: HH-20417" in task["terms"]["letter"]["body"]
    assert fetch_order_status(client, order) == "problem"


def test_claim_cannot_exceed_the_order_total(client, order):
    response = report_problem(client, order, claimedPence=4401)

    assert response.json()["code"] == "claim_exceeds_order_total"


def test_approved_claims_cannot_together_exceed_the_order_total(client, session, user, order):
    create_approved_task(session, user, order_id=order.id, claimed_pence=3000)

    assert (
        report_problem(client, order, claimedPence=1401).json()["code"] == "order_already_claimed"
    )
    assert report_problem(client, order, claimedPence=1400).status_code == 200


def test_order_of_another_user_returns_404(other_client, order):
    assert report_problem(other_client, order).status_code == 404


def test_problem_ends_with_the_last_open_dispute(client, order):
    first_id, second_id = (report_problem(client, order).json()["id"] for _ in range(2))

    client.post(f"/tasks/{first_id}/cancel")
    assert fetch_order_status(client, order) == "problem"

    client.delete(f"/tasks/{second_id}")
    assert fetch_order_status(client, order) == "placed"


@pytest.mark.parametrize(("claimed_pence", "expected_status"), [(4400, "closed"), (3000, "placed")])
def test_only_a_full_refund_closes_the_order(
    client, session, user, order, claimed_pence, expected_status
):
    task = create_approved_task(session, user, order_id=order.id, claimed_pence=claimed_pence)

    confirm_success(session, task)

    assert fetch_order_status(client, order) == expected_status


def test_refunded_duplicate_charge_leaves_the_order_open_to_claims(client, session, user, order):
    fields = {"dispute_reason": "duplicate_charge", "claimed_pence": 4400}

    confirm_success(session, create_approved_task(session, user, order_id=order.id, **fields))

    assert fetch_order_status(client, order) == "placed"
    assert report_problem(client, order).status_code == 200
