import pytest

from tests.support.taste import build_product
from tuppence.taste.preferences import Preferences
from tuppence.taste.scoring import TasteScore, score_product


def test_unknown_taste_is_neutral():
    assert score_product(Preferences(), build_product()) == TasteScore(0, None, is_excluded=False)


def test_reason_names_only_the_likes_that_match():
    preferences = Preferences(likes=["sage", "linen", "oak"])
    product = build_product(colors=["sage", "green"], materials=["oak", "wood"])

    assert score_product(preferences, product).reason == "Because you like sage and oak"


def test_reason_names_the_style_when_no_like_matches():
    score = score_product(Preferences(styles=["scandi"]), build_product(styles=["scandi"]))

    assert score.reason == "Suits your Scandi style"


def test_first_style_outranks_second_style_and_others():
    preferences = Preferences(styles=["scandi", "rustic"])

    first, second, other = (
        score_product(preferences, build_product(styles=[style])).value
        for style in ("scandi", "rustic", "classic")
    )

    assert first > second > other


def test_price_above_the_budget_lowers_the_score():
    score = score_product(Preferences(budget_max_pence=3999), build_product(best_total_pence=4000))

    assert score.value < 0


@pytest.mark.parametrize(
    ("dislike", "fields", "expected"),
    [
        ("green", {"colors": ["sage", "green"]}, True),
        ("sage", {"colors": ["olive", "green"]}, False),
        ("anything wooden", {"materials": ["oak", "wood"]}, True),
        ("candles", {"title": "Scented candle"}, True),
        ("stripes", {"title": "Striped mug"}, True),
        ("black & stone", {"brand": "Black and Stone"}, True),
        ("black", {"brand": "Black & Stone", "title": "Black & Stone lamp"}, False),
        ("leather", {"title": "Faux leather bag", "materials": ["faux leather"]}, False),
        ("pink leather", {"colors": ["pink"]}, False),
        ("tan", {"title": "Rattan stand"}, False),
        ("!!!", {}, False),
    ],
)
def test_dislike_excludes_matching_products(dislike, fields, expected):
    score = score_product(Preferences(dislikes=[dislike]), build_product(**fields))

    assert score.is_excluded is expected
