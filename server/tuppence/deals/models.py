from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tuppence.core.database import Base, CreatedAt, OwnerId, PrimaryKey
from tuppence.deals.pricing import PriceTerms
from tuppence.providers.models import Provider, Sector

REMINDER_NOTICE = timedelta(days=40)


class Deal(Base):
    __tablename__ = "deals"
    __table_args__ = (Index(None, "sector", "monthly_pence"), Index(None, "created_at", "id"))

    id: Mapped[PrimaryKey]
    # Equal for two rows that describe the same plan, whatever its price.
    identity_key: Mapped[str] = mapped_column(unique=True)
    provider_name: Mapped[str]
    plan_name: Mapped[str]
    sector: Mapped[Sector]
    monthly_pence: Mapped[int]
    term_months: Mapped[int]
    setup_pence: Mapped[int]
    annual_rise_pence: Mapped[int]
    speed_mbps: Mapped[int | None]
    data_gb: Mapped[int | None]
    url: Mapped[str | None]
    # The last day on which the deal is offered.
    expiry_date: Mapped[date]
    created_at: Mapped[CreatedAt]

    @property
    def price_terms(self) -> PriceTerms:
        return PriceTerms(
            self.monthly_pence, self.term_months, self.setup_pence, self.annual_rise_pence
        )


class ContractReminder(Base):
    __tablename__ = "contract_reminders"
    __table_args__ = (UniqueConstraint("user_id", "provider_id", "contract_end_date"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId]
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id", ondelete="CASCADE"))
    contract_end_date: Mapped[date] = mapped_column(index=True)
    sent_at: Mapped[datetime | None]

    provider: Mapped[Provider] = relationship(lazy="joined", innerjoin=True)

    @property
    def reminder_date(self) -> date:
        return self.contract_end_date - REMINDER_NOTICE

    @property
    def is_sent(self) -> bool:
        return self.sent_at is not None
