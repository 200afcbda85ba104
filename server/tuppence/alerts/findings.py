"""Turns one merchant's flagged charges into findings, each of which becomes an alert."""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import pairwise
from uuid import UUID

from tuppence.alerts.cancellations import (
    Cancellation,
    find_cancelled_series,
    list_unexpected_charges,
)
from tuppence.alerts.models import AlertKind
from tuppence.banking.flags import MerchantCharges, is_rise
from tuppence.banking.series_links import MAX_SKIPPED_GAP_DAYS
from tuppence.banking.transactions import LedgerRow

# An alert shows this many charges, and a rise is reported while it is among them.
RECENT_CHARGE_COUNT = 6
REFUND_WINDOW = timedelta(days=60)
SERIES_END_DELAY = timedelta(days=MAX_SKIPPED_GAP_DAYS)

# The dates of a merchant's credits by amount, in ascending order.
RefundDates = defaultdict[int, list[date]]


@dataclass(frozen=True, slots=True)
class Payee:
    """A merchant as its alerts name it."""

    key: str
    name: str
    provider_id: UUID | None


@dataclass(slots=True)
class Finding:
    kind: AlertKind
    payee: Payee
    # In date order.
    charges: list[LedgerRow]
    amount_pence: int
    occurred_date: date
    previous_amount_pence: int | None = None
    cancellation_date: date | None = None


def generate_findings(
    payee: Payee,
    merchant: MerchantCharges,
    rows: Sequence[LedgerRow],
    cancellations: list[Cancellation],
) -> Iterator[Finding]:
    """`rows` are the account's, in date order, and `cancellations` are with this merchant."""
    refund_dates: RefundDates = defaultdict(list)
    for index in merchant.credit_indexes:
        refund_dates[-rows[index].amount_pence].append(rows[index].date)
    yield from _find_charges_after_cancellation(payee, merchant, rows, cancellations, refund_dates)
    yield from _find_duplicates(payee, merchant, rows, refund_dates)
    yield from _find_active_series(payee, merchant, rows, cancellations)


def _exclude_refunded(charges: list[LedgerRow], refund_dates: RefundDates) -> list[LedgerRow]:
    """Each refund cancels one charge, and is removed from `refund_dates`."""
    unrefunded = []
    for charge in charges:
        dates = refund_dates[charge.amount_pence]
        index = bisect_left(dates, charge.date)
        if index < len(dates) and dates[index] <= charge.date + REFUND_WINDOW:
            del dates[index]
        else:
            unrefunded.append(charge)
    return unrefunded


def _find_duplicates(
    payee: Payee, merchant: MerchantCharges, rows: Sequence[LedgerRow], refund_dates: RefundDates
) -> Iterator[Finding]:
    for group in merchant.groups:
        if len(group.indexes) > 1:
            charges = [rows[index] for index in group.indexes]
            if len(_exclude_refunded(charges, refund_dates)) > 1:
                last_date = charges[-1].date
                yield Finding(AlertKind.DUPLICATE, payee, charges, group.amount_pence, last_date)


def _find_charges_after_cancellation(
    payee: Payee,
    merchant: MerchantCharges,
    rows: Sequence[LedgerRow],
    cancellations: list[Cancellation],
    refund_dates: RefundDates,
) -> Iterator[Finding]:
    reported_charges: set[LedgerRow] = set()
    for cancellation in cancellations:
        charges = list_unexpected_charges(cancellation, merchant, rows)
        charges = [charge for charge in charges if charge not in reported_charges]
        reported_charges.update(charges)
        if charges := _exclude_refunded(charges, refund_dates):
            yield Finding(
                AlertKind.CHARGED_AFTER_CANCELLATION,
                payee,
                charges,
                amount_pence=sum(charge.amount_pence for charge in charges),
                occurred_date=charges[-1].date,
                cancellation_date=cancellation.confirmed_date,
            )


def _find_active_series(
    payee: Payee,
    merchant: MerchantCharges,
    rows: Sequence[LedgerRow],
    cancellations: list[Cancellation],
) -> Iterator[Finding]:
    """A series has ended if the account went on without it."""
    cancelled = [find_cancelled_series(cancellation, merchant) for cancellation in cancellations]
    for series in merchant.series_list:
        charges = [rows[group.indexes[0]] for group in series]
        if series not in cancelled and rows[-1].date - charges[-1].date <= SERIES_END_DELAY:
            yield _describe_series(payee, charges)


def _describe_series(payee: Payee, charges: list[LedgerRow]) -> Finding:
    latest_pence = charges[-1].amount_pence
    for previous, risen in reversed(list(pairwise(charges[-RECENT_CHARGE_COUNT:]))):
        # A bill that has since come back down is no longer a rise.
        if is_rise(previous.amount_pence, min(risen.amount_pence, latest_pence)):
            return Finding(
                AlertKind.RISING,
                payee,
                charges,
                latest_pence,
                risen.date,
                previous_amount_pence=previous.amount_pence,
            )
    return Finding(AlertKind.RECURRING, payee, charges, latest_pence, charges[0].date)
