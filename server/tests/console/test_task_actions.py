from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.checkouts import list_fee_amounts
from tests.support.concurrency import run_concurrently
from tests.support.providers import create_provider
from tests.support.tasks import confirm_success, create_approved_task, fetch_task, open_locked_task
from tuppence.core.clock import get_now
from tuppence.providers.models import DisputeScheme
from tuppence.tasks.enums import QueueReason
from tuppence.tasks.operator_queue import queue_task
from tuppence.tasks.outcomes.contests import contest_outcome

CONFIRMATION = {"kind": "refund", "amountPence": 3000, "verification": "Seen on the statement"}


@pytest.fixture
def task(session, user):
    """A queued £30 dispute with a provider that has a dispute scheme."""
    provider = create_provider(session, dispute_scheme=DisputeScheme.CISAS)
    task = create_approved_task(session, user, provider=provider)
    with open_locked_task(session, task):
        queue_task(session, task, QueueReason.REFUSED)
    return task


@pytest.fixture
def path(task):
    return f"/operator/tasks/{task.id}"


def contest_success(session, task):
    confirm_success(session, task)
    with open_locked_task(session, task):
        contest_outcome(session, task, "Nothing arrived")


@pytest.mark.parametrize(
    ("action", "body", "expected_status"),
    [
        ("notes", {"text": "On hold", "isCall": True}, "in_progress"),
        ("emails", {"text": "Please look again."}, "in_progress"),
        ("offers", {"kind": "refund", "amountPence": 2000}, "needs_decision"),
        ("request", {"text": "May we?", "isDecision": True}, "needs_decision"),
        ("escalation", None, "needs_decision"),
        ("resumption", None, "in_progress"),
        ("confirmation", CONFIRMATION, "succeeded"),
        ("failure", {"text": "They refused."}, "failed"),
    ],
)
def test_action_records_its_operator(operator_client, path, action, body, expected_status):
    operator_client.post(f"{path}/{action}", json=body).raise_for_status()

    view = operator_client.get(path).json()
    assert view["status"] == expected_status
    assert view["events"][0]["operator"]["name"] == "Olivia Grant"


def test_task_view_has_the_customer_and_the_authorised_outcome(operator_client, path, user):
    view = operator_client.get(path).json()

    assert view["customer"]["email"] == user.email
    assert view["customer"]["address"]["postcode"] == "BS1 4DJ"
    assert view["authorisedOutcome"]["amountPence"] == 3000


@pytest.mark.parametrize(("fields", "is_visible"), [({}, False), ({"isInternal": False}, True)])
def test_note_is_internal_unless_shared(operator_client, client, task, path, fields, is_visible):
    operator_client.post(f"{path}/notes", json={"text": "Spoke to Jo", **fields})

    bodies = [event["body"] for event in fetch_task(client, task)["events"]]
    assert ("Spoke to Jo" in bodies) is is_visible


def test_assign_task_sets_the_assignee(operator_client, operator, path):
    operator_client.put(f"{path}/assignee", json={"assigneeId": str(operator.id)})

    assert operator_client.get(path).json()["assignee"]["name"] == operator.name


def test_assign_task_refuses_anyone_but_an_operator(operator_client, user, path):
    for assignee_id in (user.id, uuid4()):
        response = operator_client.put(f"{path}/assignee", json={"assigneeId": str(assignee_id)})

        assert response.json()["code"] == "invalid_assignee"


def test_snooze_moves_the_task_to_waiting(operator_client, path):
    ends_at = get_now() + timedelta(hours=2)

    operator_client.put(f"{path}/snooze", json={"endsAt": ends_at.isoformat()})

    assert operator_client.get("/operator/task-counts").json() == {"queue": 0, "waiting": 1}


@pytest.mark.parametrize("ends_at", ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"])
def test_snooze_must_end_within_a_year(operator_client, path, ends_at):
    response = operator_client.put(f"{path}/snooze", json={"endsAt": ends_at})

    assert response.json()["code"] == "invalid_snooze"


def test_withdraw_request_returns_the_task_to_in_progress(operator_client, path):
    operator_client.post(f"{path}/request", json={"text": "Did it arrive?"})

    operator_client.delete(f"{path}/request").raise_for_status()

    assert operator_client.get(path).json()["status"] == "in_progress"


def test_fee_preview_marks_a_lesser_sum_as_unauthorised(operator_client, path):
    params = {"kind": "refund", "amountPence": 2000}

    preview = operator_client.get(f"{path}/fee-preview", params=params).json()

    assert (preview["feePence"], preview["isAuthorised"]) == (200, False)


def test_twenty_simultaneous_confirmations_make_one_charge(session, operator_client, path):
    def post_confirmation():
        return operator_client.post(f"{path}/confirmation", json=CONFIRMATION).status_code

    statuses = run_concurrently([post_confirmation] * 20)

    assert sorted(statuses) == [204] + [409] * 19
    assert list_fee_amounts(session) == [300]


def test_fee_refund_reverses_the_charge(session, operator_client, task, path):
    contest_success(session, task)

    operator_client.post(f"{path}/fee-refund", json={"text": "It never arrived."})

    assert list_fee_amounts(session) == [300, -300]


def test_contest_dismissal_closes_the_task_again(session, operator_client, task, path):
    contest_success(session, task)

    operator_client.post(f"{path}/contest-dismissal", json={"text": "It arrived on Monday."})

    assert operator_client.get(path).json()["queueReason"] is None
