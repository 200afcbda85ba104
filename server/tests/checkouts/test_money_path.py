"""Runs random sequences of shopping actions and faults, then compares the gateway with the fees."""

from contextlib import suppress
from datetime import timedelta
from uuid import uuid4

import httpx2
from hypothesis import HealthCheck, Phase, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import delete

from tests.support.adapters import replace_adapters
from tests.support.basket import add_new_offer
from tests.support.checkouts import (
    approve_basket,
    list_checkouts,
    record_payment,
    remove_checkout,
    report_failure,
)
from tests.support.fees import (
    DECLINED_TOKEN,
    VALID_TOKEN,
    FakeFeePayer,
    create_payment_method,
    replace_card,
)
from tests.support.records import list_records
from tests.support.ucp import PROFILE_URL, create_ucp_retailer
from tests.support.users import create_user, sign_in
from tuppence.checkouts.models import Checkout, CheckoutStatus
from tuppence.checkouts.preparation import fail_overdue_checkouts
from tuppence.core.clock import get_now
from tuppence.core.outbox import OutboxJob
from tuppence.fees.models import FeeCharge, FeeStatus
from tuppence.fees.payer import FeeGatewayError
from tuppence.jobs import HANDLERS, run_job
from tuppence.privacy.deletion import close_account
from tuppence.users.models import User

# Pairs of a price and whether its retailer is down. Odd prices make each fee round.
LINES = st.lists(st.tuples(st.integers(1, 9999), st.booleans()), min_size=1, max_size=3)
GATEWAY_FAULTS = st.sampled_from([None, "is_timing_out", "is_unreachable", "is_declining_refunds"])
CARD_TOKENS = st.sampled_from([VALID_TOKEN, DECLINED_TOKEN])
DELAYS = st.sampled_from([timedelta(0), timedelta(minutes=11), timedelta(hours=7)])
INDEXES = st.integers(0, 5)
MAX_ROUND_COUNT = 8

with_open_account = precondition(lambda machine: not machine.is_closed)


class MoneyPathMachine(RuleBasedStateMachine):
    def __init__(self, app, session, time_machine):
        super().__init__()
        self.runtime, self.session, self.time_machine = app.state.runtime, session, time_machine
        self.gateway = FakeFeePayer()
        replace_adapters(self.runtime, fee_payer=self.gateway)
        for model in (OutboxJob, FeeCharge):
            session.execute(delete(model))
        self.user = create_user(session)
        self.user_id = self.user.id
        create_payment_method(session, self.user)
        self.client = sign_in(app, session, self.user)
        self.is_closed = False
        self.card_token = VALID_TOKEN
        # Both outlive their rows, which a finished job and an account's purge delete.
        self.started_jobs = []
        self.checkouts_by_id = {}

    @initialize(lines=LINES, token=CARD_TOKENS)
    def start_account(self, lines, token):
        self.change_card(token)
        self.approve_lines(lines)

    @with_open_account
    @rule(lines=LINES)
    def approve_lines(self, lines):
        """The app repeats the request, as it does after a timeout."""
        for price_pence, is_down in lines:
            retailer = create_ucp_retailer(self.session) if is_down else None
            add_new_offer(self.client, self.session, retailer=retailer, price_pence=price_pence)
        key = str(uuid4())
        approval = approve_basket(self.client, key=key).raise_for_status().json()
        approve_basket(self.client, key=key, total_pence=approval["totalPence"]).raise_for_status()

    @with_open_account
    @rule(index=INDEXES, action=st.sampled_from([report_failure, record_payment, remove_checkout]))
    def finish_checkout(self, index, action):
        if checkouts := list_checkouts(self.client):
            assert action(self.client, checkouts[index % len(checkouts)]).status_code < 500

    @with_open_account
    @rule(token=CARD_TOKENS)
    def change_card(self, token):
        replace_card(self.session, self.user, token)
        self.card_token = token

    @with_open_account
    @rule()
    def delete_account(self):
        close_account(self.session, self.user)
        self.session.commit()
        self.is_closed = True

    @rule(delay=DELAYS, fault=GATEWAY_FAULTS, is_out_of_order=st.booleans())
    def run_jobs(self, delay, fault, is_out_of_order):
        self.time_machine.move_to(get_now() + delay)
        if is_out_of_order:
            fail_overdue_checkouts(self.runtime)
        jobs = sorted(list_records(self.session, OutboxJob), key=lambda job: job.created_at)
        job_ids = [job.id for job in jobs]
        self.started_jobs += [(job.name, job.record_id) for job in jobs if job.due_at <= get_now()]
        if fault:
            setattr(self.gateway, fault, True)
        for job_id in reversed(job_ids) if is_out_of_order else job_ids:
            self.record_checkouts()
            with suppress(FeeGatewayError):
                run_job(self.runtime, job_id)
        if fault:
            setattr(self.gateway, fault, False)

    @precondition(lambda machine: machine.started_jobs)
    @rule(index=INDEXES)
    def repeat_job(self, index):
        name, record_id = self.started_jobs[-1 - index % len(self.started_jobs)]
        self.record_checkouts()
        HANDLERS[name](self.runtime, record_id)

    def record_checkouts(self):
        for checkout in list_records(self.session, Checkout, user_id=self.user_id):
            is_failed = checkout.status is CheckoutStatus.FAILED
            remaining_pence = 0 if is_failed else checkout.subtotal_pence
            self.checkouts_by_id[checkout.id] = (checkout.approval_id, remaining_pence)

    def calculate_remaining_fee(self, approval_id):
        remaining_pence = sum(
            amount_pence
            for checkout_approval_id, amount_pence in self.checkouts_by_id.values()
            if checkout_approval_id == approval_id
        )
        return (remaining_pence + 10) // 20

    def finish_jobs(self):
        if not self.is_closed:
            self.change_card(VALID_TOKEN)
        for _ in range(MAX_ROUND_COUNT):
            if not list_records(self.session, OutboxJob):
                return
            self.run_jobs(timedelta(days=6), fault=None, is_out_of_order=False)
        raise AssertionError(f"jobs remain after {MAX_ROUND_COUNT} rounds")

    def teardown(self):
        """Only a deleted account whose card is declined may end with a fee written off."""
        self.finish_jobs()
        self.record_checkouts()
        rows = list_records(self.session, FeeCharge)
        paid_amounts = {row.id: row.amount_pence for row in rows if row.status is FeeStatus.PAID}
        assert self.gateway.amounts_by_key == paid_amounts

        for approval_id in {approval_id for approval_id, _ in self.checkouts_by_id.values()}:
            approval_rows = [row for row in rows if row.source_id == approval_id]
            statuses = {row.status for row in approval_rows}
            if statuses == {FeeStatus.FAILED}:
                assert (self.is_closed, self.card_token) == (True, DECLINED_TOKEN)
            else:
                held_pence = sum(paid_amounts[row.id] for row in approval_rows)
                assert held_pence == self.calculate_remaining_fee(approval_id)
        assert self.is_closed == (list_records(self.session, User, id=self.user_id) == [])


def test_gateway_holds_fee_on_remaining_checkouts(app, session, time_machine, responses_by_url):
    responses_by_url[PROFILE_URL] = httpx2.Response(503)

    run_state_machine_as_test(
        lambda: MoneyPathMachine(app, session, time_machine),
        settings=settings(
            max_examples=12,
            stateful_step_count=10,
            # Shrinking replays hundreds of sequences against the database.
            phases=[Phase.generate],
            suppress_health_check=list(HealthCheck),
        ),
    )
