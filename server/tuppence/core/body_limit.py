"""Refuses oversized request bodies before they are read."""

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import Request
from starlette.responses import Response
from starlette.types import ASGIApp, Receive, Scope, Send

from tuppence.core.error_responses import create_error_response
from tuppence.core.errors import ContentTooLargeError

MAX_JSON_BYTES = 64 * 1024
MAX_FILE_BYTES = 10 * 1024 * 1024
# A multipart body holds one file, its other fields and their boundaries.
MAX_MULTIPART_BYTES = MAX_FILE_BYTES + MAX_JSON_BYTES


def select_limit(headers: Headers) -> tuple[str, int]:
    """Return the error code and the byte limit for the request's content type."""
    if headers.get("content-type", "").startswith("multipart/form-data"):
        return "file_too_large", MAX_MULTIPART_BYTES
    return "body_too_large", MAX_JSON_BYTES


def create_limit_response(headers: Headers) -> Response:
    code, max_bytes = select_limit(headers)
    detail = f"request body must be at most {max_bytes} bytes"
    return create_error_response(ContentTooLargeError(code, detail))


async def handle_oversized_chunked_body(request: Request, _error: Exception) -> Response:
    return create_limit_response(request.headers)


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        handler = (
            self._select_handler(Headers(scope=scope)) if scope["type"] == "http" else self.app
        )
        await handler(scope, receive, send)

    def _select_handler(self, headers: Headers) -> ASGIApp:
        _, max_bytes = select_limit(headers)
        content_length = headers.get("content-length", "")
        if content_length.isdecimal() and int(content_length) > max_bytes:
            return create_limit_response(headers)
        # A chunked body declares no length, so it is counted as it arrives.
        return RequestBodyLimitMiddleware(self.app, max_bytes)
