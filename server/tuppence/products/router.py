from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from tuppence.catalog.schemas import ProductCard
from tuppence.catalog.views import build_product_card
from tuppence.core.pagination import PageQuery
from tuppence.core.tags import Tag
from tuppence.dependencies import DatabaseSession
from tuppence.products import categories, service, similar
from tuppence.products.schemas import CategoryView, ProductDetail, ProductPage, ProductSort
from tuppence.reviews import service as review_service
from tuppence.reviews.schemas import ReviewPage, ReviewSummary
from tuppence.users.dependencies import CurrentUser, get_current_user

router = APIRouter(tags=[Tag.PRODUCTS], dependencies=[Depends(get_current_user)])


@router.get("/categories")
def list_categories(session: DatabaseSession) -> list[CategoryView]:
    return categories.list_categories(session)


@router.get("/products")
def list_products(
    session: DatabaseSession,
    user: CurrentUser,
    page: PageQuery,
    category: Annotated[str, Query(max_length=750, pattern=r"^[^\x00]+$")],
    sort: ProductSort = ProductSort.TOP_RATED,
) -> ProductPage:
    products = categories.list_category_products(session, user.id, category, sort, page)
    return ProductPage(
        items=[build_product_card(product) for product in products.items],
        next_cursor=products.next_cursor,
    )


@router.get("/products/{product_id}")
def get_product(product_id: UUID, session: DatabaseSession) -> ProductDetail:
    return service.get_product_detail(session, product_id)


@router.get("/products/{product_id}/similar")
def list_similar_products(
    product_id: UUID, session: DatabaseSession, user: CurrentUser
) -> list[ProductCard]:
    product = service.get_product(session, product_id)
    return [
        build_product_card(other)
        for other in similar.list_similar_products(session, user.id, product)
    ]


@router.get("/products/{product_id}/review-summary")
def get_review_summary(product_id: UUID, session: DatabaseSession) -> ReviewSummary:
    return review_service.get_review_summary(session, service.get_product(session, product_id))


@router.get("/products/{product_id}/reviews")
def list_reviews(
    product_id: UUID,
    session: DatabaseSession,
    page: PageQuery,
    stars: Annotated[int | None, Query(ge=1, le=5)] = None,
) -> ReviewPage:
    product = service.get_product(session, product_id)
    return ReviewPage.model_validate(review_service.list_reviews(session, product, page, stars))
