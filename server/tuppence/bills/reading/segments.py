"""Builds segments: runs of words on one line, which end at a gap between columns."""

import re

from tuppence.bills.reading.boxes import TextBox

# In multiples of the text's height.
MAX_WORD_GAP = 1.5
TEXT_COLUMN_WIDTH = 100
TEXT_LINE_HEIGHT = 1.2
COLUMN_SEPARATOR_PATTERN = re.compile(r"[\t|]|\s{3,}|\.{4,}")
# A mail client marks bold text with asterisks. A longer run masks digits, and is kept.
EMPHASIS_PATTERN = re.compile(r"(?<!\*)\*{1,2}(?!\*)")


def join_words(words: list[TextBox]) -> list[TextBox]:
    segments: list[TextBox] = []
    for row in _group_rows(words):
        # The most recently extended first. Several stay open where lines of different sizes meet.
        row_segments: list[TextBox] = []
        for word in sorted(row, key=lambda word: word.left):
            previous = next((box for box in row_segments if _is_next_word(box, word)), None)
            if previous:
                row_segments.remove(previous)
            row_segments.insert(0, previous.join_box(word) if previous else word)
        segments += row_segments
    return segments


def split_text(text: str) -> list[TextBox]:
    """Lay pasted text out on a grid. Tabs, bars, dot leaders and wide gaps separate columns."""
    segments = []
    lines = re.sub(r"\n\s*\n", "\n\n", text).splitlines()
    for line_index, line in enumerate(lines):
        top = line_index * TEXT_LINE_HEIGHT
        parts = COLUMN_SEPARATOR_PATTERN.split(EMPHASIS_PATTERN.sub("", line))
        for column_index, part in enumerate(filter(None, (part.strip("> ") for part in parts))):
            left = column_index * TEXT_COLUMN_WIDTH
            segments.append(TextBox(part, left, top, left + TEXT_COLUMN_WIDTH / 2, top + 1))
    return segments


def _group_rows(words: list[TextBox]) -> list[list[TextBox]]:
    """Group words that might share a line, so that each is compared with few others."""
    rows: list[list[TextBox]] = []
    for word in sorted(words, key=lambda word: word.middle):
        if not rows or not word.shares_row(rows[-1][-1]):
            rows.append([])
        rows[-1].append(word)
    return rows


def _is_next_word(segment: TextBox, word: TextBox) -> bool:
    smaller, larger = sorted((segment.height, word.height))
    max_gap = MAX_WORD_GAP * larger if larger < 2 * smaller else larger
    return word.left - segment.right < max_gap and abs(segment.middle - word.middle) < larger / 2
