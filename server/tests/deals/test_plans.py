import pytest

from tuppence.deals.plans import UNLIMITED_DATA_GB, parse_data_gb, parse_speed_mbps


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Superfast 67Mbps", 67),
        ("Full Fibre 500", 500),
        ("M250 Fibre Broadband", 250),
        ("Fibre 1.6 Gbps", 1600),
        ("Fibre 10 Gbps", 10_000),
        ("Hyperfast 1,000 Mbps", 1000),
        ("Fibre 2", None),
        ("Fibre 24 months", None),
        ("Fibre 29.99", None),
    ],
)
def test_parse_speed_mbps_reads_only_a_speed(text, expected):
    assert parse_speed_mbps(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("5G SIM 20GB, unlimited minutes", 20),
        ("Unlimited Max", UNLIMITED_DATA_GB),
        ("Unlimited data, 25GB roaming", UNLIMITED_DATA_GB),
        ("Unlimited minutes and texts", None),
    ],
)
def test_parse_data_gb_reads_only_a_data_allowance(text, expected):
    assert parse_data_gb(text) == expected
