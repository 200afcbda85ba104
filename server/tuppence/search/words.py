"""Tokenizes and stems text. Queries and products go through the same functions."""

import re
from functools import lru_cache

from Stemmer import Stemmer

from tuppence.core.accents import remove_accents

_WORD_PATTERN = re.compile(r"\d+0s\b|\d+(?:\.\d+)?|[a-z]+")
_PLURAL_PATTERN = re.compile(r"(?:(?<=ch|sh|ss)es|(?<=x)es|(?<=..[^su])s)$")
_ASCII_PUNCTUATION = str.maketrans("’‘“”–—×", "''\"\"--x")


def normalize_text(text: str) -> str:
    """Return `text` in lower case, without accents or typographic punctuation."""
    if text.isascii():
        return text.lower()
    return remove_accents(text).lower().translate(_ASCII_PUNCTUATION)


def split_words(text: str) -> list[str]:
    """Return ["mug", "350", "ml"] for "Mug, 350ml"."""
    return _WORD_PATTERN.findall(normalize_text(text))


@lru_cache(maxsize=100_000)
def singularize_word(word: str) -> str:
    """Unlike a stem, the result keeps "bedding" apart from "bed"."""
    if word.endswith("ies") and len(word) > len("ties"):
        return word.removesuffix("ies") + "y"
    return _PLURAL_PATTERN.sub("", word)


def singularize_text(text: str) -> str:
    return " ".join(map(singularize_word, split_words(text)))


@lru_cache(maxsize=100_000)
def stem_word(word: str) -> str:
    # A Stemmer is not thread-safe, so none is shared.
    return str(Stemmer("english", 0).stemWord(word))


# The variants of an item share a description.
@lru_cache(maxsize=2000)
def stem_text(text: str) -> str:
    """Return the stems of `text`, each with a space on both sides."""
    return f" {' '.join(map(stem_word, split_words(text)))} "
