"""Keeps tokens, addresses and bank data out of the logs."""

import logging
from typing import Any

from tuppence.core.tracebacks import format_redacted_traceback

ACCESS_LOG_PATH_INDEX = 2


class RedactedLogRecord(logging.LogRecord):
    """Formats its own traceback, so that the handlers of libraries print it redacted too."""

    def __init__(self, *args: Any, **kwargs: Any) -> None:  # noqa: ANN401
        super().__init__(*args, **kwargs)
        if self.exc_info and self.exc_info[1] is not None:
            self.exc_text = format_redacted_traceback(self.exc_info[1])
            self.exc_info = None


def remove_query_string(record: logging.LogRecord) -> bool:
    """Filter a uvicorn access record, whose arguments are (client, method, path, ...)."""
    if isinstance(record.args, tuple):
        arguments = list(record.args)
        arguments[ACCESS_LOG_PATH_INDEX] = str(arguments[ACCESS_LOG_PATH_INDEX]).partition("?")[0]
        record.args = tuple(arguments)
    return True


def configure_logging() -> None:
    logging.setLogRecordFactory(RedactedLogRecord)
    # Libraries stay at WARNING: the HTTP client logs whole URLs at INFO.
    logging.basicConfig(level=logging.WARNING, format="%(levelname)s %(name)s: %(message)s")
    logging.getLogger("tuppence").setLevel(logging.INFO)
    logging.getLogger("uvicorn.access").addFilter(remove_query_string)
