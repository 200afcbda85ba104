from tests.support.jobs import run_due_jobs
from tests.support.sign_in import read_last_message, read_link_token
from tests.support.tasks import create_operator


def request_console_link(client, email):
    return client.post("/auth/console-email", json={"email": email})


def test_console_link_has_its_token_in_the_fragment(anonymous_client, runtime, session):
    request_console_link(anonymous_client, create_operator(session).email)

    assert "https://console.tuppence.example/sign-in#token=" in read_last_message(runtime)


def test_console_link_signs_the_operator_in(anonymous_client, runtime, session):
    operator = create_operator(session)
    request_console_link(anonymous_client, operator.email.upper())

    response = anonymous_client.post("/auth/verify", json={"token": read_link_token(runtime)})

    assert response.json()["userId"] == str(operator.id)


def test_other_addresses_get_the_same_answer_and_no_link(anonymous_client, runtime, user):
    for email in (user.email, "unknown@example.com"):
        assert request_console_link(anonymous_client, email).status_code == 202
    run_due_jobs(runtime)

    assert runtime.adapters.mailer.messages == []


def test_console_link_returns_503_without_a_console_url(anonymous_client, runtime):
    runtime.settings = runtime.settings.model_copy(update={"console_url": None})

    assert request_console_link(anonymous_client, "olivia@example.com").status_code == 503
