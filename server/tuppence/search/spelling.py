"""Corrects words that are neither common English nor in the catalog."""

import re
from itertools import pairwise

from rapidfuzz import process
from rapidfuzz.distance import OSA
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tuppence.catalog.search_index import SpellingWord
from tuppence.catalog.trait_terms import TRAIT_NAMES
from tuppence.search.lexicon import is_known_word, is_product_noun
from tuppence.search.statistics import fetch_word_frequencies
from tuppence.search.words import singularize_word, split_words

MIN_WORD_LENGTH = 4
# A short word is one edit from many unrelated ones, so it is corrected only to a common word.
MAX_SHORT_WORD_LENGTH = 5
MIN_LENGTH_FOR_TWO_EDITS = 8
MAX_CANDIDATE_COUNT = 5000


def find_corrections(session: Session, phrases: list[str]) -> dict[str, str]:
    """Map each misspelling in `phrases` to its correction: "kettel", "tea pot", "desklamp"."""
    word_lists = [split_words(phrase) for phrase in phrases]
    words = [word for word_list in word_lists for word in word_list if word.isalpha()]
    compounds = {
        f"{first} {second}": first + second
        for word_list in word_lists
        for first, second in pairwise(word_list)
        if first.isalpha() and is_product_noun(first + second)
    }
    frequencies = fetch_word_frequencies(session, [*words, *compounds.values()])
    corrections = {pair: word for pair, word in compounds.items() if frequencies[word]}
    for word in words:
        is_suspect = len(word) >= MIN_WORD_LENGTH and not (frequencies[word] or is_known_word(word))
        if is_suspect and (correction := _find_nearest_word(session, word) or _split_nouns(word)):
            corrections[word] = correction
    return corrections


def apply_corrections(phrase: str, corrections: dict[str, str]) -> str:
    for misspelling, correction in corrections.items():
        phrase = re.sub(rf"\b{re.escape(misspelling)}\b", correction, phrase)
    return phrase


def _find_nearest_word(session: Session, word: str) -> str | None:
    """Among equally near words with the same initial, the most common one wins."""
    max_distance = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
    catalog_words = session.scalars(
        select(SpellingWord.word)
        .filter_by(initial=word[0])
        .where(func.abs(func.length(SpellingWord.word) - len(word)) <= max_distance + 1)
        .order_by(SpellingWord.product_count.desc(), SpellingWord.word)
        .limit(MAX_CANDIDATE_COUNT)
    )
    candidates = [*catalog_words, *sorted(name for name in TRAIT_NAMES if name[0] == word[0])]
    if len(word) <= MAX_SHORT_WORD_LENGTH:
        candidates = list(filter(is_known_word, candidates))
    nearest = process.extractOne(
        word, candidates, scorer=OSA.distance, processor=singularize_word, score_cutoff=max_distance
    )
    return nearest[0] if nearest else None


def _split_nouns(word: str) -> str | None:
    for index in range(1, len(word)):
        if is_product_noun(word[:index]) and is_product_noun(word[index:]):
            return f"{word[:index]} {word[index:]}"
    return None
