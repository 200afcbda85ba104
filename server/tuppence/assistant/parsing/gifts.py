"""Extracts who a request is for, the occasion, and whether that makes it a gift."""

import re
from typing import NamedTuple

from tuppence.search.lexicon import STOP_WORDS

# Everyday shopping for these people is not a gift: "school shoes for my son".
_DEPENDANTS = (
    r"son|daughter|kids?|child|children|bab(?:y|ies)|toddlers?|teens?|teenagers?|boys?|girls?"
    r"|little one|twins|newborn|family|man|men|woman|women|lady|ladies"
)
_OTHER_PEOPLE = (
    r"(?:mother|father|sister|brother|son|daughter)[ -]in[ -]law|in[ -]laws|other half|better half"
    r"|(?:step|god|grand)[ -]?(?:mum|mother|dad|father|son|daughter|child|children|kids|parents)"
    r"|mum|mummy|mam|mom|mother|dad|daddy|father|parents|sister|sis|brother|bro|wife|missus|husband"
    r"|hubby|partner|(?:boy|girl)friend|bf|gf|fiancee?|nan|nann?a|nanny|gran|granny|grandma|grandad"
    r"|grandpa|aunt|auntie|aunty|uncle|cousin|niece|nephew|(?:best )?(?:friend|mate)s?|bestie|pal"
    r"|colleagues?|co-?worker|boss|manager|teachers?|neighbours?|(?:flat|house|work)mate|bloke|guy"
    r"|bridesmaids?|best man|hosts?|hostess|couple(?! of)|newlyweds|childminder|midwife|postman"
    r"|bride|groom|fella|coach|tutor|instructor|mentor|carer|landlady|gramps|lodger"
)
_PERSON_PATTERN = re.compile(
    r"(?:(?P<cue>\b(?:for|get|getting|buy|buying|give|treat|surprise|spoil|thank|cheer up|send) )?"
    r"(?P<owner>\b(?:my|our|me|an?|the|his|her) +(?:(?!for |and |with )[a-z']+ +){0,2}?)?)"
    rf"\b(?P<person>{_OTHER_PEOPLE}|(?P<dependant>{_DEPENDANTS}))(?P<possessive>'?s)?\b"
)
_PRONOUN_PATTERN = re.compile(
    r"\b(?:for|get|buy|give|treat) (him|her)\b(?= ?(?:$|[,.!?]|an? |some))"
)

_GIFT_OCCASIONS = {
    "mother's day": r"mother'?s'? day|mothering sunday",
    "father's day": r"father'?s'? day",
    "valentine's day": r"valentine'?s?(?: day)?",
    "secret santa": r"secret santa",
    "baby shower": r"baby shower",
    "christening": r"christen(?:ing|ed)|bapti(?:sm|[sz]ed)|naming (?:ceremony|day)",
    "housewarming": r"house[ -]?warming",
    "anniversary": r"(?:\d+(?:st|nd|rd|th) )?(?:(?:golden|silver|ruby) )?(?:wedding )?anniversary",
    "birthday": r"(?:\d+(?:st|nd|rd|th) |first )?(?:birthday|b'?day)|(?<=s )\d+(?:st|nd|rd|th)"
    r"|(?:will be|hits|is (?:nearly|about to be)) \d\d?"
    r"|is \d\d?(?= (?:in|on|next|this|tomorrow|soon)\b)",
}
# These call for a gift only when the request also mentions a person.
_OTHER_OCCASIONS = {
    "christmas": r"christmas|xmas|chrimbo|crimbo",
    "wedding": r"wedding|(?:getting|got|just) married|(?:hen|stag) (?:do|party)|tying the knot",
    "engagement": r"engagement|engaged",
    "retirement": r"retire(?:ment|s|d)|retiring",
    "graduation": r"graduat(?:ion|ing|es|ed)",
    "congratulations": r"congrat(?:ulation)?s|promot(?:ed|ion)"
    r"|passed (?:his|her|their) (?:driving )?\w+",
    "leaving": r"leaving(?: do)?|new job|moving (?:away|abroad)|emigrating|farewell",
    "new baby": r"new baby|(?:had|having|expecting) a baby|(?:is|are) expecting|gave birth",
    "new home": r"(?:new|first) (?:home|house|flat)|mov(?:ed|ing) house",
    "thank you": r"(?:(?<=a )|(?<=say ))thank[ -]?(?:you|s)|thank[ -]?you(?= (?:for|gift|pre))",
    "get well": r"get well|(?:in|out of) hospital|poorly|unwell",
    "easter": r"easter",
    "eid": r"eid",
    "diwali": r"diwali",
    "hanukkah": r"c?hanukk?ah",
}
_OCCASION_PATTERNS = {
    name: re.compile(rf"\b(?:{pattern})(?:'s)?\b(?= +(?P<next_word>[a-z]+)|)")
    for name, pattern in (_GIFT_OCCASIONS | _OTHER_OCCASIONS).items()
}
_GIFT = r"(?:gifts?|(?<!at )presents?|pre[sz]{2}ies?|(?:stocking|party bag|cracker) fillers?)"
_GIFT_PATTERN = re.compile(rf"\b{_GIFT}\b(?! (?:wrap|bags?|tags?|box|boxes)\b)")
_NOT_GIFT_PATTERN = re.compile(
    rf"\b(?:(?:not|isn'?t|was|were) (?:for )?an? (?:\w+ )?{_GIFT}"
    rf"|(?:given|received|got (?:it|one|this|an?))\b[^,.;]* as an? (?:\w+ )?{_GIFT}"
    rf"|(?:got|have|using|spend) (?:an?|my) +(?:, +)?gift (?:card|voucher)"
    r"|(?:for|treat|treating|to|buy|buying|get|getting) (?:myself|ourselves)"
    r"|(?:it'?s|is|just) for me\b(?! (?:mum|mam|dad|nan))|my (?:own )?birthday|birthday money)"
)
_DRESSY_OCCASIONS = ("wedding", "christening", "graduation", "engagement", "baby shower")
_OUTFIT_PATTERN = re.compile(r"\b(?:dress|suit|outfit|shoes|heels|hat|fascinator|tie|to wear)\b")
_FONDNESS_PATTERN = re.compile(
    r"\b(?:loves?|likes|enjoys|adores|collects|into|obsessed|(?:mad|crazy|potty) (?:about|on|for)"
    r"|(?:keen|big) on|fond of)\b"
)
# "She loves baking" speaks of a recipient, whatever the person is called, unless she is a pet.
_THIRD_PERSON_PATTERN = re.compile(rf"\bs?he(?:'?s| is)?(?: \w+ly)? {_FONDNESS_PATTERN.pattern}")
_PET_PATTERN = re.compile(r"\b(?:my|our|the) (?:dog|pup(?:py)?|cat|kitten|rabbit|hamster|pet)\b")


