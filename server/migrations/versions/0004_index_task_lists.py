"""Index the savings list, the console's Waiting list and its search by reference"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index("ix_tasks_user_id_closed_at_id", "tasks", ["user_id", "closed_at", "id"])
    op.create_index(
        "ix_tasks_updated_at_id",
        "tasks",
        ["updated_at", "id"],
        postgresql_include=["approved_at", "closed_at", "queued_at", "snooze_ends_at"],
        postgresql_where=sa.text(
            "(approved_at IS NOT NULL AND closed_at IS NULL AND queued_at IS NULL)"
            " OR snooze_ends_at IS NOT NULL"
        ),
    )
    op.create_index(
        "ix_tasks_reference",
        "tasks",
        ["reference"],
        postgresql_using="gin",
        postgresql_ops={"reference": "gin_trgm_ops"},
    )


def downgrade() -> None:
    op.drop_index("ix_tasks_reference")
    op.drop_index("ix_tasks_updated_at_id")
    op.drop_index("ix_tasks_user_id_closed_at_id")
