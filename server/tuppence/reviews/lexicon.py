"""Finds the phrases of lexicon.toml in a text."""

import re
import tomllib
from collections.abc import Iterator
from dataclasses import dataclass
from importlib.resources import files

POSITIVE, NEUTRAL, NEGATIVE = 1, 0, -1

_POLARITY_BY_KEY = {"subjects": NEUTRAL, "praise": POSITIVE, "complaints": NEGATIVE}
_WORD_PATTERN = re.compile(r"\w+")


@dataclass(frozen=True)
class Term:
    # None for a general judgement, such as "lovely".
    aspect: str | None
    polarity: int


def split_words(text: str) -> tuple[str, ...]:
    """Return lower-case words without apostrophes, so "isn't" equals "isnt"."""
    return tuple(_WORD_PATTERN.findall(text.lower().replace("'", "").replace("’", "")))


_LEXICON = tomllib.loads(files("tuppence.reviews").joinpath("lexicon.toml").read_text("utf-8"))
_TERMS_BY_PHRASE = {
    split_words(phrase): Term(aspect, _POLARITY_BY_KEY[key])
    for aspect, table in [(None, _LEXICON["general"]), *_LEXICON["aspects"].items()]
    for key, phrases in table.items()
    for phrase in phrases.split(",")
}
_FIRST_WORDS = {phrase[0] for phrase in _TERMS_BY_PHRASE}
_MAX_PHRASE_LENGTH = max(len(phrase) for phrase in _TERMS_BY_PHRASE)

IGNORED_SUBJECTS = split_words(_LEXICON["ignored_subjects"]) + split_words(
    _LEXICON["function_words"]
)


def find_terms(words: tuple[str, ...]) -> Iterator[tuple[int, Term]]:
    """Yield the start index and the term of each phrase, preferring the longest at an index."""
    end_index = 0
    for index, word in enumerate(words):
        if index < end_index or word not in _FIRST_WORDS:
            continue
        for length in range(_MAX_PHRASE_LENGTH, 0, -1):
            if term := _TERMS_BY_PHRASE.get(words[index : index + length]):
                end_index = index + length
                yield index, term
                break
