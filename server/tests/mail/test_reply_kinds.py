import pytest

from tests.support.mail import build_raw_message
from tuppence.mail.parsed_reply import CONFIRMATION_KINDS
from tuppence.mail.reply_parser import parse_reply


def classify_text(text, **fields):
    reply = parse_reply(build_raw_message(text, **fields))
    return reply.kind, reply.amount_pence


@pytest.mark.parametrize(
    ("text", "expected_pence"),
    [
        ("I’ve gone ahead and refunded the full £65.", 6500),
        ("A refund in the sum of GBP 1,350.00 has been remitted to your bank account.", 135000),
        ("Sorted! Popped £22.99 back on your card a moment ago.", 2299),
        ("We have refunded £50 for the jacket and £6 for postage, £56 in total.", 5600),
        ("You asked for £60. We have refunded £40 for the missing chair.", 4000),
        ("You paid £55 and the price was £15, so I've refunded the £40 difference.", 4000),
        ("We issued your refund today.\n\nOrder total: £120.00\nRefund amount: £89.00", 8900),
        ("I've refunded £30 to your card and have also added a £5 voucher.", 3000),
        ("We've refunded £18.25, but it may take 10 days to appear.", 1825),
        ("I've refunded £12 - let me know if it doesn't arrive.", 1200),
        ("You were told to wait, but I've refunded the £16 anyway.", 1600),
        ("Your order has been refunded in full.", None),
        ("Your £42 order has been refunded in full.", 4200),
        ("The £45 exit fee has been refunded in full.", 4500),
        ("You were billed £8 too soon. That payment has been refunded.", 800),
        ("I've refunded both charges, a total of £18.", 1800),
        ("We have refunded £20. The £3 delivery charge is not refundable.", 2000),
        ("We don't usually refund tickets, but I've refunded £26.", 2600),
        ("The £14 you were charged has been returned to your card.", 1400),
        ("We approved a refund of £31, which has gone back to your card.", 3100),
        ("The lost socks came to £9, and I've refunded that to your card.", 900),
        ("As it appears to be lost, I've refunded £13.", 1300),
        ("Refund confirmation\n\nAmount: £52.00\nStatus: Paid", 5200),
    ],
)
def test_finished_refund_is_confirmed_with_its_amount(text, expected_pence):
    assert classify_text(text) == ("refund_confirmed", expected_pence)


@pytest.mark.parametrize(
    ("text", "expected_pence"),
    [
        ("We have reduced your monthly charge from £25.00 to £19.00.", 1900),
        ("Your bill has been reduced by £10 to £39.99.", 3999),
        ("I've switched you to our 20GB plan at £12pm, saving you £8 a month.", 1200),
        ("Your SIM has been changed to Lite at £9 a month.", 900),
        ("Your payments have been lowered to £21 a month.", 2100),
        ("Thank you for your acceptance. Your new rate of £24 a month is now live.", 2400),
        ("Your new plan is now set up at £26 a month.", 2600),
        ("We've cut your membership fee to £17 a month, starting in March.", 1700),
        ("All done. From 1 February you'll pay £22.50 a month.", 2250),
        ("You're now on Fibre 150 at £35/month. The £10 activation fee has been waived.", 3500),
    ],
)
def test_applied_price_is_confirmed_with_the_new_monthly_amount(text, expected_pence):
    assert classify_text(text) == ("price_confirmed", expected_pence)


@pytest.mark.parametrize(
    ("text", "expected_pence"),
    [
        ("I can't refund the full £60, however I can do £20 if you keep it.", 2000),
        ("I could bring that down from £44 to £34 if you renew.", 3400),
        ("Your new price would be £36 a month. Nothing has been changed yet.", 3600),
        ("I have refunded £15.00 as a gift card.", 1500),
        ("I've reserved £18 a month. It won't start unless you agree.", 1800),
        ("Head office suggested £25. It's up to you.", 2500),
        ("We propose a 25% refund, which comes to £11.", 1100),
        ("Here is a £10 discount code.", 1000),
        ("How about two months free?", None),
        ("We can offer £20 a month for the basic plan or £26 a month for the full one.", None),
    ],
)
def test_proposal_or_voucher_is_an_offer(text, expected_pence):
    assert classify_text(text) == ("offer", expected_pence)


@pytest.mark.parametrize(
    ("text", "expected_kind"),
    [
        ("Your replacement lamp is on its way.", "replacement_confirmed"),
        ("We've sent out a new blender today.", "replacement_confirmed"),
        ("I've cancelled your membership as requested.", "cancellation_confirmed"),
        ("That's all cancelled. You won't be charged again.", "cancellation_confirmed"),
        (
            "Your plan is cancelled. If you change your mind, we can do £5.",
            "cancellation_confirmed",
        ),
        ("Before we can refund the £30, we need your order number.", "information_request"),
        ("Please send the receipt. We can then refund the £30.", "information_request"),
        ("We are sending you a replacement today.", "replacement_confirmed"),
        ("Your plan has been set to end on 9 March and won't renew.", "cancellation_confirmed"),
        ("Sorry you couldn't cancel by app. I've closed your account.", "cancellation_confirmed"),
        ("We would appreciate a picture of the seam.", "information_request"),
        ("We are not willing to waive the fee.", "refusal"),
        ("Out of office until Monday.", "auto_reply"),
        ("Have you checked with your neighbours?", "information_request"),
        ("The £30 was correctly charged and will not be refunded.", "refusal"),
        ("I'm afraid you're already on our best price.", "refusal"),
        ("Thank you for contacting us. We aim to respond within 48 hours.", "auto_reply"),
        ("I'm on annual leave until 14 January.", "auto_reply"),
        ("We're looking into this and will come back to you.", "unknown"),
    ],
)
def test_reply_without_an_amount_gets_its_kind(text, expected_kind):
    assert classify_text(text) == (expected_kind, None)


