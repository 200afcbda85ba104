"""Turns one merchant's flagged charges into findings, each of which becomes an alert."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import pairwise

from tuppence.alerts.cancellations import (
    Cancellation,
    find_cancelled_series,
    list_unexpected_charges,
)
from tuppence.alerts.models import AlertKind
from tuppence.banking.flags import MerchantCharges, is_rise
from tuppence.banking.merchants import normalize_merchant
from tuppence.banking.models import Transaction
from tuppence.banking.series_links import MAX_SKIPPED_GAP_DAYS

# An alert shows this many charges, and a rise is reported while it is among them.
RECENT_CHARGE_COUNT = 6
REFUND_WINDOW = timedelta(days=60)
SERIES_END_DELAY = timedelta(days=MAX_SKIPPED_GAP_DAYS)

# The dates of credits, by merchant key and amount.
RefundDates = defaultdict[tuple[str, int], list[date]]


@dataclass(frozen=True)
class Finding:
    kind: AlertKind
    merchant_key: str
    # In date order.
    charges: list[Transaction]
    amount_pence: int
    occurred_date: date
    previous_amount_pence: int | None = None
    cancellation_date: date | None = None


def index_refund_dates(rows: Sequence[Transaction]) -> RefundDates:
    refund_dates: RefundDates = defaultdict(list)
    for row in rows:
        if row.amount_pence < 0 and not row.is_pending:
            refund_dates[normalize_merchant(row.description), -row.amount_pence].append(row.date)
    return refund_dates


def _exclude_refunded(
    charges: list[Transaction], merchant_key: str, refund_dates: RefundDates
) -> list[Transaction]:
    """Each refund cancels one charge, and is removed from `refund_dates`."""
    unrefunded = []
    for charge in charges:
        dates = refund_dates[merchant_key, charge.amount_pence]
        last_date = charge.date + REFUND_WINDOW
        if refund_date := next((day for day in dates if charge.date <= day <= last_date), None):
            dates.remove(refund_date)
        else:
            unrefunded.append(charge)
    return unrefunded


def find_duplicates(
    merchant: MerchantCharges, rows: Sequence[Transaction], refund_dates: RefundDates
) -> Iterator[Finding]:
    key = merchant.merchant_key
    for group in merchant.groups:
        charges = [rows[index] for index in group.indexes]
        if len(charges) > 1 and len(_exclude_refunded(charges, key, refund_dates)) > 1:
            yield Finding(AlertKind.DUPLICATE, key, charges, group.amount_pence, charges[-1].date)


def find_charges_after_cancellation(
    merchant: MerchantCharges,
    rows: Sequence[Transaction],
    cancellations: list[Cancellation],
    refund_dates: RefundDates,
) -> Iterator[Finding]:
    reported_charges: set[Transaction] = set()
    for cancellation in cancellations:
        charges = list_unexpected_charges(cancellation, merchant, rows)
        charges = [charge for charge in charges if charge not in reported_charges]
        reported_charges.update(charges)
        if charges := _exclude_refunded(charges, merchant.merchant_key, refund_dates):
            yield Finding(
                AlertKind.CHARGED_AFTER_CANCELLATION,
                merchant.merchant_key,
                charges,
                amount_pence=sum(charge.amount_pence for charge in charges),
                occurred_date=charges[-1].date,
                cancellation_date=cancellation.confirmed_date,
            )


def find_active_series(
    merchant: MerchantCharges, rows: Sequence[Transaction], cancellations: list[Cancellation]
) -> Iterator[Finding]:
    """`rows` are in date order. A series has ended if the account went on without it."""
    cancelled = [find_cancelled_series(cancellation, merchant) for cancellation in cancellations]
    for series in merchant.series_list:
        charges = [rows[group.indexes[0]] for group in series]
        if series not in cancelled and rows[-1].date - charges[-1].date <= SERIES_END_DELAY:
            yield _describe_series(merchant.merchant_key, charges)


def _describe_series(merchant_key: str, charges: list[Transaction]) -> Finding:
    latest_pence = charges[-1].amount_pence
    for previous, risen in reversed(list(pairwise(charges[-RECENT_CHARGE_COUNT:]))):
        # A bill that has since come back down is no longer a rise.
        if is_rise(previous.amount_pence, min(risen.amount_pence, latest_pence)):
            return Finding(
                AlertKind.RISING,
                merchant_key,
                charges,
                latest_pence,
                risen.date,
                previous_amount_pence=previous.amount_pence,
            )
    return Finding(AlertKind.RECURRING, merchant_key, charges, latest_pence, charges[0].date)
