"""Working-day arithmetic: Monday to Friday, except bank holidays in England and Wales."""

from datetime import date
from functools import lru_cache

import holidays


@lru_cache(maxsize=1024)
def add_working_days(start_date: date, day_count: int) -> date:
    """Return the working day that falls `day_count` working days after `start_date`."""
    calendar = holidays.country_holidays("GB", subdiv="ENG")
    return calendar.get_nth_working_day(start_date, day_count)
