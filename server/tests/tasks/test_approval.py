from datetime import date, timedelta

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.jobs import run_due_jobs
from tests.support.providers import create_deal
from tests.support.tasks import create_task, fetch_task
from tests.support.users import create_user, sign_in
from tuppence.core.rate_limits import enforce_rate_limit
from tuppence.tasks.router import APPROVAL_LIMIT


def post_approval(client, task_id, terms_version=1):
    return client.post(f"/tasks/{task_id}/approve", json={"termsVersion": terms_version})


@pytest.mark.parametrize(
    ("task_type", "expected_text"),
    [
        ("dispute", "10% of the money we recover, once. Get £30.00 back and that’s £3.00."),
        ("cancellation", "25% of one month’s cost, once. At £12.00 a month, that’s £3.00."),
        ("bill", "25% of one month’s saving, once. Save £8.40 a month and that’s £2.10."),
    ],
)
def test_terms_include_a_worked_fee(client, session, user, task_type, expected_text):
    task = create_task(session, user, task_type)

    assert fetch_task(client, task)["terms"]["fee"]["text"].endswith(expected_text)


def test_bill_terms_use_the_best_deal(client, session, user):
    create_deal(session, monthly_pence=2700, speed_mbps=150)

    terms = fetch_task(client, create_task(session, user, "bill", speed_mbps=150))["terms"]

    assert "Save £15.00 a month and that’s £3.75." in terms["fee"]["text"]
    assert "Larkfield Fibre, Full Fibre 150: £27.00 a month" in terms["letter"]["body"]


def test_no_mail_is_sent_before_approval(runtime, session, user, sent_messages):
    create_task(session, user)

    run_due_jobs(runtime)

    assert sent_messages == []


def test_approve_task_sends_the_previewed_letter(client, runtime, session, user, sent_messages):
    task = create_task(session, user)
    preview = fetch_task(client, task)["terms"]["letter"]

    post_approval(client, task.id)
    run_due_jobs(runtime)

    [message] = sent_messages
    assert {"subject": message["Subject"], "body": message.get_content().strip()} == preview


def test_approve_task_stores_the_terms_shown(client, session, user):
    task = create_task(session, user)
    terms = fetch_task(client, task)["terms"]

    approved = post_approval(client, task.id).json()

    assert approved["status"] == "in_progress"
    assert (approved["terms"], approved["authorisedScope"]) == (terms, terms["scope"])


def test_simultaneous_approvals_send_one_letter(client, runtime, session, user, sent_messages):
    task_id = create_task(session, user).id

    responses = run_concurrently([lambda: post_approval(client, task_id)] * 5)
    run_due_jobs(runtime)

    assert {response.status_code for response in responses} == {200}
    assert len(sent_messages) == 1


def test_approve_task_requires_a_payment_method(app, session):
    user = create_user(session)

    response = post_approval(sign_in(app, session, user), create_task(session, user).id)

    assert response.json()["code"] == "payment_method_required"


def test_approve_task_is_rate_limited(client, session, user):
    for _ in range(APPROVAL_LIMIT.max_count):
        enforce_rate_limit(session, APPROVAL_LIMIT, str(user.id))

    assert post_approval(client, create_task(session, user).id).status_code == 429


def test_approve_task_returns_409_for_a_draft(client, session, user):
    task = create_task(session, user, is_draft=True)

    assert post_approval(client, task.id, terms_version=0).json()["code"] == "task_status_changed"


def test_approve_task_requires_reapproval_when_the_cited_right_has_expired(
    client, session, user, time_machine
):
    task = create_task(session, user, dispute_reason="faulty_item", incident_date=date(2026, 12, 5))
    time_machine.shift(timedelta(days=1))

    assert post_approval(client, task.id).json()["code"] == "task_terms_changed"
    assert "repair or replace" in fetch_task(client, task)["terms"]["letter"]["body"]
    assert post_approval(client, task.id, terms_version=2).status_code == 200
