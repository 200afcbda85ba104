"""Saves an account's findings as alerts, keeping ids and dismissals and writing only changes."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import date, datetime, time
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from tuppence.alerts.findings import Finding
from tuppence.alerts.models import SERIES_KINDS, Alert, AlertKind, alert_charges
from tuppence.banking.models import BankAccount
from tuppence.core.bulk_sql import copy_rows, match_ids
from tuppence.core.clock import UK_TIME_ZONE, get_now


class AlertValues(NamedTuple):
    """The columns of `Alert` that a finding determines."""

    kind: AlertKind
    merchant_key: str
    merchant: str
    provider_id: UUID | None
    amount_pence: int
    previous_amount_pence: int | None
    cancellation_date: date | None
    occurred_at: datetime


@dataclass(slots=True, eq=False)
class StoredAlert:
    id: UUID
    values: AlertValues
    charge_ids: set[UUID] = field(default_factory=set)


def save_findings(
    session: Session, account: BankAccount, findings: Iterable[Finding]
) -> list[UUID]:
    """Return the ids of the alerts that were created or raised again."""
    stored_alerts = _load_alerts(session, account)
    continued, new_findings = _match_findings(findings, stored_alerts)
    obsolete_ids = [alert.id for alert in stored_alerts if alert not in continued]
    session.execute(delete(Alert).where(match_ids(Alert.id, obsolete_ids)))

    raised_ids = _update_alerts(session, continued)
    created = {uuid4(): finding for finding in new_findings}
    _insert_alerts(session, account, created)
    _replace_charges(session, continued, created)
    return [*raised_ids, *created]


def _load_alerts(session: Session, account: BankAccount) -> list[StoredAlert]:
    columns = [getattr(Alert, name) for name in AlertValues._fields]
    rows = session.execute(select(Alert.id, *columns).filter_by(account_id=account.id))
    alerts = {alert_id: StoredAlert(alert_id, AlertValues(*values)) for alert_id, *values in rows}
    links = select(alert_charges).join(Alert).where(Alert.account_id == account.id)
    for alert_id, charge_id in session.execute(links).all():
        alerts[alert_id].charge_ids.add(charge_id)
    return list(alerts.values())


def _match_findings(
    findings: Iterable[Finding], stored_alerts: list[StoredAlert]
) -> tuple[dict[StoredAlert, Finding], list[Finding]]:
    """A finding continues the alert of its kind with which it shares its latest charge."""
    alerts_by_charge = {
        (_normalize_kind(alert.values.kind), charge_id): alert
        for alert in stored_alerts
        for charge_id in alert.charge_ids
    }
    continued: dict[StoredAlert, Finding] = {}
    new_findings = []
    for finding in findings:
        kind = _normalize_kind(finding.kind)
        alerts = (alerts_by_charge.get((kind, charge.id)) for charge in reversed(finding.charges))
        if alert := next((alert for alert in alerts if alert and alert not in continued), None):
            continued[alert] = finding
        else:
            new_findings.append(finding)
    return continued, new_findings


def _normalize_kind(kind: AlertKind) -> AlertKind:
    return AlertKind.RECURRING if kind in SERIES_KINDS else kind


def _build_values(finding: Finding) -> AlertValues:
    return AlertValues(
        kind=finding.kind,
        merchant_key=finding.payee.key,
        merchant=finding.payee.name,
        provider_id=finding.payee.provider_id,
        amount_pence=finding.amount_pence,
        previous_amount_pence=finding.previous_amount_pence,
        cancellation_date=finding.cancellation_date,
        occurred_at=datetime.combine(finding.occurred_date, time.min, UK_TIME_ZONE),
    )


def _update_alerts(session: Session, continued: dict[StoredAlert, Finding]) -> list[UUID]:
    """Return the ids of the alerts that were raised again."""
    changes = [
        {"id": alert.id, **values._asdict()}
        for alert, finding in continued.items()
        if (values := _build_values(finding)) != alert.values
    ]
    session.execute(update(Alert), changes)
    raised_ids = [
        alert.id for alert, finding in continued.items() if _should_raise_again(finding, alert)
    ]
    statement = update(Alert).where(match_ids(Alert.id, raised_ids))
    session.execute(statement.values(dismissed=False, raised_at=get_now()))
    return raised_ids


def _should_raise_again(finding: Finding, alert: StoredAlert) -> bool:
    """True for a further rise or charge after a cancellation, but not for a regular payment."""
    if finding.kind not in (AlertKind.RISING, AlertKind.CHARGED_AFTER_CANCELLATION):
        return False
    last_known_date = max(row.date for row in finding.charges if row.id in alert.charge_ids)
    return finding.occurred_date > last_known_date


def _insert_alerts(session: Session, account: BankAccount, created: dict[UUID, Finding]) -> None:
    defaults = {
        "user_id": account.user_id,
        "account_id": account.id,
        "raised_at": get_now(),
        "dismissed": False,
    }
    rows = (
        (alert_id, *defaults.values(), *_build_values(finding))
        for alert_id, finding in created.items()
    )
    copy_rows(session, Alert.__tablename__, ["id", *defaults, *AlertValues._fields], rows)


def _replace_charges(
    session: Session, continued: dict[StoredAlert, Finding], created: dict[UUID, Finding]
) -> None:
    changed = {
        alert.id: finding
        for alert, finding in continued.items()
        if alert.charge_ids != {charge.id for charge in finding.charges}
    }
    session.execute(delete(alert_charges).where(match_ids(alert_charges.c.alert_id, changed)))
    links = (
        (alert_id, charge.id)
        for alert_id, finding in (changed | created).items()
        for charge in finding.charges
    )
    copy_rows(session, alert_charges.name, ["alert_id", "transaction_id"], links)
