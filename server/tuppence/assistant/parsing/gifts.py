"""Decides whether a request is for a gift, from its people, occasion and wording."""

import re
from typing import NamedTuple

from tuppence.assistant.parsing.occasions import GIFT_NOUN, GIFT_OCCASIONS, extract_occasion
from tuppence.assistant.parsing.patterns import compile_alternatives, compile_phrases
from tuppence.assistant.parsing.people import Person, find_addressee, find_people

_GIFT_PATTERN = re.compile(rf"\b{GIFT_NOUN}\b(?: sets?\b)?(?! (?:wrap|bags?|tags?|box|boxes)\b)")
_NOT_GIFT_PATTERN = compile_alternatives(
    rf"\b(?:not|isn'?t|was|were) (?:for )?an? (?:\w+ )?{GIFT_NOUN}",
    rf"\b(?:given|received|got (?:it|one|this|an?))\b[^,.;]* as an? (?:\w+ )?{GIFT_NOUN}",
    # The comma stands for the card's amount, which is already extracted.
    r"\b(?:got|have|using|spend) (?:an?|my) +(?:, +)?gift (?:card|voucher)",
    r"\b(?:for|treat|treating|to|buy|buying|get|getting) (?:myself|ourselves)",
    # In "it's for me mum", "me" means "my".
    r"\b(?:it'?s|is|just) for me\b(?! (?:mum|mam|dad|nan))",
    r"\b(?:my (?:own )?birthday|birthday money)",
)
_PRONOUN_PATTERN = re.compile(
    r"\b(?:for|get|buy|give|treat) (him|her)\b(?= ?(?:$|[,.!?]|an? |some))"
)
_FORMAL_OCCASIONS = ("wedding", "christening", "graduation", "engagement", "baby shower")
_OUTFIT_PATTERN = compile_phrases("dress|suit|outfit|shoes|heels|hat|fascinator|tie|to wear")
_FONDNESS_PATTERN = compile_phrases(
    r"loves?|likes|enjoys|adores|collects|into|obsessed|fond of",
    r"(?:mad|crazy|potty) (?:about|on|for)|(?:keen|big) on",
)
_THIRD_PERSON_FONDNESS_PATTERN = compile_alternatives(
    rf"\bs?he(?:'?s| is)?(?: \w+ly)? {_FONDNESS_PATTERN.pattern}",
    # "He's hard to buy for. Likes golf."
    r"\bs?he\b.*[,.] (?:loves|likes|enjoys)\b",
)
_PET_PATTERN = compile_phrases(r"(?:my|our|the) (?:dog|pup(?:py)?|cat|kitten|rabbit|hamster|pet)")


class GiftContext(NamedTuple):
    # None when the text says nothing either way.
    is_gift: bool | None
    recipient: str | None
    occasion: str | None


def extract_gift_context(text: str, has_age: bool) -> tuple[GiftContext, str]:
    occasion, remainder = extract_occasion(text)
    people = find_people(remainder)
    is_gift = None
    if _NOT_GIFT_PATTERN.search(text):
        is_gift = False
    elif _GIFT_PATTERN.search(text) or _implies_gift(text, people, occasion, has_age):
        is_gift = True

    # Unless it is a gift, "for my toddler" describes the product and stays in the text.
    for person in reversed(people):
        if is_gift or not person.is_dependant:
            start, end = person.span
            remainder = f"{remainder[:start]} , {remainder[end:]}"
    context = GiftContext(is_gift, _find_recipient(text, people), occasion)
    return context, _GIFT_PATTERN.sub(",", remainder)


def _implies_gift(text: str, people: list[Person], occasion: str | None, has_age: bool) -> bool:
    if occasion in _FORMAL_OCCASIONS and _OUTFIT_PATTERN.search(text):
        # "A dress for my sister's wedding".
        return False
    if occasion in GIFT_OCCASIONS or _is_for_independent_person(text, people):
        return True
    if (people or has_age) and (occasion or _FONDNESS_PATTERN.search(text)):
        # "My son loves trains".
        return True
    # "She loves baking" is about a recipient, unless she is a pet.
    return bool(_THIRD_PERSON_FONDNESS_PATTERN.search(text)) and not _PET_PATTERN.search(text)


def _is_for_independent_person(text: str, people: list[Person]) -> bool:
    """True for "for my sister" and "get him a pen", and false for "for my son"."""
    if addressee := find_addressee(people):
        return not addressee.is_dependant
    return bool(_PRONOUN_PATTERN.search(text)) and not (people and people[0].is_dependant)


def _find_recipient(text: str, people: list[Person]) -> str | None:
    if people:
        return (find_addressee(people) or people[0]).noun
    pronoun = _PRONOUN_PATTERN.search(text)
    return pronoun[1] if pronoun else None
