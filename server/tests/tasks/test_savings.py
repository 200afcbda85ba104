from datetime import date, timedelta
from random import Random

import pytest

from tests.support.providers import create_provider
from tests.support.records import list_records
from tests.support.tasks import confirm_success, create_task, enter_offer, post_decision
from tuppence.core.clock import get_now
from tuppence.core.pagination import DEFAULT_PAGE_SIZE
from tuppence.tasks.enums import OutcomeKind
from tuppence.tasks.models import Task, TaskOutcome
from tuppence.tasks.savings import calculate_saving
from tuppence.tasks.views.savings import build_savings_view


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


@pytest.fixture
def long_history(session, user):
    """200 succeeded tasks with seeded terms, confirmed from December 2026 to April 2027."""
    random = Random(0)
    provider = create_provider(session)
    tasks = []
    for index in range(200):
        confirmed_date = date(2026, 12, 1) + timedelta(days=random.randrange(150))
        outcome = TaskOutcome(
            kind=random.choice(
                [OutcomeKind.REFUND, OutcomeKind.LOWER_PRICE, OutcomeKind.CANCELLATION]
            ),
            amount_pence=random.randrange(3000),
            term_months=random.choice([None, 12]),
            setup_pence=random.randrange(2000),
            annual_rise_pence=random.randrange(200),
            exit_fee_pence=random.randrange(2000),
            end_date=random.choice([None, confirmed_date + timedelta(random.randrange(-9, 30))]),
            confirmed_date=confirmed_date,
            is_contested=False,
            is_fee_refunded=index % 10 == 0,
        )
        task = Task(
            user_id=user.id,
            reference=f"TP-{index}",
            reply_token=str(index),
            type="bill",
            status="succeeded",
            provider=provider,
            monthly_cost_pence=random.randrange(3000, 6000),
            outcome_pence=1,
            fee_pence=random.randrange(1000),
            closed_at=get_now() - timedelta(days=index),
            outcome=outcome,
        )
        tasks.append(task)
    session.add_all(tasks)
    session.commit()
    return list_records(session, Task, user_id=user.id)


@pytest.mark.parametrize(
    "today",
    [date(2027, 1, 15), date(2027, 2, 28), date(2027, 4, 30), date(2028, 2, 29), date(2029, 5, 1)],
)
def test_totals_equal_the_sum_over_every_task(long_history, read_savings, today):
    expected = [calculate_saving(task, task.outcome, today) for task in long_history]

    savings = read_savings(today)

    assert savings.saved_pence == sum(saving.saved_pence for saving in expected)
    assert savings.monthly_pence == sum(saving.monthly_pence for saving in expected)
    assert savings.fees_pence == sum(saving.fee_pence for saving in expected)


def test_savings_include_only_the_first_page(client, long_history):
    items = client.get("/savings").json()["items"]

    assert len(items) == DEFAULT_PAGE_SIZE
    assert items == client.get("/savings/items").json()["items"]


def test_pages_list_every_saving_newest_first(client, long_history):
    task_ids, params = [], {"limit": 100}
    for _ in range(2):
        page = client.get("/savings/items", params=params).json()
        task_ids += [item["taskId"] for item in page["items"]]
        params["cursor"] = page["nextCursor"]

    expected = sorted(long_history, key=lambda task: task.closed_at, reverse=True)
    assert (task_ids, params["cursor"]) == ([str(task.id) for task in expected], None)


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
