"""Keep a name's leading number in stored merchant keys

The key of "365 GAMES" was "games" and is now "365games". Keys must equal those that the running
code computes, so this imports its function.
"""

import re
from collections.abc import Iterator

import sqlalchemy as sa
from alembic import op

from tuppence.banking.merchants import normalize_merchant

revision = "0003"
down_revision = "0002"

# Newest first, so that the latest charge decides between two merchants.
SELECT_CHARGES = sa.text(r"""
    SELECT user_id, description, array_agg(transactions.id) AS ids,
        array_agg(DISTINCT amount_pence) AS amounts
    FROM transactions JOIN bank_accounts ON bank_accounts.id = account_id
    WHERE description ~ '(?<!\d)[1-9]\d\d(?!\d)' AND amount_pence > 0
    GROUP BY user_id, description ORDER BY max(date) DESC
""")
# The old key stays, because it can also be that of a merchant without a number.
COPY_IGNORED_MERCHANT = sa.text("""
    INSERT INTO ignored_merchants (user_id, merchant_key)
    SELECT user_id, :new_key FROM ignored_merchants
    WHERE user_id = :user_id AND merchant_key = :old_key
    ON CONFLICT DO NOTHING
""")
UPDATE_ALERTS = sa.text("""
    UPDATE alerts SET merchant_key = :new_key
    WHERE merchant_key = :old_key
        AND id IN (SELECT alert_id FROM alert_charges WHERE transaction_id = ANY(:ids))
""")
UPDATE_TASKS = sa.text("""
    UPDATE tasks SET merchant_key = :new_key
    WHERE user_id = :user_id AND merchant_key = :old_key
        AND (cost_pence = ANY(:amounts) OR NOT :needs_equal_cost)
""")


def upgrade() -> None:
    connection = op.get_bind()
    changes = list(generate_changes(connection))
    if not changes:
        return
    connection.execute(COPY_IGNORED_MERCHANT, changes)
    connection.execute(UPDATE_ALERTS, changes)
    # Of two merchants that shared a key, a task goes to the one that charged its cost.
    for needs_equal_cost in (True, False):
        parameters = [change | {"needs_equal_cost": needs_equal_cost} for change in changes]
        connection.execute(UPDATE_TASKS, parameters)


def downgrade() -> None:
    for table_name in ("alerts", "tasks"):
        op.execute(
            f"UPDATE {table_name} SET merchant_key = substr(merchant_key, 4)"
            r" WHERE merchant_key ~ '^[1-9]\d\d[a-z]'"
        )


def generate_changes(connection: sa.Connection) -> Iterator[dict[str, object]]:
    for row in connection.execute(SELECT_CHARGES).mappings():
        new_key = normalize_merchant(row["description"])
        if number := re.match(r"[1-9]\d\d", new_key):
            old_key = normalize_merchant(re.sub(rf"\b{number[0]}\b", "", row["description"]))
            if old_key and old_key != new_key:
                yield {**row, "old_key": old_key, "new_key": new_key}
