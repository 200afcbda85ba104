from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tuppence.assistant.engine import Destination
from tuppence.assistant.models import MessageRole, MessageState
from tuppence.catalog.schemas import ProductCard
from tuppence.core.pagination import Page
from tuppence.core.schemas import ApiModel, LongText, Pence


class ConversationView(ApiModel):
    id: UUID
    title: str
    updated_at: datetime


class ConversationPage(Page[ConversationView]):
    pass


class MessageInput(ApiModel):
    # Chosen by the client, so that sending a message twice stores and answers it once.
    id: UUID
    text: LongText
    budget_max_pence: Annotated[Pence, Field(gt=0)] | None = None
    is_gift: bool | None = None
    recipient_notes: Annotated[str, Field(max_length=500)] = ""
    removed_constraint: Annotated[str, Field(max_length=2100)] | None = None


class RecommendationView(ApiModel):
    product: ProductCard
    reason: str
    ribbon: str | None
    # The user has since said "Not for me". It keeps its index, to which "the second" refers.
    is_hidden: bool


class ConstraintView(ApiModel):
    key: str
    label: str


class SuggestionView(ApiModel):
    text: str
    removed_constraint: str | None


class GiftView(ApiModel):
    label: str
    recipient_notes: str


class ReplyView(ApiModel):
    recommendations: list[RecommendationView]
    constraints: list[ConstraintView]
    answers: list[SuggestionView]
    refinements: list[SuggestionView]
    destination: Destination | None
    # The current values of the budget field and the gift toggle.
    budget_max_pence: int | None
    gift: GiftView | None


class MessageView(ApiModel):
    id: UUID
    role: MessageRole
    text: str
    state: MessageState
    sent_at: datetime
    # None on a user's message.
    reply: ReplyView | None


class MessagePage(Page[MessageView]):
    pass
