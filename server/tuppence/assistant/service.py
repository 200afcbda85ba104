from datetime import datetime, timedelta
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tuppence.assistant.constraints import capitalize_first_letter
from tuppence.assistant.engine import (
    AssistantEngine,
    AssistantTimeoutError,
    DialogState,
    Prompt,
    Reply,
)
from tuppence.assistant.models import Conversation, Message, MessageRole, MessageState
from tuppence.assistant.schemas import MessageInput
from tuppence.core.clock import get_now
from tuppence.core.errors import NotFoundError
from tuppence.core.live_updates import announce_change
from tuppence.core.pagination import PageRequest, RecordPage, fetch_page
from tuppence.core.records import get_owned_record
from tuppence.core.tags import Tag
from tuppence.taste.preferences import load_preferences
from tuppence.taste.service import add_terms
from tuppence.users.service import lock_user

MAX_TITLE_LENGTH = 100


def list_conversations(
    session: Session, user_id: UUID, page: PageRequest
) -> RecordPage[Conversation]:
    statement = select(Conversation).filter_by(user_id=user_id)
    return fetch_page(
        session, statement, page, time_column=Conversation.updated_at, id_column=Conversation.id
    )


def delete_conversation(session: Session, user_id: UUID, conversation_id: UUID) -> None:
    lock_user(session, user_id)
    session.delete(get_owned_record(session, Conversation, conversation_id, user_id))
    announce_change(session, user_id, Tag.CONVERSATIONS)


def list_messages(
    session: Session, user_id: UUID, conversation_id: UUID, page: PageRequest
) -> RecordPage[Message]:
    get_owned_record(session, Conversation, conversation_id, user_id)
    statement = select(Message).filter_by(conversation_id=conversation_id)
    return fetch_page(session, statement, page, time_column=Message.sent_at, id_column=Message.id)


def send_message(
    session: Session,
    engine: AssistantEngine,
    user_id: UUID,
    conversation_id: UUID,
    fields: MessageInput,
) -> list[Message]:
    """Return the reply and the message, newest first, or only the message if it failed.

    Sending an id again returns the stored reply, or retries a failed message as first sent.
    """
    lock_user(session, user_id)
    conversation = _get_or_create_conversation(session, user_id, conversation_id, fields.text)
    message = session.get(Message, fields.id) or _build_user_message(conversation, fields)
    if message.conversation_id != conversation.id or message.role is not MessageRole.USER:
        raise NotFoundError("Message", fields.id)
    if message.state is MessageState.SENT:
        return [session.get_one(Message, _derive_reply_id(message)), message]

    reply = _request_reply(session, engine, conversation, message)
    message.sent_at = _advance_clock(conversation)
    session.add(message)
    announce_change(session, user_id, Tag.CONVERSATIONS)
    if reply is None:
        return [message]

    if reply.likes or reply.dislikes:
        add_terms(session, user_id, reply.likes, reply.dislikes)
    message.state = MessageState.SENT
    reply_message = _build_reply_message(message, reply, sent_at=_advance_clock(conversation))
    session.add(reply_message)
    return [reply_message, message]


def _get_or_create_conversation(
    session: Session, user_id: UUID, conversation_id: UUID, first_text: str
) -> Conversation:
    title = capitalize_first_letter(" ".join(first_text.split()))[:MAX_TITLE_LENGTH]
    new_conversation = session.scalar(
        insert(Conversation)
        .values(id=conversation_id, user_id=user_id, title=title, updated_at=get_now())
        .on_conflict_do_nothing()
        .returning(Conversation)
    )
    return new_conversation or get_owned_record(session, Conversation, conversation_id, user_id)


def _request_reply(
    session: Session, engine: AssistantEngine, conversation: Conversation, message: Message
) -> Reply | None:
    """Return None if the engine times out."""
    prompt = Prompt(text=message.text, **message.details)
    state = _load_dialog_state(session, conversation)
    try:
        return engine.reply(session, prompt, state, load_preferences(session, conversation.user_id))
    except AssistantTimeoutError:
        return None


def _load_dialog_state(session: Session, conversation: Conversation) -> DialogState:
    state = session.scalar(
        select(Message.details["state"])
        .filter_by(conversation_id=conversation.id, role=MessageRole.ASSISTANT)
        .order_by(Message.sent_at.desc())
        .limit(1)
    )
    return DialogState.model_validate(state or {})


def _advance_clock(conversation: Conversation) -> datetime:
    """Return a time after every earlier message's, even if two servers' clocks differ."""
    conversation.updated_at = max(get_now(), conversation.updated_at + timedelta(microseconds=1))
    return conversation.updated_at


def _build_user_message(conversation: Conversation, fields: MessageInput) -> Message:
    """The message counts as failed until it has a reply."""
    return Message(
        id=fields.id,
        conversation_id=conversation.id,
        role=MessageRole.USER,
        text=fields.text,
        product_ids=[],
        details=fields.model_dump(mode="json", by_alias=False, exclude={"id", "text"}),
        state=MessageState.FAILED,
    )


def _build_reply_message(message: Message, reply: Reply, sent_at: datetime) -> Message:
    return Message(
        id=_derive_reply_id(message),
        conversation_id=message.conversation_id,
        role=MessageRole.ASSISTANT,
        text=reply.text,
        product_ids=[item.product_id for item in reply.recommendations],
        details=reply.model_dump(mode="json", exclude={"text"}),
        state=MessageState.SENT,
        sent_at=sent_at,
    )


def _derive_reply_id(message: Message) -> UUID:
    return uuid5(message.id, "reply")
