from datetime import date

from tuppence.core.working_days import add_working_days


def test_add_working_days_skips_the_weekend():
    assert add_working_days(date(2027, 1, 8), 1) == date(2027, 1, 11)


def test_add_working_days_skips_bank_holidays():
    assert add_working_days(date(2027, 3, 25), 1) == date(2027, 3, 30)
