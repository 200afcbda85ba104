import pytest

from tests.support.catalog import create_retailer
from tests.support.providers import create_provider
from tests.support.records import record_queries
from tests.support.users import create_user, sign_in
from tuppence.providers import service
from tuppence.providers.directory import sync_provider_directory
from tuppence.providers.models import Sector


def suggest_provider(client, **fields):
    return client.post(
        "/providers", json={"name": "Acme Gym", "sector": "gym", "isUk": True} | fields
    )


def search_names(client, search):
    return [item["name"] for item in client.get("/providers", params={"search": search}).json()]


def get_advice(client, provider_id, task_type):
    return client.get(f"/providers/{provider_id}/advice", params={"taskType": task_type})


@pytest.mark.parametrize(("postcode", "expected"), [("BS1 4DJ", True), ("JE2 3AB", False)])
def test_get_region_checks_the_default_address(app, session, postcode, expected):
    client = sign_in(app, session, create_user(session, postcode=postcode))

    assert client.get("/region").json() == {"isAvailable": expected, "postcode": postcode}


def test_search_returns_a_short_list_in_two_queries(client, session, runtime):
    sync_provider_directory(session)
    session.commit()

    with record_queries(runtime) as statements:
        names = search_names(client, "s")

    assert len(names) == service.MAX_SEARCH_RESULT_COUNT
    assert len(statements) == 2


def test_suggested_provider_is_visible_only_to_its_user(client, other_client, session):
    provider = suggest_provider(client).json()

    assert provider["isPendingReview"] is True
    assert search_names(client, "acme") == ["Acme Gym"]
    assert search_names(other_client, "acme") == []
    assert get_advice(other_client, provider["id"], "bill").status_code == 404
    assert service.match_provider(session, "Acme Gym") is None


def test_suggesting_a_name_twice_returns_one_provider(client):
    provider = suggest_provider(client).json()

    assert suggest_provider(client, name="ACME  gym").json() == provider


@pytest.mark.parametrize("fields", [{"is_uk": False}, {"sector": Sector.BANKING}])
def test_suggesting_a_restricted_provider_in_another_sector_returns_it(client, session, fields):
    provider = create_provider(session, name="Acme Gym", **fields)

    assert suggest_provider(client).json()["id"] == str(provider.id)


@pytest.mark.parametrize("fields", [{"isUk": False}, {"name": "???"}, {"name": "Acme\nBcc: x"}])
def test_suggest_provider_returns_422_for_invalid_input(client, fields):
    assert suggest_provider(client, **fields).status_code == 422


def test_suggest_provider_returns_409_past_the_limit(client, monkeypatch):
    monkeypatch.setattr(service, "MAX_PENDING_SUGGESTION_COUNT", 1)
    suggest_provider(client)

    assert suggest_provider(client, name="Other Gym").json()["code"] == "provider_limit"


@pytest.mark.parametrize(
    ("fields", "task_type", "expected"),
    [
        ({"is_uk": False}, "bill", (False, "region_unavailable")),
        ({"sector": Sector.BANKING}, "dispute", (False, "regulated_claim")),
        ({"sector": Sector.WATER}, "bill", (True, "no_switching")),
    ],
)
def test_get_provider_advice_reports_availability(client, session, fields, task_type, expected):
    body = get_advice(client, create_provider(session, **fields).id, task_type).json()

    assert (body["isAvailable"], body["advice"][0]["kind"]) == expected


def test_retailer_has_one_provider_without_a_contact_address(session):
    retailer = create_retailer(session)

    provider = service.get_or_create_retailer_provider(session, retailer)

    assert service.get_or_create_retailer_provider(session, retailer) is provider
    assert (provider.name, provider.contact_email) == (retailer.name, None)
