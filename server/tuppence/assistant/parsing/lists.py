"""Extracts the lists that follow a cue: what is ruled out, and what someone is fond of."""

import re
from itertools import dropwhile, takewhile

from tuppence.assistant.parsing.tokens import is_content, join_tokens, split_tokens
from tuppence.search.lexicon import get_trait_name, is_adjective

DISLIKE_VERBS = (
    r"hates?|dislikes?|detests?|loathes?|despises?"
    r"|can'?t (?:stand|bear|abide)|cannot (?:stand|bear|abide)"
    r"|(?:do|does)(?:n'?t| not) (?:really )?(?:like|do|wear)|sick of|fed up (?:with|of)"
    r"|(?:allergic|sensitive|intolerant|reacts?(?: badly)?) to|(?:won'?t|never) (?:wear|eat|use)s?"
    r"|(?:not|isn'?t|aren'?t) (?:really |that |too )?(?:keen on|into|big on"
    r"|a (?:big |huge )?fan of)"
)
_EXCLUSION_CUE_PATTERN = re.compile(
    rf"\b(?:{DISLIKE_VERBS}|(?:do|does|would)(?:n'?t| not) (?:want|need|have|contain|use"
    r"|show|drink|eat|fancy)"
    r"|(?:any(?:thing| \w+)?|every\w+) (?:but|bar|besides)|except(?: for)?|(?:apart|aside) from"
    r"|(?:other|rather) than|(?:leave|rule|filter) out|(?<=that )(?:does|do|wo)n'?t"
    r"|instead of|avoid(?:ing)?|exclud(?:e|ing)|without|w/o|minus|skip|(?:steer clear|free|none) of"
    r"|free from|(?:stay|keep) away from|already (?:has|have|got|owns)(?: got)?"
    r"|(?:has|have|got) (?:enough|too many|loads of|plenty of)"
    r"|(?:must|should|can|ca)(?:n'?t| ?not) (?:be|have|contain|wear|eat)|(?:is|are)n'?t"
    r"|nothing|nowt|neither|never|not|no|too|less)\b(?!-)"
    r"(?! (?:drill|iron|show|frost|touch|spill|pull|tie|sew|room|space|time|object"
    r"|longer|work\w*|experience|way|pressure|picky|\d+|\w+ than)\b)"
)
_INTEREST_CUE_PATTERN = re.compile(
    r"\b(?:loves|luvs|likes|adores|enjoys|collects|(?<=he )plays"
    r"|(?:they|who|both) (?:love|like|enjoy)"
    r"|(?:is|are|s|re|hes|shes|really|very|well|mostly|big|massively) into"
    r"|^into|interested in"
    r"|(?:keen|big|mad) on|(?:mad|crazy|potty|passionate) (?:about|for)|fan of|obsessed with"
    r"|fond of)\b"
)
_ENTHUSIAST_PATTERN = re.compile(
    r"\b([a-z]+)[ -](?:lovers?|enthusiast|addict|fanatic|nut|buff|nerd|geek|snob|mad|obsessed"
    r"|drinker|person)\b(?! (?:about|on|with|for))|\b(?:keen|avid) (?!on\b)([a-z]+)"
)
_FREE_OF_PATTERN = re.compile(
    r"\b(?!(?:hands|frost|wire|cord|tangle|crease|hassle|smoke)\b)([a-z]+)"
    r"[ -](?:free|allergy|intoleran\w+|(?:makes?|gives?) (?:me|him|her) (?:itch|sneeze|a rash))\b"
    r"(?![ -](?:deliver|ship|post|return|stand|of\b|from\b))"
)
_NON_TRAIT_PATTERN = re.compile(r"\bnon[ -]?(?!iron\b)([a-z]+)\b")

# Words that can stand between a cue and its first item: "nothing that is made of plastic".
_LEADING_WORDS_PATTERN = re.compile(
    r"a|an|the|any|anything|something|one|ones|it|them|me|to|be|too|very|overly|so|that|thats|is"
    r"|have|get|made|of|from|out|in|with|for|more|another|really|his|her|their|all"
    r"|things|looks?|good"
)
_MAX_LOOKAHEAD_LENGTH = 20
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
    items: list[str] = []
    tokens = _skip_leading_words(tokens)
    while item := _read_item(tokens):
        items.append(" ".join(item))
        tokens = tokens[len(item) :]
        if not _continues_list(items[-1], tokens):
            break
        tokens = _skip_separator(tokens)
    return items, tokens


def _skip_leading_words(tokens: list[str]) -> list[str]:
    return list(dropwhile(_LEADING_WORDS_PATTERN.fullmatch, tokens))


def _skip_separator(tokens: list[str]) -> list[str]:
    """An article after "and" starts a new clause, so only these few words are skipped."""
    return list(dropwhile({"anything", "all", "things", "too"}.__contains__, tokens[1:]))


def _read_item(tokens: list[str]) -> list[str]:
    """An item ends at a trait, because "no leather wallets" still asks for wallets."""
    item = list(takewhile(is_content, tokens[:_MAX_ITEM_LENGTH]))
    return item[:1] if item and get_trait_name(item[0]) else item


def _continues_list(previous_item: str, tokens: list[str]) -> bool:
    """A comma continues "no pink, red or grey", but ends "no pink, dishwasher safe"."""
    next_tokens = _skip_separator(tokens)
    item = _read_item(next_tokens)
    if not item:
        return False
    if tokens[0] == ",":
        is_same_kind = bool(get_trait_name(previous_item)) == bool(get_trait_name(item[0]))
        lookahead = next_tokens[len(item) : _MAX_LOOKAHEAD_LENGTH]
        return is_same_kind and _continues_list(previous_item, lookahead)
    if tokens[0] == "and":
        return is_adjective(previous_item) or "anything" in tokens[:2] or not is_adjective(item[-1])
    return tokens[0] in ("or", "nor")
