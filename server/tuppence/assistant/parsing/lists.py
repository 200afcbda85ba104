"""Extracts the lists that follow a cue: what is ruled out, and what someone is fond of."""

import re
from itertools import takewhile

from tuppence.assistant.parsing.tokens import is_content, join_tokens, split_tokens
from tuppence.search.lexicon import get_trait_name, is_adjective

DISLIKE_VERBS = (
    r"hates?|dislikes?|detests?|loathes?|can'?t (?:stand|bear|abide)|cannot (?:stand|bear|abide)"
    r"|(?:do|does)(?:n'?t| not) (?:really )?(?:like|do|wear)|allergic to|sick of|fed up (?:with|of)"
    r"|(?:not|isn'?t|aren'?t) (?:really |that |too )?(?:keen on|into|big on"
    r"|a (?:big |huge )?fan of)"
)
_EXCLUSION_CUE_PATTERN = re.compile(
    rf"\b(?:{DISLIKE_VERBS}|(?:do|does|would)(?:n'?t| not) (?:want|need|show|drink|eat|fancy)"
    r"|(?:any(?:thing| \w+)?|every\w+) (?:but|bar)|except(?: for)?|apart from|(?:other|rather) than"
    r"|instead of|avoid(?:ing)?|exclud(?:e|ing)|without|minus|skip|(?:steer clear|free|none) of"
    r"|free from|(?:stay|keep) away from|already (?:has|have|got|owns)(?: got)?"
    r"|(?:has|have|got) (?:enough|too many|loads of|plenty of)"
    r"|(?:must|should|can|ca)(?:n'?t| ?not) (?:be|have|contain|wear|eat)|(?:is|are)n'?t"
    r"|nothing|nowt|neither|never|not|no)\b(?!-)"
    r"(?! (?:drill|iron|show|frost|touch|spill|pull|tie|sew|room|space|time|object|longer)\b)"
)
_INTEREST_CUE_PATTERN = re.compile(
    r"\b(?:loves|likes|adores|enjoys|collects|(?:they|who|both) (?:love|like|enjoy)"
    r"|(?:is|are|s|re|hes|shes|really|very|well|mostly) into|^into|interested in"
    r"|(?:keen|big|mad) on|(?:mad|crazy|passionate) (?:about|for)|fan of|obsessed with|fond of)\b"
)
_ENTHUSIAST_PATTERN = re.compile(
    r"\b([a-z]+)[ -](?:lovers?|enthusiast|addict|fanatic|nut|buff|nerd|geek|snob|mad|obsessed"
    r"|drinker)\b(?! (?:about|on|with|for))|\b(?:keen|avid) (?!on\b)([a-z]+)"
)
_FREE_OF_PATTERN = re.compile(
    r"\b(?!(?:hands|frost|wire|cord|tangle|crease|hassle|smoke)\b)([a-z]+)[ -]free\b"
    r"(?![ -](?:deliver|ship|post|return|stand|of\b|from\b))"
)
_NON_TRAIT_PATTERN = re.compile(r"\bnon[ -]?([a-z]+)\b")

# Words that can stand between a cue and its first item: "nothing that is made of plastic".
_LEADING_WORDS_PATTERN = re.compile(
    r"a|an|the|any|anything|something|one|ones|it|them|me|to|be|too|very|overly|so|that|thats|is"
    r"|made|of|from|out|in|with|more|another|really|his|her|their|all|things|looks|good"
)
_CONJUNCTIONS = frozenset({"or", "nor", "and"})
_MAX_ITEM_LENGTH = 2


def extract_exclusions(text: str) -> tuple[list[str], str]:
    exclusions = []
    for pattern, is_item in ((_FREE_OF_PATTERN, is_content), (_NON_TRAIT_PATTERN, get_trait_name)):
        for match in pattern.finditer(text):
            if is_item(match[1]):
                exclusions.append(match[1])
                text = text.replace(match[0], " ")
    items, remainder = extract_lists(text, _EXCLUSION_CUE_PATTERN)
    return exclusions + items, remainder


def extract_interests(text: str) -> tuple[list[str], str]:
    items, text = extract_lists(text, _INTEREST_CUE_PATTERN)
    items += filter(is_content, map("".join, _ENTHUSIAST_PATTERN.findall(text)))
    return items, _ENTHUSIAST_PATTERN.sub(",", text)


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
    while tokens and _LEADING_WORDS_PATTERN.fullmatch(tokens[0]):
        tokens = tokens[1:]
    items: list[str] = []
    while item := _read_item(tokens):
        items.append(" ".join(item))
        tokens = tokens[len(item) :]
        if not _continues_list(items[-1], tokens):
            break
        tokens = tokens[1:]
    return items, tokens


def _read_item(tokens: list[str]) -> list[str]:
    """An item ends at a trait, because "no leather wallets" still asks for wallets."""
    item = list(takewhile(is_content, tokens[:_MAX_ITEM_LENGTH]))
    return item[:1] if item and get_trait_name(item[0]) else item


def _continues_list(previous_item: str, tokens: list[str]) -> bool:
    """ "No pink, red or grey" is one list. "No pink, dishwasher safe" ends at the comma."""
    item = _read_item(tokens[1:])
    if not item:
        return False
    separator, following_tokens = tokens[0], tokens[1 + len(item) :]
    if separator == ",":
        is_same_kind = bool(get_trait_name(previous_item)) == bool(get_trait_name(item[0]))
        return is_same_kind and _continues_list(previous_item, following_tokens)
    if separator == "and":
        return is_adjective(previous_item) or not is_adjective(item[-1])
    return separator in _CONJUNCTIONS
