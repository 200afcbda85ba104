"""The current time, in UTC and in the UK."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

UK_TIME_ZONE = ZoneInfo("Europe/London")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_uk_date(instant: datetime) -> date:
    return instant.astimezone(UK_TIME_ZONE).date()


def get_today() -> date:
    return get_uk_date(get_now())
