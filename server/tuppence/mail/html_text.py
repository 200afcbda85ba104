"""Converts an HTML body to the text that its reader would see, without the quoted thread."""

import re
from collections.abc import Iterator

from lxml import etree

INVISIBLE_TAGS = {"head", "script", "style", "template", "title", "del", "s", "strike"}
TAG_SEPARATORS = {
    **dict.fromkeys(("p", "div", "table", "ul", "ol", "hr", "h1", "h2", "h3", "h4"), "\n\n"),
    **dict.fromkeys(("br", "li", "tr", "dd", "pre", "section", "footer"), "\n"),
    **dict.fromkeys(("td", "th", "dt"), "\t"),
}
HIDDEN_STYLE = re.compile(r"display:\s?none|visibility:\s?hidden|line-through", re.IGNORECASE)
QUOTE_CLASS = re.compile(r"(?:gmail|yahoo|protonmail|freshdesk)_quote|moz-cite-prefix")


def convert_html_to_text(html: str) -> str:
    parser = etree.HTMLParser(encoding="utf-8", remove_comments=True, remove_pis=True)
    root = etree.fromstring(html.encode(errors="replace"), parser)
    if root is None:
        return ""
    lines = (line.strip() for line in "".join(_iterate_text(root)).split("\n"))
    return re.sub(r"\n{3,}", "\n\n", "\n".join(lines)).strip()


def _iterate_text(element: etree._Element) -> Iterator[str]:
    """Recursion is safe: libxml2 limits nesting to 256 levels."""
    if _is_omitted(element):
        return
    separator = TAG_SEPARATORS.get(str(element.tag), "")
    if separator == "\n\n":
        yield separator
    yield (element.text or "") if element.tag == "pre" else _collapse_whitespace(element.text)
    for child in element:
        yield from _iterate_text(child)
        yield _collapse_whitespace(child.tail)
    yield separator


def _is_omitted(element: etree._Element) -> bool:
    return bool(
        element.tag in INVISIBLE_TAGS
        or element.tag == "blockquote"
        or "hidden" in element.attrib
        or HIDDEN_STYLE.search(element.get("style", ""))
        or QUOTE_CLASS.search(element.get("class", ""))
    )


def _collapse_whitespace(text: str | None) -> str:
    return re.sub(r"\s+", " ", text or "")
