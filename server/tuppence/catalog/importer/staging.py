"""The temporary tables that hold a feed until it is known to be complete."""

from collections.abc import Iterable, Iterator
from itertools import groupby, islice

from sqlalchemy import text
from sqlalchemy.orm import Session

from tuppence.catalog.categories import derive_department, derive_product_type
from tuppence.catalog.feeds import FeedRow, FeedRowError
from tuppence.catalog.identity import build_mpn_key, find_size_terms, normalize_key
from tuppence.catalog.models import Retailer
from tuppence.catalog.pricing import calculate_price_breakdown
from tuppence.catalog.traits import derive_traits
from tuppence.catalog.variant_labels import build_variant_labels
from tuppence.core.bulk_sql import open_driver_cursor

BATCH_SIZE = 5000
COLUMN_TYPES = {
    **dict.fromkeys(["line_number", "price_pence", "delivery_pence", "total_pence"], "int4"),
    **dict.fromkeys(["in_stock", "uses_standard_delivery"], "bool"),
    **dict.fromkeys(["sku", "url", "group_key", "gtin", "mpn_key", "color_key"], "text"),
    **dict.fromkeys(["title", "brand", "category", "product_type", "description"], "text"),
    **dict.fromkeys(["image_urls", "styles", "colors", "materials", "size_terms"], "text[]"),
    "condition": "text",
    "pack_count": "int4",
    "attributes": "jsonb",
}
TABLE_DEFINITIONS = {
    "feed_rows": ", ".join(f"{name} {type_name}" for name, type_name in COLUMN_TYPES.items())
    + ", row_id serial, new_product_id uuid DEFAULT gen_random_uuid()",
    "feed_labels": "row_id int4 PRIMARY KEY, label text",
    # Rows whose product exists already. No two rows of one feed share a product.
    "feed_matches": "row_id int4 PRIMARY KEY, product_id uuid UNIQUE",
    "feed_groups": "group_key text, variant_group_id uuid",
    # Products that are new, or whose content the feed changes.
    "feed_written_products": "product_id uuid PRIMARY KEY",
    # Existing products whose content or offers the feed changes.
    "feed_affected_products": "product_id uuid PRIMARY KEY",
}
# The planner expects one offer from a retailer that its statistics lack, and so chooses nested
# loops. Without an index on each join key, they would take quadratic time.
INDEX_DEFINITIONS = [
    "feed_rows (row_id)",
    "feed_rows (sku)",
    # A key can be too long for a B-tree.
    "feed_groups USING hash (group_key)",
]
DUPLICATE_ROWS_SQL = """
    SELECT row_id, line_number, sku, first_line_number
    FROM feed_rows JOIN (
        SELECT sku, min(row_id) AS first_row_id, min(line_number) AS first_line_number
        FROM feed_rows GROUP BY sku HAVING count(*) > 1
    ) AS repeated USING (sku)
    WHERE row_id > first_row_id
"""


def stage_rows(session: Session, retailer: Retailer, rows: Iterable[FeedRow]) -> None:
    for name, definition in TABLE_DEFINITIONS.items():
        session.execute(text(f"CREATE TEMPORARY TABLE {name} ({definition})"))
    # The connection can run no query during COPY, so expired attributes are loaded first.
    session.refresh(retailer)
    statement = f"COPY feed_rows ({', '.join(COLUMN_TYPES)}) FROM STDIN (FORMAT BINARY)"
    with open_driver_cursor(session) as cursor, cursor.copy(statement) as copy:
        copy.set_types(list(COLUMN_TYPES.values()))
        for row in rows:
            values = build_offer_values(row, retailer) | build_product_values(row)
            copy.write_row([values[name] for name in COLUMN_TYPES])
    for definition in INDEX_DEFINITIONS:
        session.execute(text(f"CREATE INDEX ON {definition}"))
    # Autovacuum gathers no statistics on temporary tables.
    session.execute(text("ANALYZE feed_rows (row_id, sku, group_key, gtin, mpn_key)"))


