from tests.support.concurrency import run_concurrently
from tests.support.records import record_queries
from tuppence.core.clock import get_now
from tuppence.notifications.jobs import RETENTION_PERIOD, delete_expired_notifications


def fetch_page(client):
    return client.get("/notifications").json()


def claim_titles(client):
    return [item["title"] for item in client.post("/notifications/claim").json()]


def mark_read(client, notification):
    return client.post("/notifications/read", json={"newestId": notification["id"]})


def test_concurrent_claims_return_notification_once(client, send_notification):
    send_notification(title="First")

    results = run_concurrently([lambda: claim_titles(client)] * 3)

    assert sorted(results) == [[], [], ["First"]]


def test_claim_returns_newest_five_and_discards_backlog(client, send_notification):
    for index in range(7):
        send_notification(title=str(index))

    assert claim_titles(client) == ["2", "3", "4", "5", "6"]
    assert claim_titles(client) == []


def test_disabled_kind_is_listed_but_not_claimable(client, send_notification):
    client.put("/notification-preferences/phone/task_update", json={"isEnabled": False})

    send_notification("task_update")

    assert claim_titles(client) == []
    assert fetch_page(client)["unreadCount"] == 1


def test_mark_read_leaves_newer_notification_unread(client, send_notification):
    send_notification(title="Seen")
    [seen_notification] = fetch_page(client)["items"]
    send_notification(title="Unseen")

    mark_read(client, seen_notification)

    assert fetch_page(client)["unreadCount"] == 1
    assert claim_titles(client) == ["Unseen"]


def test_notifications_are_hidden_from_other_users(client, other_client, send_notification):
    send_notification()
    [notification] = fetch_page(client)["items"]

    assert fetch_page(other_client)["items"] == []
    assert claim_titles(other_client) == []
    assert mark_read(other_client, notification).status_code == 404


def test_preference_applies_to_one_user_and_channel(client, other_client):
    client.put("/notification-preferences/phone/reminder", json={"isEnabled": False})

    preferences = client.get("/notification-preferences").json()
    assert (preferences["phone"]["reminder"], preferences["email"]["reminder"]) == (False, True)
    assert other_client.get("/notification-preferences").json()["phone"]["reminder"]


def test_list_notifications_has_fixed_query_count(client, runtime, send_notification):
    for _ in range(5):
        send_notification()

    with record_queries(runtime) as statements:
        fetch_page(client)

    assert len(statements) == 3


def test_expired_notifications_are_deleted(client, runtime, send_notification, time_machine):
    now = get_now()
    send_notification(title="Recent")
    time_machine.move_to(now - RETENTION_PERIOD * 2)
    send_notification(title="Expired")
    time_machine.move_to(now)

    delete_expired_notifications(runtime)

    assert [item["title"] for item in fetch_page(client)["items"]] == ["Recent"]
