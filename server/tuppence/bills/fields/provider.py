"""Finds the company that issued a bill, whether or not the directory lists it.

The letterhead, legal footer, web address and sign-off each suggest a name. Names that begin
alike support each other.
"""

import re
from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cache
from itertools import dropwhile, islice, takewhile

from tuppence.bills.fields.mentions import Finding
from tuppence.bills.reading.layout import Cell
from tuppence.core.phrases import MONTH, compile_phrases
from tuppence.providers.directory import DirectoryEntry, load_directory
from tuppence.providers.names import ProviderMatcher, normalize_name

LETTERHEAD_CELL_COUNT = 12
MIN_LETTERHEAD_SCALE = 1.25
MAX_LETTERHEAD_WEIGHT = 4.5
MAX_NAME_WORD_COUNT = 5
MAX_CANDIDATE_COUNT = 100
NAME_LENGTHS = range(2, 61)
DIRECTORY_WEIGHT = 1.5
DOMAIN_WEIGHT = 3
MIN_SCORE = 2
CERTAIN_SCORE = 5

# Up to five capitalized words.
_NAME = r"(?<![\w'+-])([A-Z][\w'+-]*(?:\.[A-Z]+)?(?: (?:& )?[A-Z][\w'+-]*){0,4})"
WEIGHTS_BY_PATTERN = {
    re.compile(rf"{_NAME} is a (?:trading|brand) (?:name|style)"): 6.0,
    re.compile(rf"(?:trading as|t/a) {_NAME}"): 6.0,
    re.compile(rf"^From: \"?{_NAME}"): 3.2,
    re.compile(rf"{_NAME}(?: \(UK\))?,? (?i:ltd|limited|plc|llp|cic)\b"): 3.0,
    re.compile(rf"(?:for (?:choosing|(?:being|staying) with)|Welcome to) {_NAME}"): 2.5,
    re.compile(rf"(?:©|Copyright)(?: 20\d\d)? {_NAME}"): 2.5,
    re.compile(rf"(?!The ){_NAME} (?i:team|customer (?:services?|care|support))\b"): 2.2,
    re.compile(rf"[Yy]our {_NAME} (?:\w+ )?(?:bill|account|membership|subscription|receipt)"): 2.0,
}
DOMAIN_PATTERN = re.compile(r"\b([a-z\d-]{2,40})\.(?:(?:co|org)\.uk|[a-z]{2,})\b")
# These are trimmed from either end of a name.
GENERIC_WORD_PATTERN = compile_phrases(
    r"your|my|our|we|you|it|this|here|hello|hi|dear|thanks?|welcome|from|to|for|is|\w+'(?:ve|re)",
    r"bills?|billing|invoice|statement|receipt|summary|notice|renewal|reminder|schedule|page",
    r"accounts?|customers?|member|membership|payments?|charges?|total|amount|balance|details",
    r"monthly|annual|quarterly|latest|tax|vat|date|due|important|changes?|price|plan|contract",
    r"ltd|limited|plc|llp|cic|team|support|here's|subject|overview|subscription|package|tariff|back",
    MONTH,
)
# These can be part of a name, but not all of it.
SECTOR_WORD_PATTERN = compile_phrases(
    r"the|and|broadband|fibre|mobile|phone|tv|energy|gas|electricity|power|water|sewerage",
    r"insurance|home|car|pet|gym|fitness|services?|uk",
)
ADDRESSEE_PATTERN = compile_phrases(r"^(?:mr|mrs|ms|miss|mx|dr|dear|hello|hi)", "account holder")
SERVICE_PATTERN = compile_phrases("broadband|mobile|tv")


@dataclass(frozen=True)
class Candidate:
    name: str
    source: str
    weight: float


def find_provider_name(cells: Sequence[Cell]) -> Finding[str] | None:
    text = "\n".join(cell.text for cell in cells)
    domains = set(DOMAIN_PATTERN.findall(text))
    named = (candidate for candidate in _list_candidates(cells) if candidate.name)
    candidates = list(islice(named, MAX_CANDIDATE_COUNT))
    scores = {
        candidate: _score_candidate(candidate, candidates, domains) for candidate in candidates
    }
    best = max(
        candidates,
        key=lambda candidate: (scores[candidate], candidate.weight >= MIN_SCORE),
        default=None,
    )
    if best is None or scores[best] < MIN_SCORE:
        return None
    name = _find_directory_name(best.name, text) or _restore_case(best.name, candidates)
    return Finding(name, is_doubtful=scores[best] < CERTAIN_SCORE)


