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
    rf"|recommend\w*|suggest\w*|(?:id|would|should) (?:like|love)|fancy|sell|replace){_CLAUSE_END}"
)
_CONTEXT_CUE_PATTERN = re.compile(
    rf"\b(?:for|in|on|at|to|near|beside|between|under|over|above|my|our|given|go with){_CLAUSE_END}"
)
_FEATURE_CUE_PATTERN = re.compile(
    r"(?<!go )(?<!goes )(?<!and )\b(?:with|by|that has|must have|(?:must|to|should) be)(?: an?)?$"
)
_PURPOSE_CUE_PATTERN = re.compile(r"thing\b|\b(?:one|ideas?|with|(?:for|in|on) (?:my|our|the))\b")
# Most listings mention one of these, so it would rank products by chance.
_VAGUE_LOCATIONS = ("room", "home", "house", "flat", "place", "space")
_CONJUNCTION_PATTERN = re.compile(r"(?:and|or)(?: maybe)?(?: an?| some)?")


class Chunk(NamedTuple):
    """A run of content tokens, and the text between it and the previous run."""

    prefix: str
    tokens: list[str]

    @property
    def nouns(self) -> list[str]:
        """A final "glass" or "iron" is the product, and not its material."""
        *modifiers, last = self.tokens
        is_material = self.prefix.endswith(("in", "of", "from", "something")) or (
            not modifiers and not self.prefix.endswith(("a", "an"))
        )
        is_noun = not (is_descriptive(last) or (last.isdigit() and not modifiers)) or (
            is_product_noun(last) and " " not in last and not is_material
        )
        return [token for token in modifiers if not is_descriptive(token)] + [last] * is_noun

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
    wording = Wording(ALTERNATIVE_SEPARATOR.join(" ".join(item.nouns) for item in subject_chunks))
    for chunk in chunks:
        if chunk in subject_chunks:
            _add_requirements(wording, chunk, excluded_tokens=chunk.nouns)
        elif _is_feature(chunk) or not (
            chunk.nouns or re.search(r"\b(my|our|for)\b", chunk.prefix)
        ):
            _add_requirements(wording, chunk, excluded_tokens=[])
        elif not (wording.subject and chunk.tokens[-1] in _VAGUE_LOCATIONS):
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
        named_chunks = (chunk for chunk in chunks if chunk.names_product)
        return [chunk for chunk in named_chunks if not _PURPOSE_CUE_PATTERN.search(chunk.prefix)][
            :1
        ]
    subject = max(candidates, key=lambda chunk: chunk.names_product + _is_requested(chunk))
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


def _is_added_feature(chunk: Chunk, chunks: list[Chunk]) -> bool:
    """True for "one with a lid", and false for "help with lamps"."""
    is_topic = chunk is chunks[0] and re.search(r"\b(?:help|start)\b", chunk.prefix)
    return _is_feature(chunk) and not is_topic
