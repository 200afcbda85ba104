from uuid import uuid4

from tuppence.catalog.models import Product
from tuppence.catalog.trait_vocabulary import Style


def build_product(**fields):
    """Return an unsaved, in-stock product with a picture."""
    defaults = {
        "id": uuid4(),
        "variant_group_id": uuid4(),
        "title": "Table lamp",
        "brand": "",
        "category": "Lighting",
        "product_type": "Lamps",
        "image_urls": [f"https://shop.example/{uuid4().hex}.webp"],
        "styles": [],
        "colors": [],
        "materials": [],
        "best_total_pence": 4000,
    }
    return Product(**defaults | fields)


def create_products(session, count, **fields):
    """Return the new products' ids, as they appear in responses."""
    products = [build_product(**fields) for _ in range(count)]
    product_ids = [str(product.id) for product in products]
    session.add_all(products)
    session.commit()
    return product_ids


def create_styled_catalog(session, type_count):
    """Create each product type in every style, titled "<style> <type>", across six categories."""
    session.add_all(
        build_product(
            title=f"{style} type{index}",
            category=f"category{index % 6}",
            product_type=f"type{index}",
            styles=[style.value],
        )
        for index in range(type_count)
        for style in Style
    )
    session.commit()


def save_taste(client, **fields):
    defaults = {
        "styles": ["scandi"],
        "likes": [],
        "dislikes": [],
        "budgetMinPence": 0,
        "budgetMaxPence": None,
    }
    client.put("/taste-profile", json=defaults | fields).raise_for_status()
