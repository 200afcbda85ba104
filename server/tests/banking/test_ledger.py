from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.records import list_records
from tests.support.transactions import build_charge, build_spaced_charges, import_rows, store_rows
from tuppence.banking.models import Transaction


@pytest.fixture
def store_batch(runtime, user):
    return partial(store_rows, runtime, user.id)


def test_overlapping_syncs_add_only_new_rows(store_batch):
    rows = build_spaced_charges("2027-01-01", 1, [280] * 8)

    assert [store_batch(rows[:5]), store_batch(rows[2:]), store_batch(rows)] == [5, 3, 0]


def test_second_identical_charge_is_added_and_both_are_flagged(store_batch, session):
    charge = build_charge("2027-01-06", external_id="")
    store_batch([charge])
    store_batch([charge, charge])

    assert [row.flag for row in list_records(session, Transaction)] == ["duplicate"] * 2


@pytest.mark.parametrize(
    "changed_row",
    [
        build_charge("2027-01-06", external_id="b"),
        build_charge("2027-01-06", description="RH STREAMING", external_id="b"),
        build_charge("2027-01-07", external_id="a"),
    ],
)
def test_row_that_the_bank_changed_is_not_doubled(store_batch, changed_row):
    store_batch([build_charge("2027-01-06", external_id="a")])

    assert store_batch([changed_row]) == 0


def test_booked_row_whose_amount_changed_is_updated(store_batch, session):
    store_batch([build_charge("2027-01-06", 4000, external_id="a")])
    store_batch([build_charge("2027-01-06", 4400, external_id="a")])

    assert [row.amount_pence for row in list_records(session, Transaction)] == [4400]


def test_reused_id_does_not_hide_a_new_row(store_batch):
    store_batch([build_charge("2026-12-06", external_id="1")])

    assert store_batch([build_charge("2027-01-06", external_id="1")]) == 1


def test_pending_row_that_books_under_a_new_id_is_stored_once(store_batch, session):
    store_batch([build_charge("2027-01-06", is_pending=True, external_id="pending")])
    store_batch([build_charge("2027-01-07", external_id="booked")])

    assert [row.external_id for row in list_records(session, Transaction)] == ["booked"]


def test_pending_row_that_vanishes_is_deleted(store_batch, session):
    store_batch([build_charge("2027-01-06", is_pending=True)])
    store_batch([])

    assert list_records(session, Transaction) == []


def test_charges_on_two_accounts_are_not_duplicates(store_batch, session):
    store_batch([build_charge("2027-01-06")], "current")
    store_batch([build_charge("2027-01-06")], "card")

    assert [row.flag for row in list_records(session, Transaction)] == ["none"] * 2


def test_statement_row_matches_a_synced_row_booked_later(store_batch, client):
    store_batch([build_charge("2027-01-08", description="REELHOUSE LONDON GB")])

    assert import_rows(client, [build_charge("2027-01-06")], "Bank current")["addedCount"] == 0


def test_truncated_statement_row_matches_a_synced_row_booked_later(store_batch, client):
    store_batch([build_charge("2027-01-08", description="HARROWBY HOME INSURANCE")])
    row = build_charge("2027-01-06", description="HARROWBY HOME INSU")

    assert import_rows(client, [row], "Bank current")["addedCount"] == 0


def test_description_is_stored_verbatim(store_batch, session):
    description = "A\tB\nC \\N \\. 'É\""
    store_batch([build_charge("2027-01-06", description=description)])

    assert [row.description for row in list_records(session, Transaction)] == [description]


def test_concurrent_syncs_store_each_row_once(store_batch, session):
    sync = partial(store_batch, build_spaced_charges("2027-01-01", 1, [100, 200]))

    run_concurrently([sync, sync])

    assert len(list_records(session, Transaction)) == 2
