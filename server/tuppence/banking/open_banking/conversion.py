"""Converts the standard's accounts and transactions to ours. Only sterling is kept."""

from collections import Counter
from collections.abc import Iterable
from datetime import UTC
from decimal import ROUND_HALF_UP
from hashlib import sha256

from tuppence.banking.open_banking.responses import AccountItem, TransactionItem
from tuppence.banking.provider import ConnectedAccount
from tuppence.banking.transactions import BankTransaction
from tuppence.core.clock import get_uk_date

# Versions 4 and 3. Future, rejected and informational rows moved no money.
IS_PENDING_BY_STATUS = {"BOOK": False, "Booked": False, "PDNG": True, "Pending": True}


def convert_accounts(institution_id: str, items: Iterable[AccountItem]) -> list[ConnectedAccount]:
    readable_items = [
        item
        for item in items
        if item.currency in ("GBP", None) and item.status in ("Enabled", None)
    ]
    counts_by_number = Counter((item.number, item.roll_number) for item in readable_items)
    accounts = []
    for item in readable_items:
        # AccountId can change with the consent, so it is the last resort.
        has_own_number = item.number and counts_by_number[item.number, item.roll_number] == 1
        identity = f"{item.number} {item.roll_number or ''}" if has_own_number else item.account_id
        external_key = sha256(f"{institution_id} {identity}".encode()).hexdigest()
        accounts.append(ConnectedAccount(item.account_id, external_key, _format_name(item)))
    return accounts


def convert_transactions(pages: Iterable[list[TransactionItem]]) -> list[BankTransaction]:
    # A row that arrives during a read pushes the end of one page onto the next.
    earlier_items: set[TransactionItem] = set()
    items = []
    for page in pages:
        items += [item for item in page if item not in earlier_items]
        earlier_items.update(item for item in page if item.transaction_id)
    return [
        _convert_transaction(item)
        for item in items
        if item.currency == "GBP" and item.status in IS_PENDING_BY_STATUS
    ]


def _format_name(item: AccountItem) -> str:
    label = item.nickname or item.description or "Account"
    return f"{label} ••{item.number[-4:]}" if item.number else label


def _convert_transaction(item: TransactionItem) -> BankTransaction:
    booked_at = item.booking_date_time
    amount_pence = int((item.amount * 100).to_integral_value(ROUND_HALF_UP))
    description = item.transaction_information or item.merchant_name or item.creditor_name or ""
    return BankTransaction(
        date=get_uk_date(booked_at.replace(tzinfo=booked_at.tzinfo or UTC)),
        amount_pence=amount_pence if item.credit_debit_indicator == "Debit" else -amount_pence,
        # PostgreSQL cannot store NUL.
        description=description.replace("\0", ""),
        is_pending=IS_PENDING_BY_STATUS[item.status],
        external_id=item.transaction_id or None,
    )
