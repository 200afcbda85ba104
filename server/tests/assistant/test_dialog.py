import pytest

from tests.support.search import stock_products

pytestmark = pytest.mark.usefixtures("catalog")


def stock_vases(session):
    """The dearer a vase, the better its reviews, so the two cheapest come last."""
    rows = [
        (f"Vase {n}", "Vases", 2000 + n * 100, {"review_score": 4 + n / 10, "review_count": 500})
        for n in range(8)
    ]
    stock_products(session, *rows)


def test_color_refines_the_last_request(chat):
    chat.send_message("mug under £20")

    reply = chat.send_message("in green")

    assert reply["titles"] == ["Sage stoneware mug"]
    assert reply["chips"] == ["Mug", "Under £20", "Green"]


def test_new_color_replaces_the_previous_one(chat):
    chat.send_message("green mug")

    assert chat.send_message("actually, blue")["titles"] == ["Navy enamel mug"]


def test_brand_name_refines_the_last_request(chat):
    chat.send_message("mug")

    assert chat.send_message("Fjord")["chips"] == ["Mug", "Fjord"]


def test_new_subject_starts_afresh(chat):
    chat.send_message("green mug under £20 for my sister")

    assert chat.send_message("a kettle")["chips"] == ["Kettle"]


def test_budget_field_and_gift_toggle_outlast_a_change_of_subject(chat):
    chat.send_message("green mug", budgetMaxPence=5000, isGift=True, recipientNotes="Hates pink")

    assert chat.send_message("a kettle")["chips"] == ["Kettle", "Under £50", "Not pink", "Gift"]


def test_turning_the_gift_toggle_off_forgets_the_recipient_notes(chat):
    chat.send_message("mug", isGift=True, recipientNotes="Loves tea, hates pink")

    assert chat.send_message("It’s not a gift", isGift=False)["chips"] == ["Mug"]


def test_proposed_alternative_keeps_the_gift_and_budget(chat):
    chat.send_message("green mug under £50 for my sister")

    chips = chat.send_message("what about a kettle")["chips"]

    assert chips == ["Kettle", "Under £50", "Gift for sister"]


def test_removing_a_chip_drops_only_that_constraint(chat):
    chat.send_message("green mug under £20")

    reply = chat.send_message("Drop “Green”", removedConstraint="requirements:green")

    assert reply["chips"] == ["Mug", "Under £20"]


def test_cheaper_shows_products_below_every_card_shown(chat, session):
    stock_vases(session)
    chat.send_message("vase")

    assert set(chat.send_message("cheaper")["titles"]) == {"Vase 0", "Vase 1"}


def test_cheaper_says_so_when_nothing_costs_less(chat):
    chat.send_message("mug")

    reply = chat.send_message("too expensive")

    assert "as low as they go" in reply["text"]
    assert reply["titles"][0] == "Navy enamel mug"


def test_show_me_more_repeats_no_card(chat, session):
    stock_vases(session)
    chat.send_message("vase")

    assert set(chat.send_message("show me more")["titles"]) == {"Vase 0", "Vase 1"}


def test_show_me_more_does_not_give_up_a_requirement(chat):
    chat.send_message("dishwasher safe mug")

    assert chat.send_message("any others?")["titles"] == []


def test_bigger_compares_with_the_first_card(chat, session):
    reviews = {"review_score": 5, "review_count": 90}
    stock_products(
        session,
        ("Ada jug", "Jugs", 2000, {"attributes": {"Capacity": "500 ml"}} | reviews),
        ("Bea jug", "Jugs", 2000, {"attributes": {"Capacity": "1.2 litres"}}),
        ("Cy jug", "Jugs", 2000, {"attributes": {"Capacity": "200 ml"}}),
    )
    chat.send_message("jug")

    assert chat.send_message("bigger")["titles"] == ["Bea jug"]


def test_more_like_a_card_finds_its_traits_and_leaves_it_out(chat, session):
    stock_products(session, ("Sage stoneware beaker", "Mugs", 9000))
    index = chat.send_message("mug")["titles"].index("Sage stoneware mug")

    reply = chat.send_message(f"more like number {index + 1}")

    assert reply["titles"] == ["Sage stoneware beaker"]


def test_reference_to_a_missing_card_asks_which(chat):
    chat.send_message("kettle")

    assert "Which one" in chat.send_message("more like the second")["text"]


def test_not_that_brand_excludes_the_brand_of_the_first_card(chat):
    chat.send_message("green mug")

    assert "Not Fjord" in chat.send_message("not that brand")["chips"]


def test_question_about_a_card_is_answered_from_its_listing(chat):
    chat.send_message("mug")

    reply = chat.send_message("is the pink one dishwasher safe?")

    assert "“It is not dishwasher safe.”" in reply["text"]


@pytest.mark.parametrize(
    "text", ["a kettle, the last one broke", "a kettle, paid £9 for the last one"]
)
def test_earlier_purchase_is_not_taken_for_a_card(chat, text):
    chat.send_message("mug")

    assert chat.send_message(text)["titles"] == ["Steel kettle"]


def test_comparison_gives_the_price_of_both_cards(chat):
    chat.send_message("cheapest mug")

    text = chat.send_message("compare the first and third")["text"]

    assert text == "Navy enamel mug is £12.00. Pink china mug is £24.00."


def test_stated_dislike_updates_the_profile_and_says_so(chat, client):
    chat.send_message("mug")

    reply = chat.send_message("I hate pink")

    assert client.get("/taste-profile").json()["dislikes"] == ["pink"]
    assert "leave out pink" in reply["text"]
    assert set(reply["titles"]) == {"Sage stoneware mug", "Navy enamel mug"}


@pytest.mark.parametrize("text", ["a mug for Mum, she hates pink", "I'd like a mug", "no pink"])
def test_other_wording_leaves_the_profile_alone(chat, client, text):
    chat.send_message(text)

    profile = client.get("/taste-profile").json()
    assert (profile["likes"], profile["dislikes"]) == ([], [])


def test_vague_request_gets_answers_that_keep_its_budget(chat):
    question = chat.send_message("something under £50")

    assert [answer["text"] for answer in question["answers"]] == ["Kitchen", "Inspire me"]
    assert chat.send_message("Kitchen")["chips"] == ["Kitchen", "Under £50"]


def test_vague_request_is_questioned_only_once(chat):
    assert chat.send_message("a present for my dad")["titles"] == []
    assert chat.send_message("I’m not sure")["titles"] != []


@pytest.mark.parametrize(
    ("text", "destination"),
    [
        ("Cancel my gym", "savings"),
        ("my broadband bill has gone up", "savings"),
        ("I was charged twice", "savings"),
        ("where is my parcel?", "orders"),
        ("what’s in my basket?", "basket"),
        ("checkout", "basket"),
        ("what's my style?", "taste"),
        ("change my delivery address", "settings"),
        ("delete my account", "settings"),
        ("can I talk to a human", "orders"),
        ("a laundry basket", None),
        ("a lamp in my style", None),
        ("I want to place an order for a mug", None),
        ("noise cancelling headphones", None),
    ],
)
def test_request_for_another_service_links_to_it(chat, text, destination):
    assert chat.send_message(text)["destination"] == destination


@pytest.mark.parametrize(
    "text",
    [
        "🎉",
        "'); & | ! :* \\",
        "mug " * 500,
        "no a, " * 330,
        "9" * 2000,
        "or or mug or",
        "£0",
        "杯子",
    ],
)
def test_unusual_text_gets_a_reply(chat, text):
    assert chat.send_message(text)["text"]
