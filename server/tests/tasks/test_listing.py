import pytest

from tests.support.records import record_queries
from tests.support.tasks import confirm_success, create_task, enter_offer


def test_list_tasks_filters_by_type(client, session, user):
    bill = create_task(session, user, "bill")
    create_task(session, user, "dispute")

    items = client.get("/tasks", params={"type": "bill"}).json()["items"]

    assert [item["id"] for item in items] == [str(bill.id)]


def test_tasks_are_hidden_from_other_users(other_client, session, user):
    task = create_task(session, user)

    assert other_client.get("/tasks").json()["items"] == []
    assert other_client.get(f"/tasks/{task.id}").status_code == 404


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
