"""Builds the standard's account and transaction objects. A booked row never changes."""

from collections.abc import Iterator
from datetime import date, timedelta
from hashlib import sha256
from random import Random
from typing import Any

from dateutil.relativedelta import relativedelta

from dev.bank.definitions import CardSpending, DemoAccount, MonthlyPayment
from tuppence.banking.transactions import BankTransaction
from tuppence.core.clock import get_today

HISTORY_MONTH_COUNT = 13


def build_account_id(consent_id: str, account: DemoAccount) -> str:
    """Differs under each consent, as it does at some real banks."""
    return _build_id(consent_id, account.number)


def build_account_item(consent_id: str, account: DemoAccount) -> dict[str, Any]:
    return {
        "AccountId": build_account_id(consent_id, account),
        "Status": "Enabled",
        "Currency": "GBP",
        "AccountCategory": "Personal",
        "Nickname": account.nickname,
        "Account": [{"SchemeName": account.scheme_name, "Identification": account.number}],
    }


def build_transaction_item(account_id: str, row: BankTransaction) -> dict[str, Any]:
    return {
        "AccountId": account_id,
        # A pending row gets a new id when it is booked.
        "TransactionId": _build_id(row.date, row.description, row.is_pending),
        "Status": "PDNG" if row.is_pending else "BOOK",
        "BookingDateTime": f"{row.date}T00:00:00+00:00",
        "CreditDebitIndicator": "Debit" if row.amount_pence > 0 else "Credit",
        "Amount": {"Amount": f"{abs(row.amount_pence) / 100:.2f}", "Currency": "GBP"},
        "TransactionInformation": row.description,
    }


def build_history(account: DemoAccount, reference_date: date) -> list[BankTransaction]:
    """Return the rows from 13 months before `reference_date` until today, newest first."""
    start_date = reference_date - relativedelta(months=HISTORY_MONTH_COUNT)
    rows = [
        BankTransaction(
            reference_date - timedelta(days=payment.age_days),
            payment.amount_pence,
            payment.description,
        )
        for payment in account.single_payments
    ]
    for monthly_payment in account.monthly_payments:
        rows += _generate_monthly_rows(monthly_payment, reference_date)
    for spending in account.card_spending:
        rows += _generate_card_rows(spending, start_date)
    rows.sort(key=lambda row: row.date, reverse=True)
    return [row for row in rows if row.date >= start_date]


def _generate_monthly_rows(
    payment: MonthlyPayment, reference_date: date
) -> Iterator[BankTransaction]:
    latest_date = reference_date - timedelta(days=payment.age_days)
    end_date = latest_date if payment.is_canceled else get_today()
    month_offset = -HISTORY_MONTH_COUNT
    while (payment_date := latest_date + relativedelta(months=month_offset)) <= end_date:
        yield BankTransaction(payment_date, _get_amount(payment, month_offset), payment.description)
        month_offset += 1


def _get_amount(payment: MonthlyPayment, month_offset: int) -> int:
    if payment.earlier_pence and month_offset < -payment.change_age_months:
        return payment.earlier_pence
    return payment.amount_pence


def _generate_card_rows(spending: CardSpending, start_date: date) -> Iterator[BankTransaction]:
    random = Random(spending.description)
    today = get_today()
    for day_index in range((today - start_date).days + 1):
        if random.random() < spending.weekly_count / 7:
            row_date = start_date + timedelta(days=day_index)
            # The last digit follows the day, so that no two nearby amounts are equal.
            amount_pence = (
                random.randrange(spending.min_pence, spending.max_pence, 10) + day_index % 10
            )
            yield BankTransaction(
                row_date, amount_pence, spending.description, is_pending=row_date == today
            )


def _build_id(*parts: object) -> str:
    return sha256(" ".join(map(str, parts)).encode()).hexdigest()[:20]
