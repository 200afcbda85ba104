"""Normalizes the phone number and reply domains that an operator enters for a provider."""

import phonenumbers

from tuppence.auth.identifiers import normalize_email
from tuppence.core.errors import InvalidInputError

# Anyone can pass DMARC for these, so a reply from one proves nothing about its sender.
PUBLIC_MAIL_DOMAINS = {
    "aol.com", "btinternet.com", "gmail.com", "gmx.com", "googlemail.com", "hotmail.co.uk",
    "hotmail.com", "icloud.com", "live.co.uk", "live.com", "me.com", "outlook.com", "proton.me",
    "protonmail.com", "yahoo.co.uk", "yahoo.com",
}  # fmt: skip


def normalize_provider_phone(text: str) -> str:
    """Return the number as it is dialed from the UK."""
    if not phonenumbers.is_possible_number_string(text, "GB"):
        raise InvalidInputError("invalid_provider_phone", f"phone {text!r} is malformed")
    return phonenumbers.format_out_of_country_calling_number(phonenumbers.parse(text, "GB"), "GB")


def normalize_reply_domains(texts: list[str]) -> list[str]:
    """Each of `texts` is a domain, or an address at one."""
    return list(dict.fromkeys(_normalize_domain(text) for text in texts))


def _normalize_domain(text: str) -> str:
    try:
        domain = normalize_email(f"postmaster@{text.rpartition('@')[2]}").partition("@")[2]
    except InvalidInputError as error:
        raise InvalidInputError("invalid_domain", f"domain {text!r} is malformed") from error
    if domain in PUBLIC_MAIL_DOMAINS:
        raise InvalidInputError("public_domain", f"domain {domain} hosts public mailboxes")
    return domain
