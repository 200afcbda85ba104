"""Builds response bodies from records."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuppence.assistant.constraints import describe_gift, list_constraints
from tuppence.assistant.engine import Reply
from tuppence.assistant.models import Message, MessageRole
from tuppence.assistant.schemas import (
    ConstraintView,
    GiftView,
    MessageView,
    RecommendationView,
    ReplyView,
    SuggestionView,
)
from tuppence.catalog.models import Product
from tuppence.catalog.schemas import ProductCard
from tuppence.catalog.views import build_product_card
from tuppence.taste.feedback import select_disliked_variant_groups


class _Card(NamedTuple):
    product: ProductCard
    is_disliked: bool


def build_message_views(
    session: Session, user_id: UUID, messages: list[Message]
) -> list[MessageView]:
    """Cards carry current prices and dislikes, which one query loads for all `messages`."""
    product_ids = {product_id for message in messages for product_id in message.product_ids}
    in_disliked_group = Product.variant_group_id.in_(select_disliked_variant_groups(user_id))
    rows = session.execute(select(Product, in_disliked_group).where(Product.id.in_(product_ids)))
    cards_by_id = {
        product.id: _Card(build_product_card(product), is_disliked) for product, is_disliked in rows
    }
    return [
        MessageView(
            id=message.id,
            role=message.role,
            text=message.text,
            state=message.state,
            sent_at=message.sent_at,
            reply=_build_reply_view(message, cards_by_id),
        )
        for message in messages
    ]


def _build_reply_view(message: Message, cards_by_id: dict[UUID, _Card]) -> ReplyView | None:
    if message.role is MessageRole.USER:
        return None
    reply = Reply(text=message.text, **message.details)
    request = reply.state.request
    constraints = list_constraints(request) if reply.shows_constraints else []
    gift_label = describe_gift(request)
    return ReplyView(
        recommendations=[
            RecommendationView(
                product=card.product,
                reason=item.reason,
                ribbon=item.ribbon,
                is_hidden=card.is_disliked and not request.ignores_taste,
            )
            for item in reply.recommendations
            if (card := cards_by_id.get(item.product_id))
        ],
        constraints=[ConstraintView(key=key, label=label) for key, label in constraints],
        answers=[SuggestionView.model_validate(item) for item in reply.answers],
        refinements=[SuggestionView.model_validate(item) for item in reply.refinements],
        destination=reply.destination,
        budget_max_pence=request.budget_max_pence if request.is_budget_pinned else None,
        gift=GiftView(label=gift_label, recipient_notes=request.recipient_notes)
        if gift_label
        else None,
    )
