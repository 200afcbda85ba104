"""Splits text into phrases and punctuation."""

import re

from tuppence.search.lexicon import STOP_WORDS, group_phrases

_TOKEN_PATTERN = re.compile(r"[a-z0-9]+(?:(?:-|(?<=\d)\.(?=\d))[a-z0-9]+)*|[,.;:!?()\n-]")


def split_tokens(text: str) -> list[str]:
    """A hyphenated word or a known phrase is one token, with spaces between its words."""
    text = text.replace("'", "").replace("&", " and ").replace("/", " or ")
    tokens = group_phrases(_TOKEN_PATTERN.findall(text))
    return [token if token == "-" else token.replace("-", " ") for token in tokens]


def join_tokens(tokens: list[str]) -> str:
    """Return text that `split_tokens` splits into `tokens`."""
    return " ".join(token.replace(" ", "-") for token in tokens)


def is_content(token: str) -> bool:
    return token[:1].isalnum() and token not in STOP_WORDS
