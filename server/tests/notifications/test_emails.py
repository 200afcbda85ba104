import pytest

from tests.support.jobs import run_due_jobs
from tuppence.core.clock import get_now
from tuppence.core.outbox import FIRST_RETRY_DELAY


def save_preference(client, channel, kind, is_enabled):
    return client.put(f"/notification-preferences/{channel}/{kind}", json={"isEnabled": is_enabled})


@pytest.fixture
def list_emails(runtime, adapters):
    def list_emails():
        run_due_jobs(runtime)
        return adapters.mailer.messages

    return list_emails


@pytest.mark.parametrize("kind", ["task_decision", "task_outcome", "account_action"])
def test_mandatory_email_cannot_be_disabled(client, user, send_notification, list_emails, kind):
    response = save_preference(client, "email", kind, False)
    save_preference(client, "phone", kind, False)

    send_notification(kind)

    assert response.status_code == 422
    assert [email["To"] for email in list_emails()] == [user.email]


@pytest.mark.parametrize("kind", ["task_update", "price_drop", "reminder", "bank_alert"])
@pytest.mark.parametrize(("is_enabled", "expected_count"), [(True, 1), (False, 0)])
def test_optional_email_follows_preference(
    client, send_notification, list_emails, kind, is_enabled, expected_count
):
    save_preference(client, "email", kind, is_enabled)

    send_notification(kind)

    assert len(list_emails()) == expected_count


def test_email_links_to_notification_screen(send_notification, list_emails):
    send_notification("task_decision")

    [email] = list_emails()
    assert "https://api.tuppence.example/app/tasks/1" in email.get_body("plain").get_content()


def test_email_escapes_title_and_body(send_notification, list_emails):
    send_notification("task_decision", title="An\r\noffer", body="<b>£31</b>")

    [email] = list_emails()
    assert email["Subject"] == "An offer"
    assert "&lt;b&gt;£31" in email.get_body("html").get_content()


def test_email_is_not_sent_to_unverified_address(session, user, send_notification, list_emails):
    user.email, user.pending_email = None, "sam@example.com"
    session.commit()

    send_notification("task_decision")

    assert list_emails() == []


def test_email_is_retried_after_smtp_failure(
    adapters, send_notification, list_emails, time_machine
):
    send_notification("task_outcome")
    adapters.mailer.error = ConnectionError()
    with pytest.raises(ConnectionError):
        list_emails()
    adapters.mailer.error = None

    time_machine.move_to(get_now() + FIRST_RETRY_DELAY)

    assert len(list_emails()) == 1
