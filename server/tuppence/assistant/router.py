from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from tuppence.assistant import service
from tuppence.assistant.schemas import ConversationPage, MessageInput, MessagePage, MessageView
from tuppence.assistant.views import build_message_views
from tuppence.core.pagination import PageQuery
from tuppence.core.tags import Tag
from tuppence.dependencies import AppRuntime, DatabaseSession
from tuppence.users.dependencies import CurrentUser

router = APIRouter(prefix="/conversations", tags=[Tag.CONVERSATIONS])


@router.get("")
def list_conversations(
    session: DatabaseSession, user: CurrentUser, page: PageQuery
) -> ConversationPage:
    return ConversationPage.model_validate(service.list_conversations(session, user.id, page))


@router.delete("/{conversation_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_conversation(conversation_id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    service.delete_conversation(session, user.id, conversation_id)


@router.get("/{conversation_id}/messages", tags=[Tag.PRODUCTS])
def list_messages(
    conversation_id: UUID, session: DatabaseSession, user: CurrentUser, page: PageQuery
) -> MessagePage:
    messages = service.list_messages(session, user.id, conversation_id, page)
    items = build_message_views(session, user.id, messages.items)
    return MessagePage(items=items, next_cursor=messages.next_cursor)


@router.post("/{conversation_id}/messages")
def send_message(
    conversation_id: UUID,
    body: MessageInput,
    runtime: AppRuntime,
    session: DatabaseSession,
    user: CurrentUser,
) -> list[MessageView]:
    """The first message creates the conversation, so a client can start one offline."""
    engine = runtime.adapters.assistant_engine
    messages = service.send_message(session, engine, user.id, conversation_id, body)
    return build_message_views(session, user.id, messages)
