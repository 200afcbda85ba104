"""The directory of real providers that ships in directory.csv."""

import csv
from dataclasses import asdict, dataclass
from functools import cache
from pathlib import Path

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tuppence.providers.models import DisputeScheme, Provider, Sector

DIRECTORY_PATH = Path(__file__).with_name("directory.csv")


@dataclass(frozen=True)
class DirectoryEntry:
    slug: str
    name: str
    aliases: tuple[str, ...]
    sector: Sector
    is_uk: bool
    dispute_scheme: DisputeScheme | None


@cache
def load_directory() -> tuple[DirectoryEntry, ...]:
    with DIRECTORY_PATH.open(encoding="utf-8", newline="") as file:
        return tuple(_parse_entry(row) for row in csv.DictReader(file))


def sync_provider_directory(session: Session) -> None:
    """Insert or update every entry. Contact details and a stored dispute scheme are kept."""
    statement = insert(Provider)
    entry = statement.excluded
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[Provider.slug],
            set_={
                "name": entry.name,
                "aliases": entry.aliases,
                "sector": entry.sector,
                "is_uk": entry.is_uk,
                "dispute_scheme": func.coalesce(Provider.dispute_scheme, entry.dispute_scheme),
            },
        ),
        [asdict(entry) for entry in load_directory()],
    )


def _parse_entry(row: dict[str, str]) -> DirectoryEntry:
    return DirectoryEntry(
        slug=row["slug"],
        name=row["name"],
        aliases=tuple(filter(None, row["aliases"].split("|"))),
        sector=Sector(row["sector"]),
        is_uk=row["country"] == "GB",
        dispute_scheme=DisputeScheme(row["dispute_scheme"]) if row["dispute_scheme"] else None,
    )
