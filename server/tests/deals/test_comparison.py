from datetime import date, timedelta

import pytest

from dev.seed.deals import seed_deals
from tests.support.providers import create_deal
from tests.support.records import record_queries
from tuppence.core.clock import get_today
from tuppence.deals.plans import UNLIMITED_DATA_GB, parse_data_gb, parse_speed_mbps
from tuppence.deals.pricing import (
    PriceTerms,
    calculate_average_monthly_pence,
    calculate_total_pence,
)
from tuppence.providers.models import Sector


def compare_deals(client, **params):
    defaults = {"sector": "broadband", "monthlyCostPence": 4200, "planName": "Fibre 150"}
    return client.get("/deals", params=defaults | params).json()


def list_plan_names(client, **params):
    return [result["deal"]["planName"] for result in compare_deals(client, **params)["results"]]


@pytest.mark.parametrize(
    ("start_date", "expected_pence"),
    [
        (date(2027, 1, 10), 3000 + 3 * 2500 + 12 * 2900 + 9 * 3300),
        (date(2027, 3, 31), 3000 + 1 * 2500 + 12 * 2900 + 11 * 3300),
        (date(2027, 4, 1), 3000 + 12 * 2500 + 12 * 2900),
    ],
)
def test_total_includes_setup_and_each_april_rise(start_date, expected_pence):
    terms = PriceTerms(2500, term_months=24, setup_pence=3000, annual_rise_pence=400)

    assert calculate_total_pence(terms, start_date) == expected_pence


def test_average_rounds_half_up():
    terms = PriceTerms(1000, term_months=12, setup_pence=6)

    assert calculate_average_monthly_pence(terms, date(2027, 1, 1)) == 1001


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


def test_compare_ranks_by_average_cost_and_not_by_headline_price(client, session):
    create_deal(session, plan_name="Low headline", monthly_pence=2400, setup_pence=9000)
    create_deal(session, plan_name="Flat", monthly_pence=2700)

    assert list_plan_names(client) == ["Flat", "Low headline"]


def test_compare_omits_slower_expired_and_other_sector_deals(client, session):
    create_deal(session, plan_name="Last day", expiry_date=get_today())
    create_deal(session, expiry_date=get_today() - timedelta(days=1))
    create_deal(session, speed_mbps=149)
    create_deal(session, sector=Sector.TV, speed_mbps=None)

    assert list_plan_names(client) == ["Last day"]


def test_compare_matches_unlimited_data_only_with_unlimited(client, session):
    for name, data_gb in [("Metered", 500), ("Unlimited", UNLIMITED_DATA_GB)]:
        create_deal(session, plan_name=name, sector=Sector.MOBILE, speed_mbps=None, data_gb=data_gb)

    assert list_plan_names(client, sector="mobile", dataGb=UNLIMITED_DATA_GB) == ["Unlimited"]


@pytest.mark.parametrize(
    ("params", "expected_status"),
    [
        ({"monthlyCostPence": 2800}, "no_better_deal"),
        ({"speedMbps": 500}, "no_better_deal"),
        ({"planName": "Home"}, "needs_details"),
        ({"sector": "water"}, "not_comparable"),
    ],
)
def test_compare_says_why_it_has_no_result(client, session, params, expected_status):
    create_deal(session, monthly_pence=2700, term_months=18, setup_pence=1800)

    comparison = compare_deals(client, **params)

    assert (comparison["status"], comparison["results"]) == (expected_status, [])


def test_compare_prices_the_demo_deals_in_two_queries(client, session, runtime):
    seed_deals(session)
    session.commit()

    with record_queries(runtime) as statements:
        best = compare_deals(client)["results"][0]

    assert (best["deal"]["averageMonthlyPence"], best["yearlySavingPence"]) == (2700, 18000)
    assert len(statements) == 2
