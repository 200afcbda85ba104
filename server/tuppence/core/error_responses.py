"""Converts exceptions to `{code, detail}` responses."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DataError, OperationalError, SQLAlchemyError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from tuppence.core.errors import ApiError, InvalidInputError, ServiceUnavailableError

logger = logging.getLogger(__name__)


def create_error_response(error: ApiError) -> JSONResponse:
    """A route that returns this response commits its transaction; one that raises does not."""
    return JSONResponse({"code": error.code, "detail": error.detail}, error.status)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        detail = "; ".join(
            f"{'.'.join(map(str, issue['loc']))}: {issue['msg']}" for issue in error.errors()
        )
        return create_error_response(InvalidInputError("invalid_request", detail))

    @app.exception_handler(DataError)
    async def handle_data_error(_request: Request, _error: DataError) -> JSONResponse:
        detail = "a value contains a NUL character or is outside its column's range"
        return create_error_response(InvalidInputError("invalid_request", detail))

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_request: Request, error: SQLAlchemyError) -> JSONResponse:
        logger.error("database operation failed", exc_info=error)
        return create_error_response(
            ServiceUnavailableError("database_unavailable", "the database operation failed")
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return JSONResponse(
            {"code": code, "detail": error.detail}, error.status_code, error.headers
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        body = {"code": "internal_error", "detail": "the request raised an unexpected exception"}
        return JSONResponse(body, HTTPStatus.INTERNAL_SERVER_ERROR)
