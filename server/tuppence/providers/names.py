"""Compares provider names with what users type and with what bills and statements print."""

import re
from collections import defaultdict
from collections.abc import Iterable, Sequence
from functools import lru_cache
from typing import Generic, TypeVar

from rapidfuzz.distance import OSA

from tuppence.core.accents import remove_accents
from tuppence.providers.directory import DirectoryEntry
from tuppence.providers.models import Provider

_LEGAL_FORM_WORDS = frozenset({"inc", "limited", "ltd", "plc"})
# Words around a company's name that do not make it another company's.
_DESCRIPTOR_WORDS = _LEGAL_FORM_WORDS | frozenset(
    """
    and at bacs bill billing card co com contactless d dd ddr debit direct gb gbp gbr group
    london mandate membership monthly no on online order payment payments paypal
    pos pp purchase recurring ref reference services so standing subscription the to uk vis visa
    www jan feb mar apr may jun jul aug sep oct nov dec
    """.split()  # noqa: SIM905
)
CHARACTERS_PER_TYPO = 4
MAX_TYPO_COUNT = 2
MAX_NAME_WORD_COUNT = 8
# More than in any name, such as "Beer52" and "100Green".
MIN_REFERENCE_DIGIT_COUNT = 4

ProviderT = TypeVar("ProviderT", bound=Provider | DirectoryEntry)


@lru_cache(maxsize=4096)
def split_words(text: str) -> tuple[str, ...]:
    """Split into lower-case words without accents or apostrophes, spelling out "&" and "+"."""
    unaccented = re.sub(r"['’]", "", remove_accents(text.casefold()))
    return tuple(re.findall(r"[^\W_]+", unaccented.replace("&", " and ").replace("+", " plus ")))


def normalize_name(text: str) -> str:
    """Return a key that ignores case, spacing and punctuation: "E.ON Next" gives "eonnext"."""
    return "".join(split_words(text))


class ProviderMatcher(Generic[ProviderT]):
    """Identifies the provider in a company name or a statement line.

    Every word outside the matched name must be a descriptor word or a reference, so
    "DD SKY DIGITAL 0042" matches and "Sky Garden Bar" does not.
    """

    def __init__(self, providers: Iterable[ProviderT]) -> None:
        self._providers_by_key: defaultdict[str, list[ProviderT]] = defaultdict(list)
        for provider in providers:
            for key in {normalize_name(name) for name in (provider.name, *provider.aliases)}:
                self._providers_by_key[key].append(provider)

    def list_exact_matches(self, name: str) -> list[ProviderT]:
        return self._providers_by_key.get(normalize_name(name), [])

    def match_text(self, text: str) -> ProviderT | None:
        keys = [key for key in _list_candidate_keys(text) if key in self._providers_by_key]
        if not keys:
            return None
        providers = self._providers_by_key[max(keys, key=len)]
        return providers[0] if len(providers) == 1 else None


def _list_candidate_keys(text: str) -> list[str]:
    """Return the key of each run of words that contains every significant word of `text`."""
    words = split_words(text)
    indexes = [index for index, word in enumerate(words) if _is_significant(word)]
    if not indexes:
        return []
    return [
        "".join(words[start:end])
        for start in range(max(indexes[-1] - MAX_NAME_WORD_COUNT, 0), indexes[0] + 1)
        for end in range(indexes[-1] + 1, min(start + MAX_NAME_WORD_COUNT, len(words)) + 1)
    ]


def _is_significant(word: str) -> bool:
    is_reference = word.isdecimal() or sum(map(str.isdecimal, word)) >= MIN_REFERENCE_DIGIT_COUNT
    return not is_reference and word not in _DESCRIPTOR_WORDS


def rank_providers(providers: Sequence[ProviderT], query: str) -> list[ProviderT]:
    """Return the providers with a name or alias that `query` could begin, best first."""
    words = [word for word in split_words(query) if word not in _LEGAL_FORM_WORDS]
    if words and (matches := _rank_by_prefix(providers, "".join(words))):
        return matches
    # Drop trailing words, as in "Netflix Premium". Those that remain must match exactly.
    for word_count in range(min(len(words) - 1, MAX_NAME_WORD_COUNT), 0, -1):
        leading_words = tuple(words[:word_count])
        if matches := [item for item in providers if _starts_with_words(item, leading_words)]:
            return _rank_by_prefix(matches, "".join(leading_words))
    return []


def _starts_with_words(provider: Provider | DirectoryEntry, words: tuple[str, ...]) -> bool:
    names = (provider.name, *provider.aliases)
    return any(split_words(name)[: len(words)] == words for name in names)


def _rank_by_prefix(providers: Sequence[ProviderT], query_key: str) -> list[ProviderT]:
    max_typo_count = min(len(query_key) // CHARACTERS_PER_TYPO, MAX_TYPO_COUNT)
    scored = [(_score_provider(provider, query_key), provider) for provider in providers]
    scored.sort(key=lambda pair: (pair[0], pair[1].name.casefold()))
    if scored:
        # Near misses are noise beside a closer match.
        max_typo_count = min(max_typo_count, scored[0][0][0])
    return [provider for score, provider in scored if score[0] <= max_typo_count]


def _score_provider(
    provider: Provider | DirectoryEntry, query_key: str
) -> tuple[int, bool, bool, bool]:
    """Return (typo count, is an alias, starts mid-name, is partial). Lower is better."""
    scores = []
    for name in (provider.name, *provider.aliases):
        words = split_words(name)
        for start in range(max(len(words), 1)):
            key = "".join(words[start:])
            typo_count = _count_prefix_typos(query_key, key)
            scores.append((typo_count, name != provider.name, start > 0, key != query_key))
    return min(scores)


def _count_prefix_typos(query_key: str, key: str) -> int:
    lengths = range(max(len(query_key) - 1, 0), len(query_key) + 2)
    return min(OSA.distance(query_key, key[:length]) for length in lengths)
