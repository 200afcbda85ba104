"""Splits text into terms, with each style, color and material under its canonical name."""

import re
from collections.abc import Iterable
from itertools import pairwise

from tuppence.catalog.trait_vocabulary import (
    ALIASES,
    COLOR_FAMILIES,
    COLORS,
    MATERIAL_FAMILIES,
    MATERIALS,
    STYLES,
    UNRELATED_PHRASES,
)

TRAIT_NAMES = STYLES | COLORS | MATERIALS

_WORD_PATTERN = re.compile(r"\w+")
# A `bytes.translate` table that replaces each character outside _WORD_PATTERN with a space.
_ASCII_WORD_TABLE = bytes(
    code if _WORD_PATTERN.match(chr(code)) else ord(" ") for code in range(256)
)
_NEGATING_PREFIXES = {"no", "non", "not", "without", "faux", "fake", "imitation", "artificial"}
_NEGATING_SUFFIXES = {"free", "effect"}
# "Marble look" is not marble, but "rustic look" is rustic.
_IMITATION_SUFFIXES = {"look", "style", "print"}
_NEGATING_WORDS = _NEGATING_PREFIXES | _NEGATING_SUFFIXES | _IMITATION_SUFFIXES
_FAMILIES = (COLOR_FAMILIES, MATERIAL_FAMILIES)


def split_words(text: str) -> list[str]:
    # The same words as the pattern finds, several times faster.
    if text.isascii():
        return text.lower().encode().translate(_ASCII_WORD_TABLE).decode().split()
    return _WORD_PATTERN.findall(text.lower())


_TERMS_BY_PHRASE = {name: name for name in [*TRAIT_NAMES, *UNRELATED_PHRASES]} | ALIASES
_TERMS_BY_WORD_PAIR = {
    tuple(words): term
    for phrase, term in _TERMS_BY_PHRASE.items()
    if len(words := split_words(phrase)) == 2
}


def extract_terms(text: str) -> list[str]:
    """Return ["sage", "wood", "tray"] for "Sage green wooden tray".

    A negated trait ("no plastic", "oak effect") is left out.
    """
    return convert_words_to_terms(split_words(text))


def convert_words_to_terms(words: list[str]) -> list[str]:
    terms = _join_phrases(words)
    if _NEGATING_WORDS.isdisjoint(terms):
        return terms
    return [
        term
        for previous, term, following in zip(["", *terms], terms, [*terms[1:], ""], strict=False)
        if term not in TRAIT_NAMES or not _is_negated(previous, term, following)
    ]


def list_families(name: str) -> list[str]:
    return [families[name] for families in _FAMILIES if name in families]


def add_families(names: Iterable[str], families: dict[str, str]) -> list[str]:
    """Return `names` without repeats, each followed by its family."""
    return list(dict.fromkeys(item for name in names for item in (name, families.get(name, name))))


def _join_phrases(words: list[str]) -> list[str]:
    if _TERMS_BY_WORD_PAIR.keys().isdisjoint(pairwise(words)):
        return list(map(ALIASES.get, words, words))
    terms: list[str] = []
    previous_word = ""
    for word in words:
        if pair_term := _TERMS_BY_WORD_PAIR.get((previous_word, word)):
            terms[-1] = pair_term
            previous_word = ""
        else:
            terms.append(ALIASES.get(word, word))
            previous_word = word
    return terms


def _is_negated(previous: str, name: str, following: str) -> bool:
    is_imitation = name in MATERIALS and following in _IMITATION_SUFFIXES
    return is_imitation or previous in _NEGATING_PREFIXES or following in _NEGATING_SUFFIXES
