"""Reduces a retailer's copy, which often holds HTML and escaped entities, to plain text."""

import html
import re

MAX_LINE_LENGTH = 200
MAX_DESCRIPTION_LENGTH = 5000
MAX_MARKUP_LENGTH = 50_000

# Exporters commonly escape text that the shop's database had already escaped.
ENTITY_PATTERN = re.compile(r"&(?:amp;)*(#?\w{1,30};)")
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0e-\x1f\x7f-\x9f\u200b\ufeff]")
HIDDEN_MARKUP_PATTERN = re.compile(
    r"<(script|style)\b.*?(?:</\1>|\Z)|<!--.*?(?:-->|\Z)", re.I | re.S
)
LIST_ITEM_PATTERN = re.compile(r"<li\b[^<>]*>\s*(?:<p\b[^<>]*>)?", re.I)
BLOCK_TAG_PATTERN = re.compile(r"</?(?:br|p|div|ul|ol|tr|h[1-6])\b[^<>]*>", re.I)
CELL_END_PATTERN = re.compile(r"</t[dh]>", re.I)
TAG_PATTERN = re.compile(r"</?[a-z][a-z0-9:-]*(?:\s[^<>]*)?/?>", re.I)


def clean_line(text: str) -> str:
    return " ".join(strip_markup(text).split())[:MAX_LINE_LENGTH] if text else ""


def clean_description(text: str) -> str:
    """Return one line per paragraph or list item."""
    lines = (" ".join(line.split()) for line in strip_markup(text).splitlines())
    return "\n".join(filter(None, lines))[:MAX_DESCRIPTION_LENGTH]


def strip_markup(text: str) -> str:
    text = text[:MAX_MARKUP_LENGTH]
    if "&" in text:
        text = ENTITY_PATTERN.sub(lambda match: html.unescape(f"&{match[1]}"), text)
    if "<" in text:
        text = HIDDEN_MARKUP_PATTERN.sub("", text)
        text = LIST_ITEM_PATTERN.sub("\n• ", text)
        text = BLOCK_TAG_PATTERN.sub("\n", text)
        text = TAG_PATTERN.sub("", CELL_END_PATTERN.sub(" ", text))
    return text if text.isprintable() else CONTROL_CHARACTER_PATTERN.sub("", text)
