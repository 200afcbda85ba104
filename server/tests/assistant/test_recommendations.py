from uuid import uuid4

import pytest

from tests.support.search import stock_products


def test_reply_has_at_most_six_cards_all_within_budget(chat, session):
    stock_products(session, *((f"Sofa {n}", "Sofas", 43_000 + n * 1000) for n in range(12)))

    cards = chat.send_message("sofa under £500")["recommendations"]

    assert len(cards) == 6
    assert all(card["product"]["totalPence"] <= 50_000 for card in cards)


def test_variants_share_one_card_which_shows_the_matching_variant(chat, session):
    fields = {"variant_group_id": uuid4(), "description": "As a 2 seater or a 3 seater."}
    stock_products(
        session,
        ("Romeo sofa, 2 seater", "Sofas", 40_000, fields | {"variant_label": "2 seater"}),
        ("Romeo sofa, 3 seater", "Sofas", 50_000, fields | {"variant_label": "3 seater"}),
    )

    assert chat.send_message("three seater settee")["titles"] == ["Romeo sofa, 3 seater"]


def test_many_good_reviews_outrank_a_few_perfect_ones(chat, session):
    stock_products(
        session,
        ("Alpha vase", "Vases", 3000, {"review_score": 5.0, "review_count": 2}),
        ("Beta vase", "Vases", 3500, {"review_score": 4.7, "review_count": 400}),
    )

    reply = chat.send_message("vase")

    assert reply["titles"] == ["Beta vase", "Alpha vase"]
    assert [card["reason"] for card in reply["recommendations"]] == [
        "Top rated here, 400 reviews",
        "Lowest price here",
    ]


def test_size_limit_is_checked_against_attributes(chat, session):
    stock_products(
        session,
        ("Narrow bookcase", "Bookcases", 9000, {"attributes": {"Width": "600 mm"}}),
        ("Low bookcase", "Bookcases", 9000, {"attributes": {"Width": "1 m", "Height": "70 cm"}}),
    )

    assert chat.send_message("bookcase under 80cm wide")["titles"] == ["Narrow bookcase"]


@pytest.mark.usefixtures("catalog")
class TestWithCatalog:
    def test_liked_product_comes_first_with_that_reason(self, chat):
        chat.send_message("I love china")

        card = chat.send_message("mug")["recommendations"][0]

        assert card["product"]["title"] == "Pink china mug"
        assert card["reason"] == "Because you like china"

    def test_lower_of_the_budget_field_and_the_text_applies(self, chat):
        reply = chat.send_message("mug under £30", budgetMaxPence=1500)

        assert reply["titles"] == ["Navy enamel mug"]

    def test_typo_is_corrected_and_reported(self, chat):
        reply = chat.send_message("kettel")

        assert reply["titles"] == ["Steel kettle"]
        assert "“kettel” to mean “kettle”" in reply["text"]

    def test_negated_feature_does_not_satisfy_a_requirement(self, chat):
        assert chat.send_message("dishwasher safe mugs")["titles"] == ["Sage stoneware mug"]

    def test_unconfirmed_feature_is_named(self, chat):
        reply = chat.send_message("quiet kettle")

        assert reply["titles"] == ["Steel kettle"]
        assert "“quiet”" in reply["text"]

    def test_either_of_two_products_is_found(self, chat):
        titles = chat.send_message("a kettle or a lamp")["titles"]

        assert set(titles) == {"Steel kettle", "Oak table lamp"}

    @pytest.mark.parametrize("text", ["laptop", "rug", "table", "bath mat", "kettle descaler"])
    def test_product_that_is_not_stocked_gets_no_cards(self, chat, text):
        reply = chat.send_message(text)

        assert reply["titles"] == []
        assert f"couldn’t find anything for “{text}”" in reply["text"]

    def test_blocking_budget_is_named_with_an_offer_to_raise_it(self, chat):
        reply = chat.send_message("kettle under £20")

        assert reply["titles"] == []
        assert "The cheapest match is £45.00" in reply["text"]
        assert chat.send_message(**reply["answers"][0])["titles"] == ["Steel kettle"]

    def test_blocking_exclusion_is_named_with_an_offer_to_drop_it(self, chat):
        reply = chat.send_message("kettle, nothing metal")

        assert reply["titles"] == []
        assert "“Not metal”" in reply["text"]
        assert chat.send_message("yes please")["titles"] == ["Steel kettle"]

    def test_blocking_dislike_is_named_with_an_offer_to_ignore_it(self, chat):
        chat.send_message("I hate steel")

        reply = chat.send_message("kettle")

        assert reply["titles"] == []
        assert chat.send_message(**reply["answers"][0])["titles"] == ["Steel kettle"]

    def test_inspiration_varies_the_product_type(self, chat):
        titles = chat.send_message("Inspire me")["titles"]

        assert sum("mug" in title for title in titles[:5]) == 1

    def test_gift_follows_the_recipient_notes(self, chat):
        reply = chat.send_message("Any ideas?", isGift=True, recipientNotes="Mum, loves gardening")

        assert reply["titles"] == ["Zinc watering can"]
        assert reply["gift"] == {"label": "Gift for Mum", "recipientNotes": "Mum, loves gardening"}

    def test_gift_uses_the_dislikes_of_the_recipient_and_not_of_the_shopper(self, chat):
        chat.send_message("I hate pink")

        reply = chat.send_message("mug", isGift=True, recipientNotes="She hates blue")

        assert set(reply["titles"]) == {"Pink china mug", "Sage stoneware mug"}
