"""Runs one task through generated sequences of user, provider, operator and worker actions."""

from contextlib import contextmanager, suppress
from datetime import timedelta

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import delete
from sqlalchemy.orm import Session

from tests.support.faults import attempt_due_jobs
from tests.support.providers import create_provider
from tests.support.records import list_records
from tests.support.tasks import create_operator, create_task, list_letter_kinds
from tests.support.users import create_user
from tests.tasks.conftest import MONDAY_4_JANUARY
from tuppence.console.providers import update_provider
from tuppence.console.schemas import ProviderInput
from tuppence.console.views import build_operator_task_view
from tuppence.core.clock import get_today
from tuppence.core.errors import ApiError
from tuppence.core.outbox import OutboxJob
from tuppence.fees.models import FeeCharge
from tuppence.jobs import HANDLERS
from tuppence.mail.reply_parser import ParsedReply, ReplyKind
from tuppence.providers.models import DisputeScheme
from tuppence.tasks import operations
from tuppence.tasks.approval import approve_task
from tuppence.tasks.decisions.responses import respond_to_request
from tuppence.tasks.enums import ACTIVE_STATUSES, EmailStatus, TaskType
from tuppence.tasks.follow_ups import enqueue_due_tasks
from tuppence.tasks.letters.dispatch import has_letter_in_status
from tuppence.tasks.models import Task, TaskEmail
from tuppence.tasks.outcomes import closing, contests
from tuppence.tasks.outcomes.rules import get_authorised_outcome
from tuppence.tasks.replies.routing import apply_reply
from tuppence.tasks.schemas.inputs import DecisionInput, TaskOfferInput
from tuppence.tasks.status import lock_task
from tuppence.tasks.views.tasks import build_task_view

MOSTLY_TRUE = st.sampled_from([True, True, True, False])
CONTACT_ADDRESSES = st.sampled_from(["help@brightline.example", None, "new@brightline.example"])
# Each amount is what the user claimed, or what an offer here states.
REPLIES = st.sampled_from(
    [
        ParsedReply(ReplyKind.OFFER, 600, "", is_monthly=True),
        ParsedReply(ReplyKind.OFFER, 600, ""),
        ParsedReply(ReplyKind.OFFER, None, "", exit_fee_pence=2000),
        ParsedReply(ReplyKind.REFUND_CONFIRMED, 3000, ""),
        ParsedReply(ReplyKind.PRICE_CONFIRMED, 600, ""),
        ParsedReply(ReplyKind.REFUSAL, None, "", is_deadlock=True),
        ParsedReply(ReplyKind.REFUSAL, None, "", is_account_holder_only=True),
        *(ParsedReply(kind, None, "") for kind in ReplyKind),
    ]
)
OPERATOR_ACTIONS = st.sampled_from(
    [
        operations.resume_automation,
        operations.withdraw_request,
        operations.propose_escalation,
        lambda *arguments: operations.email_provider(*arguments, "Any news?"),
        lambda *arguments: operations.ask_customer(*arguments, "When?", is_decision=False),
        lambda *arguments: operations.ask_customer(*arguments, "May we?", is_decision=True),
    ]
)


def is_active(machine):
    return machine.task.status in ACTIVE_STATUSES


