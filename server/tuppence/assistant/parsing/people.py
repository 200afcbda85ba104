"""Finds the people that a request mentions."""

import re
from itertools import dropwhile
from typing import NamedTuple

from tuppence.assistant.parsing.occasions import continues_product_name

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
# The parts of "for my little brother's", in order.
_PERSON_PATTERN = re.compile(
    r"(?P<cue>\b(?:for|get|getting|buy|buying|give(?: to)?|treat|surprise|spoil|thank|cheer up"
    r"|send(?: to)?) )?"
    r"(?:\b(?P<determiner>my|our|me|an?|the|his|her) +(?:(?!for |and |with )[a-z']+ +){0,2}?)?"
    rf"\b(?P<noun>{_OTHER_PEOPLE}|(?P<dependant>{_DEPENDANTS}))"
    r"(?P<possessive>'?s)?\b"
    r"(?: (?=(?P<next_word>[a-z]+)))?"
)


class Person(NamedTuple):
    noun: str
    is_dependant: bool
    # Follows a word such as "for" or "treat".
    has_cue: bool
    # Owns the next word, as in "my son's room".
    is_owner: bool
    span: tuple[int, int]


def find_people(text: str) -> list[Person]:
    return [
        Person(
            noun=match["noun"],
            is_dependant=bool(match["dependant"]),
            has_cue=bool(match["cue"]),
            is_owner=bool(match["possessive"] and match["next_word"]),
            span=match.span(),
        )
        for match in _PERSON_PATTERN.finditer(text)
        if not _describes_product(match)
    ]


def find_addressee(people: list[Person]) -> Person | None:
    """Return the teacher in "for my son's teacher", and nobody in "for my son's room"."""
    from_cue = dropwhile(lambda person: not person.has_cue, people)
    return next((person for person in from_cue if not person.is_owner), None)


def _describes_product(match: re.Match[str]) -> bool:
    """True for "baby monitor" and "a grandfather clock"."""
    if match["determiner"] in ("my", "our") or (match["cue"] == "for " and not match["dependant"]):
        return False
    return continues_product_name(match["next_word"])
