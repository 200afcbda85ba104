"""The store's week, which turns on Friday at 06:00 UK time."""

from calendar import FRIDAY
from datetime import date, datetime, time, timedelta

from tuppence.core.clock import UK_TIME_ZONE

REFRESH_HOUR = 6


def get_week_start(now: datetime) -> date:
    """Return the date of the Friday that started the week containing the instant `now`."""
    # Arithmetic within one time zone is on the wall clock, so clock changes do not shift it.
    store_date = (now.astimezone(UK_TIME_ZONE) - timedelta(hours=REFRESH_HOUR)).date()
    return store_date - timedelta(days=(store_date.weekday() - FRIDAY) % 7)


def get_next_refresh(week_start: date) -> datetime:
    return datetime.combine(week_start + timedelta(weeks=1), time(REFRESH_HOUR), UK_TIME_ZONE)
