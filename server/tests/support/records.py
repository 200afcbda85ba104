from contextlib import contextmanager

from sqlalchemy import event, select


def save_record(session, record):
    session.add(record)
    session.commit()
    return record


def list_records(session, model, **filters):
    """Return the committed state of every matching row."""
    statement = select(model).filter_by(**filters).execution_options(populate_existing=True)
    return list(session.scalars(statement).unique())


@contextmanager
def record_queries(runtime):
    """Yield a list that collects each SQL statement executed within the block."""
    statements = []

    def append_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(runtime.engine, "before_cursor_execute", append_statement)
    yield statements
    event.remove(runtime.engine, "before_cursor_execute", append_statement)
