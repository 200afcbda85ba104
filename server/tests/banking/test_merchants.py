import pytest

from tuppence.banking.merchants import format_merchant_name, normalize_merchant


@pytest.mark.parametrize(
    "description",
    [
        "Crumb  &  Kiln",
        "THE CRUMB AND KILN LTD",
        "CRUMB AND KILN 2291",
        "CRUMB AND KILN #12",
        "CRUMB AND KILN*T9T3K6C3",
        "CRUMB AND KILN*KXWTR",
        "CRUMB AND KILN V2YJ8JA",
        "CRUMB AND KILN OCT26",
        "CRUMB AND KILN NOVEMBER",
        "CRUMB AND KILN INV 20441",
        "CRUMB AND KILN INSTALMENT 3 OF 12",
        "CRUMB AND KILN USD 9.99 VRATE 1.27",
        "CRUMB AND KILN OTLEY GB",
        "CRUMB AND KILN MILTON KEYNES",
        "CRUMB AND KILN         MARKET RASEN  GBR",
        "CRUMB AND KILN    ON 01 SEP          BCC",
        "CRUMBANDKILN40071182",
        "WWW.CRUMBANDKILN.CO.UK",
        "SQ *CRUMB AND KILN",
        "SumUp  *Crumb and Kiln",
        "ZETTLE_*CRUMB AND KILN",
        "PAYPAL *CRUMBANDKILN 35314369001",
        "CRV*PAYPAL *CRUMB AND KILN",
        "417 14NOV26 C CRUMB AND KILN",
        "042 CRUMB AND KILN",
        "12.09 CRUMB AND KILN",
        "2026-09-12 CRUMB AND KILN",
        "12 SEP CRUMB AND KILN",
        "SEP 12 CRUMB AND KILN",
        "4417 14NOV26 C , CRUMB AND KILN , LONDON GB",
        "CARD PAYMENT TO CRUMB AND KILN,4.20 GBP, RATE 1.00/GBP ON 22-11-2026",
        "DIRECT DEBIT PAYMENT TO CRUMB AND KILN REF AB, MANDATE NO 0007",
        "CRÜMB AND KILN DD",
        "CRU\u0308MB AND KILN",
    ],
)
def test_one_merchant_has_one_key(description):
    assert normalize_merchant(description) == normalize_merchant("CRUMB AND KILN")


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("PAYPAL *WOOLSHED", "PAYPAL *DICEBOX"),
        ("NEWPAY *WOOLSHED", "NEWPAY *DICEBOX"),
        ("PADDLE.NET* NOTEAPP", "PADDLE.NET* MAPAPP"),
        ("PP*4021 WOOLSHED", "PP*4021 DICEBOX"),
        ("ASHBY TILES GB", "ASHBY TOYS GB"),
        ("MILL LANE DENTAL GB", "MILL LANE GARAGE GB"),
        ("365 GAMES", "247 GAMES"),
        ("CARD PAYMENT TO 365 GAMES", "GAMES"),
        ("STUDIO 54", "STUDIO 21"),
        ("J P SMITH.COM", "J P JONES.COM"),
        ("DD SO ENERGY", "DD ENERGY"),
        ("GOV.UK/DART-CHARGE", "GOV.UK/VEHICLE-TAX"),
        ("012345 12345678", "012345 09876543"),
    ],
)
def test_different_merchants_have_different_keys(first, second):
    assert normalize_merchant(first) != normalize_merchant(second)


@pytest.mark.parametrize("description", ["", "**********", "PAYMENT TO *******", "CARD PAYMENT"])
def test_line_without_a_name_has_no_key(description):
    assert normalize_merchant(description) == ""


@pytest.mark.parametrize(
    ("description", "expected_name"),
    [
        ("DD WENDLE WATER LTD 0042", "Wendle Water"),
        ("4417 14NOV26 C VISTA TV LONDON GB", "Vista TV"),
        ("TRANSPORT FOR LONDON", "Transport for London"),
        ("SAINSBURY'S 0611", "Sainsbury's"),
        ("CARD FACTORY 112", "Card Factory"),
        ("DD O2 0712345", "O2"),
        ("4417 14NOV26 C 365 GAMES", "365 Games"),
        ("B&Q 1047", "B&Q"),
    ],
)
def test_format_merchant_name(description, expected_name):
    assert format_merchant_name(description) == expected_name
