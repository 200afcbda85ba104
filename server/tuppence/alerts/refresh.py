"""Brings a user's alerts into line with their transactions, keeping ids and dismissals."""

from collections.abc import Iterator, Sequence
from datetime import datetime, time
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from tuppence.alerts import findings
from tuppence.alerts.cancellations import Cancellation, list_cancellations
from tuppence.alerts.findings import Finding
from tuppence.alerts.models import SERIES_KINDS, Alert, AlertKind
from tuppence.banking.flags import MerchantCharges, analyze_charges
from tuppence.banking.ledger import list_transactions
from tuppence.banking.merchants import format_merchant_name
from tuppence.banking.models import BankAccount, Transaction
from tuppence.core.clock import UK_TIME_ZONE, get_now
from tuppence.core.live_updates import announce_change
from tuppence.core.tags import Tag
from tuppence.providers.models import Provider
from tuppence.providers.names import ProviderMatcher
from tuppence.providers.service import load_provider_matcher
from tuppence.users.service import lock_user

Matcher = ProviderMatcher[Provider]


def refresh_alerts(session: Session, user_id: UUID) -> list[UUID]:
    """Return the ids of the alerts that were created or raised again."""
    lock_user(session, user_id)
    matcher = load_provider_matcher(session)
    cancellations = list_cancellations(session, user_id)
    raised_alerts = []
    for account in session.scalars(select(BankAccount).filter_by(user_id=user_id)).all():
        rows = list_transactions(session, account)
        account_findings = list(_generate_findings(rows, cancellations, matcher))
        raised_alerts += _save_findings(session, account, account_findings, matcher)
    session.flush()
    announce_change(session, user_id, Tag.ALERTS)
    return [alert.id for alert in raised_alerts]


def _generate_findings(
    rows: Sequence[Transaction], cancellations: list[Cancellation], matcher: Matcher
) -> Iterator[Finding]:
    refund_dates = findings.index_refund_dates(rows)
    for merchant in analyze_charges(rows):
        selected = _select_cancellations(merchant, rows, cancellations, matcher)
        yield from findings.find_charges_after_cancellation(merchant, rows, selected, refund_dates)
        yield from findings.find_duplicates(merchant, rows, refund_dates)
        yield from findings.find_active_series(merchant, rows, selected)


def _select_cancellations(
    merchant: MerchantCharges,
    rows: Sequence[Transaction],
    cancellations: list[Cancellation],
    matcher: Matcher,
) -> list[Cancellation]:
    if not cancellations:
        return []
    description = rows[merchant.groups[-1].indexes[0]].description
    provider = matcher.match_text(format_merchant_name(description))
    return [
        cancellation
        for cancellation in cancellations
        if merchant.merchant_key in cancellation.merchant_keys
        or (provider is not None and provider.id == cancellation.provider_id)
    ]


def _save_findings(
    session: Session, account: BankAccount, account_findings: list[Finding], matcher: Matcher
) -> list[Alert]:
    """A finding continues the alert with which it shares a charge. Other alerts are deleted."""
    statement = select(Alert).filter_by(account_id=account.id).options(selectinload(Alert.charges))
    unmatched_alerts = set(session.scalars(statement))
    alerts_by_charge = {
        (_normalize_kind(alert.kind), charge): alert
        for alert in unmatched_alerts
        for charge in alert.charges
    }

    raised_alerts = []
    for finding in account_findings:
        keys = ((_normalize_kind(finding.kind), charge) for charge in reversed(finding.charges))
        candidates = (alerts_by_charge[key] for key in keys if key in alerts_by_charge)
        stored_alert = next((alert for alert in candidates if alert in unmatched_alerts), None)
        alert = stored_alert or Alert(user_id=account.user_id, account_id=account.id)
        unmatched_alerts.discard(alert)
        if stored_alert is None or _should_raise_again(finding, stored_alert):
            alert.dismissed, alert.raised_at = False, get_now()
            raised_alerts.append(alert)
        _apply_finding(alert, finding, matcher)
        session.add(alert)

    for alert in unmatched_alerts:
        session.delete(alert)
    return raised_alerts


def _normalize_kind(kind: AlertKind) -> AlertKind:
    return AlertKind.RECURRING if kind in SERIES_KINDS else kind


def _should_raise_again(finding: Finding, alert: Alert) -> bool:
    """True for a further rise or charge after a cancellation, but not for a regular payment."""
    return (
        finding.kind in (AlertKind.RISING, AlertKind.CHARGED_AFTER_CANCELLATION)
        and finding.occurred_date > alert.charges[-1].date
    )


def _apply_finding(alert: Alert, finding: Finding, matcher: Matcher) -> None:
    name = format_merchant_name(finding.charges[-1].description)
    alert.provider = matcher.match_text(name)
    alert.merchant = alert.provider.name if alert.provider else name
    alert.merchant_key = finding.merchant_key
    alert.kind = finding.kind
    alert.charges = finding.charges
    alert.amount_pence = finding.amount_pence
    alert.previous_amount_pence = finding.previous_amount_pence
    alert.cancellation_date = finding.cancellation_date
    alert.occurred_at = datetime.combine(finding.occurred_date, time.min, UK_TIME_ZONE)
