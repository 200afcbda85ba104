"""The demo banks' consents, in their own schema of the development database."""

from datetime import date, datetime, timedelta
from enum import StrEnum
from secrets import token_urlsafe
from uuid import uuid4

from sqlalchemy import MetaData, func, select
from sqlalchemy.orm import DeclarativeBase, Mapped, Session, mapped_column
from sqlalchemy.schema import CreateSchema

from dev.bank.definitions import DemoBank
from tuppence.banking.provider import BankTokens
from tuppence.core.clock import get_now, get_uk_date
from tuppence.core.database import Base, CreatedAt

SCHEMA_NAME = "demo_bank"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=5)


class ConsentStatus(StrEnum):
    AWAITING_AUTHORIZATION = "AWAU"
    AUTHORIZED = "AUTH"
    REJECTED = "RJCT"
    CANCELED = "CANC"
    EXPIRED = "EXPD"


class DemoBankBase(DeclarativeBase):
    metadata = MetaData(schema=SCHEMA_NAME)
    type_annotation_map = Base.type_annotation_map


class DemoConsent(DemoBankBase):
    __tablename__ = "consents"

    id: Mapped[str] = mapped_column(primary_key=True)
    bank_id: Mapped[str]
    status: Mapped[ConsentStatus] = mapped_column(default=ConsentStatus.AWAITING_AUTHORIZATION)
    permissions: Mapped[list[str]]
    created_at: Mapped[CreatedAt]
    code: Mapped[str | None]
    access_token: Mapped[str | None]
    access_expires_at: Mapped[datetime | None]
    refresh_token: Mapped[str | None]


def create_schema(session: Session) -> None:
    session.execute(CreateSchema(SCHEMA_NAME, if_not_exists=True))
    DemoBankBase.metadata.create_all(session.connection())


def add_consent(session: Session, bank: DemoBank, permissions: list[str]) -> DemoConsent:
    consent = DemoConsent(id=f"aac-{uuid4()}", bank_id=bank.id, permissions=permissions)
    session.add(consent)
    session.flush()
    return consent


def issue_tokens(consent: DemoConsent) -> BankTokens:
    """Codes and refresh tokens are single-use."""
    consent.code = None
    consent.access_token, consent.refresh_token = token_urlsafe(), token_urlsafe()
    consent.access_expires_at = get_now() + ACCESS_TOKEN_LIFETIME
    return BankTokens(consent.access_token, consent.refresh_token)


def get_reference_date(session: Session) -> date:
    """The day of the first consent fixes the history, so later consents see the same rows."""
    return get_uk_date(session.scalars(select(func.min(DemoConsent.created_at))).one())
