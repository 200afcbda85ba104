"""Writes the staged and matched rows to the catalog's tables."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Uuid, column, select, table, text
from sqlalchemy.orm import Session

from tuppence.catalog.locks import lock_rows
from tuppence.catalog.models import Offer
from tuppence.catalog.offers import refresh_product_summaries
from tuppence.core.clock import get_now

CONTENT_COLUMNS = [
    *("title", "brand", "category", "product_type", "description", "image_urls", "attributes"),
    *("styles", "colors", "materials", "condition", "pack_count"),
]
NEW_PRODUCT_COLUMNS = ", ".join([*CONTENT_COLUMNS, "gtin", "mpn_key", "size_terms", "color_key"])
OFFER_COLUMNS = ["price_pence", "delivery_pence", "uses_standard_delivery", "in_stock", "url"]

STAGED_ROWS = """
    feed_rows AS staged
    LEFT JOIN feed_matches USING (row_id)
    LEFT JOIN feed_labels USING (row_id)
    LEFT JOIN feed_groups USING (group_key)
"""
VARIANT_GROUP_ID = """coalesce(
    feed_groups.variant_group_id, md5(concat(:retailer_id, :now, staged.group_key))::uuid
)"""

# Reviews refer to a group, so its id must outlive changes to the feeds. Each existing group goes to
# the feed's group that has most of its products, and a feed's group keeps its most reviewed one.
STAGE_GROUPS_SQL = """
    INSERT INTO feed_groups
    SELECT DISTINCT ON (group_key) group_key, variant_group_id FROM (
        SELECT DISTINCT ON (variant_group_id)
            variant_group_id, group_key, max(review_count) AS review_count
        FROM feed_rows JOIN feed_matches USING (row_id) JOIN products ON products.id = product_id
        GROUP BY variant_group_id, group_key
        ORDER BY variant_group_id, count(*) DESC, group_key
    ) AS assignments
    ORDER BY group_key, review_count DESC, variant_group_id
"""
# An offer that moves to another product affects both.
STAGE_AFFECTED_PRODUCTS_SQL = """
    INSERT INTO feed_affected_products
    SELECT affected_id
    FROM feed_rows AS staged
    LEFT JOIN feed_matches USING (row_id)
    FULL JOIN (SELECT * FROM offers WHERE retailer_id = :retailer_id) AS offer USING (sku)
    CROSS JOIN unnest(ARRAY[offer.product_id, feed_matches.product_id]) AS affected_id
    WHERE affected_id IS NOT NULL
        AND (offer.product_id, offer.price_pence, offer.delivery_pence, offer.in_stock)
        IS DISTINCT FROM
        (feed_matches.product_id, staged.price_pence, staged.delivery_pence, staged.in_stock)
    UNION SELECT product_id FROM feed_written_products JOIN feed_matches USING (product_id)
"""
# A new product has one offer, so its summary is known here and the row is written only once.
INSERT_PRODUCTS_SQL = f"""
    INSERT INTO products (
        id, variant_group_id, variant_label, {NEW_PRODUCT_COLUMNS},
        best_total_pence, offer_count, review_score, review_count, source_retailer_id, created_at
    )
    SELECT new_product_id, {VARIANT_GROUP_ID}, coalesce(label, ''), {NEW_PRODUCT_COLUMNS},
        total_pence, in_stock::int, 0, 0, :retailer_id, :now
    FROM {STAGED_ROWS}
    WHERE feed_matches.product_id IS NULL
"""
INSERT_FIRST_PRICES_SQL = """
    INSERT INTO price_changes (product_id, changed_at, total_pence)
    SELECT new_product_id, :now, total_pence FROM feed_rows AS staged
    WHERE in_stock AND NOT EXISTS (SELECT FROM feed_matches WHERE row_id = staged.row_id)
"""
UPSERT_OFFERS_SQL = f"""
    INSERT INTO offers (id, retailer_id, sku, product_id, fetched_at, {", ".join(OFFER_COLUMNS)})
    SELECT gen_random_uuid(), :retailer_id, sku, coalesce(product_id, new_product_id), :now,
        {", ".join(OFFER_COLUMNS)}
    FROM feed_rows LEFT JOIN feed_matches USING (row_id)
    ON CONFLICT (retailer_id, sku) DO UPDATE
    SET product_id = excluded.product_id, fetched_at = excluded.fetched_at,
        {", ".join(f"{name} = excluded.{name}" for name in OFFER_COLUMNS)}
"""
DELIST_OFFERS_SQL = """
    UPDATE offers SET in_stock = false
    WHERE retailer_id = :retailer_id AND in_stock
        AND NOT EXISTS (SELECT FROM feed_rows WHERE feed_rows.sku = offers.sku)
"""
# A delisted item's pictures soon disappear, so the next feed that lists it supplies the content.
CLEAR_SOURCE_RETAILER_SQL = """
    UPDATE products SET source_retailer_id = NULL
    FROM feed_affected_products AS affected
    WHERE id = affected.product_id AND source_retailer_id = :retailer_id
        AND NOT EXISTS (SELECT FROM feed_matches WHERE product_id = affected.product_id)
