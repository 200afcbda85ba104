from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tuppence.core.database import Base, PrimaryKey


class Sector(StrEnum):
    BROADBAND = "broadband"
    MOBILE = "mobile"
    TV = "tv"
    ENERGY = "energy"
    WATER = "water"
    INSURANCE = "insurance"
    BANKING = "banking"
    STREAMING = "streaming"
    GYM = "gym"
    SUBSCRIPTION = "subscription"
    RETAIL = "retail"


class DisputeScheme(StrEnum):
    COMMUNICATIONS_OMBUDSMAN = "communications_ombudsman"
    CISAS = "cisas"
    ENERGY_OMBUDSMAN = "energy_ombudsman"
    FINANCIAL_OMBUDSMAN = "financial_ombudsman"
    CCW = "ccw"


class Provider(Base):
    """One company in one sector. Sky TV, Sky Broadband and Sky Mobile are three records."""

    __tablename__ = "providers"

    id: Mapped[PrimaryKey]
    # A stable key, by which the shipped directory finds its records.
    slug: Mapped[str | None] = mapped_column(unique=True)
    name: Mapped[str]
    aliases: Mapped[list[str]] = mapped_column(default=list)
    sector: Mapped[Sector]
    is_uk: Mapped[bool] = mapped_column(default=True)
    dispute_scheme: Mapped[DisputeScheme | None]
    retailer_id: Mapped[UUID | None] = mapped_column(ForeignKey("retailers.id"), unique=True)
    # Set while a provider that a user typed in awaits an operator's check. Only they can see it.
    suggested_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # Only an operator enters these three.
    contact_email: Mapped[str | None]
    phone: Mapped[str | None]
    reply_domains: Mapped[list[str]] = mapped_column(default=list)

    @property
    def is_pending_review(self) -> bool:
        return self.suggested_by_id is not None

    @property
    def has_contact_address(self) -> bool:
        return self.contact_email is not None
