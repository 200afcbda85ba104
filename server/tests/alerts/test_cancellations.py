from datetime import date

import pytest

from tests.support.providers import create_provider
from tests.support.tasks import confirm_success, create_approved_task
from tests.support.transactions import build_charge, build_monthly_charges, fetch_alerts

# From 15 November to 15 March. The cancellation is confirmed on 10 January.
PAYMENTS = build_monthly_charges("2026-11-15", [1200] * 5, "DD REELHOUSE LTD 00412")


@pytest.fixture
def create_completed_cancellation(session, user):
    def complete_cancellation(name="Reelhouse", merchant_key=None, **outcome_fields):
        provider = create_provider(session, name=name)
        task = create_approved_task(
            session, user, "cancellation", provider=provider, merchant_key=merchant_key
        )
        confirm_success(session, task, **outcome_fields)

    return complete_cancellation


def list_reported_dates(client):
    alerts = [row for row in fetch_alerts(client) if row["kind"] == "charged_after_cancellation"]
    return [charge["date"][5:] for alert in alerts for charge in alert["charges"]]


@pytest.mark.parametrize(
    ("end_date", "final_payment_pence", "expected_dates"),
    [
        (None, None, ["01-15", "02-15", "03-15"]),
        (None, 1200, ["02-15", "03-15"]),
        (date(2027, 2, 14), 0, ["01-15", "02-15", "03-15"]),
        (date(2027, 2, 14), None, ["02-15", "03-15"]),
        (date(2027, 3, 14), 1200, ["03-15"]),
        (date(2027, 4, 14), 1200, []),
    ],
)
def test_charges_after_the_final_payment_are_reported(
    create_completed_cancellation,
    sync_test_account,
    client,
    end_date,
    final_payment_pence,
    expected_dates,
):
    create_completed_cancellation(end_date=end_date, final_payment_pence=final_payment_pence)
    sync_test_account(PAYMENTS)

    assert list_reported_dates(client) == expected_dates


def test_alert_replaces_the_series_alert_and_prefills_a_dispute(
    create_completed_cancellation, sync_test_account, client
):
    create_completed_cancellation(final_payment_pence=1200)
    sync_test_account(PAYMENTS)

    [prefill] = [alert["prefill"] for alert in fetch_alerts(client)]
    assert (prefill["disputeReason"], prefill["claimedPence"]) == (
        "charged_after_cancellation",
        2400,
    )
    assert (prefill["cancellationDate"], prefill["incidentDate"]) == ("2027-01-10", "2027-02-15")


def test_merchant_key_identifies_a_provider_with_another_name(
    create_completed_cancellation, sync_test_account, client
):
    create_completed_cancellation(name="RH Media Group", merchant_key="reelhouse")
    sync_test_account(PAYMENTS[:3])

    assert list_reported_dates(client) == ["01-15"]


def test_another_plan_with_the_merchant_is_not_reported(
    create_completed_cancellation, sync_test_account, client
):
    create_completed_cancellation()
    sync_test_account(PAYMENTS[:2] + build_monthly_charges("2026-11-02", [699] * 5))

    assert list_reported_dates(client) == []


def test_shopping_at_the_merchant_is_not_reported(
    create_completed_cancellation, sync_test_account, client
):
    create_completed_cancellation()
    sync_test_account(
        [*PAYMENTS[:3], build_charge("2026-12-01", 4510), build_charge("2027-01-22", 3820)]
    )

    assert list_reported_dates(client) == ["01-15"]


def test_subscription_leaves_the_list_when_its_cancellation_succeeds(
    sync_test_account, client, session, user
):
    task = create_approved_task(session, user, "cancellation")
    sync_test_account(build_monthly_charges("2026-10-15", [1200] * 3, "BRIGHTLINE"))
    confirm_success(session, task)

    assert client.get("/subscriptions").json()["subscriptions"] == []


def test_series_cancelled_before_the_first_sync_has_no_alert(
    create_completed_cancellation, sync_test_account, client
):
    create_completed_cancellation()
    sync_test_account(build_monthly_charges("2026-10-15", [1200] * 3))

    assert fetch_alerts(client) == []
