import pytest

from tests.support.jobs import run_due_jobs
from tests.support.providers import create_provider
from tests.support.records import list_records, record_queries
from tests.support.tasks import (
    confirm_success,
    create_approved_task,
    create_operator,
    create_task,
    open_locked_task,
)
from tests.support.transactions import (
    build_charge,
    build_monthly_charges,
    build_spaced_charges,
    fetch_alerts,
    store_rows,
)
from tuppence.notifications.models import Notification
from tuppence.tasks.outcomes.contests import contest_outcome, refund_fee

DUPLICATES = build_spaced_charges("2027-01-06", 1, [999, 999], "PAYPAL *REELHOUSE 4021")
OLD_DUPLICATES = build_spaced_charges("2026-11-02", 0, [450, 450])


def dismiss_first_alert(client, **body):
    path = f"/alerts/{fetch_alerts(client)[0]['id']}/dismissal"
    client.put(path, json=body).raise_for_status()
    return path


def list_kinds(client):
    return [alert["kind"] for alert in fetch_alerts(client)]


def test_one_alert_covers_a_group_of_duplicates(sync_test_account, client):
    sync_test_account(DUPLICATES)

    [alert] = fetch_alerts(client)
    assert (alert["kind"], alert["merchant"]) == ("duplicate", "Reelhouse")
    assert [charge["date"] for charge in alert["charges"]] == ["2027-01-06", "2027-01-07"]


def test_duplicate_prefills_a_claim_for_one_charge(sync_test_account, client, session):
    provider = create_provider(session, name="Reelhouse")
    sync_test_account(DUPLICATES)

    prefill = fetch_alerts(client)[0]["prefill"]
    assert (prefill["type"], prefill["disputeReason"]) == ("dispute", "duplicate_charge")
    assert (prefill["claimedPence"], prefill["provider"]["id"]) == (999, str(provider.id))


def test_refunded_duplicate_has_no_alert(sync_test_account, client):
    sync_test_account(DUPLICATES)
    sync_test_account([*DUPLICATES, build_charge("2027-01-09", -999, "REFUND REELHOUSE")])

    assert fetch_alerts(client) == []


def test_rise_prefills_a_bill_task(sync_test_account, client):
    sync_test_account(build_monthly_charges("2026-10-03", [2400, 2400, 2400, 2800]))

    [alert] = fetch_alerts(client)
    assert (alert["kind"], alert["risePercent"]) == ("rising", 17)
    assert (alert["prefill"]["type"], alert["prefill"]["costPence"]) == ("bill", 2800)


def test_rise_that_was_reversed_is_a_recurring_alert(sync_test_account, client):
    sync_test_account(build_monthly_charges("2026-10-03", [2400, 2400, 3100, 2400]))

    assert list_kinds(client) == ["recurring"]


def test_series_that_ended_has_no_alert(sync_test_account, client):
    sync_test_account(
        [*build_monthly_charges("2026-06-03", [999] * 3), build_charge("2027-01-05", 120, "BUS")]
    )

    assert fetch_alerts(client) == []


def test_dismissed_series_stays_dismissed_next_month(sync_test_account, client):
    rows = build_monthly_charges("2026-10-03", [999, 999, 1299, 1299])
    sync_test_account(rows[:3])
    dismiss_first_alert(client)
    sync_test_account(rows)

    assert fetch_alerts(client) == []
    assert len(fetch_alerts(client, isDismissed=True)) == 1


def test_dismissed_series_returns_when_it_rises(sync_test_account, client):
    rows = build_monthly_charges("2026-10-03", [999, 999, 999, 1299])
    sync_test_account(rows[:3])
    dismiss_first_alert(client)
    sync_test_account(rows)

    assert list_kinds(client) == ["rising"]


def test_ignoring_a_merchant_hides_its_later_duplicates(sync_test_account, client, session):
    sync_test_account(OLD_DUPLICATES)
    dismiss_first_alert(client, ignoresMerchant=True)
    sync_test_account(DUPLICATES)

    assert fetch_alerts(client) == []
    assert len(list_records(session, Notification)) == 1


def test_restoring_an_alert_stops_ignoring_its_merchant(sync_test_account, client):
    sync_test_account(OLD_DUPLICATES + DUPLICATES)

    client.delete(dismiss_first_alert(client, ignoresMerchant=True))

    assert list_kinds(client) == ["duplicate"] * 2


