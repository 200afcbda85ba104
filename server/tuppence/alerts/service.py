from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, case, delete, exists, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tuppence.alerts.models import SERIES_KINDS, Alert, AlertKind, IgnoredMerchant
from tuppence.alerts.schemas import AlertSummary
from tuppence.alerts.task_links import IS_TASK_FOR_ALERT
from tuppence.banking.models import BankAccount
from tuppence.core.bulk_sql import match_ids
from tuppence.core.errors import InvalidInputError
from tuppence.core.live_updates import announce_change
from tuppence.core.pagination import PageRequest, RecordPage, fetch_page
from tuppence.core.records import get_owned_record
from tuppence.core.tags import Tag
from tuppence.users.service import lock_user

_IS_IGNORED = exists().where(
    IgnoredMerchant.user_id == Alert.user_id, IgnoredMerchant.merchant_key == Alert.merchant_key
)
_IS_DISMISSED = or_(Alert.dismissed, and_(Alert.kind == AlertKind.DUPLICATE, _IS_IGNORED))


def list_alerts(
    session: Session, user_id: UUID, page: PageRequest, *, is_dismissed: bool
) -> RecordPage[Alert]:
    statement = select(Alert).where(
        Alert.user_id == user_id, _IS_DISMISSED if is_dismissed else ~_IS_DISMISSED
    )
    return fetch_page(session, statement, page, time_column=Alert.occurred_at, id_column=Alert.id)


def count_visible_alerts(session: Session, alert_ids: list[UUID]) -> int:
    """Count those of `alert_ids` that are not dismissed or ignored."""
    statement = select(func.count()).where(match_ids(Alert.id, alert_ids), ~_IS_DISMISSED)
    return session.scalars(statement).one()


def find_most_urgent_alert(session: Session, alert_ids: list[UUID]) -> Alert | None:
    """Choose among those of `alert_ids` that are not dismissed or ignored."""
    urgency = case({kind.value: index for index, kind in enumerate(AlertKind)}, value=Alert.kind)
    statement = select(Alert).where(match_ids(Alert.id, alert_ids), ~_IS_DISMISSED)
    return session.scalar(statement.order_by(urgency, Alert.occurred_at.desc()).limit(1))


def list_series_alerts(session: Session, user_id: UUID) -> Sequence[Alert]:
    """Dismissing an alert does not stop the payments, so dismissed series are included."""
    statement = select(Alert).where(Alert.user_id == user_id, Alert.kind.in_(SERIES_KINDS))
    return session.scalars(statement).all()


def list_ignored_keys(session: Session, user_id: UUID) -> set[str]:
    return set(session.scalars(select(IgnoredMerchant.merchant_key).filter_by(user_id=user_id)))


def summarize_alerts(session: Session, user_id: UUID) -> AlertSummary:
    statement = select(
        func.count().filter(~_IS_DISMISSED, ~exists().where(IS_TASK_FOR_ALERT)),
        func.count().filter(_IS_DISMISSED),
        exists().where(BankAccount.user_id == user_id),
    ).where(Alert.user_id == user_id)
    open_count, dismissed_count, has_accounts = session.execute(statement).one()
    return AlertSummary(
        open_count=open_count, dismissed_count=dismissed_count, has_accounts=has_accounts
    )


def dismiss_alert(
    session: Session, user_id: UUID, alert_id: UUID, *, ignores_merchant: bool
) -> None:
    lock_user(session, user_id)
    alert = get_owned_record(session, Alert, alert_id, user_id)
    if ignores_merchant:
        if alert.kind is not AlertKind.DUPLICATE:
            detail = f"ignores_merchant needs a duplicate alert, got {alert.kind}"
            raise InvalidInputError("invalid_request", detail)
        values = {"user_id": user_id, "merchant_key": alert.merchant_key}
        session.execute(insert(IgnoredMerchant).values(values).on_conflict_do_nothing())
    alert.dismissed = True
    announce_change(session, user_id, Tag.ALERTS)


def restore_alert(session: Session, user_id: UUID, alert_id: UUID) -> None:
    """Restoring a duplicate also stops ignoring its merchant."""
    lock_user(session, user_id)
    alert = get_owned_record(session, Alert, alert_id, user_id)
    if alert.kind is AlertKind.DUPLICATE:
        session.execute(
            delete(IgnoredMerchant).filter_by(user_id=user_id, merchant_key=alert.merchant_key)
        )
    alert.dismissed = False
    announce_change(session, user_id, Tag.ALERTS)
