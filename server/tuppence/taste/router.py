from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from tuppence.catalog.views import build_product_card
from tuppence.core.pagination import PageQuery
from tuppence.core.tags import Tag
from tuppence.dependencies import DatabaseSession
from tuppence.taste import feedback, service, taste_test_service
from tuppence.taste.schemas import (
    DislikedProductPage,
    DislikedProductView,
    DislikeInput,
    NextPairsInput,
    NextPairView,
    TasteProfileInput,
    TasteProfileView,
    TasteResultView,
    TasteTestInput,
    TasteTestStartView,
)
from tuppence.users.dependencies import CurrentUser

RECOMMENDATION_TAGS = (Tag.STORE_PICKS, Tag.PRODUCTS)

router = APIRouter()


@router.get("/taste-profile", tags=[Tag.TASTE])
def get_taste_profile(session: DatabaseSession, user: CurrentUser) -> TasteProfileView:
    return TasteProfileView.model_validate(service.get_or_create_profile(session, user.id))


@router.put("/taste-profile", tags=[Tag.TASTE, *RECOMMENDATION_TAGS])
def update_taste_profile(
    body: TasteProfileInput, session: DatabaseSession, user: CurrentUser
) -> TasteProfileView:
    return TasteProfileView.model_validate(service.update_profile(session, user.id, body))


@router.post("/taste-test/start")
def start_taste_test(session: DatabaseSession, _user: CurrentUser) -> TasteTestStartView:
    return taste_test_service.start_test(session)


@router.post("/taste-test/next-pairs")
def list_next_pairs(
    body: NextPairsInput, session: DatabaseSession, _user: CurrentUser
) -> list[NextPairView]:
    return taste_test_service.list_next_pairs(session, body)


@router.post("/taste-test/complete", tags=[Tag.TASTE, *RECOMMENDATION_TAGS])
def complete_taste_test(
    body: TasteTestInput, session: DatabaseSession, user: CurrentUser
) -> TasteResultView:
    return taste_test_service.complete_test(session, user.id, body.answers)


@router.put(
    "/products/{product_id}/like", tags=[*RECOMMENDATION_TAGS], status_code=HTTPStatus.NO_CONTENT
)
def like_product(product_id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    feedback.like_product(session, user.id, product_id)


@router.put(
    "/products/{product_id}/dislike", tags=[*RECOMMENDATION_TAGS], status_code=HTTPStatus.NO_CONTENT
)
def dislike_product(
    product_id: UUID, body: DislikeInput, session: DatabaseSession, user: CurrentUser
) -> None:
    feedback.dislike_product(session, user.id, product_id, body.reason)


@router.delete(
    "/products/{product_id}/feedback",
    tags=[*RECOMMENDATION_TAGS],
    status_code=HTTPStatus.NO_CONTENT,
)
def clear_product_feedback(product_id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    feedback.clear_feedback(session, user.id, product_id)


@router.get("/disliked-products", tags=[Tag.STORE_PICKS])
def list_disliked_products(
    page: PageQuery, session: DatabaseSession, user: CurrentUser
) -> DislikedProductPage:
    dislikes = feedback.list_dislikes(session, user.id, page)
    return DislikedProductPage(
        items=[
            DislikedProductView(**dict(build_product_card(dislike.product)), reason=dislike.reason)
            for dislike in dislikes.items
        ],
        next_cursor=dislikes.next_cursor,
    )