class GiftContext(NamedTuple):
    # None when the text says nothing either way.
    is_gift: bool | None
    recipient: str | None
    occasion: str | None


def extract_gift_context(text: str, has_age: bool) -> tuple[GiftContext, str]:
    occasion, remainder = _extract_occasion(text)
    people = [match for match in _PERSON_PATTERN.finditer(remainder) if _is_person(match)]
    addressee = _find_addressee(people)
    pronoun = _PRONOUN_PATTERN.search(text)
    person = addressee or next(iter(people), None)
    recipient = person["person"] if person else pronoun and pronoun[1]

    is_outfit = occasion in _DRESSY_OCCASIONS and _OUTFIT_PATTERN.search(text)
    is_implied = not is_outfit and (
        occasion in _GIFT_OCCASIONS
        or (addressee and not addressee["dependant"])
        or (pronoun and not (person and person["dependant"]))
        or ((person or has_age) and (occasion or _FONDNESS_PATTERN.search(text)))
        or (_THIRD_PERSON_PATTERN.search(text) and not _PET_PATTERN.search(text))
    )
    has_gift_cue = is_implied or _GIFT_PATTERN.search(text)
    is_gift = False if _NOT_GIFT_PATTERN.search(text) else bool(has_gift_cue) or None
    for match in reversed(people):
        if is_gift or not match["dependant"]:
            remainder = f"{remainder[: match.start()]} , {remainder[match.end() :]}"
    return GiftContext(is_gift, recipient, occasion), _GIFT_PATTERN.sub(",", remainder)


def _extract_occasion(text: str) -> tuple[str | None, str]:
    """In "christmas tree", the occasion is part of a product's name and stays in the text."""
    for name, pattern in _OCCASION_PATTERNS.items():
        for match in pattern.finditer(text):
            next_word = match["next_word"]
            if not next_word or next_word in STOP_WORDS or re.match(_GIFT, next_word):
                return name, f"{text[: match.start()]} , {text[match.end() :]}"
    return None, text


def _is_person(match: re.Match[str]) -> bool:
    """In "baby monitor" and "a grandfather clock", the word describes a product."""
    next_word = re.match(r" ([a-z]+)", match.string[match.end() :])
    is_modifier = next_word is not None and next_word[1] not in STOP_WORDS
    is_owned = (match["owner"] or "").startswith(("my", "our"))
    return not is_modifier or is_owned or bool(match["cue"] == "for " and not match["dependant"])


def _find_addressee(people: list[re.Match[str]]) -> re.Match[str] | None:
    """Return the teacher in "for my son's teacher", and nobody in "for my son's room"."""
    has_cue = False
    for match in people:
        has_cue = has_cue or bool(match["cue"])
        is_owner = match["possessive"] and re.match(r" [a-z]", match.string[match.end() :])
        if has_cue and not is_owner:
            return match
    return None
