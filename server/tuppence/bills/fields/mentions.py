"""Occurrences of a value in a bill, with the words around them."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import islice
from typing import Generic, TypeVar

from tuppence.bills.reading.layout import Cell

MIN_CERTAIN_CONFIDENCE = 80
MAX_CONTEXT_LENGTH = 200
MAX_MENTIONS_PER_CELL = 200
# A full stop does not end the sentence in "No.", "Ref.", "inc.", "incl.", "ex." or "exc.".
SENTENCE_BREAK_PATTERN = re.compile(
    r"(?<!\b[Nn]o)(?<!\b[Rr]ef)(?<!\b[Ii]nc)(?<!\b[Ee]x)(?<!cl)(?<!xc)[.!?] (?=[A-Z])| [·•] "
)

ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class Finding(Generic[ValueT]):
    value: ValueT
    is_doubtful: bool


@dataclass(frozen=True, eq=False)
class Mention:
    text: str
    # The alternative texts that introduce the value, the most probable first. Never empty.
    prefixes: tuple[str, ...]
    # The rest of the value's sentence.
    suffix: str
    cell: Cell

    def classify_prefix(self, rules: Sequence[tuple[re.Pattern[str], ValueT]]) -> ValueT | None:
        """Return the result of the first rule that matches the most probable prefix."""
        results = (
            result
            for prefix in self.prefixes
            for pattern, result in rules
            if pattern.search(prefix)
        )
        return next(results, None)


def has_low_confidence(cell: Cell) -> bool:
    return cell.confidence < MIN_CERTAIN_CONFIDENCE


def find_mentions(cells: Sequence[Cell], pattern: re.Pattern[str]) -> Iterator[Mention]:
    for cell in cells:
        for match in islice(pattern.finditer(cell.text), MAX_MENTIONS_PER_CELL):
            before = cell.text[: match.start()][-MAX_CONTEXT_LENGTH:]
            after = cell.text[match.end() :][:MAX_CONTEXT_LENGTH]
            prefix = SENTENCE_BREAK_PATTERN.split(before)[-1].strip()
            labeled = [f"{label} {prefix}".strip()[-MAX_CONTEXT_LENGTH:] for label in cell.labels]
            prefixes = [prefix, *labeled] if re.search(r"\w", prefix) else labeled or [prefix]
            suffix = SENTENCE_BREAK_PATTERN.split(after)[0].strip()
            yield Mention(match[0], tuple(prefixes), suffix, cell)
