"""Opens a feed and chooses its reader by content, since a download has no file extension."""

import gzip
import zlib
from collections.abc import Iterator
from datetime import datetime
from pathlib import Path
from typing import BinaryIO, cast

from tuppence.catalog.feeds.awin import convert_awin_record, is_awin_record
from tuppence.catalog.feeds.delimited_reader import read_delimited_records
from tuppence.catalog.feeds.google import build_feed_row
from tuppence.catalog.feeds.rows import FeedError, FeedRecord, FeedRow, FeedRowError
from tuppence.catalog.feeds.xml_reader import read_xml_records
from tuppence.core.clock import get_now

GZIP_SIGNATURE = b"\x1f\x8b"
BYTE_ORDER_MARKS_AND_SPACE = b"\xef\xbb\xbf\xff\xfe\x00 \t\r\n"
SIGNATURE_SEARCH_BYTES = 1024


def parse_feed(path: Path | str, now: datetime | None = None) -> Iterator[FeedRow | FeedRowError]:
    """Yield one value per item, priced as at `now`. Raise FeedError if the file is broken."""
    now = now or get_now()
    try:
        with open_feed(Path(path)) as stream:
            for record in read_records(stream):
                yield parse_record(record, now) if isinstance(record, FeedRecord) else record
    except (EOFError, gzip.BadGzipFile, zlib.error) as error:
        raise FeedError(f"gzip data is truncated or corrupt: {error}") from error


def open_feed(path: Path) -> BinaryIO:
    with path.open("rb") as stream:
        is_compressed = stream.read(len(GZIP_SIGNATURE)) == GZIP_SIGNATURE
    return cast(BinaryIO, gzip.open(path)) if is_compressed else path.open("rb")


def read_records(stream: BinaryIO) -> Iterator[FeedRecord | FeedRowError]:
    prefix = stream.read(SIGNATURE_SEARCH_BYTES)
    if not prefix:
        raise FeedError("file is empty")
    if prefix.lstrip(BYTE_ORDER_MARKS_AND_SPACE).startswith(b"<"):
        # Templates often print a blank line before the XML declaration, which XML forbids.
        stream.seek(len(prefix) - len(prefix.lstrip()))
        return read_xml_records(stream)
    stream.seek(0)
    return read_delimited_records(stream)


def parse_record(record: FeedRecord, now: datetime) -> FeedRow | FeedRowError:
    if is_awin_record(record):
        record = convert_awin_record(record)
    try:
        return build_feed_row(record, now)
    except ValueError as error:
        return FeedRowError(record.line_number, record.get_value("id"), str(error))
