from email import message_from_bytes, policy

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.mail import AUTHSERV_ID, build_raw_message
from tuppence.mail.inbound import is_verified_sender, read_envelope
from tuppence.mail.mime import MAX_MESSAGE_BYTES
from tuppence.mail.reply_parser import MAX_CLASSIFIED_LENGTH, parse_reply

REFUND = "We have refunded £30."
OWN_TEXT = "Leave it with me."


@pytest.mark.parametrize(
    "body",
    [
        f"{OWN_TEXT}\n\nOn 6 Jan 2027, Jo <jo@shop.example> wrote:\n> {REFUND}",
        f"On 6 Jan 2027 at 10:00, Jo\n<jo@shop.example> wrote:\n\n> {REFUND}\n\n{OWN_TEXT}",
        f"{OWN_TEXT}\n\nOn 6 Jan 2027, Jo wrote:\n\n{REFUND}",
        f"{OWN_TEXT}\n\n-----Original Message-----\n{REFUND}",
        f"{OWN_TEXT}\n\n---------- Forwarded message ---------\n{REFUND}",
        f"{OWN_TEXT}\n______________\nFrom: Jo\nSent: 6 January\n\n{REFUND}",
        f"Jo, 7 Jan 2027, 10:08 GMT\n\n{OWN_TEXT}\n\nAl, 3 Jan 2027, 07:02 GMT\n\n{REFUND}",
        f"{OWN_TEXT}\n\nSent from my phone",
    ],
)
def test_quoted_thread_is_removed_from_plain_text(body):
    assert parse_reply(build_raw_message(body)).text == OWN_TEXT


@pytest.mark.parametrize(
    "markup",
    [
        f"<blockquote>{REFUND}</blockquote>",
        f'<div class="gmail_quote">{REFUND}</div>',
        f'<span style="display: none">{REFUND}</span>',
        f"<s>{REFUND}</s>",
        f"<!-- {REFUND} --><script>alert(1)</script>",
    ],
)
def test_quoted_or_invisible_text_is_removed_from_html(markup):
    raw_message = build_raw_message(f"<p>{OWN_TEXT}</p>{markup}", subtype="html")

    assert parse_reply(raw_message).text == OWN_TEXT


def test_html_table_row_gives_the_amount():
    html = "<p>Your refund has been <b>issued</b>.<table><tr><td>Amount<td>&pound;7.50</table>"

    assert parse_reply(build_raw_message(html, subtype="html")).amount_pence == 750


def test_declared_charset_is_decoded():
    raw_message = b"Content-Type: text/plain; charset=iso-8859-1\n\n" + REFUND.encode("latin-1")

    assert parse_reply(raw_message).amount_pence == 3000


def test_attached_message_is_not_read():
    message = message_from_bytes(build_raw_message(""), policy=policy.default)
    attached_message = message_from_bytes(build_raw_message(REFUND), policy=policy.default)
    message.add_attachment(attached_message, disposition="inline")

    assert parse_reply(message.as_bytes()).kind == "unknown"


def test_large_attachment_does_not_prevent_a_confirmation():
    message = message_from_bytes(build_raw_message(REFUND), policy=policy.default)
    message.add_attachment(bytes(MAX_MESSAGE_BYTES), maintype="application", subtype="pdf")

    assert parse_reply(message.as_bytes()).kind == "refund_confirmed"


@pytest.mark.parametrize(
    "padding",
    ["word " * MAX_CLASSIFIED_LENGTH, f'<img src="{"A" * MAX_MESSAGE_BYTES}">'],
    ids=["text", "markup"],
)
def test_partly_read_message_is_not_confirmed(padding):
    raw_message = f"Content-Type: text/html\n\n<p>{REFUND}</p>{padding}".encode()

    assert parse_reply(raw_message).kind == "unknown"


@pytest.mark.parametrize(
    ("headers", "text", "expected_kind"),
    [
        ({"From": "MAILER-DAEMON@mx.example"}, REFUND, "bounce"),
        ({"Subject": "Undeliverable: Notice of cancellation"}, "", "bounce"),
        ({"Return-Path": "<>"}, "550 5.1.1 User unknown", "bounce"),
        ({"Subject": "Delivery failure on order 12"}, REFUND, "refund_confirmed"),
        ({"Auto-Submitted": "auto-replied"}, "Can we help?", "auto_reply"),
        ({"Subject": "Out of Office: your claim"}, "Back on Monday.", "auto_reply"),
        ({"Auto-Submitted": "auto-replied"}, REFUND, "unknown"),
        ({"Auto-Submitted": "auto-generated"}, REFUND, "refund_confirmed"),
    ],
)
def test_headers_mark_bounces_and_automatic_replies(headers, text, expected_kind):
    assert parse_reply(build_raw_message(text, headers=headers)).kind == expected_kind


MALFORMED_MESSAGES = {
    "empty": b"",
    "nul": b"Subject: =?utf-8?b?AA==?=\n\na\x00b",
    "unknown_charset": b"Subject: =?x?q?a?=\nContent-Type: text/plain; charset=x\n\n\xff",
    "surrogate": b"Content-Type: text/plain; charset=utf-7\n\n+2AA-",
    "parameter": b"Content-Type: multipart/mixed; boundary*0=a; boundary*=b\n\ntext",
    "date": b"Date: 31 Dec 9999 10:00 +0000\n\nI can do GBP 5. It is valid for 9 days.",
    "nested_comments": b"From: " + b"(" * 5000 + b"\n\ntext",
    "nested_html": b"Content-Type: text/html\n\n" + b"<div>" * 5000,
    "nested_parts": b"".join(
        b"Content-Type: multipart/mixed; boundary=%d\n\n--%d\n" % (depth, depth)
        for depth in range(1100)
    ),
}


def assert_read_safely(raw_message):
    stored_text = parse_reply(raw_message).text + read_envelope(raw_message).subject
    assert b"\x00" not in stored_text.encode()
    assert not is_verified_sender(raw_message, AUTHSERV_ID, ["shop.example"])


@pytest.mark.parametrize("raw_message", MALFORMED_MESSAGES.values(), ids=MALFORMED_MESSAGES)
def test_malformed_message_is_storable_and_unverified(raw_message):
    assert_read_safely(raw_message)


@given(
    name=st.sampled_from([b"From", b"Subject", b"Date", b"Content-Type", b"Message-ID"]),
    value=st.binary(),
    body=st.binary(),
)
def test_arbitrary_bytes_are_storable_and_unverified(name, value, body):
    assert_read_safely(b"%s: %s\n\n%s" % (name, value, body))
