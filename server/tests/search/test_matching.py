import pytest

from tests.support.search import build_product
from tuppence.search.matching import ProductText
from tuppence.search.terms import TermRole, build_term


def build_text(title, product_type="", **fields):
    return ProductText(build_product(title, product_type, fields=fields))


@pytest.mark.parametrize(
    ("head", "title", "expected"),
    [
        ("lamps", "Oak table lamp", True),
        ("table", "Oak table lamp", False),
        ("kettle", "Jug kettle 1.7L black", True),
        ("bedding", "Pine bed", False),
        ("mattress", "Pine bed with mattress", False),
        ("nightstand", "Pine bedside table", True),
        ("french press", "Glass cafetière", True),
    ],
)
def test_head_must_name_the_product(head, title, expected):
    assert build_text(title).is_named_by(build_term(head, TermRole.HEAD)) is expected


@pytest.mark.parametrize(
    ("exclusion", "title", "description", "expected"),
    [
        ("leather", "Canvas bag", "Finished with suede handles.", True),
        ("leather", "Vegan leather bag", "", False),
        ("green", "Sage mug", "", True),
        ("white", "Brass lamp", "Gives a warm white light.", False),
        ("fragrance", "Face serum", "Fragrance-free.", False),
        ("shiny", "Desk lamp", "In polished steel.", True),
        ("mugs", "Side table", "Room for a mug.", False),
    ],
)
def test_exclusion_is_judged_by_meaning(exclusion, title, description, expected):
    text = build_text(title, description=description)

    assert text.violates_exclusion(build_term(exclusion, TermRole.EXCLUSION)) is expected


@pytest.mark.parametrize(("value", "expected"), [("Yes", True), ("No", False)])
def test_yes_or_no_attribute_decides_a_requirement(value, expected):
    text = build_text("Desk lamp", attributes={"Dimmable": value})

    assert text.satisfies_term(build_term("dimmable", TermRole.REQUIREMENT)) is expected


def test_color_in_a_brand_name_does_not_satisfy_a_requirement():
    text = build_text("Gold watch", brand="Aldous & Grey")

    assert not text.satisfies_term(build_term("grey", TermRole.REQUIREMENT))
