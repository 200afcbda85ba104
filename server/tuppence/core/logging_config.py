"""Keeps URLs that can hold a token, a key or an address out of the logs."""

import logging

ACCESS_LOG_PATH_INDEX = 2


def remove_query_string(record: logging.LogRecord) -> bool:
    """Filter a uvicorn access record, whose arguments are (client, method, path, ...)."""
    if isinstance(record.args, tuple):
        arguments = list(record.args)
        arguments[ACCESS_LOG_PATH_INDEX] = str(arguments[ACCESS_LOG_PATH_INDEX]).partition("?")[0]
        record.args = tuple(arguments)
    return True


def configure_logging() -> None:
    # Libraries stay at WARNING: the HTTP client logs whole URLs at INFO.
    logging.basicConfig(level=logging.WARNING, format="%(levelname)s %(name)s: %(message)s")
    logging.getLogger("tuppence").setLevel(logging.INFO)
    logging.getLogger("uvicorn.access").addFilter(remove_query_string)
