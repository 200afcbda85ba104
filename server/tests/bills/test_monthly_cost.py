"""In these bills a bar separates two columns."""

import pytest

from tuppence.bills.parser import BillField, parse_bill_text


def parse_cost(text):
    return parse_bill_text(text).monthly_cost_pence


@pytest.mark.parametrize(
    "text",
    [
        "Monthly charge: £42.00",
        "Monthly fee (inc VAT) | 42.00",
        "You pay £42 a month.",
        "Price | £42.00/mo",
        "Your Direct Debit stays at\n£42.00\na month",
        "Monthly package | Total to pay\n£42.00 | £61.50",
        "We will collect 12 instalments of £42.00.",
        "Your price for the service each month is\n£42.00 from today.",
    ],
)
def test_monthly_cost_is_read_from_stated_price(text):
    assert parse_cost(text) == 4200


@pytest.mark.parametrize(
    "other_line",
    [
        "Arrears now due | £84.00",
        "Monthly spend cap | £50.00",
        "Monthly discount | £5.00",
        "Upgrade for £55.00 a month.",
        "If you do nothing, this will become £60.00 a month.",
        "Your new monthly price | £45.00",
        "Renew now for £38.00 a month.",
        "What you’ll pay afterwards | £60.00 a month",
        "We recommend £50.00 a month.",
        "Freeze fee | £5.00 a month",
    ],
)
def test_monthly_cost_ignores_other_amount(other_line):
    assert parse_cost(f"{other_line}\nMonthly fee | £42.00") == 4200


@pytest.mark.parametrize(
    "text",
    [
        "Monthly plan | £47.00\nLoyalty discount | -£5.00\nTotal | £42.00",
        "Fibre 150 | £38.00\nBooster | £4.00\nActivation | £29.00\nTotal due | £71.00",
        "Brought forward | £40.00\nFibre 150 | £42.00\nAmount due | £82.00",
        "Fibre 150 | £42.00\nCredit for loss of service | -£15.00\nTotal | £27.00",
        "Airtime | £17.00 a month\nHandset | £25.00 a month\nExtras | £4.20\nTotal | £46.20",
        "Service | £35.00\nCall charges | £5.00\nVAT | £8.00\nTotal | £48.00",
        "Base TV | £42.00\nOther charges\nBoxing | £12.99\nTotal | £54.99",
        "Airtime | £42.00\nPicture messages | £1.30\nTotal | £43.30",
        "Airtime | £42.00\nInternational calls | £3.00\nTotal | £45.00",
        "Fibre 150 | £42.00\nRefer a friend reward | -£10.00\nTotal | £32.00",
        "Gig Max, 1-31 Jan | £42.00\nActivation | £9.00\nTotal | £51.00",
        "Annual plan | £420.00\nAmount | £420.00\nVAT | £84.00\nTotal | £504.00",
        "Base TV | £42.00\nBoxing, 14 Dec | £12.99\nTotal | £54.99",
    ],
)
def test_monthly_cost_sums_only_recurring_items(text):
    assert parse_cost(text) == 4200


@pytest.mark.parametrize(
    "text",
    [
        "Your plan is going up from £42.00 to £45.00 a month.\nPremium is £60.00 a month.",
        "Item | Now | From 1 April\nMonthly price | £42.00 | £45.00",
        "Item | Last year | This year\nMonthly instalment | £39.00 | £42.00",
    ],
)
def test_monthly_cost_is_current_price_when_price_changes(text):
    assert parse_cost(text) == 4200


@pytest.mark.parametrize(
    "text",
    [
        "Vet fees | £4,000 a year\nTotal annual premium | £504.00",
        "Your subscription is £126.00 every quarter.",
        "Bill period: 1 Oct 2026 to 31 Dec 2026\nTotal to pay | £126.00",
    ],
)
def test_monthly_cost_from_longer_period_is_divided_and_doubtful(text):
    bill = parse_bill_text(text)

    assert bill.monthly_cost_pence == 4200
    assert BillField.MONTHLY_COST in bill.doubtful_fields


def test_monthly_cost_is_repeated_installment():
    rows = [f"1 {month} 2026 | £42.00" for month in ("May", "Jun", "Jul", "Aug", "Sep")]

    assert parse_cost("\n".join(["1 Apr 2026 | £42.05", *rows])) == 4200


@pytest.mark.parametrize(
    "text",
    [
        "Your balance is £84.00.",
        "Total to pay | £84.00\nThis includes arrears of £30.00.",
        "Basic is £10.00 a month.\nPremium is £20.00 a month.",
        "You pay £26.00 a month.\nNow £28.00 a month.\nMax is £41.00 a month.",
        "Monthly charge: $42.00",
        "Monthly charge: £4200",
    ],
)
def test_monthly_cost_is_empty_when_undetermined(text):
    assert parse_cost(text) is None
