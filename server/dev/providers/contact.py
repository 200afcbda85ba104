"""Sends letters to the local mailbox, and keeps the demo providers' replies in Redis."""

import logging
from collections.abc import Callable
from email.message import EmailMessage
from email.utils import formataddr

from redis import Redis
from sqlalchemy import Engine, select
from sqlalchemy.orm import Session

from dev.providers.behaviors import compose_reply_text
from dev.providers.replies import build_reply_message
from tuppence.core.database import create_database_engine
from tuppence.core.mailer import Mailer, SmtpMailer
from tuppence.mail.contact import RetailerContact
from tuppence.settings import Settings
from tuppence.tasks.models import Task, TaskEmail, TaskEvent

logger = logging.getLogger(__name__)


class DemoRetailerContact:
    def __init__(self, settings: Settings, mailer: Mailer, engine: Engine) -> None:
        self._mailer = mailer
        self._engine = engine
        self._authserv_id = settings.mail_authserv_id
        self._redis = Redis.from_url(settings.redis_url)
        self._inbox_key = f"{settings.redis_namespace}:demo_replies"

    def send_message(self, message: EmailMessage) -> None:
        self._mailer.send_message(message)
        if (reply := self._build_reply(message)) is not None:
            # This copy only shows both sides of the thread in the local mailbox.
            self._mailer.send_message(reply)
            self._redis.rpush(self._inbox_key, reply.as_bytes())

    def poll_replies(self, handle_reply: Callable[[bytes], None]) -> None:
        for raw_message in self._redis.lrange(self._inbox_key, 0, -1):
            try:
                handle_reply(raw_message)
            except Exception:
                logger.exception("handling a demo reply failed; it stays in %s", self._inbox_key)
            else:
                self._redis.lrem(self._inbox_key, 1, raw_message)

    def _build_reply(self, letter: EmailMessage) -> EmailMessage | None:
        """The task stands in for the provider's own record of its customer."""
        statement = (
            select(Task, TaskEmail.letter_kind)
            .join(Task.events)
            .join(TaskEvent.email)
            .where(TaskEmail.message_id == str(letter["Message-ID"]))
        )
        with Session(self._engine) as session:
            task, letter_kind = session.execute(statement).one()
            text = compose_reply_text(task, letter_kind)
            sender = formataddr((task.provider_name, letter["To"]))
        if text is None:
            return None
        return build_reply_message(letter, text, sender=sender, authserv_id=self._authserv_id)


def create_demo_contact(settings: Settings) -> RetailerContact:
    engine = create_database_engine(settings.database_url)
    return DemoRetailerContact(settings, SmtpMailer(settings.smtp_url), engine)
