"""Joins a page's segments into cells, and finds the labels beside and above each."""

import re
import unicodedata
from bisect import bisect
from dataclasses import dataclass, replace
from statistics import median

from tuppence.bills.reading.boxes import TextBox

# Distances are in multiples of the text's height.
MAX_LINE_GAP = 1.3
MAX_LABEL_GAP = 2.6
NEIGHBOR_DISTANCE = 6
MIN_HEADING_SCALE = 1.4
# These bound the work on a dense page, such as a pasted spreadsheet.
MAX_SEGMENT_COUNT = 800
MAX_NEIGHBOR_COUNT = 60
MAX_COMPARISON_ROW_COUNT = 10
# A line break inside a date, or between a sentence and its value.
WRAPPED_VALUE_PATTERN = re.compile(
    r"\b\d\w{0,3}(?:\n[A-Z][a-z]+ | [A-Z][a-z]+\n)20\d\d\b| \S+ \S+ [a-z]+,?\n(?:£|[A-Z-]*\d)"
)
# Column headings that tell apart the amounts in one row.
COMPARISON_PATTERN = re.compile(
    r"\b(?:year|annual|old|previous|current|now|today|new|from|after|net|vat|monthly|upfront|one.off)\b",
    re.IGNORECASE,
)
VALUE_PATTERN = re.compile(r"£ ?\d|\d\.\d\d\b|\d{5}|^[\d\W]+$")
LONE_AMOUNT_PATTERN = re.compile(r"\W{0,3}[\d,]+\.\d\d\W?(?: ?[CD]R)?")
PUNCTUATION_TABLE = str.maketrans("‐‑–—−’", "-----'")  # noqa: RUF001


@dataclass(frozen=True, eq=False)
class Cell:
    """A paragraph or a table cell."""

    text: str
    # Nearby texts that may describe this one, the most probable first.
    labels: tuple[str, ...]
    text_below: str
    text_right: str
    first_line: TextBox
    # The text's height relative to the page's median.
    scale: float
    confidence: float


def build_cells(segments: list[TextBox]) -> list[Cell]:
    """Return one page's cells, from top to bottom."""
    normalized = [replace(segment, text=_normalize_text(segment.text)) for segment in segments]
    visible = [segment for segment in normalized if segment.text and segment.height > 0]
    return _Page(visible[:MAX_SEGMENT_COUNT]).build_cells() if visible else []


def _normalize_text(text: str) -> str:
    text = unicodedata.normalize("NFKC", text).translate(PUNCTUATION_TABLE)
    return " ".join("".join(filter(str.isprintable, text)).split())


