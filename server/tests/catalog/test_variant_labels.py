import pytest

from tuppence.catalog.variant_labels import build_variant_labels


@pytest.mark.parametrize(
    ("sizes", "colors", "expected"),
    [
        (["S", "M"], ["Red", "Red"], ["S", "M"]),
        (["S", "S", "M"], ["Red", "Blue", "Red"], ["S, Red", "S, Blue", "M, Red"]),
        (["S", "M"], ["Red", "Blue"], ["S, Red", "M, Blue"]),
        (["S - Red", "S - Blue"], ["Red", "Blue"], ["S - Red", "S - Blue"]),
        (["S", "S", "M"], ["", "", ""], ["S", "S (option 2)", "M"]),
    ],
)
def test_labels_name_the_attributes_that_vary(sizes, colors, expected):
    attributes = [
        {"Size": size, "Colour": color} for size, color in zip(sizes, colors, strict=True)
    ]

    assert build_variant_labels(["Shirt"] * len(sizes), attributes) == expected


@pytest.mark.parametrize(
    ("titles", "expected"),
    [
        (["Ada 2 Seater Sofa", "Ada 3 Seater Sofa"], ["2 Seater", "3 Seater"]),
        (["Lamp - Oak", "Lamp - Dark walnut"], ["Oak", "Dark walnut"]),
        (["Lamp", "Lamp (Tall)"], ["Standard", "Tall"]),
    ],
)
def test_labels_without_attributes_come_from_titles(titles, expected):
    assert build_variant_labels(titles, [{}] * len(titles)) == expected
