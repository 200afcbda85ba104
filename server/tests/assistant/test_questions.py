import pytest

from tests.support.records import list_records
from tests.support.reviews import create_review
from tests.support.search import stock_products
from tuppence.catalog.models import Product


@pytest.mark.usefixtures("catalog")
@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("why did you pick that?", "I weigh"),
        ("is it in stock?", "in stock"),
        ("which shops do you use?", "our shops sell it"),
        ("I need it by tomorrow", "usually arrives"),
        ("go back", "still above"),
    ],
)
def test_general_question_is_answered_and_keeps_the_request(chat, text, expected):
    chat.send_message("mug")

    assert expected in chat.send_message(text)["text"]
    assert chat.send_message("in pink")["titles"] == ["Pink china mug"]


@pytest.mark.parametrize(
    "text",
    ["what do the reviews say?", "what do owners think of the first one?", "is it any good?"],
)
def test_review_question_quotes_the_reviews(chat, session, text):
    stock_products(
        session, ("Steel kettle", "Kettles", 4500, {"review_score": 5, "review_count": 5})
    )
    [product] = list_records(session, Product)
    for _ in range(5):
        create_review(session, product, content="It is very quiet.")
    chat.send_message("kettle")

    reply = chat.send_message(text)

    assert reply["text"] == "It’s rated 5.0 from 5 reviews. Most praised: “It is very quiet.”"


def test_well_rated_card_gives_its_praised_aspect_as_reason(chat, session):
    fields = {
        "review_score": 4.7,
        "review_count": 90,
        "praised_aspect": "Noise",
        "praise_count": 63,
    }
    stock_products(session, ("Steel kettle", "Kettles", 4500, fields))

    [card] = chat.send_message("kettle")["recommendations"]

    assert card["reason"] == "Quiet, say 63 reviews"
