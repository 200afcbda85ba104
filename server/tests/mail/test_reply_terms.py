from datetime import date

import pytest

from tests.support.mail import build_raw_message
from tuppence.mail.reply_parser import parse_reply

OFFER = (
    "You have been with us for 3 years. We can offer £28 a month on an 18-month contract, "
    "with a £9.99 set-up fee. The price rises by £3 each April. It is valid until 21 January."
)
CANCELLATION = (
    "Your contract has been cancelled with effect from 6th February. "
    "Your final payment of £12.40 is due next week."
)


@pytest.mark.parametrize(
    ("text", "field", "expected"),
    [
        (OFFER, "amount_pence", 2800),
        (OFFER, "is_monthly", True),
        (OFFER, "term_months", 18),
        (OFFER, "setup_pence", 999),
        (OFFER, "annual_rise_pence", 300),
        (OFFER, "expires_date", date(2027, 1, 21)),
        ("I can do £20 a month for two years.", "term_months", 24),
        ("I can do £20 a month. The offer is open for 7 days.", "expires_date", date(2027, 1, 14)),
        ("I can offer £5 a month off.", "amount_pence", None),
        ("We can offer a refund of £15.", "is_monthly", False),
        ("We can offer a refund of £15.", "is_voucher", False),
        ("We can offer a £15 gift card.", "is_voucher", True),
        ("We can offer a £15 voucher, valid for 12 months.", "term_months", None),
        ("We can send a replacement. Shall I go ahead?", "is_replacement", True),
        (CANCELLATION, "end_date", date(2027, 2, 6)),
        (CANCELLATION, "final_payment_pence", 1240),
        ("I've cancelled the plan. An exit fee of £25 applies.", "exit_fee_pence", 2500),
        ("I've cancelled the plan. We have waived the £60 exit fee.", "exit_fee_pence", None),
        ("I've cancelled the plan. You owe £90 for the remaining months.", "exit_fee_pence", 9000),
        ("There is an £80 early termination charge. Shall we go ahead?", "exit_fee_pence", 8000),
        ("Leaving now means an exit fee of £80.", "kind", "offer"),
        ("We can only discuss this with the account holder.", "is_account_holder_only", True),
        ("To cancel, you must call us.", "requires_phone_call", True),
        ("No refund is due. This is our final response.", "is_deadlock", True),
        ("We will send a final response within eight weeks.", "is_deadlock", False),
    ],
)
def test_parse_reply_reads_stated_term(text, field, expected):
    assert getattr(parse_reply(build_raw_message(text)), field) == expected
