"""Extracts what users say about their own taste: "I hate pink"."""

import re
from typing import NamedTuple

from tuppence.assistant.parsing.exclusions import DISLIKE_VERBS
from tuppence.assistant.parsing.lists import extract_lists

_SPEAKER = r"\bi(?:'?m| am)? (?:(?:really|absolutely|just|also|do|quite) )*"
_DISLIKE_PATTERN = re.compile(rf"{_SPEAKER}{DISLIKE_VERBS}\b|\bnever show me\b")
_LIKE_PATTERN = re.compile(
    rf"{_SPEAKER}(?:love|like|adore|into|keen on|a (?:big )?fan of)\b(?! to )"
)


class TasteStatement(NamedTuple):
    likes: list[str]
    dislikes: list[str]


def extract_taste_statement(text: str) -> tuple[TasteStatement, str]:
    """In the returned text "I love" has become "likes", which the parser reads as an interest."""
    likes, _ = extract_lists(text, _LIKE_PATTERN)
    dislikes, _ = extract_lists(text, _DISLIKE_PATTERN)
    return TasteStatement(likes, dislikes), _LIKE_PATTERN.sub("likes", text)
