from uuid import uuid4

from tests.support.records import save_record
from tuppence.catalog.models import CheckoutRoute, Offer, Product, Retailer
from tuppence.catalog.pricing import calculate_price_breakdown
from tuppence.core.clock import get_now


def create_retailer(session, **fields):
    slug = f"shop-{uuid4().hex[:8]}"
    defaults = {
        "slug": slug,
        "name": "Harbour Home",
        "website_url": f"https://{slug}.example",
        "delivery_pence": 0,
        "delivery_working_days": 2,
        "checkout_route": CheckoutRoute.PRODUCT_PAGE,
    }
    return save_record(session, Retailer(**defaults | fields))


def create_product(session, **fields):
    return save_record(session, Product(**{"title": "Oak table lamp"} | fields))


def create_offer(session, *, product=None, retailer=None, **fields):
    """Create an offer, and include it in its product's best total and offer count."""
    product = product or create_product(session)
    retailer = retailer or create_retailer(session)
    sku = uuid4().hex[:8]
    defaults = {
        "sku": sku,
        "price_pence": 4000,
        "delivery_pence": retailer.delivery_pence,
        "in_stock": True,
        "url": f"{retailer.website_url}/products/{sku}",
        "fetched_at": get_now(),
    }
    offer = save_record(session, Offer(product=product, retailer=retailer, **defaults | fields))
    if offer.in_stock:
        total_pence = calculate_price_breakdown(
            offer.price_pence, offer.delivery_pence, retailer.free_delivery_threshold_pence
        ).total_pence
        product.best_total_pence = min(total_pence, product.best_total_pence or total_pence)
        product.offer_count += 1
        session.commit()
    return offer
