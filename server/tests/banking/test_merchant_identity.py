import pytest

from tuppence.banking.merchant_identity import identify_merchants

FULL_NAME = "HARROWBY HOME INSURANCE SERVICES"


def count_merchants(*descriptions):
    return len(set(identify_merchants(descriptions).values()))


@pytest.mark.parametrize(
    ("truncated", "full"),
    [
        ("HARROWBY HOME INSU", FULL_NAME),
        ("DD HARROWBY HOME INSURA 4410", f"{FULL_NAME} LTD"),
        ("KINGSMERE BUILDING", "KINGSMERE BUILDING SUPPLIES"),
        ("KINGSMERE TOWN CO", "KINGSMERE TOWN COUNCIL"),
        ("PAYPAL *WAVELENGTHMUSI", "PAYPAL *WAVELENGTHMUSIC"),
        ("CRUMB AND KILN LON", "CRUMB AND KILN LONDON GB"),
        ("WWW.CRUMBANDKILN.C", "WWW.CRUMBANDKILN.CO.UK"),
        ("CRUMB AND KILN LIMITE", "CRUMB AND KILN LIMITED"),
    ],
)
def test_truncated_name_is_the_same_merchant(truncated, full):
    assert count_merchants(truncated, full) == 1


def test_names_truncated_at_several_lengths_are_one_merchant():
    assert count_merchants(FULL_NAME[:18], FULL_NAME[:22], FULL_NAME[:25], FULL_NAME) == 1


@pytest.mark.parametrize(
    ("short", "long"),
    [
        ("BAZAAR", "BAZAAR PRIME"),
        ("ASHBY PARK", "ASHBY PARKING"),
        ("KINGSMERE DENTAL", "KINGSMERE DENTAL LAB"),
        ("OLD MILL LANE BAR", "OLD MILL LANE BARBERS"),
        ("RIVERSIDE UNIT 5", "RIVERSIDE UNIT 54"),
    ],
)
def test_complete_name_is_not_a_truncation(short, long):
    assert count_merchants(short, long) == 2


def test_name_with_two_completions_joins_neither():
    assert count_merchants("HARROWBY HOME INS", FULL_NAME, "HARROWBY HOME INSULATION") == 3


def test_merchant_keeps_its_full_name_and_every_key():
    [merchant] = set(identify_merchants(["HARROWBY HOME INSURANCE", FULL_NAME[:18]]).values())

    assert merchant.description == "HARROWBY HOME INSURANCE"
    assert merchant.keys == {"harrowbyhomeinsurance", "harrowbyhomeinsu"}
