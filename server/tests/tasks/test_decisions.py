from datetime import date, timedelta

import pytest

from tests.support.jobs import run_due_jobs
from tests.support.providers import create_deal
from tests.support.records import list_records
from tests.support.tasks import enter_offer, fetch_task, post_decision
from tuppence.fees.models import FeeCharge


@pytest.fixture
def task(start_task, sent_messages):
    """A £42 bill whose opening letter is sent, and cleared from `sent_messages`."""
    task = start_task("bill", speed_mbps=150)
    sent_messages.clear()
    return task


def test_offer_shows_its_totals_fee_and_a_cheaper_deal(client, session, task):
    create_deal(session, monthly_pence=2700)
    enter_offer(session, task, amount_pence=3100, term_months=18)

    offer = fetch_task(client, task)["decision"]["offer"]

    assert (offer["totalPence"], offer["yearlySavingPence"]) == (55800, 13200)
    assert (offer["feePence"], offer["switchingSavingPence"]) == (275, 7200)


def test_offer_totals_include_the_setup_cost_and_april_rise(client, session, task):
    enter_offer(session, task, term_months=12, setup_pence=1000, annual_rise_pence=300)

    offer = fetch_task(client, task)["decision"]["offer"]

    assert offer["totalPence"] == 1000 + 3 * 3100 + 9 * 3400
    assert offer["averageMonthlyPence"] == 3408
    assert offer["yearlySavingPence"] == 12 * 4200 - offer["totalPence"]


def test_yearly_saving_of_a_short_offer_covers_only_its_term(client, session, task):
    enter_offer(session, task, amount_pence=3200, term_months=3)

    assert fetch_task(client, task)["decision"]["offer"]["yearlySavingPence"] == 3000


def test_accepting_an_offer_emails_the_provider_without_a_fee(
    client, runtime, session, task, sent_messages
):
    enter_offer(session, task, term_months=18)

    response = post_decision(client, task)
    run_due_jobs(runtime)

    assert response.json()["status"] == "in_progress"
    assert "accepts your offer of £31.00 a month for 18 months" in sent_messages[0].get_content()
    assert list_records(session, FeeCharge) == []


def test_repeating_a_decision_sends_one_letter(client, runtime, session, task, sent_messages):
    event_id = enter_offer(session, task)

    responses = [post_decision(client, task, event_id=event_id) for _ in range(2)]
    run_due_jobs(runtime)

    assert [response.status_code for response in responses] == [200, 200]
    assert len(sent_messages) == 1


def test_reversing_a_decision_returns_409(client, session, task):
    event_id = enter_offer(session, task)
    post_decision(client, task)

    assert post_decision(client, task, event_id=event_id, is_accepted=False).status_code == 409


def test_deciding_a_superseded_offer_returns_409(client, session, task):
    superseded_event_id = enter_offer(session, task, amount_pence=3100)
    enter_offer(session, task, amount_pence=3500)

    response = post_decision(client, task, event_id=superseded_event_id)

    assert (response.status_code, response.json()["code"]) == (409, "decision_superseded")
    assert fetch_task(client, task)["decision"]["offer"]["amountPence"] == 3500


def test_offer_can_be_accepted_on_its_last_day(client, session, task):
    enter_offer(session, task, expires_date=date(2027, 1, 4))

    assert post_decision(client, task).status_code == 200


def test_deciding_an_expired_offer_returns_409_and_queues_the_task(
    client, session, task, time_machine
):
    enter_offer(session, task, expires_date=date(2027, 1, 4))
    time_machine.shift(timedelta(days=1))

    response = post_decision(client, task)

    session.refresh(task)
    assert (response.status_code, response.json()["code"]) == (409, "decision_expired")
    assert (task.status, task.queue_reason) == ("in_progress", "offer_expired")


def test_only_the_first_rejection_sends_a_counter_request(
    client, runtime, session, task, sent_messages
):
    for amount_pence in (3900, 3700):
        enter_offer(session, task, amount_pence=amount_pence)
        post_decision(client, task, is_accepted=False)
        run_due_jobs(runtime)

    session.refresh(task)
    assert [message["X-Tuppence-Letter"] for message in sent_messages] == ["counter_request"]
    assert task.queue_reason == "offer_rejected"


def test_decision_returns_404_for_another_user(other_client, session, task):
    event_id = enter_offer(session, task)

    assert post_decision(other_client, task, event_id=event_id).status_code == 404
