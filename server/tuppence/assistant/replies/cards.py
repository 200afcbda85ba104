"""Replies to a question about the cards already shown."""

import re

from sqlalchemy.orm import Session

from tuppence.assistant.engine import DialogState, Recommendation, Reply
from tuppence.assistant.parsing.follow_ups import ORDINALS
from tuppence.assistant.reasons import format_review_count
from tuppence.catalog.models import Product
from tuppence.core.money import format_pence
from tuppence.reviews.service import summarize_product_reviews
from tuppence.search.terms import TermRole, build_term, split_phrases
from tuppence.search.words import stem_text

MAX_EXCERPT_LENGTH = 300
MAX_DIFFERENCE_COUNT = 2

_SENTENCE_END_PATTERN = re.compile(r"(?<=[.!?])\s+")
_PURCHASE_PATTERN = re.compile(r"\b(?:add|basket|buy|take|order|i'?ll have)\b")


def describe_product(product: Product, question: str, state: DialogState) -> Reply:
    """Answer by quoting the listing, so that nothing is claimed that the retailer did not say."""
    if _PURCHASE_PATTERN.search(question):
        text = "Good choice. Open it to pick a shop and add it to your basket."
    elif excerpt := _find_excerpt(product, question):
        text = f"The listing says: “{excerpt}” Open it for the details and reviews."
    else:
        text = "I can’t tell that from the listing. Open it for the details and reviews."
    return _build_card_reply(text, [product], state)


def _find_excerpt(product: Product, question: str) -> str | None:
    sentences = _SENTENCE_END_PATTERN.split(product.description)
    attributes = [f"{name}: {value}." for name, value in product.attributes.items()]
    terms = [build_term(text, TermRole.HINT) for text in split_phrases(question.replace("'", ""))]
    stems = [stem_text(variant) for term in terms for variant in term.variants]
    excerpts = (
        [text for text in attributes + sentences if any(stem in stem_text(text) for stem in stems)]
        if stems
        else sentences
    )
    return next((text for text in excerpts if len(text) <= MAX_EXCERPT_LENGTH), None)


def describe_reviews(session: Session, product: Product, state: DialogState) -> Reply:
    if product.review_count == 0:
        return _build_card_reply("Nobody has reviewed this one yet.", [product], state)
    summary = summarize_product_reviews(session, product)
    sentences = [f"It’s rated {product.review_score:.1f} from {format_review_count(product)}."]
    if summary.most_praised:
        sentences.append(f"Most praised: “{summary.most_praised.quote}”")
    if summary.main_caveat:
        sentences.append(f"Worth knowing: “{summary.main_caveat.quote}”")
    return _build_card_reply(" ".join(sentences), [product], state)


def compare_products(
    card: Product, shown_products: list[Product], question: str, state: DialogState
) -> Reply:
    """Compare `card` with the other card that `question` names, or else with the best other."""
    named = [item for name, item in zip(ORDINALS, shown_products, strict=False) if name in question]
    other = next((product for product in named + shown_products if product is not card), None)
    if other is None:
        return describe_product(card, "", state)
    differences = [
        name
        for name, value in card.attributes.items()
        if other.attributes.get(name, value) != value
    ]
    text = " ".join(
        _summarize_product(product, differences[:MAX_DIFFERENCE_COUNT]) for product in (card, other)
    )
    return _build_card_reply(text, [card, other], state)


def _summarize_product(product: Product, attribute_names: list[str]) -> str:
    price = format_pence(product.best_total_pence) if product.best_total_pence else "sold out"
    rating = f" and rated {product.review_score:.1f}" if product.review_count else ""
    details = "; ".join(f"{name.lower()}: {product.attributes[name]}" for name in attribute_names)
    return f"{product.title} is {price}{rating}" + (f" ({details})." if details else ".")


def _build_card_reply(text: str, products: list[Product], state: DialogState) -> Reply:
    recommendations = [Recommendation(product_id=product.id, reason="") for product in products]
    return Reply(text=text, recommendations=recommendations, state=state, shows_constraints=False)
