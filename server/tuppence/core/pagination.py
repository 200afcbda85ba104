"""Keyset pagination, by default newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import Select, asc, desc, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from tuppence.core.errors import InvalidInputError
from tuppence.core.schemas import ApiModel

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


@dataclass(frozen=True)
class RecordPage(Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class Page(ApiModel, Generic[ItemT]):
    """Subclass it (`class OrderPage(Page[OrderView])`) to name the schema in the OpenAPI file."""

    items: list[ItemT]
    next_cursor: str | None


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=200)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageQuery = Annotated[PageRequest, Depends(get_page_request)]


def fetch_page(
    session: Session,
    statement: Select[ItemT],
    page: PageRequest,
    *,
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    is_ascending: bool = False,
) -> RecordPage[ItemT]:
    if page.cursor is not None:
        key, cursor_key = tuple_(time_column, id_column), _decode_cursor(page.cursor)
        statement = statement.where(key > cursor_key if is_ascending else key < cursor_key)
    direction = asc if is_ascending else desc
    statement = statement.order_by(direction(time_column), direction(id_column))
    records = list(session.scalars(statement.limit(page.limit + 1)))
    if len(records) <= page.limit:
        return RecordPage(records, next_cursor=None)

    last_record = records[page.limit - 1]
    next_cursor = _encode_cursor(
        getattr(last_record, time_column.key), getattr(last_record, id_column.key)
    )
    return RecordPage(records[: page.limit], next_cursor)


def _encode_cursor(instant: datetime, record_id: UUID) -> str:
    return urlsafe_b64encode(f"{instant.isoformat()} {record_id}".encode()).decode()


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        instant, record_id = urlsafe_b64decode(cursor).decode().split(" ")
        return datetime.fromisoformat(instant), UUID(record_id)
    except ValueError as error:
        raise InvalidInputError("invalid_cursor", f"cursor {cursor!r} is malformed") from error
