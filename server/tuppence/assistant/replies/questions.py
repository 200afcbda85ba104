"""The one question that a vague request gets, with answers drawn from what is in stock."""

from sqlalchemy import func, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from tuppence.assistant.engine import DialogState, Reply, Suggestion
from tuppence.assistant.request import ShoppingRequest
from tuppence.catalog.search_index import ProductTypeSummary
from tuppence.core.money import MAX_AMOUNT_PENCE
from tuppence.search.lexicon import list_interest_products
from tuppence.search.words import singularize_text

MAX_ANSWER_COUNT = 6
MAX_TYPE_COUNT = 300

_GIFT_INTERESTS = ["Cooking", "Music", "Gardening", "Pampering", "Travel", "Fitness", "Reading"]


def ask_question(session: Session, request: ShoppingRequest) -> Reply | None:
    """Return None when nothing within budget could be offered as an answer."""
    if request.is_gift:
        text = "Lovely. What are they into? Pick one, or tell me a little about them."
        answers = [*suggest_interests(session, request), Suggestion(text="I’m not sure")]
    else:
        text = "Happy to help. What sort of thing are you after?"
        answers = [*suggest_categories(session, request), Suggestion(text="Inspire me")]
    state = DialogState(request=request.replace_fields(is_open_ended=True))
    return Reply(text=text, answers=answers, state=state) if len(answers) > 1 else None


def suggest_categories(session: Session, request: ShoppingRequest) -> list[Suggestion]:
    categories = _list_stocked(session, ProductTypeSummary.category, request)
    return [Suggestion(text=category) for category in categories[:MAX_ANSWER_COUNT]]


def suggest_interests(session: Session, request: ShoppingRequest) -> list[Suggestion]:
    product_types = _list_stocked(session, ProductTypeSummary.product_type, request)
    stocked_text = f" {singularize_text(' '.join(product_types))} "
    interests = [
        interest
        for interest in _GIFT_INTERESTS
        if any(
            f" {singularize_text(name)} " in stocked_text
            for name in list_interest_products(interest)
        )
    ]
    return [Suggestion(text=interest) for interest in interests[:MAX_ANSWER_COUNT]]


def suggest_related_types(session: Session, request: ShoppingRequest) -> list[Suggestion]:
    """Return "Side tables" for "coffee table" or, failing such a type, "Desk lamps" for "desk"."""
    head = singularize_text(request.subject).rpartition(" ")[2]
    product_types = _list_stocked(session, ProductTypeSummary.product_type, request)
    related = [name for name in product_types if head in singularize_text(name).split()]
    same_kind = [name for name in related if singularize_text(name).endswith(head)]
    return [Suggestion(text=name) for name in (same_kind or related)[:MAX_ANSWER_COUNT]]


def _list_stocked(
    session: Session, column: InstrumentedAttribute[str], request: ShoppingRequest
) -> list[str]:
    """Return the values of `column` that have a product within budget, largest first."""
    max_pence = request.budget_max_pence or MAX_AMOUNT_PENCE
    statement = (
        select(column)
        .where(column != "", ProductTypeSummary.min_total_pence <= max_pence)
        .group_by(column)
        .order_by(func.sum(ProductTypeSummary.product_count).desc(), column)
        .limit(MAX_TYPE_COUNT)
    )
    return list(session.scalars(statement))
