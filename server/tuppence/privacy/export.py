"""Writes a user's data as a ZIP file: a page to read, the same data as JSON, and their uploads."""

from mimetypes import guess_extension
from typing import IO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from pydantic_core import to_json
from sqlalchemy import select
from sqlalchemy.orm import Session

from tuppence.privacy.export_page import RowsBySection, render_export_page
from tuppence.privacy.export_sections import STATEMENTS_BY_SECTION
from tuppence.uploads.models import Upload


def write_export(session: Session, user_id: UUID, output_file: IO[bytes]) -> None:
    rows_by_section: RowsBySection = {
        name: [row._asdict() for row in session.execute(statement, {"user_id": user_id})]
        for name, statement in STATEMENTS_BY_SECTION.items()
    }
    with ZipFile(output_file, "w", ZIP_DEFLATED) as archive:
        archive.writestr("your-data.html", render_export_page(rows_by_section))
        archive.writestr("your-data.json", to_json(rows_by_section, indent=2))
        _write_uploads(session, user_id, archive)


def _write_uploads(session: Session, user_id: UUID, archive: ZipFile) -> None:
    """Entries are numbered in the order of the `files` section, as file names are untrusted."""
    statement = (
        select(Upload.content_type, Upload.content)
        .filter_by(user_id=user_id)
        .order_by(Upload.created_at, Upload.id)
        .execution_options(yield_per=1)
    )
    for number, (content_type, content) in enumerate(session.execute(statement), 1):
        archive.writestr(f"files/{number}{guess_extension(content_type)}", content, ZIP_STORED)
