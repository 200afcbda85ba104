"""Normalizes email addresses and phone numbers, so that one person has one account."""

import phonenumbers
from email_validator import EmailNotValidError, validate_email

from tuppence.core.errors import InvalidInputError

UK_MOBILE_PREFIX = "+447"
UK_MOBILE_LENGTH = len("+447700900123")


def normalize_email(text: str) -> str:
    try:
        address = validate_email(text, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise InvalidInputError("invalid_email", f"email is malformed: {error}") from error
    return f"{address.local_part}@{address.ascii_domain}".lower()


def normalize_phone(text: str) -> str:
    """Return a UK mobile number in E.164 format."""
    try:
        number = phonenumbers.parse(text, "GB")
    except phonenumbers.NumberParseException as error:
        raise InvalidInputError("invalid_phone", f"phone is malformed: {error}") from error

    phone = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    if not phone.startswith(UK_MOBILE_PREFIX) or len(phone) != UK_MOBILE_LENGTH:
        raise InvalidInputError("invalid_phone", f"phone must be a UK mobile number, got {phone}")
    return phone
