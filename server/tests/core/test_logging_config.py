import logging

from tuppence.core.logging_config import remove_query_string


def test_access_log_omits_the_query_string():
    arguments = ("127.0.0.1:5000", "GET", "/app/sign-in?token=secret", "1.1", 200)
    record = logging.makeLogRecord({"msg": '%s - "%s %s HTTP/%s" %d', "args": arguments})

    remove_query_string(record)

    assert record.getMessage() == '127.0.0.1:5000 - "GET /app/sign-in HTTP/1.1" 200'
