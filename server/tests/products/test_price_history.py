from datetime import UTC, datetime, timedelta

from tests.support.catalog import create_product
from tuppence.catalog.models import PriceChange
from tuppence.products.price_history import get_price_history

NOW = datetime(2026, 11, 20, 12, tzinfo=UTC)


def build_history(session, pence_by_age_days, current_pence):
    product = create_product(session, best_total_pence=current_pence)
    session.add_all(
        PriceChange(product_id=product.id, changed_at=NOW - timedelta(age), total_pence=pence)
        for age, pence in pence_by_age_days.items()
    )
    return get_price_history(session, product, NOW.date())


def list_points(history):
    return [((NOW.date() - point.start_date).days, point.total_pence) for point in history.points]


def test_get_price_history_starts_with_price_in_force_90_days_ago(session):
    history = build_history(session, {200: 1000, 120: 6500, 10: 5880}, current_pence=5880)

    assert list_points(history) == [(90, 6500), (10, 5880)]


def test_get_price_history_keeps_closing_price_of_each_day(session):
    history = build_history(session, {5.1: 7000, 5: 6000}, current_pence=6000)

    assert list_points(history) == [(5, 6000)]


def test_get_price_history_claims_lowest_only_for_days_observed(session):
    history = build_history(session, {12: 6500, 3: 5880}, current_pence=5880)

    assert (history.is_at_lowest, history.day_count) == (True, 12)


def test_get_price_history_does_not_call_constant_price_lowest(session):
    assert not build_history(session, {60: 5880}, current_pence=5880).is_at_lowest


def test_get_price_history_ends_at_current_price(session):
    history = build_history(session, {30: 5000}, current_pence=5500)

    assert list_points(history) == [(30, 5000), (0, 5500)]


def test_get_price_history_returns_none_when_sold_out(session):
    assert build_history(session, {30: 5000}, current_pence=None) is None
