import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Column, ForeignKey, Index, Table, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tuppence.banking.transactions import Flag
from tuppence.core.database import Base, CreatedAt, OwnerId, PrimaryKey

# Overlapping statements share rows, so deleting one must keep those that another contains.
statement_transactions = Table(
    "statement_transactions",
    Base.metadata,
    Column("import_id", ForeignKey("statement_imports.id", ondelete="CASCADE"), primary_key=True),
    Column(
        "transaction_id",
        ForeignKey("transactions.id", ondelete="CASCADE"),
        primary_key=True,
        index=True,
    ),
)


class BankAccount(Base):
    """Belongs to the user and not to a connection, so it survives reconnecting."""

    __tablename__ = "bank_accounts"
    __table_args__ = (UniqueConstraint("user_id", "external_key"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(index=False)
    name: Mapped[str]
    # Identifies the account across consents. None for one that the user named for statements.
    external_key: Mapped[str | None]
    created_at: Mapped[CreatedAt]


class Transaction(Base):
    __tablename__ = "transactions"
    __table_args__ = (Index(None, "account_id", "date"),)

    id: Mapped[PrimaryKey]
    account_id: Mapped[UUID] = mapped_column(ForeignKey("bank_accounts.id", ondelete="CASCADE"))
    date: Mapped[datetime.date]
    # Money out is positive.
    amount_pence: Mapped[int] = mapped_column(BigInteger)
    description: Mapped[str]
    is_pending: Mapped[bool] = mapped_column(default=False)
    flag: Mapped[Flag] = mapped_column(default=Flag.NONE)
    external_id: Mapped[str | None]
    # A connection reported it, so it stays when a statement that contains it is deleted.
    is_synced: Mapped[bool]


class StatementImport(Base):
    __tablename__ = "statement_imports"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(index=False)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("bank_accounts.id", ondelete="CASCADE"), index=True
    )
    file_name: Mapped[str]
    start_date: Mapped[datetime.date]
    end_date: Mapped[datetime.date]
    transaction_count: Mapped[int]
    created_at: Mapped[CreatedAt]

    account: Mapped[BankAccount] = relationship(lazy="joined", innerjoin=True)
