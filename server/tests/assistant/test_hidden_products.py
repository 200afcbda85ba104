import pytest

pytestmark = pytest.mark.usefixtures("catalog")


def dislike_first_card(client, reply):
    product_id = reply["recommendations"][0]["product"]["id"]
    client.put(f"/products/{product_id}/dislike", json={"reason": None})


def list_hidden_flags(chat):
    reply = chat.client.get(chat.path).json()["items"][0]["reply"]
    return [item["isHidden"] for item in reply["recommendations"]]


def test_disliked_product_is_hidden_in_an_earlier_reply(chat, client):
    dislike_first_card(client, chat.send_message("mug"))

    assert list_hidden_flags(chat) == [True, False, False]


def test_dislike_of_another_user_hides_nothing(chat, other_client):
    dislike_first_card(other_client, chat.send_message("kettle"))

    assert list_hidden_flags(chat) == [False]


def test_disliked_product_is_shown_on_request(chat, client):
    dislike_first_card(client, chat.send_message("kettle"))
    [offer] = chat.send_message("kettle")["answers"]

    chat.send_message(**offer)

    assert list_hidden_flags(chat) == [False]


def test_disliked_product_is_not_suggested_as_a_gift(chat, client):
    reply = chat.send_message("a mug for my sister")
    dislike_first_card(client, reply)

    assert chat.send_message("a mug for my sister")["titles"] == reply["titles"][1:]
