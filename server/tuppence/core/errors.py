"""Errors that the API reports as `{code, detail}`.

Clients map `code` to the user's words. `detail` is technical and is never shown to a user.
"""

from http import HTTPStatus
from typing import ClassVar


class ApiError(Exception):
    status: ClassVar[HTTPStatus]

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail


class BadRequestError(ApiError):
    status = HTTPStatus.BAD_REQUEST


class UnauthorizedError(ApiError):
    """The session is missing or invalid. Clients sign out on this status."""

    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND

    def __init__(self, entity_name: str, record_id: object) -> None:
        super().__init__("not_found", f"{entity_name} {record_id} does not exist")


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class ContentTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
