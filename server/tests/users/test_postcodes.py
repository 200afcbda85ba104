import pytest

from tuppence.users.postcodes import is_uk_postcode, normalize_postcode


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("bs14dj", "BS1 4DJ"),
        (" SW1A  1AA ", "SW1A 1AA"),
        ("m1\u00a01ae", "M1 1AE"),
        ("DN55 1PT", "DN55 1PT"),
        ("gir 0aa", "GIR 0AA"),
    ],
)
def test_normalize_postcode_fixes_case_and_spacing(text, expected):
    assert normalize_postcode(text) == expected


@pytest.mark.parametrize("text", ["", "BS1", "90210", "K1A 0B1", "BS1 ODJ", "BS1 4CI", "D02 X285"])
def test_normalize_postcode_refuses_other_formats(text):
    assert normalize_postcode(text) is None


@pytest.mark.parametrize("text", ["BS1 4DJ", "BT1 5GS", "G1 1XQ", "CF10 1EP"])
def test_is_uk_postcode_accepts_the_four_nations(text):
    assert is_uk_postcode(text)


@pytest.mark.parametrize("text", ["GY1 2AB", "je2 3ab", "IM1 2AB", "GX11 1AA"])
def test_is_uk_postcode_refuses_crown_dependencies_and_gibraltar(text):
    assert not is_uk_postcode(text)
