"""A mail server and a fee gateway on loopback, which a test can stop or stall."""

import asyncio
import json
from contextlib import suppress
from email import message_from_bytes, policy
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

from aiosmtpd.controller import Controller

from tests.support.ports import find_free_port

STALL_TIMEOUT_SECONDS = 60


class MailServer:
    """While `can_respond` is clear, it takes a message but does not acknowledge it."""

    def __init__(self):
        self._port = find_free_port()
        self.url = f"smtp://127.0.0.1:{self._port}"
        self.messages = []
        self.can_respond = Event()
        self.can_respond.set()

    def start(self):
        self._controller = Controller(self, hostname="127.0.0.1", port=self._port)
        self._controller.start()

    def stop(self):
        self._controller.stop(no_assert=True)

    def has_request(self):
        return bool(self.messages)

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        await asyncio.to_thread(self.can_respond.wait, STALL_TIMEOUT_SECONDS)
        return "250 OK"


class FeeGateway:
    """While `can_respond` is clear, it takes a payment but does not acknowledge it."""

    def __init__(self):
        self._port = find_free_port()
        self.url = f"http://127.0.0.1:{self._port}"
        self.amounts_by_key = {}
        self.can_respond = Event()
        self.can_respond.set()

    def start(self):
        self._server = ThreadingHTTPServer(("127.0.0.1", self._port), PaymentHandler)
        self._server.gateway = self
        Thread(target=self._server.serve_forever, daemon=True).start()

    def stop(self):
        self._server.shutdown()
        self._server.server_close()

    def has_request(self):
        return bool(self.amounts_by_key)


class PaymentHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        gateway = self.server.gateway
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        amount_pence = -body["amountPence"] if self.path == "/refunds" else body["amountPence"]
        gateway.amounts_by_key.setdefault(self.headers["Idempotency-Key"], amount_pence)
        gateway.can_respond.wait(STALL_TIMEOUT_SECONDS)
        with suppress(ConnectionError):
            self.send_response_only(200)
            self.end_headers()
            self.wfile.write(b'{"status": "paid"}')
