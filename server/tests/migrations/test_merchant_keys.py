from uuid import uuid4

import pytest
from psycopg import sql

from tuppence.core.migrations import migrate_database

USER_ID, ACCOUNT_ID = uuid4(), uuid4()
DAY = "2026-12-01"


def insert_row(connection, table_name, **values):
    statement = sql.SQL("INSERT INTO {} ({}) VALUES ({})").format(
        sql.Identifier(table_name),
        sql.SQL(", ").join(map(sql.Identifier, values)),
        sql.SQL(", ").join(map(sql.Literal, values.values())),
    )
    connection.execute(statement)
    return values.get("id")


def insert_account(connection):
    insert_row(connection, "users", id=USER_ID, auth_uid="1", name="", role="user", created_at=DAY)
    insert_row(connection, "bank_accounts", id=ACCOUNT_ID, user_id=USER_ID, name="", created_at=DAY)


def insert_dismissed_alert(connection, description, amount_pence, merchant_key):
    shared = {"account_id": ACCOUNT_ID, "amount_pence": amount_pence}
    transaction_id = insert_row(
        connection,
        "transactions",
        **shared,
        id=uuid4(),
        date=DAY,
        description=description,
        is_pending=False,
        flag="duplicate",
        is_synced=True,
    )
    alert_id = insert_row(
        connection,
        "alerts",
        **shared,
        id=uuid4(),
        user_id=USER_ID,
        kind="duplicate",
        merchant_key=merchant_key,
        merchant=merchant_key,
        occurred_at=DAY,
        raised_at=DAY,
        dismissed=True,
    )
    insert_row(connection, "alert_charges", alert_id=alert_id, transaction_id=transaction_id)


def insert_task(connection, cost_pence, merchant_key):
    insert_row(
        connection,
        "tasks",
        id=uuid4(),
        user_id=USER_ID,
        reference=str(cost_pence),
        reply_token=str(cost_pence),
        type="cancellation",
        status="succeeded",
        description="",
        cost_pence=cost_pence,
        cost_period="month",
        remedy="refund",
        terms_version=1,
        authorised_scope="",
        follow_up_count=0,
        created_at=DAY,
        updated_at=DAY,
        merchant_key=merchant_key,
    )


@pytest.fixture
def connection(open_database_at):
    """A database that held three merchants' keys at revision 0002, after the upgrade."""
    url, connection = open_database_at("0002")
    insert_account(connection)
    for description, amount_pence, merchant_key in (
        ("CARD PAYMENT TO 365 GAMES", 100, "games"),
        ("247 GAMES LONDON GB", 200, "games"),
        ("REELHOUSE 412", 300, "reelhouse"),
    ):
        insert_dismissed_alert(connection, description, amount_pence, merchant_key)
        insert_task(connection, amount_pence, merchant_key)
    insert_row(connection, "ignored_merchants", user_id=USER_ID, merchant_key="games")
    migrate_database(url, "0003")
    return connection


def test_ignored_merchants_stay_ignored(connection):
    rows = connection.execute("SELECT merchant_key FROM ignored_merchants ORDER BY 1")

    assert rows.fetchall() == [("247games",), ("365games",), ("games",)]


def test_alerts_get_the_key_of_their_charges_and_stay_dismissed(connection):
    rows = connection.execute("SELECT merchant_key, dismissed FROM alerts ORDER BY amount_pence")

    assert rows.fetchall() == [("365games", True), ("247games", True), ("reelhouse", True)]


def test_tasks_get_the_key_of_the_merchant_that_charged_their_cost(connection):
    rows = connection.execute("SELECT merchant_key FROM tasks ORDER BY cost_pence")

    assert rows.fetchall() == [("365games",), ("247games",), ("reelhouse",)]
