import pytest

from tests.support.search import stock_products
from tuppence.search.spelling import find_corrections


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("lmap", {"lmap": "lamp"}),
        ("hedphnes", {"hedphnes": "headphones"}),
        ("yelow lamp", {"yelow": "yellow"}),
        ("tea pot", {"tea pot": "teapot"}),
        ("desklamp", {"desklamp": "desk lamp"}),
        ("boots", {}),
        ("lamps", {}),
        ("sult", {}),
        ("zebra", {}),
    ],
)
def test_only_unknown_words_near_a_known_one_are_corrected(session, phrase, expected):
    stock_products(
        session, ("Desk lamp",), ("Headphones",), ("Teapot",), ("Books",), ("Salt mill",)
    )

    assert find_corrections(session, [phrase]) == expected
