from http import HTTPStatus

from fastapi import APIRouter

from tuppence.core.pagination import PageQuery
from tuppence.core.tags import Tag
from tuppence.dependencies import DatabaseSession
from tuppence.notifications import preferences, service
from tuppence.notifications.models import NotificationChannel, NotificationKind
from tuppence.notifications.schemas import (
    NotificationPage,
    NotificationPreferenceInput,
    NotificationPreferencesView,
    NotificationView,
    ReadMarkerInput,
)
from tuppence.users.dependencies import CurrentUser

router = APIRouter()


@router.get("/notifications", tags=[Tag.NOTIFICATIONS])
def list_notifications(
    page: PageQuery, session: DatabaseSession, user: CurrentUser
) -> NotificationPage:
    records = service.list_notifications(session, user.id, page)
    return NotificationPage(
        items=[NotificationView.model_validate(row) for row in records.items],
        next_cursor=records.next_cursor,
        unread_count=service.count_unread_notifications(session, user.id),
    )


# No tag: the app claims after each refetch, so a failing claim that caused one would loop.
@router.post("/notifications/claim")
def claim_notifications(session: DatabaseSession, user: CurrentUser) -> list[NotificationView]:
    notifications = service.claim_notifications(session, user.id)
    return [NotificationView.model_validate(row) for row in notifications]


@router.post("/notifications/read", tags=[Tag.NOTIFICATIONS], status_code=HTTPStatus.NO_CONTENT)
def mark_notifications_read(
    body: ReadMarkerInput, session: DatabaseSession, user: CurrentUser
) -> None:
    service.mark_notifications_read(session, user.id, body.newest_id)


@router.get("/notification-preferences", tags=[Tag.NOTIFICATION_PREFERENCES])
def get_notification_preferences(
    session: DatabaseSession, user: CurrentUser
) -> NotificationPreferencesView:
    return NotificationPreferencesView.model_validate(preferences.get_preferences(session, user.id))


@router.put(
    "/notification-preferences/{channel}/{kind}",
    tags=[Tag.NOTIFICATION_PREFERENCES],
    status_code=HTTPStatus.NO_CONTENT,
)
def save_notification_preference(
    channel: NotificationChannel,
    kind: NotificationKind,
    body: NotificationPreferenceInput,
    session: DatabaseSession,
    user: CurrentUser,
) -> None:
    preferences.save_preference(session, user.id, channel, kind, is_enabled=body.is_enabled)
