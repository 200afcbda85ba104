from datetime import timedelta

from tests.support.basket import add_new_offer
from tests.support.checkouts import approve_basket, list_checkouts, list_fee_amounts, report_failure
from tests.support.faults import (
    COMPLETED_STATE,
    approve_basket_and_task,
    attempt_due_jobs,
    read_state,
)
from tests.support.jobs import run_due_jobs
from tuppence.core.outbox import FIRST_RETRY_DELAY
from tuppence.fees.payer import FeeGatewayError


def attempt_jobs_for_a_week(runtime, time_machine, expected_error_type):
    for _ in range(7):
        attempt_due_jobs(runtime, expected_error_type)
        time_machine.shift(timedelta(days=1))


def test_letter_is_sent_after_a_mail_outage(runtime, session, adapters, user, client, time_machine):
    adapters.mailer.error = adapters.retailer_contact.error = ConnectionRefusedError()
    approve_basket_and_task(client, session, user)
    attempt_jobs_for_a_week(runtime, time_machine, ConnectionRefusedError)

    adapters.mailer.error = adapters.retailer_contact.error = None
    run_due_jobs(runtime)

    assert read_state(client, session, adapters) == COMPLETED_STATE


def test_fee_is_collected_after_a_gateway_outage(
    runtime, session, adapters, user, client, time_machine
):
    adapters.fee_payer.is_unreachable = True
    approve_basket_and_task(client, session, user)
    attempt_jobs_for_a_week(runtime, time_machine, FeeGatewayError)

    adapters.fee_payer.is_unreachable = False
    run_due_jobs(runtime)

    assert read_state(client, session, adapters) == COMPLETED_STATE


def test_charge_that_times_out_before_a_checkout_fails_is_collected_and_refunded_once(
    runtime, session, adapters, client, time_machine
):
    add_new_offer(client, session, price_pence=6000)
    add_new_offer(client, session, price_pence=6000)
    approve_basket(client).raise_for_status()
    adapters.fee_payer.is_timing_out = True
    attempt_due_jobs(runtime, FeeGatewayError)
    report_failure(client, list_checkouts(client)[0]).raise_for_status()
    attempt_due_jobs(runtime, FeeGatewayError)

    adapters.fee_payer.is_timing_out = False
    time_machine.shift(FIRST_RETRY_DELAY)
    run_due_jobs(runtime)

    state = read_state(client, session, adapters)
    assert state["gateway_amounts_pence"] == [600, -300]
    assert sorted(list_fee_amounts(session, status="paid")) == [-300, 600]
    assert state["remaining_job_names"] == []
