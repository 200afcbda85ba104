from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from tests.support.jobs import run_due_jobs
from tuppence.banking import ledger
from tuppence.banking.connections.sync import REFRESH_ALERTS_JOB
from tuppence.banking.transactions import BankTransaction
from tuppence.core.outbox import enqueue_job


def build_charge(iso_date, amount_pence=999, description="REELHOUSE", **fields):
    return BankTransaction(date.fromisoformat(iso_date), amount_pence, description, **fields)


def build_monthly_charges(iso_date, amounts_pence, description="REELHOUSE"):
    """An amount of None skips that month."""
    start_date = date.fromisoformat(iso_date)
    return [
        BankTransaction(start_date + relativedelta(months=index), amount_pence, description)
        for index, amount_pence in enumerate(amounts_pence)
        if amount_pence is not None
    ]


def build_spaced_charges(iso_date, gap_days, amounts_pence, description="REELHOUSE"):
    start_date = date.fromisoformat(iso_date)
    return [
        BankTransaction(start_date + timedelta(days=index * gap_days), amount_pence, description)
        for index, amount_pence in enumerate(amounts_pence)
    ]


def store_rows(runtime, user_id, rows, external_key="current"):
    with runtime.open_transaction() as session:
        account = ledger.get_or_create_account(
            session, user_id, external_key=external_key, name=f"Bank {external_key}"
        )
        enqueue_job(session, REFRESH_ALERTS_JOB, user_id)
        return ledger.store_transactions(session, account, rows)


def sync_rows(runtime, user, rows, external_key="current"):
    """Store `rows` as a connection does, and refresh the user's alerts."""
    store_rows(runtime, user.id, rows, external_key)
    run_due_jobs(runtime)


def build_csv(rows):
    lines = [
        f"{row.date:%d/%m/%Y},{row.description},"
        f"{max(row.amount_pence, 0) / 100:.2f},{max(-row.amount_pence, 0) / 100:.2f}"
        for row in rows
    ]
    return "\n".join(["Date,Description,Paid out,Paid in", *lines]).encode()


def import_rows(client, rows, account_name="Everyday", file_name="statement.csv"):
    files = {"file": (file_name, build_csv(rows))}
    response = client.post("/statements", files=files, data={"accountName": account_name})
    return response.raise_for_status().json()


def fetch_alerts(client, **params):
    return client.get("/alerts", params=params).raise_for_status().json()["items"]
