from datetime import date

import pytest

from tests.support.transactions import build_monthly_charges, fetch_alerts
from tuppence.alerts.billing_dates import predict_next_date


@pytest.mark.parametrize(
    ("payment_days", "today", "expected_day"),
    [
        ("01-05 02-05 03-05", "03-05", "04-05"),
        ("01-31 02-28 03-31", "04-02", "04-30"),
        ("02-28 03-31 04-30", "05-01", "05-31"),
        ("01-30 02-28", "03-01", "03-30"),
        ("01-28 02-28", "03-01", "03-28"),
        ("06-01 07-01 08-03", "08-04", "09-01"),
        ("06-01 07-01 07-31", "07-31", "09-01"),
        ("03-31 04-30 06-01", "06-02", "06-30"),
        ("01-05 02-05 03-05", "04-20", "05-05"),
        ("01-05 02-05 03-05", "09-01", None),
    ],
)
def test_predict_next_date(payment_days, today, expected_day):
    def parse_day(day):
        return day and date.fromisoformat(f"2026-{day}")

    payment_dates = [parse_day(day) for day in payment_days.split()]
    assert predict_next_date(payment_dates, parse_day(today)) == parse_day(expected_day)


def test_subscriptions_are_totalled_and_ordered_by_next_date(sync_test_account, client):
    gym_rows = build_monthly_charges("2026-10-20", [3000, 3000, 3500], "GYM")
    sync_test_account(build_monthly_charges("2026-11-06", [999] * 3) + gym_rows)

    body = client.get("/subscriptions").json()
    assert [row["nextExpectedDate"] for row in body["subscriptions"]] == [
        "2027-01-20",
        "2027-02-06",
    ]
    assert (body["monthlyTotalPence"], body["yearlyTotalPence"]) == (4499, 53988)


def test_dismissed_series_is_still_a_subscription(sync_test_account, client):
    sync_test_account(build_monthly_charges("2026-11-06", [999] * 3))
    client.put(f"/alerts/{fetch_alerts(client)[0]['id']}/dismissal", json={})

    assert client.get("/subscriptions").json()["monthlyTotalPence"] == 999
