"""The interface between stored conversations and whatever answers them."""

from enum import StrEnum
from typing import Protocol
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.orm import Session

from tuppence.assistant.request import ShoppingRequest
from tuppence.taste.preferences import Preferences

MAX_RECOMMENDATION_COUNT = 6


class AssistantTimeoutError(Exception):
    pass


class Destination(StrEnum):
    """A part of the app that a reply links to."""

    SAVINGS = "savings"
    ORDERS = "orders"
    BASKET = "basket"
    TASTE = "taste"
    SETTINGS = "settings"


class Prompt(BaseModel):
    """A user's message. A field that is None leaves the conversation's value as it is."""

    text: str
    budget_max_pence: int | None = None
    is_gift: bool | None = None
    recipient_notes: str = ""
    removed_constraint: str | None = None


class Recommendation(BaseModel):
    product_id: UUID
    reason: str
    ribbon: str | None = None


class Suggestion(BaseModel):
    """A tappable answer, which the app sends back as a Prompt."""

    text: str
    removed_constraint: str | None = None


class DialogState(BaseModel):
    request: ShoppingRequest = ShoppingRequest()
    # The latest cards, to which "the second" refers.
    shown_product_ids: list[UUID] = []
    # What "show me more" leaves out.
    seen_group_ids: list[UUID] = []
    # How many requested words the latest cards did not satisfy.
    unmet_term_count: int = 0
    # What "yes" accepts.
    pending_offer: Suggestion | None = None


class Reply(BaseModel):
    text: str
    state: DialogState
    recommendations: list[Recommendation] = []
    # Answers to a question in `text`, and ways to refine the recommendations.
    answers: list[Suggestion] = []
    refinements: list[Suggestion] = []
    destination: Destination | None = None
    # False when the reply is not about the request, so that its chips would confuse.
    shows_constraints: bool = True
    # Terms to add to the user's taste profile.
    likes: list[str] = []
    dislikes: list[str] = []


class AssistantEngine(Protocol):
    def reply(
        self, session: Session, prompt: Prompt, state: DialogState, preferences: Preferences
    ) -> Reply:
        """Answer `prompt` without writing to the database, or raise AssistantTimeoutError."""
