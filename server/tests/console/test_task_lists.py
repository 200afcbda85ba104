from datetime import timedelta

import pytest

from tests.support.providers import create_provider
from tests.support.records import record_queries
from tests.support.tasks import confirm_success, create_approved_task, create_operator, create_task
from tests.support.users import create_user
from tuppence.console import task_lists
from tuppence.core.clock import get_now
from tuppence.tasks.enums import QueueReason
from tuppence.tasks.operator_queue import queue_task
from tuppence.tasks.outcomes.closing import cancel_task


def add_to_queue(session, task, reason=QueueReason.REFUSED, snooze_duration=None):
    queue_task(session, task, reason)
    task.snooze_ends_at = snooze_duration and get_now() + snooze_duration
    session.commit()
    return task


def list_references(client, **params):
    page = client.get("/operator/tasks", params=params).raise_for_status().json()
    return [item["reference"] for item in page["items"]]


def find_lists(client, task):
    names = ("queue", "waiting", "closed")
    return [name for name in names if task.reference in list_references(client, list=name)]


def test_task_in_progress_is_waiting(operator_client, task):
    assert find_lists(operator_client, task) == ["waiting"]


@pytest.mark.parametrize(
    ("snooze_duration", "expected"),
    [(None, "queue"), (timedelta(hours=1), "waiting"), (timedelta(seconds=-1), "queue")],
)
def test_queued_task_waits_only_while_snoozed(
    session, operator_client, task, snooze_duration, expected
):
    add_to_queue(session, task, snooze_duration=snooze_duration)

    assert find_lists(operator_client, task) == [expected]


def test_succeeded_task_is_closed(session, operator_client, task):
    confirm_success(session, task)

    assert find_lists(operator_client, task) == ["closed"]


def test_contested_task_returns_to_the_queue(session, operator_client, task):
    confirm_success(session, task)
    add_to_queue(session, task, QueueReason.OUTCOME_CONTESTED)

    assert find_lists(operator_client, task) == ["queue"]


def test_task_cancelled_before_approval_is_in_no_list(session, user, operator_client):
    task = create_task(session, user)
    cancel_task(session, task)
    session.commit()

    assert find_lists(operator_client, task) == []


def test_counts_match_the_lists(session, user, operator_client, task):
    for _ in range(2):
        add_to_queue(session, create_approved_task(session, user))

    assert operator_client.get("/operator/task-counts").json() == {"queue": 2, "waiting": 1}


@pytest.mark.parametrize(
    "params",
    [
        {"search": " KESTREL "},
        {"search": "priya n"},
        {"search": "p.nair@example.com"},
        {"type": "bill"},
        {"reason": "no_reply"},
        {"assignee": "me"},
    ],
)
def test_filter_selects_only_the_matching_task(session, operator, operator_client, task, params):
    add_to_queue(session, task)
    customer = create_user(session, name="Priya Nair", email="p.nair@example.com")
    provider = create_provider(session, name="Kestrel Mobile")
    bill = create_approved_task(session, customer, "bill", provider=provider)
    bill.assignee = operator
    add_to_queue(session, bill, QueueReason.NO_REPLY)

    assert list_references(operator_client, **params) == [bill.reference]


def test_nobody_filter_omits_assigned_tasks(session, user, operator, operator_client, task):
    create_approved_task(session, user).assignee = operator
    session.commit()

    assert list_references(operator_client, list="waiting", assignee="nobody") == [task.reference]


def test_search_finds_a_reference_in_lower_case(operator_client, task):
    references = list_references(operator_client, list="waiting", search=task.reference.lower())

    assert references == [task.reference]


def test_search_finds_every_customer_above_the_literal_id_limit(
    session, operator_client, task, monkeypatch
):
    monkeypatch.setattr(task_lists, "MAX_LITERAL_ID_COUNT", 1)
    for _ in range(2):
        create_approved_task(session, create_user(session))

    assert len(list_references(operator_client, list="waiting", search="taylor")) == 3


def test_search_treats_a_wildcard_as_text(operator_client, task):
    assert list_references(operator_client, list="waiting", search="%") == []


def test_queue_pages_newest_first(session, user, operator_client):
    older, newer = (add_to_queue(session, create_approved_task(session, user)) for _ in range(2))

    first_page = operator_client.get("/operator/tasks", params={"limit": 1}).json()

    assert first_page["items"][0]["reference"] == newer.reference
    assert list_references(operator_client, cursor=first_page["nextCursor"]) == [older.reference]


def test_queue_pages_oldest_first_on_request(session, user, operator_client):
    older, newer = (add_to_queue(session, create_approved_task(session, user)) for _ in range(2))

    page = operator_client.get("/operator/tasks", params={"limit": 1, "order": "oldest"}).json()
    next_references = list_references(operator_client, order="oldest", cursor=page["nextCursor"])

    assert page["items"][0]["reference"] == older.reference
    assert next_references == [newer.reference]


def test_list_has_a_fixed_query_count(runtime, session, user, operator_client):
    for _ in range(3):
        task = create_approved_task(session, user)
        task.assignee = create_operator(session)
        add_to_queue(session, task)

    with record_queries(runtime) as statements:
        list_references(operator_client)

    assert len(statements) == 2
