"""Builds response bodies from records."""

from tuppence.catalog.models import Product
from tuppence.catalog.schemas import ProductCard


def build_product_card(product: Product) -> ProductCard:
    return ProductCard(
        id=product.id,
        title=product.title,
        brand=product.brand,
        category=product.category,
        image_url=product.image_url,
        review_score=float(product.review_score),
        review_count=product.review_count,
        total_pence=product.best_total_pence,
        offer_count=product.offer_count,
    )
