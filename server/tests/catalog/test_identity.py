import pytest

from tuppence.catalog.identity import find_pack_count, find_size_terms, normalize_gtin


@pytest.mark.parametrize(
    "text", ["036000291452", "36000291452.0", "0 36000-29145 2", "36,000,291,452"]
)
def test_gtin_spellings_are_padded_to_14_digits(text):
    assert normalize_gtin(text) == "00036000291452"


@pytest.mark.parametrize("text", ["", "N/A", "036000291453", "0000000000000", "5.01235E+12", "17"])
def test_invalid_gtin_is_ignored(text):
    assert normalize_gtin(text) is None


@pytest.mark.parametrize(
    ("multipack", "title", "expected"),
    [
        ("6.0", "Mug", 6),
        ("no", "Mug", 1),
        ("1", "Mugs, Pack of 4", 4),
        ("", "Socks 3pk", 3),
        ("", "Tonic 8 x 150ml", 8),
        ("", "2 x Dining chairs", 2),
        ("", "Dining chairs x2", 2),
        ("", "Pillows twin pack", 2),
        ("", "Rug 120 x 170", 1),
        ("", "120 x 170 cm rug", 1),
    ],
)
def test_pack_count_comes_from_multipack_or_the_title(multipack, title, expected):
    assert find_pack_count(multipack, title) == expected


@pytest.mark.parametrize(
    ("size", "title", "expected"),
    [
        ("One Size", "Model 200 lamp", []),
        ("UK 8.5", "Trainers", ["8.5"]),
        ("X-Large", "Shirt - XL", ["xl"]),
        ("", "Shirt - M", ["m"]),
        ("", "Phone 1TB", ["1000gb"]),
        ("", "Tonic 8 x 150ml", ["150ml"]),
        ("", "Cushion 18x18", ["18x18"]),
        ("3+2 Seater", "Sofa", ["3x2seater"]),
    ],
)
def test_size_terms_are_normalized(size, title, expected):
    assert find_size_terms(size, title) == expected
