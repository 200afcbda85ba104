"""Refuses oversized request bodies before they are read."""

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from tuppence.core.error_responses import create_error_response
from tuppence.core.errors import ContentTooLargeError

MAX_JSON_BYTES = 64 * 1024
MAX_FILE_BYTES = 10 * 1024 * 1024
# A multipart body holds one file, its other fields and their boundaries.
MAX_MULTIPART_BYTES = MAX_FILE_BYTES + MAX_JSON_BYTES


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        handler = (
            self._select_handler(Headers(scope=scope)) if scope["type"] == "http" else self.app
        )
        await handler(scope, receive, send)

    def _select_handler(self, headers: Headers) -> ASGIApp:
        if headers.get("content-type", "").startswith("multipart/form-data"):
            code, max_bytes = "file_too_large", MAX_MULTIPART_BYTES
        else:
            code, max_bytes = "body_too_large", MAX_JSON_BYTES

        content_length = headers.get("content-length", "")
        if content_length.isdecimal() and int(content_length) > max_bytes:
            detail = f"request body must be at most {max_bytes} bytes, got {content_length}"
            return create_error_response(ContentTooLargeError(code, detail))
        # A chunked body declares no length, so it is counted as it arrives.
        return RequestBodyLimitMiddleware(self.app, max_bytes)
