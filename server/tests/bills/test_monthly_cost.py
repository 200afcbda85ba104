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
        "Item | Upfront | Monthly\nTotal | £15.00 | £42.00",
        "Amount of each instalment | £42.00",
        "Your plan costs £42 a month.\nUnlimited SIM | £19 a month",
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
        "After this you'll pay £60.00 a month.",
        "Monthly plans are £60.00 a month.",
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
        "Regular charges\nRural 100 | £42.00\nActivation | £9.00\nTotal | £51.00",
        "Gig Max, 1-31 Jan | £42.00\nActivation | £9.00\nTotal | £51.00",
        "Annual plan | £420.00\nAmount | £420.00\nVAT | £84.00\nTotal | £504.00",
        "Your package\nBase TV | £34.00\nMultiroom | £8.00\nTotal | £42.00",
        "Rolling SIM | £42.00\nRoaming pass | £4.00\nPaid today | £46.00",
        "1 - 31 Dec 2026\nEnergy used | £30.00\nStanding charge | £12.00\nTotal | £42.00",
        "Base TV | £42.00\nBoxing, 14 Dec | £12.99\nTotal | £54.99",
    ],
)
def test_monthly_cost_sums_only_recurring_items(text):
    assert parse_cost(text) == 4200


@pytest.mark.parametrize(
    "text",
    [
        "Your plan is going up from £42.00 to £45.00 a month.\nPremium is £60.00 a month.",
        "Your plan is going up to £45.00 a month (currently £42.00) on 1 May 2027.",
        "You were paying £39.00 a month. You have been paying £42.00 a month since May.",
        "Your price rises by £3.00, taking it from £42.00 to £45.00 a month.",
        "It will go from £42.00 to £45.00 per month.",
        "Annual price change\nWhat you pay now £42.00",
        "Item | Today | After 30 March\nTotal each month | £42.00 | £45.00",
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
        "We've renewed your membership for another year and charged £504.00.",
        "Your half-yearly bill\nTotal to pay | £252.00",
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


@pytest.mark.parametrize("label", ["Loyalty reward", "New customer offer", "Student rate"])
def test_monthly_cost_deducts_recurring_credit(label):
    assert parse_cost(f"Broadband | £52.00\n{label} | -£10.00\nTotal | £42.00") == 4200


@pytest.mark.parametrize(
    "text",
    [
        "Monthly plan | £35.00\nVAT | £7.00",
        "Monthly plan | £35.00\nVAT | £7.00\nGift card | -£20.00\nTotal | £22.00",
    ],
)
def test_monthly_cost_includes_vat(text):
    assert parse_cost(text) == 4200


def test_monthly_cost_includes_unclassified_item_confirmed_by_last_bill():
    text = "Fibre 150 | £38.00\nHalo | £4.00\nTotal | £42.00\n\nYour last bill was £42.00."

    assert parse_cost(text) == 4200


@pytest.mark.parametrize(
    "offer",
    ["Duo costs £50 a month and Family £60 a month.", "Cheaper compared with paying £50 monthly."],
)
def test_monthly_cost_prefers_total_to_advertised_price(offer):
    assert parse_cost(f"Total | £42.00\n\n{offer}") == 4200


@pytest.mark.parametrize(
    "text",
    [
        "January bill\nMembership | £42.00\nSauna | £9.00\nTotal | £51.00",
        "Monthly plan | £42.00\nHalo | £9.00\nTotal | £51.00",
        "Monthly charges | £42.00\nPackage alteration | -£16.00\nTotal | £26.00",
        "TV, 1-30 Nov | £42.00\nTV, 1-31 Dec | £42.00\nTotal | £84.00",
        "Fibre, 20 Dec - 5 Jan | £23.00\nFibre, 6 Jan - 5 Feb | £42.00\nTotal | £65.00",
        "Airtime | £42.00\nExtras\nData add-on | £5.00\nTotal | £47.00",
        "Monthly charges\nFibre 150 | £42.00\nAccount credit | -£5.00\nTotal | £37.00",
    ],
)
def test_monthly_cost_is_empty_when_item_may_not_recur(text):
    assert parse_cost(text) is None


@pytest.mark.parametrize(
    "text",
    [
        "Gas | £42.00 a month\nDebt | £9.00 a month\nTotal monthly payment | £51.00",
        "Your monthly price | £47.00\nDiscount | -£5.00\nTotal | £42.00",
        "Your monthly payment is £51.00.\nAirtime | £42.00\nRoaming | £9.00\nTotal | £51.00",
        "January bill\nHalo | £30.00\nSauna | £9.00\nTotal | £51.00",
    ],
)
def test_monthly_cost_is_empty_when_arithmetic_disagrees(text):
    assert parse_cost(text) is None


@pytest.mark.parametrize(
    "text",
    [
        "Policy number | TG5520918\nTotal paid | £504.00\nYou can also pay monthly.",
        "Water supply | £200.00\nSewerage | £304.00\nAmount due | £504.00",
        "Membership | £126.00\nTotal paid | £126.00",
    ],
)
def test_monthly_cost_is_empty_when_billing_period_is_unknown(text):
    assert parse_cost(text) is None


def test_monthly_cost_is_payment_received_in_each_billed_month():
    payments = [f"Payment 1 {month} | £42.00 CR" for month in ("Oct", "Nov", "Dec")]

    assert parse_cost("\n".join(["Gas, 1 Oct - 31 Dec 2026 | £150.00", *payments])) == 4200


@pytest.mark.parametrize(
    "text",
    [
        "Your rate | £42.00\nAnnual maintenance fee | £20.00",
        "Until then | £42.00\nYour new monthly price | £45.00",
        "We're increasing your monthly fee by £2.00 to £44.00 from 1 March 2027.",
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