class TaskLifecycle(RuleBasedStateMachine):
    def __init__(self, runtime, time_machine):
        super().__init__()
        time_machine.move_to(MONDAY_4_JANUARY)
        self.runtime = runtime
        self.time_machine = time_machine
        self.contact = runtime.adapters.retailer_contact
        self.contact.sent_messages.clear()
        self.contact.error = None
        self.session = Session(runtime.engine)
        self.operator = create_operator(self.session)
        self.attempted_jobs = []

    def teardown(self):
        self.session.rollback()
        for model in (OutboxJob, FeeCharge, Task):
            self.session.execute(delete(model))
        self.session.commit()
        self.session.close()

    @contextmanager
    def attempt_action(self):
        """Lock the task. A refusal rolls back, as it does in a request."""
        self.session.rollback()
        with suppress(ApiError), self.session.begin():
            yield self.session, lock_task(self.session, self.task.id)
        if self.has_idle_worker:
            self.run_jobs()

    def run_jobs(self):
        jobs = list_records(self.session, OutboxJob)
        self.attempted_jobs += [(job.name, job.record_id) for job in jobs]
        attempt_due_jobs(self.runtime, ConnectionRefusedError)
        self.session.rollback()

    @initialize(
        task_type=st.sampled_from(TaskType),
        address=CONTACT_ADDRESSES,
        is_approved=MOSTLY_TRUE,
        has_idle_worker=MOSTLY_TRUE,
    )
    def create_task(self, task_type, address, is_approved, has_idle_worker):
        self.has_idle_worker = has_idle_worker
        provider = create_provider(
            self.session, contact_email=address, dispute_scheme=DisputeScheme.CISAS
        )
        user = create_user(self.session)
        self.task = create_task(self.session, user, task_type, provider=provider)
        if is_approved:
            self.approve_task()

    @rule()
    def approve_task(self):
        with self.attempt_action() as (session, task):
            approve_task(session, task, task.terms_version, fee_payer=None, is_fca_authorised=True)

    @precondition(lambda self: self.task.pending_event)
    @rule(is_accepted=st.booleans())
    def respond_to_request(self, is_accepted):
        fields = DecisionInput(is_accepted=is_accepted, answer="Yesterday")
        with self.attempt_action() as (session, task):
            respond_to_request(session, task, task.pending_event.id, fields, None)

    @precondition(lambda self: self.task.approved_at)
    @rule(reply=REPLIES, is_verified=MOSTLY_TRUE)
    def receive_reply(self, reply, is_verified):
        email = TaskEmail(status=EmailStatus.RECEIVED, subject="", body="", is_verified=is_verified)
        with self.attempt_action() as (session, task):
            apply_reply(session, task, email, reply, "cases+token@tuppence.example")

    @precondition(is_active)
    @rule(expires_today=st.booleans())
    def enter_offer(self, expires_today):
        fields = TaskOfferInput(
            kind="refund" if self.task.type is TaskType.DISPUTE else "lower_price",
            amount_pence=600,
            expires_date=get_today() if expires_today else None,
        )
        with self.attempt_action() as (session, task):
            operations.enter_offer(session, task, self.operator, fields)

    @precondition(lambda self: self.task.approved_at)
    @rule(action=OPERATOR_ACTIONS)
    def run_operator_action(self, action):
        with self.attempt_action() as (session, task):
            action(session, task, self.operator)

    @rule(address=CONTACT_ADDRESSES)
    def save_address(self, address):
        fields = ProviderInput(
            contact_email=address, phone=None, reply_domains=[], dispute_scheme="cisas"
        )
        with self.attempt_action() as (session, task):
            update_provider(
                session, task.provider_id, fields, self.operator, is_fca_authorised=True
            )

    # Without the precondition, most sequences would end before their first reply.
    @precondition(lambda self: len(self.task.events) > 4)
    @rule(status=st.sampled_from(["cancelled", "succeeded", "failed"]))
    def close_task(self, status):
        with self.attempt_action() as (session, task):
            if status == "cancelled":
                closing.cancel_task(session, task)
            elif status == "failed":
                closing.fail_task(session, task, self.operator, "They refused.")
            elif outcome := get_authorised_outcome(task):
                operations.confirm_outcome(session, task, self.operator, outcome, "By phone")

    @precondition(lambda self: self.task.outcome)
    @rule()
    def contest_outcome(self):
        with self.attempt_action() as (session, task):
            contests.contest_outcome(session, task, "")

    @precondition(lambda self: self.task.outcome)
    @rule(ruling=st.sampled_from([contests.refund_fee, contests.dismiss_contest]))
    def rule_on_contest(self, ruling):
        with self.attempt_action() as (session, task):
            ruling(session, task, self.operator, "We checked.")

    @rule(day_count=st.sampled_from([0, 1, 7, 45]), is_smtp_down=st.booleans())
    def run_schedule(self, day_count, is_smtp_down):
        self.time_machine.shift(timedelta(days=day_count, minutes=5))
        self.contact.error = ConnectionRefusedError() if is_smtp_down else None
        enqueue_due_tasks(self.runtime)
        self.run_jobs()

    @precondition(lambda self: self.attempted_jobs)
    @rule()
    def repeat_jobs(self):
        self.contact.error = None
        for name, record_id in self.attempted_jobs:
            HANDLERS[name](self.runtime, record_id)
        self.attempted_jobs.clear()
        self.session.rollback()

    @invariant()
    def check_views(self):
        assert build_task_view(self.task).progress.next_step
        if self.task.approved_at:
            assert build_operator_task_view(self.session, self.task).events

    @invariant()
    def check_mail(self):
        kinds = list_letter_kinds(self.contact.sent_messages)
        message_ids = {message["Message-ID"] for message in self.contact.sent_messages}
        assert self.task.approved_at or not self.task.letters
        assert len(message_ids) == len(kinds)
        assert "withdrawal" not in kinds[:-1]
        assert "follow_up" not in kinds[:1]

    @invariant()
    def check_fees(self):
        amounts = sorted(charge.amount_pence for charge in list_records(self.session, FeeCharge))
        fee_pence = self.task.fee_pence
        if self.task.status != "succeeded":
            assert amounts == []
        elif self.task.outcome.is_fee_refunded:
            assert amounts == [-fee_pence, fee_pence]
        else:
            assert amounts == [fee_pence]

    @invariant()
    def check_next_actor(self):
        task = self.task
        job_record_ids = {job.record_id for job in list_records(self.session, OutboxJob)}
        unsent_ids = {
            item.event_id for item in task.letters if item.status in ("queued", "sending")
        }
        assert unsent_ids <= job_record_ids
        assert (task.status == "needs_decision") == (task.pending_event is not None)
        if has_letter_in_status(task, EmailStatus.HELD):
            assert task.queued_at
            assert not task.provider.has_contact_address
        if task.status == "in_progress":
            assert task.queued_at or task.follow_up_date or unsent_ids


def test_every_sequence_of_actions_keeps_the_invariants(runtime, time_machine):
    run_state_machine_as_test(
        lambda: TaskLifecycle(runtime, time_machine),
        settings=settings(max_examples=20, stateful_step_count=25),
    )
