"""Builds the details that a product's screen lists, from a feed's optional fields."""

from itertools import islice

from tuppence.catalog.feeds.rows import FeedRecord
from tuppence.catalog.feeds.text import clean_line

MAX_ATTRIBUTE_COUNT = 40
DISPLAY_NAMES_BY_FIELD = {
    "size": "Size",
    "color": "Colour",
    "colour": "Colour",
    "material": "Material",
    "pattern": "Pattern",
    "dimensions": "Dimensions",
    "product_length": "Length",
    "product_width": "Width",
    "product_height": "Height",
    "product_weight": "Weight",
    "energy_efficiency_class": "Energy rating",
    "warranty": "Warranty",
}


def build_attributes(record: FeedRecord) -> dict[str, str]:
    attributes = {
        display_name: clean_line(record.get_value(name))
        for name, display_name in DISPLAY_NAMES_BY_FIELD.items()
        if name in record.fields
    }
    for detail in record.groups.get("product_detail", []):
        section_name = clean_line(detail.get("section_name", ""))
        name = clean_line(detail.get("attribute_name", "")) or section_name
        value = clean_line(detail.get("attribute_value", ""))
        if section_name and attributes.get(name, value) != value:
            name = f"{name} ({section_name})"
        attributes.setdefault(name, value)
    stated_attributes = ((name, value) for name, value in attributes.items() if name and value)
    return dict(islice(stated_attributes, MAX_ATTRIBUTE_COUNT))
