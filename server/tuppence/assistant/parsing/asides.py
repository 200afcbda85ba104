"""Removes the words that a later step would mistake for a product or a feature."""

import re

from tuppence.assistant.parsing.patterns import compile_alternatives
from tuppence.catalog.trait_vocabulary import COLORS

_ASIDE_PATTERN = compile_alternatives(
    r"https?://\S+",
    r"\b(?:free|fast|quick|next[ -]day|including|incl?\.?|plus|with) "
    r"(?:delivery|postage|shipping|p&p)\b",
    # "Not fussed about the colour", up to the end of its clause.
    r"\b(?:don'?t mind|not (?:fussed|bothered))[^,.;£]*?(?=$|[,.;]| but | under )",
    # Someone else's circumstances: "no flowers as she has hay fever".
    r"\b(?:as|because|cos|since) (?:s?he|they) (?:has|have|gets?) [a-z ]+(?=$|[,.;])",
    # The reason for a present: "to say thanks to Jo for feeding the cat".
    r"\bfor (?:feeding|helping|watering|minding|having|looking after) (?:the|my|our|me|us)\b"
    r"[a-z ]*(?=$|[,.;])",
    r"\b(?:at|from) work\b",
    r"\ba little something\b",
    r"\bgender[ -]neutral\b",
    r"'s (?:just )?(?:broken?|bust|dead|died|knackered|packed (?:in|up)|given up|worn out)\b",
    r"(?:'s| is) on its last legs\b",
    # The verb, as opposed to the garment.
    r"\b(?:to|would|will|might|could|not|\w+n'?t) suit\b",
)
_QUALIFIER_PATTERN = compile_alternatives(
    # A shade of a color. "Light" is one only where it cannot be the product.
    r"\b(?:dark|pale|bright|deep|hot|forest|(?:^|(?<=a )|(?<=in ))light)"
    rf" (?=(?:{'|'.join(sorted(COLORS))})\b)",
    r"\b100 ?% ",
    r"(?:(?<=my )|(?<=our ))old ",
    # How many to buy: "chairs x4", but not "rug 160 x230".
    r"(?<=[a-z,]) x ?\d\d?\b(?![.x]?\d| ?(?:x|cm|mm|m|ft)\b)",
)
_WITH_PATTERN = re.compile(r"\bw/(?!o\b) ?")


def remove_asides(text: str) -> str:
    text = _ASIDE_PATTERN.sub(",", _WITH_PATTERN.sub("with ", text))
    return _QUALIFIER_PATTERN.sub("", text)
