from datetime import timedelta
from http import HTTPStatus
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, File
from fastapi.responses import JSONResponse

from tuppence.alerts.refresh import refresh_account_alerts
from tuppence.alerts.service import count_visible_alerts
from tuppence.alerts.statements.previews import build_preview, list_booked_rows
from tuppence.alerts.statements.schemas import (
    StatementErrorBody,
    StatementFileInput,
    StatementImportInput,
    StatementImportPage,
    StatementImportResult,
    StatementImportView,
    StatementPreview,
)
from tuppence.banking import statement_imports
from tuppence.banking.statements.errors import StatementError
from tuppence.banking.statements.parser import Statement, read_statement
from tuppence.core.pagination import PageQuery
from tuppence.core.rate_limits import RateLimit, enforce_rate_limit
from tuppence.core.tags import Tag
from tuppence.dependencies import FILE_CONCURRENCY_LIMIT, AppRuntime, DatabaseSession
from tuppence.runtime import Runtime
from tuppence.uploads.files import sanitize_stem
from tuppence.users.dependencies import CurrentUser, CurrentUserId

STATEMENT_LIMIT = RateLimit("statements", max_count=120, window=timedelta(hours=1))
ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {422: {"model": StatementErrorBody}}

router = APIRouter(prefix="/statements")


@router.post(
    "/preview",
    response_model=StatementPreview,
    responses=ERROR_RESPONSES,
    dependencies=[FILE_CONCURRENCY_LIMIT],
)
def preview_statement(
    form: Annotated[StatementFileInput, File()], runtime: AppRuntime, user_id: CurrentUserId
) -> StatementPreview | JSONResponse:
    """Read the file and store nothing."""
    with runtime.open_transaction() as session:
        account_names = statement_imports.list_account_names(session, user_id)
    try:
        return build_preview(_read_file(runtime, user_id, form), account_names)
    except StatementError as error:
        return _create_error_response(error)


@router.post(
    "",
    tags=[Tag.STATEMENTS, Tag.ALERTS],
    status_code=HTTPStatus.CREATED,
    response_model=StatementImportResult,
    responses=ERROR_RESPONSES,
    dependencies=[FILE_CONCURRENCY_LIMIT],
)
def import_statement(
    form: Annotated[StatementImportInput, File()], runtime: AppRuntime, user_id: CurrentUserId
) -> StatementImportResult | JSONResponse:
    try:
        rows = list_booked_rows(_read_file(runtime, user_id, form))
    except StatementError as error:
        return _create_error_response(error)

    file_name = f"{sanitize_stem(form.file.filename or '')}.csv"
    with runtime.open_transaction() as session:
        result = statement_imports.save_import(
            session, user_id, rows, account_name=form.account_name, file_name=file_name
        )
        alert_count = count_visible_alerts(session, refresh_account_alerts(session, result.ledger))
    return StatementImportResult(added_count=len(result.added_rows), new_alert_count=alert_count)


@router.get("", tags=[Tag.STATEMENTS])
def list_statements(
    page: PageQuery, session: DatabaseSession, user: CurrentUser
) -> StatementImportPage:
    imports = statement_imports.list_imports(session, user.id, page)
    views = [StatementImportView.model_validate(record) for record in imports.items]
    return StatementImportPage(items=views, next_cursor=imports.next_cursor)


@router.delete("/{import_id}", tags=[Tag.STATEMENTS, Tag.ALERTS], status_code=HTTPStatus.NO_CONTENT)
def delete_statement(import_id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    if ledger := statement_imports.delete_import(session, user.id, import_id):
        refresh_account_alerts(session, ledger)


def _read_file(runtime: Runtime, user_id: UUID, form: StatementFileInput) -> Statement:
    with runtime.open_transaction() as session:
        enforce_rate_limit(session, STATEMENT_LIMIT, str(user_id))
    return read_statement(form.file.file.read(), is_spending_positive=form.is_spending_positive)


def _create_error_response(error: StatementError) -> JSONResponse:
    body = StatementErrorBody(code=error.code, detail=str(error), line_number=error.line_number)
    return JSONResponse(body.model_dump(mode="json"), HTTPStatus.UNPROCESSABLE_ENTITY)
