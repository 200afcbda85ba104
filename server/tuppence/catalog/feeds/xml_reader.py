"""Streams the items of an RSS or Atom feed."""

from collections.abc import Iterator
from functools import lru_cache
from typing import BinaryIO

from lxml import etree

from tuppence.catalog.feeds.rows import FeedError, FeedRecord, normalize_field_name

GROUP_NAMES = {"shipping", "product_detail"}


def read_xml_records(stream: BinaryIO) -> Iterator[FeedRecord]:
    return map(read_item, iterate_elements(stream, "item", "entry"))


def iterate_elements(stream: BinaryIO, *names: str) -> Iterator[etree._Element]:
    """Yield each element with one of `names`, in any namespace. It is freed after its turn."""
    tags = [f"{{*}}{name}" for name in names]
    try:
        for _, element in etree.iterparse(
            stream, tag=tags, resolve_entities=False, remove_comments=True
        ):
            yield element
            release_element(element)
    except etree.XMLSyntaxError as error:
        raise FeedError(f"XML is truncated or malformed: {error.msg}") from error


def release_element(element: etree._Element) -> None:
    """Free `element` and its earlier siblings, which the parser would otherwise keep."""
    element.clear()
    parent = element.getparent()
    if parent is not None:
        del parent[: parent.index(element)]


def read_item(item: etree._Element) -> FeedRecord:
    record = FeedRecord(item.sourceline or 0)
    # Google's prefixed <g:id> takes precedence over Atom's own <id>.
    for child in sorted(item.iterchildren("*"), key=lambda child: child.prefix is None):
        name = get_field_name(str(child.tag))
        if name in GROUP_NAMES:
            record.add_group(name, read_group(child))
        elif name == "link" and child.get("href"):
            if child.get("rel", "alternate") == "alternate":
                record.add_value(name, child.get("href", ""))
        else:
            record.add_value(name, read_text(child))
    return record


def read_group(element: etree._Element) -> dict[str, str]:
    return {get_field_name(str(child.tag)): read_text(child) for child in element.iterchildren("*")}


def read_text(element: etree._Element) -> str:
    text = " ".join(element.itertext()) if len(element) else element.text or ""
    return text.strip()


@lru_cache(maxsize=1024)
def get_field_name(tag: str) -> str:
    return normalize_field_name(tag.rpartition("}")[2])
