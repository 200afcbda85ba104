from fastapi import APIRouter

from tuppence.core.tags import Tag
from tuppence.dependencies import DatabaseSession
from tuppence.taste import service
from tuppence.taste.schemas import TasteProfileInput, TasteProfileView
from tuppence.users.dependencies import CurrentUser

router = APIRouter()


@router.get("/taste-profile", tags=[Tag.TASTE])
def get_taste_profile(session: DatabaseSession, user: CurrentUser) -> TasteProfileView:
    return TasteProfileView.model_validate(service.get_or_create_profile(session, user.id))


@router.put("/taste-profile", tags=[Tag.TASTE])
def update_taste_profile(
    body: TasteProfileInput, session: DatabaseSession, user: CurrentUser
) -> TasteProfileView:
    return TasteProfileView.model_validate(service.update_profile(session, user.id, body))