"""
COPY_SIBLING_REVIEWS_SQL = """
    UPDATE products SET review_score = sibling.review_score, review_count = sibling.review_count
    FROM products AS sibling
    WHERE products.variant_group_id = sibling.variant_group_id
        AND products.review_count = 0 AND sibling.review_count > 0
        AND sibling.variant_group_id IN (
            SELECT variant_group_id FROM feed_written_products JOIN products ON id = product_id
        )
"""

# What any retailer's feed can add to a product.
SUPPLEMENTARY_VALUES = {
    "gtin": "coalesce(product.gtin, staged.gtin)",
    "mpn_key": "coalesce(product.mpn_key, staged.mpn_key)",
    "color_key": "coalesce(nullif(product.color_key, ''), staged.color_key)",
    "variant_label": "coalesce(nullif(product.variant_label, ''), label, '')",
    "size_terms": """CASE WHEN product.size_terms @> staged.size_terms
        THEN product.size_terms ELSE staged.size_terms END""",
    "description": "coalesce(nullif(product.description, ''), staged.description)",
    "image_urls": "coalesce(nullif(product.image_urls, '{}'), staged.image_urls)",
}
# What the feed of a product's source retailer sets.
SOURCE_VALUES = {
    **SUPPLEMENTARY_VALUES,
    **{name: f"staged.{name}" for name in CONTENT_COLUMNS},
    "mpn_key": "coalesce(staged.mpn_key, product.mpn_key)",
    "color_key": "coalesce(nullif(staged.color_key, ''), product.color_key)",
    "variant_label": "coalesce(label, product.variant_label)",
    "description": "coalesce(nullif(staged.description, ''), product.description)",
    "image_urls": "coalesce(nullif(staged.image_urls, '{}'), product.image_urls)",
    "variant_group_id": VARIANT_GROUP_ID,
    "source_retailer_id": ":retailer_id",
}
IS_SOURCE_RETAILER = "coalesce(product.source_retailer_id = :retailer_id, true)"


@dataclass(frozen=True)
class WriteCounts:
    new_product_count: int
    delisted_count: int


def write_catalog(session: Session, retailer_id: UUID) -> WriteCounts:
    parameters = {"retailer_id": retailer_id, "now": get_now()}

    def execute_sql(statement: str) -> int:
        return session.connection().execute(text(statement), parameters).rowcount

    execute_sql(STAGE_GROUPS_SQL)
    execute_sql("ANALYZE feed_matches, feed_groups")
    execute_sql(build_written_products_insert())
    execute_sql("ANALYZE feed_written_products")
    new_product_count = execute_sql(INSERT_PRODUCTS_SQL)
    execute_sql(INSERT_FIRST_PRICES_SQL)

    lock_rows(session, Offer, Offer.retailer_id == retailer_id)
    execute_sql(STAGE_AFFECTED_PRODUCTS_SQL)
    execute_sql("ANALYZE feed_affected_products")
    execute_sql(UPSERT_OFFERS_SQL)
    delisted_count = execute_sql(DELIST_OFFERS_SQL)

    affected_ids = select(column("product_id", Uuid())).select_from(table("feed_affected_products"))
    refresh_product_summaries(session, affected_ids)
    execute_sql(CLEAR_SOURCE_RETAILER_SQL)
    execute_sql(build_product_update(SOURCE_VALUES, IS_SOURCE_RETAILER))
    execute_sql(build_product_update(SUPPLEMENTARY_VALUES, f"NOT {IS_SOURCE_RETAILER}"))
    execute_sql(COPY_SIBLING_REVIEWS_SQL)
    return WriteCounts(new_product_count, delisted_count)


def build_written_products_insert() -> str:
    """Unchanged products are left out, because each write also updates the search indexes."""
    return f"""
        INSERT INTO feed_written_products
        SELECT coalesce(product.id, new_product_id)
        FROM {STAGED_ROWS} LEFT JOIN products AS product ON product.id = feed_matches.product_id
        WHERE CASE
            WHEN product.id IS NULL THEN true
            WHEN {IS_SOURCE_RETAILER} THEN {build_change_condition(SOURCE_VALUES)}
            ELSE {build_change_condition(SUPPLEMENTARY_VALUES)}
        END
    """


def build_change_condition(values: dict[str, str]) -> str:
    current_values = ", ".join(f"product.{name}" for name in values)
    return f"({current_values}) IS DISTINCT FROM ({', '.join(values.values())})"


def build_product_update(values: dict[str, str], condition: str) -> str:
    return f"""
        UPDATE products AS product SET ({", ".join(values)}) = ({", ".join(values.values())})
        FROM {STAGED_ROWS} JOIN feed_written_products USING (product_id)
        WHERE product.id = feed_matches.product_id AND {condition}
    """
