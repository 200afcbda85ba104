from datetime import date, datetime
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import BigInteger, Column, ForeignKey, Identity, Index, Table, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tuppence.core.database import Base, CreatedAt, OwnerId, PrimaryKey
from tuppence.orders.models import Order
from tuppence.providers.models import Provider
from tuppence.tasks.enums import (
    CostPeriod,
    Decision,
    DecisionKind,
    DisputeReason,
    EmailStatus,
    EventKind,
    LetterKind,
    OfferKind,
    OutcomeKind,
    QueueReason,
    Remedy,
    TaskStatus,
    TaskType,
)
from tuppence.uploads.models import Upload
from tuppence.users.models import User

EventId = Annotated[
    UUID, mapped_column(ForeignKey("task_events.id", ondelete="CASCADE"), primary_key=True)
]
OperatorId = Annotated[
    UUID | None, mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
]

task_attachments = Table(
    "task_attachments",
    Base.metadata,
    Column("task_id", ForeignKey("tasks.id", ondelete="CASCADE"), primary_key=True),
    Column("upload_id", ForeignKey("uploads.id", ondelete="CASCADE"), primary_key=True, index=True),
)


class TaskEmail(Base):
    """A letter to the provider or, with the status RECEIVED, a reply."""

    __tablename__ = "task_emails"

    event_id: Mapped[EventId]
    status: Mapped[EmailStatus]
    letter_kind: Mapped[LetterKind | None]
    # A letter gets these two on its first attempt. `address` is the provider's.
    message_id: Mapped[str | None] = mapped_column(index=True)
    address: Mapped[str | None]
    subject: Mapped[str]
    body: Mapped[str]
    upload_ids: Mapped[list[str]] = mapped_column(default=list)
    # Replies only. `amount_pence` is the sum that the parser read.
    is_verified: Mapped[bool | None]
    amount_pence: Mapped[int | None]


class TaskOffer(Base):
    __tablename__ = "task_offers"

    event_id: Mapped[EventId]
    kind: Mapped[OfferKind]
    # The monthly price, refund, voucher value or exit fee. Zero for a replacement.
    amount_pence: Mapped[int]
    term_months: Mapped[int | None]
    setup_pence: Mapped[int]
    annual_rise_pence: Mapped[int]
    # The last day on which the user can respond.
    expires_date: Mapped[date | None]
    # How much less the best deal elsewhere cost over the same term when the offer arrived.
    switching_saving_pence: Mapped[int | None]


class TaskEvent(Base):
    __tablename__ = "task_events"

    id: Mapped[PrimaryKey]
    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id", ondelete="CASCADE"), index=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    at: Mapped[CreatedAt]
    kind: Mapped[EventKind]
    title: Mapped[str]
    body: Mapped[str]
    decision: Mapped[Decision | None]
    decision_kind: Mapped[DecisionKind | None]
    # Shaped as `Letter`: what the user is asked to send, for DecisionKind.ACCOUNT_HOLDER.
    own_letter: Mapped[dict[str, Any] | None]
    is_internal: Mapped[bool] = mapped_column(default=False)
    operator_id: Mapped[OperatorId]

    operator: Mapped[User | None] = relationship()
    email: Mapped[TaskEmail | None] = relationship(lazy="joined", cascade="all, delete-orphan")
    offer: Mapped[TaskOffer | None] = relationship(lazy="joined", cascade="all, delete-orphan")

    @property
    def amount_pence(self) -> int | None:
        """The sum that the parser read in this event's reply."""
        return self.email.amount_pence if self.email else None


