"""Decides where a term occurs in a product, and what that says about the product."""

import re
from functools import cached_property, lru_cache

from tuppence.catalog.models import Product
from tuppence.catalog.trait_terms import extract_terms, list_families
from tuppence.catalog.trait_vocabulary import AMBIGUOUS_NAMES, MATERIALS
from tuppence.search.lexicon import PRODUCT_NOUNS, is_product_noun
from tuppence.search.measurements import find_size_statement
from tuppence.search.terms import Term
from tuppence.search.words import singularize_text, stem_text

# What follows these words in a title is an accessory or a use, not the product.
_TITLE_TAIL_PATTERN = re.compile(r" (?:with|without|for|including) .*", re.IGNORECASE)
_VARIANT_OPTION_PATTERN = re.compile(r"\d|\b(?:shaped?|single|double|king)\b")
_LIST_SEPARATOR_PATTERN = re.compile(r"[,&/(]| - ")


class ProductText:
    """A product's fields as stems. The long fields are stemmed on first use."""

    def __init__(self, product: Product) -> None:
        self.product = product
        self.title = stem_text(product.title)
        self.product_type = stem_text(product.product_type)
        self.labels = stem_text(f"{product.category} {product.brand}")
        self.traits = {*product.styles, *product.colors, *product.materials}

    @cached_property
    def details(self) -> str:
        attributes = (
            name if str(value).lower() == "yes" else str(value)
            for name, value in self.product.attributes.items()
            if str(value).lower() != "no"
        )
        return stem_text(self.product.description) + stem_text(" ".join(attributes))

    def has_in_name(self, term: Term) -> bool:
        # A brand such as "Black & Stone" says nothing about color or material.
        labels = "" if term.traits else self.labels
        return bool(term.pattern.search(self.title + self.product_type + labels))

    def has_anywhere(self, term: Term) -> bool:
        return bool(
            term.traits & self.traits
            or self.has_in_name(term)
            or term.pattern.search(self.details)
            or self.find_size(term)
        )

    def find_size(self, term: Term) -> str | None:
        """Return the attribute or title that states the size which `term` asks for."""
        if term.size is None:
            return None
        attributes = (f"{name}: {value}" for name, value in self.product.attributes.items())
        return find_size_statement(term.size, [*attributes, self.product.title])

    def satisfies_term(self, term: Term) -> bool:
        """A description also mentions the colors of a room and the sizes of other variants."""
        # "Rose" and "lavender" are as often a scent as a color.
        if term.traits - AMBIGUOUS_NAMES:
            return bool(term.traits & self.traits) or self.has_in_name(term)
        if self.product.variant_label and _VARIANT_OPTION_PATTERN.search(term.text):
            return self.has_in_name(term) or self.find_size(term) is not None
        return self.has_anywhere(term)

    def violates_exclusion(self, term: Term) -> bool:
        """A material rules a product out even as a trim that only the description mentions."""
        if not term.traits:
            return self.has_in_name(term) if is_product_noun(term.text) else self.has_anywhere(term)
        description = self.product.description if term.traits <= MATERIALS else ""
        mentions = extract_terms(f"{self.product.title} {description}")
        families = (family for name in mentions for family in list_families(name))
        return not term.traits.isdisjoint([*self.traits, *mentions, *families])

    def is_named_by(self, head: Term) -> bool:
        """Return whether the product is a `head`. A table lamp is a lamp, and not a table."""
        return self.has_type(head) or _has_head_noun(
            _TITLE_TAIL_PATTERN.sub("", self.product.title), head.singular_variants
        )

    def has_type(self, head: Term) -> bool:
        return _has_head_noun(self.product.product_type, head.singular_variants)


# A search tests each candidate several times, and most candidates share a type.
@lru_cache(maxsize=2000)
def _has_head_noun(name: str, head_variants: frozenset[str]) -> bool:
    for part in _LIST_SEPARATOR_PATTERN.split(name):
        text = f" {singularize_text(part)} "
        for variant in head_variants:
            _, occurrence, tail = text.rpartition(f" {variant} ")
            if occurrence and tail.partition(" ")[0] not in PRODUCT_NOUNS:
                return True
    return False
