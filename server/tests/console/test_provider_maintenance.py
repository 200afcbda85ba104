import pytest

from tests.support.catalog import create_retailer
from tests.support.jobs import run_due_jobs
from tests.support.providers import create_provider
from tests.support.records import record_queries, save_record
from tests.support.tasks import create_approved_task
from tuppence.catalog.models import FeedImport

IDENTITY = {"name": "Clifton Climbing", "sector": "gym", "isUk": True}


def put_provider(client, provider, **fields):
    defaults = {
        "contactEmail": "help@clifton.example",
        "phone": None,
        "replyDomains": [],
        "disputeScheme": None,
    }
    return client.put(f"/operator/providers/{provider.id}", json=defaults | fields)


def fetch_provider(client, provider):
    return client.get(f"/operator/providers/{provider.id}").json()


def list_names(client, **params):
    return [item["name"] for item in client.get("/operator/providers", params=params).json()]


def test_saving_an_address_sends_the_held_letter(runtime, session, user, operator_client):
    provider = create_provider(session, contact_email=None)
    task = create_approved_task(session, user, provider=provider)

    response = put_provider(operator_client, provider)
    run_due_jobs(runtime)

    session.expire_all()
    assert response.json() == {"releasedTaskCount": 1}
    assert (task.letters[0].status, task.letters[0].address) == ("sent", "help@clifton.example")


def test_saving_a_suggestion_approves_it(session, user, operator_client):
    provider = create_provider(session, name="clifton climbin", suggested_by_id=user.id)

    put_provider(operator_client, provider, identity=IDENTITY)

    view = fetch_provider(operator_client, provider)
    assert (view["name"], view["isPendingReview"]) == ("Clifton Climbing", False)


def test_approval_without_an_address_updates_the_queue_reason(session, user, operator_client):
    provider = create_provider(session, suggested_by_id=user.id)
    task = create_approved_task(session, user, provider=provider)

    put_provider(operator_client, provider, identity=IDENTITY, contactEmail="")

    session.expire_all()
    assert task.queue_reason == "no_contact_address"


def test_letter_stays_held_for_a_provider_outside_the_uk(session, user, operator_client):
    provider = create_provider(session, suggested_by_id=user.id)
    create_approved_task(session, user, provider=provider)

    response = put_provider(operator_client, provider, identity=IDENTITY | {"isUk": False})

    assert response.json() == {"releasedTaskCount": 0}


def test_directory_provider_cannot_be_renamed(session, operator_client):
    provider = create_provider(session, slug="brightline")

    assert put_provider(operator_client, provider, identity=IDENTITY).status_code == 422


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("contactEmail", " Help@Clifton.Example ", "help@clifton.example"),
        ("contactEmail", "", None),
        ("phone", "+44 (0)20 7946-0123", "020 7946 0123"),
        ("replyDomains", ["A.example", "@a.example", "jo@b.example"], ["a.example", "b.example"]),
    ],
)
def test_contact_details_are_normalized(session, operator_client, field, value, expected):
    provider = create_provider(session)

    put_provider(operator_client, provider, **{field: value})

    assert fetch_provider(operator_client, provider)[field] == expected


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"contactEmail": "a@b.example\nBcc: c@d.example"}, "invalid_email"),
        ({"phone": "ask Jo"}, "invalid_provider_phone"),
        ({"replyDomains": ["https://clifton.example/"]}, "invalid_domain"),
        ({"replyDomains": ["Gmail.com"]}, "public_domain"),
    ],
)
def test_invalid_contact_details_change_nothing(session, operator_client, fields, expected_code):
    provider = create_provider(session)

    response = put_provider(operator_client, provider, **fields)

    assert response.json()["code"] == expected_code
    assert fetch_provider(operator_client, provider)["contactEmail"] == "help@brightline.example"


def test_providers_with_held_mail_are_listed_first(session, user, operator_client):
    create_provider(session, name="Acorn")
    suggestion = create_provider(session, name="Zenith", suggested_by_id=user.id)
    create_approved_task(session, user, provider=suggestion)

    assert list_names(operator_client) == ["Zenith", "Acorn"]


def test_suggestion_without_an_open_task_is_not_listed(session, user, operator_client):
    create_provider(session, suggested_by_id=user.id)

    assert list_names(operator_client) == []


def test_search_finds_a_retailer_that_has_had_no_dispute(session, operator_client):
    create_provider(session)
    create_retailer(session, name="Harbour Home")

    assert list_names(operator_client, search="harbour") == ["Harbour Home"]


def test_retailer_has_its_last_import(session, operator_client):
    retailer = create_retailer(session)
    save_record(session, FeedImport(retailer_id=retailer.id, imported_count=12))

    [view] = operator_client.get("/operator/retailers").json()

    assert view["lastImport"]["importedCount"] == 12


def test_retailer_list_omits_the_feed_url(session, operator_client):
    create_retailer(session, feed_url="https://feeds.example/feed.csv?key=feed-secret")

    response = operator_client.get("/operator/retailers")

    assert response.json()[0]["hasScheduledFeed"] is True
    assert "feed-secret" not in response.text


@pytest.mark.parametrize("path", ["/operator/providers", "/operator/retailers"])
def test_list_has_a_fixed_query_count(runtime, session, operator_client, path):
    for _ in range(3):
        create_provider(session, retailer_id=create_retailer(session).id)

    with record_queries(runtime) as statements:
        operator_client.get(path)

    assert len(statements) == 4