def build_offer_values(row: FeedRow, retailer: Retailer) -> dict[str, object]:
    delivery_pence = retailer.delivery_pence if row.delivery_pence is None else row.delivery_pence
    breakdown = calculate_price_breakdown(
        row.price_pence, delivery_pence, retailer.free_delivery_threshold_pence
    )
    return {
        "line_number": row.line_number,
        "sku": row.sku,
        "url": row.url,
        "in_stock": row.in_stock,
        "price_pence": row.price_pence,
        "delivery_pence": delivery_pence,
        "uses_standard_delivery": row.delivery_pence is None,
        "total_pence": breakdown.total_pence if row.in_stock else None,
    }


def build_product_values(row: FeedRow) -> dict[str, object]:
    traits = derive_traits(row.title, row.description, row.color, row.material)
    return {
        "group_key": build_group_key(row),
        "title": row.title,
        "brand": row.brand,
        "category": derive_department(row.google_product_category, row.product_type, row.title),
        "product_type": derive_product_type(row.google_product_category, row.product_type),
        "description": row.description,
        "image_urls": row.image_urls,
        "attributes": row.attributes,
        "styles": list(traits.styles),
        "colors": list(traits.colors),
        "materials": list(traits.materials),
        "gtin": row.gtin,
        "mpn_key": build_mpn_key(row.brand, row.mpn),
        "condition": row.condition.value,
        "pack_count": row.pack_count,
        "size_terms": find_size_terms(row.size, row.title),
        "color_key": normalize_key(row.color or "".join(traits.colors)),
    }


def build_group_key(row: FeedRow) -> str:
    """Without an `item_group_id`, the sizes or colors of one title on one page are variants."""
    if row.item_group_id:
        return f"group {row.item_group_id}"
    if row.size or row.color:
        return f"page {row.url.partition('?')[0]} {row.title}"
    return f"sku {row.sku}"


def remove_duplicate_rows(session: Session) -> Iterator[FeedRowError]:
    """Keep the first row of each id, and yield an error for each later one."""
    statement = text(f"{DUPLICATE_ROWS_SQL} ORDER BY row_id")
    for row in session.execute(statement, execution_options={"yield_per": BATCH_SIZE}):
        yield FeedRowError(row.line_number, row.sku, f"id repeats line {row.first_line_number}")
    session.execute(
        text(f"""
            DELETE FROM feed_rows USING ({DUPLICATE_ROWS_SQL}) AS duplicate
            WHERE feed_rows.row_id = duplicate.row_id
        """)
    )


def stage_variant_labels(session: Session) -> None:
    statement = text("""
        INSERT INTO feed_labels
        SELECT * FROM unnest(CAST(:row_ids AS int4[]), CAST(:labels AS text[]))
    """)
    labels = generate_variant_labels(session)
    while batch := dict(islice(labels, BATCH_SIZE)):
        session.execute(statement, {"row_ids": list(batch), "labels": list(batch.values())})
    session.execute(text("ANALYZE feed_labels"))


def generate_variant_labels(session: Session) -> Iterator[tuple[int, str]]:
    """Yield the id and label of each staged row that has a sibling."""
    statement = text("""
        SELECT row_id, group_key, title, attributes FROM feed_rows
        WHERE group_key IN (SELECT group_key FROM feed_rows GROUP BY 1 HAVING count(*) > 1)
        ORDER BY group_key COLLATE "C", row_id
    """)
    rows = session.execute(statement, execution_options={"yield_per": BATCH_SIZE})
    for _, variants in groupby(rows, key=lambda row: row.group_key):
        row_ids, _, titles, attributes = zip(*variants, strict=True)
        yield from zip(row_ids, build_variant_labels(titles, attributes), strict=True)


def drop_tables(session: Session) -> None:
    session.execute(text(f"DROP TABLE {', '.join(TABLE_DEFINITIONS)}"))
