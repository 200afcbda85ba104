from datetime import timedelta
from uuid import uuid4

from sqlalchemy import update
from sqlalchemy.orm import Session

from tuppence.assistant.catalog_engine import CatalogAssistantEngine
from tuppence.assistant.models import Conversation, Message
from tuppence.assistant.schemas import MessageInput
from tuppence.assistant.service import send_message
from tuppence.users.models import User

MESSAGES_BY_AGE = {
    timedelta(days=9): ["Headphones for the commute, £150 tops"],
    timedelta(days=4): ["A present for Dad’s birthday, up to £60", "Cooking"],
    timedelta(days=1): ["Bedside lamp under £80", "Nothing too shiny"],
}


def seed_conversations(session: Session, user: User) -> None:
    """Give `user` a history of conversations, answered by the real engine."""
    engine = CatalogAssistantEngine()
    for age, texts in MESSAGES_BY_AGE.items():
        conversation_id = uuid4()
        for text in texts:
            fields = MessageInput(id=uuid4(), text=text)
            send_message(session, engine, user.id, conversation_id, fields)
        conversation = session.get_one(Conversation, conversation_id)
        conversation.created_at -= age
        conversation.updated_at -= age
        session.execute(
            update(Message)
            .filter_by(conversation_id=conversation_id)
            .values(sent_at=Message.sent_at - age)
        )
