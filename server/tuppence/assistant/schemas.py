from datetime import datetime
from uuid import UUID

from tuppence.core.pagination import Page
from tuppence.core.schemas import ApiModel


class ConversationView(ApiModel):
    id: UUID
    title: str
    updated_at: datetime


class ConversationPage(Page[ConversationView]):
    pass
