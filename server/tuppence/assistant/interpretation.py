"""Reads a message with the help of the catalog's vocabulary."""

from dataclasses import replace

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tuppence.assistant.dialog import MAX_TERM_COUNT
from tuppence.assistant.query_parser import ShoppingQuery, parse_shopping_query
from tuppence.assistant.request import ShoppingRequest
from tuppence.assistant.selection import select_products
from tuppence.catalog.search_index import ProductTypeSummary
from tuppence.search.lexicon import is_product_noun, list_synonyms
from tuppence.search.spelling import apply_corrections, find_corrections
from tuppence.search.terms import split_phrases
from tuppence.search.words import normalize_text, split_words
from tuppence.taste.preferences import Preferences


def parse_with_spelling(session: Session, text: str) -> tuple[ShoppingQuery, dict[str, str]]:
    """Return the query after correcting its typos, and the corrections that were made."""
    query = parse_shopping_query(text)
    phrases = [" ".join(query.search_terms[: 2 * MAX_TERM_COUNT]), *query.excluded_terms]
    corrections = find_corrections(session, phrases[:MAX_TERM_COUNT])
    if corrections:
        query = parse_shopping_query(apply_corrections(normalize_text(text), corrections))
    return query, corrections


def find_category(session: Session, text: str) -> str | None:
    """Return the subject that browses a category, if `text` is exactly a category's name."""
    category = ProductTypeSummary.category
    name = session.scalar(select(category).where(func.lower(category) == text).limit(1))
    return " ".join(split_words(name.replace("&", "and"))) if name else None


def resolve_bare_words(
    session: Session, previous: ShoppingRequest, query: ShoppingQuery
) -> ShoppingQuery:
    """After "watches", a word such as "chronograph" or a brand narrows them, if any have it."""
    names_product = any(map(is_product_noun, [query.subject, *list_synonyms(query.subject)]))
    if not (previous.subject and query.subject) or names_product:
        return query
    words = split_phrases(query.subject)[:MAX_TERM_COUNT]
    probe = ShoppingRequest(subject=previous.subject, requirements=words)
    selection = select_products(session, probe, Preferences())
    if not selection.products or selection.unmet_terms:
        return query
    return replace(query, subject="", requirements=[*query.requirements, *words])
