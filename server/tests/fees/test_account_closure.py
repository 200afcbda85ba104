from datetime import timedelta

import pytest

from tests.support.fees import DECLINED_TOKEN, create_charge, create_payment_method, create_refund
from tests.support.jobs import run_due_jobs
from tests.support.records import list_records
from tuppence.core.clock import get_now
from tuppence.fees.models import FeeCharge
from tuppence.fees.payer import FeeGatewayError
from tuppence.fees.settlement import anonymize_fee_charges, close_fee_account


@pytest.fixture(autouse=True)
def pending_refund(session, user):
    return create_refund(session, create_charge(session, user, 500), 280)


def test_closure_settles_pending_fees_and_refunds(runtime, session, user, fee_payer):
    create_payment_method(session, user)

    close_fee_account(runtime, user.id)

    assert list(fee_payer.amounts_by_key.values()) == [500, -280]


def test_closure_writes_off_a_declined_fee_and_its_refund(runtime, session, user):
    create_payment_method(session, user, token=DECLINED_TOKEN)

    close_fee_account(runtime, user.id)

    assert [row.status for row in list_records(session, FeeCharge)] == ["failed", "failed"]


def test_closure_leaves_nothing_that_identifies_the_user(runtime, session, user):
    close_fee_account(runtime, user.id)

    rows = list_records(session, FeeCharge)
    assert [(row.user_id, row.description) for row in rows] == [(None, ""), (None, "")]


def test_closure_deletes_the_customer_at_the_gateway(runtime, user, fee_payer):
    close_fee_account(runtime, user.id)

    assert fee_payer.deleted_customer_ids == [user.id]


def test_closure_changes_nothing_while_the_gateway_is_unreachable(
    runtime, session, user, fee_payer
):
    create_payment_method(session, user)
    fee_payer.is_unreachable = True

    with pytest.raises(FeeGatewayError):
        close_fee_account(runtime, user.id)

    assert len(list_records(session, FeeCharge, user_id=user.id, status="pending")) == 2


def test_declined_refund_is_paid_after_its_user_is_deleted(
    runtime, session, user, fee_payer, time_machine
):
    create_payment_method(session, user)
    fee_payer.is_declining_refunds = True
    close_fee_account(runtime, user.id)
    session.delete(user)
    session.commit()

    fee_payer.is_declining_refunds = False
    time_machine.move_to(get_now() + timedelta(hours=2))
    run_due_jobs(runtime)

    assert list(fee_payer.amounts_by_key.values()) == [500, -280]


def test_refund_is_paid_when_its_fee_succeeds_after_being_written_off(
    runtime, session, user, fee_payer, monkeypatch
):
    create_payment_method(session, user)

    def write_off_then_charge(*args, **kwargs):
        monkeypatch.undo()
        with runtime.open_transaction() as transaction:
            anonymize_fee_charges(transaction, user.id)
        return fee_payer.charge(*args, **kwargs)

    monkeypatch.setattr(fee_payer, "charge", write_off_then_charge)
    run_due_jobs(runtime)

    assert list(fee_payer.amounts_by_key.values()) == [500, -280]
