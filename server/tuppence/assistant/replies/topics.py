"""Replies that involve no search."""

import re

from tuppence.assistant.engine import Destination, DialogState, Recommendation, Reply, Suggestion
from tuppence.assistant.parsing.topics import TasteStatement, Topic
from tuppence.catalog.models import Product
from tuppence.search.terms import TermRole, build_term, split_phrases
from tuppence.search.words import stem_text

MAX_EXCERPT_LENGTH = 300

_STARTERS = [Suggestion(text="Inspire me"), Suggestion(text="Find a gift")]
_DESTINATION_REPLIES = {
    Topic.CANCELLATION: (
        Destination.SAVINGS,
        "We can cancel that for you. Start it in Savings: you approve first, and there’s only a "
        "fee if it works.",
    ),
    Topic.BILL: (
        Destination.SAVINGS,
        "We can take that up with your provider. Start it in Savings: you see any offer before "
        "deciding, and there’s only a fee if the bill comes down.",
    ),
    Topic.REFUND: (
        Destination.SAVINGS,
        "We can chase that money for you. Start a claim in Savings: there’s only a fee if we get "
        "it back.",
    ),
    Topic.ORDER: (
        Destination.ORDERS,
        "Your purchases are in Orders. Open one to see where it stands or to report a problem.",
    ),
}
_SMALL_TALK = {
    Topic.FEES: "Every price I show includes delivery and our 5% fee. There’s no subscription.",
    Topic.GREETING: (
        "Hello! I’m Tuppence’s automated assistant. Tell me what you’re after, and I’ll find the "
        "best of it across our shops, to your taste and budget."
    ),
    Topic.THANKS: "You’re welcome. Just say if there’s anything else.",
    Topic.AGREEMENT: "Lovely. Tell me what you’d like to see.",
    Topic.REFUSAL: "No problem. Tell me what you’d like instead.",
    Topic.COMPLAINT: "Sorry, I’ve missed the mark. Try naming the thing, like “blue mug under £20”.",
    Topic.RESTART: "Clean slate. What are you looking for?",
}
_SENTENCE_END_PATTERN = re.compile(r"(?<=[.!?])\s+")
_PURCHASE_PATTERN = re.compile(r"\b(?:add|basket|buy|take|order|i'?ll have)\b")


def answer_topic(topic: Topic, state: DialogState) -> Reply:
    if topic in _DESTINATION_REPLIES:
        destination, text = _DESTINATION_REPLIES[topic]
        return Reply(text=text, destination=destination, state=state, shows_constraints=False)
    return build_plain_reply(_SMALL_TALK[topic], DialogState() if topic is Topic.RESTART else state)


def build_plain_reply(text: str, state: DialogState) -> Reply:
    answers = _STARTERS if state.request.is_vague else []
    return Reply(text=text, answers=answers, state=state, shows_constraints=False)


def acknowledge_corrections(corrections: dict[str, str]) -> list[str]:
    return [
        f"I took “{typo}” to mean “{word}”."
        for typo, word in corrections.items()
        if typo.replace(" ", "") != word.replace(" ", "")
    ]


def acknowledge_taste(statement: TasteStatement) -> str:
    clauses = [
        f"{prefix} {' and '.join(terms)}"
        for prefix, terms in (("look out for", statement.likes), ("leave out", statement.dislikes))
        if terms
    ]
    return f"I’ve updated your taste profile, and I’ll {' and '.join(clauses)} from now on."


def describe_product(product: Product, question: str, state: DialogState) -> Reply:
    """Answer by quoting the listing, so that nothing is claimed that the retailer did not say."""
    if _PURCHASE_PATTERN.search(question):
        text = "Good choice. Open it to pick a shop and add it to your basket."
    elif excerpt := _find_excerpt(product, question):
        text = f"The listing says: “{excerpt}” Open it for the details and reviews."
    else:
        text = "I can’t tell that from the listing. Open it for the details and reviews."
    recommendations = [Recommendation(product_id=product.id, reason="")]
    return Reply(text=text, recommendations=recommendations, state=state, shows_constraints=False)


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
