from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuppence.assistant.models import Conversation
from tuppence.core.pagination import PageRequest, RecordPage, fetch_page


def list_conversations(
    session: Session, user_id: UUID, page: PageRequest
) -> RecordPage[Conversation]:
    statement = select(Conversation).filter_by(user_id=user_id)
    return fetch_page(
        session, statement, page, time_column=Conversation.updated_at, id_column=Conversation.id
    )
