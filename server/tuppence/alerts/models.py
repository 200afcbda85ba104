from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Column, ForeignKey, Index, Table
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tuppence.banking.models import BankAccount
from tuppence.core.database import Base, OwnerId, PrimaryKey
from tuppence.providers.models import Provider


class AlertKind(StrEnum):
    """In order of urgency."""

    CHARGED_AFTER_CANCELLATION = "charged_after_cancellation"
    DUPLICATE = "duplicate"
    RISING = "rising"
    RECURRING = "recurring"


# A series has one alert, which moves between these kinds. It is also the user's subscription.
SERIES_KINDS = (AlertKind.RISING, AlertKind.RECURRING)

alert_charges = Table(
    "alert_charges",
    Base.metadata,
    Column("alert_id", ForeignKey("alerts.id", ondelete="CASCADE"), primary_key=True),
    Column(
        "transaction_id",
        ForeignKey("transactions.id", ondelete="CASCADE"),
        primary_key=True,
        index=True,
    ),
)


class Alert(Base):
    __tablename__ = "alerts"
    __table_args__ = (Index(None, "user_id", "occurred_at", "id"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(index=False)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("bank_accounts.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[AlertKind]
    merchant_key: Mapped[str]
    merchant: Mapped[str]
    provider_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("providers.id", ondelete="SET NULL"), index=True
    )
    # One duplicate, a series' latest payment, or the total taken after a cancellation.
    amount_pence: Mapped[int] = mapped_column(BigInteger)
    # The payment before a rise.
    previous_amount_pence: Mapped[int | None] = mapped_column(BigInteger)
    cancellation_date: Mapped[date | None]
    # The start of the day of the rise, a series' first payment, or otherwise the latest charge.
    occurred_at: Mapped[datetime]
    # A further rise raises the same alert again, which updates this.
    raised_at: Mapped[datetime]
    dismissed: Mapped[bool]

    account: Mapped[BankAccount] = relationship(lazy="joined", innerjoin=True)
    provider: Mapped[Provider | None] = relationship(lazy="joined")


class IgnoredMerchant(Base):
    """The user expects repeated charges from this merchant, such as bus fares."""

    __tablename__ = "ignored_merchants"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True, index=False)
    merchant_key: Mapped[str] = mapped_column(primary_key=True)
