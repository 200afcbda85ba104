"""Extracts what reviews say about each aspect of a product."""

import re
from collections import Counter
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass

from tuppence.reviews.lexicon import (
    IGNORED_SUBJECTS,
    NEGATIVE,
    NEUTRAL,
    POSITIVE,
    find_terms,
    split_words,
)
from tuppence.reviews.sentiment import analyze_clause, get_sign

MIDDLE_RATING = 3
MAX_SENTENCE_COUNT = 20
MIN_PART_REVIEW_COUNT = 2

_SENTENCE_END_PATTERN = re.compile(r"(?<=[.!?])\s+|\n")
_CONTRAST_PATTERN = re.compile(r"\b(?:but|though|although|however|whereas|except)\b", re.I)
_CLAUSE_END_PATTERN = re.compile(r"[,;:] |[()—]| [-–] |\band (?=(?:the|it|its|they|i)\b)", re.I)
_SUBJECT_PATTERN = re.compile(
    r"(?:^|[.,!?] |\b(?:and|but|though) )(?:the|its) (?:[a-z]+ )??([a-z]{3,}) "
    r"(?:is|are|was|were|has|does|did|feels?|felt|gets?|got|keeps?|came|broke|works?)(?:n.?t)?\b"
)


@dataclass(frozen=True)
class ReviewText:
    rating: float
    content: str
    title: str = ""
    pros: Sequence[str] = ()
    cons: Sequence[str] = ()


@dataclass(frozen=True)
class Opinion:
    aspect: str
    polarity: int
    quote: str
    # False when the polarity was inferred from the context, such as the review's rating.
    is_explicit: bool


def find_part_names(reviews: Iterable[ReviewText], product_name: str) -> dict[str, str]:
    """Return aspect names by word, for subjects that the lexicon lacks: "the lid is loose"."""
    excluded_stems = {
        word.removesuffix("s") for word in (*IGNORED_SUBJECTS, *split_words(product_name))
    }
    review_counts = Counter(
        word
        for review in reviews
        for word in sorted(set(_SUBJECT_PATTERN.findall(review.content.lower())))
        if word.removesuffix("s") not in excluded_stems and not any(find_terms(("the", word)))
    )
    names_by_word: dict[str, str] = {}
    for word, review_count in review_counts.most_common():
        if review_count >= MIN_PART_REVIEW_COUNT:
            stem = word.removesuffix("s")
            names_by_word[f"{stem}s"] = names_by_word.setdefault(stem, word.capitalize())
    return names_by_word


def extract_opinions(review: ReviewText, part_names: dict[str, str]) -> list[Opinion]:
    """Return one opinion per aspect. An explicit opinion takes precedence, then a complaint."""
    # Truncation makes a rating neutral unless it is a whole star from the middle.
    rating_polarity = get_sign(int(review.rating - MIDDLE_RATING))
    passages = [
        (review.content, rating_polarity),
        (review.title, rating_polarity),
        *((text, POSITIVE) for text in review.pros),
        *((text, NEGATIVE) for text in review.cons),
    ]
    opinions = [
        opinion
        for text, default_polarity in passages
        for sentence in _SENTENCE_END_PATTERN.split(text)[:MAX_SENTENCE_COUNT]
        if sentence
        for opinion in _extract_sentence_opinions(sentence, default_polarity, part_names)
    ]
    opinions_by_aspect: dict[str, Opinion] = {}
    for opinion in sorted(opinions, key=lambda item: (not item.is_explicit, item.polarity)):
        opinions_by_aspect.setdefault(opinion.aspect, opinion)
    return list(opinions_by_aspect.values())


def _extract_sentence_opinions(
    sentence: str, default_polarity: int, part_names: dict[str, str]
) -> Iterator[Opinion]:
    """A statement that follows "but" defaults to the opposite of the statement before it."""
    for statement in _CONTRAST_PATTERN.split(sentence):
        clauses = {text: analyze_clause(text) for text in _CLAUSE_END_PATTERN.split(statement)}
        polarities = [sentiment.polarity for sentiment in clauses.values()]
        statement_polarity = get_sign(sum(polarities))
        for clause, sentiment in clauses.items():
            parts = [part_names[word] for word in split_words(clause) if word in part_names]
            mentions = dict.fromkeys(parts, sentiment.polarity) | sentiment.polarity_by_aspect
            for aspect, stated_polarity in mentions.items():
                if polarity := stated_polarity or statement_polarity or default_polarity:
                    quote = clause if -polarity in polarities else statement
                    yield Opinion(aspect, polarity, quote, stated_polarity != NEUTRAL)
        default_polarity = -(statement_polarity or max(default_polarity, NEUTRAL))
