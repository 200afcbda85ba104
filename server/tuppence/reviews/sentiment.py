"""Judges one clause of a review."""

import re
from dataclasses import dataclass

from tuppence.reviews.lexicon import NEGATIVE, NEUTRAL, POSITIVE, find_terms, split_words

NEGATION_WINDOW_WORDS = 4

_NEGATION_PATTERN = re.compile(
    r"\b(?:not|no|never|nothing|nor|neither|without|hardly|barely|cannot|less|far from"
    r"|(?:is|are|was|were|do|does|did|has|have|had|ca|could|wo|would)nt)\b"
)
# Phrases that contain a negation or a judgement but express neither.
_IDIOM_PATTERN = re.compile(
    r"\b(?:(?:couldnt|could not|cant|cannot) (?:be|have been|ask for)(?= (?:an? )?(?:more|\w+er)\b)"
    r"|(?:couldnt|cant|cannot)(?= recommend(?: \w+){0,3} (?:enough|more)\b)"
    r"|not only|not just|as well|^well$)\b"
)
# These make a clause a complaint even if it holds praise: "I wish it were sturdier".
_COMPLAINT_PATTERN = re.compile(
    r"\b(?:too (?!and\b)\w+|wish (?:it|the|they|there)|would have (?:liked|preferred)"
    r"|(?:could|should) (?:be|feel|have been|do with|use a)|(?<!than )(?<!as )(?<!what )i expected"
    r"|shame|downside|niggle|gripe|drawback|unfortunately|sadly)\b"
)
# These make a clause a complaint only if it holds no other judgement: "a bit small".
_HEDGE_PATTERN = re.compile(
    r"\b(?:a (?:bit|little|touch|tad)|slightly|rather|on the \w+ side|\w+er than|short)\b"
)


@dataclass(frozen=True)
class ClauseSentiment:
    polarity: int
    # NEUTRAL for an aspect that the clause names without judging it.
    polarity_by_aspect: dict[str, int]


def analyze_clause(clause: str) -> ClauseSentiment:
    words = tuple(_IDIOM_PATTERN.sub("", " ".join(split_words(clause))).split())
    text = " ".join(words)
    judgements = [
        (term.aspect, -term.polarity if _is_negated(words, index) else term.polarity)
        for index, term in find_terms(words)
    ]
    override = _get_marker_polarity(_COMPLAINT_PATTERN, text)
    clause_polarity = (
        override
        or get_sign(sum(polarity for _, polarity in judgements))
        or _get_marker_polarity(_HEDGE_PATTERN, text)
    )
    polarity_by_aspect = {
        aspect: override or polarity or clause_polarity
        for aspect, polarity in sorted(judgements, key=lambda judgement: abs(judgement[1]))
        if aspect is not None
    }
    return ClauseSentiment(clause_polarity, polarity_by_aspect)


def get_sign(number: float) -> int:
    return (number > 0) - (number < 0)


def _get_marker_polarity(pattern: re.Pattern[str], text: str) -> int:
    """A marker of complaint is negative ("too big") unless it is negated ("not too big")."""
    match = pattern.search(text)
    if match is None:
        return NEUTRAL
    preceding_words = tuple(text[: match.start()].split())
    if not _is_negated(preceding_words, len(preceding_words)):
        return NEGATIVE
    has_praise = any(term.polarity == POSITIVE for _, term in find_terms(split_words(match[0])))
    return NEGATIVE if has_praise else POSITIVE


def _is_negated(words: tuple[str, ...], index: int) -> bool:
    window = " ".join(words[max(0, index - NEGATION_WINDOW_WORDS) : index])
    # A negation ends at a conjunction: "not heavy and lovely".
    scope = re.split(r"\b(?:and|because|as it)\b", window)[-1]
    return _NEGATION_PATTERN.search(scope) is not None
