"""The routes that only build a link, with no request to the retailer."""

from urllib.parse import quote, urlencode

from tuppence.checkouts.adapters.base import (
    CheckoutRequest,
    PreparedCheckout,
    get_country_code,
    omit_empty_values,
    split_name,
)


class ProductPageAdapter:
    def prepare_checkout(self, request: CheckoutRequest) -> PreparedCheckout:
        """The app opens the other lines by their own `product_url`."""
        return PreparedCheckout(request.lines[0].product_url)


class ShopifyAdapter:
    def prepare_checkout(self, request: CheckoutRequest) -> PreparedCheckout:
        address = request.address
        address_fields = {
            **split_name(address.recipient_name),
            "address1": address.line1,
            "address2": address.line2,
            "city": address.city,
            "zip": address.postcode,
            "country": get_country_code(address.postcode),
            "phone": request.buyer_phone,
        }
        parameters = {"checkout[email]": request.buyer_email} | {
            f"checkout[shipping_address][{name}]": value for name, value in address_fields.items()
        }
        query = urlencode(omit_empty_values(parameters), quote_via=quote)
        return PreparedCheckout(f"{request.website_url}/cart/{_format_items(request)}?{query}")


class WooCommerceAdapter:
    def prepare_checkout(self, request: CheckoutRequest) -> PreparedCheckout:
        products = _format_items(request)
        return PreparedCheckout(f"{request.website_url}/checkout-link/?products={products}")


def _format_items(request: CheckoutRequest) -> str:
    """Format the lines as "123:2,456:1". Both routes' item ids are numeric."""
    return ",".join(f"{line.retailer_item_id}:{line.quantity}" for line in request.lines)
