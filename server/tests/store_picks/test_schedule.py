from datetime import UTC, date, datetime

import pytest

from tuppence.store_picks.schedule import get_next_refresh, get_week_start


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        pytest.param("2027-01-08T05:59:59Z", "2027-01-01", id="before 06:00 GMT"),
        pytest.param("2027-01-08T06:00:00Z", "2027-01-08", id="at 06:00 GMT"),
        pytest.param("2027-07-09T04:59:59Z", "2027-07-02", id="before 06:00 BST"),
        pytest.param("2027-07-09T05:00:00Z", "2027-07-09", id="at 06:00 BST"),
        pytest.param("2027-03-28T01:30:00Z", "2027-03-26", id="clocks go forward"),
        pytest.param("2027-10-31T01:30:00Z", "2027-10-29", id="clocks go back"),
        pytest.param("2027-01-07T22:00:00-08:00", "2027-01-08", id="another time zone"),
    ],
)
def test_week_starts_on_friday_at_six_uk_time(now, expected):
    assert get_week_start(datetime.fromisoformat(now)) == date.fromisoformat(expected)


def test_next_refresh_is_at_six_uk_time_across_a_clock_change():
    assert get_next_refresh(date(2027, 3, 26)) == datetime(2027, 4, 2, 5, tzinfo=UTC)
