"""Formats tracebacks without exception messages, which quote rows, recipients, URLs and input."""

from traceback import format_tb

import httpx2
import psycopg
from aiosmtplib import SMTPRecipientsRefused, SMTPResponseException
from fastapi.exceptions import ResponseValidationError
from pydantic import ValidationError


def format_redacted_traceback(error: BaseException) -> str:
    """Return the frames and type of `error`, then those of each exception behind it."""
    errors = [error]
    for current_error in errors:
        errors += [cause for cause in _list_causes(current_error) if cause not in errors]
    return "\nCaused by:\n".join(map(_format_error, errors))


def _list_causes(error: BaseException) -> list[BaseException]:
    if isinstance(error, BaseExceptionGroup):
        return list(error.exceptions)
    cause = error.__cause__ if error.__suppress_context__ else error.__context__
    return [] if cause is None else [cause]


def _format_error(error: BaseException) -> str:
    frames = "".join(format_tb(error.__traceback__))
    type_name = f"{type(error).__module__}.{type(error).__qualname__}"
    return f"Traceback (most recent call last):\n{frames}{type_name}: {_describe_error(error)}"


def _describe_error(error: BaseException) -> str:
    match error:
        case psycopg.OperationalError(sqlstate=None) | AttributeError() | ImportError():
            return str(error)  # These describe a connection or the code, never a value.
        case psycopg.Error():
            return f"sqlstate={error.sqlstate} constraint={error.diag.constraint_name}"
        case SMTPResponseException():
            return f"code={error.code}"
        case SMTPRecipientsRefused():
            return f"codes={[recipient.code for recipient in error.recipients]}"
        case httpx2.HTTPStatusError():
            return f"host={error.request.url.host} status={error.response.status_code}"
        case ValidationError() | ResponseValidationError():
            return "; ".join(f"{issue['loc']} {issue['type']}" for issue in error.errors())
        case OSError():
            return f"errno={error.errno}"
        case _:
            return "[redacted]"
