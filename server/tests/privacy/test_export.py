import json
import re

from sqlalchemy.sql.util import find_tables

from tests.support.fees import create_charge
from tests.support.personal_data import list_personal_table_names, populate_account
from tests.support.tasks import create_approved_task, create_operator, open_locked_task
from tests.support.uploads import create_upload
from tests.support.users import create_user, sign_in
from tuppence.privacy.export_sections import STATEMENTS_BY_SECTION
from tuppence.privacy.router import EXPORT_LIMIT
from tuppence.tasks.operations import add_note

UNEXPORTED_TABLE_NAMES = {
    # Has a row only once the account is closed.
    "account_deletions",
    # These two hold only the ids of exported rows.
    "alert_charges",
    "statement_transactions",
}
SECRET_COLUMN_PATTERN = re.compile(r"token|secret|hash|digest|nonce|password")


def list_populated_sections(entries):
    return {name for name, rows in json.loads(entries["your-data.json"]).items() if rows}


def test_export_reads_every_personal_table():
    exported_names = {
        table.name
        for statement in STATEMENTS_BY_SECTION.values()
        for from_clause in statement.get_final_froms()
        for table in find_tables(from_clause)
    }

    assert list_personal_table_names() - exported_names == UNEXPORTED_TABLE_NAMES


def test_export_selects_no_secret_column():
    column_names = {
        column.key
        for statement in STATEMENTS_BY_SECTION.values()
        for column in statement.selected_columns
    }

    assert list(filter(SECRET_COLUMN_PATTERN.search, column_names)) == []


def test_export_of_populated_account_fills_every_section(session, user, client, fetch_export):
    populate_account(session, user, client)

    assert list_populated_sections(fetch_export()) == set(STATEMENTS_BY_SECTION)


def test_export_omits_other_users_data(app, session, fetch_export):
    other_user = create_user(session, name="Jo Patel")
    populate_account(session, other_user, sign_in(app, session, other_user))

    entries = fetch_export()

    assert set(entries) == {"your-data.html", "your-data.json"}
    assert list_populated_sections(entries) == {"account", "addresses", "sign_ins"}
    assert b"Jo Patel" not in entries["your-data.json"]


def test_export_omits_internal_notes_and_operator(session, user, fetch_export):
    task = create_approved_task(session, user)
    operator = create_operator(session)
    with open_locked_task(session, task):
        add_note(session, task, operator, "Public note", is_call=False, is_internal=False)
        add_note(session, task, operator, "Internal remark", is_call=False, is_internal=True)

    text = b"".join(fetch_export().values()).decode()

    assert "Public note" in text
    assert [
        value for value in ("Internal remark", operator.name, str(operator.id)) if value in text
    ] == []


def test_export_includes_upload_under_generated_name(session, user, fetch_export):
    upload = create_upload(session, user, file_name="../bill.jpg")

    assert fetch_export()["files/1.jpg"] == upload.content


def test_export_page_formats_money_and_escapes_text(session, user, fetch_export):
    create_charge(session, user, 123456, description="<b>Shop</b>")

    page = fetch_export()["your-data.html"].decode()

    assert "£1,234.56" in page
    assert "&lt;b&gt;Shop" in page


def test_export_is_rate_limited(client, fetch_export):
    for _ in range(EXPORT_LIMIT.max_count):
        fetch_export()

    assert client.get("/me/export").status_code == 429
