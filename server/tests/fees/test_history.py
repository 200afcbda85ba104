from tests.support.fees import create_charge, create_payment_method, create_refund
from tests.support.jobs import run_due_jobs
from tests.support.records import record_queries


def test_history_lists_fees_and_refunds_newest_first(client, session, user):
    create_refund(session, create_charge(session, user, 500), 280)

    items = client.get("/fees").json()["items"]

    assert [item["amountPence"] for item in items] == [-280, 500]


def test_history_omits_other_users_fees(other_client, session, user):
    create_charge(session, user)

    assert other_client.get("/fees").json()["items"] == []


def test_history_query_count_is_fixed(runtime, client, session, user):
    for _ in range(5):
        create_refund(session, create_charge(session, user), 100)

    with record_queries(runtime) as statements:
        client.get("/fees")

    assert len(statements) == 2


def test_totals_count_settled_amounts_only(runtime, client, session, user):
    create_payment_method(session, user)
    create_refund(session, create_charge(session, user, 500), 280)
    run_due_jobs(runtime)
    create_charge(session, user, 999)

    totals = client.get("/fees/totals").json()

    assert totals == {"chargedPence": 500, "refundedPence": 280, "netPence": 220}


def test_rates_give_each_percentage(anonymous_client):
    rates = anonymous_client.get("/fees/rates").json()

    percentages = {fee_kind: rate["percent"] for fee_kind, rate in rates.items()}
    assert percentages == {"shopping": 5, "dispute": 10, "bill": 25, "cancellation": 25}
