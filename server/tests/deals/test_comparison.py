from datetime import timedelta

import pytest

from dev.seed.deals import seed_deals
from tests.support.providers import create_deal
from tests.support.records import record_queries
from tuppence.core.clock import get_today
from tuppence.deals.plans import UNLIMITED_DATA_GB
from tuppence.providers.models import Sector


def compare_deals(client, **params):
    defaults = {"sector": "broadband", "monthlyCostPence": 4200, "planName": "Fibre 150"}
    return client.get("/deals", params=defaults | params).json()


def list_plan_names(client, **params):
    return [result["deal"]["planName"] for result in compare_deals(client, **params)["results"]]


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
