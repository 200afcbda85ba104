from sqlalchemy import text

from tests.support.concurrency import run_concurrently
from tests.support.records import list_records, record_queries
from tests.support.transactions import (
    build_charge,
    build_csv,
    build_spaced_charges,
    fetch_alerts,
    import_rows,
    store_rows,
)
from tuppence.banking.models import BankAccount, Transaction
from tuppence.banking.statement_imports import save_import

DUPLICATES = [build_charge("2027-01-06")] * 2
ROWS = build_spaced_charges("2026-12-01", 1, [100, 200, 300, 400])


def post_preview(client, content, **fields):
    return client.post("/statements/preview", files={"file": ("a.csv", content)}, data=fields)


def fetch_imports(client):
    return client.get("/statements").json()["items"]


def test_preview_summarizes_the_file_and_stores_nothing(client, session):
    rows = [*DUPLICATES, build_charge("2027-01-08", -5000, "BGC ACME LTD")]

    preview = post_preview(client, build_csv(rows)).json()

    assert (preview["moneyOutPence"], preview["moneyInPence"]) == (1998, 5000)
    assert preview["latestRows"][0] == {
        "date": "2027-01-08",
        "merchant": "Acme",
        "amountPence": -5000,
    }
    assert list_records(session, Transaction) == []


def test_preview_applies_the_users_sign(client):
    preview = post_preview(client, b"02/01/2027,BUS,2.00", isSpendingPositive="false").json()

    assert (preview["moneyInPence"], preview["isSpendingPositive"]) == (200, False)


def test_unreadable_row_answers_422_with_its_line(client):
    response = post_preview(client, b"Date,Name,Amount\n31/02/2027,BUS,-2.00")

    assert response.status_code == 422
    assert (response.json()["code"], response.json()["lineNumber"]) == ("statement_invalid_date", 2)


def test_import_keeps_identical_charges_and_raises_their_alert(client):
    assert import_rows(client, DUPLICATES) == {"addedCount": 2, "newAlertCount": 1}


def test_repeated_import_adds_nothing(client):
    import_rows(client, DUPLICATES, "Joint account")

    assert import_rows(client, DUPLICATES, "joint  ACCOUNT") == {
        "addedCount": 0,
        "newAlertCount": 0,
    }
    assert [row["accountName"] for row in fetch_imports(client)] == ["Joint account"]


def test_overlapping_import_keeps_dismissals(client):
    import_rows(client, DUPLICATES)
    client.put(f"/alerts/{fetch_alerts(client)[0]['id']}/dismissal", json={})

    assert import_rows(client, ROWS + DUPLICATES)["addedCount"] == 4
    assert fetch_alerts(client) == []


def test_deleting_an_import_keeps_rows_that_another_contains(client, session):
    import_rows(client, ROWS[:3])
    import_rows(client, ROWS[1:])

    client.delete(f"/statements/{fetch_imports(client)[1]['id']}")

    assert sorted(row.amount_pence for row in list_records(session, Transaction)) == [200, 300, 400]


def test_deleting_an_import_keeps_synced_rows_and_updates_flags(sync_test_account, client, session):
    sync_test_account(DUPLICATES[:1])
    import_rows(client, DUPLICATES, "Bank current")

    client.delete(f"/statements/{fetch_imports(client)[0]['id']}")

    assert [row.flag for row in list_records(session, Transaction)] == ["none"]
    assert fetch_alerts(client) == []


def test_deleting_the_last_import_deletes_its_account_and_alerts(client, session):
    import_rows(client, DUPLICATES)

    client.delete(f"/statements/{fetch_imports(client)[0]['id']}")

    assert list_records(session, BankAccount) == []
    assert fetch_alerts(client) == []


def test_another_user_cannot_see_or_delete_an_import(client, other_client):
    import_rows(client, ROWS)

    assert fetch_imports(other_client) == []
    assert other_client.delete(f"/statements/{fetch_imports(client)[0]['id']}").status_code == 404


def test_list_takes_two_queries(client, runtime):
    import_rows(client, ROWS, "Everyday")
    import_rows(client, ROWS, "Card")

    with record_queries(runtime) as statements:
        fetch_imports(client)

    assert len(statements) == 2


def test_import_query_count_does_not_depend_on_its_rows(client, runtime):
    counts = []
    for pair_count in (2, 200):
        rows = build_spaced_charges("2020-01-01", 10, [280] * pair_count) * 2
        with record_queries(runtime) as statements:
            import_rows(client, rows, f"Account {pair_count}")
        counts.append(len(statements))

    assert counts[0] == counts[1]


def test_large_import_does_not_reuse_plans_for_a_small_table(session, user):
    def save_rows(row_count, account_name):
        rows = build_spaced_charges("2020-01-01", 0, range(1, row_count + 1))
        save_import(session, user.id, rows, account_name=account_name, file_name="a.csv")

    save_rows(10, "First")
    session.execute(text("ANALYZE transactions"))
    save_rows(10, "Second")
    query = text("SELECT pg_stat_get_xact_numscans('transactions'::regclass)")
    previous_scan_count = session.scalar(query)

    save_rows(2000, "Third")

    assert session.scalar(query) - previous_scan_count < 10


def test_import_counts_only_its_own_accounts_alerts(client, runtime, user):
    store_rows(runtime, user.id, DUPLICATES)

    assert import_rows(client, ROWS)["newAlertCount"] == 0


def test_simultaneous_imports_of_one_statement_store_each_row_once(client, session):
    run_concurrently([lambda: import_rows(client, ROWS)] * 2)

    assert len(list_records(session, Transaction)) == len(ROWS)
