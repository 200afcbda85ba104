import csv
from uuid import uuid4

GTIN = "5012345678900"
OTHER_GTIN = "5012345678917"


def build_item(**fields):
    """Return a valid Google Merchant item."""
    defaults = {
        "id": "LAMP-1",
        "title": "Oak table lamp",
        "link": "https://shop.example/lamp",
        "price": "40.00 GBP",
        "availability": "in_stock",
    }
    return defaults | fields


def write_feed(directory, items, delimiter=","):
    path = directory / f"feed-{uuid4().hex}"
    column_names = list(dict.fromkeys(name for item in items or [build_item()] for name in item))
    with path.open("w", newline="", encoding="utf-8") as stream:
        writer = csv.DictWriter(stream, column_names, delimiter=delimiter)
        writer.writeheader()
        writer.writerows(items)
    return path
