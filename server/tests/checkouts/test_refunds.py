from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.checkouts import (
    create_ready_checkouts,
    list_fee_amounts,
    record_payment,
    remove_checkout,
    report_failure,
)
from tests.support.concurrency import run_concurrently
from tests.support.fees import create_payment_method
from tests.support.jobs import run_due_jobs
from tests.support.users import create_user, sign_in


def test_failure_refunds_retailers_share_as_negative_charge(client, session, runtime):
    _, checkout = create_ready_checkouts(client, session, runtime, 4400, 5600)

    assert report_failure(client, checkout).json()["refundPence"] == 280
    assert list_fee_amounts(session) == [500, -280]


def test_simultaneous_reports_refund_once(client, session, runtime):
    _, checkout = create_ready_checkouts(client, session, runtime, 4400, 5600)

    run_concurrently([lambda: report_failure(client, checkout)] * 2)

    assert list_fee_amounts(session) == [500, -280]


def test_simultaneous_failures_refund_exactly_the_fee(client, session, runtime):
    first, second = create_ready_checkouts(client, session, runtime, 1010, 1010)

    run_concurrently(
        [lambda: report_failure(client, first), lambda: report_failure(client, second)]
    )

    assert list_fee_amounts(session) == [101, -50, -51]


def test_removed_checkout_cannot_be_refunded(client, session, runtime):
    [checkout] = create_ready_checkouts(client, session, runtime, 4400)

    remove_checkout(client, checkout)

    assert report_failure(client, checkout).status_code == 404
    assert list_fee_amounts(session) == [220]


def test_paid_checkout_cannot_be_refunded(client, session, runtime):
    [checkout] = create_ready_checkouts(client, session, runtime, 4400)

    record_payment(client, checkout)

    assert report_failure(client, checkout).json()["code"] == "checkout_status_conflict"


# Each example has its own user, so the fixtures need no reset.
@settings(max_examples=25, suppress_health_check=list(HealthCheck))
@given(subtotals_pence=st.lists(st.integers(1, 200_000), min_size=1, max_size=4), data=st.data())
def test_net_fee_is_fee_on_checkouts_that_did_not_fail(
    app, session, runtime, subtotals_pence, data
):
    user = create_user(session)
    create_payment_method(session, user)
    client = sign_in(app, session, user)
    gateway_amounts = runtime.adapters.fee_payer.amounts_by_key
    gateway_amounts.clear()
    checkouts = create_ready_checkouts(client, session, runtime, *subtotals_pence)
    remaining_pence = sum(subtotals_pence)

    for index in data.draw(st.permutations(range(len(checkouts)))):
        action = data.draw(st.sampled_from([report_failure, record_payment, remove_checkout]))
        action(client, checkouts[index]).raise_for_status()
        if action is report_failure:
            remaining_pence -= subtotals_pence[index]
        expected_fee_pence = (remaining_pence + 10) // 20
        assert sum(list_fee_amounts(session, user_id=user.id)) == expected_fee_pence

    run_due_jobs(runtime)
    assert sum(gateway_amounts.values()) == expected_fee_pence
