"""Lists the categories, and the products in one."""

from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter, ValidationError
from sqlalchemy import CTE, func, select, tuple_
from sqlalchemy.orm import Session

from tuppence.catalog.models import IS_IN_STOCK, Product
from tuppence.core.errors import InvalidInputError
from tuppence.core.pagination import MAX_PAGE_SIZE, PageRequest, RecordPage
from tuppence.products.listing import IS_LISTED, WEIGHTED_RATING
from tuppence.products.schemas import CategoryView, ProductSort
from tuppence.taste.feedback import select_disliked_variant_groups
from tuppence.taste.preferences import load_preferences
from tuppence.taste.scoring import is_product_excluded

# Counting stops here, so that its cost does not grow with the catalog.
MAX_PRODUCT_COUNT = 200

# The sort value and the id of the previous page's last product.
_CURSOR_ADAPTER: TypeAdapter[tuple[Decimal, UUID]] = TypeAdapter(
    tuple[Annotated[Decimal, Field(ge=0, lt=2**31, decimal_places=40)], UUID]
)


def list_categories(session: Session) -> list[CategoryView]:
    """Return the categories with stock, largest first, each with its top-rated picture."""
    names = _select_category_names()
    is_in_category = Product.category == names.c.name
    counted_products = (
        select(Product.id)
        .where(is_in_category, IS_LISTED)
        .order_by(Product.best_total_pence)
        .limit(MAX_PRODUCT_COUNT + 1)
        .correlate(names)
        .subquery()
    )
    product_count = select(func.count()).select_from(counted_products).label("product_count")
    image_url = (
        select(Product.image_urls[1])
        .where(is_in_category, IS_IN_STOCK, Product.image_urls != [])
        .order_by(WEIGHTED_RATING.desc(), Product.id.desc())
        .limit(1)
        .scalar_subquery()
    )
    rows = session.execute(
        select(names.c.name, image_url, product_count)
        .where(names.c.name.is_not(None))
        .order_by(product_count.desc(), names.c.name)
        .limit(MAX_PAGE_SIZE)
    )
    return [
        CategoryView(
            name=name,
            image_url=url,
            product_count=min(count, MAX_PRODUCT_COUNT),
            is_count_capped=count > MAX_PRODUCT_COUNT,
        )
        for name, url, count in rows
        if count > 0
    ]


def _select_category_names() -> CTE:
    """Select distinct names with one index probe each; SELECT DISTINCT would read every row."""
    first_name = select(func.min(Product.category).label("name")).where(IS_IN_STOCK)
    names = first_name.where(Product.category > "").cte("names", recursive=True)
    next_name = first_name.where(Product.category > names.c.name).scalar_subquery()
    return names.union_all(select(next_name).where(names.c.name.is_not(None)))


def list_category_products(
    session: Session, user_id: UUID, category: str, sort: ProductSort, page: PageRequest
) -> RecordPage[Product]:
    sort_column = WEIGHTED_RATING if sort is ProductSort.TOP_RATED else Product.best_total_pence
    is_ascending = sort is ProductSort.PRICE_ASCENDING
    key_columns = [sort_column, Product.id]
    statement = (
        select(Product, sort_column)
        .where(Product.category == category, IS_LISTED)
        .where(Product.variant_group_id.not_in(select_disliked_variant_groups(user_id)))
        .order_by(*(column.asc() if is_ascending else column.desc() for column in key_columns))
        .limit(page.limit + 1)
    )
    if page.cursor is not None:
        key, last_key = tuple_(*key_columns), _decode_cursor(page.cursor, sort)
        statement = statement.where(key > last_key if is_ascending else key < last_key)

    rows = session.execute(statement).all()
    preferences = load_preferences(session, user_id)
    # Disliked terms are matched outside SQL, so a page can be shorter than page.limit.
    products = [
        product
        for product, _ in rows[: page.limit]
        if not is_product_excluded(preferences, product)
    ]
    if len(rows) <= page.limit:
        return RecordPage(products, next_cursor=None)
    last_product, last_value = rows[page.limit - 1]
    return RecordPage(products, next_cursor=f"{last_value}_{last_product.id}")


def _decode_cursor(cursor: str, sort: ProductSort) -> tuple[Decimal | int, UUID]:
    try:
        value, product_id = _CURSOR_ADAPTER.validate_python(cursor.split("_"))
    except ValidationError as error:
        raise InvalidInputError("invalid_cursor", f"cursor {cursor!r} is malformed") from error
    # Comparing the integer price column with a numeric would bypass its index.
    return value if sort is ProductSort.TOP_RATED else int(value), product_id
