from uuid import uuid4

import pytest

from tests.support.banking import connect_fake_bank
from tests.support.fees import create_charge, create_payment_method, create_refund
from tests.support.jobs import run_due_jobs
from tests.support.personal_data import (
    find_tables_containing,
    list_personal_table_names,
    list_populated_table_names,
    populate_account,
)
from tests.support.records import list_records
from tests.support.sign_in import request_link_token, sign_in_by_email, sign_in_by_phone
from tests.support.tasks import create_approved_task
from tests.support.users import create_client, sign_in
from tuppence.catalog import jobs as catalog_jobs
from tuppence.core.clock import get_now
from tuppence.fees import jobs as fees_jobs
from tuppence.fees.models import FeeCharge
from tuppence.fees.payer import FeeGatewayError
from tuppence.jobs import HANDLERS
from tuppence.privacy.purge import PURGE_TIMEOUT, purge_account
from tuppence.tasks.models import Task
from tuppence.users.models import User

# Retailers and fee charges outlive a purge.
USER_JOB_NAMES = sorted(HANDLERS.keys() - catalog_jobs.HANDLERS.keys() - fees_jobs.HANDLERS.keys())


@pytest.fixture
def user_id(user):
    return user.id


def has_user(session, user_id):
    return bool(list_records(session, User, id=user_id))


def test_purge_leaves_nothing_personal_in_any_table(session, user, client, run_purge_cycle):
    populate_account(session, user, client)
    values = [
        str(user.id),
        user.name,
        user.email,
        user.phone,
        "Example Street",
        "BS1 4DJ",
        "Acme Climbing",
    ]
    assert list_personal_table_names() - list_populated_table_names(session) == {
        "account_deletions"
    }

    client.delete("/me")
    run_purge_cycle()

    assert list_populated_table_names(session) == {"fee_charges", "providers"}
    assert {(fee.user_id, fee.description) for fee in list_records(session, FeeCharge)} == {
        (None, "")
    }
    for value in values:
        assert find_tables_containing(session, value) == set(), value


def test_delete_account_ends_every_session(app, session, user, client):
    second_client = sign_in(app, session, user)

    client.delete("/me")

    assert (client.get("/me").status_code, second_client.get("/me").status_code) == (401, 401)


@pytest.mark.parametrize(
    ("start_session", "identifier"),
    [(sign_in_by_email, "jo@example.com"), (sign_in_by_phone, "07400 123456")],
)
def test_identifier_creates_new_account_that_survives_purge(
    app, runtime, anonymous_client, run_purge_cycle, start_session, identifier
):
    old_session = start_session(anonymous_client, runtime, identifier)
    create_client(app, old_session["sessionToken"]).delete("/me")

    new_session = start_session(anonymous_client, runtime, identifier)
    run_purge_cycle()

    assert new_session["userId"] != old_session["userId"]
    assert create_client(app, new_session["sessionToken"]).get("/me").status_code == 200


def test_delete_account_invalidates_unused_sign_in_link(runtime, user, client, anonymous_client):
    token = request_link_token(anonymous_client, runtime, user.email)

    client.delete("/me")

    assert (
        anonymous_client.post("/auth/verify", json={"token": token}).json()["code"]
        == "link_invalid"
    )


def test_delete_account_cancels_tasks_immediately(session, user, client):
    create_approved_task(session, user)

    client.delete("/me")

    assert [task.status for task in list_records(session, Task)] == ["cancelled"]


def test_purge_waits_for_withdrawal(
    runtime, adapters, session, user, user_id, client, run_purge_cycle
):
    create_approved_task(session, user)
    run_due_jobs(runtime)
    client.delete("/me")

    purge_account(runtime, user_id)
    run_purge_cycle()

    _claim, withdrawal = adapters.retailer_contact.sent_messages
    assert "Sam Taylor" in withdrawal.get_content()
    assert not has_user(session, user_id)


def test_purge_waits_for_revocation(runtime, adapters, session, user_id, client, run_purge_cycle):
    connect_fake_bank(client)
    client.delete("/me")

    purge_account(runtime, user_id)
    run_purge_cycle()

    assert len(adapters.bank_provider.revoked_consent_ids) == 1
    assert not has_user(session, user_id)


def test_purge_waits_for_declined_refund(runtime, adapters, session, user, client, run_purge_cycle):
    create_payment_method(session, user)
    charge = create_charge(session, user)
    run_due_jobs(runtime)
    adapters.fee_payer.is_declining_refunds = True
    create_refund(session, charge, 280)

    client.delete("/me")
    run_purge_cycle()

    assert adapters.fee_payer.deleted_customer_ids == []
    assert has_user(session, user.id)


def test_purge_raises_while_gateway_is_unreachable(runtime, adapters, session, user_id, client):
    adapters.fee_payer.is_unreachable = True
    client.delete("/me")

    with pytest.raises(FeeGatewayError):
        purge_account(runtime, user_id)

    assert has_user(session, user_id)


def test_purge_ignores_pending_work_after_timeout(
    runtime, adapters, session, user, user_id, client, time_machine
):
    connect_fake_bank(client)
    create_charge(session, user)
    adapters.fee_payer.is_unreachable = True
    client.delete("/me")

    time_machine.move_to(get_now() + PURGE_TIMEOUT)
    purge_account(runtime, user_id)

    assert not has_user(session, user_id)
    assert [fee.description for fee in list_records(session, FeeCharge)] == [""]


def test_purge_ignores_open_account(runtime, session, user_id):
    purge_account(runtime, user_id)

    assert has_user(session, user_id)


@pytest.mark.parametrize("job_name", USER_JOB_NAMES)
def test_job_for_purged_record_finishes_without_email(runtime, adapters, job_name):
    HANDLERS[job_name](runtime, uuid4())

    assert adapters.mailer.messages == []


def test_deletion_preview_counts_tasks_banks_and_net_fees(session, user, client):
    create_approved_task(session, user)
    connect_fake_bank(client)
    create_refund(session, create_charge(session, user, 500), 280)

    assert client.get("/me/deletion-preview").json() == {
        "activeTaskCount": 1,
        "bankConnectionCount": 1,
        "feeDuePence": 220,
        "refundDuePence": 0,
    }
