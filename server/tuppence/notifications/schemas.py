from datetime import datetime
from uuid import UUID

from tuppence.core.pagination import Page
from tuppence.core.schemas import ApiModel
from tuppence.notifications.models import NotificationKind


class NotificationView(ApiModel):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    path: str
    is_claimable: bool
    is_read: bool
    created_at: datetime


class NotificationPage(Page[NotificationView]):
    unread_count: int


class ReadMarkerInput(ApiModel):
    newest_id: UUID


class NotificationPreferencesView(ApiModel):
    """Whether each configurable kind is enabled, by channel."""

    phone: dict[NotificationKind, bool]
    email: dict[NotificationKind, bool]


class NotificationPreferenceInput(ApiModel):
    is_enabled: bool