def test_another_user_cannot_see_or_change_an_alert(sync_test_account, client, other_client):
    sync_test_account(DUPLICATES)
    path = f"/alerts/{fetch_alerts(client)[0]['id']}/dismissal"

    assert fetch_alerts(other_client) == []
    assert other_client.put(path, json={}).status_code == 404
    assert other_client.delete(path).status_code == 404


def test_alert_shows_its_task_and_leaves_the_count(sync_test_account, client, session, user):
    sync_test_account(OLD_DUPLICATES + DUPLICATES)
    task = create_task(session, user, alert_id=fetch_alerts(client)[0]["id"])

    assert [alert["task"] and alert["task"]["id"] for alert in fetch_alerts(client)] == [
        str(task.id),
        None,
    ]
    assert client.get("/alerts/summary").json() == {
        "openCount": 1,
        "dismissedCount": 0,
        "hasAccounts": True,
    }


def test_alert_reopens_when_its_outcome_is_overturned(sync_test_account, client, session, user):
    sync_test_account(DUPLICATES)
    operator = create_operator(session)
    task = create_approved_task(session, user, alert_id=fetch_alerts(client)[0]["id"])
    confirm_success(session, task)
    assert fetch_alerts(client)[0]["task"]["status"] == "succeeded"

    with open_locked_task(session, task):
        contest_outcome(session, task, "")
        refund_fee(session, task, operator, "The refund never left their account.")

    assert fetch_alerts(client)[0]["task"] is None


def test_series_shows_a_task_that_was_started_elsewhere(sync_test_account, client, session, user):
    task = create_task(session, user, "bill")
    sync_test_account(build_monthly_charges("2026-11-03", [4200] * 3, "DD BRIGHTLINE 00412"))

    assert fetch_alerts(client)[0]["task"]["id"] == str(task.id)


def test_sync_of_two_accounts_notifies_once(runtime, user, session):
    store_rows(runtime, user.id, build_monthly_charges("2026-11-03", [500] * 3), "current")
    store_rows(runtime, user.id, DUPLICATES, "card")
    run_due_jobs(runtime)

    [notification] = list_records(session, Notification)
    assert notification.title == "2 new alerts"
    assert notification.body.startswith("Reelhouse took £9.99 more than once.")


def test_repeated_sync_keeps_the_alert_and_does_not_notify(sync_test_account, client, session):
    sync_test_account(DUPLICATES)
    alerts = fetch_alerts(client)
    sync_test_account(DUPLICATES)

    assert fetch_alerts(client) == alerts
    assert len(list_records(session, Notification)) == 1


def test_alert_counts_all_its_charges_and_shows_the_last_six(sync_test_account, client):
    sync_test_account(build_spaced_charges("2027-01-01", 1, [280] * 8))

    [alert] = fetch_alerts(client)
    assert alert["chargeCount"] == 8
    assert [charge["date"][-1] for charge in alert["charges"]] == list("345678")


def test_dismissed_series_stays_dismissed_under_its_full_name(sync_test_account, client):
    sync_test_account(build_monthly_charges("2026-10-03", [999] * 3, "HARROWBY HOME INSU"))
    dismiss_first_alert(client)
    sync_test_account([build_charge("2027-01-03", 999, "HARROWBY HOME INSURANCE")])

    [alert] = fetch_alerts(client, isDismissed=True)
    assert (alert["merchant"], alert["chargeCount"]) == ("Harrowby Home Insurance", 4)


def test_ignored_merchant_stays_ignored_when_its_full_name_appears(sync_test_account, client):
    sync_test_account(build_spaced_charges("2026-11-02", 0, [450] * 2, "KINGSMERE BUS COMP"))
    dismiss_first_alert(client, ignoresMerchant=True)
    sync_test_account(build_spaced_charges("2027-01-06", 0, [450] * 2, "KINGSMERE BUS COMPANY"))

    assert fetch_alerts(client) == []


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("/alerts", 4),
        ("/alerts?isDismissed=true", 4),
        ("/alerts/summary", 2),
        ("/subscriptions", 4),
    ],
)
def test_query_count_is_fixed(sync_test_account, client, runtime, path, expected_count):
    names = ("GYM", "RENT", "WATER", "PHONE")
    sync_test_account(
        [row for name in names for row in build_monthly_charges("2026-11-03", [500] * 3, name)]
    )
    dismiss_first_alert(client)
    dismiss_first_alert(client)

    with record_queries(runtime) as statements:
        client.get(path).raise_for_status()

    assert len(statements) == expected_count
