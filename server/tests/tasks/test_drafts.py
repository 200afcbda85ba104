from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.providers import create_provider
from tests.support.records import list_records
from tests.support.tasks import create_approved_task, create_task, fetch_task
from tests.support.uploads import create_upload
from tests.support.users import create_user, sign_in
from tuppence.providers.models import Sector
from tuppence.tasks.models import Task


@pytest.fixture
def bill_body(session):
    provider_id = str(create_provider(session).id)
    return {"type": "bill", "providerId": provider_id, "accountNumber": "BL-1", "costPence": 4200}


@pytest.fixture
def dispute_body(bill_body):
    return bill_body | {"type": "dispute", "disputeReason": "wrong_charge", "claimedPence": 999}


def put_task(client, body, task_id=None):
    return client.put(f"/tasks/{task_id or uuid4()}", json=body)


def test_save_task_accepts_a_draft_with_only_a_type(client):
    draft = put_task(client, {"type": "bill", "isDraft": True}).json()

    assert (draft["status"], draft["terms"], draft["canEdit"]) == ("draft", None, True)


def test_save_task_submits_a_resumed_draft(client, bill_body):
    draft = put_task(client, {"type": "bill", "isDraft": True}).json()

    task = put_task(client, bill_body, draft["id"]).json()

    assert (task["status"], task["reference"]) == ("awaiting_approval", draft["reference"])


def test_save_task_creates_one_task_for_simultaneous_retries(client, session, bill_body):
    task_id = uuid4()

    responses = run_concurrently([lambda: put_task(client, bill_body, task_id)] * 5)

    assert {response.json()["termsVersion"] for response in responses} == {1}
    assert len(list_records(session, Task)) == 1


def test_save_task_names_the_missing_fields(client):
    error = put_task(client, {"type": "bill"}).json()

    assert error["code"] == "task_incomplete"
    assert error["detail"].endswith("provider, account_number, monthly_cost_pence")


def test_save_task_divides_a_yearly_cost_by_12_rounding_half_up(client, bill_body):
    task = put_task(client, bill_body | {"costPence": 9510, "costPeriod": "yearly"}).json()

    assert (task["costPence"], task["monthlyCostPence"]) == (9510, 793)


def test_save_task_drops_the_fields_of_another_type(client, dispute_body):
    task = put_task(client, dispute_body | {"type": "bill"}).json()

    assert (task["disputeReason"], task["claimedPence"]) == (None, None)


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"remedy": "replacement"}, "invalid_dispute_reason"),
        ({"disputeReason": "energy_back_billing"}, "invalid_dispute_reason"),
        ({"incidentDate": "2027-01-05"}, "invalid_dispute_date"),
        (
            {
                "disputeReason": "charged_after_cancellation",
                "cancellationDate": "2026-12-20",
                "incidentDate": "2026-12-10",
            },
            "invalid_dispute_date",
        ),
        ({"claimedPence": 0}, "invalid_request"),
        ({"accountNumber": "1\r\nBcc: other@example.com"}, "invalid_request"),
    ],
)
def test_save_task_refuses_an_invalid_dispute(client, dispute_body, fields, expected_code):
    assert put_task(client, dispute_body | fields).json()["code"] == expected_code


def test_save_task_refuses_a_jersey_postcode(app, session, bill_body):
    client = sign_in(app, session, create_user(session, postcode="JE2 3AB"))

    assert put_task(client, bill_body).json()["code"] == "region_unavailable"


def test_save_task_refuses_a_regulated_claim(client, session, dispute_body):
    bank = create_provider(session, name="Example Bank", sector=Sector.BANKING)

    response = put_task(client, dispute_body | {"providerId": str(bank.id)})

    assert response.json()["code"] == "regulated_claim"


def test_save_task_returns_409_after_approval(client, session, user, bill_body):
    task = create_approved_task(session, user)

    assert put_task(client, bill_body, task.id).status_code == 409


def test_save_task_returns_404_for_the_task_of_another_user(
    client, other_client, session, user, bill_body
):
    task = create_task(session, user)

    assert put_task(other_client, bill_body, task.id).status_code == 404
    assert fetch_task(client, task)["type"] == "dispute"


def test_save_task_returns_404_for_the_upload_of_another_user(client, session, bill_body):
    upload = create_upload(session, create_user(session))

    assert put_task(client, bill_body | {"uploadIds": [str(upload.id)]}).status_code == 404


def test_upload_stays_attached_until_its_last_task_is_deleted(client, session, user):
    upload = create_upload(session, user)
    tasks = [create_task(session, user, upload_ids=[upload.id]) for _ in range(2)]

    attachment_states = []
    for task in tasks:
        client.delete(f"/tasks/{task.id}")
        session.refresh(upload)
        attachment_states.append(upload.is_attached)

    assert attachment_states == [True, False]


def test_delete_task_removes_an_unapproved_task(client, session, user):
    client.delete(f"/tasks/{create_task(session, user).id}")

    assert list_records(session, Task) == []


def test_delete_task_returns_409_after_approval(client, session, user):
    assert client.delete(f"/tasks/{create_approved_task(session, user).id}").status_code == 409
