from datetime import UTC, datetime

import pytest

from tests.support.fees import create_payment_method
from tests.support.jobs import run_due_jobs
from tests.support.tasks import create_approved_task, create_operator, open_locked_task
from tests.support.users import create_user
from tuppence.mail.reply_parser import ParsedReply, ReplyKind
from tuppence.tasks.enums import EmailStatus
from tuppence.tasks.letters.release import release_held_letters
from tuppence.tasks.models import TaskEmail
from tuppence.tasks.replies.routing import apply_reply

MONDAY_4_JANUARY = datetime(2027, 1, 4, 10, tzinfo=UTC)


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    time_machine.move_to(MONDAY_4_JANUARY)


@pytest.fixture
def user(session):
    """A user with a saved card."""
    user = create_user(session)
    create_payment_method(session, user)
    return user


@pytest.fixture
def operator(session):
    return create_operator(session)


@pytest.fixture
def sent_messages(adapters):
    return adapters.retailer_contact.sent_messages


@pytest.fixture
def start_task(runtime, session, user):
    """A function that creates an approved task and sends its opening letter."""

    def start_task(task_type="dispute", **fields):
        task = create_approved_task(session, user, task_type, **fields)
        run_due_jobs(runtime)
        session.expire_all()
        return task

    return start_task


@pytest.fixture
def save_address(runtime, session, operator):
    """A function that gives a provider a new address and sends the mail that it releases."""

    def save_address(provider, *, is_fca_authorised=True):
        session.expire_all()
        provider.contact_email = "complaints@brightline.example"
        release_held_letters(session, provider, operator, is_fca_authorised=is_fca_authorised)
        session.commit()
        run_due_jobs(runtime)

    return save_address


@pytest.fixture
def receive_reply(session):
    """A function that applies a verified reply which is already parsed."""

    def receive_reply(task, kind, amount_pence=None, text="Hello.", **fields):
        reply = ParsedReply(ReplyKind(kind), amount_pence, text, **fields)
        email = TaskEmail(status=EmailStatus.RECEIVED, subject="Re:", body=text, is_verified=True)
        with open_locked_task(session, task):
            apply_reply(session, task, email, reply, "cases+token@tuppence.example")

    return receive_reply
