"""Derives a product's styles, colors and materials from its text."""

import re
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from functools import lru_cache
from itertools import pairwise

from tuppence.catalog.trait_terms import (
    TRAIT_NAMES,
    add_families,
    convert_words_to_terms,
    extract_terms,
    split_words,
)
from tuppence.catalog.trait_vocabulary import (
    ALIASES,
    AMBIGUOUS_NAMES,
    COLOR_FAMILIES,
    COLORS,
    MATERIAL_FAMILIES,
    MATERIALS,
    STYLE_CUES,
    STYLES,
)

# Shops describe the product first; care, delivery and cross-selling follow.
MAX_DESCRIPTION_LENGTH = 800
STYLE_NAME_WEIGHT = 3
TITLE_MULTIPLIER = 2
MIN_STYLE_WEIGHT = 2
MAX_STYLE_COUNT = 2

_SENTENCE_END_PATTERN = re.compile(r"[.!?;\n•]")
# From one of these phrases on, a sentence is about the room or about other products.
_DIGRESSION_PATTERN = re.compile(
    r"\b(?:complement|suits?\b|whether|unlike|instead of|free (?:from|of)|also (?:comes|in)\b"
    r"|available in|at home in"
    r"|(?:pairs?|go|goes|works?|blends?|teams?|fits?) (?:\w+ )?(?:with|into)\b)"
)
_SIGNAL_TERMS = TRAIT_NAMES.union(STYLE_CUES) - AMBIGUOUS_NAMES
# A sentence that has none of these words has no signal.
_SIGNAL_WORDS = frozenset(split_words(phrase)[0] for phrase in [*_SIGNAL_TERMS, *ALIASES])
_STYLE_CUES_BY_WORD_PAIR = {tuple(cue.split()): cue for cue in STYLE_CUES if " " in cue}
# Copy that lists these beside a style is naming every style to suit every buyer.
_STYLE_LIST_TERMS = STYLES | {"modern", "contemporary", "boho", "bohemian", "coastal", "eclectic"}
_ROOM_TERMS = {"homes", "interior", "interiors", "rooms", "spaces", "settings", "decor", "décor"}


@dataclass(frozen=True)
class ProductTraits:
    """Canonical names. Styles are strongest first; a color or material precedes its family."""

    styles: list[str]
    colors: list[str]
    materials: list[str]


def derive_traits(
    title: str, description: str, color: str = "", material: str = ""
) -> ProductTraits:
    """`color` and `material` are the feed's fields. They outrank `title`, then `description`."""
    title_words = split_words(title)
    title_signals = _find_signals(title_words, convert_words_to_terms(title_words))
    description_signals = _find_description_signals(description[:MAX_DESCRIPTION_LENGTH])
    signals = (title_signals, description_signals)
    colors = _find_names(COLORS, _extract_field_terms(color), *signals)
    materials = _find_names(MATERIALS, _extract_field_terms(material), *signals)
    return ProductTraits(
        styles=_rank_styles(title_signals, description_signals),
        colors=add_families(colors, COLOR_FAMILIES),
        materials=add_families(materials, MATERIAL_FAMILIES),
    )


# A feed has few distinct colors and materials.
@lru_cache(maxsize=4096)
def _extract_field_terms(value: str) -> tuple[str, ...]:
    return tuple(extract_terms(value))


def _find_names(names: frozenset[str], *sources: Iterable[str]) -> list[str]:
    """Return the terms in `names` from the first of `sources` that has any."""
    for terms in sources:
        if matches := [term for term in terms if term in names]:
            return matches
    return []


def _find_signals(words: list[str], terms: list[str]) -> list[str]:
    """Return the unambiguous trait names and the style cues in `words`, whose terms are `terms`."""
    signals = [term for term in terms if term in _SIGNAL_TERMS]
    if cue_pairs := _STYLE_CUES_BY_WORD_PAIR.keys() & pairwise(words):
        signals += sorted(_STYLE_CUES_BY_WORD_PAIR[pair] for pair in cue_pairs)
    return signals


# The variants of an item are adjacent in a feed and share a description.
@lru_cache(maxsize=256)
def _find_description_signals(description: str) -> tuple[str, ...]:
    signals: list[str] = []
    for sentence in _SENTENCE_END_PATTERN.split(description.lower()):
        words = split_words(sentence)
        if _SIGNAL_WORDS.isdisjoint(words):
            continue
        if digression := _DIGRESSION_PATTERN.search(sentence):
            words = split_words(sentence[: digression.start()])
        terms = convert_words_to_terms(words)
        if _is_style_list(terms):
            terms = [term for term in terms if term not in STYLES]
        signals += _find_signals(words, terms)
    return tuple(signals)


def _is_style_list(terms: list[str]) -> bool:
    style_count = len(_STYLE_LIST_TERMS.intersection(terms))
    return style_count > MAX_STYLE_COUNT or (style_count > 1 and not _ROOM_TERMS.isdisjoint(terms))


def _rank_styles(title_signals: Iterable[str], description_signals: Iterable[str]) -> list[str]:
    weights: defaultdict[str, int] = defaultdict(int)
    for signals, multiplier in ((title_signals, TITLE_MULTIPLIER), (description_signals, 1)):
        for signal in dict.fromkeys(signals):
            if signal in STYLES:
                weights[signal] += STYLE_NAME_WEIGHT * multiplier
            elif signal not in TRAIT_NAMES:
                weights[STYLE_CUES[signal]] += multiplier
    # A color or material counts once, so that oak alone does not make a product Scandi.
    for signal in dict.fromkeys([*title_signals, *description_signals]):
        if signal in TRAIT_NAMES and signal in STYLE_CUES:
            weights[STYLE_CUES[signal]] += 1

    threshold = max(MIN_STYLE_WEIGHT, max(weights.values(), default=0) / 2)
    styles = [style for style, weight in weights.items() if weight >= threshold]
    return sorted(styles, key=lambda style: -weights[style])[:MAX_STYLE_COUNT]