def _list_candidates(cells: Sequence[Cell]) -> Iterator[Candidate]:
    """The letterhead comes first, so a brand wins a tie with its longer legal name."""
    for index, cell in enumerate(cells[:LETTERHEAD_CELL_COUNT]):
        if not ADDRESSEE_PATTERN.search(cell.text):
            yield Candidate(_trim_name(cell.text), "letterhead", _weigh_letterhead(cell, index))
    for pattern, weight in WEIGHTS_BY_PATTERN.items():
        for cell in cells:
            for name in pattern.findall(cell.text):
                yield Candidate(_trim_name(name), pattern.pattern, weight)


def _weigh_letterhead(cell: Cell, index: int) -> float:
    """Large text near the top weighs most. Body text needs support from another source."""
    position_penalty = 2 * index / LETTERHEAD_CELL_COUNT
    if cell.scale >= MIN_LETTERHEAD_SCALE:
        return min(2.5 + cell.scale, MAX_LETTERHEAD_WEIGHT) - position_penalty
    return MIN_SCORE if index == 0 else 0.5


def _trim_name(text: str) -> str:
    """Return the name in a text such as "Your Larkwave bill", or an empty string."""
    words = re.split(r"[,:|·•(]| - ", text)[0].split()
    is_generic = GENERIC_WORD_PATTERN.match
    words = list(takewhile(lambda word: not is_generic(word), dropwhile(is_generic, words)))
    name = " ".join(words).strip(" .!®™©@*-")
    is_sentence = not name.islower() and any(
        word.islower() and not SECTOR_WORD_PATTERN.match(word) for word in words[1:]
    )
    is_distinctive = re.search(r"[A-Za-z][A-Za-z\d]", SECTOR_WORD_PATTERN.sub("", name))
    has_figures = re.search(r"[£%@/]|\d{3}|^\d\w?\b|\.[a-z]", name)
    is_short = len(words) <= MAX_NAME_WORD_COUNT and len(name) in NAME_LENGTHS
    return name if is_distinctive and is_short and not is_sentence and not has_figures else ""


def _score_candidate(candidate: Candidate, candidates: list[Candidate], domains: set[str]) -> float:
    related = [other for other in candidates if _is_related(candidate.name, other.name)]
    related.sort(key=lambda other: other.weight)
    weights_by_source = {other.source: other.weight for other in related}
    has_domain = any(_is_related(candidate.name, domain) for domain in domains)
    is_listed = any(_load_matcher().match_text(other.name) for other in related)
    source_weight = sum(weights_by_source.values())
    return source_weight + DOMAIN_WEIGHT * has_domain + DIRECTORY_WEIGHT * is_listed


def _is_related(first: str, second: str) -> bool:
    keys = (normalize_name(name).removeprefix("the") for name in (first, second))
    shorter, longer = sorted(keys, key=len)
    return shorter == longer or (len(shorter) > 2 and longer.startswith(shorter))


def _find_directory_name(name: str, text: str) -> str | None:
    """The directory lists a company once for each service, such as Sky TV and Sky Broadband."""
    services = Counter(SERVICE_PATTERN.findall(text.lower())).most_common(1)
    names = [*(f"{name} {service}" for service, _ in services), name]
    return next((entry.name for entry in map(_load_matcher().match_text, names) if entry), None)


def _restore_case(name: str, candidates: list[Candidate]) -> str:
    """A logo is often in one case, so prefer the spelling in the running text."""
    key = normalize_name(name)
    spellings = [name, *(other.name for other in candidates if normalize_name(other.name) == key)]
    mixed_case = (text for text in spellings if not text.isupper() and not text.islower())
    return next(mixed_case, re.sub(r"[\w']{3,}", lambda word: word[0].capitalize(), name))


@cache
def _load_matcher() -> ProviderMatcher[DirectoryEntry]:
    return ProviderMatcher(load_directory())
