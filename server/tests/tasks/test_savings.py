from datetime import date

import pytest

from tests.support.tasks import confirm_success, create_task, enter_offer, post_decision
from tuppence.tasks.savings import build_savings_view


@pytest.fixture
def read_savings(session, user, time_machine):
    def read_savings(today):
        time_machine.move_to(today)
        return build_savings_view(session, user.id)

    return read_savings


@pytest.fixture
def complete_offer(client, session, start_task):
    def complete_offer(task_type, kind, amount_pence, **fields):
        task = start_task(task_type)
        enter_offer(session, task, kind, amount_pence, **fields)
        post_decision(client, task)
        confirm_success(session, task)

    return complete_offer


def test_refund_counts_at_once_less_its_fee(client, session, start_task):
    confirm_success(session, start_task())

    savings = client.get("/savings").json()

    assert (savings["savedPence"], savings["feesPence"], savings["totalPence"]) == (3000, 300, 2700)


@pytest.mark.parametrize(
    ("today", "expected_total_pence", "expected_monthly_pence"),
    [
        (date(2027, 2, 3), 0, 1100),
        (date(2027, 2, 4), 1100 - 275, 1100),
        (date(2027, 4, 20), 3 * 1100 - 275, 1100),
        (date(2029, 1, 1), 12 * 1100 - 275, 0),
    ],
)
def test_lower_price_counts_whole_months_of_its_term(
    complete_offer, read_savings, today, expected_total_pence, expected_monthly_pence
):
    complete_offer("bill", "lower_price", 3100, term_months=12)

    savings = read_savings(today)

    assert savings.total_pence == expected_total_pence
    assert savings.monthly_pence == expected_monthly_pence


def test_cancellation_counts_from_its_end_date(session, start_task, read_savings):
    confirm_success(session, start_task("cancellation"), end_date=date(2027, 3, 1))

    assert read_savings(date(2027, 5, 1)).saved_pence == 2 * 1200


def test_exit_fee_is_deducted(complete_offer, read_savings):
    complete_offer("cancellation", "exit_fee", 2000)

    assert read_savings(date(2027, 4, 4)).saved_pence == 3 * 1200 - 2000


def test_voucher_is_not_a_saving(client, complete_offer):
    complete_offer("dispute", "voucher", 3500)

    assert client.get("/savings").json()["items"] == []


def test_attention_counts_cover_approvals_and_decisions(client, session, user, start_task):
    create_task(session, user)
    enter_offer(session, start_task("bill"))
    start_task("cancellation")

    counts = client.get("/savings").json()["attentionCounts"]

    assert counts == {"bill": 1, "cancellation": 0, "dispute": 1}
