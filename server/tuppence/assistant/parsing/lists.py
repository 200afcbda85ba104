"""Reads the list that follows a cue, such as the colors of "no pink, red or grey"."""

import re
from itertools import dropwhile, takewhile

from tuppence.assistant.parsing.tokens import is_content, join_tokens, split_tokens
from tuppence.search.lexicon import get_trait_name, is_adjective

# Words that can stand between a cue and its first item: "nothing that is made of plastic".
_LEADING_WORDS_PATTERN = re.compile(
    r"a|an|the|any|anything|something|one|ones|it|them|me|to|be|too|very|overly|so|that|thats|is"
    r"|have|get|made|of|from|out|in|with|for|more|another|really|his|her|their|all"
    r"|things|looks?|good|which|has|uses?|needs|takes|contains?"
)
# Few words can follow a separator, because an article after "and" starts a new clause.
_WORDS_AFTER_SEPARATOR = ("anything", "all", "things", "too")
_MAX_LOOKAHEAD_TOKEN_COUNT = 20
_MAX_ITEM_TOKEN_COUNT = 2


def extract_lists(text: str, cue_pattern: re.Pattern[str]) -> tuple[list[str], str]:
    """Return the items after each match of `cue_pattern`, which has no capturing group."""
    remainder, *segments = cue_pattern.split(text)
    items = []
    for cue, segment in zip(cue_pattern.findall(text), segments, strict=True):
        segment_items, tokens = _read_list(split_tokens(segment))
        items += segment_items
        remainder += f" , {join_tokens(tokens)} " if segment_items else cue + segment
    return items, remainder


def _read_list(tokens: list[str]) -> tuple[list[str], list[str]]:
    """Return the items at the start of `tokens`, and the tokens after them."""
    items: list[str] = []
    tokens = list(dropwhile(_LEADING_WORDS_PATTERN.fullmatch, tokens))
    while item := _read_item(tokens):
        items.append(" ".join(item))
        tokens = tokens[len(item) :]
        if not _continues_list(items[-1], tokens):
            break
        tokens = _skip_separator(tokens)
    return items, tokens


def _skip_separator(tokens: list[str]) -> list[str]:
    return list(dropwhile(lambda token: token in _WORDS_AFTER_SEPARATOR, tokens[1:]))


def _read_item(tokens: list[str]) -> list[str]:
    """An item ends at a trait, because "no leather wallets" still asks for wallets."""
    item = list(takewhile(is_content, tokens[:_MAX_ITEM_TOKEN_COUNT]))
    return item[:1] if item and get_trait_name(item[0]) else item


def _continues_list(previous_item: str, tokens: list[str]) -> bool:
    """`tokens` starts with the separator that follows `previous_item`."""
    next_tokens = _skip_separator(tokens)
    item = _read_item(next_tokens)
    if not item:
        return False
    if tokens[0] == ",":
        # A comma continues "no pink, red or grey", but ends "no pink, dishwasher safe".
        is_same_kind = bool(get_trait_name(previous_item)) == bool(get_trait_name(item[0]))
        lookahead = next_tokens[len(item) : _MAX_LOOKAHEAD_TOKEN_COUNT]
        return is_same_kind and _continues_list(previous_item, lookahead)
    if tokens[0] == "and":
        # In "no handles and dishwasher safe", an adjective after a noun is a requirement.
        return is_adjective(previous_item) or "anything" in tokens[:2] or not is_adjective(item[-1])
    return tokens[0] in ("or", "nor")
