from contextlib import suppress
from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from tests.support.concurrency import run_concurrently
from tests.support.fees import create_charge, create_refund
from tests.support.records import list_records, save_record
from tuppence.fees.charges import create_fee_charge, create_fee_refund, get_fee_charge
from tuppence.fees.models import FeeCharge, FeeSourceType


def test_zero_fee_creates_no_row(session, user):
    assert create_charge(session, user, 0) is None
    assert list_records(session, FeeCharge) == []


def test_negative_fee_is_rejected(session, user):
    with pytest.raises(ValueError, match="got -1"):
        create_charge(session, user, -1)


def test_second_fee_for_a_source_returns_the_first_unchanged(session, user):
    task_id = uuid4()
    first = create_fee_charge(session, user.id, FeeSourceType.TASK, task_id, 300)

    second = create_fee_charge(session, user.id, FeeSourceType.TASK, task_id, 900)

    assert (second.id, second.amount_pence) == (first.id, 300)


def test_concurrent_fees_for_a_source_create_one_row(runtime, session, user):
    user_id, task_id = user.id, uuid4()

    def charge_task_fee():
        with runtime.open_transaction() as transaction:
            create_fee_charge(transaction, user_id, FeeSourceType.TASK, task_id, 300)

    run_concurrently([charge_task_fee] * 4)

    assert len(list_records(session, FeeCharge)) == 1


def test_refund_is_a_negative_row_linked_to_the_unchanged_fee(session, user):
    charge = create_charge(session, user, 500)

    refund = create_refund(session, charge, 280)

    assert (refund.amount_pence, refund.original_charge_id) == (-280, charge.id)
    assert get_fee_charge(session, charge.source_type, charge.source_id).amount_pence == 500


def test_zero_refund_creates_no_row(session, user):
    assert create_refund(session, create_charge(session, user), 0) is None
    assert len(list_records(session, FeeCharge)) == 1


@pytest.mark.parametrize("amount_pence", [-1, 221])
def test_refund_outside_the_remaining_fee_is_rejected(session, user, amount_pence):
    charge = create_charge(session, user, 500)
    create_refund(session, charge, 280)

    with pytest.raises(ValueError, match="between 0 and 220"):
        create_refund(session, charge, amount_pence)


def test_concurrent_refunds_never_exceed_the_fee(runtime, session, user):
    charge_id = create_charge(session, user, 500).id

    def refund_part():
        with suppress(ValueError), runtime.open_transaction() as transaction:
            create_fee_refund(transaction, transaction.get(FeeCharge, charge_id), 200)

    run_concurrently([refund_part] * 4)

    assert sum(row.amount_pence for row in list_records(session, FeeCharge)) == 100


def test_database_rejects_a_negative_row_without_an_original_charge(session):
    row = FeeCharge(
        source_type=FeeSourceType.TASK, source_id=uuid4(), amount_pence=-100, description=""
    )

    with pytest.raises(IntegrityError, match="amount_sign"):
        save_record(session, row)
