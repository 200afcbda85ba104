from tuppence.core.migrations import migrate_database

INSERT_USER = """
    INSERT INTO users (id, auth_uid, name, role, created_at)
    VALUES (%(id)s, 'email:sam@example.com', 'Sam', 'user', now())
"""
INSERT_TASK = """
    INSERT INTO tasks (
        id, user_id, reference, reply_token, type, status, description, cost_period, remedy,
        terms_version, authorised_scope, follow_up_count, approved_at, created_at, updated_at
    )
    VALUES (
        %(id)s, %(id)s, 'TP-BCD234', 'token', 'bill', 'in_progress', '', 'monthly', 'refund',
        1, '', 0, now(), now(), now()
    )
"""


def test_stored_task_is_found_by_part_of_its_reference_after_the_upgrade(open_database_at):
    url, connection = open_database_at("0003")
    for statement in (INSERT_USER, INSERT_TASK):
        connection.execute(statement, {"id": "00000000-0000-4000-8000-000000000001"})
    expected = connection.execute("SELECT * FROM tasks").fetchall()

    migrate_database(url, "0004")

    connection.execute("SET enable_seqscan = off")
    query = "SELECT * FROM tasks WHERE reference ILIKE '%bcd2%'"
    assert connection.execute(query).fetchall() == expected
