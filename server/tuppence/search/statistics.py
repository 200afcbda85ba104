"""Reads how common words are in the catalog."""

import math
from collections.abc import Iterable

from sqlalchemy import text
from sqlalchemy.orm import Session

from tuppence.search.terms import Term

# PostgreSQL stems the words, so that they agree with its index. A stop word has no lexeme.
_FREQUENCY_QUERY = text("""
    SELECT word, CASE WHEN stem IS NULL THEN 1 ELSE coalesce(frequency, 0) END
    FROM unnest(CAST(:words AS text[])) AS word
    CROSS JOIN LATERAL (SELECT (tsvector_to_array(to_tsvector('english', word)))[1]) AS s (stem)
    LEFT JOIN lexeme_frequencies ON lexeme = stem
""")


def fetch_word_frequencies(session: Session, words: Iterable[str]) -> dict[str, float]:
    """Return the share of products that contain each word, from 0 to 1."""
    rows = session.execute(_FREQUENCY_QUERY, {"words": list(set(words))})
    return {row[0]: row[1] for row in rows}


def estimate_term_frequencies(session: Session, terms: list[Term]) -> dict[Term, float]:
    """A phrase is taken to be as common as its rarest word."""
    words = (word for term in terms for variant in term.variants for word in variant.split())
    frequencies = fetch_word_frequencies(session, words)
    return {
        term: max(
            min((frequencies[word] for word in variant.split()), default=0)
            for variant in term.variants
        )
        for term in terms
    }


def calculate_inverse_frequency(frequency: float) -> float:
    return math.log(1 + 1 / frequency) if frequency else 0
