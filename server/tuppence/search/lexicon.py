"""General English word classes and synonyms, which do not depend on the catalog."""

import re
from collections import defaultdict
from importlib.resources import files

from tuppence.catalog.trait_terms import TRAIT_NAMES
from tuppence.catalog.trait_vocabulary import ALIASES, UNRELATED_PHRASES
from tuppence.search.words import singularize_text

MAX_PHRASE_WORD_COUNT = 3

# With the word before it, each of these forms an adjective: "dishwasher safe".
_ADJECTIVE_HEADS = "safe|proof|resistant|friendly|cancell?ing|powered|operated|mounted|shaped?|free"
_COMPOUND_ADJECTIVE_PATTERN = re.compile(rf"[a-z]+ (?:{_ADJECTIVE_HEADS})|(?:non|no|anti) [a-z]+")
_ADJECTIVE_SUFFIX_PATTERN = re.compile(r"[a-z ]{3,}(?:less|[ai]ble|proof|ful|ous|[^e]ed|ical|ish)")


def _read_lines(file_name: str) -> list[str]:
    text = (files("tuppence.search") / "word_lists" / file_name).read_text(encoding="utf-8")
    return [line for line in text.splitlines() if line and not line.startswith("#")]


def _read_words(file_name: str) -> frozenset[str]:
    return frozenset(word for line in _read_lines(file_name) for word in line.split())


def _read_phrase_table(file_name: str) -> dict[str, list[str]]:
    """Map each phrase, in the singular, to the phrases after its line's colon.

    On a line without a colon, each phrase maps to all the others.
    """
    table = defaultdict(list)
    for line in _read_lines(file_name):
        keys, _, values = line.partition(": ")
        for key in keys.split(", "):
            table[singularize_text(key)].extend((values or keys).split(", "))
    return dict(table)


STOP_WORDS = _read_words("stop_words.txt")
ADJECTIVES = _read_words("adjectives.txt")
GENERIC_NOUNS = _read_words("generic_nouns.txt")
PRODUCT_NOUNS = frozenset(map(singularize_text, _read_words("product_nouns.txt"))) | GENERIC_NOUNS
SYNONYMS = _read_phrase_table("synonyms.txt")
PRODUCTS_BY_INTEREST = _read_phrase_table("interests.txt")


def get_trait_name(phrase: str) -> str | None:
    """Return the canonical name of the style, color or material that `phrase` names."""
    return phrase if phrase in TRAIT_NAMES else ALIASES.get(phrase)


def list_synonyms(phrase: str) -> list[str]:
    return SYNONYMS.get(singularize_text(phrase), [])


def list_interest_products(interest: str) -> list[str]:
    return PRODUCTS_BY_INTEREST.get(singularize_text(interest), [])


def is_descriptive(phrase: str) -> bool:
    return bool(get_trait_name(phrase)) or is_adjective(phrase)


def is_product_noun(phrase: str) -> bool:
    return singularize_text(phrase).rpartition(" ")[2] in PRODUCT_NOUNS


def is_adjective(phrase: str) -> bool:
    if phrase in ADJECTIVES or _COMPOUND_ADJECTIVE_PATTERN.fullmatch(phrase):
        return True
    return bool(_ADJECTIVE_SUFFIX_PATTERN.fullmatch(phrase)) and not is_product_noun(phrase)


def is_known_word(word: str) -> bool:
    return bool(
        word in STOP_WORDS
        or word in ADJECTIVES
        or is_product_noun(word)
        or get_trait_name(word)
        or list_synonyms(word)
    )


def group_phrases(words: list[str]) -> list[str]:
    """Return ["cast iron", "frying pan"] for the words of "cast iron frying pan"."""
    phrases = []
    index = 0
    while index < len(words):
        lengths = range(min(MAX_PHRASE_WORD_COUNT, len(words) - index), 1, -1)
        length = next((n for n in lengths if _is_phrase(words[index : index + n])), 1)
        phrases.append(" ".join(words[index : index + length]))
        index += length
    return phrases


def _is_phrase(words: list[str]) -> bool:
    if not all(word.isalpha() for word in words):
        return False
    phrase = " ".join(words)
    if list_synonyms(phrase) or get_trait_name(phrase) or phrase in UNRELATED_PHRASES:
        return True
    return words[0] not in STOP_WORDS and bool(_COMPOUND_ADJECTIVE_PATTERN.fullmatch(phrase))
