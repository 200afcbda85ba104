"""Loads the charges that alerts show. A daily fare can put thousands in one alert."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tuppence.alerts.findings import RECENT_CHARGE_COUNT
from tuppence.alerts.models import Alert, alert_charges
from tuppence.alerts.schemas import ChargeView
from tuppence.banking.models import Transaction
from tuppence.core.bulk_sql import match_ids


@dataclass(frozen=True)
class ChargeSummary:
    charge_count: int
    first_date: date
    # Oldest first.
    recent_charges: list[ChargeView]


def load_charge_summaries(session: Session, alerts: Sequence[Alert]) -> dict[UUID, ChargeSummary]:
    """Return summaries by alert id. An alert that was deleted meanwhile has none."""
    alert_id = alert_charges.c.alert_id
    newest_first = (Transaction.date.desc(), Transaction.id.desc())
    charges = (
        select(
            alert_id,
            Transaction.id,
            Transaction.date,
            Transaction.amount_pence,
            Transaction.flag,
            func.count().over(partition_by=alert_id).label("charge_count"),
            func.min(Transaction.date).over(partition_by=alert_id).label("first_date"),
            func.row_number().over(partition_by=alert_id, order_by=newest_first).label("position"),
        )
        .join_from(alert_charges, Transaction)
        .where(match_ids(alert_id, (alert.id for alert in alerts)))
        .subquery()
    )
    statement = select(charges).where(charges.c.position <= RECENT_CHARGE_COUNT)

    summaries: dict[UUID, ChargeSummary] = {}
    for row in session.execute(statement.order_by(charges.c.position.desc())):
        summary = ChargeSummary(row.charge_count, row.first_date, [])
        summaries.setdefault(row.alert_id, summary).recent_charges.append(
            ChargeView.model_validate(row)
        )
    return summaries
