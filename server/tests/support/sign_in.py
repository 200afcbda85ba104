import re

from tests.support.jobs import run_due_jobs


def read_last_message(runtime):
    run_due_jobs(runtime)
    return runtime.adapters.mailer.messages[-1].get_body(["plain"]).get_content()


def read_link_token(runtime):
    return re.search(r"token=(\S+)", read_last_message(runtime))[1]


def request_link_token(client, runtime, email="sam@example.com"):
    client.post("/auth/email", json={"email": email})
    return read_link_token(runtime)


def request_code(client, runtime, phone):
    client.post("/auth/phone", json={"phone": phone})
    return re.search(r"\d{6}", read_last_message(runtime))[0]


def sign_in_by_email(client, runtime, email):
    token = request_link_token(client, runtime, email)
    return client.post("/auth/verify", json={"token": token}).json()


def sign_in_by_phone(client, runtime, phone):
    code = request_code(client, runtime, phone)
    return client.post("/auth/verify", json={"phone": phone, "code": code}).json()