class _Page:
    """Keeps the segments in vertical order, so that bisection finds each one's neighbors."""

    def __init__(self, segments: list[TextBox]) -> None:
        self._segments = sorted(segments, key=lambda box: (box.middle, box.left))
        self._middles = [box.middle for box in self._segments]
        self._median_height = median(box.height for box in segments)

    def build_cells(self) -> list[Cell]:
        cells = []
        joined: set[TextBox] = set()
        for segment in self._segments:
            if segment not in joined:
                lines = self._collect_lines(segment)
                joined.update(lines)
                cells.append(self._build_cell(lines))
        return cells

    def _build_cell(self, lines: list[TextBox]) -> Cell:
        below, right = self._find_below(lines[-1]), self._find_right(lines[0])
        return Cell(
            text=" ".join(line.text for line in lines),
            labels=self._list_labels(lines[0]),
            text_below=below.text if below else "",
            text_right=right.text if right else "",
            first_line=lines[0],
            scale=lines[0].height / self._median_height,
            confidence=min(line.confidence for line in lines),
        )

    def _collect_lines(self, first_line: TextBox) -> list[TextBox]:
        lines = [first_line]
        while (below := self._find_below(lines[-1])) and self._is_wrapped(lines[-1], below):
            lines.append(below)
        return lines

    def _is_wrapped(self, upper: TextBox, lower: TextBox) -> bool:
        """Return whether `lower` continues the text of `upper`, rather than starting a new row."""
        gap = (lower.top - upper.bottom) / max(upper.height, lower.height)
        if gap > MAX_LINE_GAP or not upper.has_similar_height(lower):
            return False
        # Two single words: a wrapped label, or a logo on two lines.
        if upper.text.isalpha() and lower.text.isalpha():
            return lower.text.islower() or lower.height > MIN_HEADING_SCALE * self._median_height
        # A lower-case word that does not start a web or email address.
        if re.match(r"[a-z]+\b(?![.@]\w)", lower.text):
            return True
        lines = f"{upper.text}\n{lower.text}"
        return bool(WRAPPED_VALUE_PATTERN.search(lines)) and not _is_amount(self._find_right(upper))

    def _list_labels(self, box: TextBox) -> tuple[str, ...]:
        row = self._list_left(box)
        labels = self._list_row_labels(row)
        if labels and (heading := self._find_comparison_heading(box)):
            return tuple(f"{heading} {label}" for label in labels)
        if above := self._find_label_above(box):
            is_table = row and self._is_table(row[-1], above)
            labels.insert(len(labels) if is_table else 0, self._unwrap_label(above))
        return tuple(dict.fromkeys(labels))

    def _list_row_labels(self, row: list[TextBox]) -> list[str]:
        """The nearest text comes first, because the rest may belong to another column."""
        texts = [self._unwrap_label(other) for other in row if not _is_amount(other)]
        if not texts:
            return []
        nearest = [] if re.search(r"\d", texts[-1]) else texts[-1:]
        return [*nearest, " ".join(texts)]

    def _find_comparison_heading(self, box: TextBox) -> str:
        """Return a heading such as "Last year" over an amount that shares its row with another."""
        if not _is_amount(box) or sum(map(_is_amount, self._list_row(box))) == 1:
            return ""
        heading = self._find_above(box)
        for _ in range(MAX_COMPARISON_ROW_COUNT):
            if heading and _is_amount(heading):
                heading = self._find_above(heading)
        return heading.text if heading and COMPARISON_PATTERN.search(heading.text) else ""

    def _unwrap_label(self, box: TextBox) -> str:
        """Return the text of `box` with the lines above and below that belong to it."""
        above, below = self._find_above(box), self._find_below(box)
        texts = [box.text]
        if above and self._is_wrapped(above, box):
            texts.insert(0, above.text)
        if below and below.text[0].islower() and self._is_wrapped(box, below):
            texts.append(below.text)
        return " ".join(texts)

    def _find_label_above(self, box: TextBox) -> TextBox | None:
        above = self._find_above(box)
        # The heading of a column of amounts describes no single one of them.
        is_column = _is_amount(box) and _is_amount(self._find_below(box))
        return None if above is None or is_column or VALUE_PATTERN.search(above.text) else above

    def _is_table(self, left: TextBox, above: TextBox) -> bool:
        """Return whether `above` has its own label over `left`, as in a two-column table."""
        corner = self._find_above(left)
        return bool(corner and corner.shares_row(above)) and not VALUE_PATTERN.search(left.text)

    def _list_neighbors(self, box: TextBox, start: float, end: float) -> list[TextBox]:
        """Return the segments from `start` to `end` text heights below `box`."""
        unit = max(box.height, self._median_height)
        first, last = (bisect(self._middles, box.middle + offset * unit) for offset in (start, end))
        return self._segments[first : min(last, first + MAX_NEIGHBOR_COUNT)]

    def _list_row(self, box: TextBox) -> list[TextBox]:
        row = filter(box.shares_row, self._list_neighbors(box, -1.5, 1.5))
        return sorted(row, key=lambda other: other.left)

    def _list_left(self, box: TextBox) -> list[TextBox]:
        return [other for other in self._list_row(box) if other.right < box.left]

    def _find_right(self, box: TextBox) -> TextBox | None:
        return next((other for other in self._list_row(box) if other.left > box.right), None)

    def _find_above(self, box: TextBox) -> TextBox | None:
        neighbors = reversed(self._list_neighbors(box, -NEIGHBOR_DISTANCE, -0.5))
        return next((other for other in neighbors if _is_stacked(other, box)), None)

    def _find_below(self, box: TextBox) -> TextBox | None:
        neighbors = self._list_neighbors(box, 0.5, NEIGHBOR_DISTANCE)
        return next((other for other in neighbors if _is_stacked(box, other)), None)


def _is_stacked(upper: TextBox, lower: TextBox) -> bool:
    return upper.shares_column(lower) and (
        lower.top - upper.bottom < MAX_LABEL_GAP * max(upper.height, lower.height)
    )


def _is_amount(box: TextBox | None) -> bool:
    return box is not None and LONE_AMOUNT_PATTERN.fullmatch(box.text) is not None
