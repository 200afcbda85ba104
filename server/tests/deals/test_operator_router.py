from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.providers import create_deal
from tests.support.records import list_records, record_queries
from tests.support.users import create_user, sign_in
from tuppence.deals.models import Deal
from tuppence.users.models import Role

DEAL_INPUT = {
    "providerName": "Pipit Mobile",
    "planName": "SIM only",
    "sector": "mobile",
    "monthlyPence": 1200,
    "termMonths": 12,
    "setupPence": 600,
    "annualRisePence": 0,
    "dataGb": 50,
    "expiryDate": "2020-01-31",
}
CSV_TEXT = (
    "Provider,Plan,Sector,Price,Term,Set-up,Rise,Data,Expires\n"
    "Pipit Mobile,SIM only,mobile,12.00,12,,,50,31/03/2027\n"
    "Pipit Mobile,SIM only,mobile,19.00,rolling,,,Unlimited,31/03/2027\n"
)


@pytest.fixture
def operator_client(app, session):
    return sign_in(app, session, create_user(session, role=Role.OPERATOR))


def import_text(client, text):
    return client.post(
        "/operator/deals/import", files={"file": ("deals.csv", text.encode())}
    ).json()


def get_counts(report):
    return report["createdCount"], report["updatedCount"], report["unchangedCount"]


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", ""), ("POST", ""), ("POST", "/import"), ("PUT", "/{id}"), ("DELETE", "/{id}")],
)
def test_deal_routes_return_403_for_a_customer(client, method, path):
    assert client.request(method, "/operator/deals" + path.format(id=uuid4())).status_code == 403


def test_create_deal_returns_its_average_cost_and_expiry(operator_client):
    deal = operator_client.post("/operator/deals", json=DEAL_INPUT).json()

    assert (deal["averageMonthlyPence"], deal["isExpired"]) == (1250, True)


def test_create_deal_returns_409_for_a_listed_plan(operator_client):
    operator_client.post("/operator/deals", json=DEAL_INPUT)

    response = operator_client.post("/operator/deals", json=DEAL_INPUT | {"planName": "SIM-Only"})

    assert response.json()["code"] == "deal_exists"


@pytest.mark.parametrize(
    "fields",
    [{"dataGb": None}, {"speedMbps": 50}, {"sector": "water", "dataGb": None}, {"url": "tel:1"}],
)
def test_create_deal_returns_422_for_invalid_fields(operator_client, fields):
    assert operator_client.post("/operator/deals", json=DEAL_INPUT | fields).status_code == 422


def test_update_deal_changes_its_price(operator_client, session):
    deal = operator_client.post("/operator/deals", json=DEAL_INPUT).json()

    operator_client.put(f"/operator/deals/{deal['id']}", json=DEAL_INPUT | {"monthlyPence": 900})

    assert [deal.monthly_pence for deal in list_records(session, Deal)] == [900]


def test_delete_deal_removes_it(operator_client, session):
    operator_client.delete(f"/operator/deals/{create_deal(session).id}")

    assert list_records(session, Deal) == []


def test_list_deals_searches_provider_and_plan_in_two_queries(operator_client, session, runtime):
    for plan_name in ("Full Fibre 150", "Full Fibre 500"):
        create_deal(session, plan_name=plan_name)

    with record_queries(runtime) as statements:
        page = operator_client.get("/operator/deals?search=lark+500&sector=broadband").json()

    assert [deal["planName"] for deal in page["items"]] == ["Full Fibre 500"]
    assert len(statements) == 2


def test_importing_twice_at_once_adds_each_deal_once(operator_client):
    reports = run_concurrently([lambda: import_text(operator_client, CSV_TEXT)] * 2)

    assert sorted(map(get_counts, reports)) == [(0, 0, 2), (2, 0, 0)]


def test_import_updates_a_changed_price(operator_client, session):
    import_text(operator_client, CSV_TEXT)

    report = import_text(operator_client, CSV_TEXT.replace("19.00", "18.00"))

    assert get_counts(report) == (0, 1, 1)
    assert {deal.monthly_pence for deal in list_records(session, Deal)} == {1200, 1800}


def test_import_reports_a_refused_file(operator_client):
    assert "no header row" in import_text(operator_client, "Dear team")["failureReason"]
