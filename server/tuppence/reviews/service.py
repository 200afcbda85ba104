from collections import Counter

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from tuppence.catalog.models import Product
from tuppence.core.pagination import PageRequest, RecordPage, fetch_page
from tuppence.reviews.models import Review
from tuppence.reviews.opinions import ReviewText
from tuppence.reviews.schemas import ReviewSummary, StarCount
from tuppence.reviews.summary import MIN_REVIEW_COUNT, TextSummary, summarize_reviews

# The distribution counts every review; the text summary reads this many of the newest.
MAX_SUMMARIZED_REVIEW_COUNT = 300

_rounded_rating = func.round(Review.rating)


def list_reviews(
    session: Session, product: Product, page: PageRequest, stars: int | None = None
) -> RecordPage[Review]:
    statement = _select_reviews(product)
    if stars is not None:
        statement = statement.where(_rounded_rating == stars)
    return fetch_page(session, statement, page, time_column=Review.written_at, id_column=Review.id)


def get_review_summary(session: Session, product: Product) -> ReviewSummary:
    distribution = _count_stars(session, product)
    return ReviewSummary(
        distribution=distribution,
        has_enough_reviews=sum(item.review_count for item in distribution) >= MIN_REVIEW_COUNT,
        **vars(summarize_product_reviews(session, product)),
    )


def summarize_product_reviews(session: Session, product: Product) -> TextSummary:
    reviews = list_reviews(session, product, PageRequest(limit=MAX_SUMMARIZED_REVIEW_COUNT)).items
    texts = [
        ReviewText(float(review.rating), review.content, review.title, review.pros, review.cons)
        for review in reviews
    ]
    return summarize_reviews(texts, f"{product.brand} {product.title} {product.product_type}")


def _count_stars(session: Session, product: Product) -> list[StarCount]:
    statement = (
        _select_reviews(product)
        .with_only_columns(_rounded_rating, func.count())
        .group_by(_rounded_rating)
    )
    counts = Counter({int(stars): count for stars, count in session.execute(statement)})
    return [StarCount(stars=stars, review_count=counts[stars]) for stars in range(5, 0, -1)]


def _select_reviews(product: Product) -> Select[Review]:
    variant_ids = select(Product.id).filter_by(variant_group_id=product.variant_group_id)
    return select(Review).where(Review.product_id.in_(variant_ids))
