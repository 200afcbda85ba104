"""Six-digit phone codes, with five attempts per number."""

import secrets
from datetime import timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tuppence.auth.models import PhoneCode
from tuppence.core.clock import get_now
from tuppence.core.errors import ApiError, BadRequestError, RateLimitError
from tuppence.core.outbox import enqueue_job

SEND_PHONE_CODE_JOB = "send_phone_code"
CODE_LIFETIME_MINUTES = 10
CODE_LENGTH = 6
MAX_ATTEMPT_COUNT = 5


def create_code(session: Session, phone: str) -> None:
    """Queue a new code. Failed attempts carry over while the previous code is unexpired."""
    now = get_now()
    # The no-op update locks and returns the row where it already exists.
    phone_code = session.scalars(
        insert(PhoneCode)
        .values(phone=phone, expires_at=now)
        .on_conflict_do_update(index_elements=[PhoneCode.phone], set_={"phone": phone})
        .returning(PhoneCode)
    ).one()
    if phone_code.expires_at <= now:
        phone_code.failed_attempt_count = 0
    if phone_code.failed_attempt_count >= MAX_ATTEMPT_COUNT:
        raise _create_locked_error()

    phone_code.code_hash = None
    phone_code.expires_at = now + timedelta(minutes=CODE_LIFETIME_MINUTES)
    enqueue_job(session, SEND_PHONE_CODE_JOB, phone_code.id)


def issue_code(phone_code: PhoneCode) -> str:
    """Return a new code for `phone_code`, replacing any earlier one."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    phone_code.code_hash = pbkdf2_sha256.hash(code)
    return code


def consume_code(session: Session, phone: str, code: str) -> ApiError | None:
    """Return the reason for refusing `code`, if any. Raising would roll the attempt count back."""
    phone_code = session.scalar(select(PhoneCode).filter_by(phone=phone).with_for_update())
    if phone_code is None or phone_code.expires_at <= get_now():
        return BadRequestError("code_expired", "phone has no unexpired code")
    if phone_code.failed_attempt_count >= MAX_ATTEMPT_COUNT:
        return _create_locked_error()

    if phone_code.code_hash and pbkdf2_sha256.verify(code, phone_code.code_hash):
        session.delete(phone_code)
        return None

    phone_code.failed_attempt_count += 1
    remaining_count = MAX_ATTEMPT_COUNT - phone_code.failed_attempt_count
    if remaining_count == 0:
        return _create_locked_error()
    return BadRequestError(
        "code_incorrect", f"code is incorrect; {remaining_count} attempts remain"
    )


def _create_locked_error() -> ApiError:
    return RateLimitError("code_locked", f"all {MAX_ATTEMPT_COUNT} attempts for phone are used")
