from sqlalchemy.orm import Mapped, mapped_column

from tuppence.core.database import Base, CreatedAt, OwnerId


class AccountDeletion(Base):
    """Marks a closed account that awaits its purge."""

    __tablename__ = "account_deletions"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True, index=False)
    requested_at: Mapped[CreatedAt]
