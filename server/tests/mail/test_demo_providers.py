import pytest

from dev.providers.contact import DemoRetailerContact
from tests.support.adapters import FakeMailer, replace_adapters
from tests.support.fees import create_payment_method
from tests.support.jobs import run_due_jobs
from tests.support.providers import create_provider
from tests.support.tasks import create_approved_task, post_decision
from tuppence.tasks.replies.ingestion import poll_replies


@pytest.fixture
def exchange_mail(runtime, session):
    def run_exchange():
        # A new contact for each step, as when different processes send and poll.
        for run_step in (run_due_jobs, poll_replies):
            contact = DemoRetailerContact(runtime.settings, FakeMailer(), runtime.engine)
            replace_adapters(runtime, retailer_contact=contact)
            run_step(runtime)
        session.rollback()

    return run_exchange


@pytest.fixture
def start_task(session, user, exchange_mail):
    def start_with_provider(slug, task_type, **fields):
        domain = f"{slug}.example"
        provider = create_provider(
            session, slug=slug, contact_email=f"help@{domain}", reply_domains=[domain]
        )
        task = create_approved_task(session, user, task_type, provider=provider, **fields)
        exchange_mail()
        return task

    return start_with_provider


@pytest.fixture
def send_decision(session, user, client, exchange_mail):
    create_payment_method(session, user)

    def post_and_exchange(task, **fields):
        post_decision(client, task, **fields).raise_for_status()
        exchange_mail()

    return post_and_exchange


def get_outcome(task):
    return task.outcome and (task.outcome.kind, task.outcome.amount_pence)


@pytest.mark.parametrize("slug", ["any-shop", "reelhouse", "brightline"])
def test_claim_is_refunded(start_task, slug):
    assert get_outcome(start_task(slug, "dispute")) == ("refund", 3000)


def test_retailer_sends_a_replacement(start_task):
    task = start_task("any-shop", "dispute", dispute_reason="damaged_item", remedy="replacement")

    assert get_outcome(task) == ("replacement", 0)


def test_brightline_confirms_a_cancellation_with_its_end_date(start_task):
    task = start_task("brightline", "cancellation")

    assert get_outcome(task) == ("cancellation", 0)
    assert task.outcome.end_date > task.outcome.confirmed_date


@pytest.mark.parametrize(
    ("slug", "task_type", "decisions", "expected_outcome"),
    [
        ("reelhouse", "cancellation", [True], ("lower_price", 600)),
        ("reelhouse", "cancellation", [False], ("cancellation", 0)),
        ("reelhouse", "bill", [True], ("lower_price", 3300)),
        ("brightline", "bill", [True], ("lower_price", 3600)),
        ("brightline", "bill", [False, True], ("lower_price", 3100)),
    ],
)
def test_decisions_on_offers_lead_to_an_outcome(
    start_task, send_decision, slug, task_type, decisions, expected_outcome
):
    task = start_task(slug, task_type)

    for is_accepted in decisions:
        send_decision(task, is_accepted=is_accepted)

    assert get_outcome(task) == expected_outcome


def test_vista_tv_makes_an_offer_after_its_question_is_answered(start_task, send_decision):
    task = start_task("vista-tv", "bill")
    assert task.pending_event.decision_kind == "provider_question"

    send_decision(task, answer="Two boxes.")

    assert task.pending_event.offer.amount_pence == 3300


def test_vista_tv_refunds_after_its_question_is_answered(start_task, send_decision):
    task = start_task("vista-tv", "dispute")

    send_decision(task, answer="Two boxes.")

    assert get_outcome(task) == ("refund", 3000)


@pytest.mark.parametrize("task_type", ["bill", "cancellation", "dispute"])
def test_westmere_energy_refuses(start_task, task_type):
    assert start_task("westmere-energy", task_type).queue_reason == "refused"


def test_kestrel_mobile_does_not_reply(start_task):
    task = start_task("kestrel-mobile", "bill")

    assert [email.status for email in task.emails] == ["sent"]


@pytest.mark.parametrize("task_type", ["cancellation", "dispute"])
def test_pulse_fitness_asks_for_the_account_holder(start_task, task_type):
    assert start_task("pulse-fitness", task_type).pending_event.decision_kind == "account_holder"
