import pytest

from tests.support.providers import create_provider
from tests.support.records import record_queries
from tests.support.tasks import confirm_success, create_task, enter_offer


def fetch_account_number(client, provider):
    return client.get(f"/providers/{provider.id}/account-number").json()["accountNumber"]


def test_list_tasks_filters_by_type(client, session, user):
    bill = create_task(session, user, "bill")
    create_task(session, user, "dispute")

    items = client.get("/tasks", params={"type": "bill"}).json()["items"]

    assert [item["id"] for item in items] == [str(bill.id)]


def test_tasks_are_hidden_from_other_users(other_client, session, user):
    task = create_task(session, user)

    assert other_client.get("/tasks").json()["items"] == []
    assert other_client.get(f"/tasks/{task.id}").status_code == 404


def test_account_number_is_the_last_one_submitted_to_that_provider(client, session, user):
    provider = create_provider(session)
    create_task(session, user, "bill", provider=provider, account_number="BL-1")
    create_task(session, user, "dispute", provider=provider, account_number="BL-2")
    create_task(session, user, "bill", account_number="OTHER-3")

    assert fetch_account_number(client, provider) == "BL-2"


@pytest.mark.parametrize("fields", [{"is_draft": True}, {"dispute_reason": "faulty_item"}])
def test_account_number_is_not_taken_from_a_draft_or_an_order(client, session, user, fields):
    task = create_task(session, user, **fields)

    assert fetch_account_number(client, task.provider) is None


def test_account_number_is_hidden_from_other_users(other_client, session, user):
    assert fetch_account_number(other_client, create_task(session, user).provider) is None


@pytest.mark.parametrize(
    ("path", "expected_query_count"), [("/tasks", 4), ("/savings", 4), ("/savings/items", 2)]
)
def test_query_count_is_fixed(client, runtime, session, start_task, path, expected_query_count):
    for _ in range(2):
        enter_offer(session, start_task("bill"))
        confirm_success(session, start_task())

    with record_queries(runtime) as statements:
        client.get(path)

    assert len(statements) == expected_query_count
