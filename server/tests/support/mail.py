from email.message import EmailMessage

from dev.providers.replies import build_reply_message
from dev.settings import DevelopmentSettings

AUTHSERV_ID = DevelopmentSettings().mail_authserv_id
DEFAULT_HEADERS = {"From": "help@shop.example", "Date": "Thu, 07 Jan 2027 10:00:00 +0000"}


def build_raw_message(text, *, subtype="plain", headers=None):
    message = EmailMessage()
    for name, value in (DEFAULT_HEADERS | (headers or {})).items():
        message[name] = value
    message.set_content(text, subtype=subtype)
    return message.as_bytes()


def build_reply(letter, text, *, sender=None, is_authenticated=True, message_id=None):
    """Return a raw reply that quotes `letter`. `sender` defaults to the letter's recipient."""
    reply = build_reply_message(
        letter,
        text,
        sender=sender or letter["To"],
        authserv_id=AUTHSERV_ID,
        dmarc_result="pass" if is_authenticated else "fail",
    )
    if message_id is not None:
        reply.replace_header("Message-ID", message_id)
    return reply.as_bytes()


class FakeRetailerContact:
    def __init__(self):
        self.sent_messages = []
        self.unread_replies = []
        self.error = None

    def send_message(self, message):
        if self.error is not None:
            raise self.error
        self.sent_messages.append(message)

    def poll_replies(self, handle_reply):
        while self.unread_replies:
            handle_reply(self.unread_replies[0])
            self.unread_replies.pop(0)
