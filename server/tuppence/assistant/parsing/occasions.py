"""Extracts the occasion of a request."""

import re

from tuppence.assistant.parsing.patterns import join_alternatives
from tuppence.search.lexicon import STOP_WORDS

GIFT_NOUN = r"(?:gifts?|(?<!at )presents?|pre[sz]{2}ies?|(?:stocking|party bag|cracker) fillers?)"

_ORDINAL = r"\d+(?:st|nd|rd|th)"
# Each of these implies a gift.
GIFT_OCCASIONS = {
    "mother's day": r"mother'?s'? day|mothering sunday",
    "father's day": r"father'?s'? day",
    "valentine's day": r"valentine'?s?(?: day)?",
    "secret santa": r"secret santa",
    "baby shower": r"baby shower",
    "christening": r"christen(?:ing|ed)|bapti(?:sm|[sz]ed)|naming (?:ceremony|day)",
    "housewarming": r"house[ -]?warming",
    "anniversary": rf"(?:{_ORDINAL} )?(?:(?:golden|silver|ruby) )?(?:wedding )?anniversary",
    "birthday": join_alternatives(
        rf"(?:{_ORDINAL} |first )?(?:birthday|b'?day)",
        # "Grandad's 80th".
        rf"(?<=s ){_ORDINAL}",
        r"(?:will be|hits|is (?:nearly|about to be)) \d\d?",
        r"is \d\d?(?= (?:in|on|next|this|tomorrow|soon)\b)",
    ),
}
# These call for a gift only when the request also mentions a person.
_OTHER_OCCASIONS = {
    "christmas": r"christmas|xmas|chrimbo|crimbo",
    "wedding": r"wedding|(?:getting|got|just) married|(?:hen|stag) (?:do|party)|tying the knot",
    "engagement": r"engagement|engaged",
    "retirement": r"retire(?:ment|s|d)|retiring",
    "graduation": r"graduat(?:ion|ing|es|ed)",
    "congratulations": r"congrat(?:ulation)?s|promot(?:ed|ion)"
    r"|passed (?:his|her|their) (?:driving |a[ -])?\w+",
    "leaving": r"leaving(?: do)?|new job|moving (?:away|abroad)|emigrating|farewell",
    "new baby": r"new baby|(?:had|having|expecting) a baby|(?:is|are) expecting|gave birth"
    r"|on [mp]aternity leave",
    "new home": r"(?:new|first) (?:home|house|flat)|mov(?:ed|ing) house",
    "thank you": r"(?:(?<=a )|(?<=say ))thank[ -]?(?:you|s)|thank[ -]?you(?= (?:for|gift|pre))",
    "get well": r"get well|(?:in|out of) hospital|poorly|unwell",
    "easter": r"easter",
    "eid": r"eid",
    "diwali": r"diwali",
    "hanukkah": r"c?hanukk?ah",
}
_PATTERNS = {
    name: re.compile(rf"\b(?:{pattern})(?:'s)?\b(?: +(?=(?P<next_word>[a-z]+)))?")
    for name, pattern in (GIFT_OCCASIONS | _OTHER_OCCASIONS).items()
}


def extract_occasion(text: str) -> tuple[str | None, str]:
    for name, pattern in _PATTERNS.items():
        for match in pattern.finditer(text):
            if not continues_product_name(match["next_word"]):
                return name, f"{text[: match.start()]} , {text[match.end() :]}"
    return None, text


def continues_product_name(next_word: str | None) -> bool:
    """True for the "tree" of "christmas tree", and false for "present" or "for"."""
    return bool(next_word and next_word not in STOP_WORDS and not re.match(GIFT_NOUN, next_word))
