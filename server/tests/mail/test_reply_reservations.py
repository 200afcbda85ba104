"""What the rest of a reply does to a stated outcome."""

import pytest

from tests.support.mail import build_raw_message
from tuppence.mail.reply_parser import parse_reply

REFUND = "We have issued a refund of £30.00."
REPLACEMENT = "A replacement has been dispatched."
CANCELLATION = "Your plan has been cancelled."
PRICE = "I've reduced your bill to £20 a month."

DOUBTFUL_REPLIES = {
    "exclamation": f"{REFUND} Only teasing!",
    "joke": f"{REFUND} Just kidding, no.",
    "self_correction": f"{REFUND} I've just realised the number belongs to a neighbour.",
    "negated_pronoun": f"{REFUND} That is not for the lamp you mention.",
    "conditional_pronoun": f"{PRICE} It applies if you add a second line.",
    "restricted_pronoun": f"{CANCELLATION} This only covers the sports channels.",
    "conditional_timing": f"{REFUND} You should see it as soon as the sofa is back.",
    "pending_approver": f"{REFUND} I hope my manager is fine with it.",
    "failed_attempt": f"{REFUND} Our bank bounced the transfer.",
    "customer_task": f"{CANCELLATION} You have to visit the club by Friday.",
    "extra_charge": f"{REFUND} A £9 handling charge is taken separately.",
    "extra_sum": f"{REPLACEMENT} The driver collects £45 at the door.",
    "later_charge": f"{REPLACEMENT} We will invoice you next week.",
    "contrast": f"{PRICE} However, the line rental moves to a second bill.",
    "survey_as_condition": f"{REFUND} The money follows after our feedback survey.",
    "personal_postscript": f"{REFUND}\n\nThanks,\nMo\n\nOops, the system threw it out.",
    "postscript_about_outcome": f"{REFUND}\n\nThanks,\nMo\n\nThe refund depends on a check.",
    "sample_wording": f"You will get this message after the inspection. {REFUND}",
}


@pytest.mark.parametrize("text", DOUBTFUL_REPLIES.values(), ids=DOUBTFUL_REPLIES)
def test_outcome_with_a_reservation_is_unknown(text):
    assert parse_reply(build_raw_message(text)).kind == "unknown"


@pytest.mark.parametrize(
    ("text", "expected_kind"),
    [
        (f"{REFUND} It can take 5 days, depending on your bank.", "refund_confirmed"),
        (f"{REFUND} You don't need to return it.", "refund_confirmed"),
        (f"{REFUND} I've told the store manager. Sorry again!", "refund_confirmed"),
        (f"{REFUND} If the money hasn't reached you by Friday, let me know.", "refund_confirmed"),
        (f"{REFUND}\n\nPriya\nCustomer Care", "refund_confirmed"),
        (f"{REPLACEMENT} You'll get a text once it has been scanned.", "replacement_confirmed"),
        (f"{CANCELLATION} You can still use it until 9 March.", "cancellation_confirmed"),
        (f"{CANCELLATION} Don't cancel your Direct Debit yet.", "cancellation_confirmed"),
        (f"{CANCELLATION} You need to return the router.", "cancellation_confirmed"),
        (f"{PRICE} It goes up by £3 each April. All else is unchanged.", "price_confirmed"),
    ],
)
def test_outcome_followed_by_routine_text_is_confirmed(text, expected_kind):
    assert parse_reply(build_raw_message(text)).kind == expected_kind
