"""Finds the noun phrase that names the product, and sorts the remaining words by their role."""

import re
from dataclasses import dataclass, field
from itertools import groupby
from typing import NamedTuple

from tuppence.assistant.parsing.tokens import is_content, split_tokens
from tuppence.search.lexicon import is_descriptive, is_product_noun
from tuppence.search.terms import ALTERNATIVE_SEPARATOR, COLLECTIVE_NOUNS

# Each pattern is searched in the stop words and punctuation that precede a chunk.
_CLAUSE_END = r"\b[a-z ]*$"
_REQUEST_CUE_PATTERN = re.compile(
    r"\b(?:needs?|wants?|(?:looking|searching|shopping|hunting|hoping) for|after|find|show|buy|get"
    rf"|recommend\w*|suggest\w*|(?:id|would|should) (?:like|love)|fancy|sell"
    rf"|replace|replacement for|is there){_CLAUSE_END}"
)
_CONTEXT_CUE_PATTERN = re.compile(
    r"\b(?:for|in|on|at|to|near|beside|between|under|over|above|go with"
    rf"|my|our|given|bought|seen){_CLAUSE_END}"
)
_FEATURE_CUE_PATTERN = re.compile(
    r"(?<!go )(?<!goes )(?<!and )\b(?:with|by|that has|must have|(?:must|to|should) be)(?: an?)?$"
)
_PURPOSE_CUE_PATTERN = re.compile(r"thing\b|\b(?:one|ideas?|with|(?:for|in|on) (?:my|our|the))\b")
_MATERIAL_CUE_PATTERN = re.compile(r"\b(?:in|of|from|something)$")
# "An" or "a new".
_ARTICLE_PATTERN = re.compile(r"\ban?(?: [a-z]+)?$")
# Most listings mention one of these, so it would rank products by chance.
_VAGUE_LOCATIONS = ("room", "home", "house", "flat", "place", "space")
_CONJUNCTION_PATTERN = re.compile(r"(?:and|or)(?: maybe)?(?: an?| some)?")


class Chunk(NamedTuple):
    """A run of content tokens, and the text between it and the previous run."""

    prefix: str
    tokens: list[str]

    @property
    def nouns(self) -> list[str]:
        """The tokens that are not adjectives, colors, materials or styles."""
        *modifiers, last = self.tokens
        nouns = [token for token in modifiers if not is_descriptive(token)]
        return [*nouns, last] if self._ends_with_noun else nouns

    @property
    def _ends_with_noun(self) -> bool:
        *modifiers, last = self.tokens
        if not is_descriptive(last):
            return bool(modifiers) or not last.isdigit()
        # A material is the product in "a glass" and "steam iron", but not in "in glass".
        if " " in last or _MATERIAL_CUE_PATTERN.search(self.prefix):
            return False
        return is_product_noun(last) and bool(modifiers or _ARTICLE_PATTERN.search(self.prefix))

    @property
    def names_product(self) -> bool:
        return any(is_product_noun(noun) or noun in COLLECTIVE_NOUNS for noun in self.nouns)


@dataclass
class Wording:
    subject: str = ""
    requirements: list[str] = field(default_factory=list)
    hints: list[str] = field(default_factory=list)


def analyze_wording(text: str) -> Wording:
    chunks = _split_chunks(split_tokens(text))
    subject_chunks = _find_subject_chunks(chunks)
    subject = ALTERNATIVE_SEPARATOR.join(" ".join(chunk.nouns) for chunk in subject_chunks)
    wording = Wording(subject)
    for chunk in chunks:
        if chunk in subject_chunks:
            _add_requirements(wording, chunk, excluded_tokens=chunk.nouns)
        elif _is_feature(chunk) or _is_description(chunk):
            _add_requirements(wording, chunk, excluded_tokens=[])
        elif _is_useful_hint(chunk, subject):
            wording.hints.append(" ".join(chunk.tokens))
    return wording


def _split_chunks(tokens: list[str]) -> list[Chunk]:
    chunks: list[Chunk] = []
    prefix = ""
    for has_content, group in groupby(tokens, is_content):
        if not has_content:
            prefix = " ".join(group)
        elif chunks and prefix == "and" and chunks[-1].nouns and not chunks[-1].names_product:
            # "Salt and pepper mills" is one phrase.
            chunks[-1].tokens.extend([prefix, *group])
        elif chunks and prefix == "of" and chunks[-1].tokens[-1] in COLLECTIVE_NOUNS:
            # "A pair of boots" asks for boots.
            chunks[-1].tokens[-1:] = group
        else:
            chunks.append(Chunk(prefix, list(group)))
    return chunks


def _find_subject_chunks(chunks: list[Chunk]) -> list[Chunk]:
    """Return the chunk that names the product, with any alternatives: "a mug or a teapot"."""
    candidates = [
        chunk
        for chunk in chunks
        if chunk.nouns and not _is_context(chunk) and not _is_added_feature(chunk, chunks)
    ]
    if not candidates:
        # "My kettle has broken" and "£40 for a kettle" both ask for a kettle.
        products = [
            chunk
            for chunk in chunks
            if chunk.names_product and not _PURPOSE_CUE_PATTERN.search(chunk.prefix)
        ]
        return products[:1]
    # A known product and a cue such as "need" each count one. The earliest chunk wins a tie.
    subject = max(candidates, key=lambda chunk: sum([chunk.names_product, _is_requested(chunk)]))
    alternatives = [subject]
    for chunk in chunks[chunks.index(subject) + 1 :]:
        if not (_CONJUNCTION_PATTERN.fullmatch(chunk.prefix) and chunk.names_product):
            break
        alternatives.append(chunk)
    return alternatives


def _add_requirements(wording: Wording, chunk: Chunk, excluded_tokens: list[str]) -> None:
    tokens = [
        token
        for token in chunk.tokens
        if is_content(token) and token not in excluded_tokens and not token.isdigit()
    ]
    if tokens and chunk.prefix == "or" and wording.requirements:
        wording.requirements[-1] += ALTERNATIVE_SEPARATOR + tokens.pop(0)
    wording.requirements += tokens


def _is_requested(chunk: Chunk) -> bool:
    """True for "need a lamp", and false for the room in "need something for the hall"."""
    match = _REQUEST_CUE_PATTERN.search(chunk.prefix)
    return match is not None and not re.search(r"(?:thing|one|it|ideas?) (?:for|to|in)\b", match[0])


def _is_context(chunk: Chunk) -> bool:
    is_topic = chunk.prefix.endswith(("start with", "advice on", "deals on"))
    return bool(_CONTEXT_CUE_PATTERN.search(chunk.prefix)) and not (
        _is_requested(chunk) or is_topic
    )


def _is_feature(chunk: Chunk) -> bool:
    return bool(_FEATURE_CUE_PATTERN.search(chunk.prefix))


def _is_description(chunk: Chunk) -> bool:
    """True for the color in "a mug, in green", and false in "polish for my silver"."""
    return not chunk.nouns and not re.search(r"\b(?:my|our|for)\b", chunk.prefix)


def _is_useful_hint(chunk: Chunk, subject: str) -> bool:
    is_vague = bool(subject) and chunk.tokens[-1] in _VAGUE_LOCATIONS
    return not is_vague and not all(map(str.isdigit, chunk.tokens))


def _is_added_feature(chunk: Chunk, chunks: list[Chunk]) -> bool:
    """True for "one with a lid", and false for "help with lamps"."""
    is_topic = chunk is chunks[0] and re.search(r"\b(?:help|start)\b", chunk.prefix)
    return _is_feature(chunk) and not is_topic
