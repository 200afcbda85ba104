from aiosmtpd.controller import Controller

from tests.support.ports import find_free_port
from tuppence.core.mailer import SmtpMailer, build_message


class RecordingHandler:
    def __init__(self):
        self.recipients = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.recipients.extend(envelope.rcpt_tos)
        return "250 OK"


def test_smtp_mailer_delivers_to_a_real_server(request):
    handler = RecordingHandler()
    server = Controller(handler, hostname="127.0.0.1", port=find_free_port())
    server.start()
    request.addfinalizer(server.stop)
    message = build_message(
        sender="hello@tuppence.example", recipient="sam@example.com", subject="Hi", text="Hello"
    )

    SmtpMailer(f"smtp://127.0.0.1:{server.port}").send_message(message)

    assert handler.recipients == ["sam@example.com"]
