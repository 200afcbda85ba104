from fastapi import APIRouter

from tuppence.assistant import service
from tuppence.assistant.schemas import ConversationPage
from tuppence.core.pagination import PageQuery
from tuppence.core.tags import Tag
from tuppence.dependencies import DatabaseSession
from tuppence.users.dependencies import CurrentUser

router = APIRouter()


@router.get("/conversations", tags=[Tag.CONVERSATIONS])
def list_conversations(
    session: DatabaseSession, user: CurrentUser, page: PageQuery
) -> ConversationPage:
    return ConversationPage.model_validate(service.list_conversations(session, user.id, page))
