from datetime import timedelta

import httpx2
import pytest
import time_machine

from tests.support.adapters import replace_adapters
from tests.support.catalog import create_retailer
from tests.support.feeds import build_item, write_feed
from tests.support.http import create_fake_http_client
from tests.support.jobs import run_due_jobs
from tests.support.records import list_records
from tuppence.catalog import feed_refresh
from tuppence.catalog.models import FeedImport, Offer
from tuppence.catalog.search_index import LexemeFrequency
from tuppence.core.clock import get_now
from tuppence.core.locks import try_lock

FEED_URL = "https://feeds.example/apikey/secret"


@pytest.fixture
def run_schedule(runtime, session):
    create_retailer(session, feed_url=FEED_URL)
    create_retailer(session, feed_url=None)

    def run_schedule(response, elapsed_hours=0):
        replace_adapters(runtime, http_client=create_fake_http_client({FEED_URL: response}))
        with time_machine.travel(get_now() + timedelta(hours=elapsed_hours)):
            feed_refresh.enqueue_feed_refreshes(runtime)
            run_due_jobs(runtime)

    return run_schedule


@pytest.fixture
def feed_response(tmp_path):
    content = write_feed(tmp_path, [build_item()]).read_bytes()
    return lambda _request: httpx2.Response(200, content=content)


def drop_connection(_request):
    raise httpx2.RemoteProtocolError(f"incomplete body from {FEED_URL}")


def test_schedule_imports_feed(session, run_schedule, feed_response):
    run_schedule(feed_response)

    assert [offer.sku for offer in list_records(session, Offer)] == ["LAMP-1"]


def test_schedule_rebuilds_search_statistics(session, run_schedule, feed_response):
    run_schedule(feed_response)

    assert list_records(session, LexemeFrequency, lexeme="lamp")


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(5, 1), (7, 2)])
def test_feed_refreshes_every_six_hours(
    session, run_schedule, feed_response, elapsed_hours, expected_count
):
    run_schedule(feed_response)

    run_schedule(feed_response, elapsed_hours)

    assert len(list_records(session, FeedImport)) == expected_count


@pytest.mark.parametrize(
    ("response", "expected_reason"),
    [
        (httpx2.Response(503), "download failed: response status is 503"),
        (drop_connection, "download failed: request failed with RemoteProtocolError"),
        (httpx2.Response(200), "file is empty"),
        (httpx2.Response(200, html="<html>Maintenance</html>"), "feed has no items"),
    ],
)
def test_failed_refresh_changes_nothing_and_is_reported(
    session, run_schedule, feed_response, caplog, response, expected_reason
):
    run_schedule(feed_response)

    run_schedule(response, elapsed_hours=7)

    assert list_records(session, Offer)[0].in_stock
    assert len(list_records(session, FeedImport, failure_reason=expected_reason)) == 1
    assert expected_reason in caplog.text


def test_failed_download_does_not_log_feed_url(run_schedule, caplog):
    run_schedule(drop_connection)

    assert "secret" not in caplog.text


def test_oversized_download_is_refused(session, run_schedule, feed_response, monkeypatch):
    monkeypatch.setattr(feed_refresh, "MAX_FEED_BYTES", 10)

    run_schedule(feed_response)

    assert "exceeds 10 bytes" in list_records(session, FeedImport)[0].failure_reason


def test_refresh_is_postponed_while_another_feed_refreshes(
    runtime, session, run_schedule, feed_response
):
    with try_lock(runtime.engine, feed_refresh.REFRESH_FEED_JOB):
        run_schedule(feed_response)
    assert list_records(session, FeedImport) == []

    run_schedule(feed_response, elapsed_hours=1)

    assert len(list_records(session, FeedImport)) == 1
