"""Presents exported rows in the user's terms: pounds, UK dates and no ids."""

from datetime import date, datetime
from enum import StrEnum
from functools import lru_cache
from typing import Any

from pydantic.alias_generators import to_snake

from tuppence.core.clock import UK_TIME_ZONE, get_now
from tuppence.core.dates import format_long_date
from tuppence.core.money import format_pence
from tuppence.core.templating import render_template

RowsBySection = dict[str, list[dict[str, Any]]]

# Column names are in snake case, and the keys within JSON columns can be in camel case.
JSON_ONLY_SUFFIXES = ("_id", "_ids", "Id", "Ids", "image_url", "imageUrl", "details")
PENCE_SUFFIXES = ("_pence", "Pence")


def render_export_page(rows_by_section: RowsBySection) -> str:
    return render_template(
        "privacy/templates/export.html",
        created_at=_format_value(get_now()),
        sections=_format_fields(rows_by_section),
    )


def _format_fields(fields: dict[str, Any]) -> dict[str, object]:
    return {
        _format_label(name): format_pence(value)
        if name.endswith(PENCE_SUFFIXES)
        else _format_value(value)
        for name, value in fields.items()
        if value not in (None, "", [], {}) and not name.endswith(JSON_ONLY_SUFFIXES)
    }


@lru_cache(maxsize=1024)
def _format_label(name: str) -> str:
    return to_snake(name).removeprefix("is_").removesuffix("_pence").replace("_", " ").capitalize()


def _format_value(value: object) -> object:
    if isinstance(value, dict):
        return _format_fields(value)
    if isinstance(value, list):
        return [_format_value(item) for item in value]
    return _format_scalar(value)


def _format_scalar(value: object) -> str:
    match value:
        case bool():
            return "Yes" if value else "No"
        case datetime():
            uk_time = value.astimezone(UK_TIME_ZONE)
            return f"{format_long_date(uk_time.date())} at {uk_time:%H:%M}"
        case date():
            return format_long_date(value)
        case StrEnum():
            return _format_label(value.value)
        case _:
            return str(value)
