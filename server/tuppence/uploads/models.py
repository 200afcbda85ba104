from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tuppence.core.database import Base, CreatedAt, OwnerId, PrimaryKey


class Upload(Base):
    __tablename__ = "uploads"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("NOT is_attached")),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId]
    file_name: Mapped[str]
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    page_count: Mapped[int] = mapped_column(default=1)
    content: Mapped[bytes] = mapped_column(deferred=True)
    # Set once a task holds the file. Other uploads are deleted after a retention period.
    is_attached: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
