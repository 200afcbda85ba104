"""Converts an Awin row to Google Merchant's field names, so that one set of rules applies."""

from tuppence.catalog.feeds.rows import FeedRecord
from tuppence.catalog.feeds.values import parse_availability
from tuppence.core.prices import find_currency

# Each Google field's Awin columns, in order of preference.
AWIN_COLUMNS_BY_FIELD = {
    "id": ["merchant_product_id", "aw_product_id"],
    "title": ["product_name"],
    "description": ["description", "product_short_description"],
    "link": ["merchant_deep_link", "aw_deep_link"],
    "image_link": ["merchant_image_url", "large_image", "aw_image_url"],
    "additional_image_link": [
        "alternate_image",
        "alternate_image_two",
        "alternate_image_three",
        "alternate_image_four",
    ],
    "price": ["search_price"],
    "currency": ["currency"],
    "condition": ["condition"],
    "brand": ["brand_name"],
    "gtin": ["product_gtin", "ean", "upc", "isbn"],
    "mpn": ["mpn"],
    "item_group_id": ["parent_product_id"],
    "size": ["fashion_size", "size"],
    "color": ["colour"],
    "material": ["fashion_material", "material"],
    "pattern": ["fashion_pattern"],
    "dimensions": ["dimensions"],
    "warranty": ["warranty"],
    "google_product_category": ["category_name"],
    "product_type": ["merchant_product_category_path", "merchant_category", "product_type"],
}
STOCK_COLUMNS = ["in_stock", "stock_status", "stock_quantity"]


def is_awin_record(record: FeedRecord) -> bool:
    return "title" not in record.fields and bool(record.get_value("product_name", "search_price"))


def convert_awin_record(awin_record: FeedRecord) -> FeedRecord:
    record = FeedRecord(awin_record.line_number)
    for name, columns in AWIN_COLUMNS_BY_FIELD.items():
        for column in columns:
            record.add_value(name, awin_record.get_value(column))
    record.add_value("currency", find_currency(awin_record.get_value("display_price")))
    record.add_value("availability", "in_stock" if is_in_stock(awin_record) else "out_of_stock")
    record.add_group("shipping", {"price": awin_record.get_value("delivery_cost")})
    return record


def is_in_stock(record: FeedRecord) -> bool:
    """The stock columns are optional, and an item that has none is listed because it is on sale."""
    if parse_availability(record.get_value("is_for_sale")) is False:
        return False
    if parse_availability(record.get_value("pre_order")):
        return False
    states = (parse_availability(record.get_value(column)) for column in STOCK_COLUMNS)
    return next((state for state in states if state is not None), True)
