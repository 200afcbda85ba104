import pytest

from tests.support.mail import AUTHSERV_ID, build_raw_message
from tuppence.mail.inbound import Envelope, is_verified_sender, read_envelope

PASS = "dmarc=pass header.from=shop.example"


def verify_headers(*results, sender="Shop <help@shop.example>"):
    lines = [*(f"Authentication-Results: {result}" for result in results), f"From: {sender}"]
    return is_verified_sender("\n".join(lines).encode(), AUTHSERV_ID, ["shop.example"])


@pytest.mark.parametrize(
    "result",
    [
        f"{AUTHSERV_ID}; {PASS}",
        f"{AUTHSERV_ID} 1;\n spf=pass;\n DMARC=Pass (p=reject; (a) b) header.from=Shop.Example",
        f'{AUTHSERV_ID}; dmarc = pass action=none header.from="shop.example"',
    ],
)
def test_dmarc_pass_from_our_server_verifies_the_sender(result):
    assert verify_headers(result)


@pytest.mark.parametrize(
    "results",
    [
        [],
        [f"{AUTHSERV_ID}; dmarc=fail header.from=shop.example"],
        [f"{AUTHSERV_ID}; spf=pass; dkim=pass header.d=shop.example"],
        [f"{AUTHSERV_ID}; dmarc=pass header.from=other.example"],
        [f"{AUTHSERV_ID}.other.example; {PASS}"],
        [f"{AUTHSERV_ID}; dmarc=none", f"{AUTHSERV_ID}; {PASS}"],
        [f"{AUTHSERV_ID}; spf=fail (; {PASS} )"],
        [f'{AUTHSERV_ID}; spf=pass smtp.mailfrom="; {PASS} "@other.example'],
        [f"{AUTHSERV_ID}; {PASS}; dmarc=fail header.from=shop.example"],
    ],
)
def test_other_authentication_results_do_not_verify_the_sender(results):
    assert not verify_headers(*results)


@pytest.mark.parametrize(
    "sender",
    [
        '"help@shop.example" <help@other.example>',
        "help@shop.example.other.example",
        "help@shop.example, help@other.example",
        "help@shop.example\nFrom: help@other.example",
    ],
)
def test_from_header_must_be_one_address_at_the_provider(sender):
    assert not verify_headers(f"{AUTHSERV_ID}; {PASS}", sender=sender)


def test_dmarc_pass_for_an_unlisted_domain_does_not_verify_the_sender():
    result = f"{AUTHSERV_ID}; dmarc=pass header.from=other.example"

    assert not verify_headers(result, sender="help@other.example")


def test_read_envelope_returns_the_thread_identifiers():
    headers = {
        "From": "Shop <Help@Shop.example>",
        "To": "sam@example.com",
        "Cc": "Tuppence <cases+AB12@tuppence.example>",
        "Subject": "Re: £30",
        "Message-ID": "<3@shop.example>",
        "In-Reply-To": "<2@tuppence.example>",
        "References": "<1@tuppence.example> <2@tuppence.example>",
    }

    assert read_envelope(build_raw_message("Hello", headers=headers)) == Envelope(
        message_id="<3@shop.example>",
        sender="help@shop.example",
        subject="Re: £30",
        tokens=["ab12"],
        referenced_message_ids=["<2@tuppence.example>", "<1@tuppence.example>"],
    )


@pytest.mark.parametrize(
    ("sender", "expected"),
    [
        ("mailer-daemon@mx.example", (["ab12"], ["<1@tuppence.example>"])),
        ("help@shop.example", ([], [])),
    ],
)
def test_only_a_bounce_is_matched_by_the_headers_in_its_body(sender, expected):
    body = "Reply-To: cases+ab12@tuppence.example\nMessage-ID: <1@tuppence.example>"

    envelope = read_envelope(build_raw_message(body, headers={"From": sender}))

    assert (envelope.tokens, envelope.referenced_message_ids) == expected
