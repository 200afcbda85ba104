from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from tuppence.catalog.models import Offer, Product
from tuppence.catalog.views import build_product_card
from tuppence.core.clock import get_today
from tuppence.core.records import get_record
from tuppence.products.offers import compare_offers
from tuppence.products.price_history import get_price_history
from tuppence.products.schemas import AttributeView, ProductDetail
from tuppence.products.variants import build_variant_views

MAX_VARIANT_COUNT = 100


def get_product(session: Session, product_id: UUID) -> Product:
    return get_record(session, Product, product_id)


def get_product_detail(session: Session, product_id: UUID) -> ProductDetail:
    product = get_product(session, product_id)
    today = get_today()
    return ProductDetail(
        **dict(build_product_card(product)),
        image_urls=product.image_urls,
        description=product.description,
        condition=product.condition,
        attributes=[
            AttributeView(name=name, value=str(value))
            for name, value in sorted(product.attributes.items())
        ],
        variants=build_variant_views(_list_variants(session, product)),
        offers=compare_offers(_list_offers(session, product), product.condition, today),
        price_history=get_price_history(session, product, today),
    )


def _list_offers(session: Session, product: Product) -> list[Offer]:
    statement = select(Offer).filter_by(product_id=product.id).options(joinedload(Offer.retailer))
    return list(session.scalars(statement))


def _list_variants(session: Session, product: Product) -> list[Product]:
    statement = (
        select(Product)
        .filter_by(variant_group_id=product.variant_group_id)
        .order_by(Product.id != product.id, Product.best_total_pence, Product.id)
        .limit(MAX_VARIANT_COUNT)
    )
    return list(session.scalars(statement))
