"""Turns a query's phrases into terms, each with every wording that satisfies it."""

import re
from dataclasses import dataclass
from enum import Enum, auto
from functools import cached_property

from tuppence.catalog.trait_vocabulary import (
    ALIASES,
    AMBIGUOUS_NAMES,
    COLOR_FAMILIES,
    MATERIAL_FAMILIES,
)
from tuppence.search.lexicon import (
    STOP_WORDS,
    get_trait_name,
    group_phrases,
    is_product_noun,
    list_synonyms,
)
from tuppence.search.measurements import SizeRange, parse_size_range
from tuppence.search.words import singularize_text, split_words, stem_text

ALTERNATIVE_SEPARATOR = " or "
# "Chess set" is about chess.
COLLECTIVE_NOUNS = frozenset({"set", "pair", "pack", "collection", "bundle"})

_NOUN_SUFFIX_PATTERN = re.compile(r".{3,}(?:er|[^su]s)")
# Lets "dishwasher safe" match "dishwasher and microwave safe".
_WORD_GAP = r" (?:(?:\S+ )?(?:and|or) \S+ )?"
_NOT_NEGATED = r"(?<! no)(?<! not)(?<! non)(?<! without)"


class TermRole(Enum):
    # The noun that names the product, and the words before it: "lamp" and "desk".
    HEAD = auto()
    MODIFIER = auto()
    REQUIREMENT = auto()
    # Raises a product's relevance, but is not required.
    HINT = auto()
    EXCLUSION = auto()


@dataclass(frozen=True, eq=False)
class Term:
    text: str
    role: TermRole
    variants: tuple[str, ...]
    traits: frozenset[str]
    size: SizeRange | None

    @property
    def has_alternatives(self) -> bool:
        return ALTERNATIVE_SEPARATOR in self.text

    @cached_property
    def pattern(self) -> re.Pattern[str]:
        """Matches any variant in the result of `stem_text`, unless it is negated there."""
        phrases = (
            _WORD_GAP.join(map(re.escape, stem_text(variant).split())) for variant in self.variants
        )
        return re.compile(f"{_NOT_NEGATED} (?:{'|'.join(phrases)}) (?!free )")

    @cached_property
    def singular_variants(self) -> frozenset[str]:
        return frozenset(map(singularize_text, self.variants))


def build_term(text: str, role: TermRole) -> Term:
    """`text` is a phrase, or alternatives such as "blue or green"."""
    alternatives = text.split(ALTERNATIVE_SEPARATOR)
    trait_names = [] if role is TermRole.HEAD else map(get_trait_name, alternatives)
    traits = frozenset(filter(None, trait_names))
    variants = [variant for phrase in alternatives for variant in _list_variants(phrase, traits)]
    return Term(text, role, tuple(dict.fromkeys(variants)), traits, parse_size_range(text))


def build_subject_terms(subject: str) -> list[Term]:
    """Return the terms of a noun phrase, in order. One of them is the head."""
    if ALTERNATIVE_SEPARATOR in subject:
        return [build_term(subject, TermRole.HEAD)]
    phrases = split_phrases(subject)
    head = max(reversed(phrases), key=_rate_as_head, default=None)
    return [
        build_term(phrase, TermRole.HEAD if phrase == head else TermRole.MODIFIER)
        for phrase in dict.fromkeys(phrases)
    ]


def _rate_as_head(phrase: str) -> int:
    """The head of "kettle descaler" is its last word, but that of "sofa chesterfield" is not."""
    if singularize_text(phrase) in COLLECTIVE_NOUNS or not phrase[0].isalpha():
        return 0
    return 2 if is_product_noun(phrase) or _NOUN_SUFFIX_PATTERN.fullmatch(phrase) else 1


def split_phrases(text: str) -> list[str]:
    return [phrase for phrase in group_phrases(split_words(text)) if phrase not in STOP_WORDS]


def list_traits(requirements: list[str], vocabulary: frozenset[str]) -> list[str]:
    """Return the canonical names in `vocabulary` that `requirements` ask for."""
    phrases = (phrase for text in requirements for phrase in text.split(ALTERNATIVE_SEPARATOR))
    return [name for name in map(get_trait_name, phrases) if name and name in vocabulary]


def find_head(terms: list[Term]) -> Term | None:
    return next((term for term in terms if term.role is TermRole.HEAD), None)


def _list_variants(phrase: str, traits: frozenset[str]) -> list[str]:
    if (trait := get_trait_name(phrase)) in traits:
        wordings = [phrase, trait, *_list_trait_wordings(trait)]
        return [" ".join(split_words(wording)) for wording in wordings]
    words = split_words(phrase)
    # "350 ml" and "non slip" are also written as one word.
    compounds = ["".join(words)] if len(words) == 2 else []
    return [" ".join(words), *compounds, *list_synonyms(phrase)]


def _list_trait_wordings(trait: str) -> list[str]:
    return [
        wording
        for names in (ALIASES, COLOR_FAMILIES, MATERIAL_FAMILIES)
        for wording, name in names.items()
        if name == trait and wording not in AMBIGUOUS_NAMES
    ]
