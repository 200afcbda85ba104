from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from tuppence.core.database import Base, OwnerId


class TasteProfile(Base):
    __tablename__ = "taste_profiles"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True, index=False)
    styles: Mapped[list[str]] = mapped_column(default=list)
    likes: Mapped[list[str]] = mapped_column(default=list)
    dislikes: Mapped[list[str]] = mapped_column(default=list)
    budget_min_pence: Mapped[int] = mapped_column(default=0)
    # None means no upper bound.
    budget_max_pence: Mapped[int | None]
    test_completed_at: Mapped[datetime | None]
