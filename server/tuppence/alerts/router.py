from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tuppence.alerts import service
from tuppence.alerts.schemas import AlertPage, AlertSummary, DismissalInput, SubscriptionList
from tuppence.alerts.statements.router import router as statements_router
from tuppence.alerts.views import build_alert_views, build_subscription_list
from tuppence.core.pagination import PageQuery
from tuppence.core.tags import Tag
from tuppence.dependencies import DatabaseSession
from tuppence.users.dependencies import CurrentUser

router = APIRouter()
router.include_router(statements_router)


@router.get("/alerts", tags=[Tag.ALERTS, Tag.TASKS])
def list_alerts(
    page: PageQuery,
    session: DatabaseSession,
    user: CurrentUser,
    *,
    is_dismissed: Annotated[bool, Query(alias="isDismissed")] = False,
) -> AlertPage:
    alerts = service.list_alerts(session, user.id, page, is_dismissed=is_dismissed)
    return AlertPage(items=build_alert_views(session, alerts.items), next_cursor=alerts.next_cursor)


@router.get("/alerts/summary", tags=[Tag.ALERTS, Tag.TASKS])
def get_alert_summary(session: DatabaseSession, user: CurrentUser) -> AlertSummary:
    return service.summarize_alerts(session, user.id)


@router.put("/alerts/{alert_id}/dismissal", tags=[Tag.ALERTS], status_code=HTTPStatus.NO_CONTENT)
def dismiss_alert(
    alert_id: UUID, body: DismissalInput, session: DatabaseSession, user: CurrentUser
) -> None:
    service.dismiss_alert(session, user.id, alert_id, ignores_merchant=body.ignores_merchant)


@router.delete("/alerts/{alert_id}/dismissal", tags=[Tag.ALERTS], status_code=HTTPStatus.NO_CONTENT)
def restore_alert(alert_id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    service.restore_alert(session, user.id, alert_id)


@router.get("/subscriptions", tags=[Tag.ALERTS, Tag.TASKS])
def list_subscriptions(session: DatabaseSession, user: CurrentUser) -> SubscriptionList:
    return build_subscription_list(session, service.list_series_alerts(session, user.id))
