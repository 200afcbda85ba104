"""Finds the existing product of each staged row.

Rules run from the most certain to the least, and a row keeps its first match. A missed merge costs
a price comparison, but a wrong one sells the wrong item, so an ambiguous key matches nothing.
"""

from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

# One retailer can state more sizes than another, or none, but not different ones.
IS_SAME_VARIANT = """(
    product.condition = staged.condition
    AND product.pack_count = staged.pack_count
    AND (product.size_terms @> staged.size_terms OR product.size_terms <@ staged.size_terms)
    AND coalesce(product.gtin = staged.gtin, product.mpn_key = staged.mpn_key, true)
)"""
HAS_NO_NEW_IDENTIFIER = """(
    (staged.gtin IS NULL OR product.gtin IS NOT NULL)
    AND (staged.mpn_key IS NULL OR product.mpn_key IS NOT NULL)
)"""
# A product that only this retailer sells follows its edits, unless the GTIN shows a reused id.
IS_EDITED_BY_SOLE_RETAILER = """(
    coalesce(product.gtin = staged.gtin, true)
    AND NOT EXISTS (
        SELECT FROM offers WHERE offers.product_id = product.id AND offers.id <> offer.id
    )
)"""
# GS1 reserves the prefixes 02, 04 and 2 for numbers that are unique only within one company.
IS_GTIN_COMPARABLE = "(staged.gtin !~ '^0(02|04|2)' OR lower(product.brand) = lower(staged.brand))"
HAS_NO_COLOR_CONFLICT = "(product.color_key IN ('', staged.color_key) OR staged.color_key = '')"

# The columns that must be equal, and a further condition. Some retailers give every size or color
# the same identifier, so the longer keys come first.
IDENTIFIER_RULES = [
    ("gtin, size_terms, color_key", IS_GTIN_COMPARABLE),
    ("gtin, size_terms", IS_GTIN_COMPARABLE),
    ("gtin", IS_GTIN_COMPARABLE),
    ("mpn_key, size_terms, color_key", HAS_NO_COLOR_CONFLICT),
    ("mpn_key, size_terms", HAS_NO_COLOR_CONFLICT),
]


def match_products(session: Session, retailer_id: UUID, row_count: int) -> None:
    """Fill `feed_matches`. `row_count` is the number of staged rows."""
    queries = [
        build_sku_query(f"{IS_SAME_VARIANT} AND {HAS_NO_NEW_IDENTIFIER}"),
        *(build_identifier_query(columns, condition) for columns, condition in IDENTIFIER_RULES),
        build_sku_query(f"{IS_SAME_VARIANT} OR {IS_EDITED_BY_SOLE_RETAILER}"),
    ]
    unmatched_count = row_count
    for query in queries:
        statement = text(f"INSERT INTO feed_matches {query} ON CONFLICT DO NOTHING")
        match_count = session.connection().execute(statement, {"retailer_id": retailer_id}).rowcount
        if match_count:
            session.execute(text("ANALYZE feed_matches"))
        unmatched_count -= match_count
        if unmatched_count == 0:
            return


def build_sku_query(condition: str) -> str:
    """Select the product that the retailer's offer with the same SKU already has."""
    return f"""
        SELECT staged.row_id, product.id
        FROM feed_rows AS staged
        JOIN offers AS offer ON offer.retailer_id = :retailer_id AND offer.sku = staged.sku
        JOIN products AS product ON product.id = offer.product_id
        WHERE NOT EXISTS (SELECT FROM feed_matches WHERE row_id = staged.row_id) AND ({condition})
    """


def build_identifier_query(columns: str, condition: str) -> str:
    """Select each pair of a row and a product that are the only ones to share a key."""
    identifier = columns.partition(",")[0]
    key = f"{columns}, condition, pack_count"
    return f"""
        WITH unmatched AS (
            SELECT {identifier} FROM feed_rows
            WHERE NOT EXISTS (SELECT FROM feed_matches WHERE row_id = feed_rows.row_id)
        ), staged AS (
            SELECT row_id, gtin, mpn_key, brand, condition, pack_count, size_terms, color_key,
                count(*) OVER (PARTITION BY {key}) AS key_row_count
            FROM feed_rows WHERE {identifier} IN (SELECT {identifier} FROM unmatched)
                AND {identifier} IN (SELECT {identifier} FROM products)
        )
        SELECT staged.row_id, (array_agg(product.id))[1]
        FROM staged JOIN products AS product USING ({key})
        WHERE staged.key_row_count = 1
        GROUP BY staged.row_id
        HAVING count(*) = 1 AND bool_and({IS_SAME_VARIANT} AND {condition})
    """
