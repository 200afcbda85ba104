import logging

from tuppence.core.mailer import Mailer, build_message

logger = logging.getLogger(__name__)


class FakeSmsSender:
    """Logs each text, and copies it to `<digits>@sms.example` so that it shows in the mailbox."""

    def __init__(self, mailer: Mailer) -> None:
        self._mailer = mailer

    def send_text(self, phone: str, text: str) -> None:
        logger.warning("SMS to %s: %s", phone, text)
        self._mailer.send_message(
            build_message(
                sender="Text message <texts@sms.example>",
                recipient=f"{phone.removeprefix('+')}@sms.example",
                subject=text,
                text=text,
            )
        )
