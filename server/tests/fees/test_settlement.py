from contextlib import suppress
from datetime import timedelta

import pytest
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from tests.support.adapters import replace_adapters
from tests.support.fees import (
    DECLINED_TOKEN,
    VALID_TOKEN,
    create_charge,
    create_payment_method,
    create_refund,
    replace_card,
)
from tests.support.jobs import run_due_jobs
from tests.support.records import list_records
from tests.support.users import create_user
from tuppence.core.clock import get_now
from tuppence.fees.charges import calculate_refundable_pence
from tuppence.fees.models import FeeCharge
from tuppence.fees.payer import FeeGatewayError, PaymentStatus
from tuppence.fees.settlement import calculate_decline_delay
from tuppence.notifications.models import Notification


def get_status(session, charge):
    session.refresh(charge)
    return charge.status


@pytest.fixture
def run_jobs_after(runtime, time_machine):
    def run_jobs(**duration):
        time_machine.move_to(get_now() + timedelta(**duration))
        run_due_jobs(runtime)

    return run_jobs


@pytest.fixture
def declined_charge(runtime, session, user):
    create_payment_method(session, user, token=DECLINED_TOKEN)
    charge = create_charge(session, user, 500)
    run_due_jobs(runtime)
    return charge


@pytest.fixture
def timed_out_charge(runtime, session, user, fee_payer):
    """A charge that the gateway collected, although its response was lost."""
    create_payment_method(session, user)
    charge = create_charge(session, user, 500)
    fee_payer.is_timing_out = True
    with pytest.raises(FeeGatewayError):
        run_due_jobs(runtime)
    fee_payer.is_timing_out = False
    return charge


def test_fee_is_collected_with_its_id_as_the_idempotency_key(runtime, session, user, fee_payer):
    create_payment_method(session, user)
    charge = create_charge(session, user, 500)

    run_due_jobs(runtime)

    assert fee_payer.amounts_by_key == {charge.id: 500}
    assert get_status(session, charge) == "paid"


def test_declined_fee_stays_pending(session, declined_charge):
    assert get_status(session, declined_charge) == "pending"


def test_declined_fee_is_retried_with_backoff(declined_charge, fee_payer, run_jobs_after):
    attempt_counts = []

    for _ in range(3):
        run_jobs_after(minutes=61)
        attempt_counts.append(fee_payer.attempt_count)

    assert attempt_counts == [2, 2, 3]


def test_only_the_first_decline_notifies_the_user(session, declined_charge, run_jobs_after):
    run_jobs_after(minutes=61)

    [notification] = list_records(session, Notification)
    assert notification.path == "payment-method"


def test_decline_delay_is_capped():
    assert calculate_decline_delay(1000) == timedelta(hours=128)


def test_new_card_is_charged_at_once(runtime, session, user, declined_charge):
    replace_card(session, user)

    run_due_jobs(runtime)

    assert get_status(session, declined_charge) == "paid"


def test_card_change_does_not_multiply_retries(
    runtime, session, user, declined_charge, fee_payer, run_jobs_after
):
    replace_card(session, user, DECLINED_TOKEN)
    run_due_jobs(runtime)

    run_jobs_after(minutes=61)

    assert fee_payer.attempt_count == 3


def test_decline_of_a_card_replaced_during_the_call_does_not_delay_the_new_card(
    runtime, session, user, fee_payer, monkeypatch
):
    create_payment_method(session, user, token=DECLINED_TOKEN)
    charge = create_charge(session, user)

    def replace_card_then_decline(*_args, **_kwargs):
        monkeypatch.undo()
        replace_card(session, user)
        return PaymentStatus.FAILED

    monkeypatch.setattr(fee_payer, "charge", replace_card_then_decline)
    run_due_jobs(runtime)

    assert get_status(session, charge) == "paid"


def test_timed_out_fee_is_pending_but_not_declined(session, timed_out_charge):
    assert get_status(session, timed_out_charge) == "pending"
    assert not timed_out_charge.is_declined


def test_timed_out_fee_is_collected_once(session, timed_out_charge, fee_payer, run_jobs_after):
    run_jobs_after(minutes=1)

    assert fee_payer.amounts_by_key == {timed_out_charge.id: 500}
    assert get_status(session, timed_out_charge) == "paid"


def test_fee_without_a_card_is_collected_when_one_is_saved(runtime, session, user):
    charge = create_charge(session, user)
    run_due_jobs(runtime)

    replace_card(session, user)
    run_due_jobs(runtime)

    assert get_status(session, charge) == "paid"


def test_fee_stays_pending_until_a_gateway_is_configured(
    runtime, session, user, fee_payer, run_jobs_after
):
    create_payment_method(session, user)
    charge = create_charge(session, user)
    replace_adapters(runtime, fee_payer=None)
    run_due_jobs(runtime)
    assert get_status(session, charge) == "pending"

    replace_adapters(runtime, fee_payer=fee_payer)
    run_jobs_after(hours=25)

    assert get_status(session, charge) == "paid"


def test_refund_waits_for_its_fee(runtime, session, declined_charge):
    refund = create_refund(session, declined_charge, 280)

    run_due_jobs(runtime)

    assert get_status(session, refund) == "pending"


def test_fee_settles_at_its_original_amount_before_its_refund(
    runtime, session, user, declined_charge, fee_payer
):
    create_refund(session, declined_charge, 280)
    run_due_jobs(runtime)

    replace_card(session, user)
    run_due_jobs(runtime)

    assert list(fee_payer.amounts_by_key.values()) == [500, -280]


def test_declined_refund_is_retried(runtime, session, user, fee_payer, run_jobs_after):
    create_payment_method(session, user)
    refund = create_refund(session, create_charge(session, user), 280)
    fee_payer.is_declining_refunds = True
    run_due_jobs(runtime)

    fee_payer.is_declining_refunds = False
    run_jobs_after(minutes=61)

    assert get_status(session, refund) == "paid"


@hypothesis_settings(max_examples=15, suppress_health_check=list(HealthCheck))
@given(steps=st.lists(st.tuples(st.integers(0, 300), st.booleans(), st.booleans()), max_size=4))
def test_gateway_matches_the_fee_rows_after_any_sequence_of_failures(
    runtime, session, fee_payer, run_jobs_after, steps
):
    user = create_user(session)
    charge = create_charge(session, user, 500)

    for refund_pence, is_declined, is_timing_out in [*steps, (0, False, False)]:
        create_refund(
            session, charge, min(refund_pence, calculate_refundable_pence(session, charge))
        )
        replace_card(session, user, DECLINED_TOKEN if is_declined else VALID_TOKEN)
        fee_payer.is_timing_out = is_timing_out
        with suppress(FeeGatewayError):
            run_jobs_after(hours=7)

    rows = list_records(session, FeeCharge)
    assert fee_payer.amounts_by_key == {row.id: row.amount_pence for row in rows}
    assert {row.status for row in rows} == {"paid"}
