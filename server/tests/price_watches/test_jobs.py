import pytest

from tests.support.catalog import create_product
from tests.support.jobs import run_due_jobs
from tests.support.records import list_records
from tuppence.core.live_updates import get_announced_changes
from tuppence.core.tags import Tag
from tuppence.price_watches.jobs import detect_price_drops, notify_price_drop
from tuppence.price_watches.models import PriceWatch
from tuppence.price_watches.service import record_price_drops


@pytest.fixture
def start_total_pence():
    return 6000


@pytest.fixture
def watch(client, session, start_total_pence):
    client.put(f"/price-watches/{create_product(session, best_total_pence=start_total_pence).id}")
    return list_records(session, PriceWatch)[0]


@pytest.fixture
def apply_totals(runtime, session, watch):
    def apply_each_total(*totals_pence):
        for total_pence in totals_pence:
            set_total(session, watch, total_pence)
            detect_price_drops(runtime)
            run_due_jobs(runtime)

    return apply_each_total


def set_total(session, watch, total_pence):
    watch.product.best_total_pence = total_pence
    session.commit()


def test_price_drop_email_states_both_totals_and_links_product(adapters, watch, apply_totals):
    apply_totals(5250)

    [message] = adapters.mailer.messages
    text = message.get_body("plain").get_content()
    assert "Oak table lamp is down to £52.50, from £60.00." in text
    assert f"/app/products/{watch.product_id}" in text


@pytest.mark.parametrize(
    ("totals_pence", "expected_count"),
    [
        pytest.param([5000, 5000], 1, id="unchanged after drop"),
        pytest.param([5000, 4000], 2, id="second drop"),
        pytest.param([5000, 6000, 5000], 1, id="fluctuation"),
        pytest.param([7000, 6500], 0, id="above starting total"),
        pytest.param([5941], 0, id="below one percent"),
        pytest.param([5970, 5940], 1, id="small drops that reach one percent"),
        pytest.param([None], 0, id="sold out"),
    ],
)
def test_price_watch_emails_once_per_new_low(adapters, apply_totals, totals_pence, expected_count):
    apply_totals(*totals_pence)

    assert len(adapters.mailer.messages) == expected_count


@pytest.mark.parametrize("start_total_pence", [None])
def test_watch_of_sold_out_product_reports_restock_then_drop(adapters, apply_totals):
    apply_totals(None, 6000, 5000)

    assert [message["Subject"] for message in adapters.mailer.messages] == [
        "Back in stock: Oak table lamp",
        "Price drop: Oak table lamp",
    ]


def test_price_drop_is_not_emailed_to_unverified_address(adapters, user, apply_totals):
    user.email, user.pending_email = None, "sam@example.com"

    apply_totals(5000)

    assert adapters.mailer.messages == []


def test_notify_price_drop_is_idempotent(adapters, runtime, watch, apply_totals):
    apply_totals(5000)

    notify_price_drop(runtime, watch.id)

    assert len(adapters.mailer.messages) == 1


def test_price_drop_creates_phone_notification(client, watch, apply_totals):
    apply_totals(5000)

    [notification] = client.post("/notifications/claim").json()
    assert notification["path"] == f"products/{watch.product_id}"


def test_notify_price_drop_discards_drop_that_has_ended(adapters, runtime, session, watch):
    set_total(session, watch, 5000)
    detect_price_drops(runtime)
    set_total(session, watch, 6000)

    run_due_jobs(runtime)

    assert (adapters.mailer.messages, watch.lowest_total_pence) == ([], 6000)


def test_record_price_drops_announces_change(session, user, watch):
    set_total(session, watch, 5000)

    record_price_drops(session)

    assert Tag.PRICE_WATCHES in get_announced_changes(session)[str(user.id)]