class TaskOutcome(Base):
    """What a succeeded task achieved."""

    __tablename__ = "task_outcomes"

    task_id: Mapped[UUID] = mapped_column(
        ForeignKey("tasks.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[OutcomeKind]
    # The new monthly price, refund or voucher value. Otherwise zero.
    amount_pence: Mapped[int]
    term_months: Mapped[int | None]
    setup_pence: Mapped[int]
    annual_rise_pence: Mapped[int]
    exit_fee_pence: Mapped[int]
    end_date: Mapped[date | None]
    final_payment_pence: Mapped[int | None]
    confirmed_date: Mapped[date]
    # The user says that it did not happen, and no operator has found otherwise.
    is_contested: Mapped[bool]
    is_fee_refunded: Mapped[bool]


class Task(Base):
    __tablename__ = "tasks"
    __table_args__ = (
        Index(None, "user_id", "updated_at", "id"),
        Index(None, "user_id", "type", "updated_at", "id"),
        Index(None, "user_id", "closed_at", "id"),
        Index(None, "status", "updated_at", "id"),
        # The console's Waiting list. The included columns let its count read only the index.
        Index(
            None,
            "updated_at",
            "id",
            postgresql_include=["approved_at", "closed_at", "queued_at", "snooze_ends_at"],
            postgresql_where=text(
                "(approved_at IS NOT NULL AND closed_at IS NULL AND queued_at IS NULL)"
                " OR snooze_ends_at IS NOT NULL"
            ),
        ),
        Index(
            None, "reference", postgresql_using="gin", postgresql_ops={"reference": "gin_trgm_ops"}
        ),
        Index(None, "queued_at", "id", postgresql_where=text("queued_at IS NOT NULL")),
        Index(None, "closed_at", "id", postgresql_where=text("closed_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(index=False)
    reference: Mapped[str] = mapped_column(unique=True)
    # The secret part of the plus address to which the provider replies.
    reply_token: Mapped[str] = mapped_column(unique=True)
    type: Mapped[TaskType]
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.DRAFT)

    provider_id: Mapped[UUID | None] = mapped_column(ForeignKey("providers.id"), index=True)
    order_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("orders.id", ondelete="CASCADE"), index=True
    )
    description: Mapped[str] = mapped_column(default="")
    account_number: Mapped[str | None]
    plan_name: Mapped[str | None]
    speed_mbps: Mapped[int | None]
    data_gb: Mapped[int | None]
    # `cost_pence` is per `cost_period`, as the user entered it.
    cost_pence: Mapped[int | None]
    cost_period: Mapped[CostPeriod] = mapped_column(default=CostPeriod.MONTHLY)
    monthly_cost_pence: Mapped[int | None]
    contract_end_date: Mapped[date | None]
    dispute_reason: Mapped[DisputeReason | None]
    remedy: Mapped[Remedy] = mapped_column(default=Remedy.REFUND)
    claimed_pence: Mapped[int | None]
    incident_date: Mapped[date | None]
    cancellation_date: Mapped[date | None]
    merchant_key: Mapped[str | None]
    # Not a foreign key, because alerts depend on tasks and not the reverse.
    alert_id: Mapped[UUID | None]

    # Shaped as `TaskTerms`. Frozen by the approval.
    terms: Mapped[dict[str, Any] | None]
    terms_version: Mapped[int] = mapped_column(default=0)
    authorised_scope: Mapped[str] = mapped_column(default="")
    approved_at: Mapped[datetime | None]

    follow_up_count: Mapped[int] = mapped_column(default=0)
    follow_up_date: Mapped[date | None]
    escalation_date: Mapped[date | None]
    # When to remind the user of the pending request. None once the reminder has been sent.
    decision_reminder_date: Mapped[date | None]

    queue_reason: Mapped[QueueReason | None]
    queued_at: Mapped[datetime | None]
    snooze_ends_at: Mapped[datetime | None]
    assignee_id: Mapped[OperatorId]

    # The money recovered, or the monthly saving.
    outcome_pence: Mapped[int | None]
    fee_pence: Mapped[int | None]
    closed_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
    # The last change that the user can see.
    updated_at: Mapped[CreatedAt]

    user: Mapped[User] = relationship(foreign_keys="Task.user_id")
    assignee: Mapped[User | None] = relationship(foreign_keys="Task.assignee_id")
    provider: Mapped[Provider | None] = relationship(lazy="joined")
    order: Mapped[Order | None] = relationship()
    outcome: Mapped[TaskOutcome | None] = relationship(lazy="joined", cascade="all, delete-orphan")
    attachments: Mapped[list[Upload]] = relationship(
        secondary=task_attachments, order_by=(Upload.created_at, Upload.id)
    )
    events: Mapped[list[TaskEvent]] = relationship(
        order_by=TaskEvent.sequence_number, cascade="all, delete-orphan"
    )

    def require_provider(self) -> Provider:
        """Return the provider, which every task has once it is submitted for approval."""
        if self.provider is None:
            raise ValueError(f"task {self.id} has no provider in status {self.status}")
        return self.provider

    @property
    def provider_name(self) -> str:
        return self.require_provider().name

    @property
    def emails(self) -> list[TaskEmail]:
        return [event.email for event in self.events if event.email is not None]

    @property
    def letters(self) -> list[TaskEmail]:
        return [email for email in self.emails if email.letter_kind is not None]

    @property
    def pending_event(self) -> TaskEvent | None:
        return next((event for event in self.events if event.decision is Decision.PENDING), None)

    @property
    def accepted_offer(self) -> TaskOffer | None:
        """The last offer to which the user responded, if they accepted it."""
        for event in reversed(self.events):
            if event.offer is not None and event.decision in (Decision.ACCEPTED, Decision.REJECTED):
                return event.offer if event.decision is Decision.ACCEPTED else None
        return None
