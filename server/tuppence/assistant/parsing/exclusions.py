"""Extracts what a request rules out."""

import re

from tuppence.assistant.parsing.lists import extract_lists
from tuppence.assistant.parsing.patterns import join_alternatives
from tuppence.assistant.parsing.tokens import is_content
from tuppence.search.lexicon import get_trait_name

DISLIKE_VERBS = join_alternatives(
    r"hates?|dislikes?|detests?|loathes?|despises?|sick of|fed up (?:with|of)",
    r"(?:can'?t|cannot) (?:stand|bear|abide)",
    r"(?:do|does)(?:n'?t| not) (?:really )?(?:like|do|wear)",
    r"(?:allergic|sensitive|intolerant|reacts?(?: badly)?) to",
    r"(?:won'?t|never) (?:wear|eat|use)s?",
    r"(?:not|isn'?t|aren'?t) (?:really |that |too )?"
    r"(?:keen on|into|big on|a (?:big |huge )?fan of)",
)
# A longer cue comes before any shorter one that it starts with.
_CUE = join_alternatives(
    DISLIKE_VERBS,
    r"(?:do|does|would)(?:n'?t| not) (?:want|need|have|contain|use|show|drink|eat|fancy)",
    r"(?:must|should|can|ca)(?:n'?t| ?not) (?:be|have|contain|wear|eat)",
    r"(?<=that )(?:does|do|wo)n'?t",
    r"(?:any(?:thing| \w+)?|every\w+) (?:but|bar|besides)",
    r"except(?: for)?|(?:apart|aside) from|(?:other|rather) than|instead of",
    r"(?:leave|rule|filter) out|(?:stay|keep) away from|avoid(?:ing)?|exclud(?:e|ing)|skip",
    r"without|w/o|minus|(?:steer clear|free|none) of|free from",
    r"already (?:has|have|got|owns)(?: got)?",
    r"(?:has|have|got) (?:enough|too many|loads of|plenty of)",
    r"(?:is|are)n'?t|nothing|nowt|neither|never|not|no|too|less",
)
# After a cue, these form an idiom or name a feature.
_NON_ITEM = join_alternatives(
    # "No drill blinds".
    r"drill|iron|show|frost|touch|spill|pull|tie|sew",
    # "No room for a big one".
    r"room|space|time|object|longer|work\w*|experience|way|pressure|picky",
    # "Minus 5" and "no bigger than".
    r"\d+|\w+ than",
)
_CUE_PATTERN = re.compile(rf"\b{_CUE}\b(?!-)(?! {_NON_ITEM}\b)")

# "Fragrance-free", "nut allergy" and "wool makes me itch", but not "hands-free" or "free delivery".
_SUFFIX_PATTERN = re.compile(
    r"\b(?!(?:hands|frost|wire|cord|tangle|crease|hassle|smoke)\b)(?P<item>[a-z]+)"
    r"[ -](?:free|allergy|intoleran\w+|(?:makes?|gives?) (?:me|him|her) (?:itch|sneeze|a rash))\b"
    r"(?![ -](?:deliver|ship|post|return|stand|of\b|from\b))"
)
# This applies only to a trait: "non-leather", but not "non-stick".
_PREFIX_PATTERN = re.compile(r"\bnon[ -]?(?!iron\b)(?P<item>[a-z]+)\b")


def extract_exclusions(text: str) -> tuple[list[str], str]:
    affix_matches = [
        *(match for match in _SUFFIX_PATTERN.finditer(text) if is_content(match["item"])),
        *(match for match in _PREFIX_PATTERN.finditer(text) if get_trait_name(match["item"])),
    ]
    for match in affix_matches:
        text = text.replace(match[0], " ")
    items, remainder = extract_lists(text, _CUE_PATTERN)
    return [match["item"] for match in affix_matches] + items, remainder