def test_legal_notice_without_a_signature_is_ignored():
    text = "A replacement has been sent.\n\nThis email is confidential. Orders can be cancelled."

    assert classify_text(text) == ("replacement_confirmed", None)


UNFINISHED_OUTCOMES = {
    "promised": "We will refund the £30 within 14 days.",
    "in_progress": "Your refund of £30 is being processed.",
    "conditional": "Once the £30 has been refunded you'll get an email.",
    "counterfactual": "Had it been faulty, we would have refunded the £30.",
    "expected": "A refund of £30 should have been issued by now.",
    "negated": "No refund of £30 has been issued.",
    "negated_by_subject": "Nobody here has confirmed that £30 was refunded.",
    "doubted": "We doubt the £30 has been refunded.",
    "questioned": "Your subscription has been cancelled?",
    "instructed": "Make sure your subscription is cancelled.",
    "reported": "The seller tells us that £30 has been refunded.",
    "quoted": 'The screen reads: "your subscription has been cancelled".',
    "historical": "We already refunded £30.",
    "old_date": "We refunded you £30 on 14 October.",
    "other_order": "We have refunded £30 on your other order.",
    "other_agent": "The £30 payment has been reversed by your bank.",
    "other_recipient": "A refund of £30 was issued to the gift buyer.",
    "recipient_in_parentheses": "We have refunded £30 (to the seller).",
    "store_balance": "The £30 has been refunded to your Oakleaf account.",
    "charge": "A payment of £30 was made on your card on Tuesday.",
    "request_only": "Your refund request for £30 has been processed.",
    "awaiting_approval": "I have issued a refund of £30. It needs my manager's approval.",
    "failed": "I issued a refund of £30 but it was rejected.",
    "reservation": "I've issued a refund of £30, though it has a fraud check to clear.",
    "retracted_after_signature": "I've refunded £30.\n\nThanks,\nJo\n\nSorry, ignore that.",
    "deduction": "We have refunded £30 less a £5 restocking fee.",
    "two_amounts": "We have refunded £30. You will see £25 on your statement.",
    "other_currency": "We have refunded $30.",
    "add_on": "The sports add-on on your account has been cancelled.",
    "order_cancelled": "Your order has been cancelled.",
    "minimum_term": "Your contract has now ended its minimum term.",
    "plan_replaced": "Your plan has been cancelled and replaced with Plus.",
    "partly_cancelled": "Your TV package has been cancelled. Your broadband carries on as normal.",
    "price_rise": "Your price has been changed from £30.00 to £33.50.",
    "single_bill": "We have reduced this month's bill to £20 as a one-off.",
    "lower_usage": "Your bill has come down because you made fewer calls. It came to £31.",
    "unavailable": "I have ordered a replacement, which our supplier can no longer make.",
    "waiting_list": "I've put you on the waiting list for the £20 a month tariff.",
    "label": "A new returns label has been sent.",
    "supplier_order": "We have ordered a replacement from our supplier.",
    "failed_status": "Amount refunded: £30\nStatus: Rejected",
    "returned_by_bank": "I have refunded £30. Your bank has returned it.",
    "deferred_payment": "We have issued a £30 refund. It will be paid when the parcel is here.",
    "deferred_effect": "Your plan is cancelled. This takes effect on receipt of the router.",
    "processed_request": "We have your claim for a refund of £30 and it has been processed.",
    "customer_payment": "Your £30 payment was made by bank transfer.",
    "new_appointment": "I have booked a new visit for Monday.",
    "new_procedure": "We have raised a new search with the courier.",
    "new_stock": "New stock is due on Friday.",
    "original_item": "The correct colour was sent.",
    "original_parcel": "The missing parcel is on its way.",
    "end_of_term": "Your plan ends on 1 May with a final payment. You are tied in until then.",
    "newsletter": "Your newsletter subscription is cancelled.",
    "payment_plan": "We have cancelled your payment plan.",
    "current_price": "As agreed, I checked your plan. You pay £40 a month.",
    "standard_price": "You are now on our standard tariff at £40 a month.",
}


@pytest.mark.parametrize("text", UNFINISHED_OUTCOMES.values(), ids=UNFINISHED_OUTCOMES)
def test_unfinished_or_doubtful_outcome_is_not_confirmed(text):
    kind, _ = classify_text(text)

    assert kind not in CONFIRMATION_KINDS


@pytest.mark.parametrize(
    ("subject", "expected"),
    [
        ("Re: Formal complaint and claim", ("refund_confirmed", 999)),
        ("Re: Notice of cancellation", ("cancellation_confirmed", None)),
        ("Your message", ("unknown", None)),
    ],
)
def test_subject_selects_between_two_outcomes(subject, expected):
    text = "I have cancelled your subscription. I have also refunded £9.99."

    assert classify_text(text, headers={"Subject": subject}) == expected
