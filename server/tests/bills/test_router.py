import pytest
import time_machine
from sqlalchemy import select

from tests.support.bills import SAMPLE_BILL_PATH
from tests.support.jobs import run_due_jobs
from tests.support.providers import create_provider
from tests.support.records import record_queries
from tests.support.uploads import create_upload
from tuppence.bills.jobs import READING_TIMEOUT, delete_expired_bills
from tuppence.bills.models import Bill
from tuppence.core.clock import get_now
from tuppence.uploads.service import RETENTION_PERIOD

PASTED_TEXT = "Your Quillnet bill\nMonthly charge: £33.00"


def post_bill(client, **body):
    return f"/bills/{client.post('/bills', json=body).json()['id']}"


def read_bill(client, runtime, **body):
    url = post_bill(client, **body)
    run_due_jobs(runtime)
    return client.get(url).json()


def test_create_bill_is_pending_until_worker_runs(client):
    assert client.post("/bills", json={"text": PASTED_TEXT}).json()["status"] == "pending"


def test_bill_from_upload_has_matched_provider_and_file(client, runtime, session, user):
    provider = create_provider(session)
    upload = create_upload(session, user, SAMPLE_BILL_PATH.read_bytes(), "january.pdf")

    bill = read_bill(client, runtime, uploadIds=[str(upload.id)])

    assert (bill["provider"]["id"], bill["monthlyCostPence"]) == (str(provider.id), 4200)
    assert [file["fileName"] for file in bill["uploads"]] == ["january.pdf"]


@pytest.mark.parametrize("upload_count", [1, 10])
def test_get_bill_lists_its_uploads_in_three_queries(client, runtime, session, user, upload_count):
    upload_ids = [str(create_upload(session, user).id) for _ in range(upload_count)]
    url = post_bill(client, uploadIds=upload_ids)

    with record_queries(runtime) as statements:
        uploads = client.get(url).json()["uploads"]

    assert (len(uploads), len(statements)) == (upload_count, 3)


def test_bill_from_unlisted_provider_has_only_its_name(client, runtime):
    bill = read_bill(client, runtime, text=PASTED_TEXT)

    assert (bill["provider"], bill["providerName"]) == (None, "Quillnet")


def test_read_bill_clears_pasted_text(client, runtime, session):
    read_bill(client, runtime, text=PASTED_TEXT)

    assert session.scalars(select(Bill)).one().pasted_text is None


def test_read_bill_fails_for_blank_photo(client, runtime, session, user):
    bill = read_bill(client, runtime, uploadIds=[str(create_upload(session, user).id)])

    assert (bill["status"], bill["failureCode"]) == ("failed", "bill_unreadable")


def test_read_bill_fails_for_text_without_details(client, runtime):
    assert (
        read_bill(client, runtime, text="See you soon")["failureCode"] == "bill_details_not_found"
    )


def test_read_bill_fails_after_timeout(client, runtime):
    url = post_bill(client, text=PASTED_TEXT)

    with time_machine.travel(get_now() + READING_TIMEOUT):
        run_due_jobs(runtime)

    assert client.get(url).json()["failureCode"] == "bill_reading_timeout"


@pytest.mark.parametrize("body", [{}, {"text": " "}, {"text": "a\x00"}, {"text": "a" * 20_001}])
def test_create_bill_refuses_invalid_input(client, body):
    assert client.post("/bills", json=body).status_code == 422


def test_create_bill_returns_404_for_upload_of_another_user(other_client, session, user):
    body = {"uploadIds": [str(create_upload(session, user).id)]}

    assert other_client.post("/bills", json=body).status_code == 404


def test_get_bill_returns_404_to_another_user(client, other_client):
    assert other_client.get(post_bill(client, text=PASTED_TEXT)).status_code == 404


def test_delete_expired_bills_removes_bill_after_retention_period(client, runtime):
    url = post_bill(client, text=PASTED_TEXT)

    with time_machine.travel(get_now() + RETENTION_PERIOD):
        delete_expired_bills(runtime)

    assert client.get(url).status_code == 404
