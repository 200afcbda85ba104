"""A retailer's offers in machine-readable form: its Google Merchant feed, and JSON-LD."""

from typing import Any

from dev.retailers.definitions import DemoRetailer
from dev.retailers.offers import DemoOffer, list_offers
from dev.retailers.templating import format_decimal_pounds, render_template


def render_product_feed(retailer: DemoRetailer) -> str:
    return render_template("product_feed.xml", retailer=retailer, offers=list_offers(retailer))


def build_json_ld(offer: DemoOffer) -> dict[str, Any]:
    product = offer.product
    return {
        "@context": "https://schema.org",
        "@type": "Product",
        "name": product.full_title,
        "description": product.description,
        "image": product.image_urls,
        "brand": {"@type": "Brand", "name": product.brand},
        "sku": offer.sku,
        "gtin13": product.gtin,
        "offers": {
            "@type": "Offer",
            "url": offer.url,
            "price": format_decimal_pounds(offer.price_pence),
            "priceCurrency": "GBP",
            "itemCondition": "https://schema.org/NewCondition",
            "availability": f"https://schema.org/{'InStock' if offer.in_stock else 'OutOfStock'}",
        },
    }
