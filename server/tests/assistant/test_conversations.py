from uuid import uuid4

import pytest
from sqlalchemy import text

from tests.support.adapters import replace_adapters
from tests.support.concurrency import run_concurrently
from tests.support.records import list_records, record_queries
from tuppence.assistant.catalog_engine import CatalogAssistantEngine
from tuppence.assistant.models import Message

pytestmark = pytest.mark.usefixtures("catalog")


def build_message(message_text="mug", **fields):
    return {"id": str(uuid4()), "text": message_text} | fields


def send_while_search_is_blocked(chat, runtime, session, message):
    replace_adapters(runtime, assistant_engine=CatalogAssistantEngine(statement_timeout_ms=200))
    session.execute(text("LOCK TABLE lexeme_frequencies"))
    response = chat.client.post(chat.path, json=message)
    session.rollback()
    replace_adapters(runtime, assistant_engine=CatalogAssistantEngine())
    return response


def test_history_lists_messages_newest_first(chat, client):
    chat.send_message("mug")
    chat.send_message("kettle")

    items = client.get(chat.path).json()["items"]

    assert [item["role"] for item in items] == ["assistant", "user", "assistant", "user"]
    assert items[0]["reply"]["recommendations"][0]["product"]["title"] == "Steel kettle"


def test_conversation_is_titled_by_its_first_message(chat, client):
    chat.send_message("a mug\nunder £20")
    chat.send_message("cheaper")

    [conversation] = client.get("/conversations").json()["items"]

    assert conversation["title"] == "A mug under £20"


def test_message_sent_twice_at_once_is_answered_once(chat, client, session):
    message = build_message()

    first, second = run_concurrently([lambda: client.post(chat.path, json=message)] * 2)

    assert first.json() == second.json()
    assert len(list_records(session, Message)) == 2


def test_engine_timeout_stores_a_failed_message(chat, runtime, session):
    response = send_while_search_is_blocked(chat, runtime, session, build_message())

    assert [(item["role"], item["state"]) for item in response.json()] == [("user", "failed")]
    assert len(list_records(session, Message)) == 1


def test_retry_answers_a_failed_message_with_its_original_budget(chat, runtime, session):
    message = build_message(budgetMaxPence=1500)
    send_while_search_is_blocked(chat, runtime, session, message)

    reply = chat.send_message("mug", id=message["id"])

    assert reply["titles"] == ["Navy enamel mug"]
    assert [row.state for row in list_records(session, Message)] == ["sent", "sent"]


def test_conversation_of_another_user_is_not_found(chat, other_client):
    chat.send_message("mug")

    responses = [
        other_client.get(chat.path),
        other_client.post(chat.path, json=build_message()),
        other_client.delete(chat.path.removesuffix("/messages")),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]


def test_message_id_from_another_conversation_is_not_found(chat, client, other_client):
    message = build_message()
    client.post(chat.path, json=message)

    response = other_client.post(f"/conversations/{uuid4()}/messages", json=message)

    assert response.status_code == 404


def test_deleting_a_conversation_removes_its_messages(chat, client, session):
    chat.send_message("mug")

    client.delete(chat.path.removesuffix("/messages"))

    assert list_records(session, Message) == []


@pytest.mark.parametrize("message_text", ["  ", "a" * 2001])
def test_blank_or_overlong_message_is_refused(chat, client, message_text):
    assert client.post(chat.path, json=build_message(message_text)).status_code == 422


def test_reply_runs_a_fixed_number_of_queries(chat, runtime):
    with record_queries(runtime) as statements:
        chat.send_message("mug")

    assert len(statements) == 20


def test_lists_run_a_fixed_number_of_queries(chat, client, runtime):
    for message_text in ("mug", "kettle", "lamp"):
        chat.send_message(message_text)

    with record_queries(runtime) as message_statements:
        client.get(chat.path)
    with record_queries(runtime) as conversation_statements:
        client.get("/conversations")

    assert (len(message_statements), len(conversation_statements)) == (4, 2)
