"""Which kinds of notification reach a user on each channel."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuppence.core.errors import InvalidInputError
from tuppence.core.live_updates import announce_change
from tuppence.core.tags import Tag
from tuppence.notifications.models import (
    NotificationChannel,
    NotificationKind,
    NotificationPreference,
)
from tuppence.users.service import lock_user

Preferences = dict[NotificationChannel, dict[NotificationKind, bool]]

# A closed app receives nothing, and missing one of these can cost the user money.
ALWAYS_EMAILED_KINDS = (
    NotificationKind.TASK_DECISION,
    NotificationKind.TASK_OUTCOME,
    NotificationKind.ACCOUNT_ACTION,
)
# Lists every configurable pair of channel and kind.
DEFAULT_PREFERENCES: Preferences = {
    NotificationChannel.PHONE: dict.fromkeys(NotificationKind, True),
    NotificationChannel.EMAIL: {
        NotificationKind.TASK_UPDATE: False,
        NotificationKind.PRICE_DROP: True,
        NotificationKind.REMINDER: True,
        NotificationKind.BANK_ALERT: True,
    },
}


def get_preferences(session: Session, user_id: UUID) -> Preferences:
    preferences = {channel: dict(defaults) for channel, defaults in DEFAULT_PREFERENCES.items()}
    for row in session.scalars(select(NotificationPreference).filter_by(user_id=user_id)):
        preferences[row.channel][row.kind] = row.is_enabled
    return preferences


def save_preference(
    session: Session,
    user_id: UUID,
    channel: NotificationChannel,
    kind: NotificationKind,
    *,
    is_enabled: bool,
) -> None:
    if kind not in DEFAULT_PREFERENCES[channel]:
        detail = f"kind {kind} is not configurable on channel {channel}"
        raise InvalidInputError("invalid_request", detail)
    lock_user(session, user_id)
    session.merge(
        NotificationPreference(user_id=user_id, kind=kind, channel=channel, is_enabled=is_enabled)
    )
    announce_change(session, user_id, Tag.NOTIFICATION_PREFERENCES)
