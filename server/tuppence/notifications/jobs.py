from datetime import timedelta
from uuid import UUID

from celery.schedules import crontab
from sqlalchemy import delete

from tuppence.core.account_email import build_account_message
from tuppence.core.clock import get_now
from tuppence.notifications.messages import compose_notification_email
from tuppence.notifications.models import Notification
from tuppence.notifications.service import SEND_NOTIFICATION_EMAIL_JOB
from tuppence.runtime import JobHandlers, JobSchedules, Runtime
from tuppence.users.models import User

RETENTION_PERIOD = timedelta(days=90)


def send_notification_email(runtime: Runtime, notification_id: UUID) -> None:
    with runtime.open_transaction() as session:
        notification = session.get(Notification, notification_id)
        if notification is None:
            return
        verified_address = session.get_one(User, notification.user_id).email
    if verified_address is None:
        return

    email = compose_notification_email(runtime.settings, notification)
    runtime.adapters.mailer.send_message(
        build_account_message(email, sender=runtime.settings.mail_from, recipient=verified_address)
    )


def delete_expired_notifications(runtime: Runtime) -> None:
    cutoff = get_now() - RETENTION_PERIOD
    with runtime.open_transaction() as session:
        session.execute(delete(Notification).where(Notification.created_at <= cutoff))


HANDLERS: JobHandlers = {SEND_NOTIFICATION_EMAIL_JOB: send_notification_email}
SCHEDULES: JobSchedules = {delete_expired_notifications: crontab(hour=3, minute=29)}
