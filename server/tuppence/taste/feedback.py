"""Thumbs and "Not for me"."""

from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.orm import Session, aliased, joinedload

from tuppence.catalog.models import Product
from tuppence.core.live_updates import announce_change
from tuppence.core.pagination import PageRequest, RecordPage, fetch_page
from tuppence.core.records import get_record
from tuppence.core.tags import Tag
from tuppence.taste.models import DislikeReason, Feedback, ProductFeedback
from tuppence.users.service import lock_user


def like_product(session: Session, user_id: UUID, product_id: UUID) -> None:
    clear_feedback(session, user_id, product_id)
    session.add(ProductFeedback(user_id=user_id, product_id=product_id, feedback=Feedback.LIKE))


def dislike_product(
    session: Session, user_id: UUID, product_id: UUID, reason: DislikeReason | None = None
) -> None:
    clear_feedback(session, user_id, product_id)
    session.add(
        ProductFeedback(
            user_id=user_id, product_id=product_id, feedback=Feedback.DISLIKE, reason=reason
        )
    )


def clear_feedback(session: Session, user_id: UUID, product_id: UUID) -> None:
    """Delete the user's feedback on every variant of the product."""
    lock_user(session, user_id)
    product = get_record(session, Product, product_id)
    variant_ids = select(Product.id).filter_by(variant_group_id=product.variant_group_id)
    session.execute(
        delete(ProductFeedback).where(
            ProductFeedback.user_id == user_id, ProductFeedback.product_id.in_(variant_ids)
        )
    )
    announce_change(session, user_id, Tag.STORE_PICKS)


def select_disliked_variant_groups(user_id: UUID) -> Select[UUID]:
    # The alias keeps this from correlating with an enclosing query on products.
    product = aliased(Product)
    return (
        select(product.variant_group_id)
        .join(ProductFeedback)
        .where(ProductFeedback.user_id == user_id, ProductFeedback.feedback == Feedback.DISLIKE)
    )


def load_feedback_by_variant_group(session: Session, user_id: UUID) -> dict[UUID, Feedback]:
    rows = session.execute(
        select(Product.variant_group_id, ProductFeedback.feedback)
        .join(ProductFeedback.product)
        .where(ProductFeedback.user_id == user_id)
    )
    return {row.variant_group_id: row.feedback for row in rows}


def list_dislikes(
    session: Session, user_id: UUID, page: PageRequest
) -> RecordPage[ProductFeedback]:
    return fetch_page(
        session,
        select(ProductFeedback)
        .filter_by(user_id=user_id, feedback=Feedback.DISLIKE)
        .options(joinedload(ProductFeedback.product)),
        page,
        time_column=ProductFeedback.created_at,
        id_column=ProductFeedback.product_id,
    )
