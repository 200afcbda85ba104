"""Matches a user's free-text likes and dislikes against a product."""

from collections.abc import Collection
from functools import lru_cache

from tuppence.catalog.trait_terms import TRAIT_NAMES, extract_terms
from tuppence.search.words import stem_word
from tuppence.taste.features import ScorableProduct

# "Anything pink" and "Scandi style" mean "pink" and "Scandi".
_FILLER_WORDS = frozenset(
    {"a", "an", "the", "and", "anything", "things", "stuff", "style", "colour", "colours", "color"}
)


def find_matching_terms(terms: Collection[str], product: ScorableProduct) -> list[str]:
    """Return the `terms` that name the brand, or whose every word describes `product`."""
    if not terms:
        return []
    brand = product.brand.lower()
    # A brand such as "Black & Stone" says nothing about color or material.
    title = f" {product.title.lower()} ".replace(f" {brand} ", " ")
    product_tokens = _tokenize_text(title).union(
        _tokenize_text(f"{product.product_type} {product.category}"),
        product.styles,
        product.colors,
        product.materials,
    )
    return [
        term
        for term in terms
        if (tokens := _tokenize_text(term))
        and (tokens <= product_tokens or tokens == _tokenize_text(brand))
    ]


@lru_cache(maxsize=20_000)
def _tokenize_text(text: str) -> frozenset[str]:
    return frozenset(
        term if term in TRAIT_NAMES else stem_word(term)
        for term in extract_terms(text)
        if term not in _FILLER_WORDS
    )
